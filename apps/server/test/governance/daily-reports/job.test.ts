import { addSecondsToInstant, endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createCharge,
  createCommunityWithUnit,
  createResident,
  getSentEmails,
  getSentPushes,
  runJob,
} from '../../support';
import { NOW, rebuildReport } from './support';

const BOARD_TOKEN = 'ExponentPushToken[grace]';

async function createFixtureWithDevice() {
  const fixture = await createCommunityWithUnit({ now: '2027-03-01T17:00:00Z' });
  await fixture.board.call(endpoints.registerDeviceToken, { token: BOARD_TOKEN });
  return fixture;
}

async function listReports(board) {
  return (await board.call(endpoints.listDailyReports)).items;
}

async function listReportPushes(server) {
  return (await getSentPushes(server)).filter((push) => push.data.kind === 'daily_report');
}

test.each([
  ['2027-03-13', '2027-03-13T12:00:00.000Z'],
  ['2027-03-14', '2027-03-14T11:00:00.000Z'],
  ['2027-11-06', '2027-11-06T11:00:00.000Z'],
  ['2027-11-07', '2027-11-07T12:00:00.000Z'],
])("around a daylight-saving change, New York's report of %s is built once, at %s", async (date, builtAt) => {
  const { server, board } = await createCommunityWithUnit();

  for (const offsetSeconds of [-3600, -1, 0, 3600]) {
    await runJob(server, 'daily-reports', addSecondsToInstant(builtAt, offsetSeconds));
  }

  expect(await listReports(board)).toMatchObject([{ date, builtAt }]);
});

test('after downtime, builds only the report of the current local date', async () => {
  const { server, board } = await createCommunityWithUnit({ now: '2027-03-01T17:00:00Z' });

  await runJob(server, 'daily-reports', '2027-03-05T03:00:00Z');

  expect(await listReports(board)).toMatchObject([{ date: '2027-03-04' }]);
});

test('pushes a count without amounts, to the board only', async () => {
  const { server, board, unit } = await createFixtureWithDevice();
  const resident = await createResident(unit);
  await resident.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[dana]' });
  await createCharge(unit, { dueDate: '2027-01-01' });

  await runJob(server, 'daily-reports', NOW);

  const [report] = await listReports(board);
  expect(await listReportPushes(server)).toMatchObject([
    {
      to: BOARD_TOKEN,
      title: 'Daily report for Maple Court',
      body: '1 thing needs you',
      data: { refId: report.id },
    },
  ]);
});

test('concurrent runs send one push', async () => {
  const { server } = await createFixtureWithDevice();

  await Promise.all([runJob(server, 'daily-reports', NOW), runJob(server, 'daily-reports', NOW)]);

  expect(await listReportPushes(server)).toMatchObject([{ body: 'All clear.' }]);
});

test('a rebuild sends no push', async () => {
  const { server, community } = await createFixtureWithDevice();

  await rebuildReport(community);

  expect(await listReportPushes(server)).toEqual([]);
});

test('a rebuild before 07:00 does not suppress the scheduled push', async () => {
  const { server, community } = await createFixtureWithDevice();
  const report = await rebuildReport(community, '2027-03-10T11:00:00Z');

  await runJob(server, 'daily-reports', '2027-03-10T12:00:00Z');

  expect(await listReportPushes(server)).toMatchObject([{ data: { refId: report.id } }]);
});

test('a rebuild after the scheduled report does not cause a second push', async () => {
  const { server, community } = await createFixtureWithDevice();
  await runJob(server, 'daily-reports', NOW);
  await rebuildReport(community);

  await runJob(server, 'daily-reports');

  expect(await listReportPushes(server)).toHaveLength(1);
});

test('sends no e-mail by default', async () => {
  const { server } = await createCommunityWithUnit();

  await runJob(server, 'daily-reports');

  expect(await getSentEmails(server)).toEqual([]);
});

test('e-mails the items to a board member who chose it', async () => {
  const { server, board, unit } = await createCommunityWithUnit();
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-01-01' });
  await board.call(endpoints.setNotificationPreference, {
    kind: 'daily_report',
    channel: 'email',
    isEnabled: true,
  });

  await runJob(server, 'daily-reports');

  expect(await getSentEmails(server)).toMatchObject([
    { to: 'grace@example.com', text: expect.stringContaining('$200.00 overdue') },
  ]);
});

test('skips an archived community', async () => {
  const { server } = await createCommunityWithUnit();
  const { database } = server.context;
  await database.updateTable('communities').set({ archivedAt: NOW }).execute();

  await runJob(server, 'daily-reports');

  expect(await database.selectFrom('dailyReports').selectAll().execute()).toEqual([]);
});
