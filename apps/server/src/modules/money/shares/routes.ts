import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getShares, updateShares } from './service';

export const shareRoutes: Route[] = [
  defineRoute(endpoints.getShares, ({ database }, { member }) => getShares(database, member.communityId)),
  defineRoute(endpoints.updateShares, ({ database }, { member, input }) =>
    updateShares(database, member, input),
  ),
];
