import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { idField, positiveCentsField, previewHashField } from '../../../fields';
import { ONLINE_PAYMENT_METHODS } from '../../../rules/money/payments';
import {
  amountDueSchema,
  chargeIdsField,
  dueItemSchema,
  isStillOwedField,
  ledgerEntrySchema,
  openChargeSchema,
  payableChargeSchema,
  reasonField,
} from '../ledger';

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
  /** Can be selected like one of `charges`. It is not in `balanceCents`, and any credit is already taken off it. */
  billedDues: v.nullable(payableChargeSchema),
  /** What the form proposes. */
  amountDue: v.nullable(amountDueSchema),
  /** During a payment plan, what the form lists in place of `charges` and `billedDues`. */
  planItems: v.nullable(v.array(dueItemSchema)),
  bankruptcyDate: v.nullable(v.string()),
  /** Less than the total of `charges` while credit waits for one of them to fall due. */
  balanceCents: v.number(),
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
  v.object({
    status: v.literal('failed'),
    message: v.string(),
    /** Present when the payment timed out or another replaced it, so that the payer's card is not at fault. */
    isCanceled: v.optional(v.literal(true)),
  }),
]);
export type PaymentOutcome = v.InferOutput<typeof paymentOutcomeSchema>;

/** The error code for a payment that would cancel one that someone else has just started. */
export const OTHER_PAYER_CODE = 'other_payer';

/** The error code for a refund that is stored and will be sent, although the processor has not answered yet. */
export const REFUND_PENDING_CODE = 'refund_pending';

/** Every field but `payment` is as it was when the receipt was issued. */
const receiptSchema = v.object({
  payment: ledgerEntrySchema,
  communityName: v.string(),
  timeZone: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  /** Null unless the payment was made online and recorded on its own date. */
  paidAt: v.nullable(v.string()),
  paidCharges: v.array(
    v.object({
      title: v.string(),
      type: ledgerEntrySchema.entries.type,
      dueDate: v.string(),
      /** The part of the payment that went to this charge. */
      amountCents: v.number(),
    }),
  ),
  creditCents: v.number(),
  balanceCents: v.number(),
});
export type Receipt = v.InferOutput<typeof receiptSchema>;

const onboardingStatusSchema = v.picklist(['not_started', 'incomplete', 'in_review', 'active']);
export type PaymentOnboardingStatus = v.InferOutput<typeof onboardingStatusSchema>;

const processorAccountStateSchema = v.object({
  status: onboardingStatusSchema,
  /** The processor can approve cards before it approves bank payments. */
  acceptsBankPayments: v.boolean(),
  /** The board's choice. */
  paymentMethods: v.array(v.picklist(ONLINE_PAYMENT_METHODS)),
});
export type ProcessorAccountState = v.InferOutput<typeof processorAccountStateSchema>;

export const onlinePaymentEndpoints = defineEndpoints({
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
      /** An empty list selects every open charge, and any billed dues. */
      chargeIds: chargeIdsField,
      amountCents: v.optional(positiveCentsField),
      /** Cancels a payment that someone else has started, instead of failing with `OTHER_PAYER_CODE`. */
      shouldReplaceOtherPayment: v.optional(v.boolean(), false),
    }),
    response: paymentSessionSchema,
  },
  confirmPayment: {
    method: 'POST',
    url: '/communities/:communityId/payments/:paymentRef/confirm',
    access: 'member',
    response: paymentOutcomeSchema,
  },
  getReceipt: {
    method: 'GET',
    url: '/communities/:communityId/receipts/:entryId',
    access: 'member',
    response: receiptSchema,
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
      isStillOwed: isStillOwedField,
      previewHash: previewHashField,
    }),
    /** The payment, with its new `reversedCents`. */
    response: ledgerEntrySchema,
  },
  getPaymentAccount: {
    method: 'GET',
    url: '/communities/:communityId/payment-account',
    access: 'board',
    response: processorAccountStateSchema,
  },
  setPaymentMethods: {
    method: 'PUT',
    url: '/communities/:communityId/payment-account/methods',
    access: 'board',
    request: v.object({
      paymentMethods: v.pipe(
        v.array(v.picklist(ONLINE_PAYMENT_METHODS)),
        v.minLength(1, 'Choose cards, bank accounts or both.'),
        v.maxLength(ONLINE_PAYMENT_METHODS.length),
      ),
    }),
  },
  createOnboardingLink: {
    method: 'POST',
    url: '/communities/:communityId/payment-account/onboarding-links',
    access: 'board',
    response: v.object({ onboardingUrl: v.string() }),
  },
});
