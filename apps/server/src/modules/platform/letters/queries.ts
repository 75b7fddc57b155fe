import {
  canActAsOwner,
  type CalendarDate,
  type Instant,
  type LetterDeadline,
  type LetterKind,
  type LetterSummary,
  type PaperRule,
} from '@hoa/contract';
import { uniq } from 'es-toolkit';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB } from '../../../db/schema';
import { ForbiddenError, NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { unitPostalAddress } from './addressees';
import type { LetterContent } from './drafts';

export type CommunityDate = Pick<Actor, 'communityId' | 'today'>;

export interface LetterRecord extends Omit<LetterSummary, 'pdfUrl' | 'isUnread' | 'isTenantCopy'> {
  communityId: string;
  ownershipId: string;
  /** Null for a kind with `hasPayLink`. */
  fileId: string | null;
}

export type LetterQuery<Row = LetterRecord> = SelectQueryBuilder<DB, 'letters' | 'ownerships' | 'units', Row>;

interface StoredContent extends Omit<LetterContent, 'deadline' | 'enclosureNames'> {
  paperRule: PaperRule;
  isMailingCanceled: boolean;
  streetAddress: string | null;
  /** The sender and unit as they were named at issue. Null when a stored PDF has them. */
  printedParties: Partial<LetterContent> | null;
}

/** A condition on a `letters` row. It matches the partial index. */
export const isCurrentLetter = sql<SqlBool>`not letters.is_replaced`;

/** The deadline of a `letters` row, extended by the days from its issue to its delivery. */
export const extendedDeadline = sql<CalendarDate | null>`(
  letters.deadline_date + coalesce(letters.delivered_on - letters.issued_on, 0)
)`;

/** Whether a `letters` row is in To mail. */
export function selectNeedsMailing(today: CalendarDate): RawBuilder<boolean> {
  return sql`(letters.needs_mailing_from is not null and letters.needs_mailing_from <= ${today})`;
}

export function selectLetterRows(database: Database, communityId: string): LetterQuery<object> {
  return database
    .selectFrom('letters')
    .innerJoin('ownerships', 'ownerships.id', 'letters.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .where('letters.communityId', '=', communityId);
}

export function selectLetters(database: Database, { communityId, today }: CommunityDate): LetterQuery {
  const deadline = sql<LetterDeadline | null>`case when deadline_date is not null
    then json_build_object('label', deadline_label, 'date', ${extendedDeadline}, 'printedDate', deadline_date)
  end`;
  const emailedAt = sql<Instant | null>`(
    select min(sent_at) from notification_deliveries where notification_id = letters.id and channel = 'email'
  )`;
  return selectLetterRows(database, communityId)
    .select(['letters.id', 'letters.communityId', 'number', 'kind', 'title', 'subject', 'fileId'])
    .select(['ownershipId', 'unitId', 'label as unitLabel', 'matterId', 'matterStatus', 'isReplaced'])
    .select([
      'issuedOn',
      'letters.createdAt as issuedAt',
      'deliveredOn',
      'letters.openedOn',
      'acknowledgedAt',
    ])
    .select(['mailedOn', 'mailingMethod', selectNeedsMailing(today).as('needsMailing')])
    .select([deadline.as('deadline'), emailedAt.as('emailedAt')])
    .$narrowType<{ kind: LetterKind }>();
}

export function getLetterRecord(
  database: Database,
  scope: CommunityDate,
  letterId: string,
): Promise<LetterRecord> {
  return selectLetters(database, scope)
    .where('letters.id', '=', letterId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Throws unless each of `letterIds` exists. Locking in id order prevents deadlocks. */
export async function lockLetters(
  transaction: Transaction,
  scope: CommunityDate,
  letterIds: string[],
): Promise<LetterRecord[]> {
  const letters = await selectLetters(transaction, scope)
    .where(isAnyOf('letters.id', letterIds))
    .orderBy('letters.id')
    .forNoKeyUpdate('letters')
    .execute();
  if (letters.length < uniq(letterIds).length) {
    throw new NotFoundError();
  }
  return letters;
}

/** Throws unless `member` is a recipient: the board cannot read, acknowledge or answer on an owner's behalf. */
export async function getReceivedLetter(
  database: Database,
  member: Member,
  letterId: string,
): Promise<LetterRecord> {
  const letter = await getLetterRecord(database, member, letterId);
  if (!canActAsOwner(member, letter.ownershipId)) {
    throw new ForbiddenError();
  }
  return letter;
}

/** Returns the letters about `matterId`, or only those of `kind`, newest first. Each says how and when it reached its owners. */
export function listLettersOfMatter(
  database: Database,
  scope: CommunityDate,
  matter: { kind?: LetterKind; matterId: string },
): Promise<LetterRecord[]> {
  return selectLetters(database, scope)
    .where((builder) => builder.and(matter))
    .orderBy('number', 'desc')
    .execute();
}

/** Returns the wording, recipients and photos as they were issued. */
export function getLetterContent(
  database: Database,
  { communityId, id }: LetterRecord,
): Promise<StoredContent> {
  const photos = database
    .selectFrom('letterPhotos')
    .innerJoin('files', 'files.id', 'letterPhotos.fileId')
    .select(['letterPhotos.fileId', 'path'])
    .where('letterId', '=', id)
    .orderBy('position');
  const issuerName = sql`case when not is_automatic then ${selectAuthorName('letters.createdBy')} end`;
  return selectLetterRows(database, communityId)
    .innerJoin('communities', 'communities.id', 'letters.communityId')
    .select([
      'kind',
      'title',
      'subject',
      'details',
      'sections',
      'recipients',
      'letters.mailingAddress',
      'issuedOn',
    ])
    .select(['paperRule', 'paperNeed', 'isMailingCanceled', 'label as unitLabel'])
    .select(unitPostalAddress.as('streetAddress'))
    .select(['communities.name as communityName', 'communities.mailingAddress as communityAddress'])
    .select(['printedParties', issuerName.as('issuerName'), jsonArrayFrom(photos).as('photos')])
    .where('letters.id', '=', id)
    .$castTo<StoredContent>()
    .executeTakeFirstOrThrow();
}
