import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { createResident, deleteResident, linkMyUnit, updateResident } from './residents';
import { createUnits } from './units';

export const unitRoutes: Route[] = [
  defineRoute(endpoints.createUnits, ({ database }, { member, input }) =>
    createUnits(database, member, input.units),
  ),
  defineRoute(endpoints.createResident, ({ database }, { member, params, input }) =>
    createResident(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.updateResident, ({ database }, { member, params, input }) =>
    updateResident(database, member, params.residentId, input),
  ),
  defineRoute(endpoints.deleteResident, ({ database }, { member, params }) =>
    deleteResident(database, member, params.residentId),
  ),
  defineRoute(endpoints.linkMyUnit, ({ database }, { member, params }) =>
    linkMyUnit(database, member, params.unitId),
  ),
];
