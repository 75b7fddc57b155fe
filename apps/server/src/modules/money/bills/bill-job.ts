import { randomUUID } from 'node:crypto';
import {
  BILL_LEAD_DAYS,
  getAmountDue,
  getGracePeriodDays,
  getLateFeeDate,
  getNextScheduledDues,
  type CalendarDate,
  type Community,
  type Instant,
} from '@hoa/contract';
import { compact, omit, pick } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { selectCommunityDate } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { isCurrentOwnership, lockCommunity } from '../../people/communities';
import { enqueueLetters, setMatterStatus } from '../../platform/letters';
import { listPlannedDebits } from '../autopay';
import { insertBills, listPayableLedgers, selectPendingBill } from '../billed-dues';
import { selectBalanceCents, selectBilledPeriods, selectCreditCents, selectIsOnHold } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';
import { selectPeriodDuesCents, selectScheduledChanges } from '../scheduled-dues';
import { buildBillLetter, type Bill } from './bill-letter';

/** The current ownerships whose bill for their community's next due date should be out at `now`, and is not. */
function selectOwnershipsToBill(
  database: Database,
  now: Instant,
): SelectQueryBuilder<DB, 'communities' | 'units' | 'ownerships', object> {
  const today = selectCommunityDate(now);
  const periodStart = sql`date_trunc('month', next_due_date)::date`;
  const billDate = sql<CalendarDate>`next_due_date - case
    when billing_period_months = 1 then ${sql.lit(BILL_LEAD_DAYS.monthly)} else ${sql.lit(BILL_LEAD_DAYS.longer)}
  end`;
  const hasNoBill = sql<SqlBool>`not exists (
    select from bills where ownership_id = ownerships.id and period_start = ${periodStart}
  )`;
  const hasNoDues = sql<SqlBool>`not exists (
    select from ledger_entries
    where unit_id = units.id and period_end > ${periodStart} and period_start <= ${periodStart} and not is_period_billable
  )`;
  // A unit that is added after the others' bills went out waits a day, in which its dues can still be corrected.
  const isUnitSettled = sql<SqlBool>`(added_on <= ${billDate} or added_on < ${today})`;
  return database
    .selectFrom('communities')
    .innerJoin('units', 'units.communityId', 'communities.id')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .where('communities.archivedAt', 'is', null)
    .where('nextDueDate', '>', today)
    .where(billDate, '<=', today)
    .where('closedOn', 'is', null)
    .where('archivedOn', 'is', null)
    .where(({ not }) => not(selectIsOnHold('ownerships.id')))
    .where(selectPeriodDuesCents(periodStart), '>', 0)
    .where((builder) => builder.and([isUnitSettled, hasNoBill, hasNoDues]));
}

/** False for a unit with neither an owner nor an address, whose bill could only wait in To mail. */
const hasAddressee = sql<boolean>`(
  units.street_address is not null
  or exists (select from residents where ownership_id = ownerships.id and resident_type = 'owner')
)`;

/** Fixes the dues of each ownership that needs a bill. Returns the bills that need a letter. */
async function insertDueBills(transaction: Transaction, actor: Actor, community: Community): Promise<Bill[]> {
  const rows = await selectOwnershipsToBill(transaction, actor.now)
    .select(['ownerships.id as ownershipId', 'unitId', 'label as unitLabel', 'duesCents'])
    .select([selectBilledPeriods().as('billedPeriods'), selectPendingBill().as('pendingBill')])
    .select([selectScheduledChanges().as('scheduledChanges'), hasAddressee.as('hasAddressee')])
    .select(selectCreditCents(sql.ref('ownerships.id')).as('creditCents'))
    .select(selectProcessingPaymentCents('ownerships.id').as('processingCents'))
    .where('communities.id', '=', actor.communityId)
    .orderBy('label')
    .execute();
  const bills = await mapInSlices(rows, (row) => {
    const dues = getNextScheduledDues({ ...community, ...row });
    return {
      ...pick(row, ['ownershipId', 'unitId', 'unitLabel', 'processingCents', 'hasAddressee']),
      ...pick(dues, ['periodStart', 'periodEnd', 'dueDate', 'amountCents']),
      id: randomUUID(),
      lateFeeDate: getLateFeeDate(dues.dueDate, getGracePeriodDays(community)),
      isSent: row.creditCents < dues.amountCents,
    };
  });
  // Dues of a few cents for a long period can be prorated to nothing.
  const billRows = bills.filter((bill) => bill.amountCents > 0);
  await insertBills(
    transaction,
    actor,
    billRows.map((bill) => omit(bill, ['unitLabel', 'processingCents', 'hasAddressee'])),
  );
  return bills.filter((bill) => bill.isSent && bill.hasAddressee);
}

async function sendBills(context: Context, actor: Actor): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    // A sale, the dues job and every change of dues hold this lock too.
    const community = await lockCommunity(transaction, actor.communityId);
    const bills = await insertDueBills(transaction, actor, community);
    const ownershipIds = bills.map((bill) => bill.ownershipId);
    const ledgers = await listPayableLedgers(transaction, ownershipIds);
    const debitsByOwnership = await listPlannedDebits(transaction, ownershipIds, actor.today);
    const drafts = await mapInSlices(bills, (bill) => {
      const ledger = ledgers.get(bill.ownershipId);
      const amountDue = ledger && getAmountDue(ledger, actor.today);
      const debits = debitsByOwnership.get(bill.ownershipId) ?? [];
      const isOnPlan = Boolean(ledger?.paymentPlan);
      // An owner who is ahead on a payment plan may have nothing to pay by the due date.
      const isOwed = amountDue && amountDue.dueDate <= bill.dueDate;
      return isOwed ? buildBillLetter({ community, bill, amountDue, debits, isOnPlan }) : null;
    });
    await enqueueLetters(transaction, context.jobQueue, actor, compact(drafts));
  });
}

/** Takes a bill out of To mail once it is paid or forgiven, or its home is sold. */
async function closeObsoleteBills(database: Database): Promise<void> {
  const pendingCents = sql`coalesce((${selectPendingBill()} ->> 'amountCents')::integer, 0)`;
  const isOwed = sql<boolean>`${selectBalanceCents(sql.ref('ownerships.id'))} + ${pendingCents} > 0`;
  const hasLaterPayment = sql<boolean>`exists (
    select from ledger_entries
    where ownership_id = ownerships.id and kind = 'payment' and voided_at is null and created_at >= letters.created_at
  )`;
  const letters = await database
    .selectFrom('letters')
    .innerJoin('ownerships', 'ownerships.id', 'letters.ownershipId')
    .innerJoin('communities', 'communities.id', 'letters.communityId')
    .select([
      'letters.communityId',
      'matterId',
      sql<boolean>`not ${isOwed} and ${hasLaterPayment}`.as('isPaid'),
    ])
    .where('needsMailingFrom', 'is not', null)
    .where('kind', '=', 'bill')
    .where(sql<SqlBool>`not (${isCurrentOwnership} and ${isOwed})`)
    .execute();
  for (const { isPaid, ...matter } of letters) {
    await setMatterStatus(database, { ...matter, kind: 'bill' }, isPaid ? 'paid' : 'closed');
  }
}

/** For a sale that is undone: the seller's unmailed bill returns to To mail. */
export function reopenBills(
  transaction: Transaction,
  { communityId }: Actor,
  ownershipId: string,
): Promise<void> {
  return setMatterStatus(transaction, { communityId, kind: 'bill', matterId: ownershipId }, 'open');
}

/** After downtime it catches up until the due date. From then on, the dues job tells the owners. */
export async function runBillJob(context: Context): Promise<void> {
  const communities = await selectOwnershipsToBill(context.database, context.clock.getNow())
    .select(['communities.id', 'timeZone'])
    .distinct()
    .execute();
  await runForCommunities(context, communities, (actor) => sendBills(context, actor));
  await closeObsoleteBills(context.database);
}
