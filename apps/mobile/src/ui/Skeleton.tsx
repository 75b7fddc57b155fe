import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { RowGroup } from './Card';
import { HStack, VStack } from './Stack';
import { useColors } from './theme';
import { radii, sizes, spacing } from './tokens';

const TITLE_WIDTHS = ['80%', '60%', '70%'] as const;

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

export function SkeletonBlock({ height, width, radius = 'card' }: SkeletonBlockProps): ReactNode {
  const colors = useColors();
  return (
    <View style={{ height, width, borderRadius: radii[radius], backgroundColor: colors.surfaceMuted }} />
  );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactNode {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <HStack key={index} gap="md" style={styles.row}>
          <SkeletonBlock width={sizes.tile} height={sizes.tile} radius="tile" />
          <VStack gap="sm" flex={1}>
            <SkeletonBlock width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} height={spacing.lg} />
            <SkeletonBlock width="45%" height={spacing.md} />
          </VStack>
          <SkeletonBlock width={sizes.row} height={spacing.xl} />
        </HStack>
      ))}
    </RowGroup>
  );
}

/** The shape of a detail screen: a `TitleBlock` above rows. */
export function SkeletonDetail(): ReactNode {
  return (
    <>
      <SkeletonBlock width="60%" height={spacing.xxl} />
      <SkeletonBlock width="40%" height={spacing.lg} />
      <SkeletonRows rowCount={3} />
    </>
  );
}

export function SkeletonForm({ fieldCount = 4 }: { fieldCount?: number }): ReactNode {
  return Array.from({ length: fieldCount }, (_, index) => (
    <VStack key={index} gap="sm">
      <SkeletonBlock width="30%" height={spacing.lg} />
      <SkeletonBlock height={sizes.control} radius="control" />
    </VStack>
  ));
}

const styles = StyleSheet.create({ row: { height: sizes.row, paddingHorizontal: spacing.lg } });
