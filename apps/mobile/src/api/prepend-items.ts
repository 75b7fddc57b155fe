import type { PagedQuery } from './hooks';
import { hasData } from './query-state';

/** Returns `query` with `localItems`, which the server does not have yet, at the start of its first page. */
export function prependItems<Page extends { items: unknown[] }>(
  query: PagedQuery<Page>,
  localItems: Page['items'],
): PagedQuery<Page> {
  if (!hasData(query)) {
    return query;
  }
  const [firstPage, ...laterPages] = query.data;
  return { ...query, data: [{ ...firstPage, items: [...localItems, ...firstPage.items] }, ...laterPages] };
}
