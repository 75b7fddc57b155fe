import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { readSnapshot } from '../financial-reports';
import { createOwnerReportFile, createTreasurerReportFile } from '../treasurer-reports';
import { closeMonth, reopenMonth } from './closing';
import { getOpenMonth } from './open-month';
import { getClosedMonth, listClosedMonths, listOwnerReports } from './queries';
import { reviewClosedMonth, undoMonthReview } from './review';

export const closedMonthRoutes: Route[] = [
  defineRoute(endpoints.getOpenMonth, ({ database }, { member }) =>
    readSnapshot(database, member, (scope) => getOpenMonth(scope, member)),
  ),
  defineRoute(endpoints.closeMonth, (context, { member, input }) => closeMonth(context, member, input)),
  defineRoute(endpoints.listClosedMonths, ({ database }, { member, input }) =>
    listClosedMonths(database, member.communityId, input),
  ),
  defineRoute(endpoints.getClosedMonth, ({ database }, { member, params }) =>
    getClosedMonth(database, member, params.closedMonthId),
  ),
  defineRoute(endpoints.reviewClosedMonth, ({ database }, { member, params, input }) =>
    reviewClosedMonth(database, member, params.closedMonthId, input.note),
  ),
  defineRoute(endpoints.undoMonthReview, ({ database }, { member, params }) =>
    undoMonthReview(database, member, params.closedMonthId),
  ),
  defineRoute(endpoints.reopenMonth, (context, { member, params, input }) =>
    reopenMonth(context, member, params.closedMonthId, input.reason),
  ),
  defineRoute(endpoints.downloadTreasurerReport, (context, { member, params }) =>
    createTreasurerReportFile(context, member, params.closedMonthId),
  ),
  defineRoute(endpoints.listOwnerReports, ({ database }, { member, input }) =>
    listOwnerReports(database, member, input),
  ),
  defineRoute(endpoints.downloadOwnerReport, (context, { member, params }) =>
    createOwnerReportFile(context, member, params.closedMonthId),
  ),
];
