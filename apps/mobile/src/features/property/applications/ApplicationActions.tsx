import {
  APPLICATION_PROCESS,
  canTakeApplicationAction,
  getActionRefusal,
  listOfferedActions,
  type ApplicationAction,
  type ApplicationDetail,
  type ApplicationOutcome,
  type ApplicationState,
  type ApplicationStepAction,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { RefusedActionRow } from '../../../components/details/ProcessStatus';
import { Button, ButtonRow, IconTile, Row, RowGroup, type IconGlyph } from '../../../ui';
import { getStepWording } from './step-wordings';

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
