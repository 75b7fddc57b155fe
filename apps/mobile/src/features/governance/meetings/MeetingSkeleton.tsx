import type { ReactNode } from 'react';
import { sizes, SkeletonBlock, SkeletonRows, spacing } from '../../../ui';

export function MeetingSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="60%" height={spacing.xxl} />
      <SkeletonBlock width="70%" height={spacing.lg} />
      <SkeletonBlock height={sizes.control} radius="control" />
      <SkeletonBlock width="30%" height={spacing.xl} />
      <SkeletonRows />
    </>
  );
}
