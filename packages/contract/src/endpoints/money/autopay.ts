import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createRequiredTextField } from '../../fields';
import { LIMITS } from '../../rules/limits';
import { ONLINE_PAYMENT_METHODS } from '../../rules/money/payments';
import { autopayDebitSchema } from './payments/activity';
import { sheetCredentialsSchema } from './payments/online-payments';

const enrollmentSchema = v.object({
  paymentMethod: v.picklist(ONLINE_PAYMENT_METHODS),
  paymentDetail: v.string(),
  payerName: v.string(),
  consentText: v.string(),
  consentedAt: v.string(),
});
export type AutopayEnrollment = v.InferOutput<typeof enrollmentSchema>;

const autopaySchema = v.object({
  unitLabel: v.string(),
  duesCents: v.number(),
  billingPeriodMonths: v.number(),
  nextDueDate: v.string(),
  /** Without an enrollment, the first debit after enrolling today. Null when there is nothing to take. */
  nextDebit: v.nullable(autopayDebitSchema),
  /** The open charges that autopay does not take, or would not take after enrolling today. */
  excludedCents: v.number(),
  /** True while the board's hold pauses autopay. */
  isOnHold: v.boolean(),
  acceptsOnlinePayments: v.boolean(),
  /** False for a board member who is looking at a neighbor's unit. */
  canEnroll: v.boolean(),
  /** The text that a new enrollment agrees to. */
  consentText: v.string(),
  enrollment: v.nullable(enrollmentSchema),
  /** The label of the card or bank account whose failure ended the last enrollment. */
  unusablePaymentDetail: v.nullable(v.string()),
});
export type Autopay = v.InferOutput<typeof autopaySchema>;

export const autopayEndpoints = defineEndpoints({
  getAutopay: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/autopay',
    access: 'member',
    response: autopaySchema,
  },
  createAutopaySetup: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/autopay/setups',
    access: 'member',
    response: v.object({ setupRef: v.string(), ...sheetCredentialsSchema.entries }),
  },
  enableAutopay: {
    method: 'PUT',
    url: '/communities/:communityId/units/:unitId/autopay',
    access: 'member',
    request: v.object({
      setupRef: createRequiredTextField(LIMITS.titleLength, 'Add a card or bank account.'),
    }),
    response: autopaySchema,
  },
  disableAutopay: {
    method: 'DELETE',
    url: '/communities/:communityId/units/:unitId/autopay',
    access: 'member',
  },
});
