import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createBankRecord, updateBankRecord, voidBankRecord } from '../bank-records';
import { getOtherIncome, OTHER_INCOME_KIND } from './service';

export const otherIncomeRoutes: Route[] = [
  defineRoute(endpoints.getOtherIncome, ({ database }, { member, params }) =>
    getOtherIncome(database, member.communityId, params.otherIncomeId),
  ),
  defineRoute(endpoints.createOtherIncome, ({ database }, { member, input }) =>
    createBankRecord(database, member, OTHER_INCOME_KIND, input),
  ),
  defineRoute(endpoints.updateOtherIncome, ({ database }, { member, params, input }) =>
    updateBankRecord(database, member, OTHER_INCOME_KIND, params.otherIncomeId, input),
  ),
  defineRoute(endpoints.voidOtherIncome, ({ database }, { member, params, input }) =>
    voidBankRecord(database, member, OTHER_INCOME_KIND, params.otherIncomeId, input.reason),
  ),
];
