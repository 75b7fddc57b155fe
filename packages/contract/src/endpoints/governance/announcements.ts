import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  createNullableField,
  createRequiredTextField,
  idField,
} from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { UNREACHABLE_REASONS } from '../../rules/platform/notification-kinds';
import { attachmentIdsField, attachmentSchema } from '../platform/attachments';

const announcementFields = {
  title: createRequiredTextField(LIMITS.titleLength, 'Give it a title.'),
  text: createRequiredTextField(LIMITS.descriptionLength, 'Write your message.'),
  pinnedUntil: v.optional(createNullableField(calendarDateField), null),
  attachmentIds: attachmentIdsField,
  /** Puts a copy in To mail for each home that prefers paper, or that nothing else reaches. */
  isOnPaper: v.optional(v.boolean()),
};

export const announcementSchema = v.object({
  id: v.string(),
  title: v.string(),
  text: v.string(),
  /** The last day of the pin; null when there is none or it has ended. */
  pinnedUntil: v.nullable(v.string()),
  authorName: v.string(),
  createdAt: v.string(),
  editedAt: v.nullable(v.string()),
  revision: v.number(),
});
export type Announcement = v.InferOutput<typeof announcementSchema>;

const unreachedUnitSchema = v.object({
  id: v.string(),
  label: v.string(),
  ownerNames: v.array(v.string()),
  /** `failed` means that no service accepted a message to the unit. */
  reason: v.picklist([...UNREACHABLE_REASONS, 'failed']),
});
export type UnreachedUnit = v.InferOutput<typeof unreachedUnitSchema>;

const announcementDeliverySchema = v.object({
  /** Counts only what the mail service has accepted, as `deviceCount` does for the push service. */
  emailCount: v.number(),
  deviceCount: v.number(),
  sendingEmailCount: v.number(),
  sendingDeviceCount: v.number(),
  heldEmailCount: v.number(),
  failedEmailCount: v.number(),
  mailedCount: v.number(),
  toMailCount: v.number(),
  /** A unit counts as reached once its paper copy is mailed. */
  unreachedUnitCount: v.number(),
  /** The first few; `listUnreachedUnits` has them all. */
  unreachedUnits: v.array(unreachedUnitSchema),
});
export type AnnouncementDelivery = v.InferOutput<typeof announcementDeliverySchema>;

const announcementDetailSchema = v.object({
  ...announcementSchema.entries,
  attachments: v.array(attachmentSchema),
  isOnPaper: v.boolean(),
  /** Null for a resident, and until the worker has resolved the recipients. */
  delivery: v.nullable(announcementDeliverySchema),
});
export type AnnouncementDetail = v.InferOutput<typeof announcementDetailSchema>;

export const announcementEndpoints = defineEndpoints({
  createAnnouncement: {
    method: 'POST',
    url: '/communities/:communityId/announcements',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...announcementFields }),
    response: announcementSchema,
  },
  listAnnouncements: {
    method: 'GET',
    url: '/communities/:communityId/announcements',
    access: 'member',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(announcementSchema) }),
  },
  getAnnouncement: {
    method: 'GET',
    url: '/communities/:communityId/announcements/:announcementId',
    access: 'member',
    response: announcementDetailSchema,
  },
  downloadAnnouncementAttachment: {
    method: 'GET',
    url: '/communities/:communityId/announcements/:announcementId/attachments/:attachmentId',
    access: 'member',
    response: 'file',
  },
  updateAnnouncement: {
    method: 'PUT',
    url: '/communities/:communityId/announcements/:announcementId',
    access: 'board',
    request: v.object({ ...announcementFields, baseRevision: baseRevisionField }),
    response: announcementSchema,
  },
  deleteAnnouncement: {
    method: 'DELETE',
    url: '/communities/:communityId/announcements/:announcementId',
    access: 'board',
  },
  listUnreachedUnits: {
    method: 'GET',
    url: '/communities/:communityId/announcements/:announcementId/unreached-units',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(unreachedUnitSchema) }),
  },
});
