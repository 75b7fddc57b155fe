import {
  formatDate,
  formatWholeDollars,
  getMonthRange,
  roundToDollars,
  type DuesBreakdown,
  type OwnerReport,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, HStack, Text, useIsLargeText, type ColorName } from '../../../ui';

function FigureTile({
  amountCents,
  label,
  color,
}: {
  amountCents: number;
  label: string;
  color?: ColorName;
}): ReactNode {
  return (
    <Card accessible style={[styles.tile, useIsLargeText() && styles.stackedTile]}>
      <Text variant="title" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {formatWholeDollars(amountCents)}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Card>
  );
}

function SpendingTile({ budgetCents, actualCents }: NonNullable<DuesBreakdown['spending']>): ReactNode {
  const differenceCents = roundToDollars(actualCents - budgetCents);
  if (differenceCents === 0) {
    return <FigureTile amountCents={actualCents} label="Spent, as planned" />;
  }
  return differenceCents > 0 ? (
    <FigureTile amountCents={differenceCents} label="Over budget" color="danger" />
  ) : (
    <FigureTile amountCents={-differenceCents} label="Under budget" color="primary" />
  );
}

/** The figures at the end of the latest closed month. */
export function ClosedMonthTiles({
  report,
  spending,
}: { report: OwnerReport } & Pick<DuesBreakdown, 'spending'>): ReactNode {
  return (
    <HStack gap="sm" align="stretch" canWrap>
      <FigureTile
        amountCents={report.figures.bank.reserveCents}
        label={`Reserves, ${formatDate(getMonthRange(report.month).endDate, 'short')}`}
      />
      {spending && <SpendingTile {...spending} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '45%', gap: 0 },
  stackedTile: { width: '100%' },
});
