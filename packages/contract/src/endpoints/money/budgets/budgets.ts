import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { baseRevisionField, idField, monthNumberField } from '../../../fields';
import { LIMITS } from '../../../rules/limits';
import { DUES_ALLOCATION_METHODS } from '../../../rules/money/budgets';
import { ALL_MONTHS, FISCAL_YEAR_BOUNDS } from '../../../rules/money/fiscal-years';
import { bankBalanceField } from '../bank-records';
import { duesChangeRecordSchema } from '../dues/dues-changes';
import { glAccountSchema } from '../gl-accounts';

const YEAR_MESSAGE = 'Choose a year, like 2027.';

/** A path or a query string carries the year as text. */
export const fiscalYearField = v.pipe(
  v.union([v.number(), v.pipe(v.string(), v.digits(YEAR_MESSAGE))], YEAR_MESSAGE),
  v.transform(Number),
  v.integer(YEAR_MESSAGE),
  v.minValue(FISCAL_YEAR_BOUNDS.min, YEAR_MESSAGE),
  v.maxValue(FISCAL_YEAR_BOUNDS.max, YEAR_MESSAGE),
);

export const budgetAmountField = v.pipe(bankBalanceField, v.minValue(0, "The amount can't be negative."));

/** The months over which an amount is spread evenly. */
export const budgetMonthsField = v.pipe(
  v.array(monthNumberField),
  v.nonEmpty('Choose at least one month.'),
  v.transform((months) => ALL_MONTHS.filter((month) => months.includes(month))),
);

export const duesAllocationMethodField = v.picklist(DUES_ALLOCATION_METHODS, 'Choose how to split the dues.');

const budgetLinesField = v.pipe(
  v.array(
    v.object({
      glAccountId: idField,
      amountCents: budgetAmountField,
      months: v.optional(budgetMonthsField, ALL_MONTHS),
    }),
  ),
  v.maxLength(LIMITS.categoryCount, `List at most ${LIMITS.categoryCount} categories.`),
  v.check(
    (lines) => new Set(lines.map((line) => line.glAccountId)).size === lines.length,
    'List each category only once.',
  ),
);
export type BudgetLines = v.InferOutput<typeof budgetLinesField>;

export const budgetCategoryEntries = {
  glAccountId: v.string(),
  ...v.pick(glAccountSchema, ['name', 'type', 'role']).entries,
};

const budgetLineSchema = v.object({
  ...budgetCategoryEntries,
  amountCents: v.number(),
  months: v.array(v.number()),
});
export type BudgetLine = v.InferOutput<typeof budgetLineSchema>;

/** A `new` budget has not been saved. */
export const budgetStatusSchema = v.picklist(['new', 'draft', 'adopted']);
export type BudgetStatus = v.InferOutput<typeof budgetStatusSchema>;

export const budgetSummarySchema = v.object({
  fiscalYear: v.number(),
  /** An adopted budget keeps its dates when the community's fiscal year changes. */
  startDate: v.string(),
  endDate: v.string(),
  status: budgetStatusSchema,
});
export type BudgetSummary = v.InferOutput<typeof budgetSummarySchema>;

const budgetAdoptionSchema = v.object({
  id: v.string(),
  adoptedOn: v.string(),
  authorName: v.string(),
  /** Null when the adoption left the dues as they were. */
  duesChange: v.nullable(v.pick(duesChangeRecordSchema, ['id', 'status', 'effectiveDate'])),
});
export type BudgetAdoption = v.InferOutput<typeof budgetAdoptionSchema>;

/** The operating fund's last twelve full months, or as many as the books have. */
const budgetHistorySchema = v.object({
  /** Above 12 while those months include the totals that were typed at set-up. */
  monthCount: v.number(),
  lines: v.array(v.object({ glAccountId: v.string(), amountCents: v.number() })),
  reserveContributionCents: v.number(),
});
export type BudgetHistory = v.InferOutput<typeof budgetHistorySchema>;

/** A budget, with everything that its editor needs. A `new` one has the amounts of `history`, scaled to a year. */
const budgetSchema = v.object({
  ...budgetSummarySchema.entries,
  /** In order of name. */
  lines: v.array(budgetLineSchema),
  reserveContributionCents: v.number(),
  reserveContributionMonths: v.array(v.number()),
  allocationMethod: duesAllocationMethodField,
  /**
   * A full year of the units' rounded dues: those that a draft proposes, or that its adoption set. Null when the
   * adoption left the dues as they were, and when there is no unit to split them among.
   */
  billedDuesCents: v.nullable(v.number()),
  adoption: v.nullable(budgetAdoptionSchema),
  revision: v.number(),
  categories: v.array(glAccountSchema),
  history: budgetHistorySchema,
  billingPeriodMonths: v.number(),
  /** The due dates from which adopting the budget can change the dues. */
  effectiveDates: v.array(v.string()),
  /** Every unit that is not archived, by label, with its dues before the first of `effectiveDates`. */
  units: v.array(
    v.object({ unitLabel: v.string(), duesCents: v.number(), assessmentShare: v.nullable(v.string()) }),
  ),
});
export type Budget = v.InferOutput<typeof budgetSchema>;

export const budgetEndpoints = defineEndpoints({
  getBudget: {
    method: 'GET',
    url: '/communities/:communityId/budgets/:fiscalYear',
    access: 'board',
    response: budgetSchema,
  },
  /** Creates or replaces the draft. Answers 409 while the budget is adopted. */
  saveBudget: {
    method: 'PUT',
    url: '/communities/:communityId/budgets/:fiscalYear',
    access: 'board',
    request: v.object({
      /**
       * Each amount is for the year, and that of waivers reduces income. Without a line for dues, the dues are
       * whatever balances the budget. Dues are always spread over their due dates.
       */
      lines: budgetLinesField,
      reserveContributionCents: v.optional(budgetAmountField, 0),
      reserveContributionMonths: v.optional(budgetMonthsField, ALL_MONTHS),
      /** By default, dues go by share if units have shares, and otherwise keep their proportions. */
      allocationMethod: v.optional(duesAllocationMethodField),
      baseRevision: baseRevisionField,
    }),
    response: budgetSchema,
  },
  /** Answers 409 while the budget is adopted. */
  deleteBudget: {
    method: 'DELETE',
    url: '/communities/:communityId/budgets/:fiscalYear',
    access: 'board',
  },
  /** Owners get an adopted budget, the board also a draft, and tenants none. */
  downloadBudget: {
    method: 'GET',
    url: '/communities/:communityId/budgets/:fiscalYear/pdf',
    access: 'member',
    response: 'file',
  },
});
