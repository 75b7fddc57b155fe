import type { CommunityEvent } from '@hoa/contract';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { HStack, Icon, ProgressBar, sizes, Text, VStack } from '../../../ui';
import { describeAttendance } from './attendance-text';

/** The bar moves to its own line when the text leaves it less than this. */
const MIN_BAR_WIDTH = 64;

export function AttendanceMeter({ event }: { event: CommunityEvent }): ReactNode {
  return (
    <HStack gap="sm" canWrap>
      <HStack gap="sm" style={{ maxWidth: '100%' }}>
        <Icon glyph={Users} size={sizes.smallIcon} />
        <Text variant="caption" color="textMuted" isTabular>
          {describeAttendance(event)}
        </Text>
      </HStack>
      {event.status === 'scheduled' && event.capacity !== null && (
        <VStack flex={1} style={{ minWidth: MIN_BAR_WIDTH }}>
          <ProgressBar label="Spots taken" fraction={event.attendeeCount / event.capacity} />
        </VStack>
      )}
    </HStack>
  );
}
