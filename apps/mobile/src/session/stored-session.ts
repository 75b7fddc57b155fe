// The keystore can reject any call. The app then starts signed out, and a new session lasts until it exits.
import { sessionSchema, type Session } from '@hoa/contract';
import * as v from 'valibot';
import type { Services } from '../interfaces/services';
import { SESSION_STORAGE_KEY, STALE_SESSION_STORAGE_KEY } from './storage-key';

const storedSessionSchema = v.pipe(v.string(), v.parseJson(), sessionSchema);

export async function loadStoredSession({ secureStorage }: Services): Promise<Session | undefined> {
  const text = await secureStorage.getItem(SESSION_STORAGE_KEY).catch(() => null);
  const result = v.safeParse(storedSessionSchema, text);
  return result.success ? result.output : undefined;
}

export function isStoredSessionStale({ keyValueStorage }: Services): boolean {
  return keyValueStorage.getItem(STALE_SESSION_STORAGE_KEY) !== null;
}

/** After a failed write, the session that it would have replaced stays stale. */
export function saveStoredSession(
  { secureStorage, keyValueStorage }: Services,
  session: Session,
): Promise<void> {
  return secureStorage
    .setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
    .then(() => keyValueStorage.removeItem(STALE_SESSION_STORAGE_KEY))
    .catch(() => undefined);
}

export function deleteStoredSession({ secureStorage, keyValueStorage }: Services): Promise<void> {
  return secureStorage
    .removeItem(SESSION_STORAGE_KEY)
    .catch(() => keyValueStorage.setItem(STALE_SESSION_STORAGE_KEY, 'true'));
}
