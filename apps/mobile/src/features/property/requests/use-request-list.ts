import { endpoints, type RequestFilter, type RequestListItem, type RequestPage } from '@hoa/contract';
import { prependItems, useEndpointPages, type PagedQuery } from '../../../api/hooks';
import { useQueuedRequests } from '../../../components/requests/queued-requests';
import { useLastDefined } from '../../../components/screens/use-last-defined';

interface RequestList {
  /** Its first page starts with `queuedRequests`. */
  query: PagedQuery<RequestPage>;
  queuedRequests: RequestListItem[];
  counts: RequestPage['counts'] | undefined;
}

/** Combines the server's list with the outbox. A `search` covers every status and ignores `filter`. */
export function useRequestList(filter: RequestFilter, search: string): RequestList {
  const query = useEndpointPages(endpoints.listRequests, search === '' ? { filter } : { search });
  const serverCounts = useLastDefined(query.data?.[0].counts);
  const unlistedRequests = useQueuedRequests(query.data?.[0].items ?? []);
  const counts = serverCounts && { ...serverCounts, open: serverCounts.open + unlistedRequests.length };
  const queuedRequests = filter === 'open' && search === '' ? unlistedRequests : [];
  return { query: prependItems(query, queuedRequests), queuedRequests, counts };
}
