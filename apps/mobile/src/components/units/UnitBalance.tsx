import { formatCents, formatCount, formatRecentDate, type BalanceStatus } from '@hoa/contract';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { Badge, RowValue, type Tone } from '../../ui';

const DELINQUENCY_THRESHOLD_DAYS = 31;

export function getOverdueTone(daysOverdue: number): Tone {
  if (daysOverdue >= DELINQUENCY_THRESHOLD_DAYS) {
    return 'danger';
  }
  return daysOverdue > 0 ? 'warning' : 'neutral';
}

export function OverdueAmount({
  overdueCents,
  daysOverdue,
}: Pick<BalanceStatus, 'overdueCents' | 'daysOverdue'>): ReactNode {
  return (
    <RowValue
      value={formatCents(overdueCents)}
      caption={`${formatCount(daysOverdue, 'day')} late`}
      color={getOverdueTone(daysOverdue) === 'danger' ? 'danger' : 'text'}
    />
  );
}

/** Names the whole balance when `UnitBalance` shows only the part of it that is overdue. */
export function describeWholeBalance({ balanceCents, overdueCents }: BalanceStatus): string | undefined {
  return overdueCents > 0 && overdueCents < balanceCents ? `${formatCents(balanceCents)} in all` : undefined;
}

/** The trailing part of a unit's row. */
export function UnitBalance({
  status,
}: {
  status: BalanceStatus & { processingPaymentCents?: number };
}): ReactNode {
  const { today } = useMembership();
  const { balanceCents, overdueCents, daysOverdue, earliestDueDate, processingPaymentCents = 0 } = status;
  if (balanceCents === 0) {
    return <Badge label="Paid up" tone="primary" />;
  }
  if (balanceCents < 0) {
    return <RowValue value={formatCents(-balanceCents)} caption="credit" color="primary" />;
  }
  if (balanceCents <= processingPaymentCents) {
    return <RowValue value={formatCents(balanceCents)} caption="Processing" />;
  }
  if (overdueCents > 0) {
    return <OverdueAmount overdueCents={overdueCents} daysOverdue={daysOverdue} />;
  }
  const caption = earliestDueDate === null ? undefined : `Due ${formatRecentDate(earliestDueDate, today)}`;
  return <RowValue value={formatCents(balanceCents)} caption={caption} />;
}
