import { endpoints } from '@hoa/contract';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { createNotice } from '../../dev/violation-factories';
import { createEventId } from '../events/support';
import { createRequest, sendStatus } from '../requests/support';
import {
  createCharge,
  createCommunity,
  createCommunityWithUnit,
  createResident,
  createUnit,
} from '../support';
import { createJoinRequest, rebuildReport } from './support';

async function createUnitWithItems(community, label) {
  const unit = await createUnit(community, { label });
  await createCharge(unit, { dueDate: '2027-01-01' });
  await createNotice(unit);
  await createJoinRequest(unit);
  await createRequest(community.board, { unitId: unit.id });
  await createEventId(community.board);
}

async function measureRebuild(community) {
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  const { itemCount } = await rebuildReport(community);
  // The job queue's background queries are not prepared statements, so they have no name.
  const queryCount = querySpy.mock.calls.filter(([query]) => query.name !== undefined).length;
  querySpy.mockRestore();
  return { itemCount, queryCount };
}

test('the number of queries does not grow with the community', async () => {
  const { community } = await createCommunityWithUnit();
  await createUnitWithItems(community, '1');
  const smallRebuild = await measureRebuild(community);
  for (const label of ['2', '3', '4']) {
    await createUnitWithItems(community, label);
  }

  const largeRebuild = await measureRebuild(community);

  expect(smallRebuild.queryCount).toBeGreaterThan(0);
  expect(largeRebuild).toEqual({ itemCount: 20, queryCount: smallRebuild.queryCount });
});

test("a rebuild replaces the items of today's report", async () => {
  const { community, board } = await createCommunityWithUnit();
  const request = await createRequest(board, { title: 'Withdrawn' });
  const { id } = await rebuildReport(community);
  await sendStatus(board, request.id, 'closed');
  await createRequest(board, { title: 'Pool gate' });

  expect(await rebuildReport(community)).toMatchObject({ id, items: [{ title: 'Pool gate' }] });
});

test('concurrent rebuilds give the same report', async () => {
  const { community, board } = await createCommunityWithUnit();
  await createRequest(board);

  const [first, second] = await Promise.all([rebuildReport(community), rebuildReport(community)]);

  expect(first.items).toHaveLength(1);
  expect(second).toEqual(first);
});

test("an earlier day's report keeps its items", async () => {
  const { community, board } = await createCommunityWithUnit();
  await createRequest(board, { title: 'Pool gate' });
  const { id: reportId } = await rebuildReport(community);

  await rebuildReport(community, '2027-03-12T17:00:00Z');

  const report = await board.call(endpoints.getDailyReport, { reportId });
  expect(report).toMatchObject({ date: '2027-03-10', items: [{ title: 'Pool gate' }] });
});

test('pages through the reports, latest first', async () => {
  const { community, board } = await createCommunityWithUnit();
  await rebuildReport(community, '2027-03-10T17:00:00Z');
  await rebuildReport(community, '2027-03-11T17:00:00Z');

  const firstPage = await board.call(endpoints.listDailyReports, { limit: 1 });
  const secondPage = await board.call(endpoints.listDailyReports, { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ date }) => date)).toEqual([
    '2027-03-11',
    '2027-03-10',
  ]);
});

test('pages through the items of a report', async () => {
  const { community, board } = await createCommunityWithUnit();
  await createRequest(board);
  await createEventId(board);
  const { id: reportId } = await rebuildReport(community);
  const { nextCursor } = await board.call(endpoints.getDailyReport, { reportId, limit: 1 });

  const secondPage = await board.call(endpoints.getDailyReport, { reportId, cursor: nextCursor });

  expect(secondPage).toMatchObject({ items: [{ kind: 'event' }], pendingCount: 2, nextCursor: null });
});

test.each(['rebuildDailyReport', 'listDailyReports', 'getDailyReport'])(
  'refuses %s to a resident',
  async (name) => {
    const { community, unit } = await createCommunityWithUnit();
    const resident = await createResident(unit);
    const { id: reportId } = await rebuildReport(community);

    expect((await resident.send(endpoints[name], { reportId })).statusCode).toBe(403);
  },
);

test("hides a report from another community's board", async () => {
  const { server, community } = await createCommunityWithUnit();
  const { id: reportId } = await rebuildReport(community);
  const { board: otherBoard } = await createCommunity(server);

  expect((await otherBoard.send(endpoints.getDailyReport, { reportId })).statusCode).toBe(404);
});
