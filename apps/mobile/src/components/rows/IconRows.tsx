import type { ReactNode } from 'react';
import { IconTile, Row, RowGroup, type IconGlyph, type Tone } from '../../ui';

export interface IconRow {
  icon: IconGlyph;
  title: string;
  subtitle: string;
}

interface IconRowsProps {
  rows: IconRow[];
  tone?: Tone;
}

/** A group of explanatory rows, which cannot be pressed. */
export function IconRows({ rows, tone = 'primary' }: IconRowsProps): ReactNode {
  return (
    <RowGroup>
      {rows.map(({ icon, title, subtitle }) => (
        <Row key={title} title={title} subtitle={subtitle} leading={<IconTile icon={icon} tone={tone} />} />
      ))}
    </RowGroup>
  );
}
