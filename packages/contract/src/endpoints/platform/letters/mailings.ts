import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  createRequiredTextField,
  createTextField,
  idField,
  queryBooleanField,
} from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { LIMITS } from '../../../rules/limits';
import { LETTER_KINDS } from '../../../rules/platform/letter-kinds';
import { MAILING_METHODS, MAX_MAILING_LETTER_COUNT } from '../../../rules/platform/letters';

const LETTER_COUNT_MESSAGE = `Choose 1 to ${MAX_MAILING_LETTER_COUNT} letters.`;

const letterIdsField = v.pipe(
  v.array(idField),
  v.nonEmpty(LETTER_COUNT_MESSAGE),
  v.maxLength(MAX_MAILING_LETTER_COUNT, LETTER_COUNT_MESSAGE),
);

/** Such as `12,13,17`. As many ids would not fit in a URL. */
const letterNumbersField = v.pipe(
  v.string(LETTER_COUNT_MESSAGE),
  v.regex(/^\d{1,9}(,\d{1,9})*$/, LETTER_COUNT_MESSAGE),
  v.transform((text) => text.split(',').map(Number)),
  v.maxLength(MAX_MAILING_LETTER_COUNT, LETTER_COUNT_MESSAGE),
);

export const mailingFields = {
  mailedOn: calendarDateField,
  method: v.picklist(MAILING_METHODS, 'Choose how it was sent.'),
  trackingNumber: v.optional(createTextField(LIMITS.titleLength), ''),
};

export const mailingSummarySchema = v.object({
  id: v.string(),
  mailedOn: v.string(),
  method: v.picklist(MAILING_METHODS),
  trackingNumber: v.string(),
});
export type MailingSummary = v.InferOutput<typeof mailingSummarySchema>;

const mailingSchema = v.object({
  ...mailingSummarySchema.entries,
  letterCount: v.number(),
  /** Null when its letters went to several units. */
  unitLabel: v.nullable(v.string()),
  authorName: v.string(),
  revision: v.number(),
});
export type Mailing = v.InferOutput<typeof mailingSchema>;

const letterToMailSchema = v.object({
  id: v.string(),
  number: v.number(),
  kind: v.picklist(LETTER_KINDS),
  title: v.string(),
  subject: v.string(),
  issuedOn: v.string(),
  unitId: v.string(),
  unitLabel: v.string(),
  ownershipId: v.string(),
  ownerNames: v.array(v.string()),
  /** Where paper goes today, which can differ from the address that the letter prints. */
  mailingAddress: v.nullable(v.string()),
  isCertified: v.boolean(),
  isPrinted: v.boolean(),
  mailBy: v.nullable(v.string()),
});
export type LetterToMail = v.InferOutput<typeof letterToMailSchema>;

export const mailingEndpoints = defineEndpoints({
  /** One print run: certified letters first, and then the oldest. `totalCount` includes those that did not fit. */
  listLettersToMail: {
    method: 'GET',
    url: '/communities/:communityId/letters-to-mail',
    access: 'board',
    response: v.object({ letters: v.array(letterToMailSchema), totalCount: v.number() }),
  },
  /** Without `numbers`, has each letter of `listLettersToMail` that has an address. */
  downloadLettersToMail: {
    method: 'GET',
    url: '/communities/:communityId/letters-to-mail/pdf',
    access: 'board',
    request: v.object({
      numbers: v.optional(letterNumbersField),
      /** Leaves out the blank pages that start each letter on a new sheet when both sides are printed. */
      isOneSided: v.optional(queryBooleanField, false),
    }),
    response: 'file',
  },
  markLettersPrinted: {
    method: 'POST',
    url: '/communities/:communityId/letters-to-mail/printed',
    access: 'board',
    request: v.object({ letterIds: letterIdsField }),
  },
  /** Takes letters out of To mail, or puts them back. It does not deliver them. */
  setMailingCanceled: {
    method: 'POST',
    url: '/communities/:communityId/letters-to-mail/canceled',
    access: 'board',
    request: v.object({ letterIds: letterIdsField, isCanceled: v.boolean() }),
  },
  /** For an ownership without any address. It goes on the first owner, or on a unit that has none. */
  addMailingAddress: {
    method: 'POST',
    url: '/communities/:communityId/units/:unitId/mailing-address',
    access: 'board',
    request: v.object({
      ownershipId: v.optional(idField),
      mailingAddress: createRequiredTextField(LIMITS.addressLength, 'Enter an address.'),
    }),
  },
  createMailing: {
    method: 'POST',
    url: '/communities/:communityId/mailings',
    access: 'board',
    request: v.object({ id: v.optional(idField), letterIds: letterIdsField, ...mailingFields }),
    response: mailingSchema,
  },
  listMailings: {
    method: 'GET',
    url: '/communities/:communityId/mailings',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(mailingSchema) }),
  },
  getMailing: {
    method: 'GET',
    url: '/communities/:communityId/mailings/:mailingId',
    access: 'board',
    response: mailingSchema,
  },
  updateMailing: {
    method: 'PUT',
    url: '/communities/:communityId/mailings/:mailingId',
    access: 'board',
    request: v.object({ ...mailingFields, baseRevision: baseRevisionField }),
    response: mailingSchema,
  },
  deleteMailing: {
    method: 'DELETE',
    url: '/communities/:communityId/mailings/:mailingId',
    access: 'board',
  },
  deleteMailingLetter: {
    method: 'DELETE',
    url: '/communities/:communityId/mailings/:mailingId/letters/:letterId',
    access: 'board',
  },
});
