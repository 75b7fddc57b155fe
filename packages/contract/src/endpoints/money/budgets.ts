import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  idField,
  monthNumberField,
  previewHashField,
} from '../../fields';
import { LIMITS } from '../../rules/limits';
import { DUES_ALLOCATION_METHODS } from '../../rules/money/budgets';
import { ALL_MONTHS, FISCAL_YEAR_BOUNDS } from '../../rules/money/fiscal-years';
import { letterPreviewSchema } from '../platform/letters/letters';
import { bankBalanceField } from './bank-records';
import { monthField } from './closed-months';
import { ownerNoteField } from './dues/bulk-billing';
import { duesChangeRecordSchema } from './dues/dues-changes';
import { glAccountSchema } from './gl-accounts';
import { reasonField } from './ledger';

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

const categoryEntries = {
  glAccountId: v.string(),
  ...v.pick(glAccountSchema, ['name', 'type', 'role']).entries,
};

const budgetLineSchema = v.object({
  ...categoryEntries,
  amountCents: v.number(),
  months: v.array(v.number()),
});
export type BudgetLine = v.InferOutput<typeof budgetLineSchema>;

/** A `new` budget has not been saved. */
const budgetStatusSchema = v.picklist(['new', 'draft', 'adopted']);
export type BudgetStatus = v.InferOutput<typeof budgetStatusSchema>;

const budgetSummarySchema = v.object({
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

const adoptionFields = {
  /** The day of the board's vote. Defaults to today. */
  adoptedOn: v.optional(calendarDateField),
  /**
   * Changes every unit's dues from the first unbilled due date on or after this date, and sends each owner a letter.
   * Without it, the dues stay as they are and no letter is sent.
   */
  effectiveDate: v.optional(calendarDateField),
  note: ownerNoteField,
};

const duesProposalSchema = v.object({
  /** The first due date with the new amounts. */
  effectiveDate: v.string(),
  groups: v.array(
    v.object({ unitLabels: v.array(v.string()), duesCents: v.number(), newDuesCents: v.number() }),
  ),
  /** True when some unit already has new dues scheduled from `effectiveDate`, which adopting replaces. */
  replacesScheduledDues: v.boolean(),
  /** True when some unit has new dues scheduled from a later date, which stay. */
  hasLaterScheduledDues: v.boolean(),
  letter: letterPreviewSchema,
});
export type DuesProposal = v.InferOutput<typeof duesProposalSchema>;

/** By default the year is that of `endMonth` or of today, and `endMonth` is its latest month that has ended. */
const budgetReportRequestSchema = v.object({
  fiscalYear: v.optional(fiscalYearField),
  endMonth: v.optional(monthField),
});
export type BudgetReportRequest = v.InferOutput<typeof budgetReportRequestSchema>;

const budgetFiguresSchema = v.object({
  /** These two are for the year to date. */
  budgetCents: v.number(),
  actualCents: v.number(),
  annualBudgetCents: v.number(),
});
export type BudgetFigures = v.InferOutput<typeof budgetFiguresSchema>;

const budgetRowSchema = v.object({
  ...categoryEntries,
  ...budgetFiguresSchema.entries,
  /** The category's income from assessments for reserves, which `actualCents` leaves out. */
  reserveAssessmentCents: v.number(),
});
export type BudgetRow = v.InferOutput<typeof budgetRowSchema>;

const budgetReportSchema = v.object({
  fiscalYear: v.number(),
  status: budgetStatusSchema,
  startDate: v.string(),
  /** The last day of `endMonth`. */
  endDate: v.string(),
  /** The operating fund's categories that have a budget or an amount. Income is first, and then the largest. */
  rows: v.array(budgetRowSchema),
  income: budgetFiguresSchema,
  expenses: budgetFiguresSchema,
  /** Transfers to reserves. It leaves out the money of `reserveAssessments`, and no withdrawal reduces it. */
  reserveContribution: budgetFiguresSchema,
  /** `income`, less `expenses`, less `reserveContribution`. */
  leftOver: budgetFiguresSchema,
  reserveAssessments: v.array(
    v.object({
      id: v.string(),
      memo: v.string(),
      incomeCents: v.number(),
      movedCents: v.number(),
      /** What has fallen due, in any year, and is still to be moved to reserves. */
      remainingCents: v.number(),
    }),
  ),
  /** Transfers from reserves to the operating fund. */
  reserveWithdrawalCents: v.number(),
  reserveFund: v.object({
    startingCents: v.number(),
    incomeCents: v.number(),
    expenseCents: v.number(),
    balanceCents: v.number(),
  }),
  /** The first day of accounting. */
  accountingStartDate: v.string(),
  /** True when accounting started after `startDate`, and the earlier months' totals were not typed. */
  hasMissingMonths: v.boolean(),
});
export type BudgetReport = v.InferOutput<typeof budgetReportSchema>;

const duesBreakdownSchema = v.object({
  fiscalYear: v.number(),
  /** The year's reserve contribution, and then its expenses, largest first. */
  parts: v.array(v.object({ label: v.string(), annualCents: v.number() })),
  /** Of all the units that the caller owns, for one billing period. */
  duesCents: v.number(),
  unitCount: v.number(),
  billingPeriodMonths: v.number(),
  /** Set when `duesCents` is yet to start. */
  effectiveDate: v.nullable(v.string()),
  /** Operating expenses through the year's latest closed month. Null without one, and when earlier months are missing. */
  spending: v.nullable(v.object({ endDate: v.string(), budgetCents: v.number(), actualCents: v.number() })),
});
export type DuesBreakdown = v.InferOutput<typeof duesBreakdownSchema>;

const ownerBudgetsSchema = v.object({
  /** By the latest adopted budget that has started, or else by the next one. */
  breakdown: v.nullable(duesBreakdownSchema),
  /** Newest first. */
  adoptedBudgets: v.array(v.object({ fiscalYear: v.number(), adoptedOn: v.string(), pdfUrl: v.string() })),
});
export type OwnerBudgets = v.InferOutput<typeof ownerBudgetsSchema>;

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
  previewBudgetAdoption: {
    method: 'POST',
    url: '/communities/:communityId/budgets/:fiscalYear/adoptions/preview',
    access: 'board',
    request: v.object(adoptionFields),
    response: v.object({
      totals: v.object({
        duesCents: v.number(),
        otherIncomeCents: v.number(),
        expenseCents: v.number(),
        reserveContributionCents: v.number(),
        leftOverCents: v.number(),
      }),
      /** Null without `effectiveDate`. */
      dues: v.nullable(duesProposalSchema),
      previewHash: v.string(),
    }),
  },
  adoptBudget: {
    method: 'POST',
    url: '/communities/:communityId/budgets/:fiscalYear/adoptions',
    access: 'board',
    request: v.object({ ...adoptionFields, id: v.optional(idField), previewHash: previewHashField }),
    response: v.object({ id: v.string() }),
  },
  /** Makes the budget a draft again. */
  undoBudgetAdoption: {
    method: 'POST',
    url: '/communities/:communityId/budget-adoptions/:budgetAdoptionId/undo',
    access: 'board',
    request: v.object({
      reason: reasonField,
      /** Also cancels the adoption's new dues and tells their owners. Answers 409 once those dues have started. */
      shouldCancelDues: v.optional(v.boolean(), false),
    }),
  },
  getBudgetReport: {
    method: 'GET',
    url: '/communities/:communityId/reports/budget',
    access: 'board',
    request: budgetReportRequestSchema,
    response: v.object({
      ...budgetReportSchema.entries,
      /** Every saved budget, newest first. */
      budgets: v.array(budgetSummarySchema),
    }),
  },
  downloadBudgetReportPdf: {
    method: 'GET',
    url: '/communities/:communityId/reports/budget/pdf',
    access: 'board',
    request: budgetReportRequestSchema,
    response: 'file',
  },
  downloadBudgetReportCsv: {
    method: 'GET',
    url: '/communities/:communityId/reports/budget/csv',
    access: 'board',
    request: budgetReportRequestSchema,
    response: 'file',
  },
  /** Uses only adopted budgets and closed months. Not for tenants. */
  getOwnerBudgets: {
    method: 'GET',
    url: '/communities/:communityId/owner-budgets',
    access: 'member',
    response: ownerBudgetsSchema,
  },
});
