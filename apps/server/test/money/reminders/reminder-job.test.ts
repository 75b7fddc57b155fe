import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { addRosterOwner, createCharge, getSentPushes, recordCheck, runJob } from '../../support';
import { createOwingResident, getReminderEmails } from './support';

// Dues of March 1 get their late fee on March 17. This is 09:00 in New York, five days earlier.
const REMINDER_TIME = '2027-03-12T14:00:00Z';

test.each([
  ['six days before the fee', '2027-03-11T20:00:00Z', 0],
  ['five days before the fee at 08:59', '2027-03-12T13:59:00Z', 0],
  ['five days before the fee at 09:00', REMINDER_TIME, 1],
  ['on the last day of the grace period', '2027-03-16T20:00:00Z', 1],
  ['on the day of the fee', '2027-03-17T20:00:00Z', 0],
])('a first run %s (%s) sends %i', async (_description, now, expectedCount) => {
  const { server } = await createOwingResident();

  await runJob(server, 'reminders', now);

  expect(await getReminderEmails(server)).toHaveLength(expectedCount);
});

test('reminds once per charge across concurrent and later runs', async () => {
  const { server } = await createOwingResident();

  await Promise.all([runJob(server, 'reminders', REMINDER_TIME), runJob(server, 'reminders', REMINDER_TIME)]);
  await runJob(server, 'reminders', '2027-03-13T20:00:00Z');

  expect(await getReminderEmails(server)).toHaveLength(1);
});

test('e-mails an owner who is not on the app the remainder, the deadline and the fee', async () => {
  const { server, unit } = await createOwingResident();
  await addRosterOwner(unit, { email: 'tom@example.com' });
  await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-05' });

  await runJob(server, 'reminders', REMINDER_TIME);

  const email = (await getReminderEmails(server)).find(({ to }) => to === 'tom@example.com');
  expect(email.text).toMatch(/\$150\.00.*Pay by: March 16, 2027\nLate fee: \$25\.00/s);
});

test('pushes the deadline without an amount', async () => {
  const { server, unit } = await createOwingResident();

  await runJob(server, 'reminders', REMINDER_TIME);

  expect(await getSentPushes(server)).toMatchObject([
    {
      title: 'March dues for Unit 4B',
      body: 'Pay by Mar 16 to avoid a late fee.',
      data: { kind: 'reminder', refId: unit.id },
    },
  ]);
});

test.each([
  ['paid in full', 20000],
  ['paid but for a remainder that gets no fee', 18000],
])('skips dues that are %s', async (_description, amountCents) => {
  const { server, unit } = await createOwingResident();
  await recordCheck(unit, { amountCents, receivedOn: '2027-03-05' });

  await runJob(server, 'reminders', REMINDER_TIME);

  expect(await getReminderEmails(server)).toEqual([]);
});

test('skips a unit whose bank payment is processing', async () => {
  const { server, unit, resident } = await createOwingResident();
  await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank });

  await runJob(server, 'reminders', REMINDER_TIME);

  expect(await getReminderEmails(server)).toEqual([]);
});

test('skips an archived community', async () => {
  const { server } = await createOwingResident();
  await server.context.database
    .updateTable('communities')
    .set({ archivedAt: '2027-03-10T17:00:00Z' })
    .execute();

  await runJob(server, 'reminders', REMINDER_TIME);

  expect(await getReminderEmails(server)).toEqual([]);
});

test('shows the board the date of an automatic reminder', async () => {
  const { server, community, unit } = await createOwingResident();
  await createCharge(unit, { type: 'fine', dueDate: '2027-02-01' });
  await runJob(server, 'reminders', REMINDER_TIME);

  const { items } = await community.board.call(endpoints.listReminderAccounts);

  expect(items).toMatchObject([{ lastRemindedOn: '2027-03-12', status: 'reminded_today' }]);
});
