import * as v from 'valibot';
import { LETTER_POLICIES, type LetterKind } from './letter-kinds';

/** A formal letter that nobody has opened after this many days goes on paper. */
export const UNOPENED_LETTER_DAYS = 7;

/** The most letters in one print run or mailing. */
export const MAX_MAILING_LETTER_COUNT = 500;

export const ACKNOWLEDGMENT_EXPLANATION = 'Acknowledging means you got it, not that you agree.';

export const TENANT_COPY_EXPLANATION =
  'The board sent this notice to the owner of your home. Only the owner can respond or ask for a hearing.';

export const DELIVERY_PREFERENCES = ['electronic', 'paper'] as const;
export type DeliveryPreference = (typeof DELIVERY_PREFERENCES)[number];

export const DELIVERY_PREFERENCE_LABELS: Record<DeliveryPreference, string> = {
  electronic: 'App and e-mail',
  paper: 'Paper too',
};

/**
 * Why a letter goes on paper. All but `unopened` postpone its `deliveredOn` until it is mailed.
 * `held` also ends when the daily limit releases its e-mail.
 */
export const PAPER_REASONS = ['required', 'preferred', 'unreachable', 'held', 'unopened'] as const;
export type PaperReason = (typeof PAPER_REASONS)[number];

export const MAILING_METHODS = ['first_class', 'certified', 'hand_delivery'] as const;
type MailingMethod = (typeof MAILING_METHODS)[number];

export const MAILING_METHOD_LABELS: Record<MailingMethod, string> = {
  first_class: 'First-class mail',
  certified: 'Certified mail',
  hand_delivery: 'Hand delivery',
};

/** Where the matter of a letter stands. `paid` and `closed` take the letter out of To mail. */
export const MATTER_STATUSES = ['open', 'escalated', 'fixed', 'paid', 'closed'] as const;
export type MatterStatus = (typeof MATTER_STATUSES)[number];

const MATTER_OUTCOME_TEXTS: Record<MatterStatus, string | null> = {
  open: null,
  escalated: null,
  fixed: 'The board marked this as fixed.',
  paid: 'This has been paid.',
  closed: 'The board closed this.',
};

export const LETTER_EVENT_KINDS = [
  'mailed',
  'mailing_corrected',
  'mailing_removed',
  'mailing_canceled',
  'mailing_restored',
  'copied',
  'read',
  'acknowledged',
  'responded',
  'replied',
] as const;
export type LetterEventKind = (typeof LETTER_EVENT_KINDS)[number];

/** A phone shows the last cell of a row at the right, and the others as one line. */
const letterTableSchema = v.object({
  columns: v.array(
    v.object({
      label: v.string(),
      /** In points, on paper. */
      width: v.optional(v.number()),
      align: v.optional(v.picklist(['left', 'right'])),
    }),
  ),
  rows: v.array(v.array(v.string())),
  totalRow: v.optional(v.array(v.string())),
});
export type LetterTable = v.InferOutput<typeof letterTableSchema>;

/** A part of a letter's body, as the screen, the page and the PDF show it. An empty heading or text is left out. */
export const letterSectionSchema = v.object({
  heading: v.string(),
  text: v.string(),
  quote: v.optional(v.string()),
  table: v.optional(letterTableSchema),
  /** On paper, the heading and text stand beside the pay link's QR code. */
  isBesidePayLink: v.optional(v.boolean()),
});
export type LetterSection = v.InferOutput<typeof letterSectionSchema>;

export function getLetterNoun(kind: LetterKind): string {
  return LETTER_POLICIES[kind].isFormal ? 'Notice' : 'Letter';
}

/** Formats `Notice 12`, or `Letter 12` for a routine one. */
export function formatLetterName({ kind, number }: { kind: LetterKind; number: number }): string {
  return `${getLetterNoun(kind)} ${number}`;
}

/** Completes "write to". `mailingAddress` is empty when the community has none. */
export function describeBoardAddress(mailingAddress: string): string {
  return mailingAddress === '' ? 'the board' : `the board at ${mailingAddress.replace(/\s*\n\s*/g, ', ')}`;
}

/** Returns why a letter and its deadline no longer apply, or null while they do. */
export function describeLetterOutcome(letter: {
  isReplaced: boolean;
  matterStatus: MatterStatus;
}): string | null {
  return letter.isReplaced ? 'A newer letter replaces this one.' : MATTER_OUTCOME_TEXTS[letter.matterStatus];
}

/** Whether an owner is asked to acknowledge a letter. */
export function canAcknowledgeLetter(letter: {
  kind: LetterKind;
  isReplaced: boolean;
  acknowledgedAt: string | null;
}): boolean {
  return LETTER_POLICIES[letter.kind].isFormal && !letter.isReplaced && letter.acknowledgedAt === null;
}

export function isDeliverableOnline(recipients: { isOnApp: boolean; hasEmail: boolean }[]): boolean {
  return recipients.some(({ isOnApp, hasEmail }) => isOnApp || hasEmail);
}

/** True once a letter has been opened, mailed or handed over. A fine and a referral require it. */
export function hasProofOfDelivery(letter: { openedOn: string | null; mailedOn: string | null }): boolean {
  return letter.openedOn !== null || letter.mailedOn !== null;
}
