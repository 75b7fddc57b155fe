import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { HStack } from './Stack';
import { Text } from './Text';
import { useColors } from './theme';
import { radii, spacing, textVariants, tones, type Tone } from './tokens';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconGlyph;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <HStack gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon glyph={icon} color={foreground} size={textVariants.badge.fontSize} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </HStack>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: radii.hero,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
