import { MAX_REQUEST_FILTER_COUNT, REQUEST_FILTERS, type RequestFilter } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { hasData } from '../../../api/query-state';
import { RejectedItems } from '../../../components/requests/RejectedItems';
import { RequestListRow } from '../../../components/requests/RequestListRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import { isUploadTo } from '../../../outbox/items';
import { useOutboxItems } from '../../../outbox/use-outbox';
import { useIsOnline } from '../../../services';
import { FilterChips, RowGroup, SearchField } from '../../../ui';
import { NoRequests } from './NoRequests';
import { useRequestList } from './use-request-list';

const FILTER_LABELS: Record<RequestFilter, string> = { open: 'Open', resolved: 'Resolved', closed: 'Closed' };

function formatFilterLabel(filter: RequestFilter, count: number | undefined): string {
  const label = FILTER_LABELS[filter];
  if (count === undefined) {
    return label;
  }
  return count < MAX_REQUEST_FILTER_COUNT ? `${label} ${count}` : `${label} ${MAX_REQUEST_FILTER_COUNT - 1}+`;
}

interface RepairsSectionProps {
  header: ReactNode;
  initialFilter?: RequestFilter;
}

export function RepairsSection({ header, initialFilter = 'open' }: RepairsSectionProps): ReactNode {
  const isOnline = useIsOnline();
  // Every member has this tab, so it also shows rejected items whose record the user can no longer open.
  const outboxItems = useOutboxItems().filter(
    (item) => item.type === 'request' || item.type === 'comment' || isUploadTo(item, 'uploadRequestPhoto'),
  );
  const [filter, setFilter] = useState(initialFilter);
  const [search, setSearch] = useState('');
  const { query, queuedRequests, counts } = useRequestList(filter, search);
  const isSearching = search !== '';
  const hasNoRequests = REQUEST_FILTERS.every((value) => counts?.[value] === 0);
  const filterOptions = REQUEST_FILTERS.map((value) => ({
    value,
    label: formatFilterLabel(value, counts?.[value]),
  }));

  const toolbar = (
    <>
      {(isSearching || (isOnline && !hasNoRequests)) && (
        <SearchField label="Search requests" onSearch={setSearch} />
      )}
      {!isSearching && !hasNoRequests && (
        <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
      )}
      <RejectedItems items={outboxItems} />
      {!hasData(query) && queuedRequests.length > 0 && (
        <RowGroup>
          {queuedRequests.map((request) => (
            <RequestListRow key={request.id} request={request} />
          ))}
        </RowGroup>
      )}
    </>
  );
  return (
    <ListScreen
      query={query}
      subject="the requests"
      header={header}
      toolbar={toolbar}
      renderItem={(request) => <RequestListRow request={request} />}
      emptyState={isSearching ? <NoMatches search={search} /> : <NoRequests filter={filter} />}
    />
  );
}
