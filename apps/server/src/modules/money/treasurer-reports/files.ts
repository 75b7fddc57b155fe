import {
  buildFileName,
  canViewOwnerRecords,
  formatCount,
  formatInstant,
  formatNumber,
  getTreasurerReportTitle,
  joinDetails,
  toCalendarMonth,
  type CalendarMonth,
  type Instant,
  type ReportAudience,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ForbiddenError, NotFoundError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { concatenatePdfs, PDF_CONTENT_TYPE, readUploadAsPdf, renderPdf, type Block } from '../../../pdf';
import { listAttachments } from '../../platform/attachments';
import type { ReportContent } from './content';

interface StoredReport {
  month: CalendarMonth;
  content: ReportContent;
  bankAccountCount: number;
  exceptionCount: number;
  createdAt: Instant;
  reviewedAt: Instant | null;
  reviewerName: string;
  reopenedAt: Instant | null;
}

async function getStoredReport(database: Database, communityId: string, id: string): Promise<StoredReport> {
  const { monthStart, ...report } = await database
    .selectFrom('treasurerReports')
    .select(['monthStart', 'bankAccountCount', 'exceptionCount', 'createdAt', 'reviewedAt', 'reopenedAt'])
    .select(['reviewerName', sql<ReportContent>`content`.as('content')])
    .where((builder) => builder.and({ communityId, id }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
  return { ...report, month: toCalendarMonth(monthStart) };
}

/** The end of the first page, and the only text that can change: a review comes after the month is closed. */
function buildSignOffBlocks(report: StoredReport, audience: ReportAudience): Block[] {
  const { authorName, timeZone } = report.content;
  const { bankAccountCount, exceptionCount, reviewedAt, reopenedAt } = report;
  const isForBoard = audience === 'board';
  const describeAction = (instant: Instant, name: string): string =>
    `${formatInstant(instant, timeZone, 'long')}, by ${name}`;
  const exceptions =
    exceptionCount === 0 ? 'None' : `${formatNumber(exceptionCount)}, listed after the statements`;
  const details = [
    { label: 'Reconciled', value: `${formatCount(bankAccountCount, 'bank account')}, to the cent` },
    isForBoard && { label: 'Exceptions', value: exceptions },
    {
      label: 'Closed',
      value: describeAction(report.createdAt, isForBoard ? authorName : 'the board'),
    },
    {
      label: 'Reviewed',
      value:
        reviewedAt === null
          ? 'Not yet'
          : describeAction(reviewedAt, isForBoard ? report.reviewerName : 'a second board member'),
    },
    reopenedAt !== null && {
      label: 'Reopened',
      value: `${formatInstant(reopenedAt, timeZone, 'long')}. This report no longer applies.`,
    },
  ];
  return [
    { type: 'heading', text: 'Checks and sign-off' },
    { type: 'details', details: compact(details) },
  ];
}

function renderParts(
  context: Context,
  member: Member,
  report: StoredReport,
  title: string,
  parts: Block[][],
): Promise<Buffer> {
  const blocks = parts.flatMap((part, index): Block[] =>
    index === 0 ? part : [{ type: 'pageBreak' }, ...part],
  );
  const footer = joinDetails([
    title,
    report.reopenedAt !== null && 'Reopened since',
    report.content.sender.name,
  ]);
  const letters = [{ sender: report.content.sender, footer, blocks }];
  return renderPdf(context, member, { title, createdAt: report.createdAt, letters });
}

function renderBoardCopy(context: Context, member: Member, report: StoredReport): Promise<Buffer> {
  const { summary, balanceSheet, statements, details } = report.content;
  const firstPage = [...summary, ...buildSignOffBlocks(report, 'board')];
  const parts = [firstPage, balanceSheet, ...statements, ...details];
  return renderParts(context, member, report, getTreasurerReportTitle(report.month), parts);
}

/** The board's copy, without the attached statements. */
export async function renderTreasurerReport(context: Context, member: Member, id: string): Promise<Buffer> {
  return renderBoardCopy(context, member, await getStoredReport(context.database, member.communityId, id));
}

/** Takes the place of a file that has no pages to copy, such as a spreadsheet or a PDF with a password. */
function buildUnreadableNotice(fileName: string): Block[] {
  return [
    { type: 'title', text: 'Bank statement', subtitle: fileName },
    { type: 'paragraph', text: "This file can't be shown here. Open it from its reconciliation in the app." },
  ];
}

export async function createTreasurerReportFile(
  context: Context,
  member: Member,
  id: string,
): Promise<FileResponse> {
  const report = await getStoredReport(context.database, member.communityId, id);
  const title = getTreasurerReportTitle(report.month);
  const pdf = await renderBoardCopy(context, member, report);
  const statements = await listAttachments(context.database, { column: 'treasurerReportId', id });

  const statementPdfs = statements.map((statement) => {
    const renderNotice = (): Promise<Buffer> =>
      renderParts(context, member, report, title, [buildUnreadableNotice(statement.name)]);
    return { key: statement.fileId, read: () => readUploadAsPdf(context, member, statement, renderNotice) };
  });
  const content =
    statements.length === 0
      ? pdf
      : concatenatePdfs(context, member, { title, pdfs: [pdf, ...statementPdfs] });
  return { content, contentType: PDF_CONTENT_TYPE, fileName: buildFileName(title, 'pdf') };
}

export async function createOwnerReportFile(
  context: Context,
  member: Member,
  id: string,
): Promise<FileResponse> {
  if (!canViewOwnerRecords(member)) {
    throw new ForbiddenError();
  }
  const report = await getStoredReport(context.database, member.communityId, id);
  if (report.reopenedAt !== null) {
    throw new NotFoundError();
  }
  const { summary, ownerBalanceSheet, statements } = report.content;
  const title = getTreasurerReportTitle(report.month, 'owners');
  const firstPage = [...summary, ...buildSignOffBlocks(report, 'owners')];
  const content = await renderParts(context, member, report, title, [
    firstPage,
    ownerBalanceSheet,
    ...statements,
  ]);
  return { content, contentType: PDF_CONTENT_TYPE, fileName: buildFileName(title, 'pdf') };
}
