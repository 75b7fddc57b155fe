import {
  canViewBoardRecords,
  formatEventEnd,
  formatInstant,
  toTimeOfDay,
  type CommunityEvent,
  type Instant,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { IconTile, Row, RowGroup } from '../../../ui';
import { describeAttendance, describeRemainingCapacity } from './attendance-text';

function isDeviceInTimeZone(instant: Instant, timeZone: string): boolean {
  return toTimeOfDay(new Date(instant)) === formatInstant(instant, timeZone, 'timeOfDay');
}

export function EventDetails({ event }: { event: CommunityEvent }): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const { timeZone } = membership;
  const tone = event.status === 'scheduled' ? 'primary' : 'neutral';
  const times = `${formatInstant(event.start, timeZone, 'time')} to ${formatEventEnd(event, timeZone)}`;
  const openRsvps = (): void => navigation.navigate('EventRsvps', { eventId: event.id });
  return (
    <RowGroup>
      <Row
        title={formatInstant(event.start, timeZone, 'full')}
        subtitle={isDeviceInTimeZone(event.start, timeZone) ? times : `${times}, community time`}
        leading={<IconTile icon={Clock} tone={tone} />}
      />
      {event.location !== '' && (
        <Row title={event.location} leading={<IconTile icon={MapPin} tone={tone} />} />
      )}
      <Row
        title={describeAttendance(event)}
        subtitle={describeRemainingCapacity(event)}
        leading={<IconTile icon={Users} tone={tone} />}
        onPress={canViewBoardRecords(membership) && event.published ? openRsvps : undefined}
      />
    </RowGroup>
  );
}
