import type { CommunityEvent } from '@hoa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EventRow } from '../../../components/rows/EventRow';
import { Card, createThemedStyles, HStack, radii, sizes, SkeletonBlock, spacing, VStack } from '../../../ui';
import { AttendanceMeter } from './AttendanceMeter';
import { RsvpButtons } from './RsvpButtons';

export function EventCardSkeleton(): ReactNode {
  return (
    <Card>
      <VStack gap="md">
        <HStack gap="md">
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} radius="tile" />
          <VStack gap="sm" flex={1}>
            <SkeletonBlock width="55%" height={spacing.lg} />
            <SkeletonBlock width="80%" height={spacing.md} />
          </VStack>
        </HStack>
        <SkeletonBlock width="40%" height={spacing.lg} />
        <SkeletonBlock height={sizes.control} radius="control" />
      </VStack>
    </Card>
  );
}

export function EventCard({ event }: { event: CommunityEvent }): ReactNode {
  const styles = useStyles();
  const isScheduled = event.status === 'scheduled';
  return (
    <View style={styles.card}>
      <EventRow event={event} variant="cardHeader" />
      {(isScheduled || event.status === 'ended') && (
        <VStack gap="md" style={styles.attendance}>
          <AttendanceMeter event={event} />
          {/* The list recycles cards, and the key keeps an answer in progress with its own event. */}
          {isScheduled && <RsvpButtons key={event.id} event={event} />}
        </VStack>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.xs, borderRadius: radii.card, backgroundColor: colors.surface },
  attendance: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
