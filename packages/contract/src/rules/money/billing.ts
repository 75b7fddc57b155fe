import {
  addCalendarDays,
  addCalendarMonths,
  countDaysBetween,
  countMonthsBetween,
  getMonthStart,
  MONTHS_PER_YEAR,
  setDayOfMonth,
  type CalendarDate,
} from '../calendar-dates';
import { formatDate } from '../date-formats';
import { DEBIT_NOTICE_DAYS } from './autopay';

export const BILLING_PERIOD_MONTHS = [1, 3, 6, 12] as const;
export const MAX_DUE_DAY = 28;
export const DEFAULT_GRACE_PERIOD_DAYS = 15;
export const MAX_GRACE_PERIOD_DAYS = 90;
export const BASIS_POINTS_PER_WHOLE = 10_000;

/** How many days before its due date a bill goes out. */
export const BILL_LEAD_DAYS = { monthly: 10, longer: 30 };

interface BillingSchedule {
  nextDueDate: CalendarDate;
  billingPeriodMonths: number;
}

/** After a change of `dueDay`, `nextDueDate` can fall on the previous due day once more. */
export interface DueSchedule extends BillingSchedule {
  dueDay: number;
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

/** Returns the due date of the period that contains `date`. */
export function getScheduledDueDate(schedule: DueSchedule, date: CalendarDate): CalendarDate {
  const { periodStart } = getBillingPeriod(schedule, date);
  return periodStart === getMonthStart(schedule.nextDueDate)
    ? schedule.nextDueDate
    : setDayOfMonth(periodStart, schedule.dueDay);
}

/** Returns the due date of the period after the one that contains `dueDate`. */
export function getFollowingDueDate(schedule: DueSchedule, dueDate: CalendarDate): CalendarDate {
  return getScheduledDueDate(schedule, addCalendarMonths(dueDate, schedule.billingPeriodMonths));
}

/** Returns the value that `schedule.nextDueDate` has once the dues job has run on `today`. */
export function getUpcomingDueDate(schedule: DueSchedule, today: CalendarDate): CalendarDate {
  let dueDate = schedule.nextDueDate;
  while (dueDate <= today) {
    dueDate = getFollowingDueDate(schedule, dueDate);
  }
  return dueDate;
}

/**
 * Moves `nextDueDate` to `dueDay` of its own month, so that no month is repeated or skipped, or of
 * `firstDueMonth` if that is given. `nextDueDate` stays when the move would backdate the dues. Unless the board
 * chose `firstDueMonth`, it also stays when the move would advance them to fewer than `DEBIT_NOTICE_DAYS` from `today`.
 */
export function getRescheduledDueDate(
  nextDueDate: CalendarDate,
  { dueDay, firstDueMonth }: { dueDay: number; firstDueMonth?: CalendarDate },
  today: CalendarDate,
): CalendarDate {
  const dueDate = setDayOfMonth(firstDueMonth ?? nextDueDate, dueDay);
  const minNoticeDays = firstDueMonth === undefined && dueDate < nextDueDate ? DEBIT_NOTICE_DAYS : 1;
  return countDaysBetween(today, dueDate) >= minNoticeDays ? dueDate : nextDueDate;
}

export function isDateInPeriod(date: CalendarDate, { periodStart, periodEnd }: BillingPeriod): boolean {
  return periodStart <= date && date < periodEnd;
}

/** Returns the parts of `period` that none of `billedPeriods` covers. Each of those must overlap `period`. */
export function listUnbilledPeriods(period: BillingPeriod, billedPeriods: BillingPeriod[]): BillingPeriod[] {
  const sortedPeriods = [...billedPeriods].sort((first, second) =>
    first.periodStart.localeCompare(second.periodStart),
  );
  const gaps: BillingPeriod[] = [];
  let { periodStart } = period;
  for (const billedPeriod of sortedPeriods) {
    gaps.push({ periodStart, periodEnd: billedPeriod.periodStart });
    if (billedPeriod.periodEnd > periodStart) {
      periodStart = billedPeriod.periodEnd;
    }
  }
  gaps.push({ periodStart, periodEnd: period.periodEnd });
  return gaps.filter((gap) => gap.periodStart < gap.periodEnd);
}

/** Converts dues for `fromMonthCount` months to dues for `toMonthCount` months, to the nearest cent. */
export function prorateDuesCents(duesCents: number, fromMonthCount: number, toMonthCount: number): number {
  return Math.round((duesCents * toMonthCount) / fromMonthCount);
}

export interface ScheduledDues extends BillingPeriod {
  dueDate: CalendarDate;
  amountCents: number;
}

/** New dues for every period that starts in `firstMonth` or later. */
export interface ScheduledDuesChange {
  firstMonth: CalendarDate;
  duesCents: number;
}

export interface UnitDuesAmounts {
  duesCents: number;
  /** By `firstMonth`. Of two for one month, the newer is last and replaces the other. */
  scheduledChanges: ScheduledDuesChange[];
}

/** Returns a unit's regular dues for the billing period that begins on `periodStart`. */
export function getPeriodDuesCents(
  { duesCents, scheduledChanges }: UnitDuesAmounts,
  periodStart: CalendarDate,
): number {
  return scheduledChanges.findLast(({ firstMonth }) => firstMonth <= periodStart)?.duesCents ?? duesCents;
}

/** All that decides the dues of one unit. */
export interface UnitDuesSchedule extends DueSchedule, UnitDuesAmounts {
  /** The periods that already have dues, or were forgiven. */
  billedPeriods: BillingPeriod[];
  /** The dues that a bill has fixed and that are not posted yet. */
  pendingBill: ScheduledDues | null;
}

function isOverlapping(first: BillingPeriod, second: BillingPeriod): boolean {
  return first.periodStart < second.periodEnd && first.periodEnd > second.periodStart;
}

/**
 * Returns a unit's dues for the months of `period` that have none, earliest first. Bills, the dues job and every
 * forecast take their amounts from here. A bill keeps its amount, whatever has changed since it went out.
 */
export function listUnpostedDues(
  schedule: UnitDuesSchedule,
  dueDate: CalendarDate,
  period: BillingPeriod = getBillingPeriod(schedule, dueDate),
): ScheduledDues[] {
  const { billingPeriodMonths, dueDay, billedPeriods, pendingBill } = schedule;
  const duesCents = getPeriodDuesCents(schedule, period.periodStart);
  const fixedDues =
    pendingBill?.periodStart === period.periodStart &&
    !billedPeriods.some((billedPeriod) => isOverlapping(billedPeriod, pendingBill))
      ? [pendingBill]
      : [];
  const coveredPeriods = [...billedPeriods, ...fixedDues].filter((covered) => isOverlapping(covered, period));
  const otherDues = listUnbilledPeriods(period, coveredPeriods).map((gap) => ({
    ...gap,
    dueDate: isDateInPeriod(dueDate, gap) ? dueDate : setDayOfMonth(gap.periodStart, dueDay),
    amountCents: prorateDuesCents(
      duesCents,
      billingPeriodMonths,
      countMonthsBetween(gap.periodStart, gap.periodEnd),
    ),
  }));
  return [...fixedDues, ...otherDues];
}

/** Returns the first dues that the job has yet to post for a unit. */
export function getNextScheduledDues(schedule: UnitDuesSchedule): ScheduledDues {
  const [dues] = listUnpostedDues(schedule, schedule.nextDueDate);
  return (
    dues ??
    getNextScheduledDues({ ...schedule, nextDueDate: getFollowingDueDate(schedule, schedule.nextDueDate) })
  );
}

/** Returns the first dues that a change of the amount or schedule reaches: those that are neither posted nor billed. */
export function getFirstChangeableDues(schedule: UnitDuesSchedule): ScheduledDues {
  const { billedPeriods, pendingBill } = schedule;
  return getNextScheduledDues({
    ...schedule,
    billedPeriods: pendingBill === null ? billedPeriods : [...billedPeriods, pendingBill],
  });
}

/** A basis point is a hundredth of a percent. */
export type DuesChange = { type: 'amount'; duesCents: number } | { type: 'increase'; basisPoints: number };

export function applyDuesChange(duesCents: number, change: DuesChange): number {
  return change.type === 'amount'
    ? change.duesCents
    : duesCents + Math.round((duesCents * change.basisPoints) / BASIS_POINTS_PER_WHOLE);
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

export function formatDuesTitle(period: BillingPeriod): string {
  return `${formatBillingPeriod(period)} dues`;
}

/** Returns the date on which unpaid dues get their late fee: the day after the grace period ends. */
export function getLateFeeDate(dueDate: CalendarDate, gracePeriodDays: number): CalendarDate {
  return addCalendarDays(dueDate, gracePeriodDays + 1);
}
