import { endpoints, NO_ACCESS_MESSAGE, type PushData } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useEndpointCall } from '../../../api/hooks';
import { invalidateQueries } from '../../../api/invalidation';
import { useAppDispatch } from '../../../api/store';
import { useFeedback } from '../../../components/actions/use-feedback';
import { useOpenAppLink } from '../../../navigation/AppLinkProvider';
import { buildLinkAction, type StackRoute } from '../../../navigation/link-action';
import { useSignedInLink } from '../../../navigation/use-signed-in-link';
import { useCurrentUser, useMembership, type CurrentUser } from '../../../session/contexts';
import { setSelection } from '../../../session/selection';
import { useSetToast } from '../../../ui';
import { getRecordRoute } from './record-routes';

function isActiveMember({ memberships }: CurrentUser, communityId: string): boolean {
  return memberships.some(
    (membership) => membership.communityId === communityId && membership.status === 'active',
  );
}

/** Opens the record of a tapped push or e-mail link. Call it from the first screen of a community's stack. */
export function useRecordLinks(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const currentUser = useCurrentUser();
  const currentCommunityId = useMembership().communityId;
  const fetchCurrentUser = useEndpointCall(endpoints.getMe);
  const openAppLink = useOpenAppLink();
  const setToast = useSetToast();
  const { showError } = useFeedback();
  const deferredRecord = useRef<PushData>(null);

  function openRoute(route: StackRoute | null): void {
    navigation.dispatch((state) => buildLinkAction(state, route));
  }

  async function switchCommunity(record: PushData): Promise<void> {
    const { communityId } = record;
    // The cached account can predate the board's approval.
    if (isActiveMember(currentUser, communityId) || isActiveMember(await fetchCurrentUser({}), communityId)) {
      deferredRecord.current = record;
      dispatch(setSelection({ communityId }));
      dispatch(invalidateQueries());
    } else if (record.kind === 'join_decision') {
      openRoute({ name: 'PendingJoins', params: undefined });
    } else {
      setToast({ message: NO_ACCESS_MESSAGE });
    }
  }

  useSignedInLink('record', (record) => {
    if (record.communityId === currentCommunityId) {
      openRoute(getRecordRoute(record));
    } else {
      switchCommunity(record).catch(showError);
    }
  });

  // Switching community replaces the stack. This hands the link to the instance of this hook in the new one.
  useEffect(
    () => () => {
      if (deferredRecord.current !== null) {
        openAppLink({ ...deferredRecord.current, type: 'record' });
      }
    },
    [openAppLink],
  );
}
