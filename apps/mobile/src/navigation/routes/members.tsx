import { InviteScreen } from '../../features/members/InviteScreen';
import { JoinRequestsScreen } from '../../features/members/JoinRequestsScreen';
import { MembersScreen } from '../../features/members/MembersScreen';
import { PersonScreen } from '../../features/members/PersonScreen';
import { Stack } from '../stack';

export type MemberRoutes = {
  Members: undefined;
  Person: { personId: string };
  Invite: undefined;
  JoinRequests: undefined;
};

export const memberScreens = (
  <>
    <Stack.Screen name="Members" component={MembersScreen} options={{ title: 'Members' }} />
    <Stack.Screen name="Person" component={PersonScreen} options={{ title: 'Member' }} />
    <Stack.Screen name="Invite" component={InviteScreen} options={{ title: 'Invite neighbors' }} />
    <Stack.Screen
      name="JoinRequests"
      component={JoinRequestsScreen}
      options={{ title: 'Requests to join' }}
    />
  </>
);
