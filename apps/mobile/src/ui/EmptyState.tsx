import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';
import { useColors, useIsLargeText } from './theme';
import { radii, sizes, spacing, tones, type Tone } from './tokens';

const CIRCLE_SIZE = 88;

interface EmptyStateProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone = 'primary', action }: EmptyStateProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  return (
    <VStack gap="lg" align="center" style={[styles.container, isLargeText && styles.compactContainer]}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon glyph={icon} color={foreground} size={sizes.tile} />
      </View>
      <VStack gap="sm" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        )}
      </VStack>
      {action && <Button variant="secondary" {...action} />}
    </VStack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xxl, paddingTop: 2 * spacing.xxxl, paddingBottom: spacing.xxxl },
  compactContainer: { paddingHorizontal: 0, paddingTop: spacing.lg },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  text: { alignSelf: 'stretch' },
});
