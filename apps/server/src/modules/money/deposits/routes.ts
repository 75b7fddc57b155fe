import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getDeposit, listUndepositedPayments } from './queries';
import { createDeposit, updateDeposit, voidDeposit } from './service';

export const depositRoutes: Route[] = [
  defineRoute(endpoints.listUndepositedPayments, ({ database }, { member, input }) =>
    listUndepositedPayments(database, member.communityId, input),
  ),
  defineRoute(endpoints.getDeposit, ({ database }, { member, params }) =>
    getDeposit(database, member.communityId, params.depositId),
  ),
  defineRoute(endpoints.createDeposit, ({ database }, { member, input }) =>
    createDeposit(database, member, input),
  ),
  defineRoute(endpoints.updateDeposit, ({ database }, { member, params, input }) =>
    updateDeposit(database, member, params.depositId, input),
  ),
  defineRoute(endpoints.voidDeposit, ({ database }, { member, params, input }) =>
    voidDeposit(database, member, params.depositId, input.reason),
  ),
];
