import { TZDate, tzOffset } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { addSeconds } from 'date-fns/addSeconds';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import type { TimeOfDay } from './times-of-day';

/** `YYYY-MM-DD`, without a time zone. Values compare correctly as strings. */
export type CalendarDate = string;

/** ISO 8601 in UTC. */
export type Instant = string;

export const JANUARY = 1;
export const MONTHS_PER_YEAR = 12;

/** The earliest date that `isCalendarDate` accepts, so no record precedes it. */
export const MIN_CALENDAR_DATE = '1970-01-01';

const CALENDAR_DATE_PATTERN = /^(19[7-9]\d|2[01]\d\d)-\d\d-\d\d$/;

export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && isValid(parseISO(text));
}

/** Accepts IANA names only: PostgreSQL reads the sign of an offset such as `+05:00` in reverse. */
export function isTimeZone(name: string): boolean {
  return /^(UTC|[A-Za-z]+(\/[A-Za-z_-]+)+)$/.test(name) && isValid(new TZDate(0, name));
}

/** Returns midnight of `date` in the runtime's time zone. */
export function parseCalendarDate(date: CalendarDate): Date {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

/** Returns the date that a wall calendar in `timeZone` shows at `instant`. */
export function getCalendarDate(instant: Instant, timeZone: string): CalendarDate {
  // `TZDate` would look up the offset several times, and the lookup is slow.
  const wallClockTime = addMinutes(instant, tzOffset(timeZone, new Date(instant)));
  return wallClockTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the instant at which clocks in `timeZone` show `time` on `date`. */
export function getZonedInstant(date: CalendarDate, time: TimeOfDay, timeZone: string): Instant {
  const day = parseCalendarDate(date);
  const [hours = 0, minutes = 0] = time.split(':').map(Number);
  const zonedDate = new TZDate(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes, timeZone);
  return new Date(zonedDate.getTime()).toISOString();
}

export function addSecondsToInstant(instant: Instant, secondCount: number): Instant {
  return addSeconds(instant, secondCount).toISOString();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

export function getDayOfMonth(date: CalendarDate): number {
  return parseCalendarDate(date).getDate();
}

export function setDayOfMonth(date: CalendarDate, dayOfMonth: number): CalendarDate {
  return toCalendarDate(setDate(parseCalendarDate(date), dayOfMonth));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return setDayOfMonth(date, 1);
}

export function getMonthEnd(date: CalendarDate): CalendarDate {
  return addCalendarDays(addCalendarMonths(getMonthStart(date), 1), -1);
}

/** `month` runs from 1, for January, to 12. */
export function getFirstOfMonth(year: number, month: number): CalendarDate {
  return toCalendarDate(new Date(year, month - 1));
}

/** Returns the first day of the year that contains `date`, where years start in `startMonth`. */
export function getYearStart(date: CalendarDate, startMonth = JANUARY): CalendarDate {
  const year = parseCalendarDate(date).getFullYear();
  const yearStart = getFirstOfMonth(year, startMonth);
  return yearStart <= date ? yearStart : getFirstOfMonth(year - 1, startMonth);
}

export function getLatestDate(firstDate: CalendarDate, ...otherDates: CalendarDate[]): CalendarDate {
  return otherDates.reduce((latestDate, date) => (date > latestDate ? date : latestDate), firstDate);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // A date without a time is parsed as midnight in UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

export function countMonthsBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return differenceInCalendarMonths(parseCalendarDate(endDate), parseCalendarDate(startDate));
}
