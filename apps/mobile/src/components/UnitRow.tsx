import { formatCents, formatCount, formatNames, isShortUnitLabel } from '@hoa/contract';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { Badge, IconTile, Row, RowValue, TextTile, type Tone } from '../ui';

const SERIOUSLY_OVERDUE_DAYS = 31;

/** Shortens a couple with one surname to "Tom and Ana Ortiz". */
export function formatOwnerNames(ownerNames: string[]): string {
  const [firstOwner = [], secondOwner = []] = ownerNames.map((name) => name.split(' '));
  const isCouple = ownerNames.length === 2 && firstOwner.length === 2 && secondOwner.length === 2;
  if (isCouple && firstOwner[1] === secondOwner[1]) {
    return `${firstOwner[0]} and ${ownerNames[1]}`;
  }
  return formatNames(ownerNames) || 'No owner listed';
}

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
  const subtitle = [names, detail].filter(Boolean).join(' · ');
  return (
    <Row leading={<IconTile icon={House} tone={tone} />} title={label} subtitle={subtitle} {...rowProps} />
  );
}
