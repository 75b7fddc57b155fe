import {
  BUDGET_REPORT_NAME,
  formatCents,
  formatDate,
  formatDateRange,
  formatSignedCents,
  FUND_LABELS,
  FUNDS,
  getReportFileTitle,
  joinDetails,
  type BudgetFigures,
  type BudgetReport,
  type CategoryType,
  type Fund,
  type FundAmounts,
} from '@hoa/contract';
import { compact, sumBy } from 'es-toolkit';
import { createCsvResponse, toDollars, type CsvColumns } from '../../../csv';
import type { FileResponse } from '../../../http/file-transfer';
import type { Block, TableColumn, TableRow } from '../../../pdf';
import {
  formatTableAmount,
  FUND_COLUMNS,
  hasAmount,
  listFundCells,
  sumFundAmounts,
} from '../financial-reports';
import { RESERVE_TRANSFER_LABEL } from './plan-documents';

// Owners get these tables in their copy of the treasurer's report, so no line names an assessment, a unit or a payee.

interface LabeledFigures extends BudgetFigures {
  label: string;
  isTotal?: boolean;
}

interface ComparisonSection {
  title: string;
  rows: LabeledFigures[];
}

interface FundRow extends FundAmounts {
  label: string;
}

const FUND_TABLE_TITLE = 'Reserves, and money outside the budget';

const COMPARISON_COLUMNS: TableColumn[] = [
  { label: '' },
  ...['Actual', 'Budget', 'Difference', 'Full year'].map((label) => ({
    label,
    width: 82,
    align: 'right' as const,
  })),
];

const CSV_COLUMNS: CsvColumns<
  Partial<BudgetFigures> & { sectionTitle: string; label: string; fund: Fund; actualCents: number }
> = {
  Section: (row) => row.sectionTitle,
  Line: (row) => row.label,
  Fund: (row) => FUND_LABELS[row.fund],
  Actual: (row) => toDollars(row.actualCents),
  Budget: ({ budgetCents }) => (budgetCents === undefined ? null : toDollars(budgetCents)),
  Difference: ({ actualCents, budgetCents }) =>
    budgetCents === undefined ? null : toDollars(actualCents - budgetCents),
  'Full year': ({ annualBudgetCents }) =>
    annualBudgetCents === undefined ? null : toDollars(annualBudgetCents),
};

function listComparisonSections(report: BudgetReport): ComparisonSection[] {
  const listRows = (type: CategoryType): LabeledFigures[] =>
    report.rows.filter((row) => row.type === type).map((row) => ({ ...row, label: row.name }));
  return [
    {
      title: 'Income',
      rows: [...listRows('income'), { label: 'Total income', isTotal: true, ...report.income }],
    },
    {
      title: 'Operating expenses',
      rows: [
        ...listRows('expense'),
        { label: 'Total operating expenses', isTotal: true, ...report.expenses },
      ],
    },
    {
      title: 'Set aside',
      rows: [
        { label: RESERVE_TRANSFER_LABEL, ...report.reserveContribution },
        { label: 'Left over', isTotal: true, ...report.leftOver },
      ],
    },
  ];
}

function buildFundRow(label: string, operatingCents: number, reserveCents: number): FundRow {
  return { label, operatingCents, reserveCents, totalCents: operatingCents + reserveCents };
}

/** Each transfer totals zero, and the rows add up to the change in each fund's balance. */
function listFundRows(report: BudgetReport): FundRow[] {
  const { income, expenses, reserveContribution, reserveAssessments, reserveWithdrawalCents, reserveFund } =
    report;
  const movedCents = sumBy(reserveAssessments, (assessment) => assessment.movedCents);
  const otherRows = [
    buildFundRow(
      'Special assessments for reserves',
      sumBy(reserveAssessments, ({ incomeCents }) => incomeCents),
      0,
    ),
    buildFundRow('Assessments moved to reserves', -movedCents, movedCents),
    buildFundRow('Taken out of reserves', reserveWithdrawalCents, -reserveWithdrawalCents),
    buildFundRow('Earned by reserves', 0, reserveFund.incomeCents),
    buildFundRow('Paid from reserves', 0, -reserveFund.expenseCents),
  ];
  return [
    buildFundRow('Income less operating expenses', income.actualCents - expenses.actualCents, 0),
    buildFundRow(RESERVE_TRANSFER_LABEL, -reserveContribution.actualCents, reserveContribution.actualCents),
    ...otherRows.filter(hasAmount),
  ];
}

function sumRemainingCents({ reserveAssessments }: BudgetReport): number {
  return sumBy(reserveAssessments, ({ remainingCents }) => remainingCents);
}

function toTableRow({
  label,
  isTotal,
  actualCents,
  budgetCents,
  annualBudgetCents,
}: LabeledFigures): TableRow {
  const differenceCents = actualCents - budgetCents;
  const cells = [
    label,
    formatTableAmount(actualCents),
    formatTableAmount(budgetCents),
    differenceCents > 0 ? formatSignedCents(differenceCents) : formatTableAmount(differenceCents),
    formatTableAmount(annualBudgetCents),
  ];
  return isTotal ? { style: 'total', cells } : cells;
}

function listNotes(report: BudgetReport): string[] {
  const { startingCents, balanceCents } = report.reserveFund;
  const remainingCents = sumRemainingCents(report);
  return compact([
    `Reserves went from ${formatCents(startingCents)} to ${formatCents(balanceCents)}.`,
    remainingCents > 0 &&
      `${formatCents(remainingCents)} of special assessments is still to be moved to reserves.`,
    'A transfer is not an expense: the money stays with the association, so the two funds together total zero.',
    report.hasMissingMonths &&
      `The books start on ${formatDate(report.accountingStartDate, 'long')}, so the actual figures lack the earlier months.`,
  ]);
}

export function buildBudgetReportBlocks(report: BudgetReport): Block[] {
  const fundRows = listFundRows(report);
  const rows = listComparisonSections(report).flatMap((section): TableRow[] => [
    { style: 'heading', cells: [section.title] },
    ...section.rows.map(toTableRow),
  ]);
  return [
    {
      type: 'title',
      text: BUDGET_REPORT_NAME,
      subtitle: joinDetails([formatDateRange(report), report.status !== 'adopted' && 'Budget not adopted']),
    },
    { type: 'table', columns: COMPARISON_COLUMNS, rows, isCompact: true },
    { type: 'heading', text: FUND_TABLE_TITLE },
    {
      type: 'table',
      columns: FUND_COLUMNS,
      rows: fundRows.map((row) => listFundCells(row.label, row)),
      totalRow: listFundCells('Change in the funds', sumFundAmounts(fundRows)),
      isCompact: true,
    },
    { type: 'paragraph', style: 'caption', text: listNotes(report).join(' ') },
  ];
}

export function createBudgetReportCsv(report: BudgetReport): FileResponse {
  const comparisonRows = listComparisonSections(report).flatMap(({ title, rows }) =>
    rows.map((row) => ({ ...row, sectionTitle: title, fund: 'operating' as const })),
  );
  const fundRows = [
    ...listFundRows(report),
    buildFundRow('Assessments still to be moved', sumRemainingCents(report), 0),
  ]
    .flatMap((row) =>
      FUNDS.map((fund) => ({
        sectionTitle: FUND_TABLE_TITLE,
        label: row.label,
        fund,
        actualCents: row[`${fund}Cents`],
      })),
    )
    .filter(({ actualCents }) => actualCents !== 0);
  const fileName = `${getReportFileTitle(BUDGET_REPORT_NAME, report)}.csv`;
  return createCsvResponse(fileName, CSV_COLUMNS, [...comparisonRows, ...fundRows]);
}
