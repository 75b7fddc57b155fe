import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { movePayment, previewPaymentMove } from './service';

export const paymentMoveRoutes: Route[] = [
  defineRoute(endpoints.previewPaymentMove, (context, { member, params, input }) =>
    previewPaymentMove(context, member, params.entryId, input),
  ),
  defineRoute(endpoints.movePayment, (context, { member, params, input }) =>
    movePayment(context, member, params.entryId, input),
  ),
];
