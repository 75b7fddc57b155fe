import {
  addCalendarDays,
  formatDate,
  getLatestDate,
  getOpeningDate,
  type CategoryType,
  type DateRange,
  type IncomeStatement,
  type LineFilter,
  type LineGroup,
  type ReportRow,
} from '@hoa/contract';
import { sortBy, uniqBy } from 'es-toolkit';
import { listAccountTotals, type AccountTotal } from '../journal';
import { buildGroupRow, getFigureSign, hasAmount, sumByFund, sumFundAmounts } from './figures';
import type { ReportScope } from './scope';

/** Largest first. */
export function listCategoryRows(totals: AccountTotal[], type: CategoryType, range: DateRange): ReportRow[] {
  const typeTotals = totals.filter((total) => total.type === type);
  const rows = uniqBy(typeTotals, (total) => total.glAccountId).map(({ glAccountId, name }) => {
    const categoryTotals = typeTotals.filter((total) => total.glAccountId === glAccountId);
    return {
      label: name,
      ...sumByFund(categoryTotals, getFigureSign([type])),
      lineFilter: { ...range, glAccountId },
    };
  });
  return sortBy(rows, [(row) => -row.totalCents]);
}

async function getGroupRow(
  { database, communityId }: ReportScope,
  label: string,
  lineFilter: LineFilter & { group: LineGroup },
): Promise<ReportRow> {
  return buildGroupRow(label, await listAccountTotals(database, communityId, lineFilter), lineFilter);
}

/** A range that includes the set-up starts from the set-up's balances, which are then no adjustment. */
function getStartingRow(scope: ReportScope, range: DateRange): Promise<ReportRow> {
  const openingDate = getOpeningDate(scope.startDate);
  if (range.startDate <= openingDate) {
    const endDate = range.endDate < openingDate ? range.endDate : openingDate;
    return getGroupRow(scope, 'Starting balance', { group: 'adjustments', endDate });
  }
  const endDate = addCalendarDays(range.startDate, -1);
  return getGroupRow(scope, `Balance on ${formatDate(endDate, 'medium')}`, {
    group: 'fund_balance',
    endDate,
  });
}

async function listAdjustmentRows(scope: ReportScope, range: DateRange): Promise<ReportRow[]> {
  const startDate = getLatestDate(range.startDate, scope.startDate);
  if (startDate > range.endDate) {
    return [];
  }
  const lineFilter = { ...range, startDate, group: 'adjustments' } as const;
  return [await getGroupRow(scope, 'Adjustments to starting balances', lineFilter)].filter(hasAmount);
}

export async function getIncomeStatement(scope: ReportScope, range: DateRange): Promise<IncomeStatement> {
  const totals = await listAccountTotals(scope.database, scope.communityId, range);
  const income = buildGroupRow('Total income', totals, { ...range, group: 'income' });
  const expenses = buildGroupRow('Total expenses', totals, { ...range, group: 'expenses' });
  const fundRows = [
    await getStartingRow(scope, range),
    buildGroupRow('Income less expenses', totals, { ...range, group: 'surplus' }),
    ...[buildGroupRow('Moved between funds', totals, { ...range, group: 'transfers' })].filter(hasAmount),
    ...(await listAdjustmentRows(scope, range)),
  ];
  const fundBalance: ReportRow = {
    label: `Balance on ${formatDate(range.endDate, 'medium')}`,
    ...sumFundAmounts(fundRows),
    lineFilter: { group: 'fund_balance', endDate: range.endDate },
  };
  const startNote = `The books start on ${formatDate(scope.startDate, 'long')}. Earlier months count only as the totals typed at set-up, if any.`;
  return {
    ...range,
    incomeCents: income.totalCents,
    expenseCents: expenses.totalCents,
    sections: [
      { title: 'Income', rows: listCategoryRows(totals, 'income', range), total: income },
      { title: 'Expenses', rows: listCategoryRows(totals, 'expense', range), total: expenses },
      { title: 'Fund balance', rows: fundRows, total: fundBalance },
    ],
    note: range.startDate < scope.startDate ? startNote : null,
  };
}
