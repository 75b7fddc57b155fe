import { formatInstant, formatMeetingTitle, joinDetails, type MeetingSummary } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DatedRow } from '../../../components/rows/DatedRow';
import { useIsMinutesDraftRejected } from '../../../outbox/minutes-drafts';
import { useMembership } from '../../../session/contexts';
import { Badge, Text } from '../../../ui';

export function MeetingStatusBadge({ meeting }: { meeting: MeetingSummary }): ReactNode {
  if (meeting.isWithdrawn) {
    return <Badge label="Withdrawn" tone="warning" />;
  }
  return meeting.status === 'draft' ? <Badge label="Draft" /> : <Badge label="Published" tone="primary" />;
}

function describeMeeting({ approval, status, location }: MeetingSummary): string {
  if (approval !== null && !approval.isCorrectedSince) {
    return 'Minutes approved';
  }
  return status === 'published' ? 'Minutes published' : location;
}

export function MeetingRow({ meeting }: { meeting: MeetingSummary }): ReactNode {
  const navigation = useNavigation();
  const { timeZone } = useMembership();
  const isDraftRejected = useIsMinutesDraftRejected(meeting.id);
  const isPublished = meeting.status === 'published';
  const time = formatInstant(meeting.date, timeZone, 'weekdayTime');
  return (
    <DatedRow
      title={formatMeetingTitle(meeting, timeZone)}
      subtitle={joinDetails([time, describeMeeting(meeting)])}
      instant={meeting.date}
      tone={isPublished ? 'neutral' : 'primary'}
      trailing={isPublished ? undefined : <MeetingStatusBadge meeting={meeting} />}
      onPress={() => navigation.navigate('Meeting', { meetingId: meeting.id })}
    >
      {isDraftRejected && (
        <Text variant="caption" weight="medium" color="danger">
          {"Your text isn't saved"}
        </Text>
      )}
    </DatedRow>
  );
}
