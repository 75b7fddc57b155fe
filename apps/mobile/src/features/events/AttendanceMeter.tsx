import { formatNumber, type CommunityEvent } from '@hoa/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { HStack, Icon, ProgressBar, sizes, Text, VStack } from '../../ui';

export function describeAttendance({ status, attendeeCount, capacity }: CommunityEvent): string {
  const count = formatNumber(attendeeCount);
  if (status === 'ended' || status === 'canceled') {
    return attendeeCount === 0 ? 'Nobody signed up' : `${count} signed up`;
  }
  if (capacity !== null) {
    return `${count} of ${formatNumber(capacity)} going`;
  }
  return attendeeCount === 0 ? 'Nobody has signed up yet' : `${count} going`;
}

export function AttendanceMeter({ event }: { event: CommunityEvent }): ReactNode {
  return (
    <HStack gap="sm">
      <Icon glyph={Users} size={sizes.smallIcon} />
      <Text variant="caption" color="textMuted" isTabular>
        {describeAttendance(event)}
      </Text>
      {event.status === 'scheduled' && event.capacity !== null && (
        <VStack flex={1}>
          <ProgressBar label="Spots taken" fraction={event.attendeeCount / event.capacity} />
        </VStack>
      )}
    </HStack>
  );
}
