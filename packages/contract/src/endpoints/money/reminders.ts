import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { DELIVERY_STATUSES, UNREACHABLE_REASONS } from '../../rules/platform/notification-kinds';
import { overdueOwnershipSchema } from './ledger';

const reminderCandidateSchema = v.object({
  ...overdueOwnershipSchema.entries,
  /** The ownership's id. */
  id: v.string(),
  /** Only a `ready` account can be reminded. */
  status: v.picklist([
    'ready',
    'reminded_today',
    'payment_processing',
    'on_plan',
    'on_hold',
    ...UNREACHABLE_REASONS,
  ]),
  lastRemindedOn: v.nullable(v.string()),
  /** True when a reminder also, or only, goes on paper. */
  isOnPaper: v.boolean(),
  /** True while an earlier reminder is in To mail. */
  needsMailing: v.boolean(),
  /** That of the latest reminder. Null when there is none, or its delivery was not recorded. */
  deliveryStatus: v.nullable(v.picklist(DELIVERY_STATUSES)),
});
export type ReminderCandidate = v.InferOutput<typeof reminderCandidateSchema>;

const reminderSummarySchema = v.object({
  accountCount: v.number(),
  overdueCents: v.number(),
  readyCount: v.number(),
  unreachableCount: v.number(),
});
export type ReminderSummary = v.InferOutput<typeof reminderSummarySchema>;

export const reminderEndpoints = defineEndpoints({
  listReminderAccounts: {
    method: 'GET',
    url: '/communities/:communityId/reminders',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(reminderCandidateSchema), summary: reminderSummarySchema }),
  },
  remindAllUnits: {
    method: 'POST',
    url: '/communities/:communityId/reminders',
    access: 'board',
    response: v.object({ remindedCount: v.number() }),
  },
  remindUnit: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/reminders',
    access: 'board',
    request: v.object({ ownershipId: v.optional(idField) }),
  },
});
