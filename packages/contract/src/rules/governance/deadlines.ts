import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  getDayOfMonth,
  getMonthEnd,
  isCalendarDate,
  MONTHS_PER_YEAR,
  setDayOfMonth,
  type CalendarDate,
} from '../calendar-dates';
import { formatCount } from '../text';

/** The months from one occurrence of a deadline to the next. 0 does not repeat. */
export const RECURRENCE_MONTH_COUNTS = [0, 1, 3, 6, 12, 24, 36, 60] as const;

export const DEFAULT_LEAD_DAYS = 30;

/** Formats `Doesn't repeat`, `Every month` or `Every 3 years`. */
export function formatRecurrence(recurrenceMonths: number): string {
  if (recurrenceMonths === 0) {
    return "Doesn't repeat";
  }
  const [count, unit] =
    recurrenceMonths < MONTHS_PER_YEAR
      ? [recurrenceMonths, 'month']
      : [recurrenceMonths / MONTHS_PER_YEAR, 'year'];
  return count === 1 ? `Every ${unit}` : `Every ${formatCount(count, unit)}`;
}

/** Formats `Due in 12 days`, `Due today` or `3 days late`. */
export function formatTimeUntilDue(dueOn: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueOn);
  if (dayCount < 0) {
    return `${formatCount(-dayCount, 'day')} late`;
  }
  return dayCount === 0 ? 'Due today' : `Due in ${formatCount(dayCount, 'day')}`;
}

/** Returns the first day on which a deadline is in the daily report. */
export function getLeadStartDate({
  dueOn,
  leadDays,
}: {
  dueOn: CalendarDate;
  leadDays: number;
}): CalendarDate {
  return addCalendarDays(dueOn, -leadDays);
}

interface Recurrence {
  dueOn: CalendarDate;
  dueDay: number;
  recurrenceMonths: number;
}

/** A month without `dueDay` gets its last day. Returns null without a recurrence, or past the last `CalendarDate`. */
export function getNextOccurrenceDate({ dueOn, dueDay, recurrenceMonths }: Recurrence): CalendarDate | null {
  const monthEnd = getMonthEnd(addCalendarMonths(dueOn, recurrenceMonths));
  if (recurrenceMonths === 0 || !isCalendarDate(monthEnd)) {
    return null;
  }
  return setDayOfMonth(monthEnd, Math.min(dueDay, getDayOfMonth(monthEnd)));
}
