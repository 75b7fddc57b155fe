import {
  DOCUMENT_CATEGORY_LABELS,
  formatCount,
  listViewableCategories,
  MAX_CATEGORY_DOCUMENT_COUNT,
  type DocumentCategoryCount,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useMembership } from '../../../session/contexts';
import {
  createThemedStyles,
  HStack,
  IconTile,
  radii,
  sizes,
  SkeletonBlock,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '../../../ui';
import { CATEGORY_ICONS } from './options';

function describeDocumentCount(documentCount: number): string {
  if (documentCount >= MAX_CATEGORY_DOCUMENT_COUNT) {
    return `${documentCount}+ files`;
  }
  return documentCount === 0 ? 'Empty' : formatCount(documentCount, 'file');
}

export function CategoryGrid({ categories }: { categories: DocumentCategoryCount[] }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  return (
    <HStack gap="sm" align="stretch" canWrap>
      {categories.map(({ category, documentCount }) => (
        <Touchable
          key={category}
          onPress={() => navigation.navigate('DocumentCategory', { category })}
          style={[styles.card, isLargeText && styles.wideCard]}
        >
          <IconTile icon={CATEGORY_ICONS[category]} tone="primary" />
          <View>
            <Text variant="heading">{DOCUMENT_CATEGORY_LABELS[category]}</Text>
            <Text variant="caption" color="textMuted">
              {describeDocumentCount(documentCount)}
            </Text>
          </View>
        </Touchable>
      ))}
    </HStack>
  );
}

export function CategoryGridSkeleton(): ReactNode {
  const styles = useStyles();
  const categories = listViewableCategories(useMembership());
  return (
    <HStack gap="sm" canWrap>
      {categories.map((category) => (
        <View key={category} style={styles.card}>
          <SkeletonBlock width={sizes.tile} height={sizes.tile} radius="tile" />
          <SkeletonBlock width="60%" height={spacing.xl} />
          <SkeletonBlock width="35%" height={spacing.md} />
        </View>
      ))}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  wideCard: { flexBasis: '100%' },
}));
