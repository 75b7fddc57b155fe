import { endpoints, type PersonFilter } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCallback, useState, type ReactNode } from 'react';
import { useEndpointPages, useEndpointQuery } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import { EmptyState, FilterChips, SearchField } from '../../../ui';
import { InvitationRows } from './InvitationRows';
import { PersonRow } from './PersonRow';

const FILTER_OPTIONS: { value: PersonFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'board', label: 'Board' },
  { value: 'not_on_app', label: 'Not on the app' },
];

export function MembersScreen(): ReactNode {
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<PersonFilter>('all');
  const query = useEndpointPages(endpoints.listPeople, { search, filter });
  const { refresh: refreshPeople } = query;
  const { data: summary, refresh: refreshSummary } = useEndpointQuery(endpoints.getMemberSummary, {});
  const refresh = useCallback(async () => {
    await Promise.all([refreshPeople(), refreshSummary()]);
  }, [refreshPeople, refreshSummary]);
  const filterOptions = FILTER_OPTIONS.map((option) => ({ ...option, count: summary?.counts[option.value] }));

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
