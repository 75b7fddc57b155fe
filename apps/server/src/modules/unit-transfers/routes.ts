import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { previewUnitTransfer, transferUnit } from './service';

export const unitTransferRoutes: Route[] = [
  defineRoute(endpoints.previewUnitTransfer, ({ database }, { member, params, input }) =>
    previewUnitTransfer(database, member, params.unitId, input.closingDate),
  ),
  defineRoute(endpoints.transferUnit, ({ database }, { member, params, input }) =>
    transferUnit(database, member, params.unitId, input),
  ),
];
