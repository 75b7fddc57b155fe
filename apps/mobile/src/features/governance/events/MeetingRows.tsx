import { canManageCommunity, endpoints } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { hasProxyChoice, ProxyMeetingRow } from '../../../components/voting/ProxyMeetingRow';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup } from '../../../ui';

/** Leads from a meeting's event to the member's proxy, and the board to the meeting. */
export function MeetingRows({ meetingId }: { meetingId: string }): ReactNode {
  const navigation = useNavigation();
  const canManage = canManageCommunity(useMembership());
  const proxyMeeting = useEndpointQuery(endpoints.listOwnProxies, {}).data?.meetings.find(
    (meeting) => meeting.id === meetingId && hasProxyChoice(meeting),
  );
  if (!canManage && proxyMeeting === undefined) {
    return null;
  }
  return (
    <RowGroup>
      {proxyMeeting && <ProxyMeetingRow meeting={proxyMeeting} />}
      {canManage && (
        <Row
          title="Open the meeting"
          subtitle="Change its date or place there"
          leading={<IconTile icon={NotebookPen} tone="primary" />}
          onPress={() => navigation.navigate('Meeting', { meetingId })}
        />
      )}
    </RowGroup>
  );
}
