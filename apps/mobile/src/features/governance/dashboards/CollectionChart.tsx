import { formatCentsCompact, formatDate, type MonthlyCollection } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import {
  Badge,
  Card,
  HStack,
  spacing,
  Text,
  textVariants,
  TotalText,
  Touchable,
  useColors,
} from '../../../ui';

const CHART_HEIGHT = 76;
const BAR_WIDTH = 32;
/** gifted-charts adds this much space above the tallest bar. */
const CHART_TOP_PADDING = 10;
/** A month without charges keeps a short track, so that its column is not blank. */
const MIN_TRACK_FRACTION = 0.08;
/** Six month names must fit side by side. */
const MAX_LABEL_FONT_SCALE = 1.3;

interface BarLayerProps {
  bars: { value: number; frontColor: string }[];
  maxValue: number;
  width: number;
}

function BarLayer({ bars, maxValue, width }: BarLayerProps): ReactNode {
  const gap = width / bars.length - BAR_WIDTH;
  return (
    <View aria-hidden style={[styles.layer, { left: gap / 2 }]}>
      <BarChart
        data={bars}
        maxValue={maxValue}
        width={width}
        height={CHART_HEIGHT}
        barWidth={BAR_WIDTH}
        barBorderRadius={spacing.sm}
        spacing={gap}
        // gifted-charts applies this spacing twice, so the layer is offset instead.
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        xAxisThickness={0}
        yAxisThickness={0}
        animationDuration={0}
        hideYAxisText
        hideRules
        disableScroll
        disablePress
      />
    </View>
  );
}

function MonthSummary({
  month: { monthStart, paidCents, billedCents },
}: {
  month: MonthlyCollection;
}): ReactNode {
  return (
    <View accessible>
      <HStack gap="sm" justify="space-between" style={styles.summaryHeader}>
        <Text variant="caption" color="textMuted">
          Collected for {formatDate(monthStart, 'month')}
        </Text>
        {billedCents > 0 && paidCents > 0 && (
          <Badge tone="primary" label={`${Math.floor((100 * paidCents) / billedCents)}%`} />
        )}
      </HStack>
      <HStack align="baseline" canWrap style={styles.amounts}>
        <TotalText variant="title">{formatCentsCompact(paidCents)}</TotalText>
        <Text variant="caption" color="textMuted">
          of {formatCentsCompact(billedCents)} billed
        </Text>
      </HStack>
    </View>
  );
}

function describeMonth({ monthStart, paidCents, billedCents }: MonthlyCollection): string {
  return `${formatDate(monthStart, 'shortMonth')}: ${formatCentsCompact(paidCents)} collected of ${formatCentsCompact(billedCents)} billed`;
}

/** Draws the paid part of each month's charges. Each month is a button whose label gives its figures. */
export function CollectionChart({ collections }: { collections: MonthlyCollection[] }): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  // With quarterly or yearly dues, most months have no charges.
  const latestBilledIndex = collections.findLastIndex((month) => month.billedCents !== 0);
  const [selectedIndex = latestBilledIndex, setSelectedIndex] = useState<number>();
  const selectedMonth = collections[selectedIndex];
  const maxValue = Math.max(1, ...collections.map((month) => month.billedCents));
  const billedBars = collections.map((month) => ({
    value: Math.max(month.billedCents, MIN_TRACK_FRACTION * maxValue),
    frontColor: colors.surfaceMuted,
  }));
  const paidBars = collections.map((month, index) => ({
    value: month.paidCents,
    frontColor: index === selectedIndex ? colors.primary : colors.primaryMuted,
  }));

  return (
    <Card>
      {selectedMonth && <MonthSummary month={selectedMonth} />}
      <HStack onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && <BarLayer bars={billedBars} maxValue={maxValue} width={width} />}
        {width > 0 && <BarLayer bars={paidBars} maxValue={maxValue} width={width} />}
        {collections.map((month, index) => (
          <Touchable
            key={month.monthStart}
            aria-label={describeMonth(month)}
            onPress={() => setSelectedIndex(index)}
            style={styles.month}
          >
            <Text
              variant="caption"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              color={index === selectedIndex ? 'text' : 'textMuted'}
              weight={index === selectedIndex ? 'semibold' : 'regular'}
            >
              {formatDate(month.monthStart, 'shortMonth')}
            </Text>
          </Touchable>
        ))}
      </HStack>
    </Card>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, pointerEvents: 'none' },
  // As tall as the badge, so that the chart does not move when a month has none.
  summaryHeader: { minHeight: textVariants.badge.lineHeight + spacing.sm },
  amounts: { columnGap: spacing.xs },
  month: { flex: 1, minWidth: 0, paddingTop: CHART_TOP_PADDING + CHART_HEIGHT + spacing.xs },
});
