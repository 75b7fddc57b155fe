import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { PagedQuery } from '../../api/hooks';
import { hasData } from '../../api/query-state';
import { useIsOnline } from '../../services';
import { Screen, SkeletonRows, useColors } from '../../ui';
import { CellList } from './CellList';
import { buildListCells, ListCellView } from './ListCell';
import { OfflineBanner } from './OfflineBanner';
import { QueryFallback } from './QueryFallback';
import { useScreenRefresh } from './use-screen-refresh';

interface ListScreenProps<Page extends { items: { id: string }[] }> {
  query: PagedQuery<Page>;
  /** Completes "Couldn't load …", such as "requests". */
  subject: string;
  /** The title. It and `toolbar` are shown in every state. */
  header?: ReactNode;
  /** Search and filters. */
  toolbar?: ReactNode;
  /** Shown above the rows once the first page has loaded. */
  renderSummary?: (firstPage: Page) => ReactNode;
  renderItem: (item: Page['items'][number]) => ReactNode;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Page['items'][number]) => string;
  /** `rows` joins the items of a section on one surface; with `cards`, each item draws its own. */
  layout?: 'rows' | 'cards';
  /** Scrolls with the list, under its last row. */
  listFooter?: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
  footer?: ReactNode;
}

/** A virtualized, paged list that shows `query` in each of its states. */
export function ListScreen<Page extends { items: { id: string }[] }>({
  query,
  subject,
  header,
  toolbar,
  renderSummary,
  renderItem,
  getSectionTitle,
  layout = 'rows',
  listFooter,
  emptyState,
  skeleton = <SkeletonRows />,
  footer,
}: ListScreenProps<Page>): ReactNode {
  const colors = useColors();
  const refreshControl = useScreenRefresh(query, subject);
  const canLoadNextPage = useIsOnline() && query.status === 'ready';
  const items = query.data?.flatMap((page) => page.items) ?? [];

  return (
    <Screen footer={footer}>
      <CellList
        data={buildListCells(items, getSectionTitle)}
        keyExtractor={(cell) => cell.item.id}
        renderItem={({ item: cell }) => (
          <ListCellView cell={cell} layout={layout}>
            {renderItem(cell.item)}
          </ListCellView>
        )}
        header={
          <>
            {header}
            {hasData(query) && <OfflineBanner savedAtMs={query.savedAtMs} />}
            {toolbar}
            {hasData(query) ? (
              <>
                {renderSummary?.(query.data[0])}
                {items.length === 0 && emptyState}
              </>
            ) : (
              <QueryFallback query={query} subject={subject} skeleton={skeleton} />
            )}
          </>
        }
        ListFooterComponent={
          query.isLoadingNextPage ? (
            <ActivityIndicator aria-label="Loading more" color={colors.textMuted} />
          ) : (
            <>{listFooter}</>
          )
        }
        // Near the end, FlashList calls this after every render. That resumes paging after a refresh, and
        // would repeat a failed request without pause.
        onEndReached={canLoadNextPage ? query.loadNextPage : undefined}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}
