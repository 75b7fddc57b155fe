import { formatDate, formatInstant, formatMeetingTitle, joinDetails, type Meeting } from '@hoa/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { OfflineBanner } from '../../../components/screens/OfflineBanner';
import { useMinutesSaveStatus, type SaveStatus } from '../../../outbox/minutes-drafts';
import { useMembership } from '../../../session/contexts';
import { Banner, SegmentedControl, TitleBlock } from '../../../ui';
import { MeetingStatusBadge } from './MeetingRow';
import type { TabName } from './tabs';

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
  const { date, status, motions, attendees } = meeting;
  const { timeZone, today } = useMembership();
  const saveStatus = useMinutesSaveStatus(meeting.id);
  const isThisYear = formatInstant(date, timeZone, 'year') === formatDate(today, 'year');
  const details = [
    formatInstant(date, timeZone, isThisYear ? 'weekday' : 'medium'),
    formatInstant(date, timeZone, 'time'),
    status === 'draft' ? SAVE_STATUS_LABELS[saveStatus] : meeting.location,
  ];
  return (
    <>
      <TitleBlock
        title={formatMeetingTitle(meeting, timeZone)}
        subtitle={joinDetails(details)}
        badge={<MeetingStatusBadge meeting={meeting} />}
      />
      <OfflineBanner savedAtMs={savedAtMs} />
      {meeting.isWithdrawn && (
        <Banner
          tone="warning"
          icon={EyeOff}
          title="Hidden until you publish again."
          message={meeting.withdrawnVersions[0]?.reason}
        />
      )}
      <SegmentedControl
        value={tabName}
        onChange={onTabChange}
        options={[
          { value: 'agenda', label: 'Agenda' },
          { value: 'minutes', label: 'Minutes' },
          { value: 'motions', label: 'Motions', count: motions.length || undefined },
          { value: 'attendees', label: 'Present', count: attendees.length || undefined },
        ]}
      />
      {saveStatus === 'rejected' && tabName !== 'minutes' && (
        <Banner
          tone="warning"
          title="Your minutes text isn't saved."
          action={{ label: 'Review', onPress: () => onTabChange('minutes') }}
        />
      )}
    </>
  );
}
