import { endpoints, type Unit } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../api/hooks';
import { SearchField } from '../ui';
import { AddUnitsPrompt } from './AddUnitsPrompt';
import { ListScreen } from './screens/ListScreen';
import { NoMatches } from './screens/NoMatches';

interface UnitSearchScreenProps {
  sort: 'label' | 'overdue';
  header: ReactNode;
  renderUnit: (unit: Unit) => ReactNode;
  footer: ReactNode;
}

/** Board only. A searchable list of every unit, for a modal in which the user picks one. */
export function UnitSearchScreen({ sort, header, renderUnit, footer }: UnitSearchScreenProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useEndpointPages(endpoints.listUnits, { search, filter: 'all', sort });
  const hasNoUnits = query.data?.[0].summary.counts.all === 0;
  return (
    <ListScreen
      query={query}
      subject="the units"
      header={!hasNoUnits && header}
      toolbar={!hasNoUnits && <SearchField label="Unit or name" onSearch={setSearch} />}
      renderItem={renderUnit}
      emptyState={hasNoUnits ? <AddUnitsPrompt /> : <NoMatches search={search} />}
      footer={footer}
    />
  );
}
