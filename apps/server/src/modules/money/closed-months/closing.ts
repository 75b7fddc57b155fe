import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatDate,
  formatMonth,
  formatNames,
  getMonthRange,
  toCalendarMonth,
  type CalendarMonth,
  type ClosedMonth,
  type EndpointRequest,
  type OpenMonth,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import { toJsonb } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import { assertPreviewCurrent } from '../../../previews';
import { lockNextMeeting, refreshReportItems } from '../../governance/meetings';
import { getUser } from '../../people/auth';
import { copyAttachments } from '../../platform/attachments';
import { recordAuditEvent } from '../../platform/audit-log';
import { enqueueNotification } from '../../platform/notifications';
import { getReportScope } from '../financial-reports';
import { lockJournal, type JournalScope } from '../journal';
import { buildTreasurerReport } from '../treasurer-reports';
import { buildReopeningNotice, buildReviewRequest } from './notifications';
import { getOpenMonth } from './open-month';
import { getClosedMonth } from './queries';

type CloseRequest = EndpointRequest<typeof endpoints.closeMonth>;

function assertClosable({ startDate }: JournalScope, openMonth: OpenMonth, month: CalendarMonth): void {
  const name = formatMonth(month, 'monthYear');
  if (month < toCalendarMonth(startDate)) {
    throw new ConflictError('month_before_start', `Your books start on ${formatDate(startDate, 'long')}.`);
  }
  if (month < openMonth.month) {
    throw new ConflictError('month_closed', `${name} is already closed.`);
  }
  if (month > openMonth.month) {
    throw new ConflictError(
      'earlier_month_open',
      `Close ${formatMonth(openMonth.month, 'monthYear')} first.`,
    );
  }
  if (!openMonth.hasEnded) {
    throw new ConflictError('month_not_ended', `You can close ${name} once it has ended.`);
  }
  const names = openMonth.steps.filter(({ step }) => step !== 'done').map((step) => step.name);
  if (names.length > 0) {
    const lastDay = formatDate(getMonthRange(month).endDate, 'long');
    throw new ConflictError(
      'month_not_reconciled',
      `First reconcile ${formatNames(names)} through ${lastDay}.`,
    );
  }
}

async function insertClosedMonth(
  journal: JournalScope,
  member: Member,
  id: string,
  { month, previewHash }: CloseRequest,
): Promise<void> {
  const { transaction, actor } = journal;
  const { communityId, userId: createdBy, now: createdAt } = actor;
  const scope = await getReportScope(transaction, communityId);
  const openMonth = await getOpenMonth(scope, member);
  assertClosable(journal, openMonth, month);
  assertPreviewCurrent(openMonth, previewHash);

  const { content, figures, bankStatements, ...counts } = await buildTreasurerReport(scope, member, month);
  const row = { id, communityId, monthStart: getMonthRange(month).startDate, createdBy, createdAt };
  await transaction.insertInto('closedMonths').values(row).execute();
  await transaction
    .insertInto('treasurerReports')
    .values({ ...row, ...counts, figures: toJsonb(figures), content: JSON.stringify(content) })
    .execute();
  await copyAttachments(transaction, actor, { column: 'treasurerReportId', id }, bankStatements);
  await recordAuditEvent(transaction, actor, 'money', `Closed ${formatMonth(month, 'monthYear')}`, {
    type: 'closed_month',
    id,
  });
}

/** The journal lock makes a concurrent posting either part of the report, or part of the next month. */
export function closeMonth(
  { database, jobQueue }: Context,
  member: Member,
  input: CloseRequest,
): Promise<ClosedMonth> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'treasurerReports', input.id)) {
      return getClosedMonth(transaction, member, id);
    }
    const meetingId = await lockNextMeeting(transaction, member);
    await insertClosedMonth(await lockJournal(transaction, member), member, id, input);
    if (meetingId !== undefined) {
      await refreshReportItems(transaction, member, meetingId);
    }
    const closedMonth = await getClosedMonth(transaction, member, id);
    await enqueueNotification(transaction, jobQueue, buildReviewRequest(member, closedMonth));
    return closedMonth;
  });
}

/** A repeat returns the reopened month, and leaves alone a later closing of the same month. */
export function reopenMonth(
  { database, jobQueue }: Context,
  member: Member,
  id: string,
  reason: string,
): Promise<ClosedMonth> {
  return database.transaction().execute(async (transaction) => {
    const meetingId = await lockNextMeeting(transaction, member);
    await lockJournal(transaction, member);
    const closedMonth = await getClosedMonth(transaction, member, id);
    if (closedMonth.reopening !== null) {
      return closedMonth;
    }
    if (!closedMonth.canReopen) {
      throw new ConflictError('later_month_closed', 'A later month is closed. Reopen that one first.');
    }
    await transaction.deleteFrom('closedMonths').where('id', '=', id).execute();
    const { name: authorName } = await getUser(transaction, member.userId);
    await transaction
      .updateTable('treasurerReports')
      .set({ reopenedAt: member.now, reopenedBy: member.userId, reopenReason: reason })
      .where('id', '=', id)
      .execute();
    if (meetingId !== undefined) {
      await refreshReportItems(transaction, member, meetingId);
    }
    await recordAuditEvent(
      transaction,
      member,
      'money',
      `Reopened ${formatMonth(closedMonth.month, 'monthYear')}: ${reason}`,
      { type: 'closed_month', id },
    );
    await enqueueNotification(
      transaction,
      jobQueue,
      buildReopeningNotice(member, closedMonth, { authorName, reason }),
    );
    return getClosedMonth(transaction, member, id);
  });
}
