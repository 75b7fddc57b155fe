import {
  APPLICATION_FILTERS,
  canManageCommunity,
  canViewBoardRecords,
  endpoints,
  formatUnitName,
  type ApplicationFilter,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ApplicationRow } from '../../../components/rows/ApplicationRow';
import { ListScreen } from '../../../components/screens/ListScreen';
import { NoMatches } from '../../../components/screens/NoMatches';
import { useLastDefined } from '../../../components/screens/use-last-defined';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { EmptyState, FilterChips, SearchField, TitleBlock } from '../../../ui';

const FILTER_LABELS: Record<ApplicationFilter, string> = {
  open: 'Open',
  approved: 'Approved',
  denied: 'Denied',
  closed: 'Closed',
};

const BOARD_MESSAGE = 'When an owner asks to change the outside of their home, you decide it here.';

function NoApplications({ filter, unitId }: { filter?: ApplicationFilter; unitId?: string }): ReactNode {
  const navigation = useNavigation();
  const wording = canManageCommunity(useMembership())
    ? { message: BOARD_MESSAGE, label: 'Enter one from paper' }
    : {
        message: 'Planning a fence, a deck or new paint? Ask the board before you start.',
        label: 'Apply for a change',
      };
  return (
    <EmptyState
      icon={PencilRuler}
      title={filter === undefined ? 'No applications yet.' : `No ${filter} applications.`}
      message={wording.message}
      action={{
        label: wording.label,
        icon: Plus,
        onPress: () => navigation.navigate('ApplicationEditor', { unitId }),
      }}
    />
  );
}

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

export function UnitApplicationsScreen({ route }: ScreenProps<'UnitApplications'>): ReactNode {
  const { unitId, unitLabel } = route.params;
  const query = useEndpointPages(endpoints.listApplications, { unitId });
  return (
    <ListScreen
      query={query}
      subject="the applications"
      header={<TitleBlock title={formatUnitName(unitLabel)} subtitle="From its current and earlier owners" />}
      renderItem={(application) => <ApplicationRow application={application} />}
      emptyState={<NoApplications unitId={unitId} />}
    />
  );
}
