import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { createUnit, editUnit, getLedger, getUnitDetail, listUnitsWithSummary } from './service';

export const unitAccountRoutes: Route[] = [
  defineRoute(endpoints.listUnits, ({ database }, { member, input }) =>
    listUnitsWithSummary(database, member, input),
  ),
  defineRoute(endpoints.getUnit, ({ database }, { member, params }) =>
    getUnitDetail(database, member, params.unitId),
  ),
  defineRoute(endpoints.createUnit, ({ database }, { member, input }) => createUnit(database, member, input)),
  defineRoute(endpoints.updateUnit, ({ database }, { member, params, input }) =>
    editUnit(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.getLedger, ({ database }, { member, params, input }) =>
    getLedger(database, member, params.unitId, input),
  ),
];
