import { hash, randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  formatLetterName,
  getCalendarDate,
  LETTER_POLICIES,
  UNOPENED_LETTER_DAYS,
} from '@hoa/contract';
import { omit, pick } from 'es-toolkit';
import type { Selectable } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import type { DB } from '../../../db/schema';
import { defineQueue, scheduleByCommunity, type JobQueue, type Worker } from '../../../jobs/job-queue';
import { PDF_CONTENT_TYPE } from '../../../pdf';
import { getCommunity, getNextNumber, lockOwnerships } from '../../people/communities';
import { copyAttachments, type AttachedFile } from '../attachments';
import { storeFile } from '../files';
import { letterReleaseQueue, notifyOfLetter, rejectionQueue } from './delivery';
import { addressWordedLetter, type AddressedLetter, type LetterDraft } from './drafts';
import { renderFormPdf, renderLetterPdf } from './letter-pdf';
import { isCurrentLetter } from './queries';
import { applyWording, listWordings, markWordingUsed } from './wording';

interface IssuedLetter {
  id: string;
  number: number;
  /** False when the same letter had already been issued today, as after a duplicate submission. */
  isNew: boolean;
}

const KEY_FIELDS = ['kind', 'matterId', 'ownershipId'] as const;
const PARTY_FIELDS = ['communityName', 'communityAddress', 'issuerName', 'unitLabel'] as const;

/** Two board members who send the same letter get the same hash. */
function hashContent(letter: AddressedLetter): string {
  return hash('sha256', JSON.stringify(omit(letter, ['issuerName'])));
}

/** Returns the letter that `draft` would replace. */
function findCurrentLetter(
  database: Database,
  draft: LetterDraft,
): Promise<
  Pick<Selectable<DB['letters']>, 'id' | 'number' | 'contentHash' | 'draftedAt' | 'matterStatus'> | undefined
> {
  return database
    .selectFrom('letters')
    .select(['id', 'number', 'contentHash', 'draftedAt', 'matterStatus'])
    .where((builder) => builder.and(pick(draft, KEY_FIELDS)))
    .where(isCurrentLetter)
    .executeTakeFirst();
}

async function storePdf(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  { name, content }: { name: string; content: Buffer },
): Promise<AttachedFile> {
  const file = await storeFile(transaction, context, actor, 'notices', {
    content,
    contentType: PDF_CONTENT_TYPE,
  });
  return { ...file, fileId: file.id, name };
}

async function storeForms(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  letter: AddressedLetter,
): Promise<AttachedFile[]> {
  const files = [];
  for (const form of letter.forms ?? []) {
    const content = await renderFormPdf(context, actor, letter, form);
    files.push(await storePdf(transaction, context, actor, { name: form.name, content }));
  }
  return files;
}

async function insertLetter(
  transaction: Transaction,
  { communityId, userId, now }: Actor,
  letter: AddressedLetter,
  identifiers: { id: string; number: number; fileId?: string },
): Promise<void> {
  const mustBeOpened = LETTER_POLICIES[letter.kind].isFormal && letter.paperRule !== 'on_request';
  await transaction
    .insertInto('letters')
    .values({
      ...identifiers,
      ...pick(letter, [...KEY_FIELDS, 'title', 'subject', 'mailingAddress', 'issuedOn']),
      ...pick(letter, ['paperRule', 'paperNeed', 'mailBy']),
      details: JSON.stringify(letter.details),
      sections: JSON.stringify(letter.sections),
      recipients: JSON.stringify(letter.recipients),
      printedParties: identifiers.fileId === undefined ? JSON.stringify(pick(letter, PARTY_FIELDS)) : null,
      deadlineLabel: letter.deadline?.label,
      deadlineDate: letter.deadline?.date,
      openBy: mustBeOpened ? addCalendarDays(letter.issuedOn, UNOPENED_LETTER_DAYS) : null,
      contentHash: hashContent(letter),
      isAutomatic: userId === null,
      communityId,
      createdBy: userId,
      createdAt: now,
      draftedAt: now,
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
 * Numbers `letter`, freezes it with its PDF and attachments and queues its delivery, all in `transaction`.
 * It replaces the ownership's letter of the same kind and matter. The caller holds the lock of that matter.
 */
export async function issueLetter(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  letter: AddressedLetter,
  id: string = randomUUID(),
): Promise<IssuedLetter> {
  const currentLetter = await findCurrentLetter(transaction, letter);
  if (currentLetter?.contentHash === hashContent(letter) && currentLetter.matterStatus !== 'closed') {
    return { id: currentLetter.id, number: currentLetter.number, isNew: false };
  }
  if (currentLetter !== undefined) {
    await transaction
      .updateTable('letters')
      .set({ isReplaced: true })
      .where('id', '=', currentLetter.id)
      .execute();
  }
  await markWordingUsed(transaction, actor, letter);

  const number = await getNextNumber(transaction, actor.communityId, 'letter');
  const hasPayLink = letter.hasPayLink ?? LETTER_POLICIES[letter.kind].hasPayLink;
  const pdf = hasPayLink
    ? null
    : await storePdf(transaction, context, actor, {
        name: formatLetterName({ kind: letter.kind, number }),
        content: await renderLetterPdf(context, actor, letter, number),
      });
  const enclosures = [
    ...(await storeForms(transaction, context, actor, letter)),
    ...(letter.attachments ?? []),
  ];
  await insertLetter(transaction, actor, letter, { id, number, fileId: pdf?.fileId });
  await copyAttachments(transaction, actor, { column: 'letterId', id }, enclosures);
  await notifyOfLetter(transaction, context, actor, { ...letter, id, pdf, enclosures });
  return { id, number, isNew: true };
}

interface LetterJob {
  id: string;
  actor: Actor;
  /** Has the board's wording. */
  draft: LetterDraft;
}

/** True after an earlier attempt, when the ownership has been deleted, and when a later draft was issued first. */
async function isJobObsolete(database: Database, { id, actor, draft }: LetterJob): Promise<boolean> {
  const ownLetter = await database.selectFrom('letters').select('id').where('id', '=', id).executeTakeFirst();
  const ownership = await database
    .selectFrom('ownerships')
    .select('id')
    .where('id', '=', draft.ownershipId)
    .executeTakeFirst();
  const currentLetter = await findCurrentLetter(database, draft);
  return (
    ownLetter !== undefined || ownership === undefined || (currentLetter?.draftedAt ?? actor.now) > actor.now
  );
}

async function issueQueuedLetter(context: Context, job: LetterJob): Promise<void> {
  const { id, actor, draft } = job;
  await context.database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [draft.ownershipId]);
    if (await isJobObsolete(transaction, job)) {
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
    await issueLetter(
      transaction,
      context,
      issuer,
      await addressWordedLetter(transaction, issuer, draft),
      id,
    );
    await transaction.updateTable('letters').set({ draftedAt: actor.now }).where('id', '=', id).execute();
  });
}

const letterQueue = defineQueue('letters', issueQueuedLetter, ({ actor }) => scheduleByCommunity(actor));

export const letterWorkers: Worker[] = [letterQueue, rejectionQueue, letterReleaseQueue];

/** Like `issueLetter`, for many ownerships: a worker issues each of `drafts` after `transaction` commits. */
export async function enqueueLetters(
  transaction: Transaction,
  jobQueue: JobQueue,
  { communityId, userId, now, today }: Actor,
  drafts: LetterDraft[],
): Promise<void> {
  if (drafts.length === 0) {
    return;
  }
  const wordings = await listWordings(transaction, communityId, drafts);
  const jobs = await mapInSlices(drafts, (draft) => ({
    id: randomUUID(),
    actor: { communityId, userId, now, today },
    draft: applyWording(draft, wordings, today),
  }));
  await letterQueue.enqueue(transaction, jobQueue, jobs);
}
