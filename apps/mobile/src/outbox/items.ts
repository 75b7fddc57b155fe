import { formatCount, formatNames, REQUEST_CATEGORIES } from '@hoa/contract';
import * as v from 'valibot';

const commonEntries = {
  /** Sent as the record's `id`, so that a repeated send creates nothing. */
  id: v.string(),
  communityId: v.string(),
  queuedAt: v.string(),
  /** The server's reason, when it has rejected the item. */
  rejectionMessage: v.optional(v.string()),
};

const requestEntries = {
  ...commonEntries,
  /** Equals `id` for an item of the type `request`. */
  requestId: v.string(),
  requestTitle: v.string(),
};

export const outboxItemSchema = v.variant('type', [
  v.object({
    ...requestEntries,
    type: v.literal('request'),
    unitId: v.nullable(v.string()),
    category: v.picklist(REQUEST_CATEGORIES),
    location: v.string(),
    description: v.string(),
  }),
  v.object({ ...requestEntries, type: v.literal('photo'), fileName: v.string() }),
  v.object({ ...requestEntries, type: v.literal('comment'), text: v.string() }),
  v.object({
    ...commonEntries,
    type: v.literal('violation_photo'),
    violationId: v.string(),
    violationTitle: v.string(),
    fileName: v.string(),
  }),
]);

export type OutboxItem = v.InferOutput<typeof outboxItemSchema>;
export type ItemOfType<Type extends OutboxItem['type']> = Extract<OutboxItem, { type: Type }>;
export type RequestItem = ItemOfType<'request'>;
export type PhotoItem = ItemOfType<'photo' | 'violation_photo'>;

/** The request or violation that an item belongs to. */
export interface ParentRecord {
  id: string;
  title: string;
}

export function getParentRecord(item: OutboxItem): ParentRecord {
  return item.type === 'violation_photo'
    ? { id: item.violationId, title: item.violationTitle }
    : { id: item.requestId, title: item.requestTitle };
}

export function isPhotoItem(item: OutboxItem): item is PhotoItem {
  return 'fileName' in item;
}

export function isRejected(item: OutboxItem): boolean {
  return item.rejectionMessage !== undefined;
}

/** Returns the oldest item that is not rejected and does not belong to a rejected request. */
export function findNextItem(items: OutboxItem[]): OutboxItem | undefined {
  const rejectedIds = new Set(items.filter(isRejected).map((item) => item.id));
  return items.find((item) => !rejectedIds.has(item.id) && !rejectedIds.has(getParentRecord(item).id));
}

export function getItemNoun(item: OutboxItem): 'request' | 'photo' | 'comment' {
  return isPhotoItem(item) ? 'photo' : item.type;
}

/** Formats "1 request and 2 photos". */
export function describeItems(items: OutboxItem[]): string {
  const nouns = items.map(getItemNoun);
  return formatNames(
    [...new Set(nouns)].map((noun) => formatCount(nouns.filter((other) => other === noun).length, noun)),
  );
}
