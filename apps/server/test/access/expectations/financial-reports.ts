import { allowCallers, BOARD } from './audiences';

const buildDate = ({ today }) => ({ date: today });
const buildRange = ({ today }) => ({ startDate: '2027-01-01', endDate: today });

export const financialReportExpectations = {
  listProcessorTransactions: allowCallers(BOARD, () => ({ filter: 'all' })),
  getProcessorTransaction: allowCallers(BOARD),
  updateProcessorTransaction: allowCallers(BOARD, ({ reserveBankAccountId }) => ({
    bankAccountId: reserveBankAccountId,
  })),

  getBalanceSheet: allowCallers(BOARD, buildDate),
  downloadBalanceSheetPdf: allowCallers(BOARD, buildDate),
  downloadBalanceSheetCsv: allowCallers(BOARD, buildDate),
  getIncomeStatement: allowCallers(BOARD, buildRange),
  downloadIncomeStatementPdf: allowCallers(BOARD, buildRange),
  downloadIncomeStatementCsv: allowCallers(BOARD, buildRange),
  getGeneralLedger: allowCallers(BOARD, buildRange),
  downloadGeneralLedgerPdf: allowCallers(BOARD, buildRange),
  downloadGeneralLedgerCsv: allowCallers(BOARD, buildRange),
  downloadJournal: allowCallers(BOARD),
  listReportLines: allowCallers(BOARD, (records) => ({
    ...buildRange(records),
    glAccountId: records.glAccountId,
    group: 'expenses',
    fund: 'operating',
  })),
  listOwnerBalances: allowCallers(BOARD, ({ today }) => ({ date: today, balanceType: 'receivable' })),
};
