import { formatDate, formatEventEnd, formatInstant, joinDetails, type CommunityEvent } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useMembership } from '../session/contexts';
import { Badge, Icon, Row } from '../ui';
import { DateTile } from './DateTile';
import { EventStatusBadge } from './EventStatusBadge';

interface EventRowProps {
  event: CommunityEvent;
  /** `cardHeader` adds the end time, and leaves the member's answer to the card. */
  variant?: 'summary' | 'cardHeader';
}

function hasStatusBadge({ status }: CommunityEvent): boolean {
  return status === 'draft' || status === 'canceled';
}

function StatusIndicator({ event, variant }: EventRowProps): ReactNode {
  if (hasStatusBadge(event)) {
    return <EventStatusBadge status={event.status} />;
  }
  if (variant === 'cardHeader') {
    return null;
  }
  return event.myAnswer === 'yes' ? <Badge label="Going" tone="primary" /> : <Icon glyph={ChevronRight} />;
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
    <Row
      title={event.title}
      subtitle={joinDetails(details)}
      leading={<DateTile instant={event.start} tone={event.status === 'scheduled' ? 'primary' : 'neutral'} />}
      trailing={<StatusIndicator event={event} variant={variant} />}
      onPress={() => navigation.navigate('Event', { eventId: event.id })}
    />
  );
}
