import { JoinRequestsScreen } from '../../features/members/JoinRequestsScreen';
import { MembersScreen } from '../../features/members/MembersScreen';
import { Stack } from '../stack';

export type MemberRoutes = {
  Members: undefined;
  JoinRequests: undefined;
};

export const memberScreens = (
  <>
    <Stack.Screen name="Members" component={MembersScreen} options={{ title: 'Members' }} />
    <Stack.Screen name="JoinRequests" component={JoinRequestsScreen} options={{ title: 'Join requests' }} />
  </>
);
