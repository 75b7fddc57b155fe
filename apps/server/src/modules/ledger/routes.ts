import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { createCredit, previewCredit } from './credits';
import { getLedgerEntryDetail } from './history';
import { previewReversal, reverseOfflinePayment } from './offline-reversals';

export const ledgerRoutes: Route[] = [
  defineRoute(endpoints.getLedgerEntry, ({ database }, { member, params }) =>
    getLedgerEntryDetail(database, member, params.entryId),
  ),
  defineRoute(endpoints.createCredit, (context, { member, params, input }) =>
    createCredit(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewCredit, (context, { member, params, input }) =>
    previewCredit(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.reversePayment, (context, { member, params, input }) =>
    reverseOfflinePayment(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.previewReversal, ({ database, jobQueue }, { member, params, input }) =>
    database
      .transaction()
      .execute((transaction) =>
        previewReversal(transaction, jobQueue, member, { ...input, paymentId: params.entryId }),
      ),
  ),
];
