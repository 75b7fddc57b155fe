import type { ReactNode } from 'react';
import { sizes, SkeletonBlock, SkeletonRows, spacing, VStack } from '../../../ui';

/** The shape of a centered amount above rows. */
export function PaySkeleton(): ReactNode {
  return (
    <>
      <VStack gap="sm" align="center" style={{ paddingVertical: spacing.xxl }}>
        <SkeletonBlock width="40%" height={spacing.lg} />
        <SkeletonBlock width="55%" height={sizes.control} />
      </VStack>
      <SkeletonRows rowCount={3} />
    </>
  );
}
