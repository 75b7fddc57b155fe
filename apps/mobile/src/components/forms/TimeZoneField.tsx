import { formatInstant, isTimeZone } from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, PickerButton, RowGroup, SelectionRow, Text, type ControlledFieldProps } from '../../ui';
import { formatTimeZone, getDeviceTimeZone, TIME_ZONE_NAMES } from '../time-zones';

function TimeZoneList({
  value,
  onSelect,
}: {
  value: string;
  onSelect: (timeZone: string) => void;
}): ReactNode {
  const [now] = useState(() => new Date().toISOString());
  const timeZones = new Set([...TIME_ZONE_NAMES.keys(), getDeviceTimeZone(), value].filter(isTimeZone));
  return (
    <RowGroup>
      {[...timeZones].map((timeZone) => (
        <SelectionRow
          key={timeZone}
          role="radio"
          title={formatTimeZone(timeZone)}
          trailing={
            <Text variant="caption" color="textMuted" isTabular>
              {formatInstant(now, timeZone, 'time')}
            </Text>
          }
          isSelected={timeZone === value}
          onPress={() => onSelect(timeZone)}
        />
      ))}
    </RowGroup>
  );
}

/** The list opens in place, because the form is already a modal. */
export function TimeZoneField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, string>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string): void {
    onChange(timeZone);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={label}
        valueText={formatTimeZone(value)}
        placeholder="Choose a time zone"
        icon={ChevronDown}
        isOpen={isOpen}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <TimeZoneList value={value} onSelect={selectTimeZone} />}
    </Field>
  );
}
