import { endpoints, formatUnitName, type Unit } from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useEndpointQuery } from '../../api/hooks';
import { hasData } from '../../api/query-state';
import {
  Field,
  Footnote,
  PickerButton,
  RowGroup,
  SearchField,
  SkeletonRows,
  type ControlledFieldProps,
} from '../../ui';
import { QueryFallback } from '../screens/QueryFallback';
import { formatOwnerNames, UnitRow } from '../UnitRow';

const SUGGESTION_COUNT = 5;

function getOwnerNames(unit: Unit): string[] {
  return unit.residents.map((resident) => resident.name);
}

function UnitSearch({ onSelect }: { onSelect: (unit: Unit) => void }): ReactNode {
  const [search, setSearch] = useState('');
  const query = useEndpointQuery(endpoints.listUnits, { search, limit: SUGGESTION_COUNT });
  return (
    <>
      <SearchField label="Unit or name" onSearch={setSearch} />
      {hasData(query) ? (
        <RowGroup>
          {query.data.items.map((unit) => (
            <UnitRow
              key={unit.id}
              label={unit.label}
              ownerNames={getOwnerNames(unit)}
              trailing={null}
              onPress={() => onSelect(unit)}
            />
          ))}
        </RowGroup>
      ) : (
        <QueryFallback query={query} subject="the units" skeleton={<SkeletonRows rowCount={2} />} />
      )}
      {query.data?.items.length === 0 && (
        <Footnote>
          {search === '' ? 'Add your units on the Dues tab first.' : `Nothing matches “${search}”.`}
        </Footnote>
      )}
      {typeof query.data?.nextCursor === 'string' && <Footnote>Search to find the other units.</Footnote>}
    </>
  );
}

/** Board only. Edits a unit id: a search until a unit is chosen, then that unit. */
export function UnitField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, string>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value: unitId, onChange } = field;
  const [isSearching, setIsSearching] = useState(false);
  const [selectedUnit, setSelectedUnit] = useState<Unit>();
  const isUnitKnown = selectedUnit?.id === unitId;
  const unitQuery = useEndpointQuery(endpoints.getUnit, unitId && !isUnitKnown ? { unitId } : null);
  const unit = isUnitKnown ? selectedUnit : unitQuery.data;

  function selectUnit(newUnit: Unit): void {
    setSelectedUnit(newUnit);
    setIsSearching(false);
    onChange(newUnit.id);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error && 'Choose a unit.'} focusRef={ref}>
      {isSearching || !unitId ? (
        <UnitSearch onSelect={selectUnit} />
      ) : (
        <PickerButton
          label={label}
          valueText={unit && `${formatUnitName(unit.label)} · ${formatOwnerNames(getOwnerNames(unit))}`}
          placeholder="Change the unit"
          icon={ChevronDown}
          isOpen={false}
          isInvalid={fieldState.invalid}
          onPress={() => setIsSearching(true)}
        />
      )}
    </Field>
  );
}
