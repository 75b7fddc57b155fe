import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import {
  listActiveViolations,
  listNoticesToMail,
  listViolationsAwaitingAction,
} from '../../../src/modules/property/violations';
import { createCommunityWithResident, createUnit, setClock } from '../../support';

/** One violation in each situation on March 20, named by its category. */
async function createViolations() {
  const { server, community, board, resident, unit } = await createCommunityWithResident();
  await createViolation(unit, { category: 'Draft', cureBy: '2027-03-17' });
  for (const [category, cureBy] of [
    ['Late', '2027-03-19'],
    ['Due today', '2027-03-20'],
  ]) {
    await resident.call(endpoints.markNoticeRead, {
      noticeId: (await createNotice(unit, { category, cureBy })).id,
    });
  }
  await createNotice(await createUnit(community, { label: '8A' }), {
    category: 'Unmailed',
    cureBy: '2027-03-24',
  });
  const { violationId } = await createNotice(unit, { category: 'Cured', cureBy: '2027-03-17' });
  await board.call(endpoints.setViolationStatus, { violationId, status: 'cured' });
  const scope = { communityId: community.id, now: '2027-03-20T17:00:00Z', today: '2027-03-20' };
  setClock(server, scope.now);
  return { board, database: server.context.database, scope };
}

function getCategories(records) {
  return records.map((record) => record.category);
}

test.each([
  [{ filter: 'awaiting_action' }, ['Unmailed', 'Late', 'Draft']],
  [{ filter: 'noticed' }, ['Unmailed', 'Due today', 'Late']],
  [{ filter: 'draft' }, ['Draft']],
  [{ filter: 'done' }, ['Cured']],
  [{ search: '8a' }, ['Unmailed']],
  [{ search: 'Unit 8A' }, ['Unmailed']],
  [{ search: 'LATE' }, ['Late']],
  [{ search: 'reyes', filter: 'noticed' }, ['Due today', 'Late']],
])('lists the violations that match %j', async (input, expectedCategories) => {
  const { board } = await createViolations();

  const { items } = await board.call(endpoints.listViolations, input);

  expect(getCategories(items)).toEqual(expectedCategories);
});

test('counts the open violations under each filter', async () => {
  const { board } = await createViolations();

  const { counts } = await board.call(endpoints.listViolations);

  expect(counts).toEqual({ awaitingAction: 3, noticed: 3, draft: 1 });
});

test('continues the list on the next page', async () => {
  const { board } = await createViolations();
  const { nextCursor } = await board.call(endpoints.listViolations, { limit: 3 });

  const { items } = await board.call(endpoints.listViolations, { cursor: nextCursor });

  expect(getCategories(items)).toEqual(['Late', 'Draft']);
});

test('names the next step of each violation that has a notice', async () => {
  const { board } = await createViolations();

  const { items } = await board.call(endpoints.listViolations, { filter: 'noticed' });

  expect(items.map(({ nextStep }) => nextStep.title)).toEqual([
    'Mail the notice.',
    'Fix due Mar 20.',
    "Check whether it's fixed.",
  ]);
});

test('lists the oldest violations that await action', async () => {
  const { database, scope } = await createViolations();
  const activeViolations = await listActiveViolations(database, scope);

  const result = await listViolationsAwaitingAction(database, scope, 2, activeViolations);

  expect(result).toMatchObject({ count: 3, items: [{ category: 'Draft' }, { category: 'Late' }] });
});

test('lists the notices that reached nobody', async () => {
  const { database, scope } = await createViolations();

  expect(getCategories(await listNoticesToMail(database, scope))).toEqual(['Unmailed']);
});

test("lists a violation's photos", async () => {
  const { board, unit } = await createCommunityWithResident();
  const { violationId } = await createNotice(unit);
  const {
    photos: [photo],
  } = await board.call(endpoints.getViolation, { violationId });

  const { items } = await board.call(endpoints.listViolations);

  expect(items).toMatchObject([{ photos: [photo] }]);
});

test("gives the owner's dashboard none of a violation's photos", async () => {
  const { resident, unit } = await createCommunityWithResident();
  await createNotice(unit);

  const { ownViolations } = await resident.call(endpoints.getResidentDashboard);

  expect(ownViolations).toEqual([expect.not.objectContaining({ photos: expect.anything() })]);
});
