import {
  BUDGET_REPORT_NAME,
  endpoints,
  fiscalYearField,
  getReportFileTitle,
  type BudgetReportRequest,
  type EndpointResponse,
} from '@hoa/contract';
import * as v from 'valibot';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { defineRoute, type Route } from '../../../http/route';
import { parseRequest } from '../../../http/validation';
import { createReportPdf, readSnapshot } from '../financial-reports';
import { adoptBudget, previewBudgetAdoption, undoBudgetAdoption } from './adoption';
import { getBudget } from './detail';
import { deleteBudget, saveBudget } from './drafts';
import { createBudgetFile, getOwnerBudgets } from './owner-view';
import { getBudgetReport } from './report';
import { buildBudgetReportBlocks, createBudgetReportCsv } from './report-files';

const pathSchema = v.object({ fiscalYear: fiscalYearField });

function parseFiscalYear(params: { fiscalYear: string }): number {
  return parseRequest(pathSchema, params).fiscalYear;
}

function readBudgetReport(
  database: Database,
  member: Member,
  request: BudgetReportRequest,
): Promise<EndpointResponse<typeof endpoints.getBudgetReport>> {
  return readSnapshot(database, member, (scope) => getBudgetReport(scope, request, member.today));
}

export const budgetRoutes: Route[] = [
  defineRoute(endpoints.getBudget, ({ database }, { member, params }) =>
    readSnapshot(database, member, (scope) => getBudget(scope, parseFiscalYear(params), member.today)),
  ),
  defineRoute(endpoints.saveBudget, ({ database }, { member, params, input }) =>
    saveBudget(database, member, parseFiscalYear(params), input),
  ),
  defineRoute(endpoints.deleteBudget, ({ database }, { member, params }) =>
    deleteBudget(database, member, parseFiscalYear(params)),
  ),
  defineRoute(endpoints.downloadBudget, (context, { member, params }) =>
    createBudgetFile(context, member, parseFiscalYear(params)),
  ),

  defineRoute(endpoints.previewBudgetAdoption, (context, { member, params, input }) =>
    previewBudgetAdoption(context, member, parseFiscalYear(params), input),
  ),
  defineRoute(endpoints.adoptBudget, (context, { member, params, input }) =>
    adoptBudget(context, member, parseFiscalYear(params), input),
  ),
  defineRoute(endpoints.undoBudgetAdoption, (context, { member, params, input }) =>
    undoBudgetAdoption(context, member, params.budgetAdoptionId, input),
  ),

  defineRoute(endpoints.getBudgetReport, ({ database }, { member, input }) =>
    readBudgetReport(database, member, input),
  ),
  defineRoute(endpoints.downloadBudgetReportPdf, async (context, { member, input }) => {
    const report = await readBudgetReport(context.database, member, input);
    const fileTitle = getReportFileTitle(BUDGET_REPORT_NAME, report);
    return createReportPdf(context, member, fileTitle, buildBudgetReportBlocks(report));
  }),
  defineRoute(endpoints.downloadBudgetReportCsv, async ({ database }, { member, input }) =>
    createBudgetReportCsv(await readBudgetReport(database, member, input)),
  ),

  defineRoute(endpoints.getOwnerBudgets, ({ database }, { member }) => getOwnerBudgets(database, member)),
];
