import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createTextField, idField, previewHashField } from '../../fields';
import { LIMITS } from '../../rules/limits';
import { chargeIdsField, ledgerEntrySchema, ledgerPreviewSchema, reasonField } from './ledger';

const targetFields = {
  unitId: idField,
  /** Defaults to the unit's current owners. */
  ownershipId: v.optional(idField),
  /** The charges on that ledger that the payment pays first. */
  chargeIds: v.optional(chargeIdsField, []),
};

const paymentMovePreviewSchema = v.object({
  source: ledgerPreviewSchema,
  target: ledgerPreviewSchema,
  /** Set when the target ledger already has a check with this number and amount. */
  duplicateMessage: v.nullable(v.string()),
  previewHash: v.string(),
});
export type PaymentMovePreview = v.InferOutput<typeof paymentMovePreviewSchema>;

export const paymentMoveEndpoints = defineEndpoints({
  previewPaymentMove: {
    method: 'POST',
    url: '/communities/:communityId/ledger-entries/:entryId/move/preview',
    access: 'board',
    request: v.object(targetFields),
    response: paymentMovePreviewSchema,
  },
  movePayment: {
    method: 'POST',
    url: '/communities/:communityId/ledger-entries/:entryId/move',
    access: 'board',
    request: v.object({
      ...targetFields,
      /** Replaces the payment's memo, which the new owner can read. */
      memo: v.optional(createTextField(LIMITS.titleLength)),
      reason: reasonField,
      previewHash: previewHashField,
    }),
    response: ledgerEntrySchema,
  },
});
