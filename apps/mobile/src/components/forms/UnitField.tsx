import { endpoints, type Unit } from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useEndpointQuery } from '../../api/hooks';
import { Field, Footnote, PickerButton, type ControlledFieldProps } from '../../ui';
import { formatUnitWithOwners, listOwnerNames } from '../units/unit-text';
import { UnitRow } from '../units/UnitRow';
import { InlineUnitSearch } from './InlineUnitSearch';

const SUGGESTION_COUNT = 5;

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
        <InlineUnitSearch
          pageSize={SUGGESTION_COUNT}
          renderUnit={(match) => (
            <UnitRow
              key={match.id}
              label={match.label}
              ownerNames={listOwnerNames(match)}
              trailing={null}
              onPress={() => selectUnit(match)}
            />
          )}
          renderOverflow={() => <Footnote>Search to find the other units.</Footnote>}
        />
      ) : (
        <PickerButton
          label={label}
          valueText={unit && formatUnitWithOwners(unit)}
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
