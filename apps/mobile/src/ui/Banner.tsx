import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { HStack, VStack } from './Stack';
import { Text } from './Text';
import { TextButton, type Action } from './TextButton';
import { useColors } from './theme';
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
  const { foreground, background } = tones[tone];
  return (
    <HStack gap="md" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} color={foreground} />
      <VStack accessible role="alert" flex={1} style={styles.text}>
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
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.control, paddingHorizontal: spacing.lg },
  text: { paddingVertical: spacing.md },
});
