import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { createPageEntries, pageFields } from '../../../pagination';
import { reasonField } from '../ledger';

/** A change of dues with an effective date. `createBulkDuesChange` creates it. */
export const duesChangeRecordSchema = v.object({
  id: v.string(),
  status: v.picklist(['scheduled', 'applied', 'canceled']),
  /** It covers every billing period that starts in this month or later. */
  firstMonth: v.string(),
  /** The first due date with the new amounts. */
  effectiveDate: v.string(),
  /** Without the units for which a newer change replaces this one. */
  unitCount: v.number(),
  note: v.string(),
});
export type DuesChangeRecord = v.InferOutput<typeof duesChangeRecordSchema>;

const changedUnitSchema = v.object({
  /** The unit's. */
  id: v.string(),
  label: v.string(),
  ownerNames: v.array(v.string()),
  previousDuesCents: v.number(),
  duesCents: v.number(),
  isReplaced: v.boolean(),
});
export type ChangedUnit = v.InferOutput<typeof changedUnitSchema>;

const duesChangeDetailSchema = v.object({
  ...duesChangeRecordSchema.entries,
  ...createPageEntries(changedUnitSchema),
  billingPeriodMonths: v.number(),
  /** The period whose bills have gone out with the new amounts, which canceling leaves as they are. */
  billedPeriodName: v.nullable(v.string()),
  /** The units that an older change for the same date applies to again if this one is canceled. */
  overriddenUnitCount: v.number(),
  cancelReason: v.string(),
});
export type DuesChangeDetail = v.InferOutput<typeof duesChangeDetailSchema>;

export const duesChangeEndpoints = defineEndpoints({
  /** Lists the changes that are still to start, earliest first. */
  listDuesChanges: {
    method: 'GET',
    url: '/communities/:communityId/dues-changes',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(duesChangeRecordSchema) }),
  },
  getDuesChange: {
    method: 'GET',
    url: '/communities/:communityId/dues-changes/:duesChangeId',
    access: 'board',
    request: v.object(pageFields),
    response: duesChangeDetailSchema,
  },
  cancelDuesChange: {
    method: 'POST',
    url: '/communities/:communityId/dues-changes/:duesChangeId/cancel',
    access: 'board',
    request: v.object({ reason: reasonField }),
  },
});
