import { formatDueDay, MAX_DUE_DAY } from '@hoa/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  createThemedStyles,
  Field,
  HStack,
  PickerButton,
  radii,
  spacing,
  Text,
  Touchable,
  type ControlledFieldProps,
} from '../../ui';

const DUE_DAYS = Array.from({ length: MAX_DUE_DAY }, (_, index) => index + 1);

function DayGrid({ value, onSelect }: { value: number; onSelect: (day: number) => void }): ReactNode {
  const styles = useStyles();
  return (
    <HStack role="radiogroup" aria-label="Day of the month" canWrap style={styles.grid}>
      {DUE_DAYS.map((day) => (
        <Touchable
          key={day}
          role="radio"
          aria-checked={day === value}
          onPress={() => onSelect(day)}
          style={[styles.day, day === value && styles.selectedDay]}
        >
          <Text align="center" weight="medium" color={day === value ? 'onPrimary' : 'text'}>
            {day}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

export function DueDayField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: ControlledFieldProps<Values, number>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);

  function selectDay(day: number): void {
    onChange(day);
    setIsOpen(false);
  }

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message} focusRef={ref}>
      <PickerButton
        label={label}
        valueText={`${formatDueDay(value)} of the month`}
        placeholder="Choose a day"
        icon={Calendar}
        isOpen={isOpen}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <DayGrid value={value} onSelect={selectDay} />}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  // Seven to a line, or fewer where the minimum touch target is wider.
  day: { width: '14.28%', borderRadius: radii.tile },
  selectedDay: { backgroundColor: colors.primary },
}));
