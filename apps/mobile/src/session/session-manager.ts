import type { Session } from '@hoa/contract';
import { clearPersistedState } from '../api/persistence';
import type { Services } from '../interfaces/services';
import { createObservable } from '../observable';
import { createRevocationQueue } from './revocation-queue';
import {
  deleteStoredSession,
  isStoredSessionStale,
  loadStoredSession,
  saveStoredSession,
} from './stored-session';
import { createUserSession, type UserSession } from './user-session';

/** Absent when the user chose to sign out or was never signed in. */
type SignOutReason = 'expired' | 'account_deleted';

type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; reason?: SignOutReason }
  | { status: 'signed_in'; session: UserSession };

export interface SessionManager {
  getState: () => SessionState;
  subscribe: (onChange: () => void) => () => void;
  restoreSession: () => Promise<void>;
  /** Takes the response of any sign-in endpoint. */
  startSession: (tokens: Session) => Promise<void>;
  /** Works offline. The server then revokes the session after a later `restoreSession` or `retryRevocations`. */
  signOut: (reason?: SignOutReason) => Promise<void>;
  retryRevocations: () => void;
  getCurrentSession: () => UserSession | undefined;
  isCurrentSession: (session: UserSession) => boolean;
  getSignOutReason: () => SignOutReason | undefined;
}

export function createSessionManager(services: Services): SessionManager {
  const state = createObservable<SessionState>({ status: 'restoring' });
  const revocationQueue = createRevocationQueue(services);

  function getCurrentSession(): UserSession | undefined {
    const currentState = state.getValue();
    return currentState.status === 'signed_in' ? currentState.session : undefined;
  }

  function isCurrentSession(session: UserSession): boolean {
    return session === getCurrentSession();
  }

  function getSignOutReason(): SignOutReason | undefined {
    const currentState = state.getValue();
    return currentState.status === 'signed_out' ? currentState.reason : undefined;
  }

  async function saveTokens(session: UserSession): Promise<void> {
    if (isCurrentSession(session)) {
      await saveStoredSession(services, session.getTokens());
    }
  }

  async function endSession(session: UserSession, reason?: SignOutReason): Promise<void> {
    if (isCurrentSession(session)) {
      state.setValue({ status: 'signed_out', reason });
      clearPersistedState(services.keyValueStorage, session.userId);
      await deleteStoredSession(services);
      await services.fileTransfer.clearDownloads();
    }
  }

  function activateSession(tokens: Session): UserSession {
    const session: UserSession = createUserSession(services, tokens, {
      onRefresh: () => saveTokens(session),
      onExpire: () => endSession(session, 'expired'),
    });
    state.setValue({ status: 'signed_in', session });
    return session;
  }

  async function discardStaleSession({ refreshToken }: Session): Promise<void> {
    await revocationQueue.enqueueToken(refreshToken);
    await deleteStoredSession(services);
    state.setValue({ status: 'signed_out' });
  }

  async function restoreSession(): Promise<void> {
    await revocationQueue.restoreTokens();
    const tokens = await loadStoredSession(services);
    if (tokens === undefined) {
      state.setValue({ status: 'signed_out' });
    } else if (isStoredSessionStale(services)) {
      await discardStaleSession(tokens);
    } else {
      activateSession(tokens);
    }
  }

  async function signOut(reason?: SignOutReason): Promise<void> {
    const session = getCurrentSession();
    if (session !== undefined) {
      const { refreshToken } = session.getTokens();
      await Promise.all([revocationQueue.enqueueToken(refreshToken), endSession(session, reason)]);
    }
  }

  async function startSession(tokens: Session): Promise<void> {
    const currentSession = getCurrentSession();
    if (currentSession?.userId === tokens.user.id) {
      currentSession.replaceTokens(tokens);
      await saveTokens(currentSession);
    } else {
      await signOut();
      await saveTokens(activateSession(tokens));
    }
  }

  return {
    getState: state.getValue,
    subscribe: state.subscribe,
    restoreSession,
    startSession,
    signOut,
    retryRevocations: revocationQueue.flushQueue,
    getCurrentSession,
    isCurrentSession,
    getSignOutReason,
  };
}
