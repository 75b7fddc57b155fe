import { formatNumber } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { IconTile, Row, RowGroup, Section, type Action } from '../../../ui';

export const EMPTY_DASHBOARD_MESSAGE = 'Nothing needs your attention.';

/** Returns the action of a section that shows `items` out of `count` records, unless it shows them all. */
export function buildSeeAllAction(
  { count, items }: { count: number; items: unknown[] },
  onPress: () => void,
): Action | undefined {
  return count > items.length ? { label: `See all ${formatNumber(count)}`, onPress } : undefined;
}

interface RowSectionProps {
  title: string;
  action?: Action;
  /** Without it, a section that has no rows is hidden. */
  emptyMessage?: string;
  children: ReactElement[];
}

export function RowSection({ children: rows, emptyMessage, ...headerProps }: RowSectionProps): ReactNode {
  const emptyRow = emptyMessage !== undefined && (
    <Row leading={<IconTile icon={CircleCheck} tone="primary" />} title={emptyMessage} />
  );
  const content = rows.length > 0 ? rows : emptyRow;
  if (!content) {
    return null;
  }
  return (
    <Section {...headerProps}>
      <RowGroup>{content}</RowGroup>
    </Section>
  );
}
