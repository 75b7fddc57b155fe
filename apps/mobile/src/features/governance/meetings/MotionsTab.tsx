import type { Motion } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../../ui';
import { MotionRow } from './MotionRow';
import { TabList } from './TabList';
import type { TabProps } from './tabs';

export function MotionsTab({ meeting, layout }: TabProps): ReactNode {
  const navigation = useNavigation();
  const isDraft = meeting.status === 'draft';
  const openEditor = (motion?: Motion): void =>
    navigation.navigate('MotionEditor', { meetingId: meeting.id, motion });
  const addAction = isDraft ? { label: 'Add a motion', icon: Plus, onPress: () => openEditor() } : undefined;
  return (
    <TabList
      layout={layout}
      sections={[{ items: meeting.motions }]}
      renderItem={(motion) => (
        <MotionRow motion={motion} onPress={isDraft ? () => openEditor(motion) : undefined} />
      )}
      addButton={addAction && <Button variant="surface" {...addAction} />}
      emptyState={
        <EmptyState
          icon={Gavel}
          title="No motions recorded."
          message={isDraft ? 'Write down each motion and how the vote went.' : undefined}
          action={addAction}
        />
      }
    />
  );
}
