import { endpoints } from '@hoa/contract';
import { createCharge, createCommunity, createUnit, expect, getText, openTab, tapButton } from '../support';
import {
  captureQueryStates,
  captureScreen,
  createExtremeCommunity,
  interceptEndpoint,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

const OVERDUE_OWNERS = [
  { label: '7A', dueDate: '2027-02-01', name: 'Tom Ortiz', email: 'tom@example.com' },
  { label: '4B', dueDate: '2027-03-01', name: 'Dana Reyes', email: 'dana@example.com' },
  { label: '9D', dueDate: '2027-03-01', name: 'Walter Boyd', email: null },
];

async function openReminders(page) {
  await openTab(page, 'Dues');
  await tapButton(page, 'Manage dues');
  await tapButton(page, 'Remind overdue units');
}

test('Reminders', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.community.board,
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
  await expect(getText(page, 'Nobody is overdue.')).toBeVisible();
  await captureScreen(page, 'Reminders', 'empty');
});

test('Reminders while submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openReminders(page);
  await interceptEndpoint(page, endpoints.remindAllUnits, 'pending');
  await tapButton(page, /^Remind \d+ units/);
  await expect(page.getByRole('button', { name: /^Remind \d+ units/ })).toBeDisabled();
  await captureScreen(page, 'Reminders', 'submitting');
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
  await expect(getText(page, 'Reminded today')).toBeVisible();
  await captureScreen(page, 'Reminders', 'success');
});

test('Reminders with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openReminders(page);
  await expect(getText(page, 'Not reminded yet')).toBeVisible();
  await captureScreen(page, 'Reminders', 'extreme');
});
