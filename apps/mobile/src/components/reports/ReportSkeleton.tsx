import type { ReactNode } from 'react';
import { SkeletonBlock, SkeletonRows } from '../../ui';

const SUMMARY_HEIGHT = 200;

export function ReportSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={SUMMARY_HEIGHT} />
      <SkeletonRows />
    </>
  );
}
