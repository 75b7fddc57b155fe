import type { ReactNode } from 'react';
import { SkeletonBlock, SkeletonRows } from '../../ui';

const SUMMARY_HEIGHTS = { chart: 200, total: 104 };

export function ReportSkeleton({ summary = 'chart' }: { summary?: keyof typeof SUMMARY_HEIGHTS }): ReactNode {
  return (
    <>
      <SkeletonBlock height={SUMMARY_HEIGHTS[summary]} />
      <SkeletonRows />
    </>
  );
}
