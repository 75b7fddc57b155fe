import { formatCount, formatNames, MOTION_RESULTS, REQUEST_CATEGORIES } from '@hoa/contract';
import * as v from 'valibot';

/** The upload endpoints that the outbox calls, each with the user's word for its file. */
const ATTACHMENT_NOUNS = {
  uploadRequestPhoto: 'photo',
  uploadViolationPhoto: 'photo',
  uploadDocument: 'document',
};

const commonEntries = {
  /** Sent as the new record's `id` or the minutes' `draftId`, so that a repeated send creates nothing. */
  id: v.string(),
  communityId: v.string(),
  /** The request, application, violation, document or meeting that the item creates or belongs to. */
  recordId: v.string(),
  recordTitle: v.string(),
  queuedAt: v.string(),
  /** The server's answer, when it has refused the item. An edit outdates it: it stays shown, and the item is sent again. */
  rejection: v.optional(
    v.object({ code: v.string(), message: v.string(), isOutdated: v.optional(v.boolean()) }),
  ),
};

const recordChangeEntries = {
  ...commonEntries,
  /** The motion or agenda item. */
  targetId: v.string(),
  action: v.picklist(['create', 'update', 'delete']),
};

export const motionValuesSchema = v.object({
  text: v.string(),
  result: v.picklist(MOTION_RESULTS),
  moverName: v.string(),
  seconderName: v.string(),
  yesCount: v.nullable(v.number()),
  noCount: v.nullable(v.number()),
  abstainCount: v.nullable(v.number()),
  isConfidential: v.boolean(),
  minutesMeetingId: v.nullable(v.string()),
});

export const agendaItemValuesSchema = v.object({
  summary: v.string(),
  note: v.string(),
  isConfidential: v.boolean(),
});

export const outboxItemSchema = v.variant('type', [
  v.object({
    ...commonEntries,
    type: v.literal('request'),
    unitId: v.nullable(v.string()),
    category: v.picklist(REQUEST_CATEGORIES),
    location: v.string(),
    description: v.string(),
  }),
  v.object({
    ...commonEntries,
    type: v.literal('comment'),
    /** A comment from format version 1 lacks it. */
    recordType: v.optional(v.picklist(['request', 'application']), 'request'),
    text: v.string(),
  }),
  v.object({
    ...commonEntries,
    type: v.literal('attachment'),
    endpointName: v.picklist(['uploadRequestPhoto', 'uploadViolationPhoto', 'uploadDocument']),
    /** The endpoint's input, apart from `id` and `communityId`. */
    fields: v.record(v.string(), v.string()),
    /** Names the file in `outboxFiles`. */
    fileName: v.string(),
  }),
  v.object({
    ...commonEntries,
    type: v.literal('minutes'),
    text: v.string(),
    editNumber: v.number(),
    baseRevision: v.number(),
    /** The text at `baseRevision`. A draft from format version 1 lacks it. */
    baseText: v.optional(v.string()),
  }),
  // `baseValues` are what the editor showed when it opened. An update writes only the `values` that differ from them.
  v.object({
    ...recordChangeEntries,
    type: v.literal('motion'),
    baseValues: motionValuesSchema,
    values: motionValuesSchema,
  }),
  v.object({
    ...recordChangeEntries,
    type: v.literal('agendaItem'),
    baseValues: agendaItemValuesSchema,
    values: agendaItemValuesSchema,
  }),
  v.object({ ...commonEntries, type: v.literal('attendance'), name: v.string(), isPresent: v.boolean() }),
]);

export type OutboxItem = v.InferOutput<typeof outboxItemSchema>;
export type RequestItem = Extract<OutboxItem, { type: 'request' }>;
export type CommentItem = Extract<OutboxItem, { type: 'comment' }>;
export type AttachmentItem = Extract<OutboxItem, { type: 'attachment' }>;
export type MinutesDraft = Extract<OutboxItem, { type: 'minutes' }>;
export type RecordChange = Extract<OutboxItem, { type: 'motion' | 'agendaItem' }>;
export type MeetingChange = RecordChange | Extract<OutboxItem, { type: 'attendance' }>;

export function isMeetingChange(item: OutboxItem): item is MeetingChange {
  return item.type === 'motion' || item.type === 'agendaItem' || item.type === 'attendance';
}

export function isMeetingItem(item: OutboxItem): boolean {
  return item.type === 'minutes' || isMeetingChange(item);
}

/** Returns the id of the motion or agenda item that `change` applies to or, for attendance, of the meeting. */
export function getTargetId(change: MeetingChange): string {
  return change.type === 'attendance' ? change.recordId : change.targetId;
}

export function isAttachmentItem(item: OutboxItem): item is AttachmentItem {
  return item.type === 'attachment';
}

export function isUploadTo(
  item: OutboxItem,
  endpointName: AttachmentItem['endpointName'],
): item is AttachmentItem {
  return isAttachmentItem(item) && item.endpointName === endpointName;
}

export function isRejected(item: OutboxItem): boolean {
  return item.rejection !== undefined;
}

export function getItemNoun(item: OutboxItem): string {
  if (isMeetingChange(item)) {
    return 'meeting change';
  }
  return isAttachmentItem(item) ? ATTACHMENT_NOUNS[item.endpointName] : item.type;
}

/** Formats "meeting minutes, 1 request and 2 photos". */
export function describeItems(items: OutboxItem[]): string {
  const nouns = items.map(getItemNoun);
  const describeNoun = (noun: string): string =>
    noun === 'minutes'
      ? 'meeting minutes'
      : formatCount(nouns.filter((other) => other === noun).length, noun);
  return formatNames([...new Set(nouns)].map(describeNoun));
}

/** Returns `records`, followed by those of `newRecords` whose id is not among them. */
export function mergeById<Entry extends { id: string }>(records: Entry[], newRecords: Entry[]): Entry[] {
  return [...records, ...newRecords.filter(({ id }) => !records.some((record) => record.id === id))];
}
