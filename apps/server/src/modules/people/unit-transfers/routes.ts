import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { previewSale, transferUnit } from './sale';
import { previewSaleUndo, undoSale } from './undo';

export const unitTransferRoutes: Route[] = [
  defineRoute(endpoints.previewUnitTransfer, (context, { member, params, input }) =>
    previewSale(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewSale, (context, { member, params, input }) =>
    previewSale(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.transferUnit, (context, { member, params, input }) =>
    transferUnit(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewSaleUndo, (context, { member, params }) =>
    previewSaleUndo(context, member, params.transferId),
  ),
  defineRoute(endpoints.undoSale, (context, { member, params, input }) =>
    undoSale(context, member, params.transferId, input),
  ),
];
