import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import {
  listCureDeadlines,
  listNoticesToMail,
  listViolationsAwaitingAction,
} from '../../../src/modules/property/violations';
import { createCommunityWithResident, createUnit, setClock } from '../../support';

/** One violation in each situation on March 20, named by its category. */
async function createViolations() {
  const { server, community, board, unit } = await createCommunityWithResident();
  await createViolation(unit, { category: 'Draft', cureBy: '2027-03-17' });
  await createNotice(unit, { category: 'Late', cureBy: '2027-03-19' });
  await createNotice(unit, { category: 'Due today', cureBy: '2027-03-20' });
  await createNotice(await createUnit(community, { label: '8A' }), {
    category: 'Unmailed',
    cureBy: '2027-03-24',
  });
  const { violationId } = await createNotice(unit, { category: 'Cured', cureBy: '2027-03-17' });
  await board.call(endpoints.setViolationStatus, { violationId, status: 'cured' });
  setClock(server, '2027-03-20T17:00:00Z');
  return { board, database: server.context.database, communityId: community.id };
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

test.each([
  ['2027-03-19', ['Late']],
  ['2027-03-23', ['Late', 'Due today']],
])('lists the unmet cure deadlines through %s', async (lastCureDate, expectedCategories) => {
  const { database, communityId } = await createViolations();

  expect(getCategories(await listCureDeadlines(database, communityId, lastCureDate))).toEqual(
    expectedCategories,
  );
});

test('lists the oldest violations that await action', async () => {
  const { database, communityId } = await createViolations();

  const violations = await listViolationsAwaitingAction(database, { communityId, today: '2027-03-20' }, 2);

  expect(getCategories(violations)).toEqual(['Draft', 'Late']);
});

test('lists the notices that reached nobody', async () => {
  const { database, communityId } = await createViolations();

  expect(getCategories(await listNoticesToMail(database, communityId))).toEqual(['Unmailed']);
});
