import { endpoints } from '@hoa/contract';
import { createCommunity, expect, getText, tapButton } from '../support';
import {
  captureQueryStates,
  captureScreen,
  createExtremeCommunity,
  interceptEndpoint,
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
    account: demo.community.board,
    routeName: 'DailyReport',
    endpoint: endpoints.getDailyReport,
    navigate: openReport,
    expectedText: 'Cure deadline passed',
  }));

test('DailyReports states', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.community.board,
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
  await expect(getText(page, 'No reports yet.')).toBeVisible();
  await captureScreen(page, 'DailyReports', 'empty');

  await tapButton(page, "Build today's report");
  await expect(getText(page, 'Nothing to report.')).toBeVisible();
  await captureScreen(page, 'DailyReport', 'empty');

  await interceptEndpoint(page, endpoints.rebuildDailyReport, 'pending');
  await tapButton(page, 'Refresh');
  await captureScreen(page, 'DailyReport', 'submitting');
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
  await expect(getText(page, 'New requests')).toBeVisible();
  await captureScreen(page, 'DailyReport', 'extreme');
});
