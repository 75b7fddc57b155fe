import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AdaptiveStack } from './AdaptiveStack';
import { Icon, type IconGlyph } from './Icon';
import { VStack } from './Stack';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { useColors, useIsLargeText } from './theme';
import { radii, spacing, tones, type Tone } from './tokens';

interface BannerProps {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconGlyph;
  action?: Action;
}

export function Banner({ tone, title, message, icon = CircleAlert, action }: BannerProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { foreground, background } = tones[tone];
  return (
    <AdaptiveStack style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isLargeText && <Icon glyph={icon} color={foreground} />}
      <VStack accessible role="alert" style={styles.text}>
        <Text variant="caption" weight="semibold" color={foreground}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
      </VStack>
      {action && <TextButton {...action} color={tone === 'neutral' ? 'primary' : foreground} />}
    </AdaptiveStack>
  );
}

const styles = StyleSheet.create({
  banner: { columnGap: spacing.md, borderRadius: radii.control, paddingHorizontal: spacing.lg },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', paddingVertical: spacing.md },
});
