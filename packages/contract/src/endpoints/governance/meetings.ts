import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import {
  baseRevisionField,
  calendarDateField,
  counterField,
  createRequiredTextField,
  createTextField,
  idField,
  instantField,
  personNameField,
  previewHashField,
} from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { AGENDA_ITEM_KINDS, MEETING_TYPES, MOTION_RESULTS } from '../../rules/governance/meetings';
import { quorumSchema } from '../../rules/governance/quorum';
import { VOTE_WEIGHTINGS } from '../../rules/governance/voting';
import { LIMITS } from '../../rules/limits';
import { formatNumber } from '../../rules/text';
import { reasonField } from '../money/ledger';
import { attachmentIdsField, attachmentSchema } from '../platform/attachments';
import { electionResultSchema, electionSummarySchema } from './elections/elections';
import { thresholdField, voteWeightingField } from './voter-rolls';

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

export const agendaItemFields = {
  summary: createRequiredTextField(LIMITS.titleLength, 'Say what the item is about.'),
  note: v.optional(createTextField(LIMITS.descriptionLength)),
  isConfidential: v.optional(v.boolean()),
};

const VOTE_COUNT_MESSAGE = 'Enter a whole number.';

/** Null when the votes were not counted. */
const voteCountField = v.nullish(
  v.pipe(
    v.number(VOTE_COUNT_MESSAGE),
    v.integer(VOTE_COUNT_MESSAGE),
    v.minValue(0, VOTE_COUNT_MESSAGE),
    v.maxValue(LIMITS.unitCount, `Enter at most ${formatNumber(LIMITS.unitCount)}.`),
  ),
);

export const motionFields = {
  text: createRequiredTextField(LIMITS.descriptionLength, 'Write down what was moved.'),
  result: v.picklist(MOTION_RESULTS, 'Choose how the vote went.'),
  moverName: v.optional(createTextField(LIMITS.titleLength)),
  seconderName: v.optional(createTextField(LIMITS.titleLength)),
  yesCount: voteCountField,
  noCount: voteCountField,
  abstainCount: voteCountField,
  isConfidential: v.optional(v.boolean()),
};

/** Not trimmed: it is saved in mid-sentence, and the editor shows what was saved. */
const minutesTextField = v.pipe(
  v.string('Enter some text.'),
  v.maxLength(LIMITS.minutesLength, `Use at most ${formatNumber(LIMITS.minutesLength)} characters.`),
  v.check(
    (text) => v.is(createTextField(LIMITS.minutesLength), text),
    "This has a character that can't be saved.",
  ),
);

const agendaItemSchema = v.object({
  id: v.string(),
  kind: v.picklist(AGENDA_ITEM_KINDS),
  /** The id of the record that the item is about; for an overdue account, of its unit. Null for a custom item. */
  refId: v.nullable(v.string()),
  /** Set for an overdue account, which may be that of a former owner. */
  ownershipId: v.nullable(v.string()),
  summary: v.string(),
  /** The state of the record when the agenda was built, such as "Open 16 days". */
  detail: v.string(),
  note: v.string(),
  isConfidential: v.boolean(),
  isAlwaysConfidential: v.boolean(),
  revision: v.number(),
});
export type AgendaItem = v.InferOutput<typeof agendaItemSchema>;

const motionSchema = v.object({
  id: v.string(),
  text: v.string(),
  result: v.picklist(MOTION_RESULTS),
  moverName: v.string(),
  seconderName: v.string(),
  yesCount: v.nullable(v.number()),
  noCount: v.nullable(v.number()),
  abstainCount: v.nullable(v.number()),
  /** The earlier meeting whose minutes are approved if the motion passes. */
  minutesMeetingId: v.nullable(v.string()),
  isConfidential: v.boolean(),
  revision: v.number(),
});
export type Motion = v.InferOutput<typeof motionSchema>;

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

const meetingSchema = v.object({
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

/** Everything about a meeting that residents may read. */
const publicMinutesSchema = v.object({
  ...v.pick(meetingSchema, ['title', 'type', 'date', 'location', 'attendees', 'minutesText']).entries,
  approval: v.nullable(minutesApprovalSchema),
  agendaItems: v.array(v.pick(agendaItemSchema, ['id', 'summary', 'note'])),
  motions: v.array(v.omit(motionSchema, ['revision'])),
  /** One sentence that counts the confidential items and motions. Null when there are none. */
  confidentialSummary: v.nullable(v.string()),
  /** One sentence that says which version these minutes correct. Null for the first. */
  correctionNote: v.nullable(v.string()),
  /** Null for a meeting without a roll. */
  quorumSummary: v.nullable(v.string()),
  /** `result` is null while an election is open or being counted. */
  elections: v.array(
    v.object({ id: v.string(), title: v.string(), result: v.nullable(electionResultSchema) }),
  ),
});
export type PublicMinutes = v.InferOutput<typeof publicMinutesSchema>;

/** A line of the public minutes that names a person or unit from a confidential item or motion. */
const confidentialMentionSchema = v.object({
  section: v.picklist(['agenda', 'minutes', 'motions']),
  /** As the line spells them. */
  names: v.array(v.string()),
  excerpt: v.string(),
});
export type ConfidentialMention = v.InferOutput<typeof confidentialMentionSchema>;

const minutesPreviewSchema = v.object({
  ...publicMinutesSchema.entries,
  confidentialMentions: v.array(confidentialMentionSchema),
  /** The characters that the PDF shows as empty boxes. */
  unprintableCharacters: v.array(v.string()),
  previewHash: v.string(),
  pdfUrl: v.string(),
});
export type MinutesPreview = v.InferOutput<typeof minutesPreviewSchema>;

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
  refreshAgenda: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/refresh-agenda',
    access: 'board',
  },
  createAgendaItem: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/agenda-items',
    access: 'board',
    request: v.object({ ...agendaItemFields, id: v.optional(idField) }),
    response: agendaItemSchema,
  },
  /** `summary` can change on a custom item only. */
  updateAgendaItem: {
    method: 'PATCH',
    url: '/communities/:communityId/meetings/:meetingId/agenda-items/:agendaItemId',
    access: 'board',
    request: v.partial(v.object({ ...agendaItemFields, baseRevision: baseRevisionField })),
  },
  deleteAgendaItem: {
    method: 'DELETE',
    url: '/communities/:communityId/meetings/:meetingId/agenda-items/:agendaItemId',
    access: 'board',
  },
  createMotion: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/motions',
    access: 'board',
    request: v.object({ ...motionFields, id: v.optional(idField), minutesMeetingId: v.nullish(idField) }),
    response: motionSchema,
  },
  updateMotion: {
    method: 'PUT',
    url: '/communities/:communityId/meetings/:meetingId/motions/:motionId',
    access: 'board',
    request: v.object({ ...motionFields, baseRevision: baseRevisionField }),
  },
  deleteMotion: {
    method: 'DELETE',
    url: '/communities/:communityId/meetings/:meetingId/motions/:motionId',
    access: 'board',
  },
  setAttendance: {
    method: 'PUT',
    url: '/communities/:communityId/meetings/:meetingId/attendance',
    access: 'board',
    request: v.object({ name: personNameField, isPresent: v.boolean() }),
  },
  saveMinutes: {
    method: 'PUT',
    url: '/communities/:communityId/meetings/:meetingId/minutes',
    access: 'board',
    request: v.object({
      text: minutesTextField,
      /** The `minutesRevision` that `text` was edited from. */
      baseRevision: counterField,
      /** Client-generated. Saves of one draft never conflict with each other, so a lost response is harmless. */
      draftId: idField,
      /** Increases with every edit of the draft, so that a delayed save cannot replace a later one. */
      editNumber: counterField,
    }),
    response: v.pick(meetingSchema, ['minutesRevision']),
  },
  getMinutesPreview: {
    method: 'GET',
    url: '/communities/:communityId/meetings/:meetingId/preview',
    access: 'board',
    response: minutesPreviewSchema,
  },
  downloadMinutesPreview: {
    method: 'GET',
    url: '/communities/:communityId/meetings/:meetingId/preview/pdf',
    access: 'board',
    response: 'file',
  },
  /** With `previewHash`, publishing is refused if the public minutes differ from that preview. */
  publishMeeting: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/publish',
    access: 'board',
    request: v.object({ previewHash: previewHashField }),
    response: v.object({ documentId: v.string() }),
  },
  /** Makes the published document board-only, and the meeting a draft again. */
  withdrawMinutes: {
    method: 'POST',
    url: '/communities/:communityId/meetings/:meetingId/withdraw-minutes',
    access: 'board',
    request: v.object({
      reason: reasonField,
      /** The version to withdraw, so that a late request cannot withdraw its correction. */
      documentId: v.optional(idField),
    }),
    response: meetingSchema,
  },
});
