import type { CalendarDate } from '../calendar-dates';
import { formatDate } from '../date-formats';
import { formatUnitName } from '../text';

export const AGING_BUCKET_NAMES = [
  'currentCents',
  'days1To30Cents',
  'days31To60Cents',
  'days61To90Cents',
  'over90DaysCents',
] as const;
export type AgingBucketName = (typeof AGING_BUCKET_NAMES)[number];

interface AgingBucket {
  label: string;
  /** Both bounds are inclusive; null means unbounded. A charge is 0 days overdue on its due date. */
  minDaysOverdue: number | null;
  maxDaysOverdue: number | null;
}

export const AGING_BUCKETS: Record<AgingBucketName, AgingBucket> = {
  currentCents: { label: 'Current', minDaysOverdue: null, maxDaysOverdue: 0 },
  days1To30Cents: { label: '1–30 days', minDaysOverdue: 1, maxDaysOverdue: 30 },
  days31To60Cents: { label: '31–60 days', minDaysOverdue: 31, maxDaysOverdue: 60 },
  days61To90Cents: { label: '61–90 days', minDaysOverdue: 61, maxDaysOverdue: 90 },
  over90DaysCents: { label: '91+ days', minDaysOverdue: 91, maxDaysOverdue: null },
};

/** Both dates are inclusive. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Formats `Jan 1 – Mar 10, 2027`, with both years when they differ. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) {
    return formatDate(endDate, 'medium');
  }
  const isOneYear = formatDate(startDate, 'year') === formatDate(endDate, 'year');
  return `${formatDate(startDate, isOneYear ? 'short' : 'medium')} – ${formatDate(endDate, 'medium')}`;
}

/** Returns the name of a report's file, without the extension. */
export function getReportFileTitle(reportName: string, { startDate, endDate }: DateRange): string {
  return `${reportName} ${startDate} to ${endDate}`;
}

/** Returns the name of a statement's PDF file, without the extension. */
export function getStatementTitle({
  unitLabel,
  endDate,
}: {
  unitLabel: string;
  endDate: CalendarDate;
}): string {
  return `Statement ${endDate} ${formatUnitName(unitLabel)}`;
}
