import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  calendarDateField,
  centsField,
  createTextField,
  idField,
  positiveCentsField,
  previewHashField,
} from '../../../fields';
import { LIMITS } from '../../../rules/limits';
import { REVERSAL_TYPES } from '../../../rules/money/ledger-entries';
import {
  chargeIdsField,
  isStillOwedField,
  ledgerEntrySchema,
  ledgerPreviewSchema,
  offlineMethodFields,
  openChargeSchema,
  reasonField,
  withdrawalFields,
} from '../ledger';

export const DUPLICATE_CHECK_CODE = 'duplicate_check';

const offlinePaymentProposalSchema = v.object({
  ownershipId: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  balanceCents: v.number(),
  processingPaymentCents: v.number(),
  duesCents: v.number(),
  /** What is owed now, or else `duesCents`. */
  amountCents: v.number(),
  openCharges: v.array(openChargeSchema),
  /** A charge from before this date is paid only if it is selected. */
  bankruptcyDate: v.nullable(v.string()),
  today: v.string(),
});
export type OfflinePaymentProposal = v.InferOutput<typeof offlinePaymentProposalSchema>;

const offlinePaymentFields = {
  ownershipId: v.optional(idField),
  amountCents: positiveCentsField,
  receivedOn: calendarDateField,
  chargeIds: v.optional(chargeIdsField, []),
};

const reversalFields = {
  amountCents: v.optional(positiveCentsField),
  bankFeeCents: v.nullish(centsField, 0),
  isStillOwed: isStillOwedField,
};

export const offlinePaymentEndpoints = defineEndpoints({
  getOfflinePaymentProposal: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/offline-payment-proposal',
    access: 'board',
    request: v.object({ ownershipId: v.optional(idField) }),
    response: offlinePaymentProposalSchema,
  },
  previewOfflinePayment: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/offline-payments/preview',
    access: 'board',
    request: v.object(offlinePaymentFields),
    response: ledgerPreviewSchema,
  },
  recordOfflinePayment: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/offline-payments',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ...offlinePaymentFields,
      ...offlineMethodFields,
      memo: v.optional(createTextField(LIMITS.titleLength), ''),
      /** Unless true, a check whose number and amount the ledger already has gets `DUPLICATE_CHECK_CODE`. */
      shouldAllowDuplicate: v.optional(v.boolean(), false),
    }),
    response: v.object({ ...ledgerEntrySchema.entries, voidedLateFeeCents: v.number() }),
  },
  /** Previews `reversePayment`, and `refundPayment` too. */
  previewReversal: {
    method: 'POST',
    url: '/communities/:communityId/ledger-entries/:entryId/reverse/preview',
    access: 'board',
    request: v.object({ type: v.picklist(REVERSAL_TYPES), ...reversalFields }),
    response: ledgerPreviewSchema,
  },
  reversePayment: {
    method: 'POST',
    url: '/communities/:communityId/ledger-entries/:entryId/reverse',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      reason: reasonField,
      ...reversalFields,
      ...withdrawalFields,
      previewHash: previewHashField,
      /** How the association paid the money back. Without it, the reversal is a return by the bank. */
      refund: v.optional(v.object(offlineMethodFields)),
    }),
    response: ledgerEntrySchema,
  },
});
