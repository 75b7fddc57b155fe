import type { ReactElement, ReactNode } from 'react';
import { CellList } from '../../../components/screens/CellList';
import { buildListCells, ListCellView } from '../../../components/screens/ListCell';
import { Screen } from '../../../ui';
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
  const cells = sections.flatMap(({ header, items }) =>
    buildListCells(items).map((cell) => ({ ...cell, header })),
  );
  return (
    <Screen footer={layout.footer}>
      <CellList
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
        header={
          <>
            {layout.header}
            {cells.length === 0 && emptyState}
          </>
        }
        ListFooterComponent={cells.length === 0 ? null : addButton}
        refreshControl={layout.refreshControl}
      />
    </Screen>
  );
}
