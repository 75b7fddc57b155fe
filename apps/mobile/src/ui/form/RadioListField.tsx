import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { RowGroup } from '../Card';
import { SelectionRow } from '../SelectionRow';
import { Field, type ControlledFieldProps } from './Field';

interface RadioListFieldProps<Values extends FieldValues> extends ControlledFieldProps<Values, string> {
  options: readonly { value: string; title: string; subtitle?: string }[];
  /** Called after the form value has changed. */
  onSelect?: (value: string) => void;
}

/** Like `ChoiceField`, for options that are long or need a second line. */
export function RadioListField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  onSelect,
}: RadioListFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value: selectedValue, onChange } = field;

  function selectOption(value: string): void {
    onChange(value);
    onSelect?.(value);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message} focusRef={ref}>
      <View role="radiogroup" aria-label={label}>
        <RowGroup>
          {options.map(({ value, ...textProps }) => (
            <SelectionRow
              key={value}
              role="radio"
              isSelected={value === selectedValue}
              onPress={() => selectOption(value)}
              {...textProps}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  );
}
