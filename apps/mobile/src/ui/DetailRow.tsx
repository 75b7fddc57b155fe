import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HStack } from './Stack';
import { Text } from './Text';
import { useIsLargeText } from './theme';
import { sizes, spacing } from './tokens';

interface DetailRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label and its value, which moves to its own line when the text is large or both do not fit. */
export function DetailRow({ label, value, isTotal = false }: DetailRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <HStack accessible canWrap justify="space-between" style={styles.row}>
      <Text
        color={isTotal ? 'text' : 'textMuted'}
        weight={isTotal ? 'semibold' : 'regular'}
        style={isLargeText && styles.fullWidth}
      >
        {label}
      </Text>
      <Text weight={isTotal ? 'semibold' : 'medium'} isTabular={isTotal}>
        {value}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    alignContent: 'center',
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
