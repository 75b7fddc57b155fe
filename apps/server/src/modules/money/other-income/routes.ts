import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createOtherIncome, getOtherIncome, updateOtherIncome, voidOtherIncome } from './service';

export const otherIncomeRoutes: Route[] = [
  defineRoute(endpoints.getOtherIncome, ({ database }, { member, params }) =>
    getOtherIncome(database, member.communityId, params.otherIncomeId),
  ),
  defineRoute(endpoints.createOtherIncome, ({ database }, { member, input }) =>
    createOtherIncome(database, member, input),
  ),
  defineRoute(endpoints.updateOtherIncome, ({ database }, { member, params, input }) =>
    updateOtherIncome(database, member, params.otherIncomeId, input),
  ),
  defineRoute(endpoints.voidOtherIncome, ({ database }, { member, params, input }) =>
    voidOtherIncome(database, member, params.otherIncomeId, input.reason),
  ),
];
