import { formatDailyReportHeadline, type DailyReport } from '@hoa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, HousesMotif, spacing, Text } from '../../ui';
import { useIsNarrowScreen } from '../screens/use-is-narrow-screen';

const MOTIF_WIDTH = 116;

/** The dark header of a `RowGroup`. */
export function ReportHeadline({ report, caption }: { report: DailyReport; caption: string }): ReactNode {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View style={styles.header}>
      {!isNarrowScreen && (
        <View style={styles.motif}>
          <HousesMotif width={MOTIF_WIDTH} color="onHeroMuted" />
        </View>
      )}
      <Text variant="caption" color="onHeroMuted">
        {caption}
      </Text>
      <Text variant="title" color="onHero">
        {formatDailyReportHeadline(report)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { padding: spacing.lg, backgroundColor: colors.hero, overflow: 'hidden' },
  motif: { position: 'absolute', right: spacing.xs, bottom: -spacing.xs, opacity: 0.25 },
}));
