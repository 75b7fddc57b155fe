import { randomUUID } from 'node:crypto';
import { isDeliverableOnline } from '@hoa/contract';
import { isEqual, pick } from 'es-toolkit';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import { PDF_CONTENT_TYPE } from '../../../pdf';
import { getNextNumber } from '../../people/communities';
import { storeFile } from '../files';
import { enqueueNotification } from '../notifications';
import { buildLetterNotification } from './delivery';
import type { AddressedLetter } from './drafts';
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
  { fileStore, jobQueue }: Context,
  actor: Actor,
  letter: AddressedLetter,
  id: string = randomUUID(),
): Promise<IssuedLetter> {
  const identicalLetter = await findIdenticalLetter(transaction, actor.communityId, letter);
  if (identicalLetter !== undefined) {
    return identicalLetter;
  }
  const number = await getNextNumber(transaction, actor.communityId, 'letter');
  const file = await storeFile(transaction, fileStore, actor, 'notices', {
    content: await renderLetterPdf(fileStore, letter, { number, createdAt: actor.now }),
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
