import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { previewHashField } from '../../fields';
import { reasonField } from '../money/ledger';

const removalBlockerSchema = v.variant('type', [
  v.object({
    type: v.picklist(['balance', 'unsettled_payment']),
    ownershipId: v.string(),
    ownerNames: v.array(v.string()),
    /** Negative for a credit. */
    amountCents: v.number(),
  }),
  v.object({ type: v.picklist(['request', 'application', 'violation']), id: v.string(), title: v.string() }),
]);
export type RemovalBlocker = v.InferOutput<typeof removalBlockerSchema>;

/** A unit without records is deleted. Any other is archived. */
const removalOutcomeSchema = v.picklist(['deleted', 'archived']);
export type RemovalOutcome = v.InferOutput<typeof removalOutcomeSchema>;

const unitRemovalPreviewSchema = v.object({
  unitLabel: v.string(),
  outcome: removalOutcomeSchema,
  /** What the board must settle or close first. */
  blockers: v.array(removalBlockerSchema),
  /** The total of the special assessment installments that the unit will not be billed. */
  skippedAssessmentCents: v.number(),
  residentNames: v.array(v.string()),
  /** Those of `residentNames` who are on the app, and lose the unit there. */
  memberNames: v.array(v.string()),
  previewHash: v.string(),
});
export type UnitRemovalPreview = v.InferOutput<typeof unitRemovalPreviewSchema>;

const unitRestorationPreviewSchema = v.object({
  unitLabel: v.string(),
  duesCents: v.number(),
  nextDueDate: v.string(),
  /** What the unit would have been billed while it was archived. */
  missedDues: v.array(v.object({ title: v.string(), amountCents: v.number() })),
  /** The residents who had the unit in the app. */
  memberNames: v.array(v.string()),
  previewHash: v.string(),
});
export type UnitRestorationPreview = v.InferOutput<typeof unitRestorationPreviewSchema>;

export const unitRemovalEndpoints = defineEndpoints({
  previewUnitRemoval: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/remove/preview',
    access: 'board',
    response: unitRemovalPreviewSchema,
  },
  removeUnit: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/remove',
    access: 'board',
    request: v.object({ reason: reasonField, previewHash: previewHashField }),
    response: v.object({ outcome: removalOutcomeSchema }),
  },
  previewUnitRestoration: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/restore/preview',
    access: 'board',
    response: unitRestorationPreviewSchema,
  },
  restoreUnit: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/restore',
    access: 'board',
    request: v.object({
      /** False by default. */
      shouldBillMissedDues: v.optional(v.boolean()),
      previewHash: previewHashField,
    }),
  },
});
