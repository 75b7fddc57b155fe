import { canManageCommunity, endpoints, type EventPeriod } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { OfflineNote } from '../../../components/actions/OnlineButton';
import { ListScreen } from '../../../components/screens/ListScreen';
import { useMembership } from '../../../session/contexts';
import { EmptyState, FilterChips } from '../../../ui';
import { EventCard, EventCardSkeleton } from './EventCard';
import { RSVP_OFFLINE_REASON } from './use-rsvp';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

function NoEvents({ period }: { period: EventPeriod }): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  if (period === 'past') {
    return (
      <EmptyState
        icon={Calendar}
        tone="neutral"
        title="No past events."
        message="Events move here when they end."
      />
    );
  }
  if (!canManageCommunity(membership)) {
    return (
      <EmptyState
        icon={Calendar}
        title="Nothing is planned yet."
        message="Events from your board will show up here."
      />
    );
  }
  return (
    <EmptyState
      icon={Calendar}
      title="Nothing is planned yet."
      message="Plan a get-together and see who's coming."
      action={{ label: 'Plan an event', icon: Plus, onPress: () => navigation.navigate('EventEditor') }}
    />
  );
}

export function EventList({ header }: { header?: ReactNode }): ReactNode {
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const query = useEndpointPages(endpoints.listEvents, { period });
  return (
    <ListScreen
      query={query}
      subject="events"
      layout="cards"
      header={header}
      toolbar={<FilterChips options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />}
      renderSummary={({ items }) =>
        items.some(({ status }) => status === 'scheduled') && <OfflineNote>{RSVP_OFFLINE_REASON}</OfflineNote>
      }
      renderItem={(event) => <EventCard event={event} />}
      emptyState={<NoEvents period={period} />}
      skeleton={
        <>
          <EventCardSkeleton />
          <EventCardSkeleton />
        </>
      }
    />
  );
}
