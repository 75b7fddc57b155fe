import { formatNumber } from '@hoa/contract';
import type { Action } from '../../../ui';

/** Returns the action of a section that shows `items` out of `count` records, unless it shows them all. */
export function buildSeeAllAction(
  { count, items }: { count: number; items: unknown[] },
  onPress: () => void,
): Action | undefined {
  return count > items.length ? { label: `See all ${formatNumber(count)}`, onPress } : undefined;
}
