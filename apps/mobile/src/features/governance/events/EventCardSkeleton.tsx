import type { ReactNode } from 'react';
import { Card, HStack, sizes, SkeletonBlock, spacing, VStack } from '../../../ui';

export function EventCardSkeleton(): ReactNode {
  return (
    <Card>
      <VStack gap="md">
        <HStack gap="md">
          <SkeletonBlock width={sizes.touchTarget} height={sizes.touchTarget} radius="tile" />
          <VStack gap="sm" flex={1}>
            <SkeletonBlock width="55%" height={spacing.lg} />
            <SkeletonBlock width="80%" height={spacing.md} />
          </VStack>
        </HStack>
        <SkeletonBlock width="40%" height={spacing.lg} />
        <SkeletonBlock height={sizes.control} radius="control" />
      </VStack>
    </Card>
  );
}
