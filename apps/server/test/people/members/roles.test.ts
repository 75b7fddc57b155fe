import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createBoardMember, createCommunityWithUnit, createResident } from '../../support';
import { getMembershipId } from './support';

const DEPARTURES = ['updateMember', 'removeMember', 'deleteAccount'];

async function leaveBoard(member, endpointName) {
  return member.send(endpoints[endpointName], {
    membershipId: await getMembershipId(member),
    role: 'resident',
  });
}

test('a promoted member can promote others', async () => {
  const { unit } = await createCommunityWithUnit();
  const promotedMember = await createBoardMember(unit);
  const { membershipId } = await createResident(unit);

  const member = await promotedMember.call(endpoints.updateMember, { membershipId, role: 'board' });

  expect(member.role).toBe('board');
});

test('a demoted founder loses board access on the next request', async () => {
  const { board: founder, unit } = await createCommunityWithUnit();
  const otherMember = await createBoardMember(unit);

  await otherMember.call(endpoints.updateMember, {
    membershipId: await getMembershipId(founder),
    role: 'resident',
  });

  expect(await founder.send(endpoints.listMembers)).toMatchObject({ statusCode: 403 });
});

test.each(DEPARTURES)('%s refuses to take the last board member', async (endpointName) => {
  const { board, unit } = await createCommunityWithUnit();
  await createResident(unit);

  const { body } = await leaveBoard(board, endpointName);

  expect(body).toEqual({
    code: 'last_board_member',
    message: 'Maple Court needs at least one board member. Promote someone else to the board first.',
  });
});

test.each(DEPARTURES)('concurrent %s calls by both board members leave one', async (endpointName) => {
  const { server, board, unit } = await createCommunityWithUnit();
  await createResident(unit);
  const members = [board, await createBoardMember(unit)];

  await Promise.all(members.map((member) => leaveBoard(member, endpointName)));

  const memberships = await server.context.database.selectFrom('memberships').selectAll().execute();
  expect(memberships.filter(({ role }) => role === 'board')).toMatchObject([{ status: 'active' }]);
});
