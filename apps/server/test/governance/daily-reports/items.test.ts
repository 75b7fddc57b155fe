import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createMailedNotice, createNotice } from '../../../dev/violation-factories';
import { createRequest } from '../../property/requests/support';
import {
  createCharge,
  createCommunity,
  createCommunityWithUnit,
  createResident,
  createUnit,
  recordCheck,
  sellUnit,
  setClock,
} from '../../support';
import { createEventId } from '../events/support';
import { createJoinRequest, NOW, rebuildReport } from './support';

async function listKinds(community) {
  return (await rebuildReport(community)).items.map((item) => item.kind);
}

test('a report has no items when nothing needs attention', async () => {
  const { community } = await createCommunityWithUnit();

  expect(await rebuildReport(community)).toMatchObject({ date: '2027-03-10', items: [], pendingCount: 0 });
});

test.each([
  ['at 07:00 yesterday', '2027-03-09T12:00:00Z', ['new_request']],
  ['at 06:59 yesterday', '2027-03-09T11:59:00Z', []],
  ['in the first minute of the day 7 days ago', '2027-03-03T05:00:00Z', []],
  ['in the last minute of the day 8 days ago', '2027-03-03T04:59:00Z', ['old_request']],
])('a request submitted %s (%s) is listed as %j', async (_age, createdAt, expectedKinds) => {
  const { community, board } = await createCommunityWithUnit({ now: createdAt });
  await createRequest(board);

  expect(await listKinds(community)).toEqual(expectedKinds);
});

test.each([
  [
    '2027-03-08',
    [
      {
        kind: 'cure_passed',
        detail: "Unit 4B · fix was due 2 days ago · check whether it's fixed",
        ageDays: 2,
      },
    ],
  ],
  ['2027-03-10', [{ kind: 'cure_due', detail: 'Unit 4B · fix due today', ageDays: 0 }]],
  ['2027-03-13', [{ kind: 'cure_due', detail: 'Unit 4B · fix due in 3 days', ageDays: 0 }]],
  ['2027-03-14', []],
])('on March 10, a cure date of %s is listed as %j', async (cureBy, expectedItems) => {
  const { community, unit } = await createCommunityWithUnit({ now: '2027-02-20T17:00:00Z' });
  await createResident(unit);
  await createMailedNotice(unit, { cureBy });

  expect((await rebuildReport(community)).items).toMatchObject(expectedItems);
});

test.each([
  [30, '2027-02-08', []],
  [31, '2027-02-07', ['overdue_account']],
])('a charge %i days overdue (%s) is listed as %j', async (_dayCount, dueDate, expectedKinds) => {
  const { community, unit } = await createCommunityWithUnit();
  await createCharge(unit, { dueDate });

  expect(await listKinds(community)).toEqual(expectedKinds);
});

test.each([
  ['late on the seventh day', { start: '2027-03-18T03:00:00Z', end: '2027-03-18T03:30:00Z' }, ['event']],
  ['on the eighth day', { start: '2027-03-18T04:00:00Z', end: '2027-03-18T05:00:00Z' }, []],
  ['that is a draft', { published: false }, ['event']],
])('decides whether to list an event %s', async (_description, fields, expectedKinds) => {
  const { community, board } = await createCommunityWithUnit();
  await createEventId(board, fields);

  expect(await listKinds(community)).toEqual(expectedKinds);
});

test('groups the overdue charges of a unit into one item', async () => {
  const { community, unit } = await createCommunityWithUnit();
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-01-01' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-02-01' });

  expect((await rebuildReport(community)).items).toMatchObject([
    {
      refId: unit.id,
      summary: '$400.00 overdue · Unit 4B · 68 days · Send the past-due letter',
      formerOwnershipId: null,
    },
  ]);
});

test("an account's amount includes its recently overdue charges", async () => {
  const { community, unit } = await createCommunityWithUnit();
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-02-01' });
  await createCharge(unit, { type: 'fine', amountCents: 20000, dueDate: '2027-03-01' });

  expect((await rebuildReport(community)).items).toMatchObject([{ title: '$400.00 overdue' }]);
});

test('a partly paid bill stays on the report and the dashboard', async () => {
  const { community, board, unit } = await createCommunityWithUnit({ now: '2027-01-05T17:00:00Z' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-01-01' });
  await recordCheck(unit, { amountCents: 15000, receivedOn: '2027-01-05' });

  const report = await rebuildReport(community, '2027-03-05T17:00:00Z');

  const { overdue } = await board.call(endpoints.getBoardDashboard);
  expect(report.items).toMatchObject([{ refId: unit.id, title: '$50.00 overdue', ageDays: 63 }]);
  expect(overdue.accounts).toMatchObject([{ unitId: unit.id, overdueCents: 5000, daysOverdue: 63 }]);
});

test('an undelivered notice past its printed date is listed only as one to mail', async () => {
  const { community, unit } = await createCommunityWithUnit({ now: '2027-02-20T17:00:00Z' });
  await createNotice(unit, { cureBy: '2027-03-08' });

  expect(await listKinds(community)).toEqual(['notice_to_mail']);
});

test('an unopened notice past its cure date is listed only as its violation', async () => {
  const { community, unit } = await createCommunityWithUnit({ now: '2027-02-20T17:00:00Z' });
  await createResident(unit);
  await createNotice(unit, { cureBy: '2027-03-08' });

  expect(await listKinds(community)).toEqual(['cure_passed']);
});

test("a seller's debt points to the seller's ledger", async () => {
  const { server, community, unit } = await createCommunityWithUnit({ now: '2027-01-05T17:00:00Z' });
  await createCharge(unit, { dueDate: '2027-01-01' });
  setClock(server, NOW);
  await sellUnit(unit, '2027-03-01');

  expect((await rebuildReport(community)).items).toMatchObject([{ formerOwnershipId: unit.ownershipId }]);
});

test('lists the most urgent kinds first', async () => {
  const { server, community, board, unit } = await createCommunityWithUnit({ now: '2027-02-20T17:00:00Z' });
  await createEventId(board);
  await createRequest(board);
  await createMailedNotice(unit, { cureBy: '2027-03-11' });
  await createJoinRequest(unit);
  await createMailedNotice(unit, { cureBy: '2027-03-01' });
  await createNotice(unit, { cureBy: '2027-03-31' });
  await createCharge(unit, { dueDate: '2027-01-01' });
  setClock(server, NOW);
  await createRequest(board);

  expect(await listKinds(community)).toEqual([
    'cure_passed',
    'overdue_account',
    'old_request',
    'notice_to_mail',
    'join_request',
    'cure_due',
    'new_request',
    'event',
  ]);
});

test('lists the oldest of a kind first', async () => {
  const { server, community, board } = await createCommunityWithUnit({ now: '2027-02-20T17:00:00Z' });
  await createRequest(board);
  setClock(server, '2027-03-01T17:00:00Z');
  await createRequest(board);

  expect((await rebuildReport(community)).items.map((item) => item.ageDays)).toEqual([18, 9]);
});

test("leaves out another community's records", async () => {
  const { server, community } = await createCommunityWithUnit();
  const otherCommunity = await createCommunity(server);
  await createRequest(otherCommunity.board);
  await createCharge(await createUnit(otherCommunity), { dueDate: '2027-01-01' });

  expect(await listKinds(community)).toEqual([]);
});
