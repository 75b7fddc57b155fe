import {
  countDaysOverdue,
  DEBT_COLLECTION_PROCESS,
  getActionRefusal,
  getPlanProgress,
  type BalanceStatus,
  type CalendarDate,
  type CollectionHold,
  type CollectionStep,
  type DebtCollection,
  type DebtCollectionAction,
  type DebtCollectionDetail,
  type OpenCharge,
  type OverdueOwnership,
  type PayableCharge,
  type PlanSummary,
} from '@hoa/contract';
import { keyBy } from 'es-toolkit';
import { sql, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { assertNoRefusal, NotFoundError } from '../../../errors';
import {
  assertCanDecideMatter,
  canMemberDecideMatter,
  getCommunity,
  getOwnership,
  lockOwnership,
  selectOwnerNames,
} from '../../people/communities';
import { selectPayableLedger, toManualLedger, type PayableLedgerRow } from '../billed-dues';
import { listOpenCharges, selectBalanceStatus } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';

export type StoredPlan = Selectable<DB['paymentPlans']>;

/** Without `ownershipId`, identifies the unit's current owners. */
export interface DebtorKey {
  unitId: string;
  ownershipId?: string;
}

interface CollectionRecords extends Pick<DebtCollection, 'processingPaymentCents' | 'steps' | 'hold'> {
  latestPlan: { plan: StoredPlan; ledger: PayableLedgerRow } | null;
}

const NO_RECORDS: CollectionRecords = { processingPaymentCents: 0, steps: [], hold: null, latestPlan: null };

/** A condition on a `collection_steps` row. */
export const hasUnpaidCharge = sql<boolean>`exists (
  select from ledger_entries
  where ownership_id = collection_steps.ownership_id and outstanding_cents > 0 and id = any(collection_steps.charge_ids)
)`;

const applicableSteps = sql<CollectionStep[]>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'kind', kind, 'takenOn', taken_on, 'amountCents', amount_cents,
    'voteDate', vote_date, 'attorneyName', attorney_name,
    'deliveredOn', (select delivered_on from letters where letters.id = letter_id),
    'hasResponse', exists (select from letter_responses where letter_id = collection_steps.letter_id)
  ) order by kind), '[]')
  from (
    select distinct on (kind) * from collection_steps where ownership_id = ownerships.id
    order by kind, sequence_number desc
  ) as collection_steps
  where withdrawn_on is null and ${hasUnpaidCharge}
)`;

const activeHold = sql<CollectionHold | null>`(
  select json_build_object('id', id, 'reason', reason, 'startDate', start_date, 'revision', revision)
  from collection_holds where ownership_id = ownerships.id and lifted_on is null
)`;

const latestPlan = sql<CollectionRecords['latestPlan']>`(
  select json_build_object('plan', payment_plans, 'ledger', ${selectPayableLedger()})
  from payment_plans where ownership_id = ownerships.id order by sequence_number desc limit 1
)`;

/** A plan reads as paid as soon as it is, although `completePaidPlans` stores that a few minutes later. */
export function summarizePlan(plan: StoredPlan, charges: PayableCharge[], today: CalendarDate): PlanSummary {
  const progress = getPlanProgress(charges, plan, today);
  const isPaidOff = plan.status === 'active' && progress.remainingCents === 0;
  return { ...plan, ...progress, ...(isPaidOff && { status: 'paid', endedOn: today }) };
}

function findRelevantPlan(records: CollectionRecords, today: CalendarDate): PlanSummary | null {
  if (records.latestPlan === null) {
    return null;
  }
  const { charges } = toManualLedger(records.latestPlan.ledger);
  const plan = summarizePlan(records.latestPlan.plan, charges, today);
  const { endedOn, remainingCents } = plan;
  if (endedOn === null) {
    return plan;
  }
  const isResumable = remainingCents > 0 && charges.some((charge) => countDaysOverdue(charge, endedOn) > 0);
  return isResumable ? plan : null;
}

/** Returns the collection of each of `debtors`, in their order, with one query. */
export async function listDebtCollections(
  database: Database,
  today: CalendarDate,
  debtors: OverdueOwnership[],
): Promise<DebtCollection[]> {
  if (debtors.length === 0) {
    return [];
  }
  const isOfDebtor = isAnyOf(
    'ownershipId',
    debtors.map((debtor) => debtor.ownershipId),
  );
  const hasRecords = sql<SqlBool>`ownerships.id in (
    select ownership_id from collection_steps where ${isOfDebtor}
    union select ownership_id from payment_plans where ${isOfDebtor}
    union select ownership_id from collection_holds where ${isOfDebtor}
    union select ownership_id from payment_attempts where ${isOfDebtor} and status = 'processing'
  )`;
  const rows = await database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['ownerships.id', selectProcessingPaymentCents('ownerships.id').as('processingPaymentCents')])
    .select([applicableSteps.as('steps'), activeHold.as('hold'), latestPlan.as('latestPlan')])
    .where(hasRecords)
    .execute();
  const recordsById = keyBy(rows, ({ id }) => id);
  return debtors.map((debtor) => {
    const records = recordsById[debtor.ownershipId] ?? NO_RECORDS;
    const { processingPaymentCents, steps, hold } = records;
    return { ...debtor, processingPaymentCents, steps, hold, plan: findRelevantPlan(records, today), today };
  });
}

/** Unlike `listOverdueOwnerships`, has a row for an ownership with nothing overdue. */
export function selectDebtors(
  database: Database,
  today: CalendarDate,
): SelectQueryBuilder<DB & { balance: BalanceStatus }, 'ownerships' | 'units' | 'balance', OverdueOwnership> {
  const balance = selectBalanceStatus(database, today).where(
    'ownershipId',
    '=',
    sql.ref<string>('ownerships.id'),
  );
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .crossJoinLateral(balance.as('balance'))
    .select(['ownerships.id as ownershipId', 'unitId', 'label as unitLabel', 'overdueCents', 'daysOverdue'])
    .select(selectOwnerNames('ownerships.id').as('ownerNames'))
    .select(sql<boolean>`closed_on is not null`.as('isFormerOwner'));
}

/** Checks no access. */
export async function getDebtCollection(
  database: Database,
  today: CalendarDate,
  ownershipId: string,
): Promise<DebtCollection> {
  const debtors = await selectDebtors(database, today).where('ownerships.id', '=', ownershipId).execute();
  const [collection] = await listDebtCollections(database, today, debtors);
  if (collection === undefined) {
    throw new NotFoundError();
  }
  return collection;
}

export async function getDebtCollectionDetail(
  database: Database,
  member: Member,
  key: DebtorKey,
): Promise<DebtCollectionDetail> {
  const { ownershipId } = await getOwnership(database, member, key);
  return {
    ...(await getDebtCollection(database, member.today, ownershipId)),
    canDecide: await canMemberDecideMatter(database, member, ownershipId),
    dueDay: (await getCommunity(database, member.communityId)).dueDay,
  };
}

/** Takes the ownership's lock, and throws unless `member` may decide about its debt. */
export async function lockDebtCollection(
  transaction: Transaction,
  member: Member,
  key: DebtorKey,
): Promise<DebtCollection> {
  const { ownershipId } = await lockOwnership(transaction, member, key);
  await assertCanDecideMatter(transaction, member, ownershipId);
  return getDebtCollection(transaction, member.today, ownershipId);
}

/** Returns the ownership that the step or plan `id` belongs to. */
export function getDebtorOfRecord(
  database: Database,
  { communityId }: Member,
  table: 'collectionSteps' | 'paymentPlans',
  id: string,
): Promise<Required<DebtorKey>> {
  return database
    .selectFrom('ownerships')
    .select(['unitId', 'id as ownershipId'])
    .where('communityId', '=', communityId)
    .where('id', '=', database.selectFrom(table).select('ownershipId').where('id', '=', id))
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function assertActionAllowed(collection: DebtCollection, action: DebtCollectionAction): void {
  assertNoRefusal(getActionRefusal(DEBT_COLLECTION_PROCESS, collection, action));
}

export async function listOverdueCharges(
  database: Database,
  { ownershipId, today }: DebtCollection,
): Promise<OpenCharge[]> {
  const charges = await listOpenCharges(database, [ownershipId]);
  return charges.filter((charge) => countDaysOverdue(charge, today) > 0);
}
