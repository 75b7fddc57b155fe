import { formatCents } from '@hoa/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HStack, Icon, sizes, spacing, Text, Touchable, useIsLargeText, type ColorName } from '../../ui';

const CHEVRON_SIZE = 16;

interface FigureRowProps {
  label: string;
  amountCents: number;
  isTotal?: boolean;
  color?: ColorName;
  /** Opens the records behind the amount. */
  onPress?: () => void;
  /** Aligns the amount with those of pressable rows in the same group. */
  hasChevronSpace?: boolean;
}

/** One line of a report. */
export function FigureRow({
  label,
  amountCents,
  isTotal = false,
  color,
  onPress,
  hasChevronSpace = onPress !== undefined,
}: FigureRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      <HStack flex={1} canWrap={isLargeText} style={styles.texts}>
        <Text
          weight={isTotal ? 'semibold' : 'regular'}
          style={isLargeText ? styles.stackedLabel : styles.label}
        >
          {label}
        </Text>
        <Text isTabular weight={isTotal ? 'semibold' : 'medium'} color={color}>
          {formatCents(amountCents)}
        </Text>
      </HStack>
      {hasChevronSpace && (
        <View style={styles.chevron}>{onPress && <Icon glyph={ChevronRight} size={CHEVRON_SIZE} />}</View>
      )}
    </>
  );
  if (onPress === undefined) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** The total of a month or a budget: a surplus, or a deficit when `amountCents` is negative. */
export function SurplusRow({
  amountCents,
  ...props
}: Pick<FigureRowProps, 'amountCents' | 'onPress' | 'hasChevronSpace'>): ReactNode {
  const isDeficit = amountCents < 0;
  return (
    <FigureRow
      label={isDeficit ? 'Short by' : 'Left over'}
      amountCents={Math.abs(amountCents)}
      color={isDeficit ? 'danger' : 'primary'}
      isTotal
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { columnGap: spacing.md },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
  chevron: { width: CHEVRON_SIZE, marginRight: -spacing.sm },
});
