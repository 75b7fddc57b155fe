import { formatInstant, joinDetails, type Instant } from '@hoa/contract';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../session/contexts';
import { radii, Row, sizes, spacing, Text, tones, useColors, useIsLargeText, type Tone } from '../../ui';

function DateTile({ instant, tone }: { instant: Instant; tone: Tone }): ReactNode {
  const colors = useColors();
  const { timeZone } = useMembership();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Text variant="tab" weight="bold" color={foreground} style={styles.month}>
        {formatInstant(instant, timeZone, 'shortMonth')}
      </Text>
      <Text variant="heading" weight="bold" color={foreground}>
        {formatInstant(instant, timeZone, 'day')}
      </Text>
    </View>
  );
}

interface DatedRowProps extends Omit<ComponentProps<typeof Row>, 'leading' | 'subtitle'> {
  instant: Instant;
  tone: Tone;
  subtitle: string;
}

/** Shows the month and day of `instant` in a tile or, when large text needs the width, in the subtitle. */
export function DatedRow({ instant, tone, subtitle, ...rowProps }: DatedRowProps): ReactNode {
  const { timeZone } = useMembership();
  if (useIsLargeText()) {
    return (
      <Row subtitle={joinDetails([formatInstant(instant, timeZone, 'short'), subtitle])} {...rowProps} />
    );
  }
  return <Row leading={<DateTile instant={instant} tone={tone} />} subtitle={subtitle} {...rowProps} />;
}

const styles = StyleSheet.create({
  tile: { minWidth: sizes.touchTarget, alignItems: 'center', padding: spacing.xs, borderRadius: radii.tile },
  month: { textTransform: 'uppercase' },
});
