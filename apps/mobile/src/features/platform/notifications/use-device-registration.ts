import { endpoints } from '@hoa/contract';
import { useEffect, useRef } from 'react';
import { useEndpointCall } from '../../../api/hooks';
import { useAppSelector } from '../../../api/store';
import { useServices } from '../../../services';
import { useSessionManager, useUserSession } from '../../../session/contexts';
import { usePushPermission } from './use-push-permission';

/** A failed registration is retried whenever the queries refresh, such as after a reconnect. */
export function useDeviceRegistration(): void {
  const { pushNotifications } = useServices();
  const { isCurrentSession } = useSessionManager();
  const session = useUserSession();
  const registerDeviceToken = useEndpointCall(endpoints.registerDeviceToken);
  const isGranted = usePushPermission() === 'granted';
  const invalidationCount = useAppSelector((state) => state.invalidationCount);
  // The server deletes a device token with its session, and a new refresh token can belong to a new session.
  const registeredRefreshToken = useRef<string>(null);

  useEffect(() => {
    const { refreshToken } = session.getTokens();
    if (!isGranted || registeredRefreshToken.current === refreshToken) {
      return;
    }
    registeredRefreshToken.current = refreshToken;
    pushNotifications
      .getToken()
      .then((token) => (isCurrentSession(session) ? registerDeviceToken({ token }) : undefined))
      .catch(() => {
        registeredRefreshToken.current = null;
      });
  }, [invalidationCount, isCurrentSession, isGranted, pushNotifications, registerDeviceToken, session]);

  useEffect(
    () => () => {
      // A sign-out while offline does not reach the server, which would keep sending pushes.
      if (!isCurrentSession(session)) {
        pushNotifications.unregisterDevice();
      }
    },
    [isCurrentSession, pushNotifications, session],
  );
}
