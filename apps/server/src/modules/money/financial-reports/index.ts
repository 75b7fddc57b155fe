export { getBalanceSheet } from './balance-sheet';
export { getFigureSign, hasAmount, sumByFund, sumFundAmounts, sumGroup } from './figures';
export { buildGeneralLedgerBlocks, buildRegisterBlocks, describeLine } from './general-ledger-blocks';
export { getIncomeStatement, listCategoryRows } from './income-statement';
export { addOwnerDetails, listOwnershipAmounts } from './owner-balances';
export { createReportPdf, getReportSender } from './report-files';
export { selectFilteredLines, sumFilteredLines } from './report-lines';
export { getFirstCoveredDate, getReportScope, getYearToDate, readSnapshot, type ReportScope } from './scope';
export {
  buildBalanceSheetBlocks,
  buildIncomeStatementBlocks,
  formatTableAmount,
  FUND_COLUMNS,
  listFundCells,
} from './statement-blocks';
