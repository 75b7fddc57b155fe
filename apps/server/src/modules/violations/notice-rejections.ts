import { isDeliverableOnline, type NoticeContent } from '@hoa/contract';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Transaction } from '../../db/connection';
import { defineQueue, type Worker } from '../../jobs/job-queue';
import type { EmailRejection } from '../notifications';

/** The response schema omits `email`. */
export type StoredRecipient = NoticeContent['recipients'][number] & { email: string | null };

/** Does nothing for a notice that has been read or mailed, or whose violation is closed. */
async function flagNoticeForMailing(transaction: Transaction, noticeId: string): Promise<void> {
  await sql`
    update notices set needs_mailing = true
    where id = ${noticeId}
      and not exists (select from notice_reads where notice_id = notices.id)
      and not exists (select from notice_mailings where notice_id = notices.id)
      and not exists (select from violations where id = notices.violation_id and status = 'closed')
  `.execute(transaction);
}

function recordRejection({ database }: Context, { refId: noticeId, address }: EmailRejection): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const notice = await transaction
      .selectFrom('notices')
      .select('recipients')
      .where('id', '=', noticeId)
      .forNoKeyUpdate()
      .$narrowType<{ recipients: StoredRecipient[] }>()
      .executeTakeFirstOrThrow();
    const recipients = notice.recipients.map((recipient) =>
      recipient.email === address ? { ...recipient, hasEmail: false } : recipient,
    );
    await transaction
      .updateTable('notices')
      .set({ recipients: JSON.stringify(recipients) })
      .where('id', '=', noticeId)
      .execute();
    if (!isDeliverableOnline(recipients)) {
      await flagNoticeForMailing(transaction, noticeId);
    }
  });
}

export const noticeRejectionQueue = defineQueue('notice-rejections', recordRejection);

export const violationWorkers: Worker[] = [noticeRejectionQueue];
