import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  createTextField,
  idField,
  instantField,
  personNameField,
} from '../../../fields';
import { createPageEntries, pageFields } from '../../../pagination';
import { MEETING_TYPES } from '../../../rules/governance/meetings';
import { quorumSchema } from '../../../rules/governance/quorum';
import { VOTE_WEIGHTINGS } from '../../../rules/governance/voting';
import { LIMITS } from '../../../rules/limits';
import { attachmentIdsField, attachmentSchema } from '../../platform/attachments';
import { electionSummarySchema } from '../elections/elections';
import { thresholdField, voteWeightingField } from '../voter-rolls';
import { agendaItemSchema } from './agenda-items';
import { motionSchema } from './motions';

export const meetingFields = {
  title: v.optional(createTextField(LIMITS.titleLength)),
  /** A new meeting defaults to `board`. */
  type: v.optional(v.picklist(MEETING_TYPES, 'Choose the kind of meeting.')),
  /** A calendar date means `DEFAULT_MEETING_TIME` in the community's time zone. */
  date: v.union([instantField, calendarDateField], 'Choose a date and time.'),
  location: v.optional(createTextField(LIMITS.titleLength), ''),
  /** An annual or special meeting needs it before its notice is sent or a vote opens. */
  quorumPercent: v.nullish(thresholdField),
  voteWeighting: v.optional(voteWeightingField),
  /** The files that go with the notice. */
  attachmentIds: attachmentIdsField,
};

export const minutesApprovalSchema = v.object({
  /** The day of the meeting that approved the minutes. */
  approvedOn: v.string(),
  /** True when they were withdrawn after that meeting. */
  isCorrectedSince: v.boolean(),
});
export type MinutesApproval = v.InferOutput<typeof minutesApprovalSchema>;

const meetingSummarySchema = v.object({
  id: v.string(),
  /** Empty unless the board has named the meeting. `formatMeetingTitle` supplies the default. */
  title: v.string(),
  type: v.picklist(MEETING_TYPES),
  date: v.string(),
  location: v.string(),
  status: v.picklist(['draft', 'published']),
  documentId: v.nullable(v.string()),
  /** True for a draft whose minutes were published and then withdrawn. */
  isWithdrawn: v.boolean(),
  approval: v.nullable(minutesApprovalSchema),
  revision: v.number(),
});
export type MeetingSummary = v.InferOutput<typeof meetingSummarySchema>;

const withdrawnMinutesSchema = v.object({
  versionNumber: v.number(),
  documentId: v.string(),
  publishedAt: v.string(),
  withdrawnAt: v.string(),
  withdrawnByName: v.string(),
  reason: v.string(),
});
export type WithdrawnMinutes = v.InferOutput<typeof withdrawnMinutesSchema>;

export const meetingSchema = v.object({
  ...meetingSummarySchema.entries,
  agendaItems: v.array(agendaItemSchema),
  agendaBuiltAt: v.string(),
  attendees: v.array(v.string()),
  motions: v.array(motionSchema),
  minutesText: v.string(),
  /** Increases with every save of `minutesText`. */
  minutesRevision: v.number(),
  /** Who saved `minutesText` last. Null before the first save, and once that account is deleted. */
  minutesEditorName: v.nullable(v.string()),
  /** The latest first. */
  withdrawnVersions: v.array(withdrawnMinutesSchema),
  attachments: v.array(attachmentSchema),
  /** The latest. It is outdated once the meeting's type, date or location differs from what it said. */
  notice: v.nullable(v.object({ sentAt: v.string(), isOutdated: v.boolean() })),
  quorumPercent: v.nullable(v.number()),
  voteWeighting: v.picklist(VOTE_WEIGHTINGS),
  /** Null, like `quorum`, until the notice of an owners' meeting is sent or one of its elections opens. */
  rollId: v.nullable(v.string()),
  quorum: v.nullable(quorumSchema),
  allowsProxies: v.boolean(),
  elections: v.array(electionSummarySchema),
});
export type Meeting = v.InferOutput<typeof meetingSchema>;

export const meetingEndpoints = defineEndpoints({
  listMeetings: {
    method: 'GET',
    url: '/communities/:communityId/meetings',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(meetingSummarySchema) }),
  },
  createMeeting: {
    method: 'POST',
    url: '/communities/:communityId/meetings',
    access: 'board',
    request: v.object({ ...meetingFields, id: v.optional(idField) }),
    response: meetingSchema,
  },
  getMeeting: {
    method: 'GET',
    url: '/communities/:communityId/meetings/:meetingId',
    access: 'board',
    response: meetingSchema,
  },
  updateMeeting: {
    method: 'PUT',
    url: '/communities/:communityId/meetings/:meetingId',
    access: 'board',
    request: v.object({ ...meetingFields, baseRevision: baseRevisionField }),
  },
  deleteMeeting: {
    method: 'DELETE',
    url: '/communities/:communityId/meetings/:meetingId',
    access: 'board',
  },
  downloadMeetingAttachment: {
    method: 'GET',
    url: '/communities/:communityId/meetings/:meetingId/attachments/:attachmentId',
    access: 'board',
    response: 'file',
  },
  /** For an owners' meeting that has begun without a quorum. It keeps the roll, the proxies and the ballots. */
  adjournMeeting: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/adjourn',
    access: 'board',
    request: v.object({ date: instantField, location: v.optional(createTextField(LIMITS.titleLength)) }),
  },
  setAttendance: {
    method: 'PUT',
    url: '/communities/:communityId/meetings/:meetingId/attendance',
    access: 'board',
    request: v.object({ name: personNameField, isPresent: v.boolean() }),
  },
});
