import { DAILY_REPORT_TIME, type Instant } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { selectCommunityDate, selectCommunityTime } from '../../../db/expressions';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { enqueueNotification } from '../../platform/notifications';
import { collectItems } from './collect-items';
import { buildReportNotification } from './notification';
import { saveReport } from './service';

interface DueCommunity {
  id: string;
  name: string;
  timeZone: string;
}

function listDueCommunities(database: Database, now: Instant): Promise<DueCommunity[]> {
  const hasNoSentReport = sql<SqlBool>`not exists (
    select from daily_reports
    where community_id = communities.id and date = ${selectCommunityDate(now)} and is_sent
  )`;
  return database
    .selectFrom('communities')
    .select(['id', 'name', 'timeZone'])
    .where('archivedAt', 'is', null)
    .where(selectCommunityTime(now), '>=', DAILY_REPORT_TIME)
    .where(hasNoSentReport)
    .execute();
}

/** Returns false when a concurrent run has already sent the report. */
async function markReportSent(transaction: Transaction, reportId: string): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('dailyReports')
    .set({ isSent: true })
    .where('id', '=', reportId)
    .where('isSent', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

async function sendReport(
  { database, jobQueue }: Context,
  actor: Actor,
  community: DueCommunity,
): Promise<void> {
  const items = await collectItems(database, actor, { date: actor.today, timeZone: community.timeZone });
  await database.transaction().execute(async (transaction) => {
    const reportId = await saveReport(transaction, actor, items);
    if (await markReportSent(transaction, reportId)) {
      const notification = buildReportNotification(actor, { reportId, communityName: community.name, items });
      await enqueueNotification(transaction, jobQueue, notification);
    }
  });
}

/** After downtime it sends today's report late. A missed day gets none, since its state can no longer be read. */
export async function runDailyReportJob(context: Context): Promise<void> {
  const communities = await listDueCommunities(context.database, context.clock.getNow());
  await runForCommunities(context, communities, (actor, community) => sendReport(context, actor, community));
}
