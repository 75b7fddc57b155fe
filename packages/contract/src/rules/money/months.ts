import { addCalendarDays, getMonthEnd, type CalendarDate } from '../calendar-dates';
import { formatDate } from '../date-formats';
import type { DateRange } from './reports';

/** `YYYY-MM`. */
export type CalendarMonth = string;

export function toCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getMonthRange(month: CalendarMonth): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: getMonthEnd(startDate) };
}

/** Formats `March`, or with `monthYear` `March 2027`. */
export function formatMonth(month: CalendarMonth, style: 'month' | 'monthYear' = 'month'): string {
  return formatDate(getMonthRange(month).startDate, style);
}

/** Months close in order, so this is the only one that can close next. */
export function getFirstOpenMonth({
  startDate,
  closedThrough,
}: {
  startDate: CalendarDate;
  closedThrough: CalendarDate | null;
}): CalendarMonth {
  return toCalendarMonth(closedThrough === null ? startDate : addCalendarDays(closedThrough, 1));
}

export function hasMonthEnded(month: CalendarMonth, today: CalendarDate): boolean {
  return month < toCalendarMonth(today);
}

export type ReportAudience = 'board' | 'owners';

/** Also the name of the report's file, without the extension. */
export function getTreasurerReportTitle(month: CalendarMonth, audience: ReportAudience = 'board'): string {
  const title = `Treasurer's report, ${formatMonth(month, 'monthYear')}`;
  return audience === 'owners' ? `${title}, for owners` : title;
}
