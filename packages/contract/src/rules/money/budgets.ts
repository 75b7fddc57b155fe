import { splitCents, sumCents } from '../amounts';
import { countMonthsBetween, MONTHS_PER_YEAR } from '../calendar-dates';
import type { CategoryType, GlAccountRole } from './accounting';
import { prorateDuesCents } from './billing';
import { getMonthNumber, listFiscalMonths } from './fiscal-years';
import type { DateRange } from './reports';

// A budget plans the operating fund. Its reserve contribution is a transfer, and never an expense.

/** `dues` keeps the proportions between the units' present dues. */
export const DUES_ALLOCATION_METHODS = ['equal', 'share', 'dues'] as const;
export type DuesAllocationMethod = (typeof DUES_ALLOCATION_METHODS)[number];

/** Drops the floating-point error that would otherwise round a whole number of cents up. */
const EXACT_CENTS_DECIMAL_COUNT = 5;

/** An amount for a year, spread evenly over `months`. */
export interface BudgetAmount {
  amountCents: number;
  months: number[];
}

interface CategoryAmount {
  type: CategoryType;
  role: GlAccountRole | null;
  amountCents: number;
}

interface BudgetAmounts {
  lines: CategoryAmount[];
  reserveContributionCents: number;
}

export interface BudgetTotals {
  duesCents: number;
  otherIncomeCents: number;
  expenseCents: number;
  reserveContributionCents: number;
  leftOverCents: number;
}

export interface BudgetUnit {
  unitLabel: string;
  /** For one billing period, before the budget changes it. */
  duesCents: number;
  assessmentShare: string | null;
}

interface DuesPayers<Unit extends BudgetUnit> {
  units: Unit[];
  billingPeriodMonths: number;
}

interface ProposedDues<Unit extends BudgetUnit> {
  units: (Unit & { newDuesCents: number })[];
  /** A full year of every unit's `newDuesCents`. Null when there is no unit to split the dues among. */
  billedDuesCents: number | null;
}

/** The units whose dues go from the same amount to the same amount. */
export interface ProposedDuesGroup {
  unitLabels: string[];
  duesCents: number;
  newDuesCents: number;
}

/** Converts between an amount as it is typed and as it counts: waivers are typed as positive, and reduce income. */
export function applyCategorySign({ role, amountCents }: Omit<CategoryAmount, 'type'>): number {
  return role === 'waivers' ? -amountCents : amountCents;
}

/** The dues are `billedDuesCents`, or else the line for dues, or else whatever balances the budget. */
export function getBudgetTotals({
  lines,
  reserveContributionCents,
  billedDuesCents,
}: BudgetAmounts & { billedDuesCents?: number | null }): BudgetTotals {
  const sumType = (type: CategoryType): number =>
    sumCents(lines.filter((line) => line.type === type && line.role !== 'dues').map(applyCategorySign));
  const expenseCents = sumType('expense');
  const otherIncomeCents = sumType('income');
  const neededCents = expenseCents + reserveContributionCents - otherIncomeCents;
  const duesCents =
    billedDuesCents ?? lines.find(({ role }) => role === 'dues')?.amountCents ?? Math.max(neededCents, 0);
  return {
    duesCents,
    otherIncomeCents,
    expenseCents,
    reserveContributionCents,
    leftOverCents: duesCents - neededCents,
  };
}

/** Returns the part of an amount that falls in `range`, which starts with the budget's year and ends with a month. */
export function getBudgetToDateCents({ amountCents, months }: BudgetAmount, range: DateRange): number {
  const weights = listFiscalMonths(getMonthNumber(range.startDate)).map((month) =>
    months.includes(month) ? 1 : 0,
  );
  const monthCount = countMonthsBetween(range.startDate, range.endDate) + 1;
  return sumCents(splitCents(amountCents, weights).slice(0, monthCount));
}

export function getAnnualDuesCents({ units, billingPeriodMonths }: DuesPayers<BudgetUnit>): number {
  return prorateDuesCents(
    sumCents(units.map((unit) => unit.duesCents)),
    billingPeriodMonths,
    MONTHS_PER_YEAR,
  );
}

/** Returns the methods that would give `units` different dues from each other's. The first is the default. */
export function listDuesAllocationMethods(units: BudgetUnit[]): DuesAllocationMethod[] {
  const hasShares = units.some((unit) => Number(unit.assessmentShare) > 0);
  const hasUnequalDues = new Set(units.map((unit) => unit.duesCents)).size > 1;
  return ([hasShares && 'share', hasUnequalDues && 'dues', 'equal'] as const).filter(
    (method) => method !== false,
  );
}

function getAllocationWeight(unit: BudgetUnit, allocationMethod: DuesAllocationMethod): number {
  return { equal: 1, share: Number(unit.assessmentShare), dues: unit.duesCents }[allocationMethod];
}

/**
 * Gives each unit its part of the budget's dues for one billing period. Dues must be the same in every period, and for
 * units of equal weight, so each part is rounded on its own: to the nearest cent of a line for dues, and without that
 * line upward, so that the budget is covered.
 */
export function proposeDues<Unit extends BudgetUnit>(
  { units, billingPeriodMonths }: DuesPayers<Unit>,
  {
    lines,
    reserveContributionCents,
    allocationMethod,
  }: BudgetAmounts & { allocationMethod: DuesAllocationMethod },
): ProposedDues<Unit> {
  const totalWeight = units.reduce((total, unit) => total + getAllocationWeight(unit, allocationMethod), 0);
  if (totalWeight === 0) {
    return { units: units.map((unit) => ({ ...unit, newDuesCents: 0 })), billedDuesCents: null };
  }
  const periodCount = MONTHS_PER_YEAR / billingPeriodMonths;
  const periodCents = getBudgetTotals({ lines, reserveContributionCents }).duesCents / periodCount;
  const roundCents = lines.some(({ role }) => role === 'dues') ? Math.round : Math.ceil;
  const proposedUnits = units.map((unit) => {
    const exactCents = (periodCents * getAllocationWeight(unit, allocationMethod)) / totalWeight;
    return { ...unit, newDuesCents: roundCents(Number(exactCents.toFixed(EXACT_CENTS_DECIMAL_COUNT))) };
  });
  return {
    units: proposedUnits,
    billedDuesCents: periodCount * sumCents(proposedUnits.map((unit) => unit.newDuesCents)),
  };
}

/** The largest group is first. Groups of one size keep the order of `units`. */
export function groupProposedDues(units: (BudgetUnit & { newDuesCents: number })[]): ProposedDuesGroup[] {
  const groups = new Map<string, ProposedDuesGroup>();
  for (const { unitLabel, duesCents, newDuesCents } of units) {
    const key = `${duesCents} ${newDuesCents}`;
    const group = groups.get(key) ?? { unitLabels: [], duesCents, newDuesCents };
    group.unitLabels.push(unitLabel);
    groups.set(key, group);
  }
  return [...groups.values()].sort((first, second) => second.unitLabels.length - first.unitLabels.length);
}

/** Also the name of the budget's file, without the extension. */
export function getBudgetTitle(fiscalYear: number): string {
  return `${fiscalYear} budget`;
}

export const BUDGET_REPORT_NAME = 'Budget against actual';
