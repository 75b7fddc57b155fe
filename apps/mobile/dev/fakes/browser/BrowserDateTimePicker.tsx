import {
  isCalendarDate,
  parseCalendarDate,
  parseTimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from '@hoa/contract';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../../../src/interfaces/date-time-picker';
import { spacing, textVariants } from '../../../src/ui';

export function BrowserDateTimePicker({
  mode,
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactNode {
  const reportInitialValue = useEffectEvent(() => onChange(value));
  useEffect(() => reportInitialValue(), []);

  function handleChange(text: string): void {
    if (mode === 'date' && isCalendarDate(text)) {
      onChange(parseCalendarDate(text));
    } else if (mode === 'time' && text !== '') {
      onChange(parseTimeOfDay(text));
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? toCalendarDate(value) : toTimeOfDay(value)}
      min={minimumDate && toCalendarDate(minimumDate)}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={(event) => handleChange(event.target.value)}
      style={{
        padding: spacing.md,
        fontFamily: textVariants.body.fontFamily,
        fontSize: textVariants.body.fontSize,
        colorScheme: 'light dark',
      }}
    />
  );
}
