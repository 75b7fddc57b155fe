import {
  getOpeningDate,
  getYearStart,
  type CalendarDate,
  type DateRange,
  type LineFilter,
} from '@hoa/contract';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { ValidationError } from '../../../errors';
import { getAccountingPeriod, hasCategoryTotals, type AccountingPeriod } from '../journal';

/** One community's journal, which no posting changes while `database` is read. */
export interface ReportScope extends AccountingPeriod {
  database: Database;
  communityId: string;
}

export async function getReportScope(database: Database, communityId: string): Promise<ReportScope> {
  return { database, communityId, ...(await getAccountingPeriod(database, communityId)) };
}

/** Runs the queries of `readReport` on one snapshot, so that its figures agree with each other. */
export function readSnapshot<Report>(
  database: Database,
  { communityId }: Actor,
  readReport: (scope: ReportScope) => Promise<Report>,
): Promise<Report> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (transaction) => readReport(await getReportScope(transaction, communityId)));
}

export function getYearToDate({ fiscalYearStartMonth }: ReportScope, endDate: CalendarDate): DateRange {
  return { startDate: getYearStart(endDate, fiscalYearStartMonth), endDate };
}

/** Returns the first day that the books cover. Totals typed at set-up reach back to the start of their fiscal year. */
export async function getFirstCoveredDate(scope: ReportScope): Promise<CalendarDate> {
  return (await hasCategoryTotals(scope.database, scope.communityId))
    ? getYearToDate(scope, getOpeningDate(scope.startDate)).startDate
    : scope.startDate;
}

export function assertDatesInOrder({ startDate, endDate }: Pick<LineFilter, 'startDate' | 'endDate'>): void {
  if (startDate !== undefined && startDate > endDate) {
    throw new ValidationError({ endDate: "The end date can't be before the start date." });
  }
}

export function resolveReportRange(
  scope: ReportScope,
  request: Partial<DateRange>,
  today: CalendarDate,
): DateRange {
  const { endDate = today, startDate = getYearToDate(scope, endDate).startDate } = request;
  assertDatesInOrder({ startDate, endDate });
  return { startDate, endDate };
}
