import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { getUser } from '../auth';
import { createCommunity, getCommunity } from './communities';
import { listMemberships } from './memberships';

export const communityRoutes: Route[] = [
  defineRoute(endpoints.getMe, async ({ database, clock }, { user }) => ({
    user: await getUser(database, user.userId),
    memberships: await listMemberships(database, user.userId, clock.getNow()),
  })),
  defineRoute(endpoints.createCommunity, (context, { user, input }) => createCommunity(context, user, input)),
  defineRoute(endpoints.getCommunity, ({ database }, { member }) =>
    getCommunity(database, member.communityId),
  ),
];
