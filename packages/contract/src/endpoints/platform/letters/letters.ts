import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { createRequiredTextField, idField, queryBooleanField } from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { LIMITS } from '../../../rules/limits';
import { LETTER_KINDS } from '../../../rules/platform/letter-kinds';
import {
  LETTER_EVENT_KINDS,
  letterSectionSchema,
  MAILING_METHODS,
  MATTER_STATUSES,
  PAPER_REASONS,
} from '../../../rules/platform/letters';
import { DELIVERY_STATUSES } from '../../../rules/platform/notification-kinds';
import { attachmentSchema, photoDownloadSchema, photoSchema } from '../attachments';
import { mailingSummarySchema } from './mailings';

const letterDeadlineSchema = v.object({
  /** Such as "Fix by". */
  label: v.string(),
  /** The date that the letter prints, plus the days from its issue to its delivery. */
  date: v.string(),
  printedDate: v.string(),
});
export type LetterDeadline = v.InferOutput<typeof letterDeadlineSchema>;

const letterHeadEntries = {
  kind: v.picklist(LETTER_KINDS),
  matterId: v.string(),
  unitId: v.string(),
  unitLabel: v.string(),
  title: v.string(),
  subject: v.string(),
  deadline: v.nullable(letterDeadlineSchema),
};

/** How and when a letter has reached its owners. */
export const letterDeliveryEntries = {
  /** The day from which the owner's time counts. Null while it waits to be mailed, or its e-mail is held. */
  deliveredOn: v.nullable(v.string()),
  /** When the mail service first accepted it. */
  emailedAt: v.nullable(v.string()),
  openedOn: v.nullable(v.string()),
  acknowledgedAt: v.nullable(v.string()),
  /** That of the first mailing. First-class mail does not count for a letter that must be certified. */
  mailedOn: v.nullable(v.string()),
  mailingMethod: v.nullable(v.picklist(MAILING_METHODS)),
  /** True while the letter is in To mail. */
  needsMailing: v.boolean(),
  isReplaced: v.boolean(),
};

export const letterSummarySchema = v.object({
  id: v.string(),
  number: v.number(),
  ...letterHeadEntries,
  ...letterDeliveryEntries,
  matterStatus: v.picklist(MATTER_STATUSES),
  issuedOn: v.string(),
  issuedAt: v.string(),
  pdfUrl: v.string(),
  /** Always false for a letter to someone else. */
  isUnread: v.boolean(),
  /** True when the caller rents the unit. They get the letter, and nothing about its owners. */
  isTenantCopy: v.boolean(),
});
export type LetterSummary = v.InferOutput<typeof letterSummarySchema>;

const letterRecipientSchema = v.object({
  name: v.string(),
  isOnApp: v.boolean(),
  hasEmail: v.boolean(),
  /** Absent in a preview, and whenever no delivery by e-mail is recorded. */
  emailStatus: v.optional(v.picklist(DELIVERY_STATUSES)),
});

const letterBodySchema = v.object({
  details: v.array(v.object({ label: v.string(), value: v.string() })),
  sections: v.array(letterSectionSchema),
  photos: v.array(photoSchema),
  recipients: v.array(letterRecipientSchema),
  /** As printed. */
  mailingAddress: v.nullable(v.string()),
  paperReason: v.nullable(v.picklist(PAPER_REASONS)),
  isCertified: v.boolean(),
});
export type LetterBody = v.InferOutput<typeof letterBodySchema>;

/** The response of each feature's preview endpoint. */
export const letterPreviewSchema = v.object({
  ...letterHeadEntries,
  ...letterBodySchema.entries,
  ownershipId: v.string(),
  enclosureNames: v.array(v.string()),
  /** Set when the letter goes to several ownerships. The other fields then describe the first. */
  batch: v.nullable(
    v.object({ letterCount: v.number(), paperCount: v.number(), missingAddressCount: v.number() }),
  ),
  pdfUrl: v.nullable(v.string()),
  /** The characters that the PDF shows as empty boxes. */
  unprintableCharacters: v.array(v.string()),
  previewHash: v.string(),
});
export type LetterPreview = v.InferOutput<typeof letterPreviewSchema>;

export const letterResponseSchema = v.object({
  id: v.string(),
  letterId: v.string(),
  text: v.string(),
  authorName: v.string(),
  /** True for the board's reply. */
  isFromBoard: v.boolean(),
  createdAt: v.string(),
});
export type LetterResponse = v.InferOutput<typeof letterResponseSchema>;

const letterTenantSchema = v.object({
  residentId: v.string(),
  ...letterRecipientSchema.entries,
  /** When the board sent this tenant a copy. */
  copiedAt: v.nullable(v.string()),
});
export type LetterTenant = v.InferOutput<typeof letterTenantSchema>;

const letterEventSchema = v.object({
  id: v.number(),
  kind: v.picklist(LETTER_EVENT_KINDS),
  detail: v.string(),
  authorName: v.string(),
  createdAt: v.string(),
});
export type LetterEvent = v.InferOutput<typeof letterEventSchema>;

export const letterDetailSchema = v.object({
  ...letterSummarySchema.entries,
  ...letterBodySchema.entries,
  attachments: v.array(attachmentSchema),
  /** Null when a job issued the letter. */
  authorName: v.nullable(v.string()),
  /** False for a tenant, and for a board member who reads a letter to someone else. */
  isRecipient: v.boolean(),
  /** The letter that now stands in place of this one. */
  replacementId: v.nullable(v.string()),
  /** True when the board took the letter out of To mail. */
  isMailingCanceled: v.boolean(),
  responses: v.array(letterResponseSchema),
  mailings: v.array(mailingSummarySchema),
  /** Only the board gets these two. */
  tenants: v.array(letterTenantSchema),
  history: v.array(letterEventSchema),
});
export type LetterDetail = v.InferOutput<typeof letterDetailSchema>;

export const letterResponseRequestSchema = v.object({
  id: v.optional(idField),
  text: createRequiredTextField(LIMITS.descriptionLength, 'Write your response.'),
});

export const letterEndpoints = defineEndpoints({
  /** Newest first. The board gets every letter, unless it asks for its own. */
  listLetters: {
    method: 'GET',
    url: '/communities/:communityId/letters',
    access: 'member',
    request: v.object({
      ...pageFields,
      isOwn: v.optional(queryBooleanField),
      needsMailing: v.optional(queryBooleanField),
      kind: v.optional(v.picklist(LETTER_KINDS)),
      matterId: v.optional(idField),
      mailingId: v.optional(idField),
      unitId: v.optional(idField),
    }),
    response: v.object({ ...createPageEntries(letterSummarySchema) }),
  },
  getLetter: {
    method: 'GET',
    url: '/communities/:communityId/letters/:letterId',
    access: 'member',
    response: letterDetailSchema,
  },
  downloadLetter: {
    method: 'GET',
    url: '/communities/:communityId/letters/:letterId/pdf',
    access: 'member',
    response: 'file',
  },
  downloadLetterPhoto: {
    method: 'GET',
    url: '/communities/:communityId/letters/:letterId/photos/:photoId',
    access: 'member',
    request: photoDownloadSchema,
    response: 'file',
  },
  downloadLetterAttachment: {
    method: 'GET',
    url: '/communities/:communityId/letters/:letterId/attachments/:attachmentId',
    access: 'member',
    response: 'file',
  },
  markLetterRead: {
    method: 'POST',
    url: '/communities/:communityId/letters/:letterId/read',
    access: 'member',
  },
  acknowledgeLetter: {
    method: 'POST',
    url: '/communities/:communityId/letters/:letterId/acknowledge',
    access: 'member',
  },
  createLetterResponse: {
    method: 'POST',
    url: '/communities/:communityId/letters/:letterId/responses',
    access: 'member',
    request: letterResponseRequestSchema,
    response: letterResponseSchema,
  },
  createLetterReply: {
    method: 'POST',
    url: '/communities/:communityId/letters/:letterId/replies',
    access: 'board',
    request: letterResponseRequestSchema,
    response: letterResponseSchema,
  },
  /** A tenant gets one copy of a letter, so a repeat sends nothing. */
  sendLetterCopy: {
    method: 'POST',
    url: '/communities/:communityId/letters/:letterId/copies',
    access: 'board',
    request: v.object({ residentId: idField }),
  },
});
