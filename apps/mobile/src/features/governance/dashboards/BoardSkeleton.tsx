import type { ReactNode } from 'react';
import { HStack, SkeletonBlock, SkeletonRows } from '../../../ui';

const TILE_HEIGHT = 72;
const CHART_HEIGHT = 196;

/** The shape of the daily report, the three totals and the chart. */
export function BoardSkeleton(): ReactNode {
  const tile = <SkeletonBlock width="32%" height={TILE_HEIGHT} />;
  return (
    <>
      <SkeletonRows rowCount={5} />
      <HStack justify="space-between">
        {tile}
        {tile}
        {tile}
      </HStack>
      <SkeletonBlock height={CHART_HEIGHT} />
    </>
  );
}
