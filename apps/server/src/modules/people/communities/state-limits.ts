import {
  ASSOCIATION_TYPES,
  endpoints,
  getFineAmountError,
  getKnownLimits,
  STATE_LIMIT_LABELS,
  STATE_LIMIT_TABLE,
  type Community,
  type EndpointRequest,
  type LiftedLimit,
  type StateLimitKind,
  type StateLimitSettings,
} from '@hoa/contract';
import { isEqual } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { toJsonb } from '../../../db/expressions';
import { ConflictError, ValidationError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { getCommunity, lockCommunity } from './communities';

/** The `StateLimitSettings` of the joined `communities` row. */
export const stateLimitSettings = sql<StateLimitSettings>`json_build_object(
  'stateCode', communities.state_code, 'associationType', communities.association_type,
  'liftedLimits', communities.lifted_limits
)`;

/** `getGracePeriodDays` for the joined `communities` row. */
export function selectGracePeriodDays(): RawBuilder<number> {
  const cases = STATE_LIMIT_TABLE.flatMap(({ stateCode, associationType, limits }) => {
    const types = (associationType ? [associationType] : ASSOCIATION_TYPES).map((type) => sql.lit(type));
    return limits.grace_period === undefined
      ? []
      : sql`when communities.state_code = ${sql.lit(stateCode)}
          and coalesce(communities.association_type, 'hoa') in (${sql.join(types)})
          then ${sql.lit(limits.grace_period.minDays)}`;
  });
  return sql`greatest(communities.grace_period_days, case
    when communities.lifted_limits @> '[{"kind": "grace_period"}]' then 0 ${sql.join(cases, sql` `)}
  end)`;
}

export function assertFineWithinLimit(
  settings: StateLimitSettings,
  amountCents: number,
  fieldName: string,
): void {
  const message = getFineAmountError(settings, amountCents);
  if (message !== null) {
    throw new ValidationError({ [fieldName]: message });
  }
}

async function saveLiftedLimits(
  transaction: Transaction,
  member: Member,
  liftedLimits: LiftedLimit[],
  summary: string,
): Promise<Community> {
  await transaction
    .updateTable('communities')
    .set({ liftedLimits: toJsonb(liftedLimits) })
    .where('id', '=', member.communityId)
    .execute();
  await recordAuditEvent(transaction, member, 'settings', summary, { type: 'state_limits' });
  return getCommunity(transaction, member.communityId);
}

function describeLimit(kind: StateLimitKind): string {
  return `the state's rule on ${STATE_LIMIT_LABELS[kind].toLowerCase()}`;
}

/** Lifting a limit again replaces its authority, and keeps the day from which it is lifted. */
export function liftStateLimit(
  database: Database,
  member: Member,
  { kind, stateCode, authority }: EndpointRequest<typeof endpoints.liftStateLimit>,
): Promise<Community> {
  return database.transaction().execute(async (transaction) => {
    const community = await lockCommunity(transaction, member.communityId);
    if (community.stateCode !== stateCode || getKnownLimits(community)[kind] === undefined) {
      throw new ConflictError('limit_not_applicable', "That limit doesn't apply to your community.");
    }
    const previous = community.liftedLimits.find((limit) => limit.kind === kind);
    if (previous?.authority === authority) {
      return community;
    }
    const liftedLimits = [
      ...community.liftedLimits.filter((limit) => limit !== previous),
      { kind, authority, liftedOn: previous?.liftedOn ?? member.today },
    ];
    return saveLiftedLimits(transaction, member, liftedLimits, `Lifted ${describeLimit(kind)}: ${authority}`);
  });
}

export async function restoreStateLimit(
  transaction: Transaction,
  member: Member,
  kind: StateLimitKind,
): Promise<Community> {
  const community = await lockCommunity(transaction, member.communityId);
  const liftedLimits = community.liftedLimits.filter((limit) => limit.kind !== kind);
  return liftedLimits.length === community.liftedLimits.length
    ? community
    : saveLiftedLimits(transaction, member, liftedLimits, `Restored ${describeLimit(kind)}`);
}

/** An authority that was recorded against one law does not lift another. Returns the current community. */
export async function restoreReplacedLimits(
  transaction: Transaction,
  member: Member,
  previous: Community,
): Promise<Community> {
  let community = await getCommunity(transaction, member.communityId);
  for (const { kind } of previous.liftedLimits) {
    if (!isEqual(getKnownLimits(previous)[kind], getKnownLimits(community)[kind])) {
      community = await restoreStateLimit(transaction, member, kind);
    }
  }
  return community;
}
