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
});
