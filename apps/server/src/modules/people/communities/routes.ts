import { endpoints, getStateLimits, type Community } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { defineRoute, type Route } from '../../../http/route';
import { extendGracePeriods } from '../../money/ledger';
import { getSessionState, getUser } from '../auth';
import { createCommunity, getCommunity, lockCommunity } from './communities';
import { listDeclinedJoins } from './declined-joins';
import { listMemberships } from './memberships';
import { rotateInviteCode, updateCommunity } from './settings';
import { liftStateLimit, restoreStateLimit } from './state-limits';

/** Runs a change that can bring a state's grace period into force, and gives that period to the dues already posted. */
function changeStateLimits(
  database: Database,
  member: Member,
  applyChange: (transaction: Transaction) => Promise<Community>,
): Promise<Community> {
  return database.transaction().execute(async (transaction) => {
    const previousDays = getStateLimits(await lockCommunity(transaction, member.communityId)).grace_period
      ?.minDays;
    const community = await applyChange(transaction);
    const minDays = getStateLimits(community).grace_period?.minDays;
    if (minDays !== undefined && minDays !== previousDays) {
      await extendGracePeriods(transaction, member, minDays);
    }
    return community;
  });
}

export const communityRoutes: Route[] = [
  defineRoute(endpoints.getMe, async (context, { user }) => {
    const { database, clock, paymentProcessor } = context;
    return {
      user: await getUser(database, user.userId),
      memberships: await listMemberships(context, user.userId),
      declinedJoins: await listDeclinedJoins(database, user.userId, clock.getNow()),
      ...(await getSessionState(database, user.sessionId, clock.getNow())),
      supportsOnlinePayments: paymentProcessor !== null,
    };
  }),
  defineRoute(endpoints.createCommunity, (context, { user, input }) => createCommunity(context, user, input)),
  defineRoute(endpoints.getCommunity, ({ database }, { member }) =>
    getCommunity(database, member.communityId),
  ),
  defineRoute(endpoints.updateCommunity, ({ database }, { member, input }) =>
    changeStateLimits(database, member, (transaction) => updateCommunity(transaction, member, input)),
  ),
  defineRoute(endpoints.liftStateLimit, ({ database }, { member, input }) =>
    liftStateLimit(database, member, input),
  ),
  defineRoute(endpoints.restoreStateLimit, ({ database }, { member, input }) =>
    changeStateLimits(database, member, (transaction) => restoreStateLimit(transaction, member, input.kind)),
  ),
  defineRoute(endpoints.rotateInviteCode, ({ database }, { member }) => rotateInviteCode(database, member)),
];
