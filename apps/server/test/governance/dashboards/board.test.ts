import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createApplication, decideApplication } from '../../../dev/application-factories';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import { createRequest, sendStatus } from '../../property/requests/support';
import {
  createCharge,
  createCommunity,
  createCommunityWithUnit,
  createResident,
  createTestServer,
  createUnit,
  setClock,
} from '../../support';
import { createJoinRequest, rebuildReport } from '../daily-reports/support';
import { uploadDocument } from '../documents/support';
import { createEventId } from '../events/support';

function getDashboard(board) {
  return board.call(endpoints.getBoardDashboard);
}

test('a new community has its setup ahead and no report', async () => {
  const { board, inviteCode } = await createCommunity(await createTestServer());

  expect(await getDashboard(board)).toMatchObject({
    inviteCode,
    setup: {
      hasUnits: false,
      hasBylaws: false,
      hasOtherMembers: false,
      hasState: false,
      hasMailingAddress: false,
    },
    dailyReport: null,
  });
});

test('the setup progress follows what the board has done', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  await createResident(unit);
  await uploadDocument(community, { category: 'bylaws' });
  await board.call(endpoints.updateCommunity, {
    stateCode: 'OH',
    mailingAddress: 'PO Box 12, Columbus, OH 43215',
  });

  expect((await getDashboard(board)).setup).toMatchObject({
    hasUnits: true,
    hasBylaws: true,
    hasOtherMembers: true,
    hasState: true,
    hasMailingAddress: true,
  });
});

test('the setup ends when the board dismisses it, also twice', async () => {
  const { board } = await createCommunityWithUnit();

  await board.call(endpoints.dismissSetup);
  await board.call(endpoints.dismissSetup);

  expect((await getDashboard(board)).setup).toBeNull();
});

test('the setup ends after 30 days', async () => {
  const { server, board } = await createCommunityWithUnit({ now: '2027-03-01T17:00:00Z' });

  setClock(server, '2027-04-01T17:00:00Z');

  expect((await getDashboard(board)).setup).toBeNull();
});

test('counts the open requests by status', async () => {
  const { board } = await createCommunityWithUnit();
  await createRequest(board);
  await createRequest(board);
  await sendStatus(board, (await createRequest(board)).id, 'in_progress');

  expect((await getDashboard(board)).openRequestCounts).toEqual({ submitted: 2, inProgress: 1 });
});

test('counts all violations awaiting action and lists the oldest three', async () => {
  const { board, unit } = await createCommunityWithUnit();
  for (const category of ['Bins', 'Fence', 'Lawn', 'Noise']) {
    await createViolation(unit, { category, photos: [] });
  }

  expect((await getDashboard(board)).violationsAwaitingAction).toMatchObject({
    count: 4,
    items: [{ category: 'Bins' }, { category: 'Fence' }, { category: 'Lawn' }],
  });
});

test('lists a notice that reached nobody', async () => {
  const { board, unit } = await createCommunityWithUnit();
  const { id } = await createNotice(unit);

  expect((await getDashboard(board)).noticesToMail).toMatchObject({ count: 1, items: [{ id }] });
});

test('counts the join requests', async () => {
  const { board, unit } = await createCommunityWithUnit();
  await createJoinRequest(unit);

  expect((await getDashboard(board)).joinRequestCount).toBe(1);
});

test("has the balance and unread notices of the board member's own unit only", async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  await board.call(endpoints.linkMyUnit, { unitId: unit.id });
  await createCharge(unit, { amountCents: 20000 });
  await createNotice(unit);
  await createNotice(await createUnit(community, { label: '7A' }));

  expect(await getDashboard(board)).toMatchObject({
    balances: [{ unitLabel: '4B', balanceCents: 20000 }],
    unreadNotices: [{ unitLabel: '4B' }],
  });
});

test("one long group does not fill the report's top", async () => {
  const { community, board } = await createCommunityWithUnit();
  await Promise.all([createRequest(board), createRequest(board), createRequest(board), createEventId(board)]);
  await rebuildReport(community);

  expect((await getDashboard(board)).dailyReport).toMatchObject({
    pendingCount: 4,
    items: [{ kind: 'new_request' }, { kind: 'new_request' }, { kind: 'event' }],
  });
});

test("an item that is done moves to the end of the report's top", async () => {
  const { community, board } = await createCommunityWithUnit();
  const request = await createRequest(board);
  await createEventId(board);
  await rebuildReport(community);

  await sendStatus(board, request.id, 'in_progress');

  expect((await getDashboard(board)).dailyReport).toMatchObject({
    pendingCount: 1,
    items: [{ kind: 'event' }, { kind: 'new_request', isDone: true }],
  });
});

test('counts the undecided applications, long before their deadline', async () => {
  const { board, unit } = await createCommunityWithUnit();
  await createApplication(board, unit);
  await decideApplication(board, await createApplication(board, unit));

  expect((await getDashboard(board)).openApplicationCount).toBe(1);
});
