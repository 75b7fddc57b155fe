import { formatCount, formatNames, REQUEST_CATEGORIES } from '@hoa/contract';
import * as v from 'valibot';

const commonEntries = {
  /** Sent as the record's `id`, so that a repeated send creates nothing. */
  id: v.string(),
  communityId: v.string(),
  /** Equals `id` for an item of the type `request`. */
  requestId: v.string(),
  requestTitle: v.string(),
  queuedAt: v.string(),
  /** The server's reason, when it has rejected the item. */
  rejectionMessage: v.optional(v.string()),
};

export const outboxItemSchema = v.variant('type', [
  v.object({
    ...commonEntries,
    type: v.literal('request'),
    unitId: v.nullable(v.string()),
    category: v.picklist(REQUEST_CATEGORIES),
    location: v.string(),
    description: v.string(),
  }),
  v.object({ ...commonEntries, type: v.literal('photo'), fileName: v.string() }),
  v.object({ ...commonEntries, type: v.literal('comment'), text: v.string() }),
]);

export type OutboxItem = v.InferOutput<typeof outboxItemSchema>;
export type RequestItem = Extract<OutboxItem, { type: 'request' }>;
export type PhotoItem = Extract<OutboxItem, { type: 'photo' }>;

export function isRejected(item: OutboxItem): boolean {
  return item.rejectionMessage !== undefined;
}

/** Returns the oldest item that is not rejected and does not belong to a rejected request. */
export function findNextItem(items: OutboxItem[]): OutboxItem | undefined {
  const rejectedIds = items.filter(isRejected).map((item) => item.id);
  return items.find((item) => !rejectedIds.includes(item.id) && !rejectedIds.includes(item.requestId));
}

/** Formats "1 request and 2 photos". */
export function describeItems(items: OutboxItem[]): string {
  const types = [...new Set(items.map((item) => item.type))];
  return formatNames(
    types.map((type) => formatCount(items.filter((item) => item.type === type).length, type)),
  );
}
