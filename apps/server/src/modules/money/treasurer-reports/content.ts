import {
  getMonthRange,
  type BalanceSheet,
  type CalendarMonth,
  type DateRange,
  type MonthFigures,
} from '@hoa/contract';
import { partition, sumBy, uniqBy } from 'es-toolkit';
import type { Block, Letter } from '../../../pdf';
import { buildBudgetReportBlocks, findAdoptedBudgetReport } from '../budgets';
import {
  buildBalanceSheetBlocks,
  buildGeneralLedgerBlocks,
  buildIncomeStatementBlocks,
  getIncomeStatement,
  getReportSender,
  getYearToDate,
  sumFundAmounts,
  type ReportScope,
} from '../financial-reports';
import { listCoveringReconciliations } from '../reconciliations';
import { buildAgingBlocks } from './aging-blocks';
import { buildExceptionBlocks, listExceptionGroups } from './exceptions';
import { buildReconciliationBlocks } from './reconciliation-blocks';
import { buildRegisterBlocks } from './register-blocks';
import { buildSummaryBlocks, getMonthSummary } from './summary-blocks';

/** Blocks that start on a new page. */
type Part = Block[];

/** Stored as JSON when the month closes, so that no later change to a record or a name reaches the report. */
export interface ReportContent {
  sender: Letter['sender'];
  /** These two are in the owners' copy too, so they name no person, unit, payee or bank account. */
  summary: Part;
  statements: Part[];
  /** The owners' balance sheet, which has one row for all bank accounts. */
  ownerBalanceSheet: Part;
  balanceSheet: Part;
  details: Part[];
  /** Their attached statements follow the report. */
  reconciliationIds: string[];
}

interface TreasurerReport {
  content: ReportContent;
  figures: MonthFigures;
  bankAccountCount: number;
  exceptionCount: number;
}

/** The parts after the balance sheet that owners get too. */
async function listStatementParts(scope: ReportScope, range: DateRange): Promise<Part[]> {
  const yearToDate = getYearToDate(scope, range.endDate);
  const parts = [buildIncomeStatementBlocks(await getIncomeStatement(scope, range))];
  if (yearToDate.startDate !== range.startDate) {
    parts.push(
      buildIncomeStatementBlocks(
        await getIncomeStatement(scope, yearToDate),
        'Income statement, year to date',
      ),
    );
  }
  const budgetReport = await findAdoptedBudgetReport(scope, range.endDate);
  if (budgetReport !== undefined) {
    parts.push(buildBudgetReportBlocks(budgetReport));
  }
  return parts;
}

/** The board names its bank accounts, often with the bank and part of the number. */
function combineBankRows(balanceSheet: BalanceSheet): BalanceSheet {
  const sections = balanceSheet.sections.map((section) => {
    const [bankRows, otherRows] = partition(
      section.rows,
      (row) => row.lineFilter?.bankAccountId !== undefined,
    );
    const combinedRows = bankRows.length > 0 ? [{ label: 'In the bank', ...sumFundAmounts(bankRows) }] : [];
    return { ...section, rows: [...combinedRows, ...otherRows] };
  });
  return { ...balanceSheet, sections };
}

export async function buildTreasurerReport(
  scope: ReportScope,
  month: CalendarMonth,
): Promise<TreasurerReport> {
  const { database, communityId } = scope;
  const range = getMonthRange(month);
  const summary = await getMonthSummary(scope, month);
  const reconciliations = await listCoveringReconciliations(database, communityId, range);
  const exceptionGroups = await listExceptionGroups(scope, range);
  const content: ReportContent = {
    sender: await getReportSender(database, communityId),
    summary: buildSummaryBlocks(summary),
    statements: await listStatementParts(scope, range),
    ownerBalanceSheet: buildBalanceSheetBlocks(combineBankRows(summary.balanceSheet)),
    balanceSheet: buildBalanceSheetBlocks(summary.balanceSheet),
    details: [
      buildExceptionBlocks(exceptionGroups),
      buildReconciliationBlocks(reconciliations, summary.balanceSheet),
      await buildRegisterBlocks(scope, range),
      await buildAgingBlocks(scope, range.endDate),
      await buildGeneralLedgerBlocks(scope, range),
    ],
    reconciliationIds: reconciliations.map(({ id }) => id),
  };
  return {
    content,
    figures: summary.figures,
    bankAccountCount: uniqBy(reconciliations, ({ bankAccountId }) => bankAccountId).length,
    exceptionCount: sumBy(exceptionGroups, ({ items }) => items.length),
  };
}
