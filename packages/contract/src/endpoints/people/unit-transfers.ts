import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { calendarDateField, idField, previewHashField } from '../../fields';
import { LIMITS } from '../../rules/limits';
import {
  ledgerEntrySchema,
  ledgerPreviewSchema,
  openChargeSchema,
  reasonField,
  upcomingInstallmentSchema,
} from '../money/ledger';
import { residentFields } from './units';

const unitTransferSchema = v.object({
  id: v.string(),
  sellerOwnershipId: v.string(),
  buyerOwnershipId: v.string(),
  sellerBalanceCents: v.number(),
  buyerBalanceCents: v.number(),
});
export type UnitTransfer = v.InferOutput<typeof unitTransferSchema>;

const selectedIdsField = v.optional(
  v.pipe(
    v.array(idField),
    v.maxLength(LIMITS.selectedChargeCount, `Choose at most ${LIMITS.selectedChargeCount}.`),
  ),
);

/** What goes to the buyer. Without its list, dues, unpaid special assessments and tenants go, and nothing else. */
const saleSelectionSchema = v.object({
  paymentIds: selectedIdsField,
  chargeIds: selectedIdsField,
  tenantIds: selectedIdsField,
  requestIds: selectedIdsField,
  violationIds: selectedIdsField,
});
export type SaleSelection = v.InferOutput<typeof saleSelectionSchema>;

const saleFields = {
  /** With this, the sale is refused if someone else has recorded one since the form opened. */
  sellerOwnershipId: v.optional(idField),
  closingDate: calendarDateField,
  ...saleSelectionSchema.entries,
};

/** A record of the seller's that can go to the buyer. */
const saleItemSchema = v.object({ id: v.string(), title: v.string(), isSelected: v.boolean() });
export type SaleItem = v.InferOutput<typeof saleItemSchema>;

const saleTotalsSchema = v.object({
  movedDuesCents: v.number(),
  /** The late fees of those dues. */
  voidedLateFeeCents: v.number(),
  sellerBalanceCents: v.number(),
});

const salePreviewSchema = v.object({
  /** Received after closing. */
  payments: v.array(v.object({ ...ledgerEntrySchema.entries, ...saleItemSchema.entries })),
  /** Due after closing. */
  charges: v.array(v.object({ ...openChargeSchema.entries, ...saleItemSchema.entries })),
  /** They go to the buyer when they are posted. */
  upcomingInstallments: v.array(upcomingInstallmentSchema),
  tenants: v.array(saleItemSchema),
  /** Unfinished, with the title that the buyer would see. */
  requests: v.array(saleItemSchema),
  violations: v.array(saleItemSchema),
  /** The seller's open applications, which the sale closes. */
  applicationTitles: v.array(v.string()),
  ...saleTotalsSchema.entries,
  /** The late fees that the seller's dues earn without the payments that move. */
  addedLateFeeCents: v.number(),
  buyerBalanceCents: v.number(),
  /** The addresses that get the final statement. */
  sellerEmails: v.array(v.string()),
  isAutopayEnrolled: v.boolean(),
  previewHash: v.string(),
});
export type SalePreview = v.InferOutput<typeof salePreviewSchema>;

const saleUndoPreviewSchema = v.object({
  /** The seller's. */
  ledger: ledgerPreviewSchema,
  /** The people who get the unit back in the app. */
  restoredMemberNames: v.array(v.string()),
  wasAutopayEnrolled: v.boolean(),
  /** The requests, applications and violations that were added after the sale, and become the seller's. */
  addedRecordTitles: v.array(v.string()),
  previewHash: v.string(),
});
export type SaleUndoPreview = v.InferOutput<typeof saleUndoPreviewSchema>;

export const unitTransferEndpoints = defineEndpoints({
  /** The totals of `previewSale` with the default selection. */
  previewUnitTransfer: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/transfer-preview',
    access: 'board',
    request: v.object({ closingDate: calendarDateField }),
    response: saleTotalsSchema,
  },
  previewSale: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/transfer/preview',
    access: 'board',
    request: v.object(saleFields),
    response: salePreviewSchema,
  },
  transferUnit: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/transfer',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ...saleFields,
      buyer: v.object(residentFields),
      sellerMailingAddress: residentFields.mailingAddress,
      previewHash: previewHashField,
    }),
    response: unitTransferSchema,
  },
  previewSaleUndo: {
    method: 'POST',
    url: '/communities/:communityId/unit-transfers/:transferId/undo/preview',
    access: 'board',
    request: v.object({}),
    response: saleUndoPreviewSchema,
  },
  undoSale: {
    method: 'POST',
    url: '/communities/:communityId/unit-transfers/:transferId/undo',
    access: 'board',
    request: v.object({ reason: reasonField, previewHash: previewHashField }),
  },
});
