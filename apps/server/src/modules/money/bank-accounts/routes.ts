import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { findUndepositedSummary } from '../deposits';
import { findProcessorSummary } from '../processor-transactions';
import { getBankOverview } from './overview';
import { getRegister } from './register';
import { createBankAccount, updateBankAccount } from './service';

export const bankAccountRoutes: Route[] = [
  defineRoute(endpoints.getBankOverview, async ({ database }, { member }) => ({
    ...(await getBankOverview(database, member)),
    undeposited: await findUndepositedSummary(database, member.communityId),
    processor: await findProcessorSummary(database, member.communityId),
  })),
  defineRoute(endpoints.getRegister, ({ database }, { member, params, input }) =>
    getRegister(database, member.communityId, params.bankAccountId, input),
  ),
  defineRoute(endpoints.createBankAccount, ({ database }, { member, input }) =>
    createBankAccount(database, member, input),
  ),
  defineRoute(endpoints.updateBankAccount, ({ database }, { member, params, input }) =>
    updateBankAccount(database, member, params.bankAccountId, input),
  ),
];
