import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getSessionState, getUser } from '../auth';
import { createCommunity, getCommunity } from './communities';
import { listDeclinedJoins } from './declined-joins';
import { listMemberships } from './memberships';
import { rotateInviteCode, updateCommunity } from './settings';

export const communityRoutes: Route[] = [
  defineRoute(endpoints.getMe, async ({ database, clock, paymentProcessor }, { user }) => ({
    user: await getUser(database, user.userId),
    memberships: await listMemberships(database, user.userId, clock.getNow()),
    declinedJoins: await listDeclinedJoins(database, user.userId, clock.getNow()),
    ...(await getSessionState(database, user.sessionId, clock.getNow())),
    supportsOnlinePayments: paymentProcessor !== null,
  })),
  defineRoute(endpoints.createCommunity, (context, { user, input }) => createCommunity(context, user, input)),
  defineRoute(endpoints.getCommunity, ({ database }, { member }) =>
    getCommunity(database, member.communityId),
  ),
  defineRoute(endpoints.updateCommunity, ({ database }, { member, input }) =>
    updateCommunity(database, member, input),
  ),
  defineRoute(endpoints.rotateInviteCode, ({ database }, { member }) => rotateInviteCode(database, member)),
];
