import { formatCents, formatCount, type Unit } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Badge, RowValue, type Tone } from '../ui';

const SERIOUSLY_OVERDUE_DAYS = 31;

export function getOverdueTone(daysOverdue: number): Tone {
  if (daysOverdue >= SERIOUSLY_OVERDUE_DAYS) {
    return 'danger';
  }
  return daysOverdue > 0 ? 'warning' : 'neutral';
}

/** The trailing part of a unit's row. */
export function UnitBalance({
  balanceCents,
  daysOverdue,
}: Pick<Unit, 'balanceCents' | 'daysOverdue'>): ReactNode {
  if (balanceCents === 0) {
    return <Badge label="Paid up" tone="primary" />;
  }
  if (balanceCents < 0) {
    return <RowValue value={formatCents(-balanceCents)} caption="credit" color="primary" />;
  }
  return (
    <RowValue
      value={formatCents(balanceCents)}
      caption={daysOverdue > 0 ? `${formatCount(daysOverdue, 'day')} late` : 'not late'}
      color={getOverdueTone(daysOverdue) === 'danger' ? 'danger' : 'text'}
    />
  );
}
