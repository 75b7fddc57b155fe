import {
  formatDate,
  formatEventEnd,
  formatInstant,
  joinDetails,
  type CommunityEvent,
  type EventStatus,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { Badge } from '../../ui';
import { DatedRow } from './DatedRow';

export function EventStatusBadge({ status }: { status: EventStatus }): ReactNode {
  switch (status) {
    case 'scheduled':
      return null;
    case 'draft':
      return <Badge label="Draft" />;
    case 'canceled':
      return <Badge label="Canceled" tone="danger" />;
    case 'ended':
      return <Badge label="Ended" />;
  }
}

interface EventRowProps {
  event: CommunityEvent;
  /** `cardHeader` adds the end time, and leaves the member's answer to the card. */
  variant?: 'summary' | 'cardHeader';
}

function hasStatusBadge({ status }: CommunityEvent): boolean {
  return status === 'draft' || status === 'canceled';
}

/** Returns undefined for the row's default chevron. */
function renderBadge({ event, variant }: EventRowProps): ReactNode {
  if (hasStatusBadge(event)) {
    return <EventStatusBadge status={event.status} />;
  }
  if (variant === 'cardHeader') {
    return null;
  }
  return event.myAnswer === 'yes' ? <Badge label="Going" tone="primary" /> : undefined;
}

export function EventRow({ event, variant = 'summary' }: EventRowProps): ReactNode {
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  const year = formatInstant(event.start, timeZone, 'year');
  const startTime = formatInstant(event.start, timeZone, 'weekdayTime');
  const isEndShown = variant === 'cardHeader' && !hasStatusBadge(event);
  const details = [
    year !== formatDate(today, 'year') && year,
    isEndShown ? `${startTime} to ${formatEventEnd(event, timeZone)}` : startTime,
    event.location,
  ];
  return (
    <DatedRow
      title={event.title}
      subtitle={joinDetails(details)}
      instant={event.start}
      tone={event.status === 'scheduled' ? 'primary' : 'neutral'}
      trailing={renderBadge({ event, variant })}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
