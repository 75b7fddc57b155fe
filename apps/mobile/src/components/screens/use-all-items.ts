import { useEffect } from 'react';
import type { PagedQuery } from '../../api/hooks';
import { useIsOnline } from '../../services';

/** Loads every page of a list that a form chooses from. Returns the items so far. */
export function useAllItems<Item>(query: PagedQuery<{ items: Item[] }>): Item[] {
  const { status, loadNextPage } = query;
  const canLoadNextPage = useIsOnline() && status === 'ready';
  useEffect(() => {
    if (canLoadNextPage) {
      loadNextPage();
    }
  }, [canLoadNextPage, loadNextPage]);
  return query.data?.flatMap((page) => page.items) ?? [];
}
