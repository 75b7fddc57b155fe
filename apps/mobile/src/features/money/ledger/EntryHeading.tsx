import {
  countDaysOverdue,
  formatCents,
  formatCount,
  formatRecentDate,
  formatUnitName,
  getReversalLabel,
  type CalendarDate,
  type LedgerEntry,
  type LedgerEntryDetail,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getOverdueTone } from '../../../components/units/UnitBalance';
import { useMembership } from '../../../session/contexts';
import { Badge, DisplayText, spacing, Text, VStack, type BadgeProps } from '../../../ui';
import { getReversalTone } from './entry-appearance';

function getStatusBadge(entry: LedgerEntry, today: CalendarDate): BadgeProps | undefined {
  if (entry.status === 'void') {
    return { label: 'Void' };
  }
  const reversalLabel = getReversalLabel(entry);
  if (reversalLabel !== null) {
    return { label: reversalLabel, tone: getReversalTone(entry) };
  }
  if (entry.dueDate === null) {
    return undefined;
  }
  if (entry.status === 'paid') {
    return { label: 'Paid', tone: 'primary' };
  }
  const daysOverdue = countDaysOverdue(entry, today);
  return daysOverdue > 0
    ? { label: `${formatCount(daysOverdue, 'day')} overdue`, tone: getOverdueTone(daysOverdue) }
    : { label: `Due ${formatRecentDate(entry.dueDate, today)}`, tone: 'info' };
}

export function EntryHeading({ entry }: { entry: LedgerEntryDetail }): ReactNode {
  const badge = getStatusBadge(entry, useMembership().today);
  return (
    <VStack gap="xs" style={styles.heading}>
      <Text role="heading" variant="heading" align="center">
        {entry.title}
      </Text>
      <DisplayText align="center" color={entry.status === 'void' ? 'textMuted' : 'text'}>
        {formatCents(entry.amountCents)}
      </DisplayText>
      <VStack gap="sm" align="center">
        <Text color="textMuted" align="center">
          {formatUnitName(entry.unitLabel)}
        </Text>
        {badge && <Badge {...badge} />}
      </VStack>
    </VStack>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
