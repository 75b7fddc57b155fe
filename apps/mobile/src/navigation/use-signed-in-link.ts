import type { AppLink } from '@hoa/contract';
import { useEffect, useRef } from 'react';
import { useSessionManager } from '../session/contexts';
import { useAppLink, useOpenAppLink } from './AppLinkProvider';

/**
 * Like `useAppLink`, for a link that needs a session. A launch shows cached screens before the server has accepted
 * the stored session. If the session has expired, the link is opened again after the next sign-in.
 */
export function useSignedInLink<Type extends AppLink['type']>(
  type: Type,
  onOpen: (link: Extract<AppLink, { type: Type }>) => void,
): void {
  const { getSignOutReason } = useSessionManager();
  const openAppLink = useOpenAppLink();
  const latestLink = useRef<AppLink>(null);

  useAppLink(type, (link) => {
    latestLink.current = link;
    onOpen(link);
  });

  useEffect(
    () => () => {
      if (latestLink.current !== null && getSignOutReason() === 'expired') {
        openAppLink(latestLink.current);
      }
    },
    [getSignOutReason, openAppLink],
  );
}
