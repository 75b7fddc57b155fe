import {
  countDaysBetween,
  formatCents,
  formatCount,
  formatRecentDate,
  type CalendarDate,
  type OpenCharge,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { RowValue, SelectionRow, Text } from '../../ui';

interface OpenChargeRowProps {
  charge: OpenCharge;
  today: CalendarDate;
  isSelected: boolean;
  onPress: () => void;
}

function renderSubtitle({ type, memo, dueDate }: OpenCharge, today: CalendarDate): ReactNode {
  if (type === 'late_fee' && memo !== '') {
    return memo;
  }
  const daysOverdue = countDaysBetween(dueDate, today);
  if (daysOverdue > 0) {
    return (
      <Text variant="caption" weight="semibold" color="danger">
        {formatCount(daysOverdue, 'day')} overdue
      </Text>
    );
  }
  return daysOverdue === 0 ? 'Due today' : `Due ${formatRecentDate(dueDate, today)}`;
}

export function OpenChargeRow({ charge, today, ...selectionProps }: OpenChargeRowProps): ReactNode {
  const isPartlyPaid = charge.outstandingCents < charge.amountCents;
  const caption = isPartlyPaid ? `left of ${formatCents(charge.amountCents)}` : undefined;
  return (
    <SelectionRow
      role="checkbox"
      title={charge.title}
      subtitle={renderSubtitle(charge, today)}
      trailing={<RowValue value={formatCents(charge.outstandingCents)} caption={caption} />}
      {...selectionProps}
    />
  );
}
