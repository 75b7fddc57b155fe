import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { listGlAccounts } from './queries';
import { createGlAccount, updateGlAccount } from './service';

export const glAccountRoutes: Route[] = [
  defineRoute(endpoints.listGlAccounts, ({ database }, { member, input }) =>
    listGlAccounts(database, member.communityId, input),
  ),
  defineRoute(endpoints.createGlAccount, ({ database }, { member, input }) =>
    createGlAccount(database, member, input),
  ),
  defineRoute(endpoints.updateGlAccount, ({ database }, { member, params, input }) =>
    updateGlAccount(database, member, params.glAccountId, input),
  ),
];
