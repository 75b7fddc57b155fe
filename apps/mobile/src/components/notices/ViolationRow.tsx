import {
  formatRecentDate,
  formatUnitName,
  isPastCureDate,
  isViolationAwaitingCure,
  joinDetails,
  type CalendarDate,
  type ViolationSummary,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { describeTimeLeft } from '../letters/letter-appearance';
import { BadgeRow } from '../rows/BadgeRow';
import { getViolationBadge } from './violation-appearance';

function describeDate({ status, observedOn, cureBy }: ViolationSummary, today: CalendarDate): string {
  if (!isViolationAwaitingCure(status) || cureBy === null) {
    return `Seen ${formatRecentDate(observedOn, today)}`;
  }
  return isPastCureDate(cureBy, today)
    ? describeTimeLeft(cureBy, today)
    : `Fix by ${formatRecentDate(cureBy, today)}`;
}

export function ViolationRow({ violation }: { violation: ViolationSummary }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  return (
    <BadgeRow
      icon={Flag}
      title={violation.category}
      subtitle={joinDetails([formatUnitName(violation.unitLabel), describeDate(violation, today)])}
      badge={getViolationBadge(violation, today)}
      // From another violation, `navigate` would replace that screen's record instead of adding a screen.
      onPress={() => navigation.dispatch(StackActions.push('Violation', { violationId: violation.id }))}
    />
  );
}
