import { allowCallers, BOARD, MEMBERS_EXCEPT_TENANT } from './audiences';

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

  getOpenMonth: allowCallers(BOARD),
  closeMonth: allowCallers(BOARD, () => ({ month: '2027-02' })),
  listClosedMonths: allowCallers(BOARD),
  getClosedMonth: allowCallers(BOARD),
  reviewClosedMonth: allowCallers(BOARD, () => ({ note: 'Saw the statements' })),
  undoMonthReview: allowCallers(BOARD),
  reopenMonth: allowCallers(BOARD, () => ({ reason: 'A bill was missing' })),
  downloadTreasurerReport: allowCallers(BOARD),
  listOwnerReports: allowCallers(MEMBERS_EXCEPT_TENANT),
  downloadOwnerReport: allowCallers(MEMBERS_EXCEPT_TENANT),
};
