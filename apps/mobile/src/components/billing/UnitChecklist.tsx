import { formatCents, formatUnitName, type Unit } from '@hoa/contract';
import type { ReactNode } from 'react';
import { InlineUnitSearch } from '../forms/InlineUnitSearch';
import { formatOwnerNames, listOwnerNames } from '../units/unit-text';
import { RowValue, SelectionRow, TextButton } from '../../ui';

const PAGE_SIZE = 8;

interface UnitChecklistProps {
  selectedUnits: Unit[];
  onChange: (units: Unit[]) => void;
}

export function UnitChecklist({ selectedUnits, onChange }: UnitChecklistProps): ReactNode {
  const isSelected = (unit: Unit): boolean => selectedUnits.some(({ id }) => id === unit.id);

  function toggleUnit(unit: Unit): void {
    onChange(isSelected(unit) ? selectedUnits.filter(({ id }) => id !== unit.id) : [...selectedUnits, unit]);
  }

  return (
    <InlineUnitSearch
      pageSize={PAGE_SIZE}
      renderUnit={(unit) => (
        <SelectionRow
          key={unit.id}
          role="checkbox"
          title={formatUnitName(unit.label)}
          subtitle={formatOwnerNames(listOwnerNames(unit))}
          trailing={<RowValue value={formatCents(unit.duesCents)} caption="dues" color="textMuted" />}
          isSelected={isSelected(unit)}
          onPress={() => toggleUnit(unit)}
        />
      )}
      renderOverflow={(loadNextPage) => <TextButton label="Show more units" onPress={loadNextPage} />}
    />
  );
}
