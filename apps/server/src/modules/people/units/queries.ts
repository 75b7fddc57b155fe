import type { EndpointRequest, endpoints, Page, Unit, UnitFilter, UnitSummary } from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listPage, sequenceNumberKey, textKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { matchesOwnership, matchesSearch } from '../../../db/search';
import { NotFoundError } from '../../../errors';
import { selectIsAutopayEnrolled } from '../../money/autopay';
import { selectOwnershipBalances } from '../../money/ledger';
import { selectProcessingPaymentCents } from '../../money/payments';
import { selectResidents } from '../communities';

type UnitQuery = SelectQueryBuilder<DB, 'units' | 'ownerships', Unit>;

const balanceCents = sql<number>`coalesce(balances.balance_cents, 0)`;
const overdueCents = sql<number>`coalesce(balances.overdue_cents, 0)`;
const daysOverdue = sql<number>`coalesce(balances.days_overdue, 0)`;
const earliestDueDate = sql<string | null>`balances.earliest_due_date`;

const FILTER_CONDITIONS: Record<UnitFilter, RawBuilder<SqlBool>> = {
  all: sql`archived_on is null`,
  overdue: sql`archived_on is null and ${daysOverdue} > 0`,
  paid_up: sql`archived_on is null and ${balanceCents} = 0`,
  credit: sql`archived_on is null and ${balanceCents} < 0`,
  archived: sql`archived_on is not null`,
};

const lastPaidOn = sql<string | null>`(
  select max(posted_on) from ledger_entries
  where ownership_id = ownerships.id and kind = 'payment' and voided_at is null and reversed_cents < amount_cents
    and reinstated_type is null
)`;

function selectUnits(database: Database, member: Member): UnitQuery {
  const balance = selectOwnershipBalances(database, member).where(sql<SqlBool>`ownership_id = ownerships.id`);
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .leftJoinLateral(balance.as('balances'), (join) => join.onTrue())
    .select(['units.id', 'ownerships.id as ownershipId', 'label', 'streetAddress', 'duesCents', 'revision'])
    .select([balanceCents.as('balanceCents'), daysOverdue.as('daysOverdue'), lastPaidOn.as('lastPaidOn')])
    .select([overdueCents.as('overdueCents'), earliestDueDate.as('earliestDueDate')])
    .select(['assessmentShare', 'archivedOn', 'archiveReason'])
    .select(selectResidents('ownerships.id').as('residents'))
    .select(selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents'))
    .select(selectIsAutopayEnrolled('ownerships.id').as('isAutopayEnrolled'))
    .where('units.communityId', '=', member.communityId)
    .where('ownerships.communityId', '=', member.communityId)
    .where('ownerships.closedOn', 'is', null);
}

function matchesUnit(communityId: string, search: string): RawBuilder<SqlBool> {
  return sql`(
    ${matchesSearch('units.normalizedStreetAddress', search)} or ${matchesOwnership('ownerships.id', communityId, search)}
  )`;
}

export function listUnits(
  database: Database,
  member: Member,
  { filter, search, sort, ...pageRequest }: EndpointRequest<typeof endpoints.listUnits>,
): Promise<Page<Unit>> {
  const rank = sort === 'overdue' ? sql`-${daysOverdue}` : sql`0`;
  const query = selectUnits(database, member)
    .select(sql<number>`${rank}::bigint`.as('rank'))
    .where(FILTER_CONDITIONS[filter])
    .where(matchesUnit(member.communityId, search));
  return listPage(database, query, pageRequest, {
    direction: 'asc',
    columns: { rank: sequenceNumberKey, label: textKey },
  });
}

export async function countUnitsByFilter(database: Database, member: Member): Promise<UnitSummary['counts']> {
  const { paidUp, ...counts } = await selectUnits(database, member)
    .clearSelect()
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere(FILTER_CONDITIONS.all).as('all'),
      fn.countAll<number>().filterWhere(FILTER_CONDITIONS.overdue).as('overdue'),
      fn.countAll<number>().filterWhere(FILTER_CONDITIONS.paid_up).as('paidUp'),
      fn.countAll<number>().filterWhere(FILTER_CONDITIONS.credit).as('credit'),
      fn.countAll<number>().filterWhere(FILTER_CONDITIONS.archived).as('archived'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, paid_up: paidUp };
}

export function getUnit(database: Database, member: Member, unitId: string): Promise<Unit> {
  return selectUnits(database, member)
    .where('units.id', '=', unitId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}
