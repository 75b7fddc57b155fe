import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { getBulkCharge, listBulkCharges } from './bulk-charge-records';
import { createBulkCharge, previewBulkCharge } from './bulk-charges';
import { previewBulkVoid, voidBulkCharge } from './bulk-voiding';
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
  defineRoute(endpoints.previewBulkCharge, ({ database }, { member, input }) =>
    previewBulkCharge(database, member, input),
  ),
  defineRoute(endpoints.listBulkCharges, ({ database }, { member, input }) =>
    listBulkCharges(database, member.communityId, input),
  ),
  defineRoute(endpoints.getBulkCharge, ({ database }, { member, params }) =>
    getBulkCharge(database, member.communityId, params.bulkChargeId),
  ),
  defineRoute(endpoints.voidBulkCharge, (context, { member, params, input }) =>
    voidBulkCharge(context, member, params.bulkChargeId, input),
  ),
  defineRoute(endpoints.previewBulkVoid, (context, { member, params, input }) =>
    previewBulkVoid(context, member, params.bulkChargeId, input),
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
