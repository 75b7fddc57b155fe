import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { createRequiredTextField } from '../../fields';
import { NOTIFICATION_CHANNELS, NOTIFICATION_KINDS } from '../../rules/platform/notification-kinds';

const MAX_DEVICE_TOKEN_LENGTH = 500;

/** The `data` of a push: the record that a tap opens. */
export const pushDataSchema = v.object({
  kind: v.picklist(NOTIFICATION_KINDS),
  refId: v.string(),
  communityId: v.string(),
});
export type PushData = v.InferOutput<typeof pushDataSchema>;

const notificationPreferenceSchema = v.object({
  kind: v.picklist(NOTIFICATION_KINDS),
  channel: v.picklist(NOTIFICATION_CHANNELS),
  isEnabled: v.boolean(),
});
export type NotificationPreference = v.InferOutput<typeof notificationPreferenceSchema>;

const emailAllowanceSchema = v.object({
  /** The e-mails a day to people who are not members; null once the limit has ended. */
  dailyLimit: v.nullable(v.number()),
  /** What `dailyLimit` becomes when a board member verifies their address; null if that would not raise it. */
  verifiedDailyLimit: v.nullable(v.number()),
  /** When the next day's allowance starts; null while some of the current one is left. */
  exhaustedUntil: v.nullable(v.string()),
});
export type EmailAllowance = v.InferOutput<typeof emailAllowanceSchema>;

export const heldEmailSummarySchema = v.object({ ...emailAllowanceSchema.entries, heldCount: v.number() });
export type HeldEmailSummary = v.InferOutput<typeof heldEmailSummarySchema>;

const heldEmailsSchema = v.object({
  ...heldEmailSummarySchema.entries,
  /** The e-mails a day to unverified members that `dailyLimit` leaves out; null until that many have been sent. */
  reachedMemberLimit: v.nullable(v.number()),
  /** In the order in which their release starts. */
  kinds: v.array(v.object({ kind: v.picklist(NOTIFICATION_KINDS), heldCount: v.number() })),
  /** Who can lift the limit, as far as the server's settings name them. */
  operatorName: v.nullable(v.string()),
  operatorEmail: v.nullable(v.string()),
});
export type HeldEmails = v.InferOutput<typeof heldEmailsSchema>;

export const notificationEndpoints = defineEndpoints({
  registerDeviceToken: {
    method: 'POST',
    url: '/me/device-tokens',
    access: 'user',
    request: v.object({
      token: createRequiredTextField(MAX_DEVICE_TOKEN_LENGTH, 'The device token is missing.'),
    }),
  },
  getNotificationPreferences: {
    method: 'GET',
    url: '/communities/:communityId/notification-preferences',
    access: 'member',
    response: v.object({ preferences: v.array(notificationPreferenceSchema) }),
  },
  setNotificationPreference: {
    method: 'PATCH',
    url: '/communities/:communityId/notification-preferences',
    access: 'member',
    request: notificationPreferenceSchema,
  },
  getHeldEmails: {
    method: 'GET',
    url: '/communities/:communityId/held-emails',
    access: 'board',
    response: heldEmailsSchema,
  },
});
