import * as v from 'valibot';
import type { PushNotifications } from '../../../src/interfaces/push-notifications';

const TOKEN_STORAGE_KEY = 'pushToken';
/** Set this key in local storage to see a denied permission. */
const BLOCKED_STORAGE_KEY = 'isPushBlocked';
const POLL_INTERVAL_MS = 2000;

const sentPushesSchema = v.object({ items: v.array(v.object({ to: v.string(), data: v.unknown() })) });

function getStoredToken(): string {
  const token = localStorage.getItem(TOKEN_STORAGE_KEY) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
  localStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

async function listReceivedPushes(apiUrl: string): Promise<{ data: unknown }[]> {
  const token = getStoredToken();
  const response = await fetch(`${apiUrl}/dev/pushes`);
  return v.parse(sentPushesSchema, await response.json()).items.filter((push) => push.to === token);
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
        const pushes = await listReceivedPushes(apiUrl).catch(() => null);
        if (pushes !== null) {
          pushes.slice(receivedCount).forEach(({ data }) => onReceive(data));
          receivedCount = pushes.length;
        }
      }
      const timer = setInterval(() => void pollPushes(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
