import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Icon, type IconGlyph } from '../Icon';
import { HStack } from '../Stack';
import { Text } from '../Text';
import { createThemedStyles, useIsLargeText } from '../theme';
import { Touchable } from '../Touchable';
import { Field, useInputBoxStyle, type ControlledFieldProps } from './Field';

/** Each is just too wide for one more option to fit on the line. */
const MIN_OPTION_WIDTHS = { 1: '100%', 2: '45%', 3: '28%' } as const;

type ColumnCount = keyof typeof MIN_OPTION_WIDTHS;

export interface ChoiceOption<Value = string | number | boolean> {
  value: Value;
  label: string;
  icon?: IconGlyph;
}

interface OptionButtonProps {
  option: ChoiceOption;
  columnCount: ColumnCount;
  /** Defaults to true for an option without an icon. */
  isCentered?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionButton({
  option,
  columnCount,
  isCentered = !option.icon,
  isSelected,
  onPress,
}: OptionButtonProps): ReactNode {
  const styles = useStyles();
  const boxStyle = useInputBoxStyle({ isActive: isSelected, isInvalid: false });
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        boxStyle,
        { flexGrow: 1, flexBasis: MIN_OPTION_WIDTHS[columnCount] },
        isCentered && styles.centered,
        isSelected && styles.selected,
      ]}
    >
      {option.icon && <Icon glyph={option.icon} color={color} />}
      <Text
        color={color}
        align={isCentered ? 'center' : undefined}
        weight={isSelected ? 'semibold' : 'regular'}
      >
        {option.label}
      </Text>
    </Touchable>
  );
}

interface ChoiceFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  ChoiceOption['value']
> {
  options: readonly ChoiceOption[];
  columnCount?: ColumnCount;
  /** Called after the form value has changed. */
  onSelect?: () => void;
}

export function getOptionLabel(options: { value: unknown; label: string }[], value: unknown): string {
  return options.find((option) => option.value === value)?.label ?? '';
}

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  columnCount = 2,
  onSelect,
}: ChoiceFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const isLargeText = useIsLargeText();

  function selectOption(option: ChoiceOption): void {
    onChange(option.value);
    onSelect?.();
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message} focusRef={ref}>
      <HStack role="radiogroup" aria-label={label} gap="sm" align="stretch" canWrap>
        {options.map((option) => (
          <OptionButton
            key={option.label}
            option={option}
            columnCount={isLargeText ? 1 : columnCount}
            isSelected={option.value === value}
            onPress={() => selectOption(option)}
          />
        ))}
      </HStack>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { justifyContent: 'center' },
  selected: { backgroundColor: colors.primarySoft },
}));
