import {
  addCalendarDays,
  addCalendarMonths,
  ALL_MONTHS,
  applyCategorySign,
  countMonthsBetween,
  getFirstChangeableDueDate,
  getFirstDueDateFrom,
  getFollowingDueDate,
  getLatestDate,
  getMonthStart,
  MONTHS_PER_YEAR,
  proposeDues,
  roundToDollars,
  type Budget,
  type BudgetAdoption,
  type BudgetHistory,
  type CalendarDate,
  type Community,
  type DateRange,
  type DueSchedule,
  type GlAccount,
} from '@hoa/contract';
import { differenceBy, keyBy } from 'es-toolkit';
import { getCommunity } from '../../people/communities';
import { findBilledPeriod } from '../billed-dues';
import { getDuesChangeRecord } from '../dues';
import { getFirstCoveredDate, type ReportScope } from '../financial-reports';
import { listCategories } from '../gl-accounts';
import { getBudgetActuals } from './actuals';
import {
  addCategoryDetails,
  buildEmptyPlan,
  isAdopted,
  listBudgets,
  listUnitsBefore,
  resolveAllocationMethod,
  type AdoptedBudget,
  type BudgetPlan,
} from './queries';

async function getBudgetHistory(scope: ReportScope, today: CalendarDate): Promise<BudgetHistory> {
  const range = {
    startDate: addCalendarMonths(getMonthStart(today), -MONTHS_PER_YEAR),
    endDate: addCalendarDays(getMonthStart(today), -1),
  };
  const { categories, reserveContributionCents } = await getBudgetActuals(scope, range);
  const coveredDate = range.startDate < scope.startDate ? await getFirstCoveredDate(scope) : range.startDate;
  const lines = categories.map(({ glAccountId, role, actualCents }) => ({
    glAccountId,
    amountCents: applyCategorySign({ role, amountCents: actualCents }),
  }));
  return {
    monthCount: countMonthsBetween(coveredDate, today),
    lines: lines.filter(({ amountCents }) => amountCents > 0),
    reserveContributionCents: Math.max(reserveContributionCents, 0),
  };
}

/** Dues follow from the rest of a new budget, and a special assessment does not come back each year. */
function isRecurring({ role, isArchived }: GlAccount): boolean {
  return !isArchived && role !== 'dues' && role !== 'special_assessments';
}

/** Scales `history` to a year of whole dollars, spread over the same months as in `previousBudget`. */
function proposeAmounts(
  history: BudgetHistory,
  categories: GlAccount[],
  previousBudget: BudgetPlan | undefined,
): Pick<BudgetPlan, 'lines' | 'reserveContributionCents' | 'reserveContributionMonths'> {
  const scaleToYear = (amountCents: number): number =>
    roundToDollars((amountCents * MONTHS_PER_YEAR) / Math.max(history.monthCount, 1));
  const previousLines = keyBy(previousBudget?.lines ?? [], (line) => line.glAccountId);
  const lines = history.lines.map(({ glAccountId, amountCents }) => ({
    glAccountId,
    amountCents: scaleToYear(amountCents),
    months: previousLines[glAccountId]?.months ?? ALL_MONTHS,
  }));
  // A history of less than a year can miss a yearly bill, such as insurance.
  const carriedLines =
    history.monthCount < MONTHS_PER_YEAR
      ? differenceBy(previousBudget?.lines ?? [], lines, (line) => line.glAccountId)
      : [];
  return {
    lines: addCategoryDetails([...lines, ...carriedLines], categories.filter(isRecurring)),
    reserveContributionCents: scaleToYear(history.reserveContributionCents),
    reserveContributionMonths: previousBudget?.reserveContributionMonths ?? ALL_MONTHS,
  };
}

function listDueDates(schedule: DueSchedule, { startDate, endDate }: DateRange): CalendarDate[] {
  const dueDates = [];
  let dueDate = getFirstDueDateFrom(schedule, startDate);
  while (dueDate <= endDate) {
    dueDates.push(dueDate);
    dueDate = getFollowingDueDate(schedule, dueDate);
  }
  return dueDates;
}

async function getAdoption(
  { database }: ReportScope,
  community: Community,
  { adoption }: AdoptedBudget,
): Promise<BudgetAdoption> {
  const { duesChangeId } = adoption;
  const duesChange =
    duesChangeId === null ? null : await getDuesChangeRecord(database, community, duesChangeId);
  return { ...adoption, duesChange };
}

/** Returns the saved budget of `fiscalYear`, or else a new one that starts from the last twelve months. */
export async function getBudget(
  scope: ReportScope,
  fiscalYear: number,
  today: CalendarDate,
): Promise<Budget> {
  const { database, communityId } = scope;
  const community = await getCommunity(database, communityId);
  const categories = await listCategories(database, communityId);
  const history = await getBudgetHistory(scope, today);
  const budgets = await listBudgets(scope);
  const savedBudget = budgets.find((budget) => budget.fiscalYear === fiscalYear);
  const previousBudget = budgets.find((budget) => budget.fiscalYear < fiscalYear);
  const plan = savedBudget ?? {
    ...buildEmptyPlan(scope, fiscalYear),
    ...proposeAmounts(history, categories, previousBudget),
  };

  const billedPeriod = await findBilledPeriod(database, communityId);
  const firstDate = getLatestDate(
    plan.startDate,
    getFirstChangeableDueDate({ ...community, billedPeriod }, today),
  );
  const units = await listUnitsBefore(scope, getFirstDueDateFrom(community, firstDate));
  const allocationMethod = resolveAllocationMethod(savedBudget?.allocationMethod, units);
  const { billedDuesCents } =
    plan.status === 'adopted' ? plan : proposeDues({ ...community, units }, { ...plan, allocationMethod });
  return {
    ...plan,
    allocationMethod,
    billedDuesCents,
    adoption: savedBudget && isAdopted(savedBudget) ? await getAdoption(scope, community, savedBudget) : null,
    revision: savedBudget?.revision ?? 0,
    categories,
    history,
    billingPeriodMonths: community.billingPeriodMonths,
    effectiveDates: listDueDates(community, { startDate: firstDate, endDate: plan.endDate }),
    units,
  };
}
