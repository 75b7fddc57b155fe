import {
  AGING_BUCKET_NAMES,
  AGING_BUCKETS,
  formatCents,
  formatCount,
  type AgingBucketName,
  type AgingTotals,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, HStack, radii, spacing, Text, useColors, type ColorName } from '../../ui';
import { ReportTotal } from './ReportTotal';

const BUCKET_COLORS: Record<AgingBucketName, ColorName> = {
  currentCents: 'primaryMuted',
  days1To30Cents: 'primary',
  days31To60Cents: 'info',
  days61To90Cents: 'warning',
  over90DaysCents: 'danger',
};

export function AgingSummary({ totals }: { totals: AgingTotals }): ReactNode {
  const colors = useColors();
  const buckets = AGING_BUCKET_NAMES.map((name) => ({
    label: AGING_BUCKETS[name].label,
    amountCents: totals[name],
    backgroundColor: colors[BUCKET_COLORS[name]],
  }));
  const owedBuckets = buckets.filter((bucket) => bucket.amountCents > 0);
  const accountCount = formatCount(totals.owingAccountCount, 'account');
  return (
    <Card>
      <ReportTotal
        label="Owed today"
        amountCents={totals.balanceCents + totals.creditCents}
        caption={
          totals.creditCents > 0
            ? `${accountCount} · others paid ${formatCents(totals.creditCents)} ahead`
            : accountCount
        }
      />
      <HStack aria-hidden gap="xs" style={styles.bar}>
        {owedBuckets.map(({ label, amountCents, backgroundColor }) => (
          <View key={label} style={[styles.mark, { flexGrow: amountCents, backgroundColor }]} />
        ))}
      </HStack>
      {buckets.map(({ label, amountCents, backgroundColor }) => (
        <HStack key={label} accessible gap="sm" justify="space-between" canWrap>
          <HStack gap="sm">
            <View style={[styles.mark, { backgroundColor }]} />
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
  mark: { width: spacing.md, height: spacing.md, borderRadius: radii.full },
});
