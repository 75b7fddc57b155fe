import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { useColors, useIsLargeText } from './theme';
import { radii, sizes, spacing, tones } from './tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: tones.primary,
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  surface: { background: 'surface', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: tones.danger,
  destructive: { background: 'danger', foreground: 'onPrimary' },
} as const;

export interface ButtonProps {
  label: string;
  /** Tells apart buttons that share a `label`. It must contain `label`, for voice control. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconGlyph;
  variant?: keyof typeof VARIANT_COLORS;
  shape?: 'block' | 'pill';
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  icon,
  variant = 'primary',
  shape = 'block',
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { background, foreground } = isDisabled ? tones.neutral : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.base,
        styles[shape],
        isLargeText && styles.compact,
        isDisabled && variant === 'accent' && styles.dimmed,
        { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && !isLargeText && (
        <Icon glyph={icon} color={foreground} size={shape === 'pill' ? sizes.smallIcon : sizes.icon} />
      )}
      <Text
        variant={shape === 'pill' ? 'caption' : 'heading'}
        weight="semibold"
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  block: {
    minHeight: sizes.control,
    minWidth: 2 * sizes.control,
    borderRadius: radii.control,
    paddingHorizontal: spacing.xl,
  },
  // With `radii.full`, the corners would cut into a label of several lines.
  pill: { borderRadius: radii.hero, paddingHorizontal: spacing.lg },
  dimmed: { opacity: 0.55 },
  compact: { paddingHorizontal: spacing.md },
});
