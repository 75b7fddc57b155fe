import type { NoticeSummary } from '@hoa/contract';
import type { Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { recordAuditEvent } from '../audit-log';
import { recordViolationEvent } from './history';
import { getAccessibleNotice, getReceivedNotice } from './notice-access';
import { addPdfUrl, type NoticeRow } from './notice-lists';
import { markNoticeDelivered } from './notice-mailings';

async function recordFirstRead(transaction: Transaction, member: Member, notice: NoticeRow): Promise<void> {
  const insertedRead = await transaction
    .insertInto('noticeReads')
    .values({ communityId: member.communityId, noticeId: notice.id, userId: member.userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('noticeId')
    .executeTakeFirst();
  if (insertedRead !== undefined) {
    const { violationId, number } = notice;
    await markNoticeDelivered(transaction, notice.id);
    await recordViolationEvent(transaction, member, {
      violationId,
      kind: 'read',
      detail: `Notice ${number}`,
    });
  }
}

/** A tenant's reading marks only their copy: it does not deliver the notice to the owners. */
export function markNoticeRead(database: Database, member: Member, noticeId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { copyId } = await getAccessibleNotice(transaction, member, noticeId);
    if (copyId === null) {
      await recordFirstRead(transaction, member, await getReceivedNotice(transaction, member, noticeId));
    } else {
      await transaction
        .updateTable('noticeCopies')
        .set({ readAt: member.now })
        .where('id', '=', copyId)
        .where('readAt', 'is', null)
        .execute();
    }
  });
}

/** Only the first acknowledgment by any recipient sets `acknowledgedAt`. */
export function acknowledgeNotice(
  database: Database,
  member: Member,
  noticeId: string,
): Promise<NoticeSummary> {
  return database.transaction().execute(async (transaction) => {
    await recordFirstRead(transaction, member, await getReceivedNotice(transaction, member, noticeId));
    const updatedNotice = await transaction
      .updateTable('notices')
      .set({ acknowledgedAt: member.now })
      .where('id', '=', noticeId)
      .where('acknowledgedAt', 'is', null)
      .returning(['violationId', 'number'])
      .executeTakeFirst();
    if (updatedNotice !== undefined) {
      const { violationId, number } = updatedNotice;
      const detail = `Notice ${number}`;
      await recordViolationEvent(transaction, member, { violationId, kind: 'acknowledged', detail });
      await recordAuditEvent(transaction, member, 'notices', `Acknowledged notice ${number}`);
    }
    return addPdfUrl(await getReceivedNotice(transaction, member, noticeId));
  });
}
