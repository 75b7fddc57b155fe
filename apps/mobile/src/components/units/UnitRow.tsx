import { isShortUnitLabel } from '@hoa/contract';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { IconTile, Row, TextTile, type Tone } from '../../ui';
import { formatOwnerNames } from './unit-text';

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
  const subtitle = detail ? `${names}\n${detail}` : names;
  return (
    <Row leading={<IconTile icon={House} tone={tone} />} title={label} subtitle={subtitle} {...rowProps} />
  );
}
