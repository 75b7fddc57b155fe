import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { radii } from './tokens';

const BAR_HEIGHT = 6;

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  fill: { height: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.primary },
}));
