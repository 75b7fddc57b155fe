import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { countMonthsBetween, parseCalendarDate, type CalendarDate, type Instant } from './calendar-dates';

const RECENT_MONTH_COUNT = 6;

const DATE_PATTERNS = {
  day: 'd',
  shortMonth: 'MMM',
  month: 'MMMM',
  monthYear: 'MMMM yyyy',
  year: 'yyyy',
  short: 'MMM d',
  weekday: 'EEE, MMM d',
  medium: 'MMM d, yyyy',
  long: 'MMMM d, yyyy',
  full: 'EEEE, MMMM d, yyyy',
} as const;

const INSTANT_PATTERNS = {
  ...DATE_PATTERNS,
  time: 'h:mm a',
  timeOfDay: 'HH:mm',
  weekdayTime: 'EEE h:mm a',
  shortDateTime: 'MMM d, h:mm a',
  dateTime: 'MMM d, yyyy, h:mm a',
} as const;

export function formatDate(date: CalendarDate, style: keyof typeof DATE_PATTERNS): string {
  return format(parseCalendarDate(date), DATE_PATTERNS[style]);
}

/** Formats `date` as `Mar 1`, adding the year when it is half a year or more from `today`. */
export function formatRecentDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(
    date,
    Math.abs(countMonthsBetween(date, today)) < RECENT_MONTH_COUNT ? 'short' : 'medium',
  );
}

export function formatInstant(
  instant: Instant,
  timeZone: string,
  style: keyof typeof INSTANT_PATTERNS,
): string {
  return format(new TZDate(instant, timeZone), INSTANT_PATTERNS[style]);
}

/** Formats 1 as `1st`. */
export function formatDueDay(dueDay: number): string {
  return enUS.localize.ordinalNumber(dueDay);
}
