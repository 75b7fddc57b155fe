import { DAILY_REPORT_TIME, endpoints } from '@hoa/contract';
import { runDailyReportJob } from '../../src/modules/governance/daily-reports';
import type { Demo } from './demo';

const EARLIER_DAY_COUNT = 4;

/** The other steps have already run, so a report built for a past day also finds records from after that day. */
async function deleteLaterItems({ server, community }: Demo): Promise<void> {
  const { database } = server.context;
  await database
    .deleteFrom('dailyReportItems')
    .where('communityId', '=', community.id)
    .where('ageDays', '<', 0)
    .execute();
  await database
    .updateTable('dailyReports')
    .set(({ selectFrom, fn }) => ({
      itemCount: selectFrom('dailyReportItems')
        .select(fn.countAll<number>().as('itemCount'))
        .whereRef('reportId', '=', 'dailyReports.id'),
    }))
    .where('communityId', '=', community.id)
    .execute();
}

export async function seedDailyReports(demo: Demo): Promise<void> {
  for (let daysAgo = EARLIER_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    demo.setClockDaysAgo(daysAgo, DAILY_REPORT_TIME);
    await demo.community.board.call(endpoints.rebuildDailyReport);
  }
  // Marks today's report as sent, so that the scheduler does not build it again at startup.
  await runDailyReportJob(demo.server.context);
  await deleteLaterItems(demo);
}
