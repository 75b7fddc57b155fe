import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { previewHashField, queryBooleanField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { letterPreviewSchema } from '../platform/letters/letters';

/** `isOnPaper` mails the notice of a board meeting to the units that need paper, and any other to every unit. */
const noticeOptionFields = { isOnPaper: v.optional(queryBooleanField, false) };

/** How and when one letter reached its unit. */
const noticeDeliverySchema = v.object({
  /** The letter's id. */
  id: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  isReached: v.boolean(),
  isReplaced: v.boolean(),
  /** Such as "E-mailed Mar 1, 2027, 9:00 AM". */
  steps: v.array(v.string()),
});
export type MeetingNoticeDelivery = v.InferOutput<typeof noticeDeliverySchema>;

export const meetingNoticeEndpoints = defineEndpoints({
  previewMeetingNotice: {
    method: 'GET',
    url: '/communities/:communityId/meetings/:meetingId/notice/preview',
    access: 'board',
    request: v.object(noticeOptionFields),
    response: letterPreviewSchema,
  },
  downloadMeetingNoticePreview: {
    method: 'GET',
    url: '/communities/:communityId/meetings/:meetingId/notice/preview/pdf',
    access: 'board',
    request: v.object(noticeOptionFields),
    response: 'file',
  },
  /** Also freezes the roll, opens the meeting's draft elections and adds its event. An unchanged notice is sent once. */
  sendMeetingNotice: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/notice',
    access: 'board',
    request: v.object({ ...noticeOptionFields, previewHash: previewHashField }),
    response: v.object({ isNew: v.boolean() }),
  },
  getProofOfNotice: {
    method: 'GET',
    url: '/communities/:communityId/meetings/:meetingId/notice/proof',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({
      ...createPageEntries(noticeDeliverySchema),
      /** These three describe the latest notice. */
      unitCount: v.number(),
      reachedCount: v.number(),
      toMailCount: v.number(),
    }),
  },
  downloadProofOfNotice: {
    method: 'GET',
    url: '/communities/:communityId/meetings/:meetingId/notice/proof/pdf',
    access: 'board',
    response: 'file',
  },
});
