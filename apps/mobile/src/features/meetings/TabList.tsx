import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { buildListCells, ListCellView } from '../../components/screens/ListCell';
import { Screen, spacing, useContentPadding, VStack } from '../../ui';
import type { TabLayout } from './tabs';

interface TabListProps<Item> {
  layout: TabLayout;
  /** A section without items is not shown. */
  sections: { header?: ReactNode; items: Item[] }[];
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
  /** Shown below the last row. */
  addButton: ReactElement | undefined;
}

/** The virtualized rows of one tab of the meeting screen. */
export function TabList<Item extends { id: string }>({
  layout,
  sections,
  renderItem,
  emptyState,
  addButton,
}: TabListProps<Item>): ReactNode {
  const contentPadding = useContentPadding();
  const cells = sections.flatMap(({ header, items }) =>
    buildListCells(items).map((cell) => ({ ...cell, header })),
  );
  return (
    <Screen footer={layout.footer}>
      <FlashList
        data={cells}
        keyExtractor={(cell) => cell.item.id}
        renderItem={({ item: cell }) => (
          <>
            {cell.isFirstInSection && cell.header}
            <ListCellView cell={cell} layout="rows">
              {renderItem(cell.item)}
            </ListCellView>
          </>
        )}
        ListHeaderComponent={
          <VStack gap="md" style={styles.header}>
            {layout.header}
            {cells.length === 0 && emptyState}
          </VStack>
        }
        ListFooterComponent={cells.length === 0 ? null : addButton}
        refreshControl={layout.refreshControl}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
