import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createRequest, sendStatus } from '../../property/requests/support';
import { createCharge, createCommunityWithUnit, recordCheck, runJob, setClock } from '../../support';
import { buildEvent, createEventId } from '../events/support';
import { NOW, rebuildReport } from './support';

const YESTERDAY_AT_NINE = '2027-03-09T14:00:00Z';
const TODAY_AT_SEVEN = '2027-03-10T12:00:00Z';

/** Builds the report of March 10 at 07:00, and moves the clock to noon. */
async function buildMorningReport(server) {
  await runJob(server, 'daily-reports', TODAY_AT_SEVEN);
  setClock(server, NOW);
}

async function getDashboardReport(board) {
  return (await board.call(endpoints.getBoardDashboard)).dailyReport;
}

test("a refresh keeps yesterday's new request", async () => {
  const { server, community, board } = await createCommunityWithUnit({ now: YESTERDAY_AT_NINE });
  await createRequest(board, { title: 'Pool gate' });
  await buildMorningReport(server);

  expect(await rebuildReport(community)).toMatchObject({ pendingCount: 1, items: [{ title: 'Pool gate' }] });
});

test.each([
  ['at noon', NOW],
  ['before the next report', '2027-03-11T11:00:00Z'],
])('the dashboard has a request that arrives %s', async (_description, createdAt) => {
  const { server, board } = await createCommunityWithUnit({ now: YESTERDAY_AT_NINE });
  await buildMorningReport(server);
  setClock(server, createdAt);

  await createRequest(board, { title: 'Pool gate' });

  expect(await getDashboardReport(board)).toMatchObject({ pendingCount: 1, items: [{ title: 'Pool gate' }] });
});

test('the full report has a request that arrives after 07:00', async () => {
  const { server, board } = await createCommunityWithUnit({ now: YESTERDAY_AT_NINE });
  await buildMorningReport(server);
  const { id: reportId } = await getDashboardReport(board);

  await createRequest(board, { title: 'Pool gate' });

  expect((await board.call(endpoints.getDailyReport, { reportId })).items).toMatchObject([
    { title: 'Pool gate' },
  ]);
});

test('the list of reports counts a request that arrives after 07:00', async () => {
  const { server, board } = await createCommunityWithUnit({ now: YESTERDAY_AT_NINE });
  await buildMorningReport(server);

  await createRequest(board);

  expect((await board.call(endpoints.listDailyReports)).items).toMatchObject([{ itemCount: 1 }]);
});

test('a request that arrives after 07:00 is done once work starts', async () => {
  const { server, board } = await createCommunityWithUnit({ now: YESTERDAY_AT_NINE });
  await buildMorningReport(server);
  const { id } = await createRequest(board);

  await sendStatus(board, id, 'in_progress');

  expect(await getDashboardReport(board)).toMatchObject({ pendingCount: 0, items: [{ isDone: true }] });
});

test.each([
  ['2027-03-15', [{ detail: 'Mon, Mar 15 · 10:00 AM', isDone: false }]],
  ['2027-04-15', []],
])('an event that moves to %s is listed as %j', async (date, expectedItems) => {
  const { server, board } = await createCommunityWithUnit({ now: YESTERDAY_AT_NINE });
  const eventId = await createEventId(board, { start: '2027-03-13T14:00:00Z' });
  await buildMorningReport(server);

  await board.call(
    endpoints.updateEvent,
    buildEvent({ eventId, start: `${date}T14:00:00Z`, end: `${date}T17:00:00Z` }),
  );

  expect((await getDashboardReport(board)).items).toMatchObject(expectedItems);
});

test('an overdue amount follows a partial payment', async () => {
  const { server, board, unit } = await createCommunityWithUnit({ now: YESTERDAY_AT_NINE });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-01-01' });
  await buildMorningReport(server);

  await recordCheck(unit, { amountCents: 15000, receivedOn: '2027-03-10' });

  expect((await getDashboardReport(board)).items).toMatchObject([{ title: '$50.00 overdue' }]);
});
