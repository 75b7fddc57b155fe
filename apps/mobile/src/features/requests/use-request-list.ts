import { endpoints, type RequestFilter, type RequestPage, type RequestSummary } from '@hoa/contract';
import { useEndpointPages, type PagedQuery } from '../../api/hooks';
import { hasData } from '../../api/query-state';
import { useLastDefined } from '../../components/use-last-defined';
import { useOutboxItems } from '../../outbox/use-outbox';
import { useMembership } from '../../session/contexts';
import { buildQueuedRequest } from './queued-requests';

interface RequestList {
  /** Its first page starts with `queuedRequests`. */
  query: PagedQuery<RequestPage>;
  queuedRequests: RequestSummary[];
  counts: RequestPage['counts'] | undefined;
}

/** Combines the server's list with the outbox. A `search` covers every status and ignores `filter`. */
export function useRequestList(filter: RequestFilter, search: string): RequestList {
  const { communityId } = useMembership();
  const query = useEndpointPages(endpoints.listRequests, search === '' ? { filter } : { search });
  const serverCounts = useLastDefined(query.data?.[0].counts);
  // After a lost response, a request is both in the outbox and in the server's list.
  const unlistedRequests = useOutboxItems()
    .filter((item) => item.type === 'request')
    .filter(
      (item) => item.communityId === communityId && !query.data?.[0].items.some(({ id }) => id === item.id),
    )
    .map(buildQueuedRequest)
    .reverse();
  const counts = serverCounts && { ...serverCounts, open: serverCounts.open + unlistedRequests.length };
  const queuedRequests = filter === 'open' && search === '' ? unlistedRequests : [];
  if (!hasData(query)) {
    return { query, queuedRequests, counts };
  }
  const [firstPage, ...laterPages] = query.data;
  const items = [...queuedRequests, ...firstPage.items];
  return { query: { ...query, data: [{ ...firstPage, items }, ...laterPages] }, queuedRequests, counts };
}
