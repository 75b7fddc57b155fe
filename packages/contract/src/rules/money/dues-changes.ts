import { addCalendarDays, getLatestDate, getMonthStart, type CalendarDate } from '../calendar-dates';
import {
  getFollowingDueDate,
  getPeriodDuesCents,
  getScheduledDueDate,
  type BillingPeriod,
  type DueSchedule,
  type UnitDuesAmounts,
} from './billing';

/** How far ahead a change of dues can be scheduled. */
export const MAX_DUES_CHANGE_MONTHS = 36;

/** An amount that a unit's dues will have from `effectiveDate` on. */
export interface DuesStep {
  effectiveDate: CalendarDate;
  duesCents: number;
  billingPeriodMonths: number;
}

/** Returns the first due date, on or after `date`, that the dues job has yet to reach. */
export function getFirstDueDateFrom(schedule: DueSchedule, date: CalendarDate): CalendarDate {
  const dueDate = getScheduledDueDate(schedule, getLatestDate(date, schedule.nextDueDate));
  return dueDate >= date ? dueDate : getFollowingDueDate(schedule, dueDate);
}

/** Returns the first due date after `today` whose bills are not out. `billedPeriod` is the period of those that are. */
export function getFirstChangeableDueDate(
  schedule: DueSchedule & { billedPeriod?: BillingPeriod | null },
  today: CalendarDate,
): CalendarDate {
  const firstUnbilledDate = getLatestDate(
    addCalendarDays(today, 1),
    schedule.billedPeriod?.periodEnd ?? today,
  );
  return getFirstDueDateFrom(schedule, firstUnbilledDate);
}

/** Returns each due date on which the dues of `unit` will differ from those before, earliest first. */
export function listDuesSteps(schedule: DueSchedule, unit: UnitDuesAmounts): DuesStep[] {
  const steps = unit.scheduledChanges.map(({ firstMonth }) => {
    const effectiveDate = getFirstDueDateFrom(schedule, firstMonth);
    const duesCents = getPeriodDuesCents(unit, getMonthStart(effectiveDate));
    return { effectiveDate, duesCents, billingPeriodMonths: schedule.billingPeriodMonths };
  });
  return steps.filter((step, index) => step.duesCents !== (steps[index - 1] ?? unit).duesCents);
}
