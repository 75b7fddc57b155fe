import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { ControlledFieldProps } from './Field';
import { LabeledInput, type LabeledInputProps } from './LabeledInput';

export type NumberFieldProps<Values extends FieldValues> = ControlledFieldProps<Values, number> &
  LabeledInputProps & {
    parseText?: (text: string) => number | null;
    formatValue?: (value: number) => string;
  };

function parseInteger(text: string): number | null {
  return /^\s*\d+(,\d{3})*\s*$/.test(text) ? Number(text.replaceAll(',', '')) : null;
}

/** Stores a number, null for blank text, or NaN (which every schema rejects) for text that does not parse. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  parseText = parseInteger,
  formatValue = String,
  ...props
}: NumberFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [typedInput, setTypedInput] = useState<{ text: string; value: number | null }>();
  const formattedValue = typeof value === 'number' ? formatValue(value) : '';

  function changeText(text: string): void {
    const newValue = text.trim() === '' ? null : (parseText(text) ?? NaN);
    setTypedInput({ text, value: newValue });
    onChange(newValue);
  }

  return (
    <LabeledInput
      ref={ref}
      inputMode="numeric"
      // The typed text stays until the form sets a different value.
      value={typedInput && Object.is(typedInput.value, value) ? typedInput.text : formattedValue}
      onChangeText={changeText}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  );
}
