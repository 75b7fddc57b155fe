import {
  calendarDateField,
  type DailyReport,
  type DailyReportItem,
  type DailyReportSummary,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Actor } from '../../context';
import type { Database } from '../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../db/pagination';
import type { DB } from '../../db/schema';
import { NotFoundError } from '../../errors';
import { toReportItem, type NewItem } from './item-builders';
import { selectIsDone } from './item-status';

interface ItemRow extends NewItem {
  position: number;
  isDone: boolean;
  pendingCount: number;
}

const ITEM_ORDERS = {
  position: sql`position`,
  /** Takes pending items from each kind in turn, so that one long group cannot hide the others. */
  interleaved: sql`is_done, row_number() over (partition by is_done, kind order by position), position`,
};

interface ItemSelection {
  order: keyof typeof ITEM_ORDERS;
  afterPosition?: number;
  limit: number;
}

function selectReports(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'dailyReports', DailyReportSummary> {
  return database
    .selectFrom('dailyReports')
    .select(['id', 'date', 'builtAt', 'itemCount'])
    .where('communityId', '=', communityId)
    .orderBy('date', 'desc');
}

/** Every row carries the `pendingCount` of the whole report. */
async function listItems(
  database: Database,
  actor: Actor,
  report: DailyReportSummary,
  { order, afterPosition = -1, limit }: ItemSelection,
): Promise<ItemRow[]> {
  const { rows } = await sql<ItemRow>`
    with items as materialized (
      select *, ${selectIsDone(database, actor, report.date)} as is_done
      from daily_report_items where report_id = ${report.id}
    )
    select position, kind, ref_id, ownership_id, title, detail, age_days, is_done,
      (select id from ownerships where id = items.ownership_id and closed_on is not null) as former_ownership_id,
      (select count(*) from items where not is_done) as pending_count
    from items
    where position > ${afterPosition}::bigint
    order by ${ITEM_ORDERS[order]}
    limit ${limit}
  `.execute(database);
  return rows;
}

function toReport(summary: DailyReportSummary, rows: ItemRow[]): DailyReport {
  const items = rows.map((row) => toReportItem(row, row.isDone));
  return { ...summary, items, pendingCount: rows[0]?.pendingCount ?? 0 };
}

export async function listReports(
  database: Database,
  communityId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<DailyReportSummary>> {
  const lastDate = decodeCursor(calendarDateField, cursor);
  let query = selectReports(database, communityId).limit(limit + 1);
  if (lastDate !== undefined) {
    query = query.where('date', '<', lastDate);
  }
  return createPage(await query.execute(), limit, (report) => report.date);
}

export async function getReport(
  database: Database,
  actor: Actor,
  reportId: string,
  { cursor, limit }: PageRequest,
): Promise<DailyReport & Page<DailyReportItem>> {
  const afterPosition = decodeCursor(sequenceNumberKey, cursor);
  const report = await selectReports(database, actor.communityId)
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const rows = await listItems(database, actor, report, {
    order: 'position',
    afterPosition,
    limit: limit + 1,
  });
  const page = createPage(rows, limit, (row) => row.position);
  return { ...toReport(report, page.items), nextCursor: page.nextCursor };
}

/** Returns the latest report with its top `itemLimit` items, the pending ones first. */
export async function findLatestReport(
  database: Database,
  actor: Actor,
  itemLimit: number,
): Promise<DailyReport | null> {
  const report = await selectReports(database, actor.communityId).limit(1).executeTakeFirst();
  if (report === undefined) {
    return null;
  }
  const rows = await listItems(database, actor, report, { order: 'interleaved', limit: itemLimit });
  return toReport(report, sortBy(rows, ['isDone', 'position']));
}
