import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { addRosterOwner, createCharge, createResident, createUnit, sellUnit, setClock } from '../../support';
import { createOverdueResident, getReminderEmails } from './support';

async function createOverdueUnit(community, label, email) {
  const unit = await createUnit(community, { label });
  await addRosterOwner(unit, { email });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-02-01' });
  return unit;
}

async function createOverdueSeller() {
  const { server, community, unit } = await createOverdueResident();
  const buyer = { name: 'Lee Park', email: 'lee@example.com' };
  await sellUnit(unit, '2027-03-05', { buyer });
  return { server, community, unit };
}

async function getRemindedAddresses(server) {
  return (await getReminderEmails(server)).map(({ to }) => to).sort();
}

test('reminds one unit of its overdue amount', async () => {
  const { server, community, unit } = await createOverdueResident();
  await createOverdueUnit(community, '7A', 'tom@example.com');

  await community.board.call(endpoints.remindUnit, { unitId: unit.id });

  expect(await getReminderEmails(server)).toMatchObject([
    { to: 'dana@example.com', text: expect.stringContaining('$200.00') },
  ]);
});

test('includes the instructions for paying by check', async () => {
  const { server, community, unit } = await createOverdueResident();
  await server.context.database
    .updateTable('communities')
    .set({ checkInstructions: 'Mail it to PO Box 7.' })
    .execute();

  await community.board.call(endpoints.remindUnit, { unitId: unit.id });

  const [email] = await getReminderEmails(server);
  expect(email.text).toContain('Mail it to PO Box 7.');
});

test('gives the mailing address when the board wrote no instructions for checks', async () => {
  const { server, community, unit } = await createOverdueResident();
  await server.context.database.updateTable('communities').set({ mailingAddress: 'PO Box 7' }).execute();

  await community.board.call(endpoints.remindUnit, { unitId: unit.id });

  const [email] = await getReminderEmails(server);
  expect(email.text).toContain('Make it out to Maple Court, write 4B on it, and mail it to:\nPO Box 7');
});

test('reminds every overdue unit that can be reached', async () => {
  const { server, community } = await createOverdueResident();
  await createOverdueUnit(community, '7A', 'tom@example.com');
  await createOverdueUnit(community, '9D', null);
  await addRosterOwner(await createUnit(community, { label: '1A' }), { email: 'paid@example.com' });

  const { remindedCount } = await community.board.call(endpoints.remindAllUnits);

  expect(remindedCount).toBe(2);
  expect(await getRemindedAddresses(server)).toEqual(['dana@example.com', 'tom@example.com']);
});

test('reminds a unit once for concurrent requests', async () => {
  const { server, community, unit } = await createOverdueResident();

  await Promise.all([
    community.board.call(endpoints.remindUnit, { unitId: unit.id }),
    community.board.call(endpoints.remindUnit, { unitId: unit.id }),
    community.board.call(endpoints.remindAllUnits),
  ]);

  expect(await getReminderEmails(server)).toHaveLength(1);
});

test('reminds a unit again on the next day', async () => {
  const { server, community } = await createOverdueResident();
  await community.board.call(endpoints.remindAllUnits);
  setClock(server, '2027-03-11T17:00:00Z');

  await community.board.call(endpoints.remindAllUnits);

  expect(await getReminderEmails(server)).toHaveLength(2);
});

test("reminds the seller, not the buyer, of the seller's debt", async () => {
  const { server, community, unit } = await createOverdueSeller();

  await community.board.call(endpoints.remindUnit, { unitId: unit.id, ownershipId: unit.ownershipId });

  expect(await getRemindedAddresses(server)).toEqual(['dana@example.com']);
});

test('gives a seller a pay link, and does not send them to the app', async () => {
  const { server, community, unit } = await createOverdueSeller();

  await community.board.call(endpoints.remindUnit, { unitId: unit.id, ownershipId: unit.ownershipId });

  const [email] = await getReminderEmails(server);
  expect(email.text).toContain('/pay/');
  expect(email.text).not.toContain('HOA Board');
});

test('refuses to remind a unit that has nothing overdue', async () => {
  const { community } = await createOverdueResident();
  const paidUnit = await createUnit(community, { label: '1A' });

  const response = await community.board.send(endpoints.remindUnit, { unitId: paidUnit.id });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'not_overdue' } });
});

test('refuses to remind a unit that has no address', async () => {
  const { community } = await createOverdueResident();
  const unit = await createOverdueUnit(community, '9D', null);

  const response = await community.board.send(endpoints.remindUnit, { unitId: unit.id });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'no_address' } });
});

test('refuses to remind a unit that has unsubscribed', async () => {
  const { community } = await createOverdueResident();
  const unit = await createOverdueUnit(community, '9D', null);
  const owner = await createResident(unit);
  await owner.call(endpoints.setNotificationPreference, {
    kind: 'reminder',
    channel: 'email',
    isEnabled: false,
  });

  const response = await community.board.send(endpoints.remindUnit, { unitId: unit.id });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'unsubscribed' } });
});

test('refuses to remind a unit whose bank payment is processing', async () => {
  const { community, unit, resident } = await createOverdueResident();
  await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank });

  const response = await community.board.send(endpoints.remindUnit, { unitId: unit.id });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'payment_processing' } });
});

test('summarizes all pages on the first', async () => {
  const { community } = await createOverdueResident();
  await createOverdueUnit(community, '9D', null);

  const { summary } = await community.board.call(endpoints.listReminderAccounts, { limit: 1 });

  expect(summary).toEqual({ accountCount: 2, overdueCents: 40000, readyCount: 1, unreachableCount: 1 });
});

test('lists unreachable units on the last page', async () => {
  const { community } = await createOverdueResident();
  await createOverdueUnit(community, '9D', null);
  const firstPage = await community.board.call(endpoints.listReminderAccounts, { limit: 1 });

  const secondPage = await community.board.call(endpoints.listReminderAccounts, {
    cursor: firstPage.nextCursor,
  });

  expect(secondPage).toMatchObject({ items: [{ unitLabel: '9D', status: 'no_address' }], nextCursor: null });
});

test('reminds once when the queued job runs twice', async () => {
  const { server, community } = await createOverdueResident();
  await community.board.call(endpoints.remindAllUnits);
  const { jobQueue } = server.context;
  const [{ data }] = await jobQueue.fetch('overdue-reminders');

  await jobQueue.insert('overdue-reminders', [{ data }, { data }]);

  expect(await getReminderEmails(server)).toHaveLength(1);
});
