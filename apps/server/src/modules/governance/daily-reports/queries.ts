import {
  calendarDateField,
  type DailyReport,
  type DailyReportItem,
  type DailyReportSummary,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { groupBy, partition, sortBy, uniqBy } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor, listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { collectItems, sortItems } from './collect-items';
import { countItems, getItemId, toResponseItem, type ReportItem } from './item-builders';
import { selectIsDone } from './item-status';
import type { OpenRecords } from './open-records';

function selectReports(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'dailyReports', DailyReportSummary> {
  return database
    .selectFrom('dailyReports')
    .select(['id', 'date', 'builtAt', 'itemCount'])
    .where('communityId', '=', communityId);
}

function findLatestSummary(database: Database, communityId: string): Promise<DailyReportSummary | undefined> {
  return selectReports(database, communityId).orderBy('date', 'desc').limit(1).executeTakeFirst();
}

async function listStoredItems(
  database: Database,
  actor: Actor,
  report: DailyReportSummary,
): Promise<ReportItem[]> {
  const { rows } = await sql<ReportItem>`
    select kind, ref_id, ownership_id, record_status, title, detail, age_days,
      ${selectIsDone(database, actor, report.date)} as is_done,
      (select id from ownerships where id = items.ownership_id and closed_on is not null) as former_ownership_id
    from daily_report_items as items
    where report_id = ${report.id}
    order by position
  `.execute(database);
  return rows;
}

/** Returns the items that a build of `report` would have now, and its stored items that have been done since. */
async function listCurrentItems(
  database: Database,
  member: Member,
  report: DailyReportSummary,
  openRecords?: Promise<OpenRecords>,
): Promise<ReportItem[]> {
  const [storedItems, collectedItems] = await Promise.all([
    listStoredItems(database, member, report),
    collectItems(database, member, { date: report.date, timeZone: member.timeZone }, openRecords),
  ]);
  const doneItems = storedItems.filter((item) => item.isDone);
  const doneIds = new Set(doneItems.map(getItemId));
  const currentItems = collectedItems.map((item) =>
    doneIds.has(getItemId(item)) ? { ...item, isDone: true } : item,
  );
  return sortItems(uniqBy([...currentItems, ...doneItems], getItemId));
}

export async function listReports(
  database: Database,
  member: Member,
  pageRequest: PageRequest,
): Promise<Page<DailyReportSummary>> {
  const page = await listPage(database, selectReports(database, member.communityId), pageRequest, {
    direction: 'desc',
    columns: { date: calendarDateField },
  });
  const latestReport = pageRequest.cursor === undefined ? page.items[0] : undefined;
  if (latestReport !== undefined) {
    latestReport.itemCount = (await listCurrentItems(database, member, latestReport)).length;
  }
  return page;
}

/** The latest report follows its records until the next is built. An earlier one has its stored items. */
export async function getReport(
  database: Database,
  member: Member,
  reportId: string,
  { cursor, limit }: PageRequest,
): Promise<DailyReport & Page<DailyReportItem>> {
  const offset = decodeCursor(sequenceNumberKey, cursor) ?? 0;
  const report = await selectReports(database, member.communityId)
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const isLatest = report.id === (await findLatestSummary(database, member.communityId))?.id;
  const listItems = isLatest ? listCurrentItems : listStoredItems;
  const items = await listItems(database, member, report);
  const page = createPage(items.slice(offset), limit, () => offset + limit);
  return {
    ...report,
    ...countItems(items),
    updatedAt: isLatest ? member.now : report.builtAt,
    items: page.items.map(toResponseItem),
    nextCursor: page.nextCursor,
  };
}

/** Takes pending items from each kind in turn, so that one long group cannot hide the others. */
function pickTopItems(items: ReportItem[], limit: number): ReportItem[] {
  const [doneItems, pendingItems] = partition(items, (item) => item.isDone === true);
  const rankedItems = Object.values(groupBy(pendingItems, (item) => item.kind)).flatMap((group) =>
    group.map((item, rank) => ({ item, rank })),
  );
  const topItems = sortBy(rankedItems, ['rank'])
    .slice(0, limit)
    .map(({ item }) => item);
  return [...sortItems(topItems), ...doneItems].slice(0, limit);
}

/** Returns the latest report as it stands now, with its top `itemLimit` items, the pending ones first. */
export async function findLatestReport(
  database: Database,
  member: Member,
  itemLimit: number,
  openRecords?: Promise<OpenRecords>,
): Promise<DailyReport | null> {
  const report = await findLatestSummary(database, member.communityId);
  if (report === undefined) {
    return null;
  }
  const items = await listCurrentItems(database, member, report, openRecords);
  return {
    ...report,
    ...countItems(items),
    updatedAt: member.now,
    items: pickTopItems(items, itemLimit).map(toResponseItem),
  };
}
