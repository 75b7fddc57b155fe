import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Field, PickerButton, type ControlledFieldProps, type IconGlyph } from '../../ui';

export interface PickerProps<Value> {
  value: Value;
  onSelect: (value: Value) => void;
}

interface InlinePickerFieldProps<Values extends FieldValues, Value> extends ControlledFieldProps<
  Values,
  Value
> {
  icon: IconGlyph;
  isOptional?: boolean;
  /** Returns undefined while nothing is chosen. */
  formatValue: (value: Value) => string | undefined;
  Picker: (props: PickerProps<Value>) => ReactNode;
}

/** `Picker` opens under the field, because the form is already a modal. */
export function InlinePickerField<Values extends FieldValues, Value>({
  control,
  name,
  label,
  hint,
  icon,
  isOptional,
  formatValue,
  Picker,
}: InlinePickerFieldProps<Values, Value>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue: Value): void {
    onChange(newValue);
    setIsOpen(false);
  }

  return (
    <Field
      label={label}
      labelDetail={isOptional ? 'Optional' : undefined}
      hint={hint}
      errorMessage={fieldState.error?.message}
      focusRef={ref}
      isExpanded={isOpen}
    >
      <PickerButton
        label={label}
        valueText={formatValue(value)}
        placeholder="Choose one"
        icon={icon}
        isOpen={isOpen}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Picker value={value} onSelect={selectValue} />}
    </Field>
  );
}
