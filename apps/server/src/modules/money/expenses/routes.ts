import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { downloadExpenseAttachment, getExpense, listExpenses } from './queries';
import { createExpense, updateExpense, voidExpense } from './service';

export const expenseRoutes: Route[] = [
  defineRoute(endpoints.listExpenses, ({ database }, { member, input }) =>
    listExpenses(database, member.communityId, input),
  ),
  defineRoute(endpoints.getExpense, ({ database }, { member, params }) =>
    getExpense(database, member.communityId, params.expenseId),
  ),
  defineRoute(endpoints.createExpense, ({ database }, { member, input }) =>
    createExpense(database, member, input),
  ),
  defineRoute(endpoints.updateExpense, ({ database }, { member, params, input }) =>
    updateExpense(database, member, params.expenseId, input),
  ),
  defineRoute(endpoints.voidExpense, ({ database }, { member, params, input }) =>
    voidExpense(database, member, params.expenseId, input.reason),
  ),
  defineRoute(endpoints.downloadExpenseAttachment, (context, { member, params }) =>
    downloadExpenseAttachment(context, member.communityId, params),
  ),
];
