import { addCalendarDays, endpoints } from '@hoa/contract';
import { createCommunity, expect, getText, START_TIME, tapButton } from '../support';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  LONG_ADDRESS,
  test,
} from '../support/screenshots';

function openReport(page) {
  return tapButton(page, 'See the full report');
}

test('DailyReport states', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'DailyReport',
    endpoint: endpoints.getDailyReport,
    navigate: openReport,
    expectedText: 'Fix-by date passed',
  }));

test('DailyReports states', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'DailyReports',
    endpoint: endpoints.listDailyReports,
    async navigate(page) {
      await openReport(page);
      await tapButton(page, 'Earlier');
    },
    expectedText: 'Tue, Mar 9',
  }));

test('building the first report', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await tapButton(page, /All clear\./);
  await captureWithText(page, 'No reports yet.', 'DailyReports', 'empty');

  await tapButton(page, "Build today's report");
  await captureWithText(page, 'Nothing to report.', 'DailyReport', 'empty');

  await captureSubmitting(page, 'DailyReport', endpoints.rebuildDailyReport, 'Refresh');
});

test('an empty report beside an unanswered request', async ({ openApp, server }) => {
  const { clock } = server.context;
  clock.runFrom('2027-03-07T14:00:00Z');
  const { board } = await createCommunity(server);
  await board.call(endpoints.dismissSetup);
  await board.call(endpoints.createRequest, { title: 'Pool gate will not latch', category: 'common_area' });
  clock.runFrom(START_TIME);
  await board.call(endpoints.rebuildDailyReport);
  await captureWithText(await openApp(board), 'Nothing new today.', 'TodayTab', 'request-waiting');
});

test('DailyReport with extreme content and an item done', async ({ openApp, server }) => {
  const { community, resident } = await createExtremeCommunity(server);
  const { id: requestId } = await resident.call(endpoints.createRequest, {
    title: `Sprinklers flood the sidewalk at ${LONG_ADDRESS}`,
    category: 'other',
  });
  await community.board.call(endpoints.rebuildDailyReport);
  await community.board.call(endpoints.changeRequestStatus, { requestId, status: 'in_progress' });
  const page = await openApp(community.board);
  await openReport(page);
  await expect(getText(page, 'New requests')).toBeVisible();
  await captureExtremeContent(page, 'DailyReport');
  await tapButton(page, 'Earlier');
  await expect(getText(page, '2 items')).toBeVisible();
  await captureExtremeContent(page, 'DailyReports');
});

test('DailyReports of 1,000 days', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  const reports = Array.from({ length: 1000 }, (_, index) => ({
    communityId: community.id,
    date: addCalendarDays('2027-03-10', -index),
    itemCount: index % 7,
    builtAt: START_TIME,
  }));
  await server.context.database.insertInto('dailyReports').values(reports).execute();
  const page = await openApp(community.board);
  await tapButton(page, /All clear\./);
  await tapButton(page, 'Earlier');
  await captureLongList(page, 'DailyReports', /, Oct \d/);
});
