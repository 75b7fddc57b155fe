import { canActAsOwner, joinDetails, type CalendarDate } from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { DB, LetterEventKind } from '../../../db/schema';
import { ForbiddenError, NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import type { LetterContent } from './drafts';

export interface LetterRecord {
  id: string;
  number: number;
  ownershipId: string;
  matterId: string;
  subject: string;
  unitLabel: string;
  issuedOn: CalendarDate;
}

function selectLetter(
  database: Database,
  communityId: string,
  letterId: string,
): SelectQueryBuilder<DB, 'letters' | 'ownerships' | 'units', LetterRecord> {
  return database
    .selectFrom('letters')
    .innerJoin('ownerships', 'ownerships.id', 'letters.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['letters.id', 'number', 'ownershipId', 'matterId', 'subject', 'label as unitLabel', 'issuedOn'])
    .where('letters.communityId', '=', communityId)
    .where('letters.id', '=', letterId);
}

export function getLetter(database: Database, communityId: string, letterId: string): Promise<LetterRecord> {
  return selectLetter(database, communityId, letterId).executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Throws unless `member` is a recipient: the board cannot read, acknowledge or answer on an owner's behalf. */
export async function getReceivedLetter(
  database: Database,
  member: Member,
  letterId: string,
): Promise<LetterRecord> {
  const letter = await getLetter(database, member.communityId, letterId);
  if (!canActAsOwner(member, letter.ownershipId)) {
    throw new ForbiddenError();
  }
  return letter;
}

/** Returns the wording, recipients and photos as they were issued. */
export function getLetterContent(
  database: Database,
  communityId: string,
  letterId: string,
): Promise<LetterContent & { issuerName: string }> {
  const photos = database
    .selectFrom('letterPhotos')
    .innerJoin('files', 'files.id', 'letterPhotos.fileId')
    .select(['letterPhotos.fileId', 'path'])
    .where('letterId', '=', letterId)
    .orderBy('position');
  return selectLetter(database, communityId, letterId)
    .innerJoin('communities', 'communities.id', 'letters.communityId')
    .select(['title', 'details', 'sections', 'recipients', 'letters.mailingAddress'])
    .select(['communities.name as communityName', 'communities.mailingAddress as communityAddress'])
    .select([selectAuthorName('letters.createdBy').as('issuerName'), jsonArrayFrom(photos).as('photos')])
    .$castTo<LetterContent & { issuerName: string }>()
    .executeTakeFirstOrThrow();
}

export async function recordLetterEvent(
  transaction: Transaction,
  actor: Actor,
  letter: LetterRecord,
  { kind, details = [] }: { kind: LetterEventKind; details?: string[] },
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt } = actor;
  const detail = joinDetails([`Notice ${letter.number}`, ...details]);
  await transaction
    .insertInto('letterEvents')
    .values({ communityId, letterId: letter.id, kind, detail, createdBy, createdAt })
    .execute();
}
