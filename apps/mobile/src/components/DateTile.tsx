import { formatInstant, type Instant } from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../session/contexts';
import { radii, sizes, spacing, Text, tones, useColors, type Tone } from '../ui';

/** Keeps the tile narrow enough to leave room for the title beside it. */
const MAX_FONT_SCALE = 1.4;

/** Shows the month and day of `instant` in the community's time zone. */
export function DateTile({ instant, tone }: { instant: Instant; tone: Tone }): ReactNode {
  const colors = useColors();
  const { timeZone } = useMembership();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text
        variant="tab"
        weight="bold"
        color={foreground}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.month}
      >
        {formatInstant(instant, timeZone, 'shortMonth')}
      </Text>
      <Text variant="heading" weight="bold" color={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatInstant(instant, timeZone, 'day')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: sizes.touchTarget, alignItems: 'center', padding: spacing.xs, borderRadius: radii.tile },
  month: { textTransform: 'uppercase' },
});
