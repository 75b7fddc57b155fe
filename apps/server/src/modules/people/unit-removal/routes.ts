import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { previewUnitRemoval, removeUnit } from './removal';
import { previewUnitRestoration, restoreUnit } from './restoration';

export const unitRemovalRoutes: Route[] = [
  defineRoute(endpoints.previewUnitRemoval, ({ database }, { member, params }) =>
    previewUnitRemoval(database, member, params.unitId),
  ),
  defineRoute(endpoints.removeUnit, (context, { member, params, input }) =>
    removeUnit(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.previewUnitRestoration, ({ database }, { member, params }) =>
    previewUnitRestoration(database, member, params.unitId),
  ),
  defineRoute(endpoints.restoreUnit, (context, { member, params, input }) =>
    restoreUnit(context, member, params.unitId, input),
  ),
];
