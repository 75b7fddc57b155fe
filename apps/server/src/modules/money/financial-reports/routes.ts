import {
  endpoints,
  getReportFileTitle,
  type BalanceSheet,
  type DateRange,
  type IncomeStatement,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { defineRoute, type Route } from '../../../http/route';
import { getBalanceSheet } from './balance-sheet';
import { getGeneralLedger } from './general-ledger';
import { buildGeneralLedgerBlocks } from './general-ledger-blocks';
import { createGeneralLedgerCsv } from './general-ledger-csv';
import { getIncomeStatement } from './income-statement';
import { createJournalText } from './journal-text';
import { listOwnerBalances } from './owner-balances';
import { createReportPdf, createStatementCsv } from './report-files';
import { listReportLines } from './report-lines';
import { getReportScope, readSnapshot, resolveReportRange } from './scope';
import { buildBalanceSheetBlocks, buildIncomeStatementBlocks } from './statement-blocks';

/** About 130 pages. */
const MAX_LEDGER_ROW_COUNT = 5000;

function readBalanceSheet(database: Database, member: Member, date = member.today): Promise<BalanceSheet> {
  return readSnapshot(database, member, (scope) => getBalanceSheet(scope, date));
}

function readIncomeStatement(
  database: Database,
  member: Member,
  request: Partial<DateRange>,
): Promise<IncomeStatement> {
  return readSnapshot(database, member, (scope) =>
    getIncomeStatement(scope, resolveReportRange(scope, request, member.today)),
  );
}

async function readReportRange(
  database: Database,
  member: Member,
  request: Partial<DateRange>,
): Promise<DateRange> {
  return resolveReportRange(await getReportScope(database, member.communityId), request, member.today);
}

export const financialReportRoutes: Route[] = [
  defineRoute(endpoints.getBalanceSheet, ({ database }, { member, input }) =>
    readBalanceSheet(database, member, input.date),
  ),
  defineRoute(endpoints.downloadBalanceSheetPdf, async (context, { member, input }) => {
    const report = await readBalanceSheet(context.database, member, input.date);
    return createReportPdf(context, member, `Balance sheet ${report.date}`, buildBalanceSheetBlocks(report));
  }),
  defineRoute(endpoints.downloadBalanceSheetCsv, async ({ database }, { member, input }) => {
    const report = await readBalanceSheet(database, member, input.date);
    return createStatementCsv(`Balance sheet ${report.date}`, report);
  }),

  defineRoute(endpoints.getIncomeStatement, ({ database }, { member, input }) =>
    readIncomeStatement(database, member, input),
  ),
  defineRoute(endpoints.downloadIncomeStatementPdf, async (context, { member, input }) => {
    const report = await readIncomeStatement(context.database, member, input);
    const fileTitle = getReportFileTitle('Income statement', report);
    return createReportPdf(context, member, fileTitle, buildIncomeStatementBlocks(report));
  }),
  defineRoute(endpoints.downloadIncomeStatementCsv, async ({ database }, { member, input }) => {
    const report = await readIncomeStatement(database, member, input);
    return createStatementCsv(getReportFileTitle('Income statement', report), report);
  }),

  defineRoute(endpoints.getGeneralLedger, ({ database }, { member, input }) =>
    readSnapshot(database, member, (scope) =>
      getGeneralLedger(scope, resolveReportRange(scope, input, member.today)),
    ),
  ),
  defineRoute(endpoints.downloadGeneralLedgerPdf, async (context, { member, input }) => {
    const range = await readReportRange(context.database, member, input);
    const blocks = await readSnapshot(context.database, member, (scope) =>
      buildGeneralLedgerBlocks(scope, range, MAX_LEDGER_ROW_COUNT),
    );
    return createReportPdf(context, member, getReportFileTitle('General ledger', range), blocks);
  }),
  defineRoute(endpoints.downloadGeneralLedgerCsv, async ({ database }, { member, input }) =>
    createGeneralLedgerCsv(database, member, await readReportRange(database, member, input)),
  ),

  defineRoute(endpoints.downloadJournal, ({ database }, { member }) => createJournalText(database, member)),
  defineRoute(endpoints.listReportLines, ({ database }, { member, input }) =>
    readSnapshot(database, member, (scope) => listReportLines(scope, input)),
  ),
  defineRoute(endpoints.listOwnerBalances, ({ database }, { member, input }) =>
    readSnapshot(database, member, (scope) => listOwnerBalances(scope, input)),
  ),
];
