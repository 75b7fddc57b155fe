import {
  LETTER_POLICIES,
  type CalendarDate,
  type LetterKind,
  type LetterSection,
  type PaperRule,
} from '@hoa/contract';
import { pick } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { NotFoundError } from '../../../errors';
import type { Block, Detail } from '../../../pdf';
import type { AttachedFile } from '../attachments';
import type { Notification, NotificationEmail } from '../notifications';
import { getPaperNeed, listAddressees, type Addressee, type PaperNeed } from './addressees';
import { applyWording, listWordings } from './wording';

export interface LetterForm {
  name: string;
  blocks: Exclude<Block, { type: 'photos' }>[];
  /** Leaves the unit out of the footer, as a secret ballot requires. */
  isAnonymous?: boolean;
}

/** What a feature supplies: the kind and facts of a letter to one ownership. It must survive `JSON.stringify`. */
export interface LetterDraft {
  kind: LetterKind;
  ownershipId: string;
  /** The record that the letter is about, such as a violation. */
  matterId: string;
  /** Such as "Notice of violation". */
  title: string;
  /** Such as "Trash bins". To mail groups letters by it, so it does not name the unit. */
  subject: string;
  /** The key dates and amounts, shown in a box under the title. */
  details: Detail[];
  /** The end of the time that the letter gives its owner. A late delivery extends it. */
  deadline?: { label: string; date: CalendarDate };
  /** Each passage of the kind follows the text of the section with its heading, or else ends the letter. */
  sections: LetterSection[];
  photos?: { fileId: string; path: string }[];
  /** Results of `listAttachments`. */
  attachments?: AttachedFile[];
  /** Extra pages, such as a proxy form. Each becomes an attachment, and so prints on its own sheet. */
  forms?: LetterForm[];
  /** Replaces the rule of the kind, as when state law requires certified mail. */
  paperRule?: PaperRule;
  /** Prints the pay link although the kind does not. */
  hasPayLink?: boolean;
  /** The last day on which a mailing is in time. To mail shows it. */
  mailBy?: CalendarDate;
  /**
   * The message to which the PDF is attached. Its `link` defaults to the letter's own.
   * Omit it for the paper copy of a message that was sent separately.
   */
  email?: Omit<NotificationEmail, 'attachments' | 'rejectionQueueName' | 'releaseQueueName'>;
  /** Replaces the default push, and the letter's id as what the notification opens. */
  notification?: Pick<Notification, 'refId' | 'push'>;
}

/** All that a letter's PDF prints, apart from its number. */
export interface LetterContent
  extends
    Pick<LetterDraft, 'kind' | 'title' | 'subject' | 'details' | 'deadline' | 'sections'>,
    Pick<Addressee, 'unitLabel' | 'recipients' | 'mailingAddress'> {
  photos: NonNullable<LetterDraft['photos']>;
  enclosureNames: string[];
  issuedOn: CalendarDate;
  /** Null when a job issues the letter. */
  issuerName: string | null;
  communityName: string;
  communityAddress: string;
  paperNeed: PaperNeed | null;
}

/** A letter as it would be issued now. */
export type AddressedLetter = LetterDraft & LetterContent & { unitId: string; paperRule: PaperRule };

/** Like `addressLetter`, for a result of `applyWording`. */
export async function addressWordedLetter(
  database: Database,
  actor: Actor,
  draft: LetterDraft,
): Promise<AddressedLetter> {
  const { kind, ownershipId, photos = [], forms = [], attachments = [] } = draft;
  const [addressee] = await listAddressees(database, actor.communityId, kind, [ownershipId]);
  if (addressee === undefined) {
    throw new NotFoundError();
  }
  const sender = await database
    .selectFrom('communities')
    .select(['name as communityName', 'mailingAddress as communityAddress'])
    .select(
      database.selectFrom('users').select('users.name').where('users.id', '=', actor.userId).as('issuerName'),
    )
    .where('id', '=', actor.communityId)
    .executeTakeFirstOrThrow();
  const paperRule = draft.paperRule ?? LETTER_POLICIES[kind].paperRule;
  return {
    ...draft,
    ...sender,
    ...pick(addressee, ['unitId', 'unitLabel', 'recipients', 'mailingAddress']),
    photos,
    enclosureNames: [...forms, ...attachments].map(({ name }) => name),
    paperRule,
    paperNeed: getPaperNeed(paperRule, addressee),
    issuedOn: actor.today,
  };
}

/** Adds the board's wording, the sender and the recipients to `draft`, and decides whether it needs paper. */
export async function addressLetter(
  database: Database,
  actor: Actor,
  draft: LetterDraft,
): Promise<AddressedLetter> {
  const wordings = await listWordings(database, actor.communityId, [draft]);
  return addressWordedLetter(database, actor, applyWording(draft, wordings, actor.today));
}
