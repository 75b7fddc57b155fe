import {
  countDaysOverdue,
  formatCount,
  formatRecentDate,
  formatUnitName,
  getReversalLabel,
  type CalendarDate,
  type LedgerEntry,
  type LedgerEntryDetail,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { AmountHeading } from '../../../components/details/AmountHeading';
import { getOverdueTone } from '../../../components/units/UnitBalance';
import { useMembership } from '../../../session/contexts';
import type { BadgeProps } from '../../../ui';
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
  const { today } = useMembership();
  return (
    <AmountHeading
      title={entry.title}
      amountCents={entry.amountCents}
      subtitle={formatUnitName(entry.unitLabel)}
      isVoid={entry.status === 'void'}
      badge={getStatusBadge(entry, today)}
    />
  );
}
