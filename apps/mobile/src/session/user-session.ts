import { endpoints, type HttpRequest, type Session } from '@hoa/contract';
import { ApiError, hasErrorCode } from '../api/errors';
import { callPublicEndpoint, sendRequest } from '../api/http';
import type { Services } from '../interfaces/services';

/** The tokens of one user. A request made through it can never carry another user's token. */
export interface UserSession {
  /** Distinguishes two consecutive sessions of one user. It is not stored. */
  instanceId: string;
  userId: string;
  getTokens: () => Session;
  replaceTokens: (tokens: Session) => void;
  /** Runs `operation`, and once more with a refreshed token if it throws an `ApiError` with status 401. */
  runWithAccessToken: <Result>(operation: (accessToken: string) => Promise<Result>) => Promise<Result>;
  sendRequest: <Body>(request: HttpRequest) => Promise<Body>;
}

interface SessionListeners {
  onRefresh: () => Promise<void>;
  onExpire: () => Promise<void>;
}

export function createUserSession(
  services: Services,
  initialTokens: Session,
  listeners: SessionListeners,
): UserSession {
  let tokens = initialTokens;
  let pendingRefresh: Promise<void> | undefined;

  async function refreshTokens(): Promise<void> {
    try {
      tokens = await callPublicEndpoint(services, endpoints.refreshSession, {
        refreshToken: tokens.refreshToken,
      });
      await listeners.onRefresh();
    } catch (error) {
      // Only the server's rejection of the token ends the session; a network error does not.
      if (hasErrorCode(error, 'session_expired')) {
        await listeners.onExpire();
      }
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  async function runWithAccessToken<Result>(
    operation: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const { accessToken } = tokens;
    try {
      return await operation(accessToken);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status !== 401) {
        throw error;
      }
    }
    if (tokens.accessToken === accessToken) {
      pendingRefresh ??= refreshTokens();
      await pendingRefresh;
    }
    return operation(tokens.accessToken);
  }

  return {
    instanceId: services.generateId(),
    userId: initialTokens.user.id,
    getTokens: () => tokens,
    replaceTokens(newTokens) {
      tokens = newTokens;
    },
    runWithAccessToken,
    sendRequest: (request) =>
      runWithAccessToken((accessToken) => sendRequest(services, request, accessToken)),
  };
}
