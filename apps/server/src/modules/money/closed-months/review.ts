import { formatMonth, type ClosedMonth } from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { getUser } from '../../people/auth';
import { recordAuditEvent } from '../../platform/audit-log';
import { lockJournal } from '../journal';
import { getClosedMonth } from './queries';

/** A repeat by the reviewer changes nothing. */
export function reviewClosedMonth(
  database: Database,
  member: Member,
  id: string,
  note: string,
): Promise<ClosedMonth> {
  return database.transaction().execute(async (transaction) => {
    await lockJournal(transaction, member);
    const closedMonth = await getClosedMonth(transaction, member, id);
    const { month, reopening, review } = closedMonth;
    if (closedMonth.canUndoReview) {
      return closedMonth;
    }
    if (reopening !== null) {
      throw new ConflictError(
        'month_reopened',
        `${reopening.authorName} reopened this month. Review its next report.`,
      );
    }
    if (review !== null) {
      throw new ConflictError('already_reviewed', `${review.reviewerName} has already reviewed this report.`);
    }
    if (!closedMonth.canReview) {
      throw new ConflictError('own_report', 'You closed this month, so another board member must review it.');
    }
    const { name: reviewerName } = await getUser(transaction, member.userId);
    await transaction
      .updateTable('treasurerReports')
      .set({ reviewedBy: member.userId, reviewerName, reviewedAt: member.now, reviewNote: note })
      .where('id', '=', id)
      .execute();
    const summary = compact([`Reviewed the report for ${formatMonth(month, 'monthYear')}`, note]).join(': ');
    await recordAuditEvent(transaction, member, 'money', summary, { type: 'closed_month', id });
    return getClosedMonth(transaction, member, id);
  });
}

export function undoMonthReview(database: Database, member: Member, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockJournal(transaction, member);
    const { month, review, canUndoReview } = await getClosedMonth(transaction, member, id);
    if (review === null) {
      return;
    }
    if (!canUndoReview) {
      throw new ConflictError(
        'review_not_undoable',
        `Only ${review.reviewerName} can take this back, while the month is closed.`,
      );
    }
    await transaction
      .updateTable('treasurerReports')
      .set({ reviewedBy: null, reviewerName: '', reviewedAt: null, reviewNote: '' })
      .where('id', '=', id)
      .execute();
    await recordAuditEvent(
      transaction,
      member,
      'money',
      `Took back the review of ${formatMonth(month, 'monthYear')}`,
      { type: 'closed_month', id },
    );
  });
}
