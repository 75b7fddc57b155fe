import {
  addCalendarDays,
  getFirstOfMonth,
  getYearStart,
  JANUARY,
  MONTHS_PER_YEAR,
  parseCalendarDate,
  type CalendarDate,
} from '../calendar-dates';
import { formatDate } from '../date-formats';
import { getOpeningDate } from './accounting';
import type { DateRange } from './reports';

// A fiscal year is named for the calendar year in which it starts. A month is a number from 1, for January, to 12.

export const ALL_MONTHS = Array.from({ length: MONTHS_PER_YEAR }, (_, index) => JANUARY + index);

/** The years whose every day is a `CalendarDate`, whatever month they start in. */
export const FISCAL_YEAR_BOUNDS = { min: 1971, max: 2198 };

export function getMonthNumber(date: CalendarDate): number {
  return parseCalendarDate(date).getMonth() + JANUARY;
}

export function getFiscalYear(date: CalendarDate, startMonth: number): number {
  return parseCalendarDate(getYearStart(date, startMonth)).getFullYear();
}

export function getFiscalYearRange(fiscalYear: number, startMonth: number): DateRange {
  return {
    startDate: getFirstOfMonth(fiscalYear, startMonth),
    endDate: addCalendarDays(getFirstOfMonth(fiscalYear + 1, startMonth), -1),
  };
}

/** Returns the twelve months in their order from `startMonth`. */
export function listFiscalMonths(startMonth: number): number[] {
  const startIndex = ALL_MONTHS.indexOf(startMonth);
  return [...ALL_MONTHS.slice(startIndex), ...ALL_MONTHS.slice(0, startIndex)];
}

/** True when accounting from `startDate` misses part of a fiscal year, or part of a calendar year for the 1099s. */
export function isMidYearStart(startDate: CalendarDate, fiscalYearStartMonth: number): boolean {
  return [JANUARY, fiscalYearStartMonth].some((month) => startDate !== getYearStart(startDate, month));
}

/** True when the fiscal year of the set-up's totals so far has no open month in which to journal a change to them. */
export function isOpeningYearClosed(
  { startDate, closedThrough }: { startDate: CalendarDate; closedThrough: CalendarDate | null },
  startMonth: number,
): boolean {
  const openingYear = getFiscalYear(getOpeningDate(startDate), startMonth);
  return closedThrough !== null && closedThrough >= getFiscalYearRange(openingYear, startMonth).endDate;
}

/** Formats 3 as `March`, or with `shortMonth` as `Mar`. */
export function formatMonthNumber(month: number, style: 'month' | 'shortMonth' = 'month'): string {
  return formatDate(getFirstOfMonth(FISCAL_YEAR_BOUNDS.min, month), style);
}

/** Formats 7 as `July to June`. */
export function formatFiscalMonths(startMonth: number): string {
  const { startDate, endDate } = getFiscalYearRange(FISCAL_YEAR_BOUNDS.min, startMonth);
  return `${formatDate(startDate, 'month')} to ${formatDate(endDate, 'month')}`;
}
