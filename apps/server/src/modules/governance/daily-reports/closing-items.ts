import {
  addCalendarDays,
  countDaysBetween,
  formatCount,
  formatDate,
  formatMonth,
  formatRecentDate,
  getFirstOpenMonth,
  getMonthEnd,
  getMonthRange,
  getMonthStart,
  hasMonthEnded,
  type CalendarDate,
  type CalendarMonth,
  type DailyReportItemKind,
} from '@hoa/contract';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { findAccountingPeriod } from '../../money/journal';
import { selectUnreviewedTransactions } from '../../money/processor-transactions';
import type { ReportItem } from './item-builders';

type ClosingItemKind = Extract<
  DailyReportItemKind,
  'month_to_close' | 'report_to_review' | 'processor_review'
>;

/** Only the latest report is asked for, and only while someone other than its author is on the board. */
function selectReportToReview(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'treasurerReports', object> {
  return database
    .selectFrom('treasurerReports')
    .where(
      sql<SqlBool>`id = (select id from closed_months where community_id = ${communityId} order by month_end desc limit 1)`,
    )
    .where('reviewedAt', 'is', null)
    .where(
      sql<SqlBool>`exists (
        select from memberships where community_id = ${communityId} and role = 'board' and status = 'active'
          and user_id is distinct from treasurer_reports.created_by
      )`,
    );
}

async function listMonthItems(
  database: Database,
  { communityId, today }: Actor,
  month: CalendarMonth,
): Promise<ReportItem[]> {
  if (!hasMonthEnded(month, today)) {
    return [];
  }
  const setups = await database
    .selectFrom('accountingSetups')
    .select('id')
    .where('communityId', '=', communityId)
    .execute();
  return setups.map(({ id }) => ({
    kind: 'month_to_close',
    refId: id,
    title: `Close ${formatMonth(month)}`,
    detail: 'Check it against the bank',
    ageDays: countDaysBetween(getMonthRange(month).endDate, today),
  }));
}

async function listReviewItems(database: Database, { communityId, today }: Actor): Promise<ReportItem[]> {
  const reports = await selectReportToReview(database, communityId).select(['id', 'monthStart']).execute();
  return reports.map(({ id, monthStart }) => ({
    kind: 'report_to_review',
    refId: id,
    title: `${formatDate(monthStart, 'month')} treasurer's report`,
    detail: 'Needs a second look',
    ageDays: countDaysBetween(getMonthEnd(monthStart), today),
  }));
}

async function listProcessorItems(database: Database, { communityId, today }: Actor): Promise<ReportItem[]> {
  const summaries = await selectUnreviewedTransactions(database, communityId)
    .select(({ fn }) => [fn.countAll<number>().as('rowCount'), fn.min('occurredOn').as('oldestDate')])
    .select(
      sql<string>`(select id from gl_accounts where community_id = ${communityId} and role = 'processor_balance')`.as(
        'refId',
      ),
    )
    .groupBy('communityId')
    .execute();
  return summaries.map(({ refId, rowCount, oldestDate }) => ({
    kind: 'processor_review',
    refId,
    title: `${formatCount(rowCount, 'Stripe item')} to review`,
    detail: `Oldest from ${formatRecentDate(oldestDate, today)}`,
    ageDays: countDaysBetween(oldestDate, today),
  }));
}

export async function listClosingItems(database: Database, actor: Actor): Promise<ReportItem[]> {
  const period = await findAccountingPeriod(database, actor.communityId);
  if (period === undefined) {
    return [];
  }
  const itemLists = await Promise.all([
    listMonthItems(database, actor, getFirstOpenMonth(period)),
    listReviewItems(database, actor),
    listProcessorItems(database, actor),
  ]);
  return itemLists.flat();
}

/** Conditions on a `daily_report_items` row of the report of `reportDate`. */
export function buildClosingConditions(
  database: Database,
  communityId: string,
  reportDate: CalendarDate,
): Record<ClosingItemKind, RawBuilder<unknown>> {
  const lastMonthEnd = addCalendarDays(getMonthStart(reportDate), -1);
  return {
    month_to_close: sql`not exists (select from closed_months where community_id = ${communityId} and month_end = ${lastMonthEnd})`,
    report_to_review: sql`ref_id in ${selectReportToReview(database, communityId).select('id')}`,
    processor_review: sql`exists ${selectUnreviewedTransactions(database, communityId).select('id')}`,
  };
}
