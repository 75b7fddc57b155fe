import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { getLedgerEntryDetail } from './history';
import { createCredit, reverseOfflinePayment, voidEntryManually } from './service';

export const ledgerRoutes: Route[] = [
  defineRoute(endpoints.getLedgerEntry, ({ database }, { member, params }) =>
    getLedgerEntryDetail(database, member, params.entryId),
  ),
  defineRoute(endpoints.createCredit, ({ database }, { member, params, input }) =>
    createCredit(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.voidLedgerEntry, ({ database }, { member, params, input }) =>
    voidEntryManually(database, member, params.entryId, input),
  ),
  defineRoute(endpoints.reversePayment, (context, { member, params, input }) =>
    reverseOfflinePayment(context, member, params.entryId, input),
  ),
];
