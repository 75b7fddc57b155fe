import * as v from 'valibot';

// What a ledger or a dashboard shows of online payments that are not entries.

export const autopayDebitSchema = v.object({ date: v.string(), amountCents: v.number() });
export type AutopayDebit = v.InferOutput<typeof autopayDebitSchema>;

/** Money that is on its way, or that failed to move. It is listed in a ledger but is not part of the balance. */
export const unsettledPaymentSchema = v.object({
  id: v.string(),
  status: v.picklist(['processing', 'failed', 'refund_pending']),
  amountCents: v.number(),
  /** The day on which the payment was started. A refund has today's date until it is sent. */
  postedOn: v.string(),
  isAutopay: v.boolean(),
  failureMessage: v.nullable(v.string()),
});
export type UnsettledPayment = v.InferOutput<typeof unsettledPaymentSchema>;
