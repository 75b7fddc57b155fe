import { endpoints, type Election } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { ActionMenu, type MenuAction } from '../../../ui';
import { getElectionMeeting } from './election-form';

export function ElectionMenu({ election }: { election: Election }): ReactNode {
  const { id: electionId, status } = election;
  const navigation = useNavigation();
  const deleteElection = useEndpointMutation(endpoints.deleteElection);
  const deleteAction = useDeletion({
    title: `Delete “${election.title}”?`,
    message: "Its questions go with it. This can't be undone.",
    successMessage: 'Vote deleted.',
    deleteRecord: () => deleteElection({ electionId }),
  });
  const meeting = getElectionMeeting(election);
  const actions: (MenuAction & { isAvailable: boolean })[] = [
    {
      label: 'Edit vote',
      icon: Pencil,
      isAvailable: status === 'draft',
      onPress: () => navigation.navigate('ElectionEditor', { election, meeting }),
    },
    {
      label: 'Give more time',
      icon: CalendarClock,
      isAvailable: status === 'open',
      onPress: () => navigation.navigate('ExtendElection', { election }),
    },
    {
      label: 'Recount the paper ballots',
      icon: Calculator,
      isAvailable: status === 'closed' && election.ballotType === 'secret',
      onPress: () => navigation.navigate('PaperCount', { election }),
    },
    {
      label: 'Copy to a new vote',
      icon: Copy,
      isAvailable: true,
      onPress: () =>
        navigation.navigate('ElectionEditor', {
          template: election,
          meeting: election.meeting?.isPublished ? undefined : meeting,
        }),
    },
    {
      label: 'Cancel vote',
      icon: Ban,
      isDestructive: true,
      isAvailable: status === 'open' || status === 'ended',
      onPress: () => navigation.navigate('CancelElection', { election }),
    },
    {
      label: 'Delete vote',
      icon: Trash,
      isDestructive: true,
      isAvailable: status === 'draft',
      onPress: deleteAction.run,
    },
  ];
  return (
    <ActionMenu
      icon={Ellipsis}
      label="Manage vote"
      actions={actions.filter(({ isAvailable }) => isAvailable)}
    />
  );
}
