import { canManageCommunity, endpoints } from '@hoa/contract';
import Plus from 'lucide-react-native/icons/plus';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useEndpointPages, useEndpointQuery } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { ElectionRow } from '../../../components/voting/ElectionRow';
import { hasProxyChoice, ProxyMeetingRow } from '../../../components/voting/ProxyMeetingRow';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { EmptyState, HeaderRight, IconButton, RowGroup } from '../../../ui';

function ProxyMeetings(): ReactNode {
  const meetings = useEndpointQuery(endpoints.listOwnProxies, {}).data?.meetings ?? [];
  const relevantMeetings = meetings.filter(hasProxyChoice);
  if (relevantMeetings.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {relevantMeetings.map((meeting) => (
        <ProxyMeetingRow key={meeting.id} meeting={meeting} />
      ))}
    </RowGroup>
  );
}

export function ElectionsScreen({ navigation }: ScreenProps<'Elections'>): ReactNode {
  const canManage = canManageCommunity(useMembership());
  const query = useEndpointPages(endpoints.listElections, {});
  const openEditor = (): void => navigation.navigate('ElectionEditor', {});
  return (
    <>
      {canManage && (
        <HeaderRight>
          <IconButton icon={Plus} label="New vote" onPress={openEditor} />
        </HeaderRight>
      )}
      <ListScreen
        query={query}
        subject="votes"
        renderSummary={() => <ProxyMeetings />}
        renderItem={(election) => <ElectionRow election={election} />}
        emptyState={
          <EmptyState
            icon={VoteIcon}
            title="No votes yet."
            message={
              canManage
                ? 'Put a question to every home. For a vote at a meeting, add it from that meeting.'
                : 'When the board asks the owners to vote, your ballot shows up here.'
            }
            action={canManage ? { label: 'Start a vote', icon: Plus, onPress: openEditor } : undefined}
          />
        }
      />
    </>
  );
}
