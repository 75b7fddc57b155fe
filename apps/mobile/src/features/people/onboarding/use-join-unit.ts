import { endpoints } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useAppDispatch } from '../../../api/store';
import { useFeedback } from '../../../components/actions/use-feedback';
import { navigationRef } from '../../../navigation/stack';
import { MembershipContext } from '../../../session/contexts';
import { setSelection } from '../../../session/selection';
import type { AcceptedInvite } from './InviteCodeForm';

/** Returns a function that joins a unit and leaves the form, for the dashboard or the waiting screen. */
export function useJoinUnit({
  inviteCode,
  communityName,
}: AcceptedInvite): (unitId: string) => Promise<void> {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useFeedback();
  const hasMembership = use(MembershipContext) !== null;
  const userQuery = useEndpointQuery(endpoints.getMe, {});
  const joinCommunity = useEndpointMutation(endpoints.joinCommunity);

  return async (unitId) => {
    const { communityId, status } = await joinCommunity({ inviteCode, unitId });
    if (status === 'active') {
      showSuccess(`Welcome to ${communityName}.`);
      navigation.goBack();
      dispatch(setSelection({ communityId, unitId }));
      return;
    }
    await userQuery.refresh();
    showSuccess('Request sent to the board.');
    navigation.goBack();
    // Without a membership, the first screen is already the waiting screen.
    if (hasMembership) {
      navigationRef.navigate('PendingJoins');
    }
  };
}
