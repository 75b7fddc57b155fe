import {
  countDaysBetween,
  formatCount,
  formatRecentDate,
  formatUnitName,
  isPastCureDate,
  isViolationOpen,
  type CalendarDate,
  type ViolationSummary,
} from '@hoa/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useMembership } from '../session/contexts';
import { Badge, IconTile, Row } from '../ui';
import { getViolationBadge } from './violation-appearance';

function describeDate({ status, observedOn, cureBy }: ViolationSummary, today: CalendarDate): string {
  if (status === 'draft' || !isViolationOpen(status) || cureBy === null) {
    return `Seen ${formatRecentDate(observedOn, today)}`;
  }
  return isPastCureDate(cureBy, today)
    ? `${formatCount(countDaysBetween(cureBy, today), 'day')} late`
    : `Fix by ${formatRecentDate(cureBy, today)}`;
}

export function ViolationRow({ violation }: { violation: ViolationSummary }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const badge = getViolationBadge(violation, today);
  return (
    <Row
      title={violation.category}
      subtitle={`${formatUnitName(violation.unitLabel)} · ${describeDate(violation, today)}`}
      leading={<IconTile icon={Flag} tone={badge.tone} />}
      trailing={<Badge {...badge} />}
      // From another violation, `navigate` would replace that screen's record instead of adding a screen.
      onPress={() => navigation.dispatch(StackActions.push('Violation', { violationId: violation.id }))}
    />
  );
}
