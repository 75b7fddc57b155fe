import { endpoints } from '@hoa/contract';
import { createApiClient } from '../../dev/api-client';
import {
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  createUser,
  scopeToCommunity,
} from '../support';

export { requestSignInLink } from '../../dev/sign-in-links';

export const EMAIL = 'dana@example.com';

export function createSessionClient(server, session) {
  return createApiClient(server.transport, session);
}

/** Creates Maple Court with an unused Unit 4B. */
export async function createCommunityWithUnit(serverOptions) {
  const server = await createTestServer(serverOptions);
  const community = await createCommunity(server);
  return { server, community, board: community.board, unit: await createUnit(community, { label: '4B' }) };
}

/** Creates a user who is not a member of `community`. */
export async function createApplicant(community, fields) {
  return scopeToCommunity(community.server, await createUser(community.server, fields), community.id);
}

export function addToRoster(unit, fields) {
  return unit.community.board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Marco Reyes',
    ...fields,
  });
}

/** Returns the status of the join. */
export async function joinUnit(user, unit) {
  const { inviteCode } = unit.community;
  return (await user.call(endpoints.joinCommunity, { inviteCode, unitId: unit.id })).status;
}

export async function canReadLedger(user, unit) {
  return (await user.send(endpoints.getLedger, { unitId: unit.id })).statusCode === 200;
}

export async function listResidents(unit) {
  return (await unit.community.board.call(endpoints.getUnit, { unitId: unit.id })).residents;
}

export async function listJoinRequests(community) {
  return (await community.board.call(endpoints.listJoinRequests)).items;
}

export async function getMembershipId(user) {
  return (await user.call(endpoints.getMe)).memberships[0].id;
}

export async function createBoardMember(unit, fields) {
  const member = await createResident(unit, fields);
  await unit.community.board.call(endpoints.updateMember, {
    membershipId: member.membershipId,
    role: 'board',
  });
  return member;
}

export function getSortedStatusCodes(responses) {
  return responses.map((response) => response.statusCode).sort();
}
