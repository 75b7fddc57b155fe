import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getBoardDashboard } from './board';
import { getResidentDashboard } from './resident';
import { dismissSetup } from './setup';

export const dashboardRoutes: Route[] = [
  defineRoute(endpoints.getResidentDashboard, ({ database }, { member }) =>
    getResidentDashboard(database, member),
  ),
  defineRoute(endpoints.getBoardDashboard, (context, { member }) => getBoardDashboard(context, member)),
  defineRoute(endpoints.dismissSetup, ({ database }, { member }) =>
    dismissSetup(database, member.communityId),
  ),
];
