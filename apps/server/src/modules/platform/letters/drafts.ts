import type { CalendarDate, LetterKind, LetterSection } from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import type { EmailContent } from '../../../email/email-content';
import type { Detail } from '../../../pdf';

/** What a feature supplies: the kind and wording of a letter to one ownership. */
export interface LetterDraft {
  kind: LetterKind;
  ownershipId: string;
  /** The record that the letter is about, such as a violation. */
  matterId: string;
  /** Such as "Notice of violation". */
  title: string;
  /** Such as "Trash bins". */
  subject: string;
  /** The key dates and amounts, shown in a box under the title. */
  details: Detail[];
  sections: LetterSection[];
  photos: { fileId: string; path: string }[];
  /** The message to which the PDF is attached. */
  email: Pick<EmailContent, 'subject' | 'heading' | 'paragraphs' | 'details'>;
}

/** Responses omit `email`. */
export interface LetterRecipient {
  name: string;
  email: string | null;
  isOnApp: boolean;
  hasEmail: boolean;
}

/** All that a letter's PDF prints, apart from its number. */
export interface LetterContent extends Pick<
  LetterDraft,
  'title' | 'subject' | 'details' | 'sections' | 'photos'
> {
  issuedOn: CalendarDate;
  /** Null when a job issues the letter. */
  issuerName: string | null;
  communityName: string;
  communityAddress: string;
  unitLabel: string;
  recipients: LetterRecipient[];
  mailingAddress: string | null;
}

/** A letter as it would be issued now. */
export type AddressedLetter = LetterDraft & LetterContent;

/**
 * Where paper goes for the enclosing query's `ownerships` and `units` rows: to an owner's address, or else the unit's.
 * After a sale, mail to the unit would reach the buyer.
 */
export function selectMailingAddress(): RawBuilder<string | null> {
  return sql`coalesce((
    select residents.mailing_address from residents
    where residents.ownership_id = ownerships.id and resident_type = 'owner' and residents.mailing_address is not null
    order by residents.sequence_number limit 1
  ), case when ownerships.closed_on is null then units.street_address end)`;
}

export async function addressLetter(
  database: Database,
  actor: Actor,
  draft: LetterDraft,
): Promise<AddressedLetter> {
  const recipients = database
    .selectFrom('residents')
    .select([
      'residents.name',
      'email',
      sql<boolean>`removed_at is null and membership_id is not null`.as('isOnApp'),
      sql<boolean>`removed_at is null and email is not null`.as('hasEmail'),
    ])
    .where('ownershipId', '=', draft.ownershipId)
    .where('residentType', '=', 'owner')
    .orderBy('sequenceNumber');
  const parties = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['communities.name as communityName', 'communities.mailingAddress as communityAddress'])
    .select(['label as unitLabel', selectMailingAddress().as('mailingAddress')])
    .select(jsonArrayFrom(recipients).as('recipients'))
    .select(
      database.selectFrom('users').select('users.name').where('users.id', '=', actor.userId).as('issuerName'),
    )
    .where('ownerships.communityId', '=', actor.communityId)
    .where('ownerships.id', '=', draft.ownershipId)
    .executeTakeFirstOrThrow();
  return { ...draft, ...parties, issuedOn: actor.today };
}
