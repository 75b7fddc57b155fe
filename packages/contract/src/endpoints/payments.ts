import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';
import { idField, positiveCentsField } from '../fields';
import { chargeIdsField, ledgerEntrySchema, openChargeSchema, reasonField } from './ledger';

/** What the payment sheet needs to send card or bank details straight to the processor. */
export const sheetCredentialsSchema = v.object({
  clientSecret: v.string(),
  publishableKey: v.string(),
  accountRef: v.string(),
});
export type SheetCredentials = v.InferOutput<typeof sheetCredentialsSchema>;

const checkoutSchema = v.object({
  today: v.string(),
  unitLabel: v.string(),
  charges: v.array(openChargeSchema),
  /** The amount of a payment that the bank has not cleared yet; 0 if there is none. */
  processingCents: v.number(),
  acceptsOnlinePayments: v.boolean(),
  checkInstructions: v.string(),
  mailingAddress: v.string(),
});
export type Checkout = v.InferOutput<typeof checkoutSchema>;

const paymentSessionSchema = v.object({
  paymentRef: v.string(),
  amountCents: v.number(),
  ...sheetCredentialsSchema.entries,
});
export type PaymentSession = v.InferOutput<typeof paymentSessionSchema>;

const paymentOutcomeSchema = v.variant('status', [
  v.object({ status: v.literal('succeeded'), entryId: v.string() }),
  v.object({
    status: v.literal('pending'),
    message: v.string(),
    /** False while the processor has received no confirmation from the payment sheet. */
    isProcessing: v.boolean(),
  }),
  v.object({ status: v.literal('failed'), message: v.string() }),
]);
export type PaymentOutcome = v.InferOutput<typeof paymentOutcomeSchema>;

const onboardingStatusSchema = v.picklist(['not_started', 'incomplete', 'in_review', 'active']);
export type PaymentOnboardingStatus = v.InferOutput<typeof onboardingStatusSchema>;

export const paymentEndpoints = defineEndpoints({
  getCheckout: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/checkout',
    access: 'member',
    response: checkoutSchema,
  },
  createPayment: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/payments',
    access: 'member',
    request: v.object({
      id: v.optional(idField),
      /** An empty list selects every open charge. */
      chargeIds: chargeIdsField,
      amountCents: v.optional(positiveCentsField),
    }),
    response: paymentSessionSchema,
  },
  confirmPayment: {
    method: 'POST',
    url: '/communities/:communityId/payments/:paymentRef/confirm',
    access: 'member',
    response: paymentOutcomeSchema,
  },
  getReceiptPdf: {
    method: 'GET',
    url: '/communities/:communityId/ledger-entries/:entryId/receipt',
    access: 'member',
    response: 'file',
  },
  refundPayment: {
    method: 'POST',
    url: '/communities/:communityId/ledger-entries/:entryId/refunds',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      amountCents: positiveCentsField,
      reason: reasonField,
      voidChargeIds: v.optional(chargeIdsField, []),
    }),
    /** The payment, with its new `reversedCents`. */
    response: ledgerEntrySchema,
  },
  getPaymentAccount: {
    method: 'GET',
    url: '/communities/:communityId/payment-account',
    access: 'board',
    response: v.object({ status: onboardingStatusSchema }),
  },
  createOnboardingLink: {
    method: 'POST',
    url: '/communities/:communityId/payment-account/onboarding-links',
    access: 'board',
    response: v.object({ onboardingUrl: v.string() }),
  },
});
