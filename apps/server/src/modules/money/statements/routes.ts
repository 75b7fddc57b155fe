import { endpoints } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { getAgingReport } from './aging-report';
import { getPaymentReport } from './payment-report';
import { createAgingCsv, createPaymentCsv } from './report-files';
import { createOwingStatementsPdf, createStatementPdf } from './statement-files';
import { getStatement, listOwingPaperIds } from './statements';

export const statementRoutes: Route[] = [
  defineRoute(endpoints.getStatement, ({ database }, { member, params, input }) =>
    getStatement(database, member, params.unitId, input),
  ),
  defineRoute(endpoints.downloadStatement, (context, { member, params, input }) =>
    createStatementPdf(context, member, params.unitId, input),
  ),
  defineRoute(endpoints.countPaperStatements, async ({ database }, { member }) => ({
    statementCount: (await listOwingPaperIds(database, member)).length,
  })),
  defineRoute(endpoints.downloadOwingStatements, (context, { member, input }) =>
    createOwingStatementsPdf(context, member, input),
  ),
  defineRoute(endpoints.getAgingReport, ({ database }, { member, input }) =>
    getAgingReport(database, member, input),
  ),
  defineRoute(endpoints.downloadAgingReport, ({ database }, { member }) => createAgingCsv(database, member)),
  defineRoute(endpoints.getPaymentReport, ({ database }, { member, input }) =>
    getPaymentReport(database, member, input),
  ),
  defineRoute(endpoints.downloadPaymentReport, ({ database }, { member, input }) =>
    createPaymentCsv(database, member, input),
  ),
];
