import type { PushNotifications } from '../interfaces/push-notifications';

export function createPushNotifications(): PushNotifications {
  return {};
}
