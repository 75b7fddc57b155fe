import {
  formatCents,
  formatDate,
  formatDuesSchedule,
  formatWholeDollars,
  getBudgetTitle,
  splitCents,
  sumCents,
  type DuesBreakdown,
} from '@hoa/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  HStack,
  Icon,
  radii,
  RowGroup,
  sizes,
  spacing,
  Text,
  TotalText,
  Touchable,
  useColors,
  useIsLargeText,
  VStack,
  type ColorName,
} from '../../../ui';

/** The first parts get these colors. The rest are added up, and share `OTHER_COLOR`. */
const PART_COLORS: ColorName[] = ['primary', 'primaryMuted', 'info', 'warning'];
const OTHER_COLOR = 'inputBorder';

const BAR_HEIGHT = 12;
const DOT_SIZE = 10;

interface DuesPart {
  label: string;
  amountCents: number;
  color: ColorName;
}

/** Someone who pays no dues sees the budget's own amounts. */
function listDuesParts({ parts, duesCents }: DuesBreakdown): DuesPart[] {
  const annualAmounts = parts.map((part) => part.annualCents);
  const amounts = duesCents > 0 ? splitCents(duesCents, annualAmounts) : annualAmounts;
  return parts.map(({ label }, index) => ({
    label,
    amountCents: amounts[index] ?? 0,
    color: PART_COLORS[index] ?? OTHER_COLOR,
  }));
}

function getHeadline(breakdown: DuesBreakdown): { caption: string; amount: string } {
  const { fiscalYear, parts, duesCents, unitCount, effectiveDate } = breakdown;
  if (duesCents === 0) {
    const annualCents = sumCents(parts.map((part) => part.annualCents));
    return {
      caption: `The ${getBudgetTitle(fiscalYear)}`,
      amount: `${formatWholeDollars(annualCents)} a year`,
    };
  }
  const homes = unitCount > 1 ? ` for ${unitCount} homes` : '';
  const start = effectiveDate === null ? '' : ` from ${formatDate(effectiveDate, 'short')}`;
  return {
    caption: `Your dues${homes}${start}, by the ${getBudgetTitle(fiscalYear)}`,
    amount: formatDuesSchedule(breakdown),
  };
}

function PartRow({ label, amountCents, color, canExpand }: DuesPart & { canExpand?: boolean }): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <HStack accessible={!canExpand} gap="md" style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <HStack flex={1} canWrap={isLargeText} style={styles.texts}>
        <HStack gap="xs" style={isLargeText ? styles.stackedLabel : styles.label}>
          <Text weight="medium">{label}</Text>
          {canExpand && <Icon glyph={ChevronDown} size={sizes.smallIcon} />}
        </HStack>
        <Text weight="semibold" isTabular>
          {formatCents(amountCents)}
        </Text>
      </HStack>
    </HStack>
  );
}

/** Splits the member's dues in the proportions of the adopted budget. */
export function DuesBreakdownCard({ breakdown }: { breakdown: DuesBreakdown }): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const { caption, amount } = getHeadline(breakdown);
  const parts = listDuesParts(breakdown);
  const otherParts = parts.slice(PART_COLORS.length);
  const otherTotal: DuesPart = {
    label: 'Everything else',
    amountCents: sumCents(otherParts.map((part) => part.amountCents)),
    color: OTHER_COLOR,
  };
  const mainParts = otherParts.length > 1 ? [...parts.slice(0, PART_COLORS.length), otherTotal] : parts;
  return (
    <RowGroup>
      <Card accessible>
        <VStack>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          <TotalText variant="largeTitle">{amount}</TotalText>
        </VStack>
        <HStack aria-hidden style={styles.bar}>
          {mainParts.map(({ amountCents, color }, index) => (
            <View
              key={index}
              style={[styles.segment, { flexGrow: amountCents, backgroundColor: colors[color] }]}
            />
          ))}
        </HStack>
      </Card>
      {(isExpanded ? parts : mainParts).map((part, index) =>
        part === otherTotal ? (
          <Touchable key={index} aria-expanded={false} onPress={() => setIsExpanded(true)}>
            <PartRow {...part} canExpand />
          </Touchable>
        ) : (
          <PartRow key={index} {...part} />
        ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  bar: { gap: sizes.selectedBorder },
  segment: { flexBasis: BAR_HEIGHT / 2, height: BAR_HEIGHT, borderRadius: spacing.xs },
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
  texts: { columnGap: spacing.md },
  label: { flex: 1 },
  stackedLabel: { width: '100%' },
});
