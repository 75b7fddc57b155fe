import { randomUUID } from 'node:crypto';
import type { CalendarDate, ProcessorTransactionType } from '@hoa/contract';
import { differenceBy, groupBy, pick, sumBy, uniq } from 'es-toolkit';
import { sql, type Selectable, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import type { ProcessorTransactions } from '../../../db/schema';
import type { BalanceTransaction } from '../../../interfaces/payment-processor';
import { findAccountingPeriod, getClearingState, lockJournal, takeExclusiveJournalLock } from '../journal';
import { PAYOUT_TYPES, postProcessorTransactions } from './postings';

type DatedTransaction = BalanceTransaction & { occurredOn: CalendarDate };

type AmountRow = Pick<Selectable<ProcessorTransactions>, 'sourceRef' | 'amountCents' | 'excessCents'>;

/**
 * A bank can dispute all of a payment that was partly refunded, but the ledger reverses only what is left of it.
 * Returns the difference, negated when `amountCents` reinstates that dispute. `earlierRows` are of the same payment.
 */
function getExcessCents(amountCents: number, earlierRows: AmountRow[]): number {
  if (amountCents > 0 || earlierRows.length === 0) {
    return sumBy(earlierRows, (row) => (Math.abs(row.amountCents) === amountCents ? -row.excessCents : 0));
  }
  const unreversedCents = sumBy(earlierRows, (row) => row.amountCents + row.excessCents);
  return Math.max(-amountCents - unreversedCents, 0);
}

/** `newTransactions` must be oldest first. */
async function addExcessCents(
  transaction: Transaction,
  communityId: string,
  newTransactions: DatedTransaction[],
): Promise<(DatedTransaction & AmountRow)[]> {
  const sourceRefs = newTransactions.flatMap((item) => item.sourceRef ?? []);
  const storedRows = await transaction
    .selectFrom('processorTransactions')
    .select(['sourceRef', 'amountCents', 'excessCents'])
    .where('communityId', '=', communityId)
    .where(isAnyOf('sourceRef', sourceRefs))
    .execute();
  const rowsBySource = groupBy(storedRows, (row) => String(row.sourceRef));
  return newTransactions.map((item) => {
    if (item.type !== 'payment' || item.sourceRef === null) {
      return { ...item, excessCents: 0 };
    }
    const earlierRows = rowsBySource[item.sourceRef] ?? [];
    const row = { ...item, excessCents: getExcessCents(item.amountCents, earlierRows) };
    rowsBySource[item.sourceRef] = [...earlierRows, row];
    return row;
  });
}

/** Inserts those of `transactions` that are not stored yet. A payment that this app did not start becomes `other`. */
async function insertNewTransactions(
  transaction: Transaction,
  communityId: string,
  transactions: DatedTransaction[],
): Promise<{ id: string; type: ProcessorTransactionType; sourceRef: string | null }[]> {
  const transactionRefs = transactions.map((item) => item.transactionRef);
  const storedRows = await transaction
    .selectFrom('processorTransactions')
    .select('transactionRef')
    .where('communityId', '=', communityId)
    .where(isAnyOf('transactionRef', transactionRefs))
    .execute();
  const newTransactions = differenceBy(transactions, storedRows, (item) => item.transactionRef);
  const sourceRefs = newTransactions.flatMap((item) => item.sourceRef ?? []);
  const attempts = await transaction
    .selectFrom('paymentAttempts')
    .select('paymentRef')
    .where(isAnyOf('paymentRef', sourceRefs))
    .execute();
  const paymentRefs = new Set(attempts.map((attempt) => attempt.paymentRef));
  const rows = (await addExcessCents(transaction, communityId, newTransactions)).map((item) => ({
    ...pick(item, ['transactionRef', 'sourceRef', 'occurredOn', 'amountCents', 'feeCents', 'description']),
    id: randomUUID(),
    excessCents: item.excessCents,
    communityId,
    type: item.type === 'payment' && !paymentRefs.has(item.sourceRef) ? 'other' : item.type,
  }));
  await insertRows(transaction, 'processorTransactions', rows);
  return rows;
}

/** Takes out of review the payments that the ledger has learned of since, as after a restore. Returns their ids. */
async function markRecoveredPayments(transaction: Transaction, communityId: string): Promise<string[]> {
  const rows = await transaction
    .updateTable('processorTransactions')
    .set({ type: 'payment', glAccountId: null })
    .where('communityId', '=', communityId)
    .where('type', '=', 'other')
    .where(sql<SqlBool>`exists (select from payment_attempts where payment_ref = source_ref)`)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Cancels a failed payout with its failure, unless the bank has shown it. Returns the ids of the canceled rows. */
async function cancelPayout(
  transaction: Transaction,
  communityId: string,
  payoutRef: string | null,
): Promise<string[]> {
  const payout = await transaction
    .selectFrom('processorTransactions')
    .leftJoin('bankAccounts', 'bankAccounts.id', 'processorTransactions.bankAccountId')
    .select('processorTransactions.id')
    .where('processorTransactions.communityId', '=', communityId)
    .where('processorTransactions.type', '=', 'payout')
    .where('sourceRef', '=', payoutRef)
    .where('bankAccounts.closedOn', 'is', null)
    .executeTakeFirst();
  if (payout === undefined) {
    return [];
  }
  const record = { recordType: 'processor_transaction', recordId: payout.id } as const;
  if ((await getClearingState(transaction, communityId, record)).clearingStatus !== 'uncleared') {
    return [];
  }
  const rows = await transaction
    .updateTable('processorTransactions')
    .set({ isCanceled: true })
    .where('communityId', '=', communityId)
    .where(isAnyOf('type', PAYOUT_TYPES))
    .where('sourceRef', '=', payoutRef)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Stores `transactions` once each, and journals them if accounting is set up. */
export async function recordBalanceTransactions(
  transaction: Transaction,
  actor: Actor,
  transactions: DatedTransaction[],
): Promise<void> {
  const { communityId } = actor;
  await takeExclusiveJournalLock(transaction, communityId);
  const newRows = await insertNewTransactions(transaction, communityId, transactions);
  const changedIds = [
    ...newRows.map(({ id }) => id),
    ...(await markRecoveredPayments(transaction, communityId)),
  ];
  for (const failure of newRows.filter(({ type }) => type === 'payout_failure')) {
    changedIds.push(...(await cancelPayout(transaction, communityId, failure.sourceRef)));
  }
  if (changedIds.length > 0 && (await findAccountingPeriod(transaction, communityId)) !== undefined) {
    await postProcessorTransactions(await lockJournal(transaction, actor), uniq(changedIds));
  }
}
