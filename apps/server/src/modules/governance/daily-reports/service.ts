import type { DailyReport } from '@hoa/contract';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import { collectItems } from './collect-items';
import { countItems, toResponseItem, type ReportItem } from './item-builders';

/** Creates or replaces the report of `actor.today` and returns its id. The upsert's row lock serializes builds. */
export async function saveReport(
  transaction: Transaction,
  actor: Actor,
  items: ReportItem[],
): Promise<string> {
  const { communityId } = actor;
  const build = { builtAt: actor.now, itemCount: items.length };
  const { id: reportId } = await transaction
    .insertInto('dailyReports')
    .values({ communityId, date: actor.today, ...build })
    .onConflict((conflict) => conflict.columns(['communityId', 'date']).doUpdateSet(build))
    .returning('id')
    .executeTakeFirstOrThrow();
  const rows = items.map(({ kind, refId, ownershipId, recordStatus, title, detail, ageDays }, position) => ({
    communityId,
    reportId,
    position,
    kind,
    refId,
    ownershipId,
    recordStatus,
    title,
    detail,
    ageDays,
  }));
  await transaction.deleteFrom('dailyReportItems').where('reportId', '=', reportId).execute();
  await insertRows(transaction, 'dailyReportItems', rows);
  return reportId;
}

/** Returns today's report with all of its items. It notifies nobody. */
export async function rebuildReport(database: Database, member: Member): Promise<DailyReport> {
  const items = await collectItems(database, member, { date: member.today, timeZone: member.timeZone });
  const reportId = await database
    .transaction()
    .execute((transaction) => saveReport(transaction, member, items));
  return {
    id: reportId,
    date: member.today,
    builtAt: member.now,
    updatedAt: member.now,
    ...countItems(items),
    items: items.map(toResponseItem),
  };
}
