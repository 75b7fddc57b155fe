import { APPLICATION_FILTERS, canViewBoardRecords, endpoints, type ApplicationFilter } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ApplicationRow } from '../../../components/rows/ApplicationRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { FilterChips, SearchField } from '../../../ui';
import { NoApplications } from './NoApplications';

const FILTER_LABELS: Record<ApplicationFilter, string> = {
  open: 'Open',
  approved: 'Approved',
  denied: 'Denied',
  closed: 'Closed',
};

/** An owner has few applications, so only the board filters and searches. A search covers every status. */
export function ApplicationsSection({ header }: { header: ReactNode }): ReactNode {
  const isOnline = useIsOnline();
  const hasToolbar = canViewBoardRecords(useMembership());
  const [selectedFilter, setSelectedFilter] = useState<ApplicationFilter>('open');
  const [search, setSearch] = useState('');
  const filter = hasToolbar && search === '' ? selectedFilter : undefined;
  const query = useEndpointPages(endpoints.listApplications, { filter, search });
  const openCount = useLastDefined(query.data?.[0])?.openCount;
  const filterOptions = APPLICATION_FILTERS.map((value) => ({
    value,
    label: FILTER_LABELS[value],
    count: value === 'open' ? openCount : undefined,
  }));
  const toolbar = hasToolbar && (
    <>
      {(isOnline || search !== '') && <SearchField label="Search applications" onSearch={setSearch} />}
      {search === '' && (
        <FilterChips options={filterOptions} value={selectedFilter} onChange={setSelectedFilter} />
      )}
    </>
  );
  return (
    <ListScreen
      query={query}
      subject="the applications"
      header={header}
      toolbar={toolbar}
      renderItem={(application) => <ApplicationRow application={application} />}
      emptyState={search === '' ? <NoApplications filter={filter} /> : <NoMatches search={search} />}
    />
  );
}
