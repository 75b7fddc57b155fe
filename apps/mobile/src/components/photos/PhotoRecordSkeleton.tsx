import type { ReactNode } from 'react';
import { Card, SkeletonBlock, spacing } from '../../ui';

const PHOTO_HEIGHT = 200;

function TextCardSkeleton(): ReactNode {
  return (
    <Card>
      <SkeletonBlock width="35%" height={spacing.lg} />
      <SkeletonBlock width="95%" height={spacing.lg} />
      <SkeletonBlock width="85%" height={spacing.lg} />
      <SkeletonBlock width="55%" height={spacing.lg} />
    </Card>
  );
}

/** The shape of a request, violation or notice: a title, a photo and cards of text. */
export function PhotoRecordSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock width="60%" height={spacing.xxl} />
      <SkeletonBlock width="40%" height={spacing.lg} />
      <SkeletonBlock height={PHOTO_HEIGHT} radius="control" />
      <TextCardSkeleton />
      <TextCardSkeleton />
    </>
  );
}
