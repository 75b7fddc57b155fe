import {
  endpoints,
  formatCents,
  formatCount,
  formatDate,
  type EndpointRequest,
  type ProcessorTransaction,
} from '@hoa/contract';
import { uniq } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isAnyOf } from '../../../db/expressions';
import { ConflictError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { getBankAccountKey } from '../bank-accounts';
import { assertCategoriesExist } from '../gl-accounts';
import { lockJournal, selectJournalLines, type JournalScope } from '../journal';
import { postProcessorTransactions } from './postings';
import { getProcessorTransaction } from './queries';

function describeTransaction({ amountCents, occurredOn }: ProcessorTransaction): string {
  return `${formatCents(Math.abs(amountCents))} on ${formatDate(occurredOn, 'medium')}`;
}

async function reviewTransaction(
  journal: JournalScope,
  previous: ProcessorTransaction,
  glAccountId: string | null,
): Promise<void> {
  const { transaction, actor } = journal;
  if (previous.type !== 'other') {
    throw new ConflictError(
      'category_not_editable',
      'This is already accounted for, so it takes no category.',
    );
  }
  if (!previous.needsReview && glAccountId === previous.glAccountId) {
    return;
  }
  await assertCategoriesExist(transaction, actor.communityId, [{ glAccountId }]);
  await transaction
    .updateTable('processorTransactions')
    .set({ glAccountId, isReviewed: true })
    .where('id', '=', previous.id)
    .execute();
  await postProcessorTransactions(journal, [previous.id]);
  const { glAccountName } = await getProcessorTransaction(transaction, actor.communityId, previous.id);
  const outcome = glAccountName ?? 'neither income nor spending';
  await recordAuditEvent(
    transaction,
    actor,
    'money',
    `Recorded Stripe's ${describeTransaction(previous)} as ${outcome}`,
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
  );
}

export function updateProcessorTransaction(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateProcessorTransaction>,
): Promise<ProcessorTransaction> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const previous = await getProcessorTransaction(transaction, member.communityId, id);
    await assertNoEditConflict(transaction, 'processorTransactions', { id, baseRevision, changes });
    if (changes.glAccountId !== undefined) {
      await reviewTransaction(journal, previous, changes.glAccountId);
    }
    if (changes.bankAccountId !== undefined) {
      await movePayouts(journal, previous, changes.bankAccountId);
    }
    return getProcessorTransaction(transaction, member.communityId, id);
  });
}
