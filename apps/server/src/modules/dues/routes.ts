import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { createCharge, getDuesProposal } from './charges';
import { recordOfflinePayment } from './offline-payments';

export const duesRoutes: Route[] = [
  defineRoute(endpoints.createCharge, (context, { member, params, input }) =>
    createCharge(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.getDuesProposal, ({ database }, { member, params }) =>
    getDuesProposal(database, member, params.unitId),
  ),
  defineRoute(endpoints.recordOfflinePayment, ({ database }, { member, params, input }) =>
    recordOfflinePayment(database, member, params.unitId, input),
  ),
];
