import { endpoints } from '@hoa/contract';
import { lockCommunity } from '../../../src/modules/people/communities';
import { createUser, scopeToCommunity } from '../../support';
import { waitForBlockedQueries } from '../../support/locks';

export const EMAIL = 'dana@example.com';

/** Creates a user who is not a member of `community`. */
export async function createApplicant(community, fields) {
  return scopeToCommunity(community.server, await createUser(community.server, fields), community.id);
}

/** Returns the status of the join. */
export async function joinUnit(user, unit) {
  const { inviteCode } = unit.community;
  return (await user.call(endpoints.joinCommunity, { inviteCode, unitId: unit.id })).status;
}

export async function canReadLedger(user, unit) {
  return (await user.send(endpoints.getLedger, { unitId: unit.id })).statusCode === 200;
}

export async function listJoinRequests(community) {
  return (await community.board.call(endpoints.listJoinRequests)).items;
}

export async function getMembershipId(user) {
  return (await user.call(endpoints.getMe)).memberships[0].id;
}

export function getSortedStatusCodes(responses) {
  return responses.map((response) => response.statusCode).sort();
}

/** Makes the requests of `senders` wait for the community lock in that order, then releases it. */
export async function queueOnCommunityLock(community, senders) {
  const { database } = community.server.context;
  const responses = [];
  await database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, community.id);
    for (const sendRequest of senders) {
      responses.push(sendRequest());
      await waitForBlockedQueries(database, responses.length);
    }
  });
  return Promise.all(responses);
}
