import {
  getLatestDate,
  getMonthRange,
  type BalanceSheet,
  type CalendarMonth,
  type DateRange,
  type MonthFigures,
} from '@hoa/contract';
import { flatMapAsync, partition, sumBy, uniqBy } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Block, Letter } from '../../../pdf';
import { getUser } from '../../people/auth';
import { listAttachments, type AttachedFile } from '../../platform/attachments';
import { buildBudgetReportBlocks, findAdoptedBudgetReport } from '../budgets';
import {
  buildBalanceSheetBlocks,
  buildGeneralLedgerBlocks,
  buildIncomeStatementBlocks,
  buildRegisterBlocks,
  getFirstCoveredDate,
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
import { buildSummaryBlocks, getMonthSummary } from './summary-blocks';

/** Blocks that start on a new page. */
type Part = Block[];

/** Stored as JSON when the month closes, so that no later change to a record or a name reaches the report. */
export interface ReportContent {
  sender: Letter['sender'];
  authorName: string;
  timeZone: string;
  /** These two are in the owners' copy too, so they name no person, unit, payee or bank account. */
  summary: Part;
  statements: Part[];
  /** The owners' balance sheet, which has one row for all bank accounts. */
  ownerBalanceSheet: Part;
  balanceSheet: Part;
  details: Part[];
}

interface TreasurerReport {
  content: ReportContent;
  /** The files that are attached to the reconciliations. They follow the board's copy. */
  bankStatements: AttachedFile[];
  figures: MonthFigures;
  bankAccountCount: number;
  exceptionCount: number;
}

/** The parts after the balance sheet that owners get too. */
async function listStatementParts(scope: ReportScope, range: DateRange): Promise<Part[]> {
  const yearToDate = getYearToDate(scope, range.endDate);
  const parts = [buildIncomeStatementBlocks(await getIncomeStatement(scope, range))];
  if (getLatestDate(yearToDate.startDate, await getFirstCoveredDate(scope)) < range.startDate) {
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
  author: Member,
  month: CalendarMonth,
): Promise<TreasurerReport> {
  const { database, communityId } = scope;
  const range = getMonthRange(month);
  const summary = await getMonthSummary(scope, month);
  const reconciliations = await listCoveringReconciliations(database, communityId, range);
  const exceptionGroups = await listExceptionGroups(scope, range);
  const content: ReportContent = {
    sender: await getReportSender(database, communityId),
    authorName: (await getUser(database, author.userId)).name,
    timeZone: author.timeZone,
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
  };
  return {
    content,
    bankStatements: await flatMapAsync(
      reconciliations,
      ({ id }) => listAttachments(database, { column: 'reconciliationId', id }),
      { concurrency: 1 },
    ),
    figures: summary.figures,
    bankAccountCount: uniqBy(reconciliations, ({ bankAccountId }) => bankAccountId).length,
    exceptionCount: sumBy(exceptionGroups, ({ items }) => items.length),
  };
}
