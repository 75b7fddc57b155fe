import {
  endpoints,
  isSearchMatch,
  MAX_PAGE_SIZE,
  type Meeting,
  type Person,
  type PersonFilter,
} from '@hoa/contract';
import {
  toSinglePageQuery,
  useEndpointPages,
  usePagePrefetch,
  type HookInput,
  type PagedQuery,
} from '../../../api/hooks';
import { useIsOnline } from '../../../services';

function buildRosterInput(filter: PersonFilter, search = ''): HookInput<typeof endpoints.listPeople> {
  return { search, filter, limit: MAX_PAGE_SIZE };
}

/** Caches the roster when a draft meeting opens, because the room may have no connection. */
export function useRosterPrefetch(meeting: Meeting | undefined): void {
  const isDraft = meeting?.status === 'draft';
  usePagePrefetch(endpoints.listPeople, isDraft ? buildRosterInput('board') : null);
  usePagePrefetch(endpoints.listPeople, isDraft ? buildRosterInput('all') : null);
}

/** Lists the people who can attend. Offline, `search` is matched against the cached pages. */
export function useRoster(filter: PersonFilter, search = ''): PagedQuery<{ items: Person[] }> {
  const isOnline = useIsOnline();
  const query = useEndpointPages(endpoints.listPeople, buildRosterInput(filter, isOnline ? search : ''));
  const people = (query.data ?? [])
    .flatMap((page) => page.items)
    .filter(({ isEmptyUnit }) => !isEmptyUnit)
    .filter(({ name, unit }) => isOnline || isSearchMatch(`${name} ${unit?.label ?? ''}`, search));
  const { loadNextPage, isLoadingNextPage } = query;
  return { ...toSinglePageQuery(query, people), loadNextPage, isLoadingNextPage };
}
