import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createResident, createUnits, deleteResident, linkMyUnit } from '../communities';
import { updateResident } from '../members';
import { createUnit, updateUnit, getUnitDetail, listUnitsWithSummary } from './service';
import { getLedger } from './unit-ledger';

export const unitRoutes: Route[] = [
  defineRoute(endpoints.listUnits, ({ database }, { member, input }) =>
    listUnitsWithSummary(database, member, input),
  ),
  defineRoute(endpoints.getUnit, ({ database }, { member, params }) =>
    getUnitDetail(database, member, params.unitId),
  ),
  defineRoute(endpoints.createUnit, ({ database }, { member, input }) => createUnit(database, member, input)),
  defineRoute(endpoints.updateUnit, (context, { member, params, input }) =>
    updateUnit(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.getLedger, ({ database }, { member, params, input }) =>
    getLedger(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.createUnits, ({ database }, { member, input }) =>
    createUnits(database, member, input.units),
  ),
  defineRoute(endpoints.createResident, ({ database }, { member, params, input }) =>
    createResident(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.deleteResident, ({ database }, { member, params }) =>
    deleteResident(database, member, params.residentId),
  ),
  defineRoute(endpoints.linkMyUnit, ({ database }, { member, params, input }) =>
    linkMyUnit(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.updateResident, (context, { member, params, input }) =>
    updateResident(context, member, params.residentId, input),
  ),
];
