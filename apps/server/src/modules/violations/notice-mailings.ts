import { randomUUID } from 'node:crypto';
import {
  formatDate,
  formatUnitName,
  joinDetails,
  MAILING_METHOD_LABELS,
  type EndpointRequest,
  type endpoints,
  type NoticeMailing,
} from '@hoa/contract';
import type { Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import { isRepeatedCreate } from '../../db/idempotency';
import { ValidationError } from '../../errors';
import { recordAuditEvent } from '../audit-log';
import { recordViolationEvent } from './history';
import { getAccessibleNotice } from './notice-access';
import type { NoticeRow } from './notice-lists';

export function listNoticeMailings(database: Database, noticeId: string): Promise<NoticeMailing[]> {
  return database
    .selectFrom('noticeMailings')
    .selectAll()
    .where('noticeId', '=', noticeId)
    .orderBy('mailedOn')
    .execute();
}

export async function markNoticeDelivered(transaction: Transaction, noticeId: string): Promise<void> {
  await transaction.updateTable('notices').set({ needsMailing: false }).where('id', '=', noticeId).execute();
}

/** Returns the ids of the notices that were waiting to be mailed. */
export async function cancelPendingMailings(
  transaction: Transaction,
  violationId: string,
): Promise<string[]> {
  const notices = await transaction
    .updateTable('notices')
    .set({ needsMailing: false })
    .where((builder) => builder.and({ violationId, needsMailing: true }))
    .returning('id')
    .execute();
  return notices.map((notice) => notice.id);
}

export async function restorePendingMailings(transaction: Transaction, noticeIds: string[]): Promise<void> {
  await transaction
    .updateTable('notices')
    .set({ needsMailing: true })
    .where(isAnyOf('id', noticeIds))
    .execute();
}

async function insertMailing(
  transaction: Transaction,
  member: Member,
  notice: NoticeRow,
  mailing: NoticeMailing,
): Promise<void> {
  const { mailedOn, method, trackingNumber } = mailing;
  if (mailedOn < notice.issuedOn || mailedOn > member.today) {
    const message = `Choose a date from ${formatDate(notice.issuedOn, 'long')} to today.`;
    throw new ValidationError({ mailedOn: message });
  }
  await transaction
    .insertInto('noticeMailings')
    .values({ ...mailing, communityId: member.communityId, noticeId: notice.id, createdBy: member.userId })
    .execute();
  await markNoticeDelivered(transaction, notice.id);

  const delivery = `${MAILING_METHOD_LABELS[method]} on ${formatDate(mailedOn, 'medium')}`;
  const detail = joinDetails([`Notice ${notice.number}`, delivery, trackingNumber]);
  await recordViolationEvent(transaction, member, {
    violationId: notice.violationId,
    kind: 'mailed',
    detail,
  });
  const summary = `Mailed notice ${notice.number} to ${formatUnitName(notice.unitLabel)}: ${delivery}`;
  await recordAuditEvent(transaction, member, 'notices', summary);
}

export function recordNoticeMailing(
  database: Database,
  member: Member,
  noticeId: string,
  input: EndpointRequest<typeof endpoints.recordNoticeMailing>,
): Promise<NoticeMailing> {
  const id = input.id ?? randomUUID();
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'noticeMailings', input.id))) {
      const notice = await getAccessibleNotice(transaction, member, noticeId);
      await insertMailing(transaction, member, notice, { ...input, id });
    }
    return transaction
      .selectFrom('noticeMailings')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
  });
}
