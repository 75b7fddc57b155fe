import { endpoints } from '@hoa/contract';
import { createCommunity, tapButton } from '../support';
import {
  captureQueryStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  LONG_NAME,
  NARROW_PHONE,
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
    expectedText: 'Cure deadline passed',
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

test('DailyReport with extreme content and an item done', async ({ openApp, server }) => {
  const { community, resident } = await createExtremeCommunity(server);
  const { id: requestId } = await resident.call(endpoints.createRequest, {
    title: LONG_NAME,
    category: 'other',
  });
  await community.board.call(endpoints.rebuildDailyReport);
  await community.board.call(endpoints.changeRequestStatus, { requestId, status: 'in_progress' });
  const page = await openApp(community.board, NARROW_PHONE);
  await openReport(page);
  await captureWithText(page, 'New requests', 'DailyReport', 'extreme');
  await tapButton(page, 'Earlier');
  await captureWithText(page, /^(Today|Wed, Mar 10)$/, 'DailyReports', 'extreme');
});
