import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCents,
  formatDate,
  formatDifference,
  getDifferenceCents,
  listLikelyCauses,
  type CalendarDate,
  type EndpointRequest,
  type Reconciliation,
  type ReconciliationProposal,
} from '@hoa/contract';
import { difference, union } from 'es-toolkit';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, ValidationError } from '../../../errors';
import { deleteAttachments, setAttachments } from '../../platform/attachments';
import { recordAuditEvent } from '../../platform/audit-log';
import { lockJournal } from '../journal';
import { markLinesReconciled, unmarkReconciledLines } from './cleared-lines';
import { getReconciliation } from './details';
import { getReconciliationProposal } from './proposal';
import { getReconciliationSummary } from './queries';

type ReconciliationInput = EndpointRequest<typeof endpoints.createReconciliation>;

function describeStatement(bankAccountName: string, statementDate: CalendarDate): string {
  return `${bankAccountName} through ${formatDate(statementDate, 'medium')}`;
}

function assertReconcilable(
  { today }: Actor,
  proposal: ReconciliationProposal,
  input: ReconciliationInput,
): void {
  const { bankAccountName, statementDate, previous, items } = proposal;
  if (statementDate > today) {
    throw new ValidationError({ statementDate: "The date can't be in the future." });
  }
  if (statementDate <= previous.date) {
    const message = `${bankAccountName} already matches the bank through ${formatDate(previous.date, 'medium')}. Choose a later date.`;
    throw new ConflictError('already_reconciled', message, 'statementDate');
  }
  if (
    difference(
      input.clearedLineIds,
      items.map(({ id }) => id),
    ).length > 0
  ) {
    throw new ConflictError(
      'records_changed',
      'Something that you ticked has just changed. Check the list again.',
    );
  }
  if (input.isConfirmedUnchanged && !proposal.canConfirmUnchanged) {
    throw new ConflictError(
      'statement_required',
      "Only a savings account or CD without activity can be confirmed unchanged. Enter the statement's balance.",
    );
  }
  const [cause] = listLikelyCauses(proposal, input);
  if (cause !== undefined) {
    const message = `${formatDifference(getDifferenceCents(proposal, input))}. ${cause.message}`;
    throw new ConflictError('reconciliation_difference', message);
  }
}

async function insertReconciliation(
  transaction: Transaction,
  member: Member,
  input: ReconciliationInput & { id: string; bankAccountId: string },
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt } = member;
  const { clearedLineIds, ...columns } = input;
  const { id, bankAccountId, statementDate } = input;
  const journal = await lockJournal(transaction, member);
  const proposal = await getReconciliationProposal(transaction, member, bankAccountId, statementDate);
  assertReconcilable(member, proposal, input);

  await transaction
    .insertInto('reconciliations')
    .values({ ...columns, communityId, createdBy, createdAt })
    .execute();
  const matchedIds = proposal.items.filter((item) => item.isMatched).map((item) => item.id);
  await markLinesReconciled(journal, union(matchedIds, clearedLineIds), statementDate);
  await setAttachments(transaction, member, { column: 'reconciliationId', id }, input.attachmentIds);
  const balance = `${input.isConfirmedUnchanged ? 'unchanged ' : ''}at ${formatCents(input.statementBalanceCents)}`;
  const summary = `Reconciled ${describeStatement(proposal.bankAccountName, statementDate)}, ${balance}`;
  await recordAuditEvent(transaction, member, 'money', summary, { type: 'reconciliation', id });
}

export function createReconciliation(
  database: Database,
  member: Member,
  bankAccountId: string,
  input: ReconciliationInput,
): Promise<Reconciliation> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'reconciliations', input.id))) {
      await insertReconciliation(transaction, member, { ...input, id, bankAccountId });
    }
    return getReconciliation(transaction, member.communityId, id);
  });
}

export function updateReconciliation(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateReconciliation>,
): Promise<Reconciliation> {
  return database.transaction().execute(async (transaction) => {
    await lockJournal(transaction, member);
    const previous = await getReconciliationSummary(transaction, member.communityId, id);
    await assertNoEditConflict(transaction, 'reconciliations', { id, baseRevision, changes });
    await transaction.updateTable('reconciliations').set(changes).where('id', '=', id).execute();
    await setAttachments(transaction, member, { column: 'reconciliationId', id }, changes.attachmentIds);
    const reconciliation = await getReconciliation(transaction, member.communityId, id);
    if (reconciliation.revision !== previous.revision) {
      const statement = describeStatement(reconciliation.bankAccountName, reconciliation.statementDate);
      await recordAuditEvent(transaction, member, 'money', `Changed the attached statement of ${statement}`, {
        type: 'reconciliation',
        id,
      });
    }
    return reconciliation;
  });
}

/** Its matches stay. Its ticks and attachments are removed. */
export function undoReconciliation(database: Database, member: Member, id: string): Promise<void> {
  const { communityId } = member;
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const reconciliation = await getReconciliation(transaction, communityId, id);
    const { lockMessage, clearedItems, attachments, bankAccountName, statementDate } = reconciliation;
    if (lockMessage !== null) {
      throw new ConflictError('reconciliation_locked', lockMessage);
    }
    await unmarkReconciledLines(
      journal,
      clearedItems.map((item) => item.id),
    );
    await deleteAttachments(
      transaction,
      member,
      attachments.map((attachment) => attachment.id),
    );
    await transaction.deleteFrom('reconciliations').where('id', '=', id).execute();
    const summary = `Undid the reconciliation of ${describeStatement(bankAccountName, statementDate)}`;
    await recordAuditEvent(transaction, member, 'money', summary, {
      type: 'bank_account',
      id: reconciliation.bankAccountId,
    });
  });
}
