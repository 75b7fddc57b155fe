import { addSecondsToInstant, endpoints } from '@hoa/contract';
import { createCommunity, fillFields, getText, openFromTab, openTab, tapButton } from '../support';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

const EVENT_INTERVAL_SECONDS = 5 * 60 * 60;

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
  await captureWithText(page, /^Nothing matches/, 'Activity', 'no-match');
});

test('Activity without events', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openActivity(page);
  await captureWithText(page, 'No activity yet.', 'Activity', 'empty');
});

test('Activity with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board);
  await openActivity(page);
  await getText(page, /María · \d/).waitFor();
  await captureExtremeContent(page, 'Activity');
});

test('Activity with 1,000 events', async ({ openApp, server }) => {
  const { id: communityId, board } = await createCommunity(server);
  const events = Array.from({ length: 1000 }, (_, index) => ({
    communityId,
    userId: board.user.id,
    category: 'money',
    summary: `Recorded a $200.00 payment from Unit ${index + 1}`,
    createdAt: addSecondsToInstant(server.context.clock.getNow(), -index * EVENT_INTERVAL_SECONDS),
  }));
  await server.context.database.insertInto('auditEvents').values(events).execute();
  const page = await openApp(board);
  await openActivity(page);
  await captureLongList(page, 'Activity', /Unit [1-9][2-9]\d$/);
});

test('Export', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openExport(page);
  await captureWithText(page, "What's included", 'Export');
  await captureExtremeContent(page, 'Export');
  await captureSubmitStates(page, 'Export', endpoints.exportCommunity, 'Download everything');
});

/** Runs in the page. Playwright can fulfill a request only with its whole body. */
function stallExportAfter3Megabytes(headers) {
  const nativeFetch = fetch;
  globalThis.fetch = async (resource, options) => {
    if (!String(resource).endsWith('/export')) {
      return nativeFetch(resource, options);
    }
    const body = new ReadableStream({
      start: (controller) => controller.enqueue(new Uint8Array(3 * 1024 * 1024)),
    });
    return new Response(body, { headers });
  };
}

for (const [state, headers, expectedText] of [
  ['downloading', {}, '3 MB so far'],
  ['downloading-known-size', { 'content-length': '12582912' }, '3 MB of 12 MB'],
]) {
  test(`Export, ${state}`, async ({ openApp, server }) => {
    const page = await openApp((await createCommunity(server)).board);
    await openExport(page);
    await page.evaluate(stallExportAfter3Megabytes, headers);
    await tapButton(page, 'Download everything');
    await captureWithText(page, expectedText, 'Export', state);
  });
}
