import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createCredit, previewCredit } from './credits';
import { getLedgerEntryDetail } from './history';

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
];
