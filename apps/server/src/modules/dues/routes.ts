import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { createBulkCharge } from './bulk-charges';
import { createCharge, getDuesProposal, previewCharge } from './charges';
import { previewOfflinePayment, recordOfflinePayment } from './offline-payments';
import { previewVoid, voidEntry } from './voiding';

export const duesRoutes: Route[] = [
  defineRoute(endpoints.createCharge, (context, { member, params, input }) =>
    createCharge(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewCharge, ({ database }, { member, params, input }) =>
    previewCharge(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.voidLedgerEntry, (context, { member, params, input }) =>
    voidEntry(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.previewVoid, (context, { member, params, input }) =>
    previewVoid(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.createBulkCharge, (context, { member, input }) =>
    createBulkCharge(context, member, input),
  ),
  defineRoute(endpoints.getDuesProposal, ({ database }, { member, params }) =>
    getDuesProposal(database, member, params.unitId),
  ),
  defineRoute(endpoints.recordOfflinePayment, (context, { member, params, input }) =>
    recordOfflinePayment(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewOfflinePayment, (context, { member, params, input }) =>
    previewOfflinePayment(context, member, params.unitId, input),
  ),
];
