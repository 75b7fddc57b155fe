import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { updateAccountingSetup } from './corrections';
import { createAccountingSetup } from './creation';
import { getAccountingProposal, getAccountingSetup } from './queries';

export const accountingSetupRoutes: Route[] = [
  defineRoute(endpoints.getAccountingProposal, ({ database }, { member, input }) =>
    getAccountingProposal(database, member.communityId, input.startDate),
  ),
  defineRoute(endpoints.createAccountingSetup, ({ database }, { member, input }) =>
    createAccountingSetup(database, member, input),
  ),
  defineRoute(endpoints.getAccountingSetup, ({ database }, { member }) =>
    getAccountingSetup(database, member.communityId),
  ),
  defineRoute(endpoints.updateAccountingSetup, ({ database }, { member, input }) =>
    updateAccountingSetup(database, member, input),
  ),
];
