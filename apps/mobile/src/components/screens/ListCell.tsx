import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Divider, radii, SectionHeader, spacing } from '../../ui';

interface ListCell<Item> {
  item: Item;
  sectionTitle: string | undefined;
  isFirstInSection: boolean;
  isLastInSection: boolean;
}

export function buildListCells<Item>(
  items: Item[],
  getSectionTitle?: (item: Item) => string,
): ListCell<Item>[] {
  const titles = items.map((item) => getSectionTitle?.(item));
  return items.map((item, index) => ({
    item,
    sectionTitle: titles[index],
    isFirstInSection: index === 0 || titles[index - 1] !== titles[index],
    isLastInSection: index === items.length - 1 || titles[index + 1] !== titles[index],
  }));
}

interface ListCellViewProps {
  cell: ListCell<unknown>;
  layout: 'rows' | 'cards';
  children: ReactNode;
}

/** Draws one item's share of a `RowGroup`, which a virtualized list cannot render as a single view. */
export function ListCellView({ cell, layout, children }: ListCellViewProps): ReactNode {
  const styles = useStyles();
  const { sectionTitle, isFirstInSection, isLastInSection } = cell;
  return (
    <View style={(isLastInSection || layout === 'cards') && styles.gap}>
      {isFirstInSection && sectionTitle !== undefined && <SectionHeader title={sectionTitle} />}
      {layout === 'cards' ? (
        children
      ) : (
        <View style={[styles.surface, isFirstInSection && styles.top, isLastInSection && styles.bottom]}>
          {/* A recycled cell keeps its height, so the divider takes none. */}
          {!isFirstInSection && (
            <View style={styles.divider}>
              <Divider />
            </View>
          )}
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gap: { paddingBottom: spacing.md },
  surface: { backgroundColor: colors.surface },
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  top: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
