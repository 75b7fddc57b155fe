import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  createTextField,
  idField,
  previewHashField,
} from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { LIMITS } from '../../../rules/limits';
import {
  COLLECTION_LETTER_KINDS,
  collectionHoldSchema,
  debtCollectionSchema,
  HOLD_REASONS,
} from '../../../rules/money/debt-collection-process';
import { letterPreviewSchema, letterSummarySchema } from '../../platform/letters/letters';
import { reasonField } from '../ledger';

/** Names a former owner. Without it, a request is about the unit's current owners. */
export const debtorFields = { ownershipId: v.optional(idField) };

const collectionLetterFields = {
  ...debtorFields,
  kind: v.picklist(COLLECTION_LETTER_KINDS, 'Choose a letter.'),
};

export const debtCollectionDetailSchema = v.object({
  ...debtCollectionSchema.entries,
  /** False for an owner, and for a board member whose own debt the others must decide. */
  canDecide: v.boolean(),
  /** That of the dues, which a new plan proposes for its installments. */
  dueDay: v.number(),
});
export type DebtCollectionDetail = v.InferOutput<typeof debtCollectionDetailSchema>;

export const debtCollectionEndpoints = defineEndpoints({
  /** Every ownership that is overdue, on a plan or on hold. Those with a step due come first. */
  listDebtCollections: {
    method: 'GET',
    url: '/communities/:communityId/debt-collections',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({
      ...createPageEntries(v.object({ id: v.string(), ...debtCollectionSchema.entries })),
      summary: v.object({ ownershipCount: v.number(), dueStepCount: v.number(), overdueCents: v.number() }),
    }),
  },
  getDebtCollection: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/debt-collection',
    access: 'member',
    request: v.object(debtorFields),
    response: debtCollectionDetailSchema,
  },
  getCollectionLetterPreview: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/collection-letters/preview',
    access: 'board',
    request: v.object(collectionLetterFields),
    response: letterPreviewSchema,
  },
  downloadCollectionLetterPreview: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/collection-letters/preview/pdf',
    access: 'board',
    request: v.object(collectionLetterFields),
    response: 'file',
  },
  issueCollectionLetter: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/collection-letters',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...collectionLetterFields, previewHash: previewHashField }),
    response: letterSummarySchema,
  },
  createReferral: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/referrals',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      ...debtorFields,
      voteDate: calendarDateField,
      attorneyName: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: v.object({ id: v.string(), pdfUrl: v.string() }),
  },
  /** Has the ledger and the letters as they are now. */
  downloadReferral: {
    method: 'GET',
    url: '/communities/:communityId/referrals/:referralId/pdf',
    access: 'board',
    response: 'file',
  },
  /** Undoes the latest letter or the referral. */
  withdrawCollectionStep: {
    method: 'POST',
    url: '/communities/:communityId/collection-steps/:stepId/withdraw',
    access: 'board',
    request: v.object({ reason: reasonField }),
  },
  /** Places a hold, or corrects the one in place. */
  setCollectionHold: {
    method: 'PUT',
    url: '/communities/:communityId/units/:unitId/collection-hold',
    access: 'board',
    request: v.object({
      ...debtorFields,
      reason: v.picklist(HOLD_REASONS, 'Choose a reason.'),
      startDate: calendarDateField,
      baseRevision: baseRevisionField,
    }),
    response: v.object({
      ...collectionHoldSchema.entries,
      /** Negative for the fees that the hold removed, and positive for those that a later start put back. */
      lateFeeChangeCents: v.number(),
    }),
  },
  liftCollectionHold: {
    method: 'DELETE',
    url: '/communities/:communityId/units/:unitId/collection-hold',
    access: 'board',
    request: v.object({
      ...debtorFields,
      /** Also undoes what placing the hold did to earlier fees and payments. */
      isMistake: v.optional(v.boolean(), false),
    }),
  },
});
