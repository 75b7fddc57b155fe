import {
  formatRecentDate,
  formatUnitName,
  getStepLabel,
  type CalendarDate,
  type ViolationSummary,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useMembership } from '../../session/contexts';
import { BadgeRow } from '../rows/BadgeRow';
import { getViolationBadge } from './violation-appearance';

function describeProgress({ nextStep, observedOn }: ViolationSummary, today: CalendarDate): string {
  return nextStep === null ? `Seen ${formatRecentDate(observedOn, today)}` : getStepLabel(nextStep);
}

export function ViolationRow({ violation }: { violation: ViolationSummary }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  return (
    <BadgeRow
      icon={Flag}
      photo={violation.photos[0]}
      title={violation.category}
      subtitle={`${formatUnitName(violation.unitLabel)}\n${describeProgress(violation, today)}`}
      badge={getViolationBadge(violation, today)}
      // From another violation, `navigate` would replace that screen's record instead of adding a screen.
      onPress={() => navigation.dispatch(StackActions.push('Violation', { violationId: violation.id }))}
    />
  );
}
