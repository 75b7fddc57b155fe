import { endpoints, PERSON_FILTERS, type PersonFilter } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useEndpointPages, useEndpointQuery } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import { EmptyState, FilterChips, SearchField } from '../../../ui';
import { InvitationRows } from './InvitationRows';
import { PersonRow } from './PersonRow';

const FILTER_LABELS: Record<PersonFilter, string> = {
  all: 'All',
  board: 'Board',
  on_app: 'On the app',
  not_on_app: 'Not on the app',
};

export function MembersScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<PersonFilter>('all');
  const query = useEndpointPages(endpoints.listPeople, { search, filter });
  const { refresh: refreshPeople } = query;
  const { data: summary, refresh: refreshSummary } = useEndpointQuery(endpoints.getMemberSummary, {});
  const refresh = useCallback(async () => {
    await Promise.all([refreshPeople(), refreshSummary()]);
  }, [refreshPeople, refreshSummary]);
  const filterOptions = PERSON_FILTERS.map((value) => ({
    value,
    label: FILTER_LABELS[value],
    count: summary?.counts[value],
  }));

  return (
    <ListScreen
      query={{ ...query, refresh }}
      subject="the members"
      toolbar={
        <>
          <SearchField label="Name, unit or e-mail" onSearch={setSearch} />
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
      renderSummary={() => search === '' && summary && <InvitationRows summary={summary} />}
      renderItem={(person) => <PersonRow person={person} />}
      emptyState={
        search === '' ? (
          <EmptyState
            icon={CircleCheck}
            title="Everyone has the app."
            message="Owners and tenants who haven't joined show up here."
          />
        ) : (
          <NoMatches search={search} />
        )
      }
    />
  );
}
