import type { FormerOwnership, Unit } from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui';
import { FormerOwnerMatches } from './FormerOwnerMatches';
import { ListScreen } from '../screens/ListScreen';
import { NoMatches } from '../screens/NoMatches';
import { useUnitSearch } from './use-unit-search';

/** The empty state of a modal that needs units. Its action replaces that modal. */
export function AddUnitsPrompt(): ReactNode {
  const navigation = useNavigation();
  const openAddUnits = (): void => navigation.dispatch(StackActions.replace('AddUnits'));
  return (
    <EmptyState
      icon={House}
      title="No units yet."
      message="Add your homes first."
      action={{ label: 'Add units', icon: Plus, onPress: openAddUnits }}
    />
  );
}

interface UnitSearchScreenProps {
  sort: 'label' | 'overdue';
  header: ReactNode;
  renderUnit: (unit: Unit) => ReactNode;
  /** With this, a search also finds former owners. */
  onSelectFormerOwner?: (ownership: FormerOwnership) => void;
  footer?: ReactNode;
}

/** Board only. A searchable list of every unit, for a modal in which the user picks one. */
export function UnitSearchScreen({
  sort,
  header,
  renderUnit,
  onSelectFormerOwner,
  footer,
}: UnitSearchScreenProps): ReactNode {
  const { search, searchField, query } = useUnitSearch({ filter: 'all', sort });
  const hasNoUnits = query.data?.[0].summary.counts.all === 0;
  const formerOwnerships = (onSelectFormerOwner && query.data?.[0].formerOwnerships) ?? [];
  return (
    <ListScreen
      query={query}
      subject="the units"
      header={!hasNoUnits && header}
      toolbar={!hasNoUnits && searchField}
      renderSummary={({ items }) =>
        onSelectFormerOwner && (
          <FormerOwnerMatches
            ownerships={formerOwnerships}
            hasUnits={items.length > 0}
            onSelect={onSelectFormerOwner}
          />
        )
      }
      renderItem={renderUnit}
      emptyState={
        hasNoUnits ? <AddUnitsPrompt /> : formerOwnerships.length === 0 && <NoMatches search={search} />
      }
      footer={footer}
    />
  );
}
