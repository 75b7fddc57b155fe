import { canManageCommunity, canViewOwnerRecords, formatUnitName } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Folder from 'lucide-react-native/icons/folder';
import Gavel from 'lucide-react-native/icons/gavel';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import Mailbox from 'lucide-react-native/icons/mailbox';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import VoteIcon from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup, ScrollScreen, TabHeader } from '../../../ui';

const DESTINATIONS = {
  MyHome: { title: 'My home', icon: House },
  Notices: { title: 'Notices', icon: Mail },
  Events: { title: 'Events', icon: Calendar },
  Meetings: { title: 'Meetings', icon: NotebookPen },
  Elections: { title: 'Votes', icon: VoteIcon },
  Deadlines: { title: 'Deadlines', icon: CalendarClock },
  Announcements: { title: 'Announcements', icon: Megaphone },
  ToMail: { title: 'To mail', icon: Mailbox },
  Documents: { title: 'Documents', icon: Folder },
  OwnerReports: { title: 'Where dues go', icon: ChartPie },
  Members: { title: 'Members', icon: Users },
  Board: { title: 'Your board', icon: Gavel },
  Activity: { title: 'Activity', icon: ScrollText },
  Community: { title: 'Community', icon: Building2 },
  Settings: { title: 'Settings', icon: Settings },
};

function DestinationRow({
  route,
  subtitle,
}: {
  route: keyof typeof DESTINATIONS;
  subtitle?: string;
}): ReactNode {
  const navigation = useNavigation();
  const { title, icon } = DESTINATIONS[route];
  return (
    <Row
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="primary" />}
      onPress={() => navigation.navigate(route)}
    />
  );
}

function BoardDestinations(): ReactNode {
  const { unit } = useMembership();
  return (
    <>
      <RowGroup>
        <DestinationRow route="MyHome" subtitle={unit ? formatUnitName(unit.label) : 'Link your own unit'} />
      </RowGroup>
      <RowGroup>
        <DestinationRow route="Meetings" subtitle="Agendas, motions and minutes" />
        <DestinationRow route="Elections" subtitle="Ballots, proxies and results" />
        <DestinationRow route="Events" subtitle="What is planned, and who is coming" />
        <DestinationRow route="Deadlines" subtitle="Filings and renewals" />
      </RowGroup>
      <RowGroup>
        <DestinationRow route="Announcements" subtitle="News for every home" />
        <DestinationRow route="ToMail" subtitle="Letters that go on paper" />
        <DestinationRow route="Documents" subtitle="Bylaws, minutes and budgets" />
      </RowGroup>
      <RowGroup>
        <DestinationRow route="Members" subtitle="Owners, tenants and the board" />
        <DestinationRow route="Board" subtitle="Offices and terms" />
        <DestinationRow route="Activity" subtitle="Who changed what, and when" />
        <DestinationRow route="Community" subtitle="Address, due day and bank account" />
      </RowGroup>
    </>
  );
}

function ResidentDestinations(): ReactNode {
  const membership = useMembership();
  const { isTenant, hasAccounting } = membership;
  return (
    <RowGroup>
      <DestinationRow route="Notices" subtitle="Letters about your home" />
      <DestinationRow route="Announcements" subtitle="News from the board" />
      {!isTenant && <DestinationRow route="Elections" subtitle="Ballots, proxies and results" />}
      <DestinationRow
        route="Documents"
        subtitle={isTenant ? 'Rules, forms and maps' : 'Bylaws, minutes and budgets'}
      />
      {hasAccounting && canViewOwnerRecords(membership) && (
        <DestinationRow route="OwnerReports" subtitle="The budget and monthly reports" />
      )}
      <DestinationRow route="Board" subtitle="Who is on it, and how to write" />
    </RowGroup>
  );
}

export function MoreScreen(): ReactNode {
  const membership = useMembership();
  const { communityName } = membership;
  return (
    <ScrollScreen>
      <TabHeader caption={communityName} title="More" />
      {canManageCommunity(membership) ? <BoardDestinations /> : <ResidentDestinations />}
      <RowGroup>
        <DestinationRow route="Settings" subtitle="Account, notifications and homes" />
      </RowGroup>
    </ScrollScreen>
  );
}
