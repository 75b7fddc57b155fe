import { formatCents, formatDate, type BankOverview } from '@hoa/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Polygon, Polyline } from 'react-native-svg';
import { DisplayText, HeroCard, HStack, Text, useColors, VStack } from '../../../ui';

const CHART_HEIGHT = 56;
const LINE_WIDTH = 2.5;
const DOT_RADIUS = 4.5;
/** The lowest balance is drawn this far above the bottom, so that it does not look like zero. */
const BASE_HEIGHT = 12;
/** The chart's height stands for at least this part of the balance, so that a small change looks small. */
const MIN_RANGE_RATIO = 0.02;

type History = BankOverview['history'];

function getChartPoints(history: History, width: number): { left: number; top: number }[] {
  const balances = history.map(({ balanceCents }) => balanceCents);
  const minCents = Math.min(...balances);
  const rangeCents = Math.max(Math.max(...balances) - minCents, minCents * MIN_RANGE_RATIO);
  return balances.map((balanceCents, index) => {
    const heightRatio = rangeCents === 0 ? 0 : (balanceCents - minCents) / rangeCents;
    return {
      left: (index / (balances.length - 1)) * (width - DOT_RADIUS),
      top: CHART_HEIGHT - BASE_HEIGHT - heightRatio * (CHART_HEIGHT - BASE_HEIGHT - DOT_RADIUS),
    };
  });
}

function HistoryChart({ history }: { history: History }): ReactNode {
  const { accent } = useColors();
  const [width, setWidth] = useState(0);
  const points = getChartPoints(history, width);
  const lastPoint = points.at(-1);
  const line = points.map(({ left, top }) => `${left},${top}`).join(' ');
  const description = history
    .map(({ date, balanceCents }) => `${formatDate(date, 'medium')}: ${formatCents(balanceCents)}`)
    .join('. ');
  return (
    <View
      accessible
      role="img"
      aria-label={`In the bank over time. ${description}`}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && lastPoint && (
        <Svg width={width} height={CHART_HEIGHT}>
          <Polygon
            points={`0,${CHART_HEIGHT} ${line} ${lastPoint.left},${CHART_HEIGHT}`}
            fill={accent}
            fillOpacity={0.14}
          />
          <Polyline
            points={line}
            fill="none"
            stroke={accent}
            strokeWidth={LINE_WIDTH}
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.left} cy={lastPoint.top} r={DOT_RADIUS} fill={accent} />
        </Svg>
      )}
    </View>
  );
}

/** `history` has at least the opening date and today. */
export function BalanceHistoryCard({ history }: { history: History }): ReactNode {
  const firstDate = history[0]?.date;
  return (
    <HeroCard hasMotif={false}>
      <VStack accessible>
        <Text color="onHeroMuted">In the bank</Text>
        <DisplayText color="onHero">{formatCents(history.at(-1)?.balanceCents ?? 0)}</DisplayText>
      </VStack>
      <VStack gap="xs">
        <HistoryChart history={history} />
        <HStack aria-hidden justify="space-between">
          <Text variant="caption" color="onHeroMuted">
            {firstDate && `${formatDate(firstDate, 'shortMonth')} ${formatDate(firstDate, 'year')}`}
          </Text>
          <Text variant="caption" color="onHeroMuted">
            Today
          </Text>
        </HStack>
      </VStack>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
