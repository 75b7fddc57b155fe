import {
  canManageCommunity,
  formatCents,
  getActivePlan,
  getDebtCollectionNextStep,
  getStepLabel,
  PLAN_DELINQUENCY_DAYS,
  type DebtCollection,
  type PlanProgress,
  type PlanStatus,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { IconTile, Row, type BadgeProps } from '../../ui';
import { NEXT_STEP_TONES } from '../details/ProcessStatus';
import { BadgeRow } from '../rows/BadgeRow';

type PlanState = PlanProgress & { status?: PlanStatus };

const PLAN_BADGES: Record<PlanStatus, BadgeProps> = {
  active: { label: 'On track', tone: 'primary' },
  paid: { label: 'Paid off', tone: 'primary' },
  ended: { label: 'Ended', tone: 'neutral' },
  canceled: { label: 'Canceled', tone: 'neutral' },
};

export function getPlanBadge({
  status = 'active',
  remainingCents,
  behindCents,
  daysBehind,
}: PlanState): BadgeProps {
  if (status === 'active' && behindCents > 0) {
    return { label: 'Behind', tone: daysBehind >= PLAN_DELINQUENCY_DAYS ? 'danger' : 'warning' };
  }
  // A payment can be returned after it has paid a plan off.
  return PLAN_BADGES[status === 'paid' && remainingCents > 0 ? 'ended' : status];
}

export function PaymentPlanRow({ plan }: { plan: PlanState }): ReactNode {
  const navigation = useNavigation();
  return (
    <BadgeRow
      icon={CalendarCheck}
      title="Payment plan"
      subtitle={`${formatCents(plan.remainingCents)} left`}
      badge={getPlanBadge(plan)}
      onPress={() => navigation.navigate('PaymentPlan', { planId: plan.id })}
    />
  );
}

/** Leads from a ledger to its plan, or else to its next step. */
export function CollectionStatusRow({ collection }: { collection: DebtCollection }): ReactNode {
  const { unitId, ownershipId, hold } = collection;
  const navigation = useNavigation();
  const reader = canManageCommunity(useMembership()) ? 'board' : 'owner';
  const step = getDebtCollectionNextStep(collection, reader);
  const plan = getActivePlan(collection);
  if (plan !== null && hold === null) {
    return <PaymentPlanRow plan={plan} />;
  }
  return (
    step && (
      <Row
        title="Account status"
        subtitle={getStepLabel(step)}
        leading={<IconTile icon={hold === null ? Wallet : CirclePause} tone={NEXT_STEP_TONES[step.status]} />}
        onPress={() => navigation.navigate('DebtCollection', { unitId, ownershipId })}
      />
    )
  );
}
