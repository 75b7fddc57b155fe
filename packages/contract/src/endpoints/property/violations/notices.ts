import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { idField, previewHashField } from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { VIOLATION_STATUSES } from '../../../rules/property/violations';
import { photoDownloadSchema } from '../../platform/attachments';
import {
  letterDeliveryEntries,
  letterDetailSchema,
  letterPreviewSchema,
  letterResponseRequestSchema,
  letterResponseSchema,
  letterSummarySchema,
} from '../../platform/letters/letters';
import { mailingFields, mailingSummarySchema } from '../../platform/letters/mailings';

// A notice is the letter of kind `violation_notice` with the same id.

export const noticeSummarySchema = v.object({
  id: v.string(),
  number: v.number(),
  violationId: v.string(),
  violationStatus: v.picklist(VIOLATION_STATUSES),
  unitLabel: v.string(),
  category: v.string(),
  issuedOn: v.string(),
  issuedAt: v.string(),
  /** Includes the days by which a late delivery has extended it. */
  cureBy: v.string(),
  pdfUrl: v.string(),
  ...letterDeliveryEntries,
});
export type NoticeSummary = v.InferOutput<typeof noticeSummarySchema>;

/** A notice to one of the caller's own units. */
export const receivedNoticeSchema = v.object({
  ...noticeSummarySchema.entries,
  ...v.pick(letterSummarySchema, ['isUnread', 'isTenantCopy']).entries,
});
export type ReceivedNotice = v.InferOutput<typeof receivedNoticeSchema>;

const noticePreviewSchema = v.object({
  ...letterPreviewSchema.entries,
  category: v.string(),
  observedOn: v.string(),
  cureBy: v.string(),
  pdfUrl: v.string(),
});
export type NoticePreview = v.InferOutput<typeof noticePreviewSchema>;

const noticeSchema = v.object({
  ...letterDetailSchema.entries,
  ...receivedNoticeSchema.entries,
  authorName: v.string(),
  observedOn: v.string(),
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
    request: letterResponseRequestSchema,
    response: letterResponseSchema,
  },
  recordNoticeMailing: {
    method: 'POST',
    url: '/communities/:communityId/notices/:noticeId/mailings',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...mailingFields }),
    response: mailingSummarySchema,
  },
});
