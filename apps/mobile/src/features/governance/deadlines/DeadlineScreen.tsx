import {
  endpoints,
  formatDate,
  formatRecurrence,
  FORMER_MEMBER_NAME,
  getLeadStartDate,
  type Deadline,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { OnlineButton } from '../../../components/actions/OnlineButton';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { LinkedText } from '../../../components/details/LinkedText';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import {
  ActionMenu,
  Badge,
  Card,
  DetailRow,
  HeaderRight,
  IconTile,
  MotionView,
  Row,
  RowGroup,
  TitleBlock,
} from '../../../ui';
import { getDeadlineBadge } from './DeadlineRow';

function DeadlineMenu({ deadline }: { deadline: Deadline }): ReactNode {
  const navigation = useNavigation();
  const deleteDeadline = useEndpointMutation(endpoints.deleteDeadline);
  const isOpen = deadline.completedOn === null;
  const deleteAction = useDeletion({
    title: `Delete “${deadline.title}”?`,
    message:
      isOpen && deadline.recurrenceMonths > 0
        ? "It stops repeating too. This can't be undone."
        : "This can't be undone.",
    successMessage: 'Deadline deleted.',
    deleteRecord: () => deleteDeadline({ deadlineId: deadline.id }),
  });
  const editing = {
    label: 'Edit deadline',
    icon: Pencil,
    onPress: () => navigation.navigate('DeadlineEditor', { deadline }),
  };
  const deletion = { label: 'Delete deadline', icon: Trash, isDestructive: true, onPress: deleteAction.run };
  return (
    <ActionMenu icon={Ellipsis} label="Manage deadline" actions={isOpen ? [editing, deletion] : [deletion]} />
  );
}

function CompletionButton({ deadline: { id: deadlineId, completedOn } }: { deadline: Deadline }): ReactNode {
  const { showSuccess } = useFeedback();
  const completeDeadline = useEndpointMutation(endpoints.completeDeadline);
  const reopenDeadline = useEndpointMutation(endpoints.reopenDeadline);
  const completeAction = useAction(async () => {
    const { nextOccurrence } = await completeDeadline({ deadlineId });
    showSuccess(
      nextOccurrence
        ? `Done. The next one is due ${formatDate(nextOccurrence.dueOn, 'medium')}.`
        : 'Marked as done.',
    );
  });
  const reopenAction = useAction(async () => {
    const { nextOccurrence } = await reopenDeadline({ deadlineId });
    showSuccess(nextOccurrence ? 'Back on the list. The next one stays too.' : 'Back on the list.');
  });
  const isOpen = completedOn === null;
  const action = isOpen ? completeAction : reopenAction;
  return (
    <OnlineButton
      label={isOpen ? 'Mark as done' : 'Mark as not done'}
      variant={isOpen ? 'primary' : 'secondary'}
      offlineReason="Connect to the internet to change this."
      isLoading={action.isRunning}
      onPress={action.run}
    />
  );
}

function LinkedRecords({
  deadline: { nextOccurrence, vendor, document },
}: {
  deadline: Deadline;
}): ReactNode {
  const navigation = useNavigation();
  if (!nextOccurrence && !vendor && !document) {
    return null;
  }
  return (
    <RowGroup>
      {nextOccurrence && (
        <Row
          title="The next one"
          subtitle={`Due ${formatDate(nextOccurrence.dueOn, 'long')}`}
          leading={<IconTile icon={Repeat} tone="primary" />}
          onPress={() =>
            navigation.dispatch(StackActions.push('Deadline', { deadlineId: nextOccurrence.id }))
          }
        />
      )}
      {vendor && (
        <Row
          title={vendor.name}
          subtitle="Vendor"
          leading={<IconTile icon={Store} />}
          onPress={() => navigation.navigate('Vendor', { vendorId: vendor.id })}
        />
      )}
      {document && (
        <Row
          title={document.name}
          subtitle="Document"
          leading={<IconTile icon={FileText} />}
          onPress={() => navigation.navigate('Document', { documentId: document.id })}
        />
      )}
    </RowGroup>
  );
}

function DeadlineDetails({ deadline }: { deadline: Deadline }): ReactNode {
  const { completedOn } = deadline;
  const recurrenceRow = <DetailRow label="Repeats" value={formatRecurrence(deadline.recurrenceMonths)} />;
  return completedOn === null ? (
    <RowGroup>
      <DetailRow label="Assigned to" value={deadline.assignee?.name ?? 'Nobody'} />
      {recurrenceRow}
      <DetailRow label="On Today from" value={formatDate(getLeadStartDate(deadline), 'medium')} />
    </RowGroup>
  ) : (
    <RowGroup>
      <DetailRow label="Done on" value={formatDate(completedOn, 'medium')} />
      <DetailRow label="Done by" value={deadline.completedByName ?? FORMER_MEMBER_NAME} />
      {recurrenceRow}
    </RowGroup>
  );
}

export function DeadlineScreen({ route }: ScreenProps<'Deadline'>): ReactNode {
  const { today } = useMembership();
  const query = useEndpointQuery(endpoints.getDeadline, route.params);
  const badge = query.data && getDeadlineBadge(query.data, today);
  return (
    <QueryScreen
      query={query}
      subject="this deadline"
      renderFooter={(deadline) => <CompletionButton deadline={deadline} />}
    >
      {(deadline) => (
        <>
          <HeaderRight>
            <DeadlineMenu deadline={deadline} />
          </HeaderRight>
          <TitleBlock
            title={deadline.title}
            subtitle={`Due ${formatDate(deadline.dueOn, 'full')}`}
            badge={
              badge && (
                <MotionView key={badge.label} effect="completion">
                  <Badge {...badge} />
                </MotionView>
              )
            }
          />
          {deadline.note !== '' && (
            <Card>
              <LinkedText text={deadline.note} />
            </Card>
          )}
          <DeadlineDetails deadline={deadline} />
          <LinkedRecords deadline={deadline} />
        </>
      )}
    </QueryScreen>
  );
}
