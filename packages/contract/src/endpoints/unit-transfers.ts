import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';
import { calendarDateField, idField } from '../fields';
import { residentFields } from './units';

const unitTransferSchema = v.object({
  id: v.string(),
  sellerOwnershipId: v.string(),
  buyerOwnershipId: v.string(),
  sellerBalanceCents: v.number(),
  buyerBalanceCents: v.number(),
});
export type UnitTransfer = v.InferOutput<typeof unitTransferSchema>;

const unitTransferPreviewSchema = v.object({
  /** The dues that fell due after closing, which become the buyer's balance. */
  movedDuesCents: v.number(),
  voidedLateFeeCents: v.number(),
  sellerBalanceCents: v.number(),
});
export type UnitTransferPreview = v.InferOutput<typeof unitTransferPreviewSchema>;

export const unitTransferEndpoints = defineEndpoints({
  previewUnitTransfer: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/transfer-preview',
    access: 'board',
    request: v.object({ closingDate: calendarDateField }),
    response: unitTransferPreviewSchema,
  },
  transferUnit: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/transfer',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      /** With this, the sale is refused if someone else has recorded one since the form opened. */
      sellerOwnershipId: v.optional(idField),
      closingDate: calendarDateField,
      buyer: v.object(residentFields),
      sellerMailingAddress: residentFields.mailingAddress,
    }),
    response: unitTransferSchema,
  },
});
