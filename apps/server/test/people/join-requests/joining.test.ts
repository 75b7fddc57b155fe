import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  addRosterOwner,
  createCharge,
  createCommunityWithUnit,
  createResident,
  createUnit,
  listResidents,
  sellUnit,
} from '../../support';
import { canReadLedger, createApplicant, EMAIL, joinUnit } from '../members/support';

const UNIT_HISTORIES = {
  'a resident': (unit) => addRosterOwner(unit),
  'a resident who was deleted': async (unit) =>
    unit.community.board.call(endpoints.deleteResident, { residentId: (await addRosterOwner(unit)).id }),
  'a ledger entry': (unit) => createCharge(unit),
  'a request': (unit) =>
    unit.community.board.call(endpoints.createRequest, {
      unitId: unit.id,
      title: 'Leak',
      category: 'plumbing',
      location: 'Kitchen',
      description: 'Under the sink',
    }),
  'a violation': (unit) =>
    unit.community.board.call(endpoints.createViolation, { unitId: unit.id, category: 'Trash' }),
  'a sale': (unit) => sellUnit(unit, '2027-03-10'),
};

test('joining a unit that was never used is immediate and adds the user to the roster', async () => {
  const { community, unit } = await createCommunityWithUnit();
  const user = await createApplicant(community, { name: 'Dana Reyes', email: EMAIL, isEmailVerified: false });

  expect(await joinUnit(user, unit)).toBe('active');
  expect(await listResidents(unit)).toMatchObject([{ name: 'Dana Reyes', email: EMAIL }]);
});

test.each(Object.entries(UNIT_HISTORIES))(
  'joining a unit that has had %s waits',
  async (_description, createHistory) => {
    const { community, unit } = await createCommunityWithUnit();
    await createHistory(unit);

    expect(await joinUnit(await createApplicant(community), unit)).toBe('pending');
  },
);

test('of two concurrent joins of an unused unit, one waits', async () => {
  const { community, unit } = await createCommunityWithUnit();
  const users = [await createApplicant(community), await createApplicant(community)];

  const statuses = await Promise.all(users.map((user) => joinUnit(user, unit)));

  expect(statuses.sort()).toEqual(['active', 'pending']);
});

test('a repeated join changes nothing', async () => {
  const { community, unit } = await createCommunityWithUnit();
  const user = await createApplicant(community, { isEmailVerified: false });
  await joinUnit(user, unit);

  expect(await joinUnit(user, unit)).toBe('active');
  expect(await listResidents(unit)).toHaveLength(1);
});

test.each([
  [true, 'active'],
  [false, 'pending'],
])('a matching address with isEmailVerified=%s gives %s', async (isEmailVerified, expectedStatus) => {
  const { community, unit } = await createCommunityWithUnit();
  await addRosterOwner(unit, { email: EMAIL });

  expect(await joinUnit(await createApplicant(community, { email: EMAIL, isEmailVerified }), unit)).toBe(
    expectedStatus,
  );
});

test("an address on another unit does not open a neighbor's", async () => {
  const { community, unit } = await createCommunityWithUnit();
  await addRosterOwner(unit);
  await addRosterOwner(await createUnit(community, { label: '7A' }), { email: EMAIL });

  expect(await joinUnit(await createApplicant(community, { email: EMAIL }), unit)).toBe('pending');
});

test.each(['4B', '7A'])(
  'a shared address that joins %s keeps both names and reaches both units',
  async (label) => {
    const { community, unit } = await createCommunityWithUnit();
    const units = { '4B': unit, '7A': await createUnit(community, { label: '7A' }) };
    await addRosterOwner(units['4B'], { name: 'Dana Reyes', email: EMAIL });
    await addRosterOwner(units['4B'], { name: 'Marco Reyes', email: EMAIL });
    await addRosterOwner(units['7A'], { name: 'Dana Reyes', email: EMAIL });
    const user = await createApplicant(community, { email: EMAIL });

    await joinUnit(user, units[label]);

    expect(await listResidents(unit)).toMatchObject([{ name: 'Dana Reyes' }, { name: 'Marco Reyes' }]);
    expect((await user.call(endpoints.getMe)).memberships).toMatchObject([
      { units: [{ label: '4B' }, { label: '7A' }] },
    ]);
  },
);

test("a join does not take a row that is linked to another member's account", async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  const owner = await createResident(unit, { name: 'Marco Reyes' });
  const [{ id: residentId }] = await listResidents(unit);
  await board.call(endpoints.updateResident, { residentId, name: 'Marco Reyes', email: EMAIL });

  await joinUnit(await createApplicant(community, { name: 'Dana Reyes', email: EMAIL }), unit);

  expect(await listResidents(unit)).toMatchObject([
    { membershipId: owner.membershipId },
    { name: 'Dana Reyes' },
  ]);
});

test("a member who asks for a neighbor's unit keeps only their own", async () => {
  const { community, unit } = await createCommunityWithUnit();
  const resident = await createResident(unit);
  const neighborUnit = await createUnit(community, { label: '7A' });
  await addRosterOwner(neighborUnit);

  await joinUnit(resident, neighborUnit);

  expect(await canReadLedger(resident, unit)).toBe(true);
  expect(await canReadLedger(resident, neighborUnit)).toBe(false);
});

test('a seller who joins the sold unit waits', async () => {
  const { unit } = await createCommunityWithUnit();
  const seller = await createResident(unit);
  await sellUnit(unit, '2027-03-10');

  expect(await joinUnit(seller, unit)).toBe('pending');
});

test('a removed member waits, even for an unused unit', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  const resident = await createResident(unit);
  await board.call(endpoints.removeMember, { membershipId: resident.membershipId });

  expect(await joinUnit(resident, await createUnit(community, { label: '7A' }))).toBe('pending');
});

test('a removed member waits after deleting their account and signing up again', async () => {
  const { community, board, unit } = await createCommunityWithUnit();
  const resident = await createResident(unit, { email: EMAIL });
  await board.call(endpoints.removeMember, { membershipId: resident.membershipId });
  await resident.call(endpoints.deleteAccount);

  expect(await joinUnit(await createApplicant(community, { email: EMAIL }), unit)).toBe('pending');
});

test('a member who left joins again at once with their verified address', async () => {
  const { unit } = await createCommunityWithUnit();
  const resident = await createResident(unit);
  await resident.call(endpoints.removeMember, { membershipId: resident.membershipId });

  expect(await joinUnit(resident, unit)).toBe('active');
});
