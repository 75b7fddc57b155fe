import type { Unit } from '@hoa/contract';
import type { ReactNode } from 'react';
import { AddUnitsPrompt } from './AddUnitsPrompt';
import { ListScreen } from './screens/ListScreen';
import { NoMatches } from './screens/NoMatches';
import { useUnitSearch } from './use-unit-search';

interface UnitSearchScreenProps {
  sort: 'label' | 'overdue';
  header: ReactNode;
  renderUnit: (unit: Unit) => ReactNode;
  footer: ReactNode;
}

/** Board only. A searchable list of every unit, for a modal in which the user picks one. */
export function UnitSearchScreen({ sort, header, renderUnit, footer }: UnitSearchScreenProps): ReactNode {
  const { search, searchField, query } = useUnitSearch({ filter: 'all', sort });
  const hasNoUnits = query.data?.[0].summary.counts.all === 0;
  return (
    <ListScreen
      query={query}
      subject="the units"
      header={!hasNoUnits && header}
      toolbar={!hasNoUnits && searchField}
      renderItem={renderUnit}
      emptyState={hasNoUnits ? <AddUnitsPrompt /> : <NoMatches search={search} />}
      footer={footer}
    />
  );
}
