import type { Meeting, Motion } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button, EmptyState, IconTile, Row, RowGroup } from '../../../ui';
import { needsApprovalMotion } from './AgendaItemRow';
import { ChangeStatus } from './ChangeStatus';
import { MotionRow } from './MotionRow';
import { TabList } from './TabList';
import type { TabProps } from './tabs';

/** Offers a motion for each of the agenda's earlier minutes that has none yet. */
function ApprovalPrompts({ meeting }: { meeting: Meeting }): ReactNode {
  const navigation = useNavigation();
  return meeting.agendaItems
    .filter((item) => needsApprovalMotion(meeting, item))
    .map((approvalItem) => (
      <RowGroup key={approvalItem.id}>
        <Row
          title={approvalItem.summary}
          subtitle="Record the vote"
          leading={<IconTile icon={Gavel} tone="info" />}
          onPress={() => navigation.navigate('MotionEditor', { meetingId: meeting.id, approvalItem })}
        />
      </RowGroup>
    ));
}

/** `emptyState` replaces the default, which needs the whole tab. */
export function MotionsTab({
  meeting,
  layout,
  emptyState,
}: TabProps & { emptyState?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const isDraft = meeting.status === 'draft';
  const openEditor = (motion?: Motion): void =>
    navigation.navigate('MotionEditor', { meetingId: meeting.id, motion });
  const addAction = isDraft ? { label: 'Add a motion', icon: Plus, onPress: () => openEditor() } : undefined;
  const header = (
    <>
      {layout.header}
      {isDraft && <ApprovalPrompts meeting={meeting} />}
    </>
  );
  return (
    <TabList
      layout={{ ...layout, header }}
      sections={[{ items: meeting.motions }]}
      renderItem={(motion) => (
        <MotionRow motion={motion} onPress={isDraft ? () => openEditor(motion) : undefined}>
          <ChangeStatus meetingId={meeting.id} targetId={motion.id} />
        </MotionRow>
      )}
      addButton={addAction && <Button variant="surface" {...addAction} />}
      emptyState={
        emptyState ?? (
          <EmptyState
            icon={Gavel}
            title="No motions recorded."
            message={isDraft ? 'Write down each motion and how the vote went.' : undefined}
            action={addAction}
          />
        )
      }
    />
  );
}
