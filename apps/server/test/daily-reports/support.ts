import { endpoints } from '@hoa/contract';
import {
  createCommunity,
  createResident,
  createTestServer,
  createUnit,
  createUser,
  setClock,
} from '../support';

/** Noon in New York on March 10. */
export const NOW = '2027-03-10T17:00:00Z';

/** Creates a community in New York with an empty Unit 4B. */
export async function createFixture(now = NOW) {
  const server = await createTestServer({ now });
  const community = await createCommunity(server, { founder: { email: 'grace@example.com' } });
  return { server, community, board: community.board, unit: await createUnit(community) };
}

export function rebuildReport({ server, board }, now = NOW) {
  setClock(server, now);
  return board.call(endpoints.rebuildDailyReport);
}

export async function createJoinRequest(unit) {
  const { server, board, inviteCode } = unit.community;
  await createResident(unit);
  const applicant = await createUser(server, { name: 'Walter Boyd' });
  await applicant.call(endpoints.joinCommunity, { inviteCode, unitId: unit.id });
  return (await board.call(endpoints.listJoinRequests)).items.at(-1);
}
