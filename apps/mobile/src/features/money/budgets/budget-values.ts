import {
  ALL_MONTHS,
  applyDuesChange,
  BASIS_POINTS_PER_WHOLE,
  budgetAmountField,
  budgetMonthsField,
  duesAllocationMethodField,
  duesChangeSchema,
  getAnnualDuesCents,
  listDuesAllocationMethods,
  type Budget,
  type GlAccount,
} from '@hoa/contract';
import * as v from 'valibot';

// Converts between a saved budget and the values of its editor.

/** The key of the reserve contribution in `amounts` and `months`. Every other key is a category's id. */
export const RESERVES_KEY = 'reserves';

const [, increaseSchema] = duesChangeSchema.options;

const duesRuleSchema = v.variant('type', [
  v.object({ type: v.literal('balanced') }),
  v.object({ type: v.literal('unchanged') }),
  increaseSchema,
  v.object({ type: v.literal('total'), totalCents: budgetAmountField }),
]);
export type DuesRule = v.InferInput<typeof duesRuleSchema>;

export const budgetFormSchema = v.object({
  amounts: v.record(v.string(), v.nullable(budgetAmountField)),
  months: v.record(v.string(), budgetMonthsField),
  dues: duesRuleSchema,
  allocationMethod: duesAllocationMethodField,
});
export type BudgetValues = v.InferOutput<typeof budgetFormSchema>;

/** What the editor changes of a budget. */
type BudgetDraft = Pick<
  Budget,
  'lines' | 'reserveContributionCents' | 'reserveContributionMonths' | 'allocationMethod'
>;

/** These two rules start from each unit's present dues, so they need no split. */
export function isRelativeRule({ type }: Pick<DuesRule, 'type'>): boolean {
  return type === 'unchanged' || type === 'increase';
}

/** A budget stores only the total of its dues, so this finds the rule that gives that total. */
function getDuesRule(budget: Budget): DuesRule {
  // Balancing a budget that has no lines yet would propose dues of $0.
  if (budget.status === 'new' && budget.lines.length === 0 && getAnnualDuesCents(budget) > 0) {
    return { type: 'unchanged' };
  }
  const totalCents = budget.lines.find(({ role }) => role === 'dues')?.amountCents;
  if (totalCents === undefined) {
    return { type: 'balanced' };
  }
  const presentCents = getAnnualDuesCents(budget);
  if (budget.allocationMethod !== 'dues') {
    return { type: 'total', totalCents };
  }
  if (totalCents === presentCents) {
    return { type: 'unchanged' };
  }
  const increase = { type: 'increase', basisPoints: getChangeBasisPoints(presentCents, totalCents) } as const;
  const isExact = v.is(increaseSchema, increase) && applyDuesChange(presentCents, increase) === totalCents;
  return isExact ? increase : { type: 'total', totalCents };
}

export function getChangeBasisPoints(previousCents: number, newCents: number): number {
  return Math.round(((newCents - previousCents) * BASIS_POINTS_PER_WHOLE) / previousCents);
}

/** Dues are set by their rule, and have no field for an amount. */
export function listEditableCategories({ categories }: Budget): GlAccount[] {
  return categories.filter(({ role }) => role !== 'dues');
}

export function getBudgetValues(budget: Budget): BudgetValues {
  const entries = [
    {
      key: RESERVES_KEY,
      amountCents: budget.reserveContributionCents,
      months: budget.reserveContributionMonths,
    },
    ...listEditableCategories(budget).map(({ id }) => ({
      key: id,
      amountCents: 0,
      months: ALL_MONTHS,
      ...budget.lines.find(({ glAccountId }) => glAccountId === id),
    })),
  ];
  const methods = listDuesAllocationMethods(budget.units);
  return {
    amounts: Object.fromEntries(entries.map(({ key, amountCents }) => [key, amountCents || null])),
    months: Object.fromEntries(entries.map(({ key, months }) => [key, months])),
    dues: getDuesRule(budget),
    allocationMethod: methods.includes(budget.allocationMethod) ? budget.allocationMethod : 'equal',
  };
}

/** A blank field holds null or undefined, and one with text that is not a number holds NaN. Both count as zero. */
function toNumber(value: number | null | undefined): number {
  return value || 0;
}

/** Returns null when the dues are whatever balances the budget. */
function getFixedDuesCents(rule: DuesRule, presentCents: number): number | null {
  switch (rule.type) {
    case 'balanced':
      return null;
    case 'unchanged':
      return presentCents;
    case 'increase':
      return applyDuesChange(presentCents, { ...rule, basisPoints: toNumber(rule.basisPoints) });
    case 'total':
      return toNumber(rule.totalCents);
  }
}

/** Also takes values that are not valid yet, so that the dues can follow each keystroke. */
export function toBudgetDraft(
  budget: Budget,
  { amounts, months, dues, allocationMethod }: BudgetValues,
): BudgetDraft {
  const lines = budget.categories.flatMap(({ id, name, type, role }) => {
    const amountCents =
      role === 'dues' ? getFixedDuesCents(dues, getAnnualDuesCents(budget)) : amounts[id] || null;
    return amountCents === null
      ? []
      : [{ glAccountId: id, name, type, role, amountCents, months: months[id] ?? ALL_MONTHS }];
  });
  return {
    lines,
    reserveContributionCents: toNumber(amounts[RESERVES_KEY]),
    reserveContributionMonths: months[RESERVES_KEY] ?? ALL_MONTHS,
    allocationMethod: isRelativeRule(dues) ? 'dues' : allocationMethod,
  };
}
