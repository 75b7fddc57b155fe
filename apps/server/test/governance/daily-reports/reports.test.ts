import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createNotice } from '../../../dev/violation-factories';
import { createRequest, sendStatus } from '../../property/requests/support';
import { createCharge, createCommunityWithUnit, createUnit } from '../../support';
import { countQueries } from '../../support/count-queries';
import { createEventId } from '../events/support';
import { createJoinRequest, rebuildReport } from './support';

async function createUnitWithItems(community, label) {
  const unit = await createUnit(community, { label });
  await createCharge(unit, { dueDate: '2027-01-01' });
  await createNotice(unit);
  await createJoinRequest(unit);
  await createRequest(community.board, { unitId: unit.id });
  await createEventId(community.board);
}

test('the number of queries does not grow with the community', async () => {
  const { community } = await createCommunityWithUnit();
  await createUnitWithItems(community, '1');
  const expectedQueryCount = await countQueries(() => rebuildReport(community));
  for (const label of ['2', '3', '4']) {
    await createUnitWithItems(community, label);
  }

  const queryCount = await countQueries(() => rebuildReport(community));

  expect(queryCount).toBeGreaterThan(0);
  expect(queryCount).toBe(expectedQueryCount);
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

test('a rebuild drops the items that no longer apply', async () => {
  const { community, board } = await createCommunityWithUnit();
  const request = await createRequest(board);
  const { id: reportId } = await rebuildReport(community);
  await sendStatus(board, request.id, 'closed');

  await rebuildReport(community);

  expect((await board.call(endpoints.getDailyReport, { reportId })).items).toEqual([]);
});
