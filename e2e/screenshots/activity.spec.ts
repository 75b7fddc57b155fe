import { endpoints } from '@hoa/contract';
import { createCommunity, fillFields, openTab, tapButton } from '../support';
import { captureSubmitting, captureWithText, openFromMore } from '../support/accounts';
import {
  captureQueryStates,
  createExtremeCommunity,
  interceptEndpoint,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

function openActivity(page) {
  return openFromMore(page, /^Activity/);
}

function openExport(page) {
  return openFromMore(page, /^Community/, /^Export everything/);
}

test('Activity', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.community.board,
    routeName: 'Activity',
    endpoint: endpoints.listAuditEvents,
    navigate: openActivity,
    expectedText: /^Grace Kim · \d/,
  }));

test('Activity with a filter and a search', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openActivity(page);
  await openTab(page, 'Money');
  await fillFields(page, { 'Name, unit or amount': 'late fee' });
  await captureWithText(page, /late fee/, 'Activity', 'filtered');
  await fillFields(page, { 'Name, unit or amount': 'Zelda' });
  await captureWithText(page, /^Nothing matches/, 'Activity', 'no-matches');
});

test('Activity without events', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openActivity(page);
  await captureWithText(page, 'No activity yet.', 'Activity', 'empty');
});

test('Activity with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openActivity(page);
  await captureWithText(page, /María · \d/, 'Activity', 'extreme');
});

test('Export', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openExport(page);
  await captureWithText(page, "What's included", 'Export');
  await page.context().setOffline(true);
  await captureWithText(page, 'Connect to download your records.', 'Export', 'offline');
  await page.context().setOffline(false);
  await captureSubmitting(page, 'Export', endpoints.exportCommunity, 'Download everything');
});

test('Export that fails, on a narrow phone', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board, NARROW_PHONE);
  await openExport(page);
  await captureWithText(page, "What's included", 'Export', 'extreme');
  await interceptEndpoint(page, endpoints.exportCommunity, 500);
  await tapButton(page, 'Download everything');
  await captureWithText(page, /^Something went wrong/, 'Export', 'error');
});
