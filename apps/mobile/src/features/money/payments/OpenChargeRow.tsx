import {
  countDaysOverdue,
  formatCents,
  formatCount,
  formatRecentDate,
  type CalendarDate,
  type PayableCharge,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { RowValue, SelectionRow, Text } from '../../../ui';

interface OpenChargeRowProps {
  charge: PayableCharge;
  today: CalendarDate;
  isSelected: boolean;
  onPress: () => void;
}

function renderSubtitle(charge: PayableCharge, today: CalendarDate): ReactNode {
  const { type, memo, dueDate } = charge;
  if (type === 'late_fee' && memo !== '') {
    return memo;
  }
  const daysOverdue = countDaysOverdue(charge, today);
  if (daysOverdue > 0) {
    return (
      <Text variant="caption" weight="semibold" color="danger">
        {formatCount(daysOverdue, 'day')} overdue
      </Text>
    );
  }
  return dueDate === today ? 'Due today' : `Due ${formatRecentDate(dueDate, today)}`;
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
