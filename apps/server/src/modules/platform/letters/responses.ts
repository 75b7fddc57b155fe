import { randomUUID } from 'node:crypto';
import { formatUnitName, type EndpointRequest, type endpoints, type LetterResponse } from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { DB } from '../../../db/schema';
import { selectAuthorName } from '../../people/auth';
import { recordAuditEvent } from '../audit-log';
import { enqueueNotification, type Notification } from '../notifications';
import { getReceivedLetter, recordLetterEvent, type LetterRecord } from './queries';

function selectResponses(database: Database): SelectQueryBuilder<DB, 'letterResponses', LetterResponse> {
  return database
    .selectFrom('letterResponses')
    .select(['letterResponses.id', 'letterResponses.createdAt', 'text'])
    .select(selectAuthorName('letterResponses.createdBy').as('authorName'));
}

/** Returns the responses to one letter or to all letters of one matter, oldest first. */
export function listLetterResponses(
  database: Database,
  idColumn: 'letters.id' | 'letters.matterId',
  id: string,
): Promise<LetterResponse[]> {
  return selectResponses(database)
    .innerJoin('letters', 'letters.id', 'letterResponses.letterId')
    .where(idColumn, '=', id)
    .orderBy('sequenceNumber')
    .execute();
}

function buildResponseNotification(
  author: Member,
  letter: LetterRecord,
  response: LetterResponse,
): Notification {
  const unitName = formatUnitName(letter.unitLabel);
  return {
    communityId: author.communityId,
    kind: 'notice_response',
    refId: letter.matterId,
    audience: { type: 'board' },
    excludedUserId: author.userId,
    push: { title: author.communityName, body: 'An owner responded to a notice.' },
    email: {
      subject: `${unitName} responded to notice ${letter.number}`,
      heading: `${response.authorName} responded`,
      paragraphs: [response.text],
      details: [
        { label: 'Home', value: unitName },
        { label: 'About', value: letter.subject },
      ],
    },
  };
}

export function createLetterResponse(
  { database, jobQueue }: Context,
  member: Member,
  letterId: string,
  input: EndpointRequest<typeof endpoints.createNoticeResponse>,
): Promise<LetterResponse> {
  const { communityId, userId: createdBy, now: createdAt } = member;
  const { id = randomUUID(), text } = input;
  return database.transaction().execute(async (transaction) => {
    const responseQuery = selectResponses(transaction).where('id', '=', id);
    if (await isRepeatedCreate(transaction, member, 'letterResponses', input.id)) {
      return responseQuery.executeTakeFirstOrThrow();
    }
    const letter = await getReceivedLetter(transaction, member, letterId);
    await transaction
      .insertInto('letterResponses')
      .values({ id, communityId, letterId, text, createdBy, createdAt })
      .execute();
    const response = await responseQuery.executeTakeFirstOrThrow();

    await recordLetterEvent(transaction, member, letter, { kind: 'responded' });
    await recordAuditEvent(transaction, member, 'notices', `Responded to notice ${letter.number}`);
    await enqueueNotification(transaction, jobQueue, buildResponseNotification(member, letter, response));
    return response;
  });
}
