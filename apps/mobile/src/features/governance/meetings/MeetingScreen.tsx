import { endpoints } from '@hoa/contract';
import { useState, type ComponentType, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { hasData } from '../../../api/query-state';
import { QueryFallback } from '../../../components/screens/QueryFallback';
import { useScreenRefresh } from '../../../components/screens/use-screen-refresh';
import type { ScreenProps } from '../../../navigation/stack';
import { HeaderRight, ScrollScreen, sizes, SkeletonBlock, SkeletonRows, spacing } from '../../../ui';
import { AgendaTab } from './AgendaTab';
import { AttendeesTab } from './AttendeesTab';
import { MeetingFooter } from './MeetingFooter';
import { MeetingHeader } from './MeetingHeader';
import { MeetingMenu } from './MeetingMenu';
import { MinutesTab } from './MinutesTab';
import { MotionsTab } from './MotionsTab';
import type { TabName, TabProps } from './tabs';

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
};

export function MeetingScreen({ route }: ScreenProps<'Meeting'>): ReactNode {
  const query = useEndpointQuery(endpoints.getMeeting, { meetingId: route.params.meetingId });
  const refreshControl = useScreenRefresh(query, 'this meeting');
  const [tabName, setTabName] = useState<TabName>('agenda');
  if (!hasData(query)) {
    return (
      <ScrollScreen refreshControl={refreshControl}>
        <QueryFallback query={query} subject="this meeting" skeleton={<MeetingSkeleton />} />
      </ScrollScreen>
    );
  }

  const { data: meeting, savedAtMs } = query;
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
