import type { ReactNode } from 'react';
import { Card, SkeletonBlock, spacing, VStack } from '../../ui';

const LINE_WIDTHS = ['95%', '100%', '85%', '98%', '90%', '55%'] as const;

/** The shape of a title above a card of running text. */
export function ArticleSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="70%" height={spacing.xxl} />
      <SkeletonBlock width="40%" height={spacing.lg} />
      <Card>
        <VStack gap="md">
          {LINE_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={width} height={spacing.lg} />
          ))}
        </VStack>
      </Card>
    </>
  );
}
