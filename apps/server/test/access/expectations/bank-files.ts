import { createBankCsvFile } from '../../../dev/bank-file-factories';
import { allowCallers, BOARD } from './audiences';

const columnFields = 'date,description,check_number,money_out,money_in,balance';

/** Admits the board to an endpoint of the bank account that has imported lines. */
function allowBoardOnAccount(buildFields = () => ({})) {
  return allowCallers(BOARD, (records) => ({
    bankAccountId: records.importedBankAccountId,
    ...buildFields(records),
  }));
}

const buildUpload = ({ today }) => ({ file: createBankCsvFile([{ postedOn: today }]) });

export const bankFileExpectations = {
  previewBankImport: allowBoardOnAccount((records) => ({ ...buildUpload(records), columnFields })),
  listBankFileColumns: allowBoardOnAccount(buildUpload),
  importBankFile: allowBoardOnAccount((records) => ({
    ...buildUpload(records),
    columnFields,
    forcedIndexes: '0',
    isAccountConfirmed: 'true',
  })),
  undoBankImport: allowBoardOnAccount(),

  listBankTransactions: allowBoardOnAccount(),
  getBankReview: allowBoardOnAccount(),
  getBankTransaction: allowCallers(BOARD),
  getMatchCandidates: allowCallers(BOARD),
  acceptBankSuggestions: allowBoardOnAccount(({ bankTransactionId }) => ({
    suggestions: [{ bankTransactionId }],
  })),
  resolveBankTransaction: allowCallers(BOARD, ({ glAccountId }) => ({
    resolution: { kind: 'expense', payeeName: 'Ace Plumbing', lines: [{ glAccountId, amountCents: 200 }] },
  })),
  excludeBankTransaction: allowCallers(BOARD),
  restoreBankTransaction: allowCallers(BOARD),
  createBankMatch: allowBoardOnAccount(({ bankTransactionId, journalLineId }) => ({
    bankTransactionIds: [bankTransactionId],
    journalLineIds: [journalLineId],
  })),
  undoBankMatch: allowCallers(BOARD, () => ({ shouldVoidRecord: true })),

  getReconciliationStatuses: allowCallers(BOARD),
  getReconciliationProposal: allowBoardOnAccount(({ today }) => ({ statementDate: today })),
  listReconciliations: allowBoardOnAccount(),
  createReconciliation: allowBoardOnAccount(({ today, journalLineId }) => ({
    statementDate: today,
    statementBalanceCents: -300,
    clearedLineIds: [journalLineId],
  })),
  getReconciliation: allowCallers(BOARD),
  updateReconciliation: allowCallers(BOARD, ({ statementAttachmentId }) => ({
    attachmentIds: [statementAttachmentId],
  })),
  undoReconciliation: allowCallers(BOARD),
  downloadReconciliationAttachment: allowCallers(BOARD, ({ statementAttachmentId }) => ({
    attachmentId: statementAttachmentId,
  })),
};
