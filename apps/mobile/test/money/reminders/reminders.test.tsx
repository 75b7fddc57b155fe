import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  createDevice,
  launchApp,
  OWNERSHIP_ID,
  pressButton,
  pressButtonAndFlush,
  setOnline,
  UNIT_ID,
} from '../../support';

async function openReminders(accountFields = {}) {
  const account = {
    id: OWNERSHIP_ID,
    ownershipId: OWNERSHIP_ID,
    unitId: UNIT_ID,
    unitLabel: '4B',
    ownerNames: ['Dana Reyes'],
    isFormerOwner: false,
    overdueCents: 20000,
    daysOverdue: 9,
    status: 'ready',
    lastRemindedOn: null,
    deliveryStatus: null,
    isOnPaper: false,
    needsMailing: false,
    ...accountFields,
  };
  const summary = { accountCount: 3, overdueCents: 60000, readyCount: 2, unreachableCount: 1 };
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listReminderAccounts, buildPage([account], { summary }));
  device.server.setResponse(endpoints.remindUnit);
  device.server.setResponse(endpoints.remindAllUnits, { remindedCount: 2 });
  await launchApp(device, 'Reminders');
  await screen.findByText('$600.00 overdue');
  return device;
}

test('shows when a unit was last reminded', async () => {
  await openReminders({ lastRemindedOn: '2027-03-05' });

  expect(screen.getByText(/Reminded Mar 5/)).toBeOnTheScreen();
});

test.each([
  ['sending', 'Sending'],
  ['sent', 'Sent'],
  ['failed', 'Not sent'],
])('labels a reminder with the status %s "%s"', async (deliveryStatus, expectedLabel) => {
  await openReminders({ status: 'reminded_today', lastRemindedOn: '2027-03-10', deliveryStatus });

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remind Unit/ })).toBeNull();
});

test.each([
  ['payment_processing', 'Paying'],
  ['no_address', /No e-mail address/],
  ['unsubscribed', /Unsubscribed/],
])('shows the reason instead of the button for %s', async (status, expectedText) => {
  await openReminders({ status });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remind Unit/ })).toBeNull();
});

test('reminds one unit', async () => {
  const { server } = await openReminders();

  await pressButton(/^Remind Unit/);

  await screen.findByText('Sending a reminder to Unit 4B.');
  expect(server.getRequests(endpoints.remindUnit)).toMatchObject([
    { unitId: UNIT_ID, ownershipId: OWNERSHIP_ID },
  ]);
});

test('reminds all units', async () => {
  await openReminders();

  await pressButton('Remind 2 units');

  expect(await screen.findByText('Sending 2 reminders.')).toBeOnTheScreen();
});

test('reminds nobody when the confirmation is declined', async () => {
  const { server, services } = await openReminders();
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButtonAndFlush('Remind 2 units');

  expect(server.getRequests(endpoints.remindAllUnits)).toEqual([]);
});

test.each([/^Remind Unit/, 'Remind 2 units'])('disables "%s" while offline', async (name) => {
  const device = await openReminders();

  await setOnline(device, false);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});
