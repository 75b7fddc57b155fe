import { formatWholeDollars, roundToDollars, type BudgetFigures } from '@hoa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  HStack,
  MotionView,
  radii,
  spacing,
  Text,
  Touchable,
  useColors,
  useIsLargeText,
  type ColorName,
} from '../../../ui';

const BAR_HEIGHT = 6;
const MARKER_SIZE = { width: 2, height: 12 };

/** A `limit` should not be passed, and a `target` should be reached. */
type BudgetGoal = 'limit' | 'target';

interface Variance {
  label: string;
  /** `primary` unless the difference is for the worse. */
  tone: 'primary' | 'danger' | 'warning';
}

export function getVariance({ actualCents, budgetCents }: BudgetFigures, goal: BudgetGoal): Variance {
  const differenceCents = roundToDollars(actualCents - budgetCents);
  const amount = formatWholeDollars(Math.abs(differenceCents));
  if (differenceCents === 0) {
    return { label: 'On plan', tone: 'primary' };
  }
  if (goal === 'limit') {
    return differenceCents > 0
      ? { label: `${amount} over`, tone: 'danger' }
      : { label: `${amount} under`, tone: 'primary' };
  }
  return differenceCents < 0
    ? { label: `${amount} behind`, tone: 'warning' }
    : { label: `${amount} ahead`, tone: 'primary' };
}

/** The bar is the year's budget, and its marker the plan so far. The text beside it has the same figures. */
export function BudgetBar({ figures, color }: { figures: BudgetFigures; color: ColorName }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { actualCents, budgetCents, annualBudgetCents } = figures;
  const fullCents = Math.max(annualBudgetCents, actualCents, 1);
  const getPercent = (cents: number): number => (100 * Math.max(cents, 0)) / fullCents;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.track}>
        <MotionView
          effect="meter"
          style={[styles.track, { width: `${getPercent(actualCents)}%`, backgroundColor: colors[color] }]}
        />
      </View>
      {budgetCents > 0 && <View style={[styles.marker, { left: `${getPercent(budgetCents)}%` }]} />}
    </View>
  );
}

function VarianceCaption({ figures, variance }: { figures: BudgetFigures; variance: Variance }): ReactNode {
  const { label, tone } = variance;
  const planText = figures.budgetCents === figures.annualBudgetCents ? ' plan' : ' plan so far';
  const emphasis =
    tone === 'primary' ? ({ color: 'textMuted' } as const) : ({ color: tone, weight: 'semibold' } as const);
  if (figures.annualBudgetCents === 0) {
    return (
      <Text variant="caption" {...emphasis}>
        Not in the budget
      </Text>
    );
  }
  return (
    <Text variant="caption" color="textMuted">
      <Text variant="caption" {...emphasis}>
        {label}
      </Text>
      {`${tone === 'primary' ? '' : planText} · ${formatWholeDollars(figures.annualBudgetCents)} a year`}
    </Text>
  );
}

interface BudgetProgressRowProps {
  title: string;
  figures: BudgetFigures;
  goal: BudgetGoal;
  /** Opens the records behind the actual amount. */
  onPress: () => void;
}

export function BudgetProgressRow({ title, figures, goal, onPress }: BudgetProgressRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const variance = getVariance(figures, goal);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <HStack canWrap={isLargeText} align="flex-start" style={styles.heading}>
        <Text weight="medium" style={isLargeText ? styles.stackedTitle : styles.title}>
          {title}
        </Text>
        <Text weight="semibold" isTabular>
          {formatWholeDollars(figures.actualCents)}
        </Text>
      </HStack>
      <BudgetBar figures={figures} color={variance.tone} />
      <VarianceCaption figures={figures} variance={variance} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { columnGap: spacing.md },
  title: { flex: 1 },
  stackedTitle: { width: '100%' },
  bar: { height: MARKER_SIZE.height, justifyContent: 'center' },
  track: { height: BAR_HEIGHT, borderRadius: radii.full, backgroundColor: colors.surfaceMuted },
  marker: {
    ...MARKER_SIZE,
    position: 'absolute',
    marginLeft: -MARKER_SIZE.width / 2,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));
