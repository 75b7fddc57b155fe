import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { lockOwnerships } from '../../../src/modules/people/communities';
import {
  createCharge,
  createResident,
  createUnit,
  getBalanceCents,
  getSentEmails,
  getSentPushes,
  recordCheck,
  runJob,
  sellUnit,
  setClock,
} from '../../support';
import { waitForBlockedQueries } from '../../support/locks';
import { createUnitFixture, getNoonInstant, listCharges, runBillingJobs } from '../ledger/support';

async function listDueDates(unit) {
  return (await listCharges(unit, 'dues')).map((charge) => charge.dueDate);
}

test.each([
  ['2027-04-01T03:59:00Z', []],
  ['2027-04-01T04:00:00Z', ['2027-04-01']],
])("waits for midnight in the community's time zone at %s", async (now, expectedDueDates) => {
  const { server, unit } = await createUnitFixture({ timeZone: 'America/New_York' });

  await runJob(server, 'dues', now);

  expect(await listDueDates(unit)).toEqual(expectedDueDates);
});

test.each([
  ['2027-02-03', ['2027-02-01']],
  ['2027-04-03', ['2027-02-01', '2027-03-01', '2027-04-01']],
])('catches up after downtime from January 31 to %s', async (date, expectedDueDates) => {
  const { server, unit } = await createUnitFixture({ today: '2027-01-31' });

  await runJob(server, 'dues', getNoonInstant(date));

  expect(await listDueDates(unit)).toEqual(expectedDueDates);
});

test('keeps the schedule after a late run', async () => {
  const { server, board } = await createUnitFixture({ today: '2027-04-20' });

  await runJob(server, 'dues', getNoonInstant('2027-05-02'));

  expect(await board.call(endpoints.getCommunity)).toMatchObject({ nextDueDate: '2027-06-01' });
});

test('posts once when two runs overlap', async () => {
  const { server, unit } = await createUnitFixture();
  setClock(server, getNoonInstant('2027-04-01'));

  await Promise.all([runJob(server, 'dues'), runJob(server, 'dues')]);

  expect(await listDueDates(unit)).toEqual(['2027-04-01']);
});

test('skips a period that was billed by hand', async () => {
  const { server, unit } = await createUnitFixture();
  await createCharge(unit, { dueDate: '2027-04-20' });

  await runBillingJobs(server, '2027-04-01');

  expect(await listDueDates(unit)).toEqual(['2027-04-20']);
});

test('does not bill a unit on the day it was added', async () => {
  const { server, community } = await createUnitFixture();
  setClock(server, getNoonInstant('2027-04-01'));
  const newUnit = await createUnit(community, { label: '7A' });

  await runBillingJobs(server, '2027-05-01');

  expect(await listDueDates(newUnit)).toEqual(['2027-05-01']);
});

test('does not bill a unit without dues', async () => {
  const { server, community } = await createUnitFixture();
  const exemptUnit = await createUnit(community, { label: '7A', duesCents: 0 });

  await runBillingJobs(server, '2027-04-01');

  expect(await listDueDates(exemptUnit)).toEqual([]);
});

test('pays three months of dues from a prepayment, without a fee', async () => {
  const { server, unit } = await createUnitFixture({ today: '2026-12-15' });
  await recordCheck(unit, { amountCents: 60000, receivedOn: '2026-12-15' });

  for (const date of ['2027-01-31', '2027-02-28', '2027-03-31']) {
    await runBillingJobs(server, date);
  }

  expect(await listCharges(unit, 'dues')).toMatchObject([
    { status: 'paid' },
    { status: 'paid' },
    { status: 'paid' },
  ]);
  expect(await getBalanceCents(unit)).toBe(0);
});

test('bills the buyer when a sale commits while the job is waiting', async () => {
  const { server, unit } = await createUnitFixture();
  const { database } = server.context;
  setClock(server, getNoonInstant('2027-04-01'));
  const lockingTransaction = await database.startTransaction().execute();
  await lockOwnerships(lockingTransaction, [unit.ownershipId]);
  const sale = sellUnit(unit, '2027-03-31');
  await waitForBlockedQueries(database, 1);

  const job = runJob(server, 'dues');
  await waitForBlockedQueries(database, 2);
  await lockingTransaction.commit().execute();

  const [{ buyerOwnershipId }] = await Promise.all([sale, job]);
  expect(await listCharges(unit, 'dues')).toMatchObject([{ ownershipId: buyerOwnershipId }]);
});

test('bills the seller for dues that fell due by the closing date but were not posted yet', async () => {
  const { server, board, unit } = await createUnitFixture();
  setClock(server, getNoonInstant('2027-04-01'));
  await sellUnit(unit, '2027-04-01');

  await runJob(server, 'dues', getNoonInstant('2027-05-01'));

  const sellerLedger = await board.call(endpoints.getLedger, {
    unitId: unit.id,
    ownershipId: unit.ownershipId,
  });
  expect(sellerLedger.items).toMatchObject([{ dueDate: '2027-04-01' }]);
  expect(await listDueDates(unit)).toEqual(['2027-05-01']);
});

test('sends a push without the amount', async () => {
  const { server, unit } = await createUnitFixture();
  const resident = await createResident(unit);
  await resident.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[dana]' });

  await runBillingJobs(server, '2027-04-01');

  expect(await getSentPushes(server)).toMatchObject([
    { title: 'April dues are posted', body: 'Unit 4B: due Apr 1.', data: { kind: 'dues', refId: unit.id } },
  ]);
});

test('e-mails the bill to an owner who is not on the app', async () => {
  const { server, board, unit } = await createUnitFixture();
  await board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Walter Boyd',
    email: 'walter@example.com',
  });

  await runBillingJobs(server, '2027-04-01');

  expect(await getSentEmails(server)).toMatchObject([
    { to: 'walter@example.com', subject: 'April dues for Unit 4B', text: expect.stringContaining('$200.00') },
  ]);
});

test('tells an owner with enough credit that there is nothing to pay', async () => {
  const { server, unit } = await createUnitFixture();
  await createResident(unit);
  await recordCheck(unit, { amountCents: 60000, receivedOn: '2027-03-10' });

  await runBillingJobs(server, '2027-04-01');

  const bill = (await getSentEmails(server)).find((email) => email.subject.startsWith('April dues'));
  expect(bill.text).toContain('there is nothing to pay');
});
