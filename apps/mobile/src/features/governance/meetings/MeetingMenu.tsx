import { endpoints, formatMeetingTitle, getCalendarDate, isOwnerMeeting, type Meeting } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { useOutboxActions } from '../../../outbox/use-outbox';
import { useMembership } from '../../../session/contexts';
import { ActionMenu, type MenuAction } from '../../../ui';

const CANCELLATION_NOTE =
  "If it hasn't happened yet, owners hear in the app and by e-mail that it's canceled. Tell those who get paper yourself. ";

export function MeetingMenu({ meeting }: { meeting: Meeting }): ReactNode {
  const { id: meetingId, documentId } = meeting;
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  const deleteMeeting = useEndpointMutation(endpoints.deleteMeeting);
  const { discardItem } = useOutboxActions();
  const deleteAction = useDeletion({
    title: `Delete “${formatMeetingTitle(meeting, timeZone)}”?`,
    message: `${meeting.notice === null ? '' : CANCELLATION_NOTE}Its agenda, notes, minutes and motions go with it. This can't be undone.`,
    successMessage: 'Meeting deleted.',
    async deleteRecord() {
      await deleteMeeting({ meetingId });
      discardItem(meetingId);
    },
  });

  function listActions(): MenuAction[] {
    if (documentId !== null) {
      const openForm = (): void => navigation.navigate('WithdrawMinutes', { meeting, documentId });
      return [
        { label: 'Withdraw or correct the minutes', icon: EyeOff, isDestructive: true, onPress: openForm },
      ];
    }
    const editActions: MenuAction[] = [
      {
        label: 'Add an agenda item',
        icon: Plus,
        onPress: () => navigation.navigate('AgendaItemEditor', { meetingId }),
      },
      {
        label: 'Edit meeting',
        icon: Pencil,
        onPress: () => navigation.navigate('MeetingEditor', { meeting }),
      },
    ];
    const meetingDay = getCalendarDate(meeting.date, timeZone);
    if (meeting.notice !== null && meetingDay > today) {
      const openNotice = (): void => navigation.navigate('MeetingNotice', { meetingId });
      editActions.push({ label: 'Send a new notice', icon: Send, onPress: openNotice });
    }
    if (isOwnerMeeting(meeting)) {
      const openAttendance = (): void => navigation.navigate('Attendance', { meetingId });
      editActions.push({ label: 'Name people in the minutes', icon: Users, onPress: openAttendance });
    }
    if (meeting.quorum?.hasQuorum === false && meetingDay <= today) {
      const openAdjournment = (): void => navigation.navigate('AdjournMeeting', { meeting });
      editActions.push({ label: 'Adjourn to a new date', icon: CalendarClock, onPress: openAdjournment });
    }
    const deletion = { label: 'Delete meeting', icon: Trash, isDestructive: true, onPress: deleteAction.run };
    return meeting.isWithdrawn ? editActions : [...editActions, deletion];
  }

  return <ActionMenu icon={Ellipsis} label="Manage meeting" actions={listActions()} />;
}
