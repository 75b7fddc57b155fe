import { endpoints, getYearEndTitle } from '@hoa/contract';
import { defineRoute, type Route } from '../../../http/route';
import { createReportPdf, readSnapshot } from '../financial-reports';
import { buildYearEndBlocks } from './blocks';
import { getYearEndReport } from './report';

export const yearEndRoutes: Route[] = [
  defineRoute(endpoints.getYearEndReport, ({ database }, { member, input }) =>
    readSnapshot(database, member, (scope) => getYearEndReport(scope, input.fiscalYear, member.today)),
  ),
  defineRoute(endpoints.downloadYearEndReport, async (context, { member, input }) => {
    const { title, blocks } = await readSnapshot(context.database, member, async (scope) => {
      const report = await getYearEndReport(scope, input.fiscalYear, member.today);
      return { title: getYearEndTitle(report.fiscalYear), blocks: await buildYearEndBlocks(scope, report) };
    });
    return createReportPdf(context, member, title, blocks);
  }),
];
