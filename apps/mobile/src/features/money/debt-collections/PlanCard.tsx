import { formatCents, formatRecentDate, joinDetails, type PaymentPlan } from '@hoa/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getPlanBadge } from '../../../components/units/CollectionRows';
import {
  Badge,
  createThemedStyles,
  DisplayText,
  HeroCard,
  HStack,
  MotionView,
  radii,
  spacing,
  Text,
  VStack,
} from '../../../ui';

const SEGMENT_HEIGHT = 8;

function PlanBadge({ plan }: { plan: PaymentPlan }): ReactNode {
  const styles = useStyles();
  const badge = getPlanBadge(plan);
  if (plan.status === 'active' && plan.collection.processingPaymentCents > 0) {
    return <Badge label="Paying" tone="info" />;
  }
  if (badge.tone !== 'primary') {
    return <Badge {...badge} />;
  }
  return (
    <View style={styles.accentBadge}>
      <Text variant="badge" color="onAccent">
        {badge.label}
      </Text>
    </View>
  );
}

function describeEnd({ endedOn, installments, collection: { today } }: PaymentPlan): string {
  return endedOn === null
    ? `Done on ${formatRecentDate(installments.at(-1)?.dueDate ?? today, today)}`
    : `Ended ${formatRecentDate(endedOn, today)}`;
}

export function PlanCard({ plan }: { plan: PaymentPlan }): ReactNode {
  const styles = useStyles();
  const progressText = `${plan.paidInstallmentCount} of ${plan.installmentCount} payments made`;
  return (
    <HeroCard hasMotif={false}>
      <VStack accessible gap="sm">
        <VStack>
          <HStack gap="sm" justify="space-between" canWrap>
            <Text color="onHeroMuted">Left to catch up</Text>
            <PlanBadge plan={plan} />
          </HStack>
          <DisplayText color="onHero">{formatCents(plan.remainingCents)}</DisplayText>
        </VStack>
        <HStack aria-hidden gap="xs">
          {plan.installments.map(({ number, outstandingCents }) =>
            outstandingCents === 0 ? (
              <MotionView key={number} effect="meter" style={styles.segment} />
            ) : (
              <View key={number} style={[styles.segment, styles.unpaidSegment]} />
            ),
          )}
        </HStack>
        <Text variant="caption" color="onHeroMuted">
          {joinDetails([progressText, describeEnd(plan)])}
        </Text>
      </VStack>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  accentBadge: {
    borderRadius: radii.hero,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.accent,
  },
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: radii.full, backgroundColor: colors.accent },
  unpaidSegment: { backgroundColor: colors.onHeroMuted, opacity: 0.25 },
}));
