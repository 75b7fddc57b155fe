import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { monthField } from '../closed-months';
import { budgetCategoryEntries, budgetStatusSchema, budgetSummarySchema, fiscalYearField } from './budgets';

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
  ...budgetCategoryEntries,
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

export const budgetReportEndpoints = defineEndpoints({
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
});
