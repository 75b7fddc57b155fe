import * as v from 'valibot';
import type { PushNotifications } from '../../../src/interfaces/push-notifications';

const TOKEN_STORAGE_KEY = 'pushToken';
/** Set this key in local storage to see a denied permission. */
const BLOCKED_STORAGE_KEY = 'isPushBlocked';
const POLL_INTERVAL_MS = 2000;

const sentPushesSchema = v.object({ items: v.array(v.object({ to: v.string() })) });

function getStoredToken(): string {
  const token = localStorage.getItem(TOKEN_STORAGE_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
  localStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

async function countReceivedPushes(apiUrl: string): Promise<number> {
  const token = getStoredToken();
  const response = await fetch(`${apiUrl}/dev/pushes`);
  return v.parse(sentPushesSchema, await response.json()).items.filter((push) => push.to === token).length;
}

/** Receives pushes by polling the dev server's recording fake. It displays none; the `/dev` page lists them. */
export function createBrowserPushNotifications(apiUrl: string): PushNotifications {
  let receivedCount = 0;
  return {
    getPermission: () => Promise.resolve(localStorage.getItem(BLOCKED_STORAGE_KEY) ? 'blocked' : 'granted'),
    requestPermission: () => Promise.resolve('granted'),
    getToken: () => Promise.resolve(getStoredToken()),
    unregisterDevice: () => localStorage.removeItem(TOKEN_STORAGE_KEY),
    subscribe({ onReceive }) {
      async function pollPushes(): Promise<void> {
        const pushCount = await countReceivedPushes(apiUrl).catch(() => receivedCount);
        if (pushCount !== receivedCount) {
          receivedCount = pushCount;
          onReceive();
        }
      }
      const timer = setInterval(() => void pollPushes(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
