import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { BUSINESS_TYPES } from '../../rules/money/accounting';
import { fiscalYearField } from './budgets/budgets';
import { glAccountSchema } from './gl-accounts';

/** Defaults to the latest year that has ended, or to this year if the books have no earlier one. */
const yearEndRequestSchema = v.object({ fiscalYear: v.optional(fiscalYearField) });

const taxTestSchema = v.object({
  partCents: v.number(),
  totalCents: v.number(),
  basisPoints: v.nullable(v.number()),
  isMet: v.boolean(),
});

const taxCategorySchema = v.object({
  ...glAccountSchema.entries,
  /** Both funds together. */
  amountCents: v.number(),
});
export type TaxCategory = v.InferOutput<typeof taxCategorySchema>;

const form1099VendorSchema = v.object({
  id: v.string(),
  name: v.string(),
  mailingAddress: v.nullable(v.string()),
  businessType: v.picklist(BUSINESS_TYPES),
  hasW9: v.boolean(),
  /** For services, without the payments by card. */
  paidCents: v.number(),
  needs1099: v.boolean(),
});
export type Form1099Vendor = v.InferOutput<typeof form1099VendorSchema>;

const form1099Schema = v.object({
  /** The calendar year that ends with the fiscal year, or during it. */
  calendarYear: v.number(),
  thresholdCents: v.number(),
  isProvisional: v.boolean(),
  /** The vendors who need a 1099, and the others who were paid for services and have no W-9. Largest first. */
  vendors: v.array(form1099VendorSchema),
});
export type Form1099Summary = v.InferOutput<typeof form1099Schema>;

const yearEndReportSchema = v.object({
  fiscalYear: v.number(),
  startDate: v.string(),
  /** Today, while the year has not ended. */
  endDate: v.string(),
  /** `open` has ended, and has a month that is not closed. */
  status: v.picklist(['in_progress', 'open', 'closed']),
  /** True when accounting started after `startDate`, and the earlier months' totals were not typed. */
  hasMissingMonths: v.boolean(),
  /** Those with an amount, largest first. */
  categories: v.array(taxCategorySchema),
  form1120H: v.object({
    incomeTest: taxTestSchema,
    spendingTest: taxTestSchema,
    otherIncomeCents: v.number(),
    connectedExpenseCents: v.number(),
    taxableIncomeCents: v.number(),
    taxCents: v.number(),
  }),
  form1099: form1099Schema,
  /** The years that the books have, newest first. */
  fiscalYears: v.array(v.number()),
});
export type YearEndReport = v.InferOutput<typeof yearEndReportSchema>;

export const yearEndEndpoints = defineEndpoints({
  getYearEndReport: {
    method: 'GET',
    url: '/communities/:communityId/reports/year-end',
    access: 'board',
    request: yearEndRequestSchema,
    response: yearEndReportSchema,
  },
  /** Also has the year's statements, and its adopted budget against actual. */
  downloadYearEndReport: {
    method: 'GET',
    url: '/communities/:communityId/reports/year-end/pdf',
    access: 'board',
    request: yearEndRequestSchema,
    response: 'file',
  },
});
