import {
  describeMinutesApproval,
  formatDate,
  formatInstant,
  formatMeetingTitle,
  joinDetails,
  type Meeting,
} from '@hoa/contract';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { AttachmentList } from '../../../components/files/attachments';
import { OfflineBanner } from '../../../components/screens/OfflineBanner';
import { QuorumCard } from '../../../components/voting/QuorumCard';
import {
  useIsMinutesDraftRejected,
  useMinutesSaveStatus,
  type SaveStatus,
} from '../../../outbox/minutes-drafts';
import { useMembership } from '../../../session/contexts';
import { Banner, Footnote, SegmentedControl, TitleBlock } from '../../../ui';
import { RejectedChangesBanner } from './ChangeStatus';
import { MeetingNoticeRows } from './MeetingNoticeRows';
import { MeetingStatusBadge } from './MeetingRow';
import { listTabs, type TabName } from './tabs';

export const SAVE_STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  saving: 'Saving…',
  queued: 'Not sent yet',
  rejected: 'Not saved',
};

interface MeetingHeaderProps {
  meeting: Meeting;
  savedAtMs: number;
  tabName: TabName;
  onTabChange: (tabName: TabName) => void;
}

export function MeetingHeader({ meeting, savedAtMs, tabName, onTabChange }: MeetingHeaderProps): ReactNode {
  const { date, status, quorum } = meeting;
  const { timeZone, today } = useMembership();
  const saveStatus = useMinutesSaveStatus(meeting.id);
  const isDraftRejected = useIsMinutesDraftRejected(meeting.id);
  const isThisYear = formatInstant(date, timeZone, 'year') === formatDate(today, 'year');
  const details = [
    formatInstant(date, timeZone, isThisYear ? 'weekday' : 'medium'),
    formatInstant(date, timeZone, 'time'),
    status === 'draft' ? SAVE_STATUS_LABELS[saveStatus] : meeting.location,
  ];
  return (
    <>
      {quorum === null ? (
        <TitleBlock
          title={formatMeetingTitle(meeting, timeZone)}
          subtitle={joinDetails(details)}
          badge={<MeetingStatusBadge meeting={meeting} />}
        />
      ) : (
        <QuorumCard quorum={quorum} />
      )}
      <OfflineBanner savedAtMs={savedAtMs} />
      {meeting.approval && (
        <Banner tone="primary" icon={BadgeCheck} title={describeMinutesApproval(meeting.approval)} />
      )}
      {meeting.isWithdrawn && (
        <Banner
          tone="warning"
          icon={EyeOff}
          title="Hidden until you publish again."
          message={meeting.withdrawnVersions[0]?.reason}
        />
      )}
      <SegmentedControl value={tabName} onChange={onTabChange} options={listTabs(meeting)} />
      <RejectedChangesBanner meetingId={meeting.id} />
      {quorum !== null && (tabName === 'agenda' || tabName === 'minutes') && (
        <Footnote>{joinDetails(details)}</Footnote>
      )}
      {tabName === 'agenda' && (
        <>
          <MeetingNoticeRows meeting={meeting} />
          <AttachmentList attachments={meeting.attachments} />
        </>
      )}
      {isDraftRejected && tabName !== 'minutes' && (
        <Banner
          tone="warning"
          title="Your minutes text isn't saved."
          action={{ label: 'Review', onPress: () => onTabChange('minutes') }}
        />
      )}
    </>
  );
}
