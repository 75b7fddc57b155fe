import {
  APPLICATION_PROCESS,
  canTakeApplicationAction,
  endpoints,
  getActionRefusal,
  listOfferedActions,
  type ApplicationAction,
  type ApplicationDetail,
  type ApplicationOutcome,
  type ApplicationState,
  type ApplicationStepAction,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { RefusedActionRow } from '../../../components/details/ProcessStatus';
import {
  ActionMenu,
  Button,
  ButtonRow,
  HeaderRight,
  IconTile,
  Row,
  RowGroup,
  type Action,
  type IconGlyph,
  type MenuAction,
} from '../../../ui';
import { getStepWording } from './ApplicationStepScreen';

export interface ApplicationProps {
  application: ApplicationDetail & ApplicationState;
}

/** True when the stage has `action` and the member may take it, even if it is refused today. */
export function isActionOffered(
  application: ApplicationProps['application'],
  action: ApplicationAction,
): boolean {
  return (
    listOfferedActions(APPLICATION_PROCESS, application).includes(action) &&
    canTakeApplicationAction(application, action)
  );
}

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

interface StepRow {
  action: ApplicationStepAction;
  icon: IconGlyph;
  subtitle: string;
  /** Defaults to the label of the step. */
  title?: string;
}

function listStepRows({ questionAskedOn, needsPaper, isOwner }: ApplicationDetail): StepRow[] {
  const questionRow: StepRow =
    questionAskedOn === null
      ? {
          action: 'ask',
          icon: MessageCircle,
          title: 'Ask the owner for more',
          subtitle: needsPaper ? "You'll get a letter to mail" : 'They get it in the app and by e-mail',
        }
      : { action: 'record_answer', icon: MessageCircle, subtitle: 'If it came by mail, e-mail or phone' };
  return [
    questionRow,
    {
      action: 'request_reconsideration',
      icon: RotateCcw,
      subtitle: isOwner ? 'Say what to look at again' : 'If the owner asked outside the app',
    },
    { action: 'resubmit', icon: Send, subtitle: 'Puts it back before the board' },
  ];
}

/** The steps that the member is likely to take next. One that is refused today says why. */
export function ApplicationStepRows({ application }: ApplicationProps): ReactNode {
  const navigation = useNavigation();
  const rows = listStepRows(application).filter(({ action }) => isActionOffered(application, action));
  if (rows.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {rows.map(({ action, icon, subtitle, title = getStepWording(application, action).label }) => {
        const refusal = getActionRefusal(APPLICATION_PROCESS, application, action);
        return refusal === null ? (
          <Row
            key={action}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} tone="primary" />}
            onPress={() => navigation.navigate('ApplicationStep', { application, action })}
          />
        ) : (
          <RefusedActionRow key={action} title={title} reason={refusal.message} />
        );
      })}
    </RowGroup>
  );
}

export function DecisionButtons({ application }: ApplicationProps): ReactNode {
  const navigation = useNavigation();
  const openForm = (outcome: ApplicationOutcome): void =>
    navigation.navigate('ApplicationDecision', { application, outcome });
  return (
    <ButtonRow>
      <Button label="Deny" variant="danger" onPress={() => openForm('denied')} />
      <Button label="Approve" onPress={() => openForm('approved')} />
    </ButtonRow>
  );
}
