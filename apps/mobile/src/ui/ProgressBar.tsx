import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MotionView } from './Motion';
import { useColors } from './theme';
import { radii } from './tokens';

const BAR_HEIGHT = 6;

const VARIANT_COLORS = {
  onSurface: { track: 'surfaceMuted', fill: 'primary' },
  onHero: { track: 'inputBorder', fill: 'accent' },
} as const;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
}

export function ProgressBar({ fraction, label, variant = 'onSurface' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const { track, fill } = VARIANT_COLORS[variant];
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors[track] }]}
    >
      <MotionView
        effect="meter"
        style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[fill] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: BAR_HEIGHT, borderRadius: radii.full },
});
