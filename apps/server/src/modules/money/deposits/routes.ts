import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createBankRecord, updateBankRecord, voidBankRecord } from '../bank-records';
import { getDeposit, listUndepositedPayments } from './queries';
import { DEPOSIT_KIND } from './service';

export const depositRoutes: Route[] = [
  defineRoute(endpoints.listUndepositedPayments, ({ database }, { member, input }) =>
    listUndepositedPayments(database, member.communityId, input),
  ),
  defineRoute(endpoints.getDeposit, ({ database }, { member, params }) =>
    getDeposit(database, member.communityId, params.depositId),
  ),
  defineRoute(endpoints.createDeposit, ({ database }, { member, input }) =>
    createBankRecord(database, member, DEPOSIT_KIND, input),
  ),
  defineRoute(endpoints.updateDeposit, ({ database }, { member, params, input }) =>
    updateBankRecord(database, member, DEPOSIT_KIND, params.depositId, input),
  ),
  defineRoute(endpoints.voidDeposit, ({ database }, { member, params, input }) =>
    voidBankRecord(database, member, DEPOSIT_KIND, params.depositId, input.reason),
  ),
];
