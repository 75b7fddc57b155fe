import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  calendarDateField,
  createRequiredTextField,
  createTextField,
  idField,
  previewHashField,
} from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { LIMITS } from '../../../rules/limits';
import { letterSectionSchema } from '../../../rules/platform/letters';
import { DELIVERY_STATUSES } from '../../../rules/platform/notification-kinds';
import { MAILING_METHODS, VIOLATION_STATUSES } from '../../../rules/property/violations';
import { photoDownloadSchema, photoSchema } from '../../platform/attachments';

export const noticeSummarySchema = v.object({
  id: v.string(),
  number: v.number(),
  violationId: v.string(),
  violationStatus: v.picklist(VIOLATION_STATUSES),
  unitLabel: v.string(),
  category: v.string(),
  issuedOn: v.string(),
  issuedAt: v.string(),
  cureBy: v.string(),
  pdfUrl: v.string(),
  acknowledgedAt: v.nullable(v.string()),
  /** The notice has reached nobody: not by e-mail, in the app or by mail. */
  needsMailing: v.boolean(),
});
export type NoticeSummary = v.InferOutput<typeof noticeSummarySchema>;

/** A notice to one of the caller's own units. */
export const receivedNoticeSchema = v.object({
  ...noticeSummarySchema.entries,
  isUnread: v.boolean(),
  /** True when the caller rents the unit. They get the letter, and nothing about its owners. */
  isTenantCopy: v.optional(v.boolean(), false),
});
export type ReceivedNotice = v.InferOutput<typeof receivedNoticeSchema>;

const noticeRecipientSchema = v.object({
  name: v.string(),
  isOnApp: v.boolean(),
  hasEmail: v.boolean(),
  /** Absent in a preview, and whenever no delivery by e-mail is recorded. */
  emailStatus: v.optional(v.picklist(DELIVERY_STATUSES)),
});

const noticeContentSchema = v.object({
  category: v.string(),
  observedOn: v.string(),
  cureBy: v.string(),
  recipients: v.array(noticeRecipientSchema),
  mailingAddress: v.nullable(v.string()),
  sections: v.array(letterSectionSchema),
});
export type NoticeContent = v.InferOutput<typeof noticeContentSchema>;

const noticePreviewSchema = v.object({
  ...noticeContentSchema.entries,
  unitLabel: v.string(),
  photos: v.array(photoSchema),
  pdfUrl: v.string(),
  /** The characters that the PDF shows as empty boxes. */
  unprintableCharacters: v.array(v.string()),
  previewHash: v.string(),
});
export type NoticePreview = v.InferOutput<typeof noticePreviewSchema>;

export const noticeResponseSchema = v.object({
  id: v.string(),
  text: v.string(),
  authorName: v.string(),
  createdAt: v.string(),
});
export type LetterResponse = v.InferOutput<typeof noticeResponseSchema>;

const noticeMailingSchema = v.object({
  id: v.string(),
  mailedOn: v.string(),
  method: v.picklist(MAILING_METHODS),
  trackingNumber: v.string(),
});
export type LetterMailing = v.InferOutput<typeof noticeMailingSchema>;

const noticeTenantSchema = v.object({
  residentId: v.string(),
  name: v.string(),
  isOnApp: v.boolean(),
  hasEmail: v.boolean(),
  /** When the board sent this tenant a copy. */
  copiedAt: v.nullable(v.string()),
  emailStatus: v.optional(v.picklist(DELIVERY_STATUSES)),
});
export type NoticeTenant = v.InferOutput<typeof noticeTenantSchema>;

const noticeSchema = v.object({
  ...receivedNoticeSchema.entries,
  ...v.omit(noticePreviewSchema, ['previewHash', 'unprintableCharacters']).entries,
  /** False for a tenant, and for a board member who reads a notice to someone else. */
  isRecipient: v.boolean(),
  authorName: v.string(),
  responses: v.array(noticeResponseSchema),
  mailings: v.array(noticeMailingSchema),
  /** The unit's current tenants. Only the board gets them. */
  tenants: v.optional(v.array(noticeTenantSchema), []),
});
export type Notice = v.InferOutput<typeof noticeSchema>;

export const noticeEndpoints = defineEndpoints({
  getNoticePreview: {
    method: 'GET',
    url: '/communities/:communityId/violations/:violationId/notice-preview',
    access: 'board',
    response: noticePreviewSchema,
  },
  downloadNoticePreview: {
    method: 'GET',
    url: '/communities/:communityId/violations/:violationId/notice-preview/pdf',
    access: 'board',
    response: 'file',
  },
  issueNotice: {
    method: 'POST',
    url: '/communities/:communityId/violations/:violationId/notices',
    access: 'board',
    request: v.object({ id: v.optional(idField), previewHash: previewHashField }),
    response: noticeSummarySchema,
  },
  listNotices: {
    method: 'GET',
    url: '/communities/:communityId/notices',
    access: 'member',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(receivedNoticeSchema) }),
  },
  getNotice: {
    method: 'GET',
    url: '/communities/:communityId/notices/:noticeId',
    access: 'member',
    response: noticeSchema,
  },
  downloadNotice: {
    method: 'GET',
    url: '/communities/:communityId/notices/:noticeId/pdf',
    access: 'member',
    response: 'file',
  },
  downloadNoticePhoto: {
    method: 'GET',
    url: '/communities/:communityId/notices/:noticeId/photos/:photoId',
    access: 'member',
    request: photoDownloadSchema,
    response: 'file',
  },
  markNoticeRead: {
    method: 'POST',
    url: '/communities/:communityId/notices/:noticeId/read',
    access: 'member',
  },
  acknowledgeNotice: {
    method: 'POST',
    url: '/communities/:communityId/notices/:noticeId/acknowledge',
    access: 'member',
    response: noticeSummarySchema,
  },
  createNoticeResponse: {
    method: 'POST',
    url: '/communities/:communityId/notices/:noticeId/responses',
    access: 'member',
    request: v.object({
      id: v.optional(idField),
      text: createRequiredTextField(LIMITS.descriptionLength, 'Write your response.'),
    }),
    response: noticeResponseSchema,
  },
  /** A tenant gets one copy of a notice, so a repeat sends nothing. */
  sendNoticeCopy: {
    method: 'POST',
    url: '/communities/:communityId/notices/:noticeId/copies',
    access: 'board',
    request: v.object({ residentId: idField }),
  },
  recordNoticeMailing: {
    method: 'POST',
    url: '/communities/:communityId/notices/:noticeId/mailings',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      mailedOn: calendarDateField,
      method: v.picklist(MAILING_METHODS, 'Choose how it was sent.'),
      trackingNumber: v.optional(createTextField(LIMITS.titleLength), ''),
    }),
    response: noticeMailingSchema,
  },
});
