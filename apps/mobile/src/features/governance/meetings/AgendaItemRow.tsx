import type { AgendaItem, AgendaItemKind, Meeting } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquare from 'lucide-react-native/icons/message-square';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  HStack,
  IconButton,
  IconTile,
  Row,
  spacing,
  Text,
  type IconGlyph,
  type Tone,
} from '../../../ui';
import { ChangeStatus } from './ChangeStatus';

const TILES: Record<AgendaItemKind, { icon: IconGlyph; tone: Tone }> = {
  previous_minutes: { icon: BadgeCheck, tone: 'primary' },
  treasurer_report: { icon: FileText, tone: 'primary' },
  request: { icon: Wrench, tone: 'info' },
  application: { icon: PencilRuler, tone: 'info' },
  event: { icon: CalendarIcon, tone: 'primary' },
  violation: { icon: Flag, tone: 'danger' },
  overdue_account: { icon: Wallet, tone: 'warning' },
  deadline: { icon: CalendarClock, tone: 'warning' },
  custom: { icon: MessageSquare, tone: 'neutral' },
};

/** Returns a function that opens the record of `item`, or undefined when it has none. */
function useRecordOpener({ kind, refId, ownershipId }: AgendaItem): (() => void) | undefined {
  const navigation = useNavigation();
  if (kind === 'custom' || refId === null) {
    return undefined;
  }
  switch (kind) {
    case 'previous_minutes':
      return () => navigation.dispatch(StackActions.push('Meeting', { meetingId: refId }));
    case 'deadline':
      return () => navigation.navigate('Deadline', { deadlineId: refId });
    case 'treasurer_report':
      return () => navigation.navigate('ClosedMonth', { closedMonthId: refId });
    case 'request':
      return () => navigation.navigate('Request', { requestId: refId });
    case 'application':
      return () => navigation.navigate('Application', { applicationId: refId });
    case 'event':
      return () => navigation.navigate('Event', { eventId: refId });
    case 'violation':
      return () => navigation.navigate('Violation', { violationId: refId });
    case 'overdue_account':
      return () =>
        navigation.navigate('DebtCollection', { unitId: refId, ownershipId: ownershipId ?? undefined });
  }
}

export function needsApprovalMotion({ motions }: Meeting, { kind, refId }: AgendaItem): boolean {
  return kind === 'previous_minutes' && !motions.some(({ minutesMeetingId }) => minutesMeetingId === refId);
}

export function AgendaItemRow({ meeting, item }: { meeting: Meeting; item: AgendaItem }): ReactNode {
  const meetingId = meeting.id;
  const navigation = useNavigation();
  const openRecord = useRecordOpener(item);
  const openEditor = (): void => navigation.navigate('AgendaItemEditor', { meetingId, item });
  const rowProps = {
    title: item.summary,
    subtitle: item.detail,
    leading: <IconTile {...TILES[item.kind]} />,
    children: (
      <>
        {item.note !== '' && (
          <Text variant="caption" style={styles.note}>
            {item.note}
          </Text>
        )}
        <ChangeStatus meetingId={meetingId} targetId={item.id} />
      </>
    ),
  };
  if (meeting.status === 'published') {
    return <Row {...rowProps} onPress={openRecord} />;
  }
  // The buttons are the row's siblings: a screen reader cannot reach a button inside another.
  return (
    <>
      <HStack style={styles.container}>
        <View style={styles.row}>
          <Row {...rowProps} trailing={null} onPress={openRecord ?? openEditor} />
        </View>
        <IconButton icon={SquarePen} label={`Note on ${item.summary}`} variant="muted" onPress={openEditor} />
      </HStack>
      {needsApprovalMotion(meeting, item) && (
        <View style={styles.voteButton}>
          <Button
            label="Record the vote"
            variant="secondary"
            shape="pill"
            onPress={() => navigation.navigate('MotionEditor', { meetingId, approvalItem: item })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { paddingRight: spacing.xs },
  row: { flex: 1, marginRight: -spacing.lg },
  note: { paddingTop: spacing.xs },
  voteButton: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
