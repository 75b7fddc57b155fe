import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DisplayText,
  Icon,
  MotionView,
  radii,
  sizes,
  spacing,
  Text,
  tones,
  useColors,
  VStack,
  type IconGlyph,
  type Tone,
} from '../../ui';

interface StatusHeaderProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  amount?: string;
  message?: string;
}

export function StatusHeader({
  icon,
  tone = 'primary',
  title,
  amount,
  message,
}: StatusHeaderProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <VStack gap="xs" style={styles.header}>
      <MotionView
        effect="completion"
        style={[styles.circle, styles.outerCircle, { backgroundColor: colors[background] }]}
      >
        <View style={[styles.circle, { backgroundColor: colors[foreground] }]}>
          <Icon glyph={icon} color="onPrimary" size={sizes.tile} />
        </View>
      </MotionView>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {amount !== undefined && <DisplayText align="center">{amount}</DisplayText>}
      {message !== undefined && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.md },
  circle: { padding: spacing.lg, borderRadius: radii.full },
  outerCircle: { alignSelf: 'center', marginBottom: spacing.md },
});
