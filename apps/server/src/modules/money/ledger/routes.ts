import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createCredit, previewCredit } from './credits';
import { updateEntryAccounting } from './entry-accounting';
import { getLedgerEntryDetail } from './history';

export const ledgerRoutes: Route[] = [
  defineRoute(endpoints.getLedgerEntry, ({ database }, { member, params }) =>
    getLedgerEntryDetail(database, member, params.entryId),
  ),
  defineRoute(endpoints.updateEntryAccounting, ({ database }, { member, params, input }) =>
    updateEntryAccounting(database, member, params.entryId, input),
  ),
  defineRoute(endpoints.createCredit, (context, { member, params, input }) =>
    createCredit(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewCredit, (context, { member, params, input }) =>
    previewCredit(context, member, params.unitId, input),
  ),
];
