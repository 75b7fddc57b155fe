import * as v from 'valibot';

const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

const LIMIT_MESSAGE = `Use a limit from 1 to ${MAX_PAGE_SIZE}.`;

/** Spread into the `request` object of every list endpoint. */
export const pageFields = {
  cursor: v.optional(v.string()),
  limit: v.optional(
    v.pipe(
      v.union([v.number(), v.string()], LIMIT_MESSAGE),
      v.transform((limit) => Number(limit)),
      v.integer(LIMIT_MESSAGE),
      v.minValue(1, LIMIT_MESSAGE),
      v.maxValue(MAX_PAGE_SIZE, LIMIT_MESSAGE),
    ),
    DEFAULT_PAGE_SIZE,
  ),
};

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PageEntries<Item extends v.GenericSchema> {
  items: v.ArraySchema<Item, undefined>;
  nextCursor: v.GenericSchema<string | null>;
}

/** Spread into the `response` object of every list endpoint. */
export function createPageEntries<Item extends v.GenericSchema>(item: Item): PageEntries<Item> {
  return { items: v.array(item), nextCursor: v.nullable(v.string()) };
}
