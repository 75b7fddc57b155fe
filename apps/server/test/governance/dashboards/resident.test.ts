import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { enrollInAutopay, payOnline } from '../../../dev/payment-factories';
import { createNotice } from '../../../dev/violation-factories';
import { createRequest, sendStatus } from '../../property/requests/support';
import {
  createCharge,
  createCommunityWithResident,
  createResident,
  createUnit,
  sellUnit,
  setClock,
} from '../../support';
import { postAnnouncement } from '../announcements/support';
import { uploadDocument } from '../documents/support';
import { createEventId } from '../events/support';

function getDashboard(user) {
  return user.call(endpoints.getResidentDashboard);
}

async function createFixtureWithRecords() {
  const fixture = await createCommunityWithResident();
  await createCharge(fixture.unit, { amountCents: 20000, dueDate: '2027-03-01' });
  await createRequest(fixture.resident, { title: 'Sprinkler leak' });
  await createNotice(fixture.unit, { category: 'Trash bins' });
  return fixture;
}

test('has the balance, open requests and unread notices of the unit', async () => {
  const { resident } = await createFixtureWithRecords();

  expect(await getDashboard(resident)).toMatchObject({
    balances: [{ balanceCents: 20000, earliestDueDate: '2027-03-01', nextDues: { dueDate: '2027-04-01' } }],
    openRequests: [{ title: 'Sprinkler leak' }],
    unreadNotices: [{ category: 'Trash bins' }],
  });
});

test("has none of a neighbor's records", async () => {
  const { community } = await createFixtureWithRecords();
  const neighbor = await createResident(await createUnit(community, { label: '7A' }));

  expect(await getDashboard(neighbor)).toMatchObject({
    balances: [{ unitLabel: '7A', balanceCents: 0 }],
    openRequests: [],
    unreadNotices: [],
  });
});

test("has none of the seller's records for the buyer", async () => {
  const { community, board, unit } = await createFixtureWithRecords();
  await sellUnit(unit, '2027-03-10');
  const soldUnit = await board.call(endpoints.getUnit, { unitId: unit.id });
  const buyer = await createResident({ ...soldUnit, community });

  expect(await getDashboard(buyer)).toMatchObject({
    balances: [{ balanceCents: 0 }],
    openRequests: [],
    unreadNotices: [],
  });
});

test('has no unit records for a board member without a unit', async () => {
  const { board } = await createFixtureWithRecords();

  expect(await getDashboard(board)).toMatchObject({ balances: [], openRequests: [], unreadNotices: [] });
});

test('the next dues follow a period that was posted early', async () => {
  const { resident, unit } = await createCommunityWithResident();
  await createCharge(unit, { dueDate: '2027-04-01' });

  expect((await getDashboard(resident)).balances).toMatchObject([{ nextDues: { dueDate: '2027-05-01' } }]);
});

test('reports a bank payment that is processing', async () => {
  const { resident, unit } = await createCommunityWithResident();
  await createCharge(unit, { amountCents: 20000 });
  await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank });

  expect((await getDashboard(resident)).balances).toMatchObject([{ processingPaymentCents: 20000 }]);
});

test('reports autopay', async () => {
  const { resident, unit } = await createCommunityWithResident();
  await enrollInAutopay(unit, resident);

  expect((await getDashboard(resident)).balances).toMatchObject([{ isAutopayEnrolled: true }]);
});

test('leaves out a closed request', async () => {
  const { resident } = await createCommunityWithResident();
  await sendStatus(resident, (await createRequest(resident)).id, 'closed');

  expect((await getDashboard(resident)).openRequests).toEqual([]);
});

test('has a new announcement', async () => {
  const { community, resident } = await createCommunityWithResident();
  const { id } = await postAnnouncement(community);

  expect((await getDashboard(resident)).announcements).toMatchObject([{ id }]);
});

test('has the next three published events', async () => {
  const { board, resident } = await createCommunityWithResident();
  await createEventId(board, { published: false });
  for (const date of ['2027-04-04', '2027-04-03', '2027-04-02', '2027-04-01']) {
    await createEventId(board, { title: date, start: `${date}T14:00:00Z`, end: `${date}T15:00:00Z` });
  }

  const { events } = await getDashboard(resident);

  expect(events.map((event) => event.title)).toEqual(['2027-04-01', '2027-04-02', '2027-04-03']);
});

test('keeps a canceled event, marked as canceled', async () => {
  const { board, resident } = await createCommunityWithResident();
  const eventId = await createEventId(board);

  await board.call(endpoints.cancelEvent, { eventId });

  expect((await getDashboard(resident)).events).toMatchObject([{ id: eventId, status: 'canceled' }]);
});

test('has the documents of the last 90 days that residents may see', async () => {
  const { server, community, resident } = await createCommunityWithResident({ now: '2026-12-01T17:00:00Z' });
  await uploadDocument(community, { title: 'Old' });
  setClock(server, '2027-03-10T17:00:00Z');
  await uploadDocument(community, { title: 'Recent' });
  await uploadDocument(community, { title: 'Board only', visibility: 'board' });

  expect((await getDashboard(resident)).documents).toMatchObject([{ title: 'Recent' }]);
});
