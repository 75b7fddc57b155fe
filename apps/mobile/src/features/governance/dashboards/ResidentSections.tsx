import type { ResidentDashboard } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Sun from 'lucide-react-native/icons/sun';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useQueuedRequests } from '../../../components/requests/queued-requests';
import { RequestListRow } from '../../../components/requests/RequestListRow';
import { AnnouncementRow } from '../../../components/rows/AnnouncementRow';
import { DocumentRow } from '../../../components/rows/DocumentRow';
import { EventRow } from '../../../components/rows/EventRow';
import { useMembership } from '../../../session/contexts';
import { EmptyState } from '../../../ui';
import { isPaidUp } from './balances';
import { OwnApplications } from './OwnApplications';
import { EMPTY_DASHBOARD_MESSAGE, RowSection } from './RowSection';

export function ResidentSections({ dashboard }: { dashboard: ResidentDashboard }): ReactNode {
  const { balances, unreadLetters, openRequests, announcements, events, documents } = dashboard;
  const navigation = useNavigation();
  const requests = [...useQueuedRequests(openRequests), ...openRequests];
  const { unit } = useMembership();
  const hasUnit = unit !== undefined;
  // A tenant's Home starts with a card for a new request.
  const hasRequestCard = unit?.residentType === 'tenant';
  const hasRows = [
    dashboard.pendingBallots,
    unreadLetters,
    dashboard.ownViolations,
    requests,
    announcements,
    events,
    documents,
  ].some((rows) => rows.length > 0);
  const openNewRequest = (): void => navigation.navigate('NewRequest');

  if (hasUnit && isPaidUp(balances) && !hasRows && dashboard.openApplications.length === 0) {
    const reportAction = { label: 'Report a problem', icon: Wrench, onPress: openNewRequest };
    return (
      <EmptyState
        icon={Sun}
        title={EMPTY_DASHBOARD_MESSAGE}
        message="Requests, notices and events will show up here."
        action={hasRequestCard ? undefined : reportAction}
      />
    );
  }
  return (
    <>
      <OwnApplications applications={dashboard.openApplications} />
      {hasUnit && (
        <RowSection
          title="Your requests"
          action={hasRequestCard ? undefined : { label: 'New request', onPress: openNewRequest }}
          emptyMessage={hasRequestCard ? undefined : 'You have no open requests.'}
        >
          {requests.map((request) => (
            <RequestListRow key={request.id} request={request} />
          ))}
        </RowSection>
      )}
      <RowSection
        title="Coming up"
        action={{ label: 'See all', onPress: () => navigation.navigate('Tabs', { screen: 'EventsTab' }) }}
      >
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowSection>
      <RowSection
        title="Announcements"
        action={{ label: 'See all', onPress: () => navigation.navigate('Announcements') }}
      >
        {announcements.map((announcement) => (
          <AnnouncementRow key={announcement.id} announcement={announcement} />
        ))}
      </RowSection>
      <RowSection
        title="Recent documents"
        action={{ label: 'See all', onPress: () => navigation.navigate('Documents') }}
      >
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      </RowSection>
    </>
  );
}
