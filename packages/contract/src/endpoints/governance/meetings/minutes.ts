import * as v from 'valibot';
import { defineEndpoints } from '../../../endpoint';
import { counterField, createTextField, idField, previewHashField } from '../../../fields';
import { LIMITS } from '../../../rules/limits';
import { formatNumber } from '../../../rules/text';
import { reasonField } from '../../money/ledger';
import { electionResultSchema } from '../elections/elections';
import { agendaItemSchema } from './agenda-items';
import { meetingSchema, minutesApprovalSchema } from './meetings';
import { motionSchema } from './motions';

/** Not trimmed: it is saved in mid-sentence, and the editor shows what was saved. */
const minutesTextField = v.pipe(
  v.string('Enter some text.'),
  v.maxLength(LIMITS.minutesLength, `Use at most ${formatNumber(LIMITS.minutesLength)} characters.`),
  v.check(
    (text) => v.is(createTextField(LIMITS.minutesLength), text),
    "This has a character that can't be saved.",
  ),
);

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

export const minutesEndpoints = defineEndpoints({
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
