import { endpoints, formatCount, type CommunityEvent, type EventStatus } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useDeletion } from '../../../components/actions/DeleteButton';
import { useConfirmedAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { ActionMenu, type MenuAction } from '../../../ui';

export function EventMenu({ event }: { event: CommunityEvent }): ReactNode {
  const { id: eventId, title, attendeeCount } = event;
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const cancelEvent = useEndpointMutation(endpoints.cancelEvent);
  const deleteEvent = useEndpointMutation(endpoints.deleteEvent);

  const consequence =
    attendeeCount === 0
      ? 'Nobody has signed up yet.'
      : `We'll tell the ${formatCount(attendeeCount, 'person who is', 'people who are')} going.`;
  const confirmation = {
    title: `Cancel “${title}”?`,
    message: `${consequence} This can't be undone.`,
    confirmLabel: 'Cancel event',
    cancelLabel: 'Keep event',
    isDestructive: true,
  };
  const cancelAction = useConfirmedAction(confirmation, async () => {
    await cancelEvent({ eventId });
    showSuccess('Event canceled.');
  });

  const deleteAction = useDeletion({
    title: `Delete “${title}”?`,
    message: "The event and its answers will be removed for everyone. This can't be undone.",
    successMessage: 'Event deleted.',
    deleteRecord: () => deleteEvent({ eventId }),
  });

  const editItem = {
    label: 'Edit event',
    icon: Pencil,
    onPress: () => navigation.navigate('EventEditor', { eventId }),
  };
  const cancelItem = {
    label: 'Cancel event',
    icon: CalendarOff,
    isDestructive: true,
    onPress: cancelAction.run,
  };
  const deleteItem = { label: 'Delete event', icon: Trash, isDestructive: true, onPress: deleteAction.run };
  const actionsByStatus: Record<EventStatus, MenuAction[]> = {
    draft: [editItem, deleteItem],
    scheduled: [editItem, cancelItem],
    canceled: [deleteItem],
    ended: [editItem, deleteItem],
  };
  return <ActionMenu icon={Ellipsis} label="Manage event" actions={actionsByStatus[event.status]} />;
}
