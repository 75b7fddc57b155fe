import type { AgendaItem, Meeting, MeetingSummary, Motion } from '@hoa/contract';
import { MeetingNoticePreviewScreen } from '../../features/governance/meeting-notices/MeetingNoticePreviewScreen';
import { MeetingNoticeScreen } from '../../features/governance/meeting-notices/MeetingNoticeScreen';
import { ProofOfNoticeScreen } from '../../features/governance/meeting-notices/ProofOfNoticeScreen';
import { AdjournMeetingScreen } from '../../features/governance/meetings/AdjournMeetingScreen';
import { AgendaItemEditorScreen } from '../../features/governance/meetings/AgendaItemEditorScreen';
import { AttendanceScreen } from '../../features/governance/meetings/AttendanceScreen';
import { MeetingEditorScreen } from '../../features/governance/meetings/MeetingEditorScreen';
import { MeetingScreen } from '../../features/governance/meetings/MeetingScreen';
import { MeetingsScreen } from '../../features/governance/meetings/MeetingsScreen';
import { MinutesPreviewScreen } from '../../features/governance/meetings/MinutesPreviewScreen';
import { MotionEditorScreen } from '../../features/governance/meetings/MotionEditorScreen';
import { UnsavedChangesScreen } from '../../features/governance/meetings/UnsavedChangesScreen';
import { WithdrawMinutesScreen } from '../../features/governance/meetings/WithdrawMinutesScreen';
import { getFormOptions } from '../form-options';
import { Stack } from '../stack';

export type MeetingRoutes = {
  Meetings: undefined;
  Meeting: { meetingId: string };
  MeetingEditor: { meeting: Meeting } | undefined;
  MeetingNotice: { meetingId: string };
  /** `hasRoll` is true for a notice that freezes a voter roll. */
  MeetingNoticePreview: { meetingId: string; isOnPaper: boolean; hasRoll: boolean };
  ProofOfNotice: { meetingId: string };
  AdjournMeeting: { meeting: MeetingSummary };
  AgendaItemEditor: { meetingId: string; item?: AgendaItem };
  /** With `approvalItem`, the new motion is to approve that agenda item's minutes. */
  MotionEditor: { meetingId: string; motion?: Motion; approvalItem?: AgendaItem };
  UnsavedChanges: undefined;
  Attendance: { meetingId: string };
  MinutesPreview: { meetingId: string };
  WithdrawMinutes: { meeting: MeetingSummary; documentId: string };
};

export const meetingScreens = (
  <>
    <Stack.Screen name="Meetings" component={MeetingsScreen} options={{ title: 'Meetings' }} />
    <Stack.Screen name="Meeting" component={MeetingScreen} options={{ title: 'Meeting' }} />
    <Stack.Screen
      name="MeetingEditor"
      component={MeetingEditorScreen}
      options={({ route }) => getFormOptions(route.params ? 'Edit meeting' : 'New meeting')}
    />
    <Stack.Screen
      name="AgendaItemEditor"
      component={AgendaItemEditorScreen}
      options={getFormOptions('Agenda item')}
    />
    <Stack.Screen name="MeetingNotice" component={MeetingNoticeScreen} options={{ title: 'Notice' }} />
    <Stack.Screen
      name="MeetingNoticePreview"
      component={MeetingNoticePreviewScreen}
      options={{ title: 'Preview' }}
    />
    <Stack.Screen
      name="ProofOfNotice"
      component={ProofOfNoticeScreen}
      options={{ title: 'Proof of notice' }}
    />
    <Stack.Screen
      name="AdjournMeeting"
      component={AdjournMeetingScreen}
      options={getFormOptions('Adjourn')}
    />
    <Stack.Screen name="MotionEditor" component={MotionEditorScreen} options={getFormOptions('Motion')} />
    <Stack.Screen name="Attendance" component={AttendanceScreen} options={{ title: 'Attendance' }} />
    <Stack.Screen name="UnsavedChanges" component={UnsavedChangesScreen} options={{ title: 'Not saved' }} />
    <Stack.Screen name="MinutesPreview" component={MinutesPreviewScreen} options={{ title: 'Preview' }} />
    <Stack.Screen
      name="WithdrawMinutes"
      component={WithdrawMinutesScreen}
      options={getFormOptions('Withdraw')}
    />
  </>
);
