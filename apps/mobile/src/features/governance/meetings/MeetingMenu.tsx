import { endpoints, formatMeetingTitle, type Meeting } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { useMembership } from '../../../session/contexts';
import { ActionMenu, type MenuAction } from '../../../ui';

export function MeetingMenu({ meeting }: { meeting: Meeting }): ReactNode {
  const { id: meetingId, documentId } = meeting;
  const navigation = useNavigation();
  const { timeZone } = useMembership();
  const deleteMeeting = useEndpointMutation(endpoints.deleteMeeting);
  const deleteAction = useDeletion({
    title: `Delete “${formatMeetingTitle(meeting, timeZone)}”?`,
    message: "Its agenda, notes, minutes and motions go with it. This can't be undone.",
    successMessage: 'Meeting deleted.',
    deleteRecord: () => deleteMeeting({ meetingId }),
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
    const deletion = { label: 'Delete meeting', icon: Trash, isDestructive: true, onPress: deleteAction.run };
    return meeting.isWithdrawn ? editActions : [...editActions, deletion];
  }

  return <ActionMenu icon={Ellipsis} label="Manage meeting" actions={listActions()} />;
}
