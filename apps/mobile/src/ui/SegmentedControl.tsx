import type { ReactNode } from 'react';
import { formatOptionLabel, type SingleChoiceProps } from './FilterChips';
import { HStack } from './Stack';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <HStack role="tablist" canWrap style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="caption"
              weight="semibold"
              align="center"
              color={isSelected ? 'text' : 'textMuted'}
            >
              {formatOptionLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.control, padding: sizes.selectedBorder, backgroundColor: colors.surfaceMuted },
  segment: { flexGrow: 1, borderRadius: radii.tile, paddingHorizontal: spacing.xs },
  selectedSegment: { backgroundColor: colors.surfaceRaised },
}));
