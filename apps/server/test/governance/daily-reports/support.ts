import { endpoints } from '@hoa/contract';
import { createResident, createUser, setClock } from '../../support';

/** Noon in New York on March 10. */
export const NOW = '2027-03-10T17:00:00Z';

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
