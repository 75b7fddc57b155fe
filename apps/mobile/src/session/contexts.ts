import type { EndpointResponse, endpoints, Membership } from '@hoa/contract';
import { createContext } from 'react';
import { useRequiredContext } from '../ui';
import type { SessionManager } from './session-manager';
import type { UserSession } from './user-session';

export type CurrentUser = EndpointResponse<typeof endpoints.getMe>;

export interface CurrentMembership extends Membership {
  /** The selected one of the user's own `units`. A board member may have none. */
  unit: Membership['units'][number] | undefined;
}

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const UserSessionContext = createContext<UserSession | null>(null);
export const CurrentUserContext = createContext<CurrentUser | null>(null);
export const MembershipContext = createContext<CurrentMembership | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useUserSession(): UserSession {
  return useRequiredContext(UserSessionContext, 'UserSessionContext');
}

export function useCurrentUser(): CurrentUser {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}

/** Returns the active membership in the selected community. */
export function useMembership(): CurrentMembership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}
