import type { FormerOwnership, Unit } from '@hoa/contract';
import type { ReactNode } from 'react';
import { FormerOwnerMatches } from '../FormerOwnerMatches';
import { ListScreen } from '../screens/ListScreen';
import { NoMatches } from '../screens/NoMatches';
import { AddUnitsPrompt } from './AddUnitsPrompt';
import { useUnitSearch } from './use-unit-search';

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
