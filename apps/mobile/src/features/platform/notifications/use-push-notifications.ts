import { pushDataSchema } from '@hoa/contract';
import { useEffect } from 'react';
import * as v from 'valibot';
import { deleteCommunityData, getRevokedCommunityId } from '../../../api/access-loss';
import { invalidateQueries } from '../../../api/invalidation';
import { useAppDispatch } from '../../../api/store';
import { useOpenAppLink } from '../../../navigation/AppLinkProvider';
import { useServices } from '../../../services';
import type { CurrentUser } from '../../../session/contexts';
import { useDeviceRegistration } from './use-device-registration';
import { usePermissionPrompt } from './use-push-permission';

/** Registers the phone, refreshes the open screens when a push arrives, and opens a tapped push as a record link. */
export function usePushNotifications(currentUser: CurrentUser): void {
  const { pushNotifications } = useServices();
  const dispatch = useAppDispatch();
  const openAppLink = useOpenAppLink();
  usePermissionPrompt(currentUser.memberships.length > 0);
  useDeviceRegistration();

  useEffect(() => {
    function updateCache(data: unknown): void {
      const revokedCommunityId = getRevokedCommunityId(data);
      dispatch(
        revokedCommunityId === undefined ? invalidateQueries() : deleteCommunityData(revokedCommunityId),
      );
    }
    return pushNotifications.subscribe({
      onReceive: updateCache,
      onOpen(data) {
        updateCache(data);
        // A newer server can send a kind that this version of the app does not know.
        if (v.is(pushDataSchema, data)) {
          openAppLink({ ...data, type: 'record' });
        }
      },
    });
  }, [dispatch, openAppLink, pushNotifications]);
}
