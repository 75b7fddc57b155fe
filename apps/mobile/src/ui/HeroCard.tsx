import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HousesMotif } from './HousesMotif';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

const MOTIF_WIDTH = 150;

export function HeroCard({
  children,
  hasMotif = true,
}: {
  children: ReactNode;
  hasMotif?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {hasMotif && (
        <View style={styles.motif}>
          <HousesMotif width={MOTIF_WIDTH} color="onHeroMuted" />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  motif: { position: 'absolute', top: spacing.md, right: -spacing.sm, opacity: 0.25 },
}));
