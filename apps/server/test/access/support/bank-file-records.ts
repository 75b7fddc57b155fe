import { endpoints } from '@hoa/contract';
import { createExpense } from '../../../dev/accounting-factories';
import { importBankLines, listBankTransactions, reconcileAllRecords } from '../../../dev/bank-file-factories';
import { PHOTO_FILE } from './records';

/** Uses a bank account of its own, because a match or a reconciliation keeps records from changing. */
export async function createBankFileRecords(accounting, today, description) {
  const { board } = accounting.community;
  const { id: bankAccountId } = await board.call(endpoints.createBankAccount, {
    name: 'Pool',
    fund: 'reserve',
  });
  await reconcileAllRecords(accounting, '2027-02-27', bankAccountId);
  const { id: reconciliationId } = await reconcileAllRecords(accounting, '2027-02-28', bankAccountId);
  const { id: statementAttachmentId } = await board.call(endpoints.createAttachment, { file: PHOTO_FILE });
  await board.call(endpoints.updateReconciliation, {
    reconciliationId,
    attachmentIds: [statementAttachmentId],
  });

  await createExpense(accounting, { bankAccountId, paidOn: today, amountCents: 100 });
  const lines = [-100, -200].map((amountCents) => ({ postedOn: today, amountCents, description }));
  const bankImport = await importBankLines(accounting, lines, bankAccountId);
  await createExpense(accounting, { bankAccountId, paidOn: today, amountCents: 200 });
  const [matched, unmatched] = await listBankTransactions(accounting, bankAccountId);
  return {
    importedBankAccountId: bankAccountId,
    bankImportId: bankImport.id,
    bankMatchId: matched.match.id,
    bankTransactionId: unmatched.id,
    journalLineId: unmatched.suggestion.resolution.journalLineId,
    reconciliationId,
    statementAttachmentId,
  };
}
