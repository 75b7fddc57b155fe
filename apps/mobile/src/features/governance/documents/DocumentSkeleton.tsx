import type { ReactNode } from 'react';
import { Card, HStack, RowGroup, sizes, SkeletonBlock, spacing, VStack } from '../../../ui';

const TILE_SIZE = sizes.tile + 2 * spacing.xxl;
const LABEL_WIDTHS = ['18%', '36%', '20%', '26%'] as const;

export function DocumentSkeleton(): ReactNode {
  return (
    <>
      <Card>
        <VStack gap="md" align="center" style={{ paddingVertical: spacing.md }}>
          <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} radius="hero" />
          <SkeletonBlock width="50%" height={spacing.xxl} />
          <SkeletonBlock width="30%" height={spacing.lg} />
        </VStack>
      </Card>
      <RowGroup>
        {LABEL_WIDTHS.map((width) => (
          <HStack key={width} justify="space-between" style={{ padding: spacing.lg }}>
            <SkeletonBlock width={width} height={spacing.lg} />
            <SkeletonBlock width="28%" height={spacing.lg} />
          </HStack>
        ))}
      </RowGroup>
    </>
  );
}
