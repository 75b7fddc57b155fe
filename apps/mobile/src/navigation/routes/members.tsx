import type { BoardMember, JoinRequest } from '@hoa/contract';
import { ApproveJoinScreen } from '../../features/people/members/ApproveJoinScreen';
import { BoardScreen } from '../../features/people/members/BoardScreen';
import { InviteScreen } from '../../features/people/members/InviteScreen';
import { JoinRequestsScreen } from '../../features/people/members/JoinRequestsScreen';
import { MembersScreen } from '../../features/people/members/MembersScreen';
import { OfficeEditorScreen } from '../../features/people/members/OfficeEditorScreen';
import { PersonScreen } from '../../features/people/members/PersonScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type MemberRoutes = {
  Board: undefined;
  OfficeEditor: { member: BoardMember };
  Members: undefined;
  Person: { personId: string };
  Invite: undefined;
  JoinRequests: undefined;
  ApproveJoin: { joinRequest: JoinRequest };
};

export const memberScreens = (
  <>
    <Stack.Screen name="Board" component={BoardScreen} options={{ title: 'Your board' }} />
    <Stack.Screen
      name="OfficeEditor"
      component={OfficeEditorScreen}
      options={getFormOptions('Office and term')}
    />
    <Stack.Screen name="Members" component={MembersScreen} options={{ title: 'Members' }} />
    <Stack.Screen name="Person" component={PersonScreen} options={{ title: 'Member' }} />
    <Stack.Screen name="Invite" component={InviteScreen} options={{ title: 'Invite neighbors' }} />
    <Stack.Screen
      name="JoinRequests"
      component={JoinRequestsScreen}
      options={{ title: 'Requests to join' }}
    />
    <Stack.Screen name="ApproveJoin" component={ApproveJoinScreen} options={getFormOptions('Approve')} />
  </>
);
