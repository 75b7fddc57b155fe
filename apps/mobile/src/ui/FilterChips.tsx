import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';

export interface SingleChoiceProps<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function formatOptionLabel({ label, count }: { label: string; count?: number }): string {
  return count === undefined ? label : `${label} ${count.toLocaleString('en-US')}`;
}

export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="caption" weight="semibold" color={isSelected ? 'background' : 'text'}>
                {formatOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Chips scroll through the screen's gutter, and their touch targets extend into the gaps above and below.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  chip: {
    borderRadius: radii.full,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
}));
