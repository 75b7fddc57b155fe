import type { UnitFilter } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { NoMatches } from '../../../components/screens/NoMatches';
import { EmptyState } from '../../../ui';

export const FILTER_LABELS: Record<UnitFilter, string> = {
  all: 'All',
  overdue: 'Overdue',
  paid_up: 'Paid up',
  credit: 'Credit',
  archived: 'Archived',
};

interface NoUnitsProps {
  filter: UnitFilter;
  search: string;
  onClearFilter: () => void;
}

export function NoUnits({ filter, search, onClearFilter }: NoUnitsProps): ReactNode {
  const navigation = useNavigation();
  if (search !== '' && filter === 'all') {
    return <NoMatches search={search} />;
  }
  if (search !== '') {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`Nothing under ${FILTER_LABELS[filter]} matches “${search}”.`}
        action={{ label: 'Search all units', onPress: onClearFilter }}
      />
    );
  }
  switch (filter) {
    case 'all':
      return (
        <EmptyState
          icon={House}
          title="No units yet."
          message="Add your homes to start billing."
          action={{ label: 'Add units', icon: Plus, onPress: () => navigation.navigate('AddUnits') }}
        />
      );
    case 'overdue':
      return <EmptyState icon={CircleCheck} title="No current owner is overdue." />;
    case 'paid_up':
      return <EmptyState icon={Wallet} tone="neutral" title="Nobody is paid up yet." />;
    case 'credit':
      return <EmptyState icon={Wallet} tone="neutral" title="Nobody has paid ahead." />;
    case 'archived':
      return <EmptyState icon={Archive} tone="neutral" title="No unit is archived." />;
  }
}
