import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getProcessorTransaction, listProcessorTransactions } from './queries';
import { updateProcessorTransaction } from './service';

export const processorTransactionRoutes: Route[] = [
  defineRoute(endpoints.listProcessorTransactions, ({ database }, { member, input }) =>
    listProcessorTransactions(database, member.communityId, input),
  ),
  defineRoute(endpoints.getProcessorTransaction, ({ database }, { member, params }) =>
    getProcessorTransaction(database, member.communityId, params.processorTransactionId),
  ),
  defineRoute(endpoints.updateProcessorTransaction, ({ database }, { member, params, input }) =>
    updateProcessorTransaction(database, member, params.processorTransactionId, input),
  ),
];
