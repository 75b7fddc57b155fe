import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../http/route';
import { getBoardDashboard } from './board';
import { getResidentDashboard } from './resident';

export const dashboardRoutes: Route[] = [
  defineRoute(endpoints.getResidentDashboard, ({ database }, { member, input }) =>
    getResidentDashboard(database, member, input.unitId),
  ),
  defineRoute(endpoints.getBoardDashboard, ({ database }, { member }) => getBoardDashboard(database, member)),
];
