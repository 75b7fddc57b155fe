import { endpoints } from '@hoa/contract';
import { createCommunity, fillFields, openFromTab, openTab } from '../support';
import {
  captureOnNarrowPhone,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

function openActivity(page) {
  return openFromTab(page, 'More', /^Activity/);
}

function openExport(page) {
  return openFromTab(page, 'More', /^Community/, /^Export everything/);
}

test('Activity', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Activity',
    endpoint: endpoints.listAuditEvents,
    navigate: openActivity,
    expectedText: /^Grace Kim · \d/,
  }));

test('Activity with a filter and a search', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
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
  await captureOnNarrowPhone(page, 'Export');
  await captureSubmitStates(page, 'Export', endpoints.exportCommunity, 'Download everything');
});
