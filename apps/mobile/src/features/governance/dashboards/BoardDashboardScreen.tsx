import {
  endpoints,
  formatCount,
  formatDate,
  formatInstant,
  type BoardDashboard,
  type HeldEmailSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { formatHeldCount, HeldEmailsRow } from '../../../components/details/DeliveryStatus';
import { InviteCard } from '../../../components/people/InviteCard';
import { PasswordOffer } from '../../../components/people/PasswordOffer';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import { useMembership } from '../../../session/contexts';
import {
  HStack,
  IconTile,
  Row,
  RowGroup,
  Section,
  SkeletonBlock,
  SkeletonRows,
  TabHeader,
} from '../../../ui';
import {
  hasCollections,
  hasJoinRequestsOffReportCard,
  hasOpenItems,
  listApplicationsToAnswer,
} from './board-totals';
import { CollectionChart } from './CollectionChart';
import { CreateMenu } from './CreateMenu';
import { DailyReportCard } from './DailyReportCard';
import { OpenRequests } from './OpenRequests';
import { OverdueOwnerships } from './OverdueOwnerships';
import { OwnApplications } from './OwnApplications';
import { OwnUnitAlerts } from './OwnUnitAlerts';
import { SetupChecklist } from './SetupChecklist';
import { StatTiles } from './StatTiles';
import { ViolationSections } from './ViolationSections';

const TILE_HEIGHT = 72;
const CHART_HEIGHT = 196;

/** The shape of the daily report, the three totals and the chart. */
function BoardSkeleton(): ReactNode {
  const tile = <SkeletonBlock width="32%" height={TILE_HEIGHT} />;
  return (
    <>
      <SkeletonRows rowCount={5} />
      <HStack justify="space-between">
        {tile}
        {tile}
        {tile}
      </HStack>
      <SkeletonBlock height={CHART_HEIGHT} />
    </>
  );
}

function JoinRequestsCard({ requestCount }: { requestCount: number }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        title={`${formatCount(requestCount, 'request')} to join`}
        subtitle="Waiting for your approval"
        leading={<IconTile icon={UserPlus} tone="info" />}
        onPress={() => navigation.navigate('JoinRequests')}
      />
    </RowGroup>
  );
}

function describeRelease({ verifiedDailyLimit, exhaustedUntil }: HeldEmailSummary, timeZone: string): string {
  if (exhaustedUntil === null) {
    return 'More are about to go out';
  }
  const releaseTime = formatInstant(exhaustedUntil, timeZone, 'weekdayTime');
  return verifiedDailyLimit === null
    ? `More go out ${releaseTime}, or have the daily limit lifted`
    : `Verify your e-mail address to send more now, or wait until ${releaseTime}`;
}

function HeldEmailsCard({ summary }: { summary: HeldEmailSummary }): ReactNode {
  const { timeZone } = useMembership();
  return (
    <HeldEmailsRow title={formatHeldCount(summary.heldCount)} subtitle={describeRelease(summary, timeZone)} />
  );
}

function NoCollections(): ReactNode {
  return (
    <Section title="Collections">
      <RowGroup>
        <Row
          title="Nothing to chart yet."
          subtitle="Dues and payments will show up here."
          leading={<IconTile icon={ChartColumn} />}
        />
      </RowGroup>
    </Section>
  );
}

function BoardSections({ dashboard }: { dashboard: BoardDashboard }): ReactNode {
  const { setup, joinRequestCount } = dashboard;
  const hasChart = hasCollections(dashboard);
  return (
    <>
      {dashboard.heldEmails && <HeldEmailsCard summary={dashboard.heldEmails} />}
      {setup && !setup.hasOtherMembers && <InviteCard inviteCode={dashboard.inviteCode} />}
      {setup && <SetupChecklist setup={setup} />}
      <DailyReportCard dashboard={dashboard} />
      {hasJoinRequestsOffReportCard(dashboard) && <JoinRequestsCard requestCount={joinRequestCount} />}
      <OwnUnitAlerts {...dashboard} />
      <OwnApplications applications={listApplicationsToAnswer(dashboard)} />
      {(hasChart || hasOpenItems(dashboard)) && <StatTiles dashboard={dashboard} />}
      {hasChart && <CollectionChart collections={dashboard.collections} />}
      <OverdueOwnerships overdue={dashboard.overdue} />
      <OpenRequests dashboard={dashboard} />
      <ViolationSections dashboard={dashboard} />
      {!hasChart && <NoCollections />}
    </>
  );
}

export function BoardDashboardScreen(): ReactNode {
  const { communityName, today } = useMembership();
  const query = useEndpointQuery(endpoints.getBoardDashboard, {});
  const caption = `${communityName} · ${formatDate(query.data?.today ?? today, 'weekday')}`;
  return (
    <QueryScreen
      query={query}
      subject="today's overview"
      header={
        <>
          <TabHeader caption={caption} title="Today" action={<CreateMenu />} />
          <PasswordOffer />
        </>
      }
      skeleton={<BoardSkeleton />}
    >
      {(dashboard) => <BoardSections dashboard={dashboard} />}
    </QueryScreen>
  );
}
