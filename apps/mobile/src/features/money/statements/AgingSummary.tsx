import {
  AGING_BUCKET_NAMES,
  AGING_BUCKETS,
  formatCents,
  formatCount,
  joinDetails,
  type AgingBucketName,
  type AgingTotals,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReportTotal } from '../../../components/reports/ReportTotal';
import { Card, HStack, MotionView, radii, spacing, Text, useColors, type ColorName } from '../../../ui';

/** Buckets count from the due date, so they hold dues that are still in their grace period and not late. */
export function formatBucketLabel(bucketName: AgingBucketName): string {
  return bucketName === 'currentCents' ? 'Due today or later' : `Due ${AGING_BUCKETS[bucketName].label} ago`;
}

const BUCKET_SHADES: Record<AgingBucketName, { color: ColorName; opacity: number }> = {
  currentCents: { color: 'primaryMuted', opacity: 1 },
  days1To30Cents: { color: 'warning', opacity: 0.7 },
  days31To60Cents: { color: 'danger', opacity: 0.6 },
  days61To90Cents: { color: 'danger', opacity: 0.8 },
  over90DaysCents: { color: 'danger', opacity: 1 },
};

export function AgingSummary({ totals }: { totals: AgingTotals }): ReactNode {
  const colors = useColors();
  const buckets = AGING_BUCKET_NAMES.map((name) => {
    const { color, opacity } = BUCKET_SHADES[name];
    const markStyle = { backgroundColor: colors[color], opacity };
    return { label: formatBucketLabel(name), amountCents: totals[name], markStyle };
  });
  const owedBuckets = buckets.filter((bucket) => bucket.amountCents > 0);
  return (
    <Card>
      <ReportTotal
        label="Owed today"
        amountCents={totals.balanceCents + totals.creditCents}
        caption={joinDetails([
          formatCount(totals.owingAccountCount, 'account'),
          totals.creditCents > 0 && `${formatCents(totals.creditCents)} paid ahead`,
        ])}
      />
      <MotionView effect="meter">
        <HStack aria-hidden gap="xs" style={styles.bar}>
          {owedBuckets.map(({ label, amountCents, markStyle }) => (
            <View key={label} style={[styles.mark, markStyle, { flexGrow: amountCents }]} />
          ))}
        </HStack>
      </MotionView>
      {buckets.map(({ label, amountCents, markStyle }) => (
        <HStack key={label} accessible justify="space-between" canWrap style={styles.legendRow}>
          <HStack gap="sm">
            <View style={[styles.mark, markStyle]} />
            <Text color="textMuted">{label}</Text>
          </HStack>
          <Text
            isTabular
            weight={amountCents > 0 ? 'semibold' : 'regular'}
            color={amountCents > 0 ? 'text' : 'textMuted'}
          >
            {formatCents(amountCents)}
          </Text>
        </HStack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.xs },
  legendRow: { columnGap: spacing.sm },
  mark: { width: spacing.md, height: spacing.md, borderRadius: radii.full },
});
