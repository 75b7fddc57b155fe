import {
  addCalendarMonths,
  ALL_MONTHS,
  applyCategorySign,
  CATEGORY_TYPES,
  endpoints,
  formatDate,
  getBudgetToDateCents,
  getBudgetTotals,
  getFiscalYear,
  getLatestDate,
  getMonthEnd,
  getMonthNumber,
  getMonthRange,
  listFiscalMonths,
  type BudgetAmount,
  type BudgetFigures,
  type BudgetReport,
  type BudgetReportRequest,
  type BudgetRow,
  type CalendarDate,
  type CategoryType,
  type DueSchedule,
  type EndpointResponse,
  type LineGroup,
} from '@hoa/contract';
import { keyBy, sortBy, sumBy } from 'es-toolkit';
import { ValidationError } from '../../../errors';
import { getCommunity } from '../../people/communities';
import { getFirstCoveredDate, sumGroup, type ReportScope } from '../financial-reports';
import { listAccountTotals, type AccountTotal } from '../journal';
import { getBudgetActuals, type CategoryActual } from './actuals';
import { buildEmptyPlan, findEffectiveBudget, listBudgets, type BudgetPlan } from './queries';

/** Returns the lines of `plan` with one for dues, which are income in the months in which they fall due. */
function listPlannedAmounts(
  plan: BudgetPlan,
  categories: CategoryActual[],
  schedule: DueSchedule,
): (CategoryActual & BudgetAmount)[] {
  const dueMonths = listFiscalMonths(getMonthNumber(schedule.nextDueDate)).filter(
    (_month, index) => index % schedule.billingPeriodMonths === 0,
  );
  const dues = { amountCents: getBudgetTotals(plan).duesCents, months: dueMonths };
  const linesById = keyBy(plan.lines, (line) => line.glAccountId);
  return categories.map((category) => ({
    ...category,
    amountCents: 0,
    months: ALL_MONTHS,
    ...(category.role === 'dues' ? dues : linesById[category.glAccountId]),
  }));
}

function buildFigures(getCents: (figureName: keyof BudgetFigures) => number): BudgetFigures {
  return {
    budgetCents: getCents('budgetCents'),
    actualCents: getCents('actualCents'),
    annualBudgetCents: getCents('annualBudgetCents'),
  };
}

function sumRows(rows: BudgetRow[], type: CategoryType): BudgetFigures {
  return buildFigures((figureName) => sumBy(rows, (row) => (row.type === type ? row[figureName] : 0)));
}

/** `startingCents` includes the set-up's balance when accounting started during `totals`. */
async function getReserveFund(
  { database, communityId }: ReportScope,
  totals: AccountTotal[],
  endDate: CalendarDate,
): Promise<BudgetReport['reserveFund']> {
  const balances = await listAccountTotals(database, communityId, { endDate });
  const balanceCents = sumGroup(balances, 'fund_balance').reserveCents;
  const sumReserves = (group: LineGroup): number => sumGroup(totals, group).reserveCents;
  return {
    startingCents: balanceCents - sumReserves('surplus') - sumReserves('transfers'),
    incomeCents: sumReserves('income'),
    expenseCents: sumReserves('expenses'),
    balanceCents,
  };
}

/** `endDate` is the last day of a month of the plan's year. */
export async function compareWithActuals(
  scope: ReportScope,
  plan: BudgetPlan,
  endDate: CalendarDate,
): Promise<BudgetReport> {
  const range = { startDate: plan.startDate, endDate };
  const community = await getCommunity(scope.database, scope.communityId);
  const actuals = await getBudgetActuals(scope, range);
  const rows = listPlannedAmounts(plan, actuals.categories, community)
    .filter(({ amountCents, actualCents }) => amountCents !== 0 || actualCents !== 0)
    .map((category) => ({
      ...category,
      budgetCents: applyCategorySign({ ...category, amountCents: getBudgetToDateCents(category, range) }),
      annualBudgetCents: applyCategorySign(category),
    }));
  const income = sumRows(rows, 'income');
  const expenses = sumRows(rows, 'expense');
  const reserveContribution = {
    budgetCents: getBudgetToDateCents(
      { amountCents: plan.reserveContributionCents, months: plan.reserveContributionMonths },
      range,
    ),
    actualCents: actuals.reserveContributionCents,
    annualBudgetCents: plan.reserveContributionCents,
  };
  return {
    ...range,
    fiscalYear: plan.fiscalYear,
    status: plan.status,
    rows: sortBy(rows, [
      (row) => CATEGORY_TYPES.indexOf(row.type),
      (row) => -row.actualCents,
      (row) => -row.annualBudgetCents,
    ]),
    income,
    expenses,
    reserveContribution,
    leftOver: buildFigures(
      (figureName) => income[figureName] - expenses[figureName] - reserveContribution[figureName],
    ),
    reserveAssessments: actuals.reserveAssessments,
    reserveWithdrawalCents: actuals.reserveWithdrawalCents,
    reserveFund: await getReserveFund(scope, actuals.totals, endDate),
    accountingStartDate: scope.startDate,
    hasMissingMonths: range.startDate < (await getFirstCoveredDate(scope)),
  };
}

/** Returns the end of last month, or of the nearest month of the plan's year that the books have. */
function getDefaultEndDate(scope: ReportScope, plan: BudgetPlan, today: CalendarDate): CalendarDate {
  const endDate = getMonthEnd(getLatestDate(addCalendarMonths(today, -1), plan.startDate, scope.startDate));
  return endDate < plan.endDate ? endDate : plan.endDate;
}

/** A year without a budget is compared with an empty one. */
export async function getBudgetReport(
  scope: ReportScope,
  request: BudgetReportRequest,
  today: CalendarDate,
): Promise<EndpointResponse<typeof endpoints.getBudgetReport>> {
  const budgets = await listBudgets(scope);
  const requestedDate = request.endMonth === undefined ? undefined : getMonthRange(request.endMonth).endDate;
  const date = requestedDate ?? today;
  const fiscalYear =
    request.fiscalYear ??
    findEffectiveBudget(budgets, date)?.fiscalYear ??
    getFiscalYear(date, scope.fiscalYearStartMonth);
  const plan =
    budgets.find((budget) => budget.fiscalYear === fiscalYear) ?? buildEmptyPlan(scope, fiscalYear);
  const endDate = requestedDate ?? getDefaultEndDate(scope, plan, today);
  if (endDate < plan.startDate || endDate > plan.endDate) {
    const months = `${formatDate(plan.startDate, 'monthYear')} to ${formatDate(plan.endDate, 'monthYear')}`;
    throw new ValidationError({ endMonth: `Choose a month from ${months}.` });
  }
  return { ...(await compareWithActuals(scope, plan, endDate)), budgets };
}

/** Returns the year through `endDate`, which ends a month, if an adopted budget covers that date. */
export async function findAdoptedBudgetReport(
  scope: ReportScope,
  endDate: CalendarDate,
): Promise<BudgetReport | undefined> {
  const budget = findEffectiveBudget(await listBudgets(scope), endDate);
  return budget && compareWithActuals(scope, budget, endDate);
}
