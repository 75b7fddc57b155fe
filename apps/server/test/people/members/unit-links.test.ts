import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { getActiveMember, replaceOwnership } from '../../../src/modules/people/communities';
import { revokeAccess } from '../../../src/modules/people/members';
import { enqueueTestNotification } from '../../platform/notifications/support';
import {
  addRosterOwner,
  createBoardMember,
  createCharge,
  createCommunityWithResident,
  createCommunityWithUnit,
  createUnit,
  getLedger,
  getSentEmails,
  listResidents,
  recordCheck,
} from '../../support';
import { createApplicant, EMAIL, getMembershipId, joinUnit, listJoinRequests } from './support';

async function listUnitLabels(user) {
  const { memberships } = await user.call(endpoints.getMe);
  return memberships.flatMap(({ units }) => units.map(({ label }) => label));
}

/** Dana Reyes joins the empty Unit 8, which puts her on its roster. */
async function createSelfJoin() {
  const fixture = await createCommunityWithUnit();
  const unit = await createUnit(fixture.community, { label: '8' });
  const user = await createApplicant(fixture.community, { name: 'Dana Reyes', email: EMAIL });
  await joinUnit(user, unit);
  return { ...fixture, unit, user, link: { membershipId: await getMembershipId(user), unitId: unit.id } };
}

describe.each(['removeMember', 'unlinkUnit'])('after a wrong join, %s', (endpointName) => {
  test('takes the row off the roster', async () => {
    const { user, unit, link } = await createSelfJoin();
    await addRosterOwner(unit, { name: 'Tom Ortiz' });
    await createCharge(unit);

    await user.call(endpoints[endpointName], link);

    expect(await listResidents(unit)).toMatchObject([{ name: 'Tom Ortiz' }]);
  });

  test('lets the owner join the unit at once', async () => {
    const { community, user, unit, link } = await createSelfJoin();

    await user.call(endpoints[endpointName], link);

    expect(await joinUnit(await createApplicant(community), unit)).toBe('active');
  });

  test.each([
    ['nothing', () => undefined],
    ['dues', (unit) => createCharge(unit)],
  ])('keeps a unit that was charged %s out of a later join', async (_description, chargeUnit) => {
    const { community, user, unit, link } = await createSelfJoin();
    await chargeUnit(unit);
    await user.call(endpoints[endpointName], link);
    const ownUnit = await createUnit(community, { label: '9' });
    await addRosterOwner(ownUnit, { name: 'Dana Reyes', email: EMAIL });

    await joinUnit(user, ownUnit);

    expect(await listUnitLabels(user)).toEqual(['9']);
  });

  test('keeps the only name on a ledger with payments', async () => {
    const { user, unit, link } = await createSelfJoin();
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

    await user.call(endpoints[endpointName], link);

    expect((await getLedger(unit)).ownerNames).toEqual(['Dana Reyes']);
  });

  test('makes a new join wait for the board, also after the board edits the row that stayed', async () => {
    const { board, user, unit, link } = await createSelfJoin();
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });
    await user.call(endpoints[endpointName], link);
    const [{ id: residentId }] = await listResidents(unit);

    await board.call(endpoints.updateResident, { residentId, name: 'Tom Ortiz', email: EMAIL });

    expect(await joinUnit(user, unit)).toBe('pending');
  });

  test('keeps a row that the board has since edited', async () => {
    const { board, user, unit, link } = await createSelfJoin();
    const [{ id: residentId }] = await listResidents(unit);
    await board.call(endpoints.updateResident, { residentId, name: 'Dana Reyes', phone: '555-0100' });

    await user.call(endpoints[endpointName], link);

    expect(await listResidents(unit)).toMatchObject([{ name: 'Dana Reyes', membershipId: null }]);
  });
});

describe('a member who joined an empty unit and leaves the community', () => {
  test('stays on the roster as the only name on its debt', async () => {
    const { user, unit, link } = await createSelfJoin();
    await createCharge(unit);

    await user.call(endpoints.removeMember, link);

    expect((await getLedger(unit)).ownerNames).toEqual(['Dana Reyes']);
  });

  test('stays on the roster beside a co-owner once dues have been paid', async () => {
    const { user, unit, link } = await createSelfJoin();
    await addRosterOwner(unit, { name: 'Marco Reyes' });
    await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

    await user.call(endpoints.removeMember, link);

    expect((await getLedger(unit)).ownerNames).toEqual(['Dana Reyes', 'Marco Reyes']);
  });
});

describe('unlinking', () => {
  async function createOwnerOfTwoUnits() {
    const fixture = await createCommunityWithResident();
    const otherUnit = await createUnit(fixture.community, { label: '7A' });
    await joinUnit(fixture.resident, otherUnit);
    return {
      ...fixture,
      otherUnit,
      link: { membershipId: fixture.resident.membershipId, unitId: fixture.unit.id },
    };
  }

  test.each(['board', 'resident'])('by the %s keeps the other unit', async (callerName) => {
    const fixture = await createOwnerOfTwoUnits();

    await fixture[callerName].call(endpoints.unlinkUnit, fixture.link);

    expect(await listUnitLabels(fixture.resident)).toEqual(['7A']);
  });

  test('ends autopay for that unit only', async () => {
    const { resident, unit, otherUnit, link } = await createOwnerOfTwoUnits();
    await enrollInAutopay(unit, resident);
    await enrollInAutopay(otherUnit, resident);

    await resident.call(endpoints.unlinkUnit, link);

    expect((await getLedger(unit)).isAutopayEnrolled).toBe(false);
    expect((await getLedger(otherUnit)).isAutopayEnrolled).toBe(true);
  });

  test('makes a new join of that unit wait for the board', async () => {
    const { board, resident, unit, link } = await createOwnerOfTwoUnits();

    await board.call(endpoints.unlinkUnit, link);

    expect(await joinUnit(resident, unit)).toBe('pending');
  });

  test('twice says that it is already done', async () => {
    const { board, resident, link } = await createOwnerOfTwoUnits();
    await resident.call(endpoints.unlinkUnit, link);

    const { body } = await board.send(endpoints.unlinkUnit, link);

    expect(body).toEqual({ code: 'unit_not_linked', message: 'Unit 4B has already been unlinked.' });
  });

  test('the last unit ends the membership', async () => {
    const { user, link } = await createSelfJoin();

    await user.call(endpoints.unlinkUnit, link);

    expect((await user.call(endpoints.getMe)).memberships).toEqual([]);
  });

  test('the last unit leaves a request for another one waiting', async () => {
    const { community, user, link } = await createSelfJoin();
    const ownUnit = await createUnit(community, { label: '9' });
    await addRosterOwner(ownUnit);
    await joinUnit(user, ownUnit);

    await user.call(endpoints.unlinkUnit, link);

    expect((await user.call(endpoints.getMe)).memberships).toMatchObject([{ status: 'pending' }]);
    expect(await listJoinRequests(community)).toMatchObject([{ unitLabel: '9' }]);
  });

  test("a board member's last unit keeps them on the board", async () => {
    const { unit } = await createCommunityWithUnit();
    const treasurer = await createBoardMember(unit);

    await treasurer.call(endpoints.unlinkUnit, { membershipId: treasurer.membershipId, unitId: unit.id });

    expect((await treasurer.call(endpoints.getMe)).memberships).toMatchObject([{ role: 'board', units: [] }]);
  });
});

test('a removed member who is approved for another unit needs approval for their former one', async () => {
  const { community, board, unit, resident } = await createCommunityWithResident();
  await board.call(endpoints.removeMember, { membershipId: resident.membershipId });
  await joinUnit(resident, await createUnit(community, { label: '9' }));
  const [{ id: joinRequestId }] = await listJoinRequests(community);

  await board.call(endpoints.approveJoinRequest, { joinRequestId, residentType: 'tenant' });

  expect(await joinUnit(resident, unit)).toBe('pending');
});

test('a listed tenant needs approval to join an unused unit', async () => {
  const { community, unit } = await createCommunityWithUnit();
  await addRosterOwner(unit, { email: EMAIL, residentType: 'tenant' });
  const tenant = await createApplicant(community, { email: EMAIL });

  const status = await joinUnit(tenant, await createUnit(community, { label: '9' }));

  expect(status).toBe('pending');
});

describe('revoking access to a sold unit', () => {
  async function createRevokedSeller() {
    const fixture = await createCommunityWithResident();
    const { server, community, board, unit, resident } = fixture;
    const { jobQueue, clock } = server.context;
    const actor = { communityId: community.id, userId: board.user.id, now: clock.getNow() };
    const ownership = { ownershipId: unit.ownershipId, unitLabel: unit.label };
    await fixture.database.transaction().execute(async (transaction) => {
      await replaceOwnership(transaction, unit.ownershipId, '2027-03-10');
      const target = await getActiveMember(transaction, community.id, resident.membershipId);
      await revokeAccess(transaction, jobQueue, actor, { target, reason: 'sold', ownership });
    });
    return fixture;
  }

  test("ends the seller's membership", async () => {
    const { resident } = await createRevokedSeller();

    expect((await resident.call(endpoints.getMe)).memberships).toEqual([]);
  });

  test("keeps mail about the seller's own ledger coming", async () => {
    const { server, community, unit } = await createRevokedSeller();

    await enqueueTestNotification(community, {
      audience: { type: 'ownership', ownershipId: unit.ownershipId },
    });

    expect(await getSentEmails(server)).toContainEqual(
      expect.objectContaining({ to: EMAIL, subject: 'Pool opens' }),
    );
  });
});

describe('when two owners share an address', () => {
  async function createHousehold(userName, secondEmail = EMAIL) {
    const fixture = await createCommunityWithUnit();
    await addRosterOwner(fixture.unit, { name: 'Marco Reyes', email: EMAIL });
    await addRosterOwner(fixture.unit, { name: 'Dana Reyes', email: secondEmail });
    const user = await createApplicant(fixture.community, { name: userName, email: EMAIL });
    await joinUnit(user, fixture.unit);
    return { ...fixture, user };
  }

  test.each([
    ['DANA REYES', EMAIL, 'Dana Reyes'],
    ['Dana R.', EMAIL, 'Dana Reyes'],
    ['Dana Reyes', null, 'Dana Reyes'],
    ['The Reyes family', EMAIL, 'Marco Reyes'],
  ])(
    'a join by %s, with %s on the second row, links only %s',
    async (userName, secondEmail, expectedName) => {
      const { unit } = await createHousehold(userName, secondEmail);

      const linkedResidents = (await listResidents(unit)).filter(({ membershipId }) => membershipId !== null);

      expect(linkedResidents).toMatchObject([{ name: expectedName }]);
    },
  );

  test('promoting the one who joined adds one person to the board', async () => {
    const { board, unit } = await createHousehold('Dana Reyes');
    const [, { membershipId }] = await listResidents(unit);

    await board.call(endpoints.updateMember, { membershipId, role: 'board' });

    const { items } = await board.call(endpoints.listPeople, { filter: 'board' });
    expect(items.map(({ name }) => name)).toEqual(['Grace Kim', 'Dana Reyes']);
  });

  test("the one who is unlinked cannot come back through the other's row", async () => {
    const { board, unit, user } = await createHousehold('Dana Reyes');

    await board.call(endpoints.unlinkUnit, { membershipId: await getMembershipId(user), unitId: unit.id });

    expect(await joinUnit(user, unit)).toBe('pending');
  });

  test('the address is not invited again', async () => {
    const { board } = await createHousehold('Dana Reyes');

    expect((await board.call(endpoints.getMemberSummary)).invitableCount).toBe(0);
  });
});
