import type { CommunityEvent } from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EventRow } from '../../components/EventRow';
import { Card, spacing, VStack } from '../../ui';
import { AttendanceMeter } from './AttendanceMeter';
import { RsvpButtons } from './RsvpButtons';

export function EventCard({ event }: { event: CommunityEvent }): ReactNode {
  const isScheduled = event.status === 'scheduled';
  return (
    <Card style={styles.card}>
      <EventRow event={event} variant="cardHeader" />
      {(isScheduled || event.status === 'ended') && (
        <VStack gap="md" style={styles.attendance}>
          <AttendanceMeter event={event} />
          {/* The list recycles cards, and the key keeps an answer in progress with its own event. */}
          {isScheduled && <RsvpButtons key={event.id} event={event} />}
        </VStack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  attendance: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
