import { formatDueDay, MAX_DUE_DAY } from '@hoa/contract';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  createThemedStyles,
  HStack,
  radii,
  spacing,
  Text,
  Touchable,
  type ControlledFieldProps,
} from '../../ui';
import { InlinePickerField, type PickerProps } from './InlinePickerField';

const DUE_DAYS = Array.from({ length: MAX_DUE_DAY }, (_, index) => index + 1);

function DayGrid({ value, onSelect }: PickerProps<number>): ReactNode {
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

export function DueDayField<Values extends FieldValues>(
  props: ControlledFieldProps<Values, number>,
): ReactNode {
  return (
    <InlinePickerField<Values, number>
      icon={Calendar}
      formatValue={(day) => `${formatDueDay(day)} of the month`}
      Picker={DayGrid}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.surface },
  // Seven to a line, or fewer where the minimum touch target is wider.
  day: { width: '14.28%', borderRadius: radii.tile },
  selectedDay: { backgroundColor: colors.primary },
}));
