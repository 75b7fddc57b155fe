import {
  addCalendarMonths,
  formatCents,
  formatDate,
  formatMonth,
  FUND_LABELS,
  getMonthRange,
  getMonthStart,
  getOpeningDate,
  type BalanceSheet,
  type CalendarMonth,
  type DateRange,
  type MonthFigures,
} from '@hoa/contract';
import { rangeRight, sumBy } from 'es-toolkit';
import type { Block, Chart } from '../../../pdf';
import {
  FUND_COLUMNS,
  getBalanceSheet,
  listCategoryRows,
  listFundCells,
  sumByFund,
  sumFundAmounts,
  sumGroup,
  type ReportScope,
} from '../financial-reports';
import { listAccountTotals, listMonthlyBankChanges } from '../journal';

const CHART_MONTH_COUNT = 12;
const MAX_BAR_COUNT = 6;

interface MonthSummary {
  month: CalendarMonth;
  figures: MonthFigures;
  balanceSheet: BalanceSheet;
  charts: Chart[];
}

/** A transfer is negative in the fund that it left. */
export async function getMonthFigures(
  { database, communityId }: ReportScope,
  range: DateRange,
): Promise<MonthFigures> {
  const totals = await listAccountTotals(database, communityId, range);
  const balances = await listAccountTotals(database, communityId, { endDate: range.endDate });
  const transfers = sumGroup(totals, 'transfers');
  return {
    income: sumGroup(totals, 'income'),
    expenses: sumGroup(totals, 'expenses'),
    transfers,
    leftOver: sumFundAmounts([sumGroup(totals, 'surplus'), transfers]),
    bank: sumByFund(balances.filter(({ role }) => role === 'bank')),
  };
}

async function buildBankChart(
  { database, communityId, startDate }: ReportScope,
  range: DateRange,
): Promise<Chart> {
  const totals = await listMonthlyBankChanges(database, communityId);
  const monthStarts = rangeRight(CHART_MONTH_COUNT)
    .map((monthAge) => addCalendarMonths(range.startDate, -monthAge))
    .filter((monthStart) => monthStart >= getMonthStart(getOpeningDate(startDate)));
  const columns = monthStarts.map((monthStart) => {
    const { operatingCents, reserveCents } = sumByFund(
      totals.filter((total) => total.monthStart <= monthStart),
    );
    return { label: formatDate(monthStart, 'shortMonth'), amountsCents: [operatingCents, reserveCents] };
  });
  return {
    type: 'columns',
    title: 'In the bank, by month',
    seriesLabels: Object.values(FUND_LABELS),
    columns,
  };
}

async function buildSpendingChart({ database, communityId }: ReportScope, range: DateRange): Promise<Chart> {
  const rows = listCategoryRows(await listAccountTotals(database, communityId, range), 'expense', range);
  const categories = rows.map(({ label, totalCents }) => ({ label, amountCents: totalCents }));
  const namedCategories = categories.slice(0, MAX_BAR_COUNT - 1);
  const remainingCents = sumBy(categories.slice(namedCategories.length), ({ amountCents }) => amountCents);
  const bars =
    categories.length > MAX_BAR_COUNT
      ? [...namedCategories, { label: 'Everything else', amountCents: remainingCents }]
      : categories;
  return { type: 'bars', title: 'Where the money went', bars, emptyText: 'Nothing was spent this month.' };
}

export async function getMonthSummary(scope: ReportScope, month: CalendarMonth): Promise<MonthSummary> {
  const range = getMonthRange(month);
  return {
    month,
    figures: await getMonthFigures(scope, range),
    balanceSheet: await getBalanceSheet(scope, range.endDate),
    charts: [await buildBankChart(scope, range), await buildSpendingChart(scope, range)],
  };
}

/** Owners see these blocks too, so they name no person, unit or payee. They leave room for the sign-off. */
export function buildSummaryBlocks({ month, figures, balanceSheet, charts }: MonthSummary): Block[] {
  const { income, expenses, transfers, leftOver, bank } = figures;
  const [, ...amountColumns] = FUND_COLUMNS;
  return [
    { type: 'title', text: "Treasurer's report", subtitle: formatMonth(month, 'monthYear') },
    {
      type: 'highlight',
      details: [
        {
          label: `In the bank, ${formatDate(balanceSheet.date, 'short')}`,
          value: formatCents(bank.totalCents),
        },
        { label: 'Operating', value: formatCents(bank.operatingCents) },
        { label: 'Reserve', value: formatCents(bank.reserveCents) },
        { label: 'Owed by owners', value: formatCents(balanceSheet.receivableCents) },
      ],
    },
    {
      type: 'table',
      columns: [{ label: `In ${formatMonth(month)}` }, ...amountColumns],
      rows: [
        listFundCells('Income', income),
        listFundCells('Expenses', expenses),
        listFundCells('Moved between funds', transfers),
      ],
      totalRow: listFundCells('Left over', leftOver),
    },
    { type: 'charts', charts },
  ];
}
