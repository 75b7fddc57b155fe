import type { ReactNode } from 'react';
import { IconTile, Row, RowGroup, type MenuAction } from '../../ui';

/** The actions at the end of a detail screen. It renders nothing without any. */
export function ActionList({ actions }: { actions: MenuAction[] }): ReactNode {
  if (actions.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <Row
          key={label}
          leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />}
          title={label}
          titleColor={isDestructive ? 'danger' : 'text'}
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}
