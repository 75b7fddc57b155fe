import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createBankRecord, updateBankRecord, voidBankRecord } from '../bank-records';
import { downloadExpenseAttachment, getExpense, listExpenses } from './queries';
import { EXPENSE_KIND } from './service';

export const expenseRoutes: Route[] = [
  defineRoute(endpoints.listExpenses, ({ database }, { member, input }) =>
    listExpenses(database, member.communityId, input),
  ),
  defineRoute(endpoints.getExpense, ({ database }, { member, params }) =>
    getExpense(database, member.communityId, params.expenseId),
  ),
  defineRoute(endpoints.createExpense, ({ database }, { member, input }) =>
    createBankRecord(database, member, EXPENSE_KIND, input),
  ),
  defineRoute(endpoints.updateExpense, ({ database }, { member, params, input }) =>
    updateBankRecord(database, member, EXPENSE_KIND, params.expenseId, input),
  ),
  defineRoute(endpoints.voidExpense, ({ database }, { member, params, input }) =>
    voidBankRecord(database, member, EXPENSE_KIND, params.expenseId, input.reason),
  ),
  defineRoute(endpoints.downloadExpenseAttachment, (context, { member, params }) =>
    downloadExpenseAttachment(context, member.communityId, params),
  ),
];
