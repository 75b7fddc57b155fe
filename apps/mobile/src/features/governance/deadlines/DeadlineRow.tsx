import {
  formatRecentDate,
  formatRecurrence,
  formatTimeUntilDue,
  getLeadStartDate,
  getZonedInstant,
  joinDetails,
  type CalendarDate,
  type Deadline,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DatedRow } from '../../../components/rows/DatedRow';
import { useMembership } from '../../../session/contexts';
import type { BadgeProps } from '../../../ui';

/** Returns undefined for an open deadline whose lead time has not begun. */
export function getDeadlineBadge(deadline: Deadline, today: CalendarDate): BadgeProps | undefined {
  if (deadline.completedOn !== null) {
    return { label: 'Done', tone: 'primary' };
  }
  if (today < getLeadStartDate(deadline)) {
    return undefined;
  }
  return deadline.dueOn < today ? { label: 'Late', tone: 'danger' } : { label: 'Due soon', tone: 'warning' };
}

export function DeadlineRow({ deadline }: { deadline: Deadline }): ReactNode {
  const { id: deadlineId, title, dueOn, recurrenceMonths, assignee, completedOn } = deadline;
  const navigation = useNavigation();
  const { timeZone, today } = useMembership();
  const badge = getDeadlineBadge(deadline, today);
  const details =
    completedOn === null
      ? [
          badge ? formatTimeUntilDue(dueOn, today) : formatRecurrence(recurrenceMonths),
          assignee?.name ?? 'Not assigned',
        ]
      : [`Done ${formatRecentDate(completedOn, today)}`, deadline.completedByName];
  return (
    <DatedRow
      title={title}
      subtitle={joinDetails(details)}
      instant={getZonedInstant(dueOn, '12:00', timeZone)}
      tone={badge?.tone ?? 'neutral'}
      onPress={() => navigation.navigate('Deadline', { deadlineId })}
    />
  );
}
