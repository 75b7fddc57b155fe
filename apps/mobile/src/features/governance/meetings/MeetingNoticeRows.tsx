import { formatRecentDate, getCalendarDate, type Meeting } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup } from '../../../ui';

/** Leads to sending the notice and to its proof. It renders nothing for a past meeting that had none. */
export function MeetingNoticeRows({ meeting }: { meeting: Meeting }): ReactNode {
  const { id: meetingId, notice } = meeting;
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  const isUpcoming = meeting.status === 'draft' && getCalendarDate(meeting.date, timeZone) >= today;
  const needsNotice = isUpcoming && notice?.isOutdated !== false;
  if (notice === null && !needsNotice) {
    return null;
  }
  return (
    <RowGroup>
      {needsNotice && (
        <Row
          title={notice === null ? 'Send the notice' : 'Send a new notice'}
          subtitle={notice === null ? "Owners don't have it yet" : 'The meeting changed after the last one'}
          leading={<IconTile icon={Send} tone="warning" />}
          onPress={() => navigation.navigate('MeetingNotice', { meetingId })}
        />
      )}
      {notice !== null && (
        <Row
          title="Proof of notice"
          subtitle={`Sent ${formatRecentDate(getCalendarDate(notice.sentAt, timeZone), today)}`}
          leading={<IconTile icon={MailCheck} tone="primary" />}
          onPress={() => navigation.navigate('ProofOfNotice', { meetingId })}
        />
      )}
    </RowGroup>
  );
}
