import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HStack } from './Stack';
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

/** The chips wrap, so that none is hidden beyond the edge of the screen. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <HStack role="tablist" canWrap style={styles.list}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="caption" weight="semibold" color={isSelected ? 'background' : 'text'}>
                {formatOptionLabel(option)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The touch targets extend into the gaps above and below.
  list: { columnGap: spacing.xs, marginVertical: -spacing.xs },
  touchTarget: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    borderRadius: radii.full,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
}));
