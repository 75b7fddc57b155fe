import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildLetter } from '../../platform/letters/builders';
import { buildNotice, buildViolation, PHOTO } from '../../property/violations/builders';
import {
  createDevice,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  listImageUris,
  openScreen,
  pressButton,
} from '../../support';
import { buildPendingBallot } from '../elections/support';
import { buildBalance, buildDashboard, buildReport, buildReportItem } from './support';

const NEW_SETUP = { hasOtherMembers: false, hasUnits: false, acceptsOnlinePayments: false, hasBylaws: false };

async function launchWithDashboard(fields) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getBoardDashboard, buildDashboard(fields));
  await launchApp(device);
  await screen.findByRole('heading', { name: 'Overdue accounts' });
  return device;
}

test('a new community shows the invite code, the checklist and "All clear."', async () => {
  await launchWithDashboard({ setup: NEW_SETUP });

  expect(screen.getByText('K7MP 4XQD')).toBeVisible();
  expect(screen.getByText('2 of 6')).toBeVisible();
  expect(screen.getByText('All clear.')).toBeVisible();
});

test('says that nothing needs attention when it is empty', async () => {
  await launchWithDashboard({ dailyReport: buildReport([]) });

  expect(screen.getByText('Nothing needs your attention.')).toBeVisible();
});

test.each([
  ['a request is open', { openRequestCounts: { submitted: 1, inProgress: 0 } }],
  ['the board member owes money', { balances: [buildBalance({ balanceCents: 20000 })] }],
  ['the board member has not voted', { pendingBallots: [buildPendingBallot()] }],
])('is not empty while %s', async (_description, fields) => {
  await launchWithDashboard({ dailyReport: buildReport([]), ...fields });

  expect(screen.queryByText('Nothing needs your attention.')).toBeNull();
});

test('does not say "All clear." before the first report while a request is open', async () => {
  await launchWithDashboard({ openRequestCounts: { submitted: 1, inProgress: 0 } });

  expect(screen.getByText('No report yet.')).toBeVisible();
});

test('hides the checklist when every step is done', async () => {
  await launchWithDashboard({
    setup: {
      ...NEW_SETUP,
      hasUnits: true,
      acceptsOnlinePayments: true,
      hasBylaws: true,
      hasState: true,
      hasMailingAddress: true,
    },
  });

  expect(screen.queryByText('Finish setting up')).toBeNull();
});

test('hides the checklist when the board skips the rest', async () => {
  const { server } = await launchWithDashboard({ setup: { ...NEW_SETUP, hasUnits: true } });
  server.setResponse(endpoints.dismissSetup, () =>
    server.setResponse(endpoints.getBoardDashboard, buildDashboard()),
  );

  await pressButton('Skip the rest');
  await screen.findByText('You can do the rest any time from More.');
  await flushPendingWork();

  expect(screen.queryByText('Finish setting up')).toBeNull();
});

test('labels the report with the time at which its items were read', async () => {
  const dailyReport = buildReport([buildReportItem()], { updatedAt: '2027-03-10T19:30:00.000Z' });

  await launchWithDashboard({ dailyReport });

  expect(screen.getByText('Daily report · 2:30 PM')).toBeVisible();
});

test('does not say "All clear." while a request is unanswered', async () => {
  await launchWithDashboard({
    dailyReport: buildReport([]),
    openRequestCounts: { submitted: 1, inProgress: 0 },
  });

  expect(screen.getByText('1 request is still waiting.')).toBeVisible();
  expect(screen.queryByText('All clear.')).toBeNull();
});

test.each([
  [/Add your units/, 'AddUnits', { setup: NEW_SETUP }],
  [/Accept online payments/, 'OnlinePayments', { setup: NEW_SETUP }],
  [/Upload your bylaws/, 'DocumentCategory', { setup: NEW_SETUP }],
  ['See the full report', 'DailyReport', { dailyReport: buildReport([buildReportItem()]) }],
  [/You owe \$200.00/, 'Pay', { balances: [buildBalance({ balanceCents: 20000 })] }],
  [/Violation notice/, 'Letter', { unreadLetters: [buildLetter({ isUnread: true })] }],
  [/2 requests to join/, 'JoinRequests', { joinRequestCount: 2 }],
  ['5 Requests', 'RequestsTab', { openRequestCounts: { submitted: 2, inProgress: 3 } }],
  ['$2,850 Overdue', 'MoneyTab', { overdue: { accountCount: 11, overdueCents: 285000, accounts: [] } }],
  [
    /Fence/,
    'Violation',
    { violationsAwaitingAction: { count: 1, items: [buildViolation({ category: 'Fence' })] } },
  ],
  [/Needs mailing/, 'Letter', { noticesToMail: { count: 1, items: [buildNotice({ needsMailing: true })] } }],
])('%s opens %s', async (buttonName, expectedRouteName, fields) => {
  await launchWithDashboard(fields);

  await pressButton(buttonName);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test.each([
  ['1 Request', 'RequestsTab', 'closed', 'Open'],
  ['0 Violations', 'ViolationsTab', 'done', 'Needs you'],
  ['$0 Overdue', 'MoneyTab', 'credit', 'Overdue'],
])('the tile "%s" changes the filter of %s from %s to "%s"', async (tileName, tabName, filter, name) => {
  await launchWithDashboard({ openRequestCounts: { submitted: 1, inProgress: 0 } });
  await openScreen('Tabs', { screen: tabName, params: { filter } });
  await openScreen('Tabs', { screen: 'TodayTab' });

  await pressButton(tileName);

  expect(await screen.findByRole('tab', { name })).toBeSelected();
});

test.each([
  [
    'cure_passed',
    /Fence/,
    {
      violationsAwaitingAction: { count: 1, items: [buildViolation({ id: 'record-1', category: 'Fence' })] },
    },
  ],
  [
    'notice_to_mail',
    /Needs mailing/,
    { noticesToMail: { count: 1, items: [buildNotice({ id: 'record-1' })] } },
  ],
  ['join_request', /1 request to join/, { joinRequestCount: 1 }],
])("gives the record of the report's %s item no second row", async (kind, secondRowName, fields) => {
  const dailyReport = buildReport([buildReportItem({ kind, refId: 'record-1' })]);

  await launchWithDashboard({ dailyReport, ...fields });

  expect(screen.queryByRole('button', { name: secondRowName })).toBeNull();
});

test("shows the thumbnail of a violation's first photo", async () => {
  const violation = buildViolation({ category: 'Fence', photos: [PHOTO] });

  await launchWithDashboard({ violationsAwaitingAction: { count: 1, items: [violation] } });

  expect(await listImageUris(/Fence/)).toEqual([expect.stringContaining(PHOTO.thumbnailUrl)]);
});

test("the chart shows a month's figures when it is chosen", async () => {
  await launchWithDashboard({
    collections: [
      { monthStart: '2027-02-01', billedCents: 40000, paidCents: 30000, collectedCents: 10000 },
      { monthStart: '2027-03-01', billedCents: 40000, paidCents: 0, collectedCents: 0 },
    ],
  });

  await pressButton('Feb: $300 collected of $400 billed');

  expect(screen.getByText('75%')).toBeVisible();
});

test('the row for undecided applications opens their list', async () => {
  await launchWithDashboard({ openApplicationCount: 2 });

  await pressButton(/2 applications to decide/);

  expect(await screen.findByRole('tab', { name: 'Applications' })).toBeSelected();
});

test('the chart opens on the latest month that has charges', async () => {
  await launchWithDashboard({
    collections: [
      { monthStart: '2027-02-01', billedCents: 40000, paidCents: 30000, collectedCents: 30000 },
      { monthStart: '2027-03-01', billedCents: 0, paidCents: 0, collectedCents: 0 },
    ],
  });

  expect(screen.getByText('Collected for February')).toBeVisible();
});
