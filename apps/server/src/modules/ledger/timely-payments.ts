import { formatDate, type CalendarDate } from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { voidLedgerEntry } from './corrections';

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
