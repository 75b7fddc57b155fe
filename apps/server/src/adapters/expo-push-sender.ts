import type { PushSender } from '../interfaces/push-sender';

export function createExpoPushSender(_options: { accessToken?: string }): PushSender {
  return {};
}
