import { randomUUID } from 'node:crypto';
import { getCalendarDate, isDeliverableOnline } from '@hoa/contract';
import { isEqual, pick } from 'es-toolkit';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import { defineQueue, scheduleByCommunity, type JobQueue, type Worker } from '../../../jobs/job-queue';
import { PDF_CONTENT_TYPE } from '../../../pdf';
import { getCommunity, getNextNumber, lockOwnerships } from '../../people/communities';
import { storeFile } from '../files';
import { enqueueNotification } from '../notifications';
import { buildLetterNotification, rejectionQueue } from './delivery';
import { addressLetter, type AddressedLetter, type LetterDraft } from './drafts';
import { renderLetterPdf } from './letter-pdf';
import { getLetterContent } from './queries';

interface IssuedLetter {
  id: string;
  number: number;
  /** False when the same letter had already been issued today, as after a duplicate submission. */
  isNew: boolean;
}

const FROZEN_FIELDS = [
  'issuedOn',
  'title',
  'subject',
  'details',
  'sections',
  'photos',
  'recipients',
  'mailingAddress',
] as const;

async function findIdenticalLetter(
  database: Database,
  communityId: string,
  letter: AddressedLetter,
): Promise<IssuedLetter | undefined> {
  const latestLetter = await database
    .selectFrom('letters')
    .select(['id', 'number'])
    .where((builder) => builder.and(pick(letter, ['kind', 'matterId', 'ownershipId'])))
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latestLetter === undefined) {
    return undefined;
  }
  const content = await getLetterContent(database, communityId, latestLetter.id);
  const isIdentical = isEqual(pick(content, FROZEN_FIELDS), pick(letter, FROZEN_FIELDS));
  return isIdentical ? { ...latestLetter, isNew: false } : undefined;
}

async function insertLetter(
  transaction: Transaction,
  { communityId, userId, now }: Actor,
  letter: AddressedLetter,
  identifiers: { id: string; number: number; fileId: string },
): Promise<void> {
  await transaction
    .insertInto('letters')
    .values({
      ...identifiers,
      ...pick(letter, ['kind', 'ownershipId', 'matterId', 'title', 'subject', 'mailingAddress', 'issuedOn']),
      details: JSON.stringify(letter.details),
      sections: JSON.stringify(letter.sections),
      recipients: JSON.stringify(letter.recipients),
      needsMailing: !isDeliverableOnline(letter.recipients),
      communityId,
      createdBy: userId,
      createdAt: now,
    })
    .execute();
  const photos = letter.photos.map(({ fileId }, position) => ({
    communityId,
    letterId: identifiers.id,
    position,
    fileId,
  }));
  await insertRows(transaction, 'letterPhotos', photos);
}

/**
 * Numbers `letter`, freezes it with its PDF and queues its delivery, all in `transaction`.
 * The caller holds the lock of the letter's matter.
 */
export async function issueLetter(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  letter: AddressedLetter,
  id: string = randomUUID(),
): Promise<IssuedLetter> {
  const { jobQueue } = context;
  const identicalLetter = await findIdenticalLetter(transaction, actor.communityId, letter);
  if (identicalLetter !== undefined) {
    return identicalLetter;
  }
  const number = await getNextNumber(transaction, actor.communityId, 'letter');
  const file = await storeFile(transaction, context, actor, 'notices', {
    content: await renderLetterPdf(context, actor, letter, number),
    contentType: PDF_CONTENT_TYPE,
  });
  await insertLetter(transaction, actor, letter, { id, number, fileId: file.id });
  await enqueueNotification(
    transaction,
    jobQueue,
    buildLetterNotification(actor, letter, { id, number, pdfPath: file.path }),
  );
  return { id, number, isNew: true };
}

interface LetterJob {
  id: string;
  actor: Actor;
  draft: LetterDraft;
}

async function issueQueuedLetter(context: Context, { id, actor, draft }: LetterJob): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [draft.ownershipId]);
    if (await transaction.selectFrom('letters').select('id').where('id', '=', id).executeTakeFirst()) {
      return;
    }
    // The job can run on a later day, or after its author has deleted their account.
    const author = await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', actor.userId)
      .executeTakeFirst();
    const { timeZone } = await getCommunity(transaction, actor.communityId);
    const now = context.clock.getNow();
    const issuer = { ...actor, userId: author?.id ?? null, now, today: getCalendarDate(now, timeZone) };
    await issueLetter(transaction, context, issuer, await addressLetter(transaction, issuer, draft), id);
  });
}

const letterQueue = defineQueue('letters', issueQueuedLetter, ({ actor }) => scheduleByCommunity(actor));

export const letterWorkers: Worker[] = [letterQueue, rejectionQueue];

/** Like `issueLetter`, for many ownerships: a worker issues each of `drafts` after `transaction` commits. */
export function enqueueLetters(
  transaction: Transaction,
  jobQueue: JobQueue,
  { communityId, userId, now, today }: Actor,
  drafts: LetterDraft[],
): Promise<void> {
  const jobs = drafts.map((draft) => ({
    id: randomUUID(),
    actor: { communityId, userId, now, today },
    draft,
  }));
  return letterQueue.enqueue(transaction, jobQueue, jobs);
}
