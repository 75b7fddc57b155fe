import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { RemoveButton } from '../../../components/actions/RemoveButton';
import { Avatar, Button, EmptyState, Row } from '../../../ui';
import { TabList } from './TabList';
import type { TabProps } from './tabs';
import { useMeetingChangeQueue } from './use-meeting';

export function AttendeesTab({ meeting, layout }: TabProps): ReactNode {
  const navigation = useNavigation();
  const enqueueChange = useMeetingChangeQueue(meeting.id);
  const isDraft = meeting.status === 'draft';
  const openPicker = (): void => navigation.navigate('Attendance', { meetingId: meeting.id });
  const addAction = isDraft ? { label: 'Add people', icon: Plus, onPress: openPicker } : undefined;

  function renderAttendee({ name }: { name: string }): ReactNode {
    const removeAttendee = (): void => enqueueChange({ type: 'attendance', name, isPresent: false });
    const removeButton = <RemoveButton label="Remove" itemName={name} onPress={removeAttendee} />;
    return <Row title={name} leading={<Avatar name={name} />} trailing={isDraft && removeButton} />;
  }

  return (
    <TabList
      layout={layout}
      sections={[{ items: meeting.attendees.map((name) => ({ id: name, name })) }]}
      renderItem={renderAttendee}
      addButton={addAction && <Button variant="surface" {...addAction} />}
      emptyState={
        <EmptyState
          icon={Users}
          title="Nobody is marked present."
          message={isDraft ? "Pick from your neighbors, or type a guest's name." : undefined}
          action={addAction}
        />
      }
    />
  );
}
