import { formatDate, type CalendarDate } from '@hoa/contract';
import { sql, type Expression, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import type { DB } from '../../db/schema';
import { hasOutstandingAmount, voidLedgerEntry } from '../ledger';
import { selectProcessingPaymentCents } from '../payments';

/** A void fee counts, so a waived fee does not return. */
const hasLateFee = sql<SqlBool>`exists (
  select from ledger_entries as fees where fees.dues_charge_id = ledger_entries.id
)`;

/** Money that went to an earlier fee leaves the next dues short by that fee, which must not cause another. */
const isSmallRemainder = sql<SqlBool>`(
  ledger_entries.outstanding_cents < ledger_entries.amount_cents
  and ledger_entries.outstanding_cents <= ledger_entries.late_fee_cents
)`;

/** The dues, in every community, that get a late fee on or before `byDate` unless they are paid first. */
export function selectDuesIncurringLateFee(
  database: Database,
  byDate: CalendarDate | Expression<CalendarDate>,
): SelectQueryBuilder<DB, 'ledgerEntries' | 'communities', object> {
  return database
    .selectFrom('ledgerEntries')
    .innerJoin('communities', 'communities.id', 'ledgerEntries.communityId')
    .where('communities.archivedAt', 'is', null)
    .where('communities.lateFeeCents', '>', 0)
    .where(hasOutstandingAmount)
    .where('ledgerEntries.lateFeeDate', '<=', byDate)
    .where(({ not }) => not(hasLateFee))
    .where(({ not }) => not(isSmallRemainder))
    .where(selectProcessingPaymentCents('ledgerEntries.ownershipId'), '=', 0);
}

/** Finds a fee on dues that `paymentId` helped to pay in full, with money that all arrived within the grace period. */
function findUnwarrantedLateFee(
  database: Database,
  paymentId: string,
): Promise<{ id: string; amountCents: number } | undefined> {
  const lastReceivedOn = sql<CalendarDate>`(
    select max(sources.posted_on) from allocations as parts
    join ledger_entries as sources on sources.id = parts.source_entry_id
    where parts.charge_id = dues.id
  )`;
  return database
    .selectFrom('allocations')
    .innerJoin('ledgerEntries as dues', 'dues.id', 'allocations.chargeId')
    .innerJoin('ledgerEntries as fees', 'fees.duesChargeId', 'dues.id')
    .select(['fees.id', 'fees.amountCents'])
    .where('allocations.sourceEntryId', '=', paymentId)
    .where('dues.status', '=', 'paid')
    .where('dues.lateFeeDate', '>', lastReceivedOn)
    .where('fees.voidedAt', 'is', null)
    .executeTakeFirst();
}

/** Voids the fees that were posted only because `payment` was recorded late, and returns their total. */
export async function voidLateFeesForTimelyPayment(
  transaction: Transaction,
  actor: Actor,
  payment: { id: string; receivedOn: CalendarDate },
): Promise<number> {
  const fee = await findUnwarrantedLateFee(transaction, payment.id);
  if (fee === undefined) {
    return 0;
  }
  const reason = `The payment arrived on time, on ${formatDate(payment.receivedOn, 'medium')}.`;
  await voidLedgerEntry(transaction, actor, { entryId: fee.id, reason, timelyPaymentId: payment.id });
  // Money released from this fee can complete other dues, so the search runs again.
  return fee.amountCents + (await voidLateFeesForTimelyPayment(transaction, actor, payment));
}

export async function getVoidedLateFeeCents(database: Database, paymentId: string): Promise<number> {
  const { totalCents } = await database
    .selectFrom('ledgerEntries')
    .select(sql<number>`coalesce(sum(amount_cents), 0)`.as('totalCents'))
    .where('timelyPaymentId', '=', paymentId)
    .executeTakeFirstOrThrow();
  return totalCents;
}
