import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { addRosterOwner, createCommunityWithUnit, createResident, createUnit } from '../../support';
import { joinUnit } from './support';

/** Grace Kim is on the board without a unit, Dana Reyes is on the app in 4B, and Tom Ortiz of 12A is not. */
async function createRoster() {
  const fixture = await createCommunityWithUnit();
  const resident = await createResident(fixture.unit, { name: 'Dana Reyes', email: 'dana@example.com' });
  const secondUnit = await createUnit(fixture.community, { label: '12A' });
  const owner = await addRosterOwner(secondUnit, { name: 'Tom Ortiz', email: 'ortiz.family@example.com' });
  return { ...fixture, resident, owner };
}

function getNames(page) {
  return page.items.map((item) => item.name);
}

test.each([
  [{}, ['Grace Kim', 'Dana Reyes', 'Tom Ortiz']],
  [{ filter: 'board' }, ['Grace Kim']],
  [{ filter: 'on_app' }, ['Grace Kim', 'Dana Reyes']],
  [{ filter: 'not_on_app' }, ['Tom Ortiz']],
  [{ search: 'unit 4b' }, ['Dana Reyes']],
  [{ search: 'TOM' }, ['Tom Ortiz']],
  [{ search: 'family@' }, ['Tom Ortiz']],
  [{ search: '%' }, []],
])('lists people for %j', async (input, expectedNames) => {
  const { board } = await createRoster();

  expect(getNames(await board.call(endpoints.listPeople, input))).toEqual(expectedNames);
});

test.each([
  ['listPeople', 2, ['Tom Ortiz']],
  ['listMembers', 1, ['Grace Kim']],
])('%s continues after a page of %i', async (endpointName, limit, expectedNames) => {
  const { board } = await createRoster();
  const { nextCursor } = await board.call(endpoints[endpointName], { limit });

  expect(getNames(await board.call(endpoints[endpointName], { cursor: nextCursor }))).toEqual(expectedNames);
});

test('lists a unit that has no resident', async () => {
  const { board } = await createCommunityWithUnit();

  const { items } = await board.call(endpoints.listPeople, { filter: 'not_on_app' });

  expect(items).toMatchObject([{ isEmptyUnit: true, isInvitable: false, unit: { label: '4B' } }]);
});

test('the summary counts people by filter', async () => {
  const { board } = await createRoster();

  expect(await board.call(endpoints.getMemberSummary)).toMatchObject({
    counts: { all: 3, board: 1, on_app: 2, not_on_app: 1 },
    invitableCount: 1,
  });
});

test('the summary counts a person with several units once, and an empty unit as nobody', async () => {
  const { community, board, resident } = await createRoster();
  await joinUnit(resident, await createUnit(community, { label: '5A' }));
  const sharedUnit = await createUnit(community, { label: '6A' });
  await addRosterOwner(sharedUnit, { name: 'Dana Reyes', email: 'dana@example.com' });
  await addRosterOwner(sharedUnit, { name: 'Tom Ortiz', email: 'ortiz.family@example.com' });
  await createUnit(community, { label: '7A' });

  const { counts } = await board.call(endpoints.getMemberSummary);

  expect(counts).toEqual({ all: 3, board: 1, on_app: 2, not_on_app: 1 });
});

test('a person shows when they were invited', async () => {
  const { board, owner } = await createRoster();
  await board.call(endpoints.sendInvitations);

  const person = await board.call(endpoints.getPerson, { personId: owner.id });

  expect(person).toMatchObject({
    unit: { label: '12A' },
    member: null,
    invitedAt: '2027-03-10T17:00:00.000Z',
  });
});
