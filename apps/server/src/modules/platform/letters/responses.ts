import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatLetterName,
  formatUnitName,
  getLetterNoun,
  LETTER_POLICIES,
  type EndpointRequest,
  type LetterResponse,
} from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { DB } from '../../../db/schema';
import type { EmailDetail } from '../../../email/email-content';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { enqueueNotification, type Notification } from '../notifications';
import { markLetterOpened } from './acknowledgments';
import { listPaperAddressees } from './addressees';
import { buildLetterLink } from './delivery';
import type { LetterDraft } from './drafts';
import {
  recordLetterAuditEvent,
  recordLetterEvents,
  selectLetterAuthorName,
  type LetterActor,
} from './history';
import { enqueueLetters } from './issuing';
import { getLetterRecord, getReceivedLetter, type LetterRecord } from './queries';

type ResponseInput = EndpointRequest<typeof endpoints.createLetterResponse>;

export interface ResponseAuthor extends LetterActor {
  communityName: string;
}

function selectResponses(database: Database): SelectQueryBuilder<DB, 'letterResponses', LetterResponse> {
  return database
    .selectFrom('letterResponses')
    .select(['letterResponses.id', 'letterId', 'letterResponses.createdAt', 'text', 'isFromBoard'])
    .select(selectLetterAuthorName('letterResponses').as('authorName'));
}

function getResponse(database: Database, responseId: string): Promise<LetterResponse> {
  return selectResponses(database).where('id', '=', responseId).executeTakeFirstOrThrow();
}

/** Returns the responses and replies on one letter or on all letters of one matter, oldest first. */
export function listLetterResponses(
  database: Database,
  communityId: string,
  filter: { letterId: string } | { matterId: string },
): Promise<LetterResponse[]> {
  return selectResponses(database)
    .innerJoin('letters', 'letters.id', 'letterResponses.letterId')
    .where('letters.communityId', '=', communityId)
    .where((builder) => builder.and(filter))
    .orderBy('sequenceNumber')
    .execute();
}

async function insertResponse(
  transaction: Transaction,
  { communityId, userId: createdBy, now: createdAt, isByLink }: LetterActor,
  fields: Pick<LetterResponse, 'id' | 'letterId' | 'text' | 'isFromBoard'>,
): Promise<LetterResponse> {
  await transaction
    .insertInto('letterResponses')
    .values({ ...fields, communityId, isByLink, createdBy, createdAt })
    .execute();
  return getResponse(transaction, fields.id);
}

function listEmailDetails({ unitLabel, subject }: LetterRecord): EmailDetail[] {
  return [
    { label: 'Home', value: formatUnitName(unitLabel) },
    { label: 'About', value: subject },
  ];
}

/**
 * Records an owner's response and tells the board. The caller has checked that `actor` is a recipient.
 * `actionText`, such as "asked for a hearing", replaces "responded" in the board's notification.
 */
export async function recordResponse(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: ResponseAuthor,
  letter: LetterRecord,
  { id, text, actionText }: Required<ResponseInput> & { actionText?: string },
): Promise<LetterResponse> {
  await markLetterOpened(transaction, actor, letter.id);
  const response = await insertResponse(transaction, actor, {
    id,
    letterId: letter.id,
    text,
    isFromBoard: false,
  });
  await recordLetterEvents(transaction, actor, [letter], { kind: 'responded' });
  await recordLetterAuditEvent(transaction, actor, [letter], { verb: 'Responded to' });
  await enqueueNotification(transaction, jobQueue, {
    communityId: actor.communityId,
    ...(LETTER_POLICIES[letter.kind].isAboutViolation
      ? { kind: 'notice_response', refId: letter.matterId }
      : { kind: 'letter_response', refId: letter.id }),
    audience: { type: 'board' },
    excludedUserId: actor.userId,
    push: {
      title: actor.communityName,
      body: `An owner ${actionText ?? `responded to a ${getLetterNoun(letter.kind).toLowerCase()}`}.`,
    },
    email: {
      subject: `${formatUnitName(letter.unitLabel)} ${actionText ?? `responded to ${formatLetterName(letter).toLowerCase()}`}`,
      heading: `${response.authorName} ${actionText ?? 'responded'}`,
      quote: text,
      paragraphs: ["Reply in the app. A reply to this e-mail doesn't reach the owner."],
      details: listEmailDetails(letter),
    },
  });
  return response;
}

export function createLetterResponse(
  { database, jobQueue }: Context,
  member: Member,
  letterId: string,
  input: ResponseInput,
): Promise<LetterResponse> {
  const { id = randomUUID(), text } = input;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'letterResponses', input.id)) {
      return getResponse(transaction, id);
    }
    const letter = await getReceivedLetter(transaction, member, letterId);
    return recordResponse(transaction, jobQueue, member, letter, { id, text });
  });
}

function buildReplyNotification(author: Member, letter: LetterRecord, reply: LetterResponse): Notification {
  return {
    id: reply.id,
    communityId: author.communityId,
    kind: 'notice',
    refId: letter.id,
    audience: { type: 'ownership', ownershipId: letter.ownershipId },
    push: { title: author.communityName, body: 'The board replied to you.' },
    email: {
      subject: `A reply from ${author.communityName}`,
      heading: `${reply.authorName} replied for the board`,
      quote: reply.text,
      paragraphs: [],
      link: buildLetterLink(letter, 'Write back'),
      details: listEmailDetails(letter),
    },
  };
}

function buildPaperReply(letter: LetterRecord, response: LetterResponse, reply: LetterResponse): LetterDraft {
  return {
    kind: 'reply',
    ownershipId: letter.ownershipId,
    matterId: reply.id,
    title: 'Reply from the board',
    subject: letter.subject,
    details: [],
    sections: [
      {
        heading: `Your response to ${formatLetterName(letter).toLowerCase()}`,
        text: '',
        quote: response.text,
      },
      { heading: "The board's reply", text: reply.text },
    ],
  };
}

/** The owners get the reply in the app and by e-mail, and as a letter of its own if they need paper. */
export async function recordReply(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  letterId: string,
  { id, text }: Required<ResponseInput>,
): Promise<LetterResponse> {
  const letter = await getLetterRecord(transaction, member, letterId);
  const responses = await listLetterResponses(transaction, member.communityId, { letterId });
  const response = responses.findLast(({ isFromBoard }) => !isFromBoard);
  if (response === undefined) {
    throw new ConflictError(
      'no_response',
      "The owner hasn't responded to this, so there is nothing to reply to.",
    );
  }
  const reply = await insertResponse(transaction, member, { id, letterId, text, isFromBoard: true });
  await transaction.deleteFrom('letterReads').where('letterId', '=', letterId).execute();
  await recordLetterEvents(transaction, member, [letter], { kind: 'replied' });
  await recordLetterAuditEvent(transaction, member, [letter], { verb: 'Replied about' });

  await enqueueNotification(transaction, jobQueue, buildReplyNotification(member, letter, reply));
  const paperAddressees = await listPaperAddressees(transaction, member.communityId, 'reply', [
    letter.ownershipId,
  ]);
  if (paperAddressees.length > 0) {
    await enqueueLetters(transaction, jobQueue, member, [buildPaperReply(letter, response, reply)]);
  }
  return reply;
}

export function createLetterReply(
  { database, jobQueue }: Context,
  member: Member,
  letterId: string,
  input: ResponseInput,
): Promise<LetterResponse> {
  const { id = randomUUID(), text } = input;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'letterResponses', input.id)) {
      return getResponse(transaction, id);
    }
    return recordReply(transaction, jobQueue, member, letterId, { id, text });
  });
}
