import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { createBulkCharge } from './bulk-charges';
import { createCharge, getDuesProposal } from './charges';
import { recordOfflinePayment } from './offline-payments';

export const duesRoutes: Route[] = [
  defineRoute(endpoints.createCharge, (context, { member, params, input }) =>
    createCharge(context, member, params.unitId, input),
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
];
