import {
  addCalendarDays,
  addCalendarMonths,
  countMonthsBetween,
  getMonthStart,
  setDayOfMonth,
  type CalendarDate,
} from './calendar-dates';
import { formatDate } from './date-formats';

export const BILLING_PERIOD_MONTHS = [1, 3, 6, 12] as const;
export const MAX_DUE_DAY = 28;
export const DEFAULT_GRACE_PERIOD_DAYS = 15;
export const MAX_GRACE_PERIOD_DAYS = 90;

const MONTHS_PER_YEAR = 12;

export interface BillingSchedule {
  nextDueDate: CalendarDate;
  billingPeriodMonths: number;
}

/** Whole months, from `periodStart` up to but not including `periodEnd`. */
export interface BillingPeriod {
  periodStart: CalendarDate;
  periodEnd: CalendarDate;
}

/** Returns the first date after `date` that falls on `dueDay`. */
export function getFirstDueDateAfter(date: CalendarDate, dueDay: number): CalendarDate {
  const dueDate = setDayOfMonth(date, dueDay);
  return dueDate > date ? dueDate : addCalendarMonths(dueDate, 1);
}

/** Returns the period that contains `date`. Periods are aligned to the month of `schedule.nextDueDate`. */
export function getBillingPeriod(schedule: BillingSchedule, date: CalendarDate): BillingPeriod {
  const { nextDueDate, billingPeriodMonths } = schedule;
  const periodIndex = Math.floor(countMonthsBetween(nextDueDate, date) / billingPeriodMonths);
  const periodStart = addCalendarMonths(getMonthStart(nextDueDate), periodIndex * billingPeriodMonths);
  return { periodStart, periodEnd: addCalendarMonths(periodStart, billingPeriodMonths) };
}

/** Formats a period as `March`, `Jan–Mar`, `2027` or `2027–2028`. */
export function formatBillingPeriod({ periodStart, periodEnd }: BillingPeriod): string {
  const monthCount = countMonthsBetween(periodStart, periodEnd);
  if (monthCount === 1) {
    return formatDate(periodStart, 'month');
  }
  const style = monthCount === MONTHS_PER_YEAR ? 'year' : 'shortMonth';
  const firstLabel = formatDate(periodStart, style);
  const lastLabel = formatDate(addCalendarDays(periodEnd, -1), style);
  return firstLabel === lastLabel ? firstLabel : `${firstLabel}–${lastLabel}`;
}

/** Returns the date on which unpaid dues get their late fee: the day after the grace period ends. */
export function getLateFeeDate(dueDate: CalendarDate, gracePeriodDays: number): CalendarDate {
  return addCalendarDays(dueDate, gracePeriodDays + 1);
}
