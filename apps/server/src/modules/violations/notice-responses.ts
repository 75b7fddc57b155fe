import { randomUUID } from 'node:crypto';
import type { EndpointRequest, endpoints, NoticeResponse } from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context, Member } from '../../context';
import type { Database } from '../../db/connection';
import { isRepeatedCreate } from '../../db/idempotency';
import type { DB } from '../../db/schema';
import { recordAuditEvent } from '../audit-log';
import { selectAuthorName } from '../auth';
import { enqueueNotification } from '../notifications';
import { recordViolationEvent } from './history';
import { getReceivedNotice } from './notice-access';
import { buildResponseNotification } from './notifications';

function selectResponses(database: Database): SelectQueryBuilder<DB, 'noticeResponses', NoticeResponse> {
  return database
    .selectFrom('noticeResponses')
    .select(['noticeResponses.id', 'noticeResponses.createdAt', 'text'])
    .select(selectAuthorName('noticeResponses.createdBy').as('authorName'));
}

/** Returns the responses to one notice or to all notices of one violation, oldest first. */
export function listNoticeResponses(
  database: Database,
  idColumn: 'notices.id' | 'notices.violationId',
  id: string,
): Promise<NoticeResponse[]> {
  return selectResponses(database)
    .innerJoin('notices', 'notices.id', 'noticeResponses.noticeId')
    .where(idColumn, '=', id)
    .orderBy('sequenceNumber')
    .execute();
}

export function createNoticeResponse(
  { database, jobQueue }: Context,
  member: Member,
  noticeId: string,
  input: EndpointRequest<typeof endpoints.createNoticeResponse>,
): Promise<NoticeResponse> {
  const { communityId, userId: createdBy, now: createdAt } = member;
  const { id = randomUUID(), text } = input;
  return database.transaction().execute(async (transaction) => {
    const responseQuery = selectResponses(transaction).where('id', '=', id);
    if (await isRepeatedCreate(transaction, member, 'noticeResponses', input.id)) {
      return responseQuery.executeTakeFirstOrThrow();
    }
    const notice = await getReceivedNotice(transaction, member, noticeId);
    await transaction
      .insertInto('noticeResponses')
      .values({ id, communityId, noticeId, text, createdBy, createdAt })
      .execute();
    const response = await responseQuery.executeTakeFirstOrThrow();

    const { violationId, number } = notice;
    const detail = `Notice ${number}`;
    await recordViolationEvent(transaction, member, { violationId, kind: 'responded', detail });
    await recordAuditEvent(transaction, member, 'notices', `Responded to notice ${number}`);
    await enqueueNotification(transaction, jobQueue, buildResponseNotification(member, notice, response));
    return response;
  });
}
