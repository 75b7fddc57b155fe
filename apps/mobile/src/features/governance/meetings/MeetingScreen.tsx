import { formatMeetingTitle, getCalendarDate } from '@hoa/contract';
import { useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';
import { hasData } from '../../../api/query-state';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { useScreenRefresh } from '../../../components/screens/use-screen-refresh';
import type { ScreenProps } from '../../../navigation/stack';
import { useMembership } from '../../../session/contexts';
import { HeaderRight, ScrollScreen, sizes, SkeletonBlock, SkeletonRows, spacing } from '../../../ui';
import { AgendaTab } from './AgendaTab';
import { AttendeesTab } from './AttendeesTab';
import { CheckInTab } from './CheckInTab';
import { MeetingFooter } from './MeetingFooter';
import { MeetingHeader } from './MeetingHeader';
import { MeetingMenu } from './MeetingMenu';
import { MinutesTab } from './MinutesTab';
import { MotionsTab } from './MotionsTab';
import { getTabName, type TabName, type TabProps } from './tabs';
import { useMeeting } from './use-meeting';
import { useRosterPrefetch } from './use-roster';
import { VotesTab } from './VotesTab';

function MeetingSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="60%" height={spacing.xxl} />
      <SkeletonBlock width="70%" height={spacing.lg} />
      <SkeletonBlock height={sizes.control} radius="control" />
      <SkeletonBlock width="30%" height={spacing.xl} />
      <SkeletonRows />
    </>
  );
}

const TAB_COMPONENTS: Record<TabName, ComponentType<TabProps>> = {
  agenda: AgendaTab,
  minutes: MinutesTab,
  motions: MotionsTab,
  attendees: AttendeesTab,
  checkIn: CheckInTab,
  votes: VotesTab,
};

export function MeetingScreen({ navigation, route }: ScreenProps<'Meeting'>): ReactNode {
  const query = useMeeting(route.params.meetingId);
  useRosterPrefetch(query.data);
  const refreshControl = useScreenRefresh(query, 'this meeting');
  const { timeZone, today } = useMembership();
  const [selectedTabName, setTabName] = useState<TabName>();
  // The quorum takes the place of the title block.
  const title = query.data?.quorum ? formatMeetingTitle(query.data, timeZone) : 'Meeting';
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  if (!hasData(query)) {
    return (
      <ScrollScreen refreshControl={refreshControl}>
        <QueryFallback query={query} subject="this meeting" skeleton={<MeetingSkeleton />} />
      </ScrollScreen>
    );
  }

  const { data: meeting, savedAtMs } = query;
  const tabName = getTabName(meeting, selectedTabName, getCalendarDate(meeting.date, timeZone) === today);
  const Tab = TAB_COMPONENTS[tabName];
  const header = (
    <MeetingHeader meeting={meeting} savedAtMs={savedAtMs} tabName={tabName} onTabChange={setTabName} />
  );
  return (
    <>
      <HeaderRight>
        <MeetingMenu meeting={meeting} />
      </HeaderRight>
      <Tab
        meeting={meeting}
        layout={{ header, footer: <MeetingFooter meeting={meeting} />, refreshControl }}
      />
    </>
  );
}
