import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { calendarDateField, centsField, idField, previewHashField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { bankBalanceField } from './bank-records';

/** A statement's closing date is at most this many days ahead. */
export const MAX_RESALE_LEAD_DAYS = 90;

export const RESALE_STATEMENT_TITLE = 'Account statement for resale';

const resaleChargeSchema = v.object({ title: v.string(), dueDate: v.string(), amountCents: v.number() });
export type ResaleCharge = v.InferOutput<typeof resaleChargeSchema>;

const resalePreviewSchema = v.object({
  unitLabel: v.string(),
  streetAddress: v.nullable(v.string()),
  ownerNames: v.array(v.string()),
  issuedOn: v.string(),
  closingDate: v.string(),
  /** The ledger's balance on `issuedOn`. */
  balanceCents: v.number(),
  /** The dues, installments and late fees that are posted by `closingDate` if nothing is paid. */
  upcomingCharges: v.array(resaleChargeSchema),
  /** The charges in `balanceCents` that fall due after `closingDate`, and that a sale moves to the buyer. */
  buyerCharges: v.array(resaleChargeSchema),
  /** `balanceCents` with `upcomingCharges` and without `buyerCharges`. It is negative for a credit. */
  payoffCents: v.number(),
  /** It is not posted to the ledger, and is not part of `payoffCents`. */
  transferFeeCents: v.number(),
  /** A bank payment that has not cleared, and so is not counted. */
  processingPaymentCents: v.number(),
  isAutopayEnrolled: v.boolean(),
  dues: v.object({
    duesCents: v.number(),
    billingPeriodMonths: v.number(),
    /** The first after `closingDate`. */
    nextDueDate: v.string(),
    changes: v.array(v.object({ effectiveDate: v.string(), duesCents: v.number() })),
  }),
  /** The assessments that fall due after `closingDate`. */
  laterInstallments: v.array(resaleChargeSchema),
  violations: v.array(v.object({ category: v.string(), bylawRef: v.string(), observedOn: v.string() })),
  approvedChanges: v.array(v.object({ title: v.string(), approvedOn: v.string(), conditions: v.string() })),
  /** Null when neither the books nor the request give it. */
  reserveBalanceCents: v.nullable(v.number()),
  /** The characters that the PDF shows as empty boxes. */
  unprintableCharacters: v.array(v.string()),
  previewHash: v.string(),
});
export type ResalePreview = v.InferOutput<typeof resalePreviewSchema>;

const resaleStatementSchema = v.object({
  id: v.string(),
  issuedOn: v.string(),
  closingDate: v.string(),
  payoffCents: v.number(),
  transferFeeCents: v.number(),
  /** True once the same ownership has a newer statement. */
  isReplaced: v.boolean(),
  pdfUrl: v.string(),
});
export type ResaleStatement = v.InferOutput<typeof resaleStatementSchema>;

const resaleFields = {
  closingDate: calendarDateField,
  /** Defaults to that of the community's latest statement. Null means none. */
  transferFeeCents: v.nullish(centsField),
  /** Used only when the community has no reserve account in its books. */
  reserveBalanceCents: v.nullish(bankBalanceField),
};

export const resaleStatementEndpoints = defineEndpoints({
  /** Those of the unit's current and former owners, newest first. */
  listResaleStatements: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/resale-statements',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({
      ...createPageEntries(resaleStatementSchema),
      defaultTransferFeeCents: v.number(),
      hasReserveAccount: v.boolean(),
    }),
  },
  previewResaleStatement: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/resale-statements/preview',
    access: 'board',
    request: v.object(resaleFields),
    response: resalePreviewSchema,
  },
  /** The unit's owners get a copy as a letter. */
  createResaleStatement: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/resale-statements',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...resaleFields, previewHash: previewHashField }),
    response: resaleStatementSchema,
  },
  downloadResaleStatement: {
    method: 'GET',
    url: '/communities/:communityId/resale-statements/:resaleStatementId/pdf',
    access: 'board',
    response: 'file',
  },
});
