import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';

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

export const ownerBudgetEndpoints = defineEndpoints({
  /** Uses only adopted budgets and closed months. Not for tenants. */
  getOwnerBudgets: {
    method: 'GET',
    url: '/communities/:communityId/owner-budgets',
    access: 'member',
    response: ownerBudgetsSchema,
  },
});
