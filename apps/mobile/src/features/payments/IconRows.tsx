import type { ReactNode } from 'react';
import { IconTile, Row, RowGroup, type IconGlyph } from '../../ui';

export function IconRows({
  rows,
}: {
  rows: { icon: IconGlyph; title: string; subtitle: string }[];
}): ReactNode {
  return (
    <RowGroup>
      {rows.map(({ icon, title, subtitle }) => (
        <Row
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} tone="primary" />}
        />
      ))}
    </RowGroup>
  );
}
