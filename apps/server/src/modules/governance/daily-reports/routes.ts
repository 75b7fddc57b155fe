import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getReport, listReports } from './queries';
import { rebuildReport } from './service';

export const dailyReportRoutes: Route[] = [
  defineRoute(endpoints.rebuildDailyReport, ({ database }, { member }) => rebuildReport(database, member)),
  defineRoute(endpoints.listDailyReports, ({ database }, { member, input }) =>
    listReports(database, member, input),
  ),
  defineRoute(endpoints.getDailyReport, ({ database }, { member, params, input }) =>
    getReport(database, member, params.reportId, input),
  ),
];
