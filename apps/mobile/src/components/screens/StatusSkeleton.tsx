import type { ReactNode } from 'react';
import { sizes, SkeletonBlock, SkeletonRows, spacing, VStack } from '../../ui';

const CIRCLE_SIZE = 104;

/** The shape of a `StatusHeader` above rows. */
export function StatusSkeleton(): ReactNode {
  return (
    <>
      <VStack gap="lg" align="center" style={{ padding: spacing.md }}>
        <SkeletonBlock width={CIRCLE_SIZE} height={CIRCLE_SIZE} radius="full" />
        <SkeletonBlock width="55%" height={spacing.xxl} />
        <SkeletonBlock width="75%" height={sizes.control} />
      </VStack>
      <SkeletonRows rowCount={3} />
    </>
  );
}
