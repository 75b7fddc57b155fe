import { endpoints } from '@hoa/contract';
import {
  createCharge,
  createCommunity,
  createUnit,
  expect,
  getText,
  openFromTab,
  tapButton,
} from '../support';
import { createLargeCommunity } from '../support/ledger';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

const OVERDUE_OWNERS = [
  { label: '7A', dueDate: '2027-02-01', name: 'Tom Ortiz', email: 'tom@example.com' },
  { label: '4B', dueDate: '2027-02-20', name: 'Dana Reyes', email: 'dana@example.com' },
  { label: '9D', dueDate: '2027-02-20', name: 'Walter Boyd', email: null },
];

function openReminders(page) {
  return openFromTab(page, 'Money', 'Manage dues', 'Remind overdue units');
}

test('Reminders', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Reminders',
    endpoint: endpoints.listReminderAccounts,
    navigate: openReminders,
    expectedText: 'Reminded Mar 5',
  }));

test('Reminders when empty', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await createUnit(community);
  const page = await openApp(community.board);
  await openReminders(page);
  await captureWithText(page, 'Nobody is overdue.', 'Reminders', 'empty');
});

test('Reminders while submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openReminders(page);
  await captureSubmitting(page, 'Reminders', endpoints.remindAllUnits, /^Remind \d+ units/);
});

test('Reminders after reminding one unit', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  for (const { label, dueDate, ...owner } of OVERDUE_OWNERS) {
    const unit = await createUnit(community, { label });
    await community.board.call(endpoints.createResident, { ...owner, unitId: unit.id });
    await createCharge(unit, { dueDate });
  }
  const page = await openApp(community.board);
  await openReminders(page);
  await tapButton(page, /^Remind Unit/);
  await captureWithText(page, 'Reminded today', 'Reminders', 'success');
});

test('Reminders with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board);
  await openReminders(page);
  await expect(getText(page, 'Not reminded yet')).toBeVisible();
  await captureExtremeContent(page, 'Reminders');
});

test('Reminders with a long list', async ({ openApp, server }) => {
  const page = await openApp(await createLargeCommunity(server));
  await openReminders(page);
  await captureLongList(page, 'Reminders', /^1[23]\d$/);
});
