import { formatInstant, isTimeZone } from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { RowGroup, SelectionRow, Text, type ControlledFieldProps } from '../../ui';
import { InlinePickerField, type PickerProps } from './InlinePickerField';
import { formatTimeZone, getDeviceTimeZone, TIME_ZONE_NAMES } from './time-zones';

function TimeZoneList({ value, onSelect }: PickerProps<string>): ReactNode {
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

export function TimeZoneField<Values extends FieldValues>(
  props: ControlledFieldProps<Values, string>,
): ReactNode {
  return (
    <InlinePickerField<Values, string>
      icon={ChevronDown}
      formatValue={formatTimeZone}
      Picker={TimeZoneList}
      {...props}
    />
  );
}
