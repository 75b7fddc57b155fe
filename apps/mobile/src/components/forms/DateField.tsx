import {
  formatDate,
  formatTimeOfDay,
  parseCalendarDate,
  parseTimeOfDay,
  toCalendarDate,
  toTimeOfDay,
  type CalendarDate,
} from '@hoa/contract';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useServices } from '../../services';
import { Field, PickerButton, type ControlledFieldProps } from '../../ui';

const MODES = {
  date: {
    icon: CalendarIcon,
    parseValue: parseCalendarDate,
    toValue: toCalendarDate,
    formatValue: (date: CalendarDate) => formatDate(date, 'long'),
  },
  time: { icon: Clock, parseValue: parseTimeOfDay, toValue: toTimeOfDay, formatValue: formatTimeOfDay },
};

interface DateFieldProps<Values extends FieldValues> extends ControlledFieldProps<Values, string> {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
  isOptional?: boolean;
  /** Called with each picked value, before the form has it. */
  onPick?: (value: string) => void;
}

function clampDate(date: CalendarDate, minimumDate = date, maximumDate = date): CalendarDate {
  if (date < minimumDate) {
    return minimumDate;
  }
  return date > maximumDate ? maximumDate : date;
}

function PickerField<Values extends FieldValues>({
  mode,
  control,
  name,
  label,
  hint,
  isOptional,
  minimumDate,
  maximumDate,
  onPick,
}: DateFieldProps<Values> & { mode: keyof typeof MODES }): ReactNode {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const isOpen = openedAt !== null;
  const { icon, parseValue, toValue, formatValue } = MODES[mode];

  function pickValue(date: Date): void {
    const pickedValue = toValue(date);
    if (pickedValue !== value) {
      onPick?.(pickedValue);
      onChange(pickedValue);
    }
  }

  return (
    <Field
      label={label}
      hint={hint}
      labelDetail={isOptional ? 'Optional' : undefined}
      errorMessage={fieldState.error?.message}
      focusRef={ref}
      isExpanded={isOpen}
    >
      <PickerButton
        label={label}
        valueText={value ? formatValue(value) : undefined}
        placeholder={`Choose a ${mode}`}
        icon={icon}
        isOpen={isOpen}
        isInvalid={fieldState.invalid}
        onPress={() => setOpenedAt(isOpen ? null : new Date())}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={label}
          value={parseValue(clampDate(value || toValue(openedAt), minimumDate, maximumDate))}
          minimumDate={minimumDate === undefined ? undefined : parseCalendarDate(minimumDate)}
          maximumDate={maximumDate === undefined ? undefined : parseCalendarDate(maximumDate)}
          onChange={pickValue}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </Field>
  );
}

/** Edits a `CalendarDate` with the native picker. */
export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>): ReactNode {
  return <PickerField mode="date" {...props} />;
}

/** Edits a `TimeOfDay` with the native picker. */
export function TimeField<Values extends FieldValues>(
  props: Omit<DateFieldProps<Values>, 'minimumDate' | 'maximumDate'>,
): ReactNode {
  return <PickerField mode="time" {...props} />;
}
