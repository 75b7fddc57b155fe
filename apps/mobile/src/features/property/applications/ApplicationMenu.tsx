import { endpoints, type ApplicationAction, type ApplicationStepAction } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { ActionMenu, HeaderRight, type Action, type MenuAction } from '../../../ui';
import { isActionOffered, type ApplicationProps } from './ApplicationActions';
import { getStepWording } from './step-wordings';

export function ApplicationMenu({ application }: ApplicationProps): ReactNode {
  const { id: applicationId, title, status } = application;
  const navigation = useNavigation();
  const deleteApplication = useEndpointMutation(endpoints.deleteApplication);
  const deleteAction = useDeletion({
    title: `Delete “${title}”?`,
    message:
      'Do this only if it was entered twice or for the wrong home. Its files and comments go too, and the owner is told.',
    successMessage: 'Application deleted.',
    deleteRecord: () => deleteApplication({ applicationId }),
  });
  const buildStepAction = (action: ApplicationStepAction): Action & { name: ApplicationAction } => ({
    name: action,
    label: getStepWording(application, action).label,
    onPress: () => navigation.navigate('ApplicationStep', { application, action }),
  });
  const outcome = status === 'approved' ? 'approved' : 'denied';
  const allActions: (MenuAction & { name: ApplicationAction })[] = [
    {
      name: 'edit',
      label: 'Edit or add files',
      icon: Pencil,
      onPress: () => navigation.navigate('ApplicationEditor', { applicationId }),
    },
    {
      name: 'correct',
      label: 'Correct the decision',
      icon: Pencil,
      onPress: () => navigation.navigate('ApplicationDecision', { application, outcome }),
    },
    { ...buildStepAction('undo_withdrawal'), icon: RotateCcw },
    { ...buildStepAction('cancel_reconsideration'), icon: Undo2 },
    { ...buildStepAction('withdraw'), icon: Undo2, isDestructive: true },
    {
      name: 'delete',
      label: 'Delete application',
      icon: Trash,
      isDestructive: true,
      onPress: deleteAction.run,
    },
  ];
  const actions = allActions.filter(({ name }) => isActionOffered(application, name));
  if (actions.length === 0) {
    return null;
  }
  return (
    <HeaderRight>
      <ActionMenu icon={Ellipsis} label="Application options" actions={actions} />
    </HeaderRight>
  );
}
