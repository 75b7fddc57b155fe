import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { buildBoardActor } from '../../../dev/letter-factories';
import { scheduleDuesChange } from '../../../src/modules/money/dues';
import { createPaperUnit } from '../../platform/letters/support';
import { createDuesChange, createUnit, getSentEmails, sellUnit } from '../../support';
import { createOwnedUnit, runBillJob } from '../bills/support';
import { setAllDues, updateBillingSettings } from '../ledger/support';
import { listEmails } from '../payments/support';

const SUBJECT = 'Change of dues';

/** Dana Reyes has been told that her dues go from $200 to $220. */
async function createAnnouncedChange(fields) {
  const fixture = await createOwnedUnit();
  const { id: duesChangeId } = await createDuesChange(fixture.community, fields);
  await getSentEmails(fixture.server);
  return { ...fixture, duesChangeId };
}

async function getLastLetterText(server) {
  return (await listEmails(server, SUBJECT)).at(-1).text.replace(/\s+/g, ' ');
}

test("gives the owner the new amount, its first due date and the board's note", async () => {
  const { server } = await createAnnouncedChange({ note: 'Insurance went up.' });

  expect(await getLastLetterText(server)).toContain(
    '$220.00 a month, starting with the payment due June 1, 2027. Insurance went up.',
  );
});

test('sends none for a correction without a date', async () => {
  const { server, community } = await createOwnedUnit();

  await setAllDues(community, 22000);

  expect(await listEmails(server, SUBJECT)).toEqual([]);
});

test('sends none to a unit that already pays the new amount', async () => {
  const { server, community } = await createOwnedUnit();
  await createUnit(community, { label: '7A', duesCents: 17500 });

  await createDuesChange(community, { duesCents: 20000 });

  expect(await listEmails(server, SUBJECT)).toEqual([]);
});

test('scheduleDuesChange tells an owner that their dues stay the same', async () => {
  const { server, community, unit } = await createOwnedUnit();
  const { database, jobQueue } = server.context;
  const input = { effectiveDate: '2028-01-01', note: '', units: [{ unitId: unit.id, duesCents: 20000 }] };

  await database
    .transaction()
    .execute((transaction) => scheduleDuesChange(transaction, jobQueue, buildBoardActor(community), input));

  expect(await getLastLetterText(server)).toContain('The dues of Unit 4B stay at $200.00 a month.');
});

test('repeats a later change in the letter about an earlier one', async () => {
  const { server, community } = await createAnnouncedChange();

  await createDuesChange(community, { duesCents: 21000, effectiveDate: '2027-04-01' });

  expect(await getLastLetterText(server)).toContain('They then change to $220.00 a month');
});

test('highlights its own change when an earlier one is scheduled', async () => {
  const { server, community } = await createAnnouncedChange();

  await createDuesChange(community, { duesCents: 25000, effectiveDate: '2027-09-01' });

  expect(await getLastLetterText(server)).toContain('New dues: $250.00 First due: Sep 1, 2027');
});

test('tells the owner of a cancellation and its reason', async () => {
  const { server, board, duesChangeId } = await createAnnouncedChange();

  await board.call(endpoints.cancelDuesChange, { duesChangeId, reason: 'Voted down' });

  expect(await getLastLetterText(server)).toContain(
    "stay at $200.00 a month. The board's reason: Voted down",
  );
});

test('says that a bill which is out stays after a cancellation', async () => {
  const { server, board, duesChangeId } = await createAnnouncedChange({ effectiveDate: '2027-04-01' });
  await runBillJob(server, '2027-03-22');

  await board.call(endpoints.cancelDuesChange, { duesChangeId, reason: 'Voted down' });

  expect(await getLastLetterText(server)).toContain('Your April bill had already gone out');
});

test('replaces an unmailed letter in To mail with the cancellation', async () => {
  const { server, community, board } = await createOwnedUnit();
  await createPaperUnit(community, '7A');
  const { id: duesChangeId } = await createDuesChange(community);
  await getSentEmails(server);

  await board.call(endpoints.cancelDuesChange, { duesChangeId, reason: 'Voted down' });

  await getSentEmails(server);
  const { items } = await board.call(endpoints.listLetters, { needsMailing: true });
  expect(items).toMatchObject([{ title: 'Change of dues canceled' }]);
});

test('tells a buyer', async () => {
  const { server, unit } = await createAnnouncedChange();

  await sellUnit(unit, '2027-03-10', { buyer: { name: 'Ines Duarte', email: 'ines@example.com' } });

  expect((await listEmails(server, SUBJECT)).at(-1).to).toBe('ines@example.com');
});

test('sends the converted amount and date after a change of billing period', async () => {
  const { server, board } = await createAnnouncedChange();

  await updateBillingSettings(board, { billingPeriodMonths: 3 });

  expect(await getLastLetterText(server)).toContain(
    '$660.00 every 3 months, starting with the payment due July 1, 2027',
  );
});

test('sends no second letter after a change of the late fee', async () => {
  const { server, board } = await createAnnouncedChange();

  await updateBillingSettings(board, { lateFeeCents: 1000 });

  expect(await listEmails(server, SUBJECT)).toHaveLength(1);
});
