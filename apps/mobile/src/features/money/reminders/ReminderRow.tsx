import {
  endpoints,
  formatCents,
  formatCount,
  formatRecentDate,
  formatUnitName,
  isUnreachableReason,
  UNREACHABLE_REASON_LABELS,
  type CalendarDate,
  type ReminderCandidate,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useEndpointMutation } from '../../../api/hooks';
import { useAction } from '../../../components/actions/use-action';
import { useFeedback } from '../../../components/actions/use-feedback';
import { DeliveryBadge } from '../../../components/details/DeliveryStatus';
import { getOverdueTone } from '../../../components/units/UnitBalance';
import { UnitRow } from '../../../components/units/UnitRow';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { Badge, Button } from '../../../ui';

function describeStatus(
  { status, lastRemindedOn, deliveryStatus, needsMailing }: ReminderCandidate,
  today: CalendarDate,
): string {
  if (isUnreachableReason(status)) {
    return UNREACHABLE_REASON_LABELS[status];
  }
  if (status === 'payment_processing') {
    return 'Bank payment on its way';
  }
  if (status === 'on_plan' || status === 'on_hold') {
    return status === 'on_plan' ? 'Nothing is due yet' : 'Gets no reminders';
  }
  if (needsMailing) {
    return 'Reminder waiting in To mail';
  }
  if (lastRemindedOn === null) {
    return 'Not reminded yet';
  }
  if (deliveryStatus === 'held') {
    return 'Reminder on hold: daily e-mail limit';
  }
  if (deliveryStatus === 'sending') {
    return 'Reminder on its way';
  }
  if (deliveryStatus === 'failed') {
    return "The last reminder couldn't be delivered";
  }
  return `Reminded ${lastRemindedOn === today ? 'today' : formatRecentDate(lastRemindedOn, today)}`;
}

function describeCandidate(candidate: ReminderCandidate, today: CalendarDate): string {
  const { overdueCents, daysOverdue, isFormerOwner } = candidate;
  const lines = [
    isFormerOwner && 'Former owner',
    `${formatCents(overdueCents)} · ${formatCount(daysOverdue, 'day')} late`,
    describeStatus(candidate, today),
  ];
  return lines.filter(Boolean).join('\n');
}

function RemindButton({ candidate }: { candidate: ReminderCandidate }): ReactNode {
  const isOnline = useIsOnline();
  const { showSuccess } = useFeedback();
  const remindUnit = useEndpointMutation(endpoints.remindUnit);
  const remindAction = useAction(async () => {
    await remindUnit({ unitId: candidate.unitId, ownershipId: candidate.ownershipId });
    const unitName = formatUnitName(candidate.unitLabel);
    showSuccess(
      candidate.isOnPaper
        ? `The reminder for ${unitName} will be in To mail.`
        : `Sending a reminder to ${unitName}.`,
    );
  });
  return (
    <Button
      label="Remind"
      accessibilityLabel={`Remind ${formatUnitName(candidate.unitLabel)}`}
      variant="secondary"
      shape="pill"
      isDisabled={!isOnline}
      isLoading={remindAction.isRunning}
      onPress={remindAction.run}
    />
  );
}

export function ReminderRow({ candidate }: { candidate: ReminderCandidate }): ReactNode {
  const navigation = useNavigation();
  const { today } = useMembership();
  const rowProps = {
    label: candidate.unitLabel,
    ownerNames: candidate.ownerNames,
    detail: describeCandidate(candidate, today),
    tone: getOverdueTone(candidate.daysOverdue),
  };
  switch (candidate.status) {
    case 'ready':
      return <UnitRow {...rowProps} trailing={<RemindButton candidate={candidate} />} />;
    case 'reminded_today':
      return <UnitRow {...rowProps} trailing={<DeliveryBadge status={candidate.deliveryStatus} />} />;
    case 'payment_processing':
      return <UnitRow {...rowProps} trailing={<Badge label="Paying" tone="info" />} />;
    case 'on_plan':
      return <UnitRow {...rowProps} trailing={<Badge label="On a plan" tone="info" />} />;
    case 'on_hold':
      return <UnitRow {...rowProps} trailing={<Badge label="On hold" />} />;
    case 'no_address':
    case 'unsubscribed':
      return (
        <UnitRow {...rowProps} onPress={() => navigation.navigate('Unit', { unitId: candidate.unitId })} />
      );
  }
}
