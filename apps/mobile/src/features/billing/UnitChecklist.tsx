import { endpoints, formatCents, formatUnitName, type Unit } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../api/hooks';
import { hasData } from '../../api/query-state';
import { QueryFallback } from '../../components/screens/QueryFallback';
import { formatOwnerNames } from '../../components/UnitRow';
import { Footnote, RowGroup, RowValue, SearchField, SelectionRow, SkeletonRows, TextButton } from '../../ui';

const PAGE_SIZE = 8;

interface UnitChecklistProps {
  selectedUnits: Unit[];
  onChange: (units: Unit[]) => void;
}

export function UnitChecklist({ selectedUnits, onChange }: UnitChecklistProps): ReactNode {
  const [search, setSearch] = useState('');
  const query = useEndpointPages(endpoints.listUnits, { search, limit: PAGE_SIZE });
  const units = query.data?.flatMap((page) => page.items);
  const isSelected = (unit: Unit): boolean => selectedUnits.some(({ id }) => id === unit.id);

  function toggleUnit(unit: Unit): void {
    onChange(isSelected(unit) ? selectedUnits.filter(({ id }) => id !== unit.id) : [...selectedUnits, unit]);
  }

  return (
    <>
      <SearchField label="Unit or name" onSearch={setSearch} />
      {hasData(query) ? (
        <RowGroup>
          {units?.map((unit) => (
            <SelectionRow
              key={unit.id}
              role="checkbox"
              title={formatUnitName(unit.label)}
              subtitle={formatOwnerNames(unit.residents.map((resident) => resident.name))}
              trailing={<RowValue value={formatCents(unit.duesCents)} caption="dues" color="textMuted" />}
              isSelected={isSelected(unit)}
              onPress={() => toggleUnit(unit)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={query} subject="the units" skeleton={<SkeletonRows rowCount={2} />} />
      )}
      {units?.length === 0 && <Footnote>{`Nothing matches “${search}”.`}</Footnote>}
      {typeof query.data?.at(-1)?.nextCursor === 'string' && (
        <TextButton label="Show more units" onPress={query.loadNextPage} />
      )}
    </>
  );
}
