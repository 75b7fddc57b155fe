import {
  addCalendarMonths,
  ALL_MONTHS,
  getFiscalYearRange,
  getMonthStart,
  getPeriodDuesCents,
  listDuesAllocationMethods,
  type Budget,
  type BudgetAdoption,
  type BudgetLine,
  type BudgetLines,
  type BudgetSummary,
  type BudgetUnit,
  type CalendarDate,
  type DuesAllocationMethod,
  type GlAccount,
  type UnitDuesAmounts,
} from '@hoa/contract';
import { keyBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { DB } from '../../../db/schema';
import { selectAuthorName } from '../../people/auth';
import type { ReportScope } from '../financial-reports';
import { listCategories } from '../gl-accounts';
import { selectScheduledChanges } from '../scheduled-dues';

export type BudgetPlan = BudgetSummary &
  Pick<Budget, 'lines' | 'reserveContributionCents' | 'reserveContributionMonths' | 'billedDuesCents'>;

export interface SavedBudget extends BudgetPlan {
  id: string;
  revision: number;
  allocationMethod: DuesAllocationMethod | null;
  adoption: (Omit<BudgetAdoption, 'duesChange'> & { duesChangeId: string | null }) | null;
}

export type AdoptedBudget = SavedBudget & { adoption: NonNullable<SavedBudget['adoption']> };

interface DuesUnit extends BudgetUnit, UnitDuesAmounts {
  unitId: string;
  ownershipId: string;
}

/** Returns `lines` in the order of `categories`. */
export function addCategoryDetails(lines: BudgetLines, categories: GlAccount[]): BudgetLine[] {
  const linesById = keyBy(lines, (line) => line.glAccountId);
  return categories.flatMap(({ id, name, type, role }) => {
    const line = linesById[id];
    return line === undefined ? [] : [{ ...line, name, type, role }];
  });
}

/** Newest first. */
export async function listBudgets({
  database,
  communityId,
  fiscalYearStartMonth,
}: ReportScope): Promise<SavedBudget[]> {
  const adoption = database
    .selectFrom('budgetAdoptions')
    .select(['id', 'adoptedOn', 'startMonth', 'duesChangeId', 'billedDuesCents'])
    .select(selectAuthorName('createdBy').as('authorName'))
    .where('budgetId', '=', sql.ref<string>('budgets.id'))
    .where('undoneAt', 'is', null);
  const rows = await database
    .selectFrom('budgets')
    .select(['id', 'fiscalYear', 'lines', 'reserveContributionCents', 'reserveContributionMonths'])
    .select(['allocationMethod', 'revision', jsonObjectFrom(adoption).as('adoption')])
    .where('communityId', '=', communityId)
    .orderBy('fiscalYear', 'desc')
    .execute();
  const categories = await listCategories(database, communityId);
  return rows.map((row) => ({
    ...row,
    ...getFiscalYearRange(row.fiscalYear, row.adoption?.startMonth ?? fiscalYearStartMonth),
    status: row.adoption === null ? 'draft' : 'adopted',
    lines: addCategoryDetails(row.lines, categories),
    billedDuesCents: row.adoption?.billedDuesCents ?? null,
  }));
}

export async function findBudget(scope: ReportScope, fiscalYear: number): Promise<SavedBudget | undefined> {
  return (await listBudgets(scope)).find((budget) => budget.fiscalYear === fiscalYear);
}

export function isAdopted(budget: SavedBudget): budget is AdoptedBudget {
  return budget.adoption !== null;
}

export function findEffectiveBudget(budgets: SavedBudget[], date: CalendarDate): AdoptedBudget | undefined {
  return budgets.filter(isAdopted).find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function buildEmptyPlan({ fiscalYearStartMonth }: ReportScope, fiscalYear: number): BudgetPlan {
  return {
    fiscalYear,
    ...getFiscalYearRange(fiscalYear, fiscalYearStartMonth),
    status: 'new',
    lines: [],
    reserveContributionCents: 0,
    reserveContributionMonths: ALL_MONTHS,
    billedDuesCents: null,
  };
}

/** Selects the units that are not archived, by label. */
export function selectDuesUnits({
  database,
  communityId,
}: ReportScope): SelectQueryBuilder<DB, 'units' | 'ownerships', DuesUnit> {
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['unitId', 'label as unitLabel', 'ownerships.id as ownershipId', 'duesCents', 'assessmentShare'])
    .select(selectScheduledChanges().as('scheduledChanges'))
    .where('units.communityId', '=', communityId)
    .where('archivedOn', 'is', null)
    .where('closedOn', 'is', null)
    .orderBy('label');
}

/** Gives each unit the dues of the billing period before the one that is due on `dueDate`. */
export async function listUnitsBefore(scope: ReportScope, dueDate: CalendarDate): Promise<DuesUnit[]> {
  const previousMonth = addCalendarMonths(getMonthStart(dueDate), -1);
  const units = await selectDuesUnits(scope).execute();
  return units.map((unit) => ({ ...unit, duesCents: getPeriodDuesCents(unit, previousMonth) }));
}

export function resolveAllocationMethod(
  storedMethod: DuesAllocationMethod | null | undefined,
  units: BudgetUnit[],
): DuesAllocationMethod {
  const [defaultMethod = 'equal'] = listDuesAllocationMethods(units);
  return storedMethod ?? defaultMethod;
}
