import { formatCents, formatCount, isShortUnitLabel, joinDetails } from '@hoa/contract';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { Badge, IconTile, Row, RowValue, TextTile, type Tone } from '../ui';
import { formatOwnerNames } from './unit-text';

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
}: {
  balanceCents: number;
  daysOverdue: number;
}): ReactNode {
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

interface UnitRowProps {
  label: string;
  ownerNames: string[];
  detail?: string;
  tone?: Tone;
  trailing?: ReactNode;
  onPress?: () => void;
}

/** A short `label` goes in the tile. A longer one becomes the title, beside a house icon. */
export function UnitRow({ label, ownerNames, detail, tone, ...rowProps }: UnitRowProps): ReactNode {
  const names = formatOwnerNames(ownerNames);
  if (isShortUnitLabel(label)) {
    return (
      <Row leading={<TextTile text={label} tone={tone} />} title={names} subtitle={detail} {...rowProps} />
    );
  }
  const subtitle = joinDetails([names, detail]);
  return (
    <Row leading={<IconTile icon={House} tone={tone} />} title={label} subtitle={subtitle} {...rowProps} />
  );
}
