import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createTextField, idField, previewHashField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { isCalendarDate } from '../../rules/calendar-dates';
import { LIMITS } from '../../rules/limits';
import { bankAccountSchema } from './bank-accounts';
import { fundAmountsSchema } from './financial-reports';
import { reasonField } from './ledger';

const MONTH_MESSAGE = 'Choose a month, like 2027-03.';

export const monthField = v.pipe(
  v.string(MONTH_MESSAGE),
  v.check((month) => isCalendarDate(`${month}-01`), MONTH_MESSAGE),
);

const monthFiguresSchema = v.object({
  income: fundAmountsSchema,
  expenses: fundAmountsSchema,
  /** Negative in the fund that the money left. */
  transfers: fundAmountsSchema,
  /** `income`, less `expenses`, plus `transfers`. */
  leftOver: fundAmountsSchema,
  /** The bank accounts on the month's last day. */
  bank: fundAmountsSchema,
});
export type MonthFigures = v.InferOutput<typeof monthFiguresSchema>;

const closingStepSchema = v.object({
  ...v.pick(bankAccountSchema, ['id', 'name', 'fund', 'type']).entries,
  /** What is left to do for the account. Reconciling needs neither of the steps before it. */
  step: v.picklist(['import', 'review', 'reconcile', 'done']),
  /** Through the month's last day. */
  unmatchedCount: v.number(),
  reconciledThrough: v.nullable(v.string()),
});
export type ClosingStep = v.InferOutput<typeof closingStepSchema>;

const openMonthSchema = v.object({
  /** The first month that is not closed, as `YYYY-MM`. */
  month: v.string(),
  hasEnded: v.boolean(),
  /** One for each open bank account. */
  steps: v.array(closingStepSchema),
  /** The processor's rows through the month's end that need a review. They don't prevent closing. */
  processorReviewCount: v.number(),
  figures: monthFiguresSchema,
  previewHash: v.string(),
});
export type OpenMonth = v.InferOutput<typeof openMonthSchema>;

const closedMonthSummarySchema = v.object({
  id: v.string(),
  month: v.string(),
  figures: monthFiguresSchema,
  review: v.nullable(v.object({ reviewerName: v.string(), reviewedAt: v.string(), note: v.string() })),
  pdfUrl: v.string(),
  ownerPdfUrl: v.string(),
});
export type ClosedMonthSummary = v.InferOutput<typeof closedMonthSummarySchema>;

const closedMonthSchema = v.object({
  ...closedMonthSummarySchema.entries,
  createdAt: v.string(),
  authorName: v.string(),
  bankAccountCount: v.number(),
  exceptionCount: v.number(),
  /** The board members who can review it: all but its author. */
  reviewerNames: v.array(v.string()),
  /** The first meeting that has it on its agenda. */
  meeting: v.nullable(v.object({ id: v.string(), date: v.string() })),
  /** Set once the month has been reopened. The board keeps this report, and closing again makes another. */
  reopening: v.nullable(v.object({ reopenedAt: v.string(), authorName: v.string(), reason: v.string() })),
  canReview: v.boolean(),
  canUndoReview: v.boolean(),
  canReopen: v.boolean(),
});
export type ClosedMonth = v.InferOutput<typeof closedMonthSchema>;

const ownerReportSchema = v.object({
  id: v.string(),
  month: v.string(),
  figures: monthFiguresSchema,
  reviewerName: v.nullable(v.string()),
  pdfUrl: v.string(),
});
export type OwnerReport = v.InferOutput<typeof ownerReportSchema>;

export const closedMonthEndpoints = defineEndpoints({
  getOpenMonth: {
    method: 'GET',
    url: '/communities/:communityId/open-month',
    access: 'board',
    response: openMonthSchema,
  },
  /** Answers 409 unless `month` is the first open one, has ended, and is reconciled in every open bank account. */
  closeMonth: {
    method: 'POST',
    url: '/communities/:communityId/closed-months',
    access: 'board',
    request: v.object({ id: v.optional(idField), month: monthField, previewHash: previewHashField }),
    response: closedMonthSchema,
  },
  /** Newest first. */
  listClosedMonths: {
    method: 'GET',
    url: '/communities/:communityId/closed-months',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(closedMonthSummarySchema) }),
  },
  getClosedMonth: {
    method: 'GET',
    url: '/communities/:communityId/closed-months/:closedMonthId',
    access: 'board',
    response: closedMonthSchema,
  },
  /** Only for a board member other than the one who closed the month. */
  reviewClosedMonth: {
    method: 'POST',
    url: '/communities/:communityId/closed-months/:closedMonthId/review',
    access: 'board',
    request: v.object({ note: v.optional(createTextField(LIMITS.addressLength), '') }),
    response: closedMonthSchema,
  },
  /** Only for the reviewer. */
  undoMonthReview: {
    method: 'DELETE',
    url: '/communities/:communityId/closed-months/:closedMonthId/review',
    access: 'board',
  },
  /** Only the latest closed month. */
  reopenMonth: {
    method: 'POST',
    url: '/communities/:communityId/closed-months/:closedMonthId/reopen',
    access: 'board',
    request: v.object({ reason: reasonField }),
    response: closedMonthSchema,
  },
  downloadTreasurerReport: {
    method: 'GET',
    url: '/communities/:communityId/closed-months/:closedMonthId/pdf',
    access: 'board',
    response: 'file',
  },
  /** Newest first. Not for tenants. */
  listOwnerReports: {
    method: 'GET',
    url: '/communities/:communityId/owner-reports',
    access: 'member',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(ownerReportSchema) }),
  },
  /** The summary and the statements, with no name, unit or payee. Not for tenants. */
  downloadOwnerReport: {
    method: 'GET',
    url: '/communities/:communityId/closed-months/:closedMonthId/owner-pdf',
    access: 'member',
    response: 'file',
  },
});
