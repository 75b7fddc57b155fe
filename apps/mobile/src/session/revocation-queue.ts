import { endpoints } from '@hoa/contract';
import * as v from 'valibot';
import { callPublicEndpoint } from '../api/http';
import type { Services } from '../interfaces/services';

const STORAGE_KEY = 'pending-revocations.v1';
const storedTokensSchema = v.fallback(v.pipe(v.string(), v.parseJson(), v.array(v.string())), []);

/**
 * Keeps the refresh token of a signed-out session until the server confirms that it has revoked the session.
 * Until then, the server sends that user's pushes to this phone.
 */
interface RevocationQueue {
  /** Loads and sends the tokens that earlier launches left. */
  restoreTokens: () => Promise<void>;
  /** Resolves once `refreshToken` is stored, without waiting for the server. */
  enqueueToken: (refreshToken: string) => Promise<void>;
  flushQueue: () => void;
}

export function createRevocationQueue(services: Services): RevocationQueue {
  const { secureStorage } = services;
  const refreshTokens = new Set<string>();

  /** If the keystore fails, the tokens are kept only until the app exits. */
  function saveTokens(): Promise<void> {
    const write =
      refreshTokens.size === 0
        ? secureStorage.removeItem(STORAGE_KEY)
        : secureStorage.setItem(STORAGE_KEY, JSON.stringify([...refreshTokens]));
    return write.catch(() => undefined);
  }

  async function revokeToken(refreshToken: string): Promise<void> {
    await callPublicEndpoint(services, endpoints.signOut, { refreshToken });
    refreshTokens.delete(refreshToken);
    await saveTokens();
  }

  function flushQueue(): void {
    void Promise.allSettled([...refreshTokens].map(revokeToken));
  }

  return {
    async restoreTokens() {
      const storedTokens = await secureStorage.getItem(STORAGE_KEY).catch(() => null);
      v.parse(storedTokensSchema, storedTokens).forEach((refreshToken) => refreshTokens.add(refreshToken));
      flushQueue();
    },
    enqueueToken(refreshToken) {
      refreshTokens.add(refreshToken);
      flushQueue();
      return saveTokens();
    },
    flushQueue,
  };
}
