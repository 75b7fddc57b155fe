import type { PushNotifications } from '../../../src/interfaces/push-notifications';

export function createBrowserPushNotifications(_apiUrl: string): PushNotifications {
  return {};
}
