import {
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  formatUnitName,
  type EndpointRequest,
  type ProcessorTransaction,
} from '@hoa/contract';
import { compact, uniq } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isAnyOf } from '../../../db/expressions';
import { ConflictError, NotFoundError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { getBankAccountKey } from '../bank-accounts';
import { listDepositPayments } from '../deposits';
import { assertCategoriesExist } from '../gl-accounts';
import { lockJournal, selectJournalLines, type JournalScope } from '../journal';
import { postLedgerEntries } from '../ledger-journal';
import { postProcessorTransactions } from './postings';
import { getProcessorTransaction } from './queries';

type TransactionChanges = EndpointRequest<typeof endpoints.updateProcessorTransaction>;

/** At most one of the two is set. */
type Review = Pick<ProcessorTransaction, 'glAccountId' | 'paymentId'>;

function findReview({ glAccountId, paymentId }: TransactionChanges): Review | undefined {
  if (paymentId !== undefined) {
    return { glAccountId: null, paymentId };
  }
  return glAccountId === undefined ? undefined : { glAccountId, paymentId: null };
}

function describeTransaction({ amountCents, occurredOn }: ProcessorTransaction): string {
  return `${formatCents(Math.abs(amountCents))} on ${formatDate(occurredOn, 'medium')}`;
}

async function assertPaymentLinkable(
  { transaction, actor, startDate }: JournalScope,
  paymentId: string,
  amountCents: number,
): Promise<void> {
  const [payment] = await listDepositPayments(transaction, actor.communityId, [paymentId]);
  if (payment === undefined) {
    throw new NotFoundError();
  }
  if (!payment.hasDepositItem || payment.depositId !== null || payment.receivedOn < startDate) {
    throw new ConflictError('payment_not_linkable', 'That payment is void, or already accounted for.');
  }
  if (payment.amountCents !== amountCents) {
    const message = `Stripe has ${formatCents(amountCents)}, but that payment is ${formatCents(payment.amountCents)}.`;
    throw new ConflictError('totals_differ', message);
  }
}

function describeReview({ paymentId, unitLabel, glAccountName }: ProcessorTransaction): string {
  return paymentId !== null && unitLabel !== null
    ? `the payment from ${formatUnitName(unitLabel)}`
    : (glAccountName ?? 'neither income nor spending');
}

async function reviewTransaction(
  journal: JournalScope,
  previous: ProcessorTransaction,
  { glAccountId, paymentId }: Review,
): Promise<void> {
  const { transaction, actor } = journal;
  if (previous.type !== 'other') {
    throw new ConflictError(
      'category_not_editable',
      'This is already accounted for, so it takes no category.',
    );
  }
  if (!previous.needsReview && glAccountId === previous.glAccountId && paymentId === previous.paymentId) {
    return;
  }
  if (paymentId !== null) {
    await assertPaymentLinkable(journal, paymentId, previous.amountCents);
  }
  await assertCategoriesExist(transaction, actor.communityId, [{ glAccountId }]);
  await transaction
    .updateTable('processorTransactions')
    .set({ glAccountId, paymentId, isReviewed: true })
    .where('id', '=', previous.id)
    .execute();
  await postProcessorTransactions(journal, [previous.id]);
  await postLedgerEntries(journal, compact([previous.paymentId, paymentId]));
  const outcome = describeReview(await getProcessorTransaction(transaction, actor.communityId, previous.id));
  await recordAuditEvent(
    transaction,
    actor,
    'money',
    `Recorded Stripe's ${describeTransaction(previous)} as ${outcome}`,
    { type: 'processor_transaction', id: previous.id },
  );
}

async function movePayouts(
  journal: JournalScope,
  payout: ProcessorTransaction,
  bankAccountId: string,
): Promise<void> {
  const { transaction, actor } = journal;
  const { name } = await getBankAccountKey(transaction, actor.communityId, bankAccountId);
  if (payout.bankAccountId === null) {
    throw new ConflictError('not_a_payout', 'Only a payout goes to a bank account.');
  }
  if (bankAccountId === payout.bankAccountId) {
    return;
  }
  const laterLines = await selectJournalLines(transaction, actor.communityId)
    .select('recordId')
    .where('bankAccountId', '=', payout.bankAccountId)
    .where((builder) =>
      builder.and({ recordType: 'processor_transaction', isActive: true, clearingStatus: 'uncleared' }),
    )
    .where('postedOn', '>=', payout.occurredOn)
    .execute();
  const ids = uniq([payout.id, ...laterLines.map((line) => line.recordId)]);
  await transaction
    .updateTable('processorTransactions')
    .set({ bankAccountId })
    .where(isAnyOf('id', ids))
    .execute();
  await postProcessorTransactions(journal, ids);
  const payouts = formatCount(ids.length, 'Stripe payout');
  await recordAuditEvent(
    transaction,
    actor,
    'money',
    `Moved ${payouts} to ${name}, starting with ${describeTransaction(payout)}`,
    { type: 'processor_transaction', id: payout.id },
  );
}

export function updateProcessorTransaction(
  database: Database,
  member: Member,
  id: string,
  input: TransactionChanges,
): Promise<ProcessorTransaction> {
  const { baseRevision, bankAccountId } = input;
  const review = findReview(input);
  const changes = { ...review, bankAccountId };
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const previous = await getProcessorTransaction(transaction, member.communityId, id);
    await assertNoEditConflict(transaction, 'processorTransactions', { id, baseRevision, changes });
    if (review !== undefined) {
      await reviewTransaction(journal, previous, review);
    }
    if (bankAccountId !== undefined) {
      await movePayouts(journal, previous, bankAccountId);
    }
    return getProcessorTransaction(transaction, member.communityId, id);
  });
}
