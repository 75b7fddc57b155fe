import {
  buildHttpRequest,
  calendarDateField,
  canViewOwnerRecords,
  endpoints,
  getMonthRange,
  toCalendarMonth,
  type CalendarDate,
  type ClosedMonth,
  type ClosedMonthSummary,
  type Instant,
  type MonthFigures,
  type OwnerReport,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { ForbiddenError, NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { selectActiveMembers } from '../../people/communities';
import { findAccountingPeriod } from '../journal';

interface ReportRecord {
  id: string;
  monthStart: CalendarDate;
  figures: MonthFigures;
  reviewedAt: Instant | null;
  reviewerName: string;
  reviewNote: string;
}

function selectReports(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'treasurerReports', ReportRecord> {
  return database
    .selectFrom('treasurerReports')
    .select(['id', 'monthStart', 'figures', 'reviewedAt', 'reviewNote'])
    .select(selectAuthorName('reviewedBy').as('reviewerName'))
    .where('communityId', '=', communityId);
}

function toSummary(communityId: string, report: ReportRecord): ClosedMonthSummary {
  const { id, figures, reviewedAt, reviewerName, reviewNote } = report;
  const parameters = { communityId, closedMonthId: id };
  return {
    id,
    month: toCalendarMonth(report.monthStart),
    figures,
    review: reviewedAt === null ? null : { reviewerName, reviewedAt, note: reviewNote },
    pdfUrl: buildHttpRequest(endpoints.downloadTreasurerReport, parameters).path,
    ownerPdfUrl: buildHttpRequest(endpoints.downloadOwnerReport, parameters).path,
  };
}

export async function listClosedMonths(
  database: Database,
  communityId: string,
  page: PageRequest,
): Promise<Page<ClosedMonthSummary>> {
  const reports = selectReports(database, communityId).where('reopenedAt', 'is', null);
  const { items, nextCursor } = await listPage(database, reports, page, {
    direction: 'desc',
    columns: { monthStart: calendarDateField },
  });
  return { items: items.map((report) => toSummary(communityId, report)), nextCursor };
}

export async function listOwnerReports(
  database: Database,
  member: Member,
  page: PageRequest,
): Promise<Page<OwnerReport>> {
  if (!canViewOwnerRecords(member)) {
    throw new ForbiddenError();
  }
  const { items, nextCursor } = await listClosedMonths(database, member.communityId, page);
  const ownerReports = items.map(({ id, month, figures, review, ownerPdfUrl }) => ({
    id,
    month,
    figures,
    reviewerName: review?.reviewerName ?? null,
    pdfUrl: ownerPdfUrl,
  }));
  return { items: ownerReports, nextCursor };
}

async function findFirstMeeting(
  database: Database,
  communityId: string,
  id: string,
): Promise<ClosedMonth['meeting']> {
  const meeting = await database
    .selectFrom('agendaItems')
    .innerJoin('meetings', 'meetings.id', 'agendaItems.meetingId')
    .select(['meetings.id', 'date'])
    .where('meetings.communityId', '=', communityId)
    .where('refId', '=', id)
    .orderBy('date')
    .executeTakeFirst();
  return meeting ?? null;
}

export async function getClosedMonth(
  database: Database,
  { communityId, userId }: Member,
  id: string,
): Promise<ClosedMonth> {
  const report = await selectReports(database, communityId)
    .select([
      'createdAt',
      'createdBy',
      'reviewedBy',
      'bankAccountCount',
      'exceptionCount',
      'reopenedAt',
      'reopenReason',
    ])
    .select([
      selectAuthorName('createdBy').as('authorName'),
      selectAuthorName('reopenedBy').as('reopenerName'),
    ])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  const { createdBy, reviewedAt, reopenedAt } = report;
  const summary = toSummary(communityId, report);
  const boardMembers = await selectActiveMembers(database, communityId)
    .where('role', '=', 'board')
    .orderBy('name')
    .execute();
  const period = await findAccountingPeriod(database, communityId);
  const isClosed = reopenedAt === null;
  return {
    ...report,
    ...summary,
    reviewerNames: boardMembers.filter((member) => member.userId !== createdBy).map(({ name }) => name),
    meeting: await findFirstMeeting(database, communityId, id),
    reopening: isClosed ? null : { reopenedAt, authorName: report.reopenerName, reason: report.reopenReason },
    canReview: isClosed && reviewedAt === null && createdBy !== userId,
    canUndoReview: isClosed && report.reviewedBy === userId,
    canReopen: isClosed && period?.closedThrough === getMonthRange(summary.month).endDate,
  };
}
