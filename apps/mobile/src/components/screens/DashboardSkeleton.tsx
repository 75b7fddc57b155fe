import type { ReactNode } from 'react';
import { SkeletonBlock, SkeletonRows } from '../../ui';

const HERO_HEIGHT = 196;

export function DashboardSkeleton(): ReactNode {
  return (
    <>
      <SkeletonBlock height={HERO_HEIGHT} radius="hero" />
      <SkeletonRows rowCount={4} />
    </>
  );
}
