import { canManageCommunity, endpoints, formatInstant } from '@hoa/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useOrphanedMinutesDraft } from '../../../outbox/minutes-drafts';
import { useMembership } from '../../../session/contexts';
import { EmptyState, HeaderRight, IconButton } from '../../../ui';
import { RejectedChangesBanner } from './ChangeStatus';
import { MeetingRow } from './MeetingRow';
import { UnsavableDraft } from './UnsavableDraft';

export function MeetingsScreen({ navigation }: ScreenProps<'Meetings'>): ReactNode {
  const membership = useMembership();
  const { timeZone } = membership;
  const query = useEndpointPages(endpoints.listMeetings, {});
  const orphanedDraft = useOrphanedMinutesDraft();
  const openForm = (): void => navigation.navigate('MeetingEditor');
  return (
    <>
      {canManageCommunity(membership) && (
        <HeaderRight>
          <IconButton icon={Plus} label="New meeting" onPress={openForm} />
        </HeaderRight>
      )}
      <ListScreen
        query={query}
        subject="meetings"
        header={
          orphanedDraft && (
            <UnsavableDraft
              draft={orphanedDraft}
              reason="Your text wasn't saved: the meeting was deleted, or you no longer have access to it."
            />
          )
        }
        toolbar={<RejectedChangesBanner />}
        renderItem={(meeting) => <MeetingRow meeting={meeting} />}
        getSectionTitle={({ date }) => formatInstant(date, timeZone, 'year')}
        emptyState={
          <EmptyState
            icon={NotebookPen}
            title="No meetings yet."
            message="Pick a date, and we build the agenda from whatever is still open."
            action={{ label: 'Plan a meeting', icon: Plus, onPress: openForm }}
          />
        }
      />
    </>
  );
}
