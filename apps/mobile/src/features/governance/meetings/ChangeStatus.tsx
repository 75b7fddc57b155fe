import { formatCount } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getTargetId, isMeetingChange, isRejected, type MeetingChange } from '../../../outbox/items';
import { useMinutesSaveStatus } from '../../../outbox/minutes-drafts';
import { useOutboxItems, useUnsentItems } from '../../../outbox/use-outbox';
import { Badge, Banner, spacing, useSetToast } from '../../../ui';

/** Returns the rejected changes of the meeting with `meetingId` or, without it, of every meeting. */
export function useRejectedChanges(meetingId?: string): MeetingChange[] {
  return useOutboxItems()
    .filter(isMeetingChange)
    .filter((change) => isRejected(change) && (meetingId === undefined || change.recordId === meetingId));
}

/** It renders nothing without rejected changes. */
export function RejectedChangesBanner({ meetingId }: { meetingId?: string }): ReactNode {
  const navigation = useNavigation();
  const setToast = useSetToast();
  const changeCount = useRejectedChanges(meetingId).length;
  if (changeCount === 0) {
    return null;
  }

  function openChanges(): void {
    // The rejection's toast offers the same screen.
    setToast(null);
    navigation.navigate('UnsavedChanges');
  }

  return (
    <Banner
      tone="warning"
      title={`${formatCount(changeCount, "change isn't", "changes aren't")} saved.`}
      action={{ label: 'Review', onPress: openChanges }}
    />
  );
}

/** Marks the row of a motion or agenda item that waits on this phone. It renders nothing during an ordinary save. */
export function ChangeStatus({ meetingId, targetId }: { meetingId: string; targetId: string }): ReactNode {
  const saveStatus = useMinutesSaveStatus(meetingId);
  const changes = useUnsentItems(meetingId).filter(
    (item) => isMeetingChange(item) && getTargetId(item) === targetId,
  );
  if (changes.length === 0 || saveStatus === 'saving') {
    return null;
  }
  return (
    <View style={styles.badge}>
      {changes.some(isRejected) ? (
        <Badge label="Not saved" tone="danger" />
      ) : (
        <Badge label="Not sent yet" icon={Clock} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start', paddingTop: spacing.xs } });
