import {
  formatCentsCompact,
  formatCount,
  UNIT_FILTERS,
  type UnitFilter,
  type UnitSummary,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { ListScreen } from '../../components/screens/ListScreen';
import { NoMatches } from '../../components/screens/NoMatches';
import { useLastDefined } from '../../components/use-last-defined';
import { useUnitSearch } from '../../components/use-unit-search';
import type { TabScreenProps } from '../../navigation/stack';
import { useMembership } from '../../session/contexts';
import { EmptyState, FilterChips, TabHeader } from '../../ui';
import { DuesMenu } from './DuesMenu';
import { FormerOwnersRow } from './FormerOwnersRow';
import { UnitAccountRow } from './UnitAccountRow';

const FILTER_LABELS: Record<UnitFilter, string> = {
  all: 'All',
  overdue: 'Overdue',
  paid_up: 'Paid up',
  credit: 'Credit',
};

function describeSummary({ counts, overdueCents }: UnitSummary): string {
  return `${formatCount(counts.all, 'unit')} · ${overdueCents > 0 ? formatCentsCompact(overdueCents) : 'nothing'} overdue`;
}

function NoUnits({ filter }: { filter: UnitFilter }): ReactNode {
  const navigation = useNavigation();
  switch (filter) {
    case 'all':
      return (
        <EmptyState
          icon={House}
          title="No units yet."
          message="Add each home and its dues to start billing."
          action={{ label: 'Add units', icon: Plus, onPress: () => navigation.navigate('AddUnits') }}
        />
      );
    case 'overdue':
      return <EmptyState icon={CircleCheck} title="Nobody is overdue." />;
    case 'paid_up':
      return <EmptyState icon={Wallet} tone="neutral" title="Nobody is paid up yet." />;
    case 'credit':
      return <EmptyState icon={Wallet} tone="neutral" title="Nobody has paid ahead." />;
  }
}

export function UnitsScreen({ navigation, route }: TabScreenProps<'UnitsTab'>): ReactNode {
  const { communityName } = useMembership();
  const filter = route.params?.filter ?? 'all';
  const { search, searchField, query } = useUnitSearch({ filter, sort: 'overdue' });
  const summary = useLastDefined(query.data?.[0].summary);
  const showsAllOverdueUnits = search === '' && (filter === 'all' || filter === 'overdue');
  const filterOptions = UNIT_FILTERS.map((value) => ({
    value,
    label: FILTER_LABELS[value],
    count: summary?.counts[value],
  }));

  return (
    <ListScreen
      query={query}
      subject="the units"
      header={
        <TabHeader
          caption={summary ? describeSummary(summary) : communityName}
          title="Dues"
          action={<DuesMenu />}
        />
      }
      toolbar={
        summary?.counts.all !== 0 && (
          <>
            {searchField}
            <FilterChips
              options={filterOptions}
              value={filter}
              onChange={(value) => navigation.setParams({ filter: value })}
            />
          </>
        )
      }
      renderSummary={(page) =>
        showsAllOverdueUnits && <FormerOwnersRow overdueCents={page.summary.formerOwnerOverdueCents} />
      }
      renderItem={(unit) => <UnitAccountRow unit={unit} />}
      emptyState={search === '' ? <NoUnits filter={filter} /> : <NoMatches search={search} />}
    />
  );
}
