import type { Page } from '@hoa/contract';
import * as v from 'valibot';
import { ValidationError } from '../errors';

export const sequenceNumberKey = v.pipe(v.number(), v.safeInteger());

/** Returns the sort key that `createPage` encoded in `cursor`, or undefined for the first page. */
export function decodeCursor<Key>(
  keySchema: v.GenericSchema<unknown, Key>,
  cursor: string | undefined,
): Key | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  const json = Buffer.from(cursor, 'base64url').toString();
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), keySchema), json);
  if (!result.success) {
    throw new ValidationError({ cursor: 'This list is out of date. Refresh it.' });
  }
  return result.output;
}

/** Builds a page from `rows`, which the query must have fetched with `limit + 1`. */
export function createPage<Row>(rows: Row[], limit: number, getSortKey: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) {
    return { items, nextCursor: null };
  }
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') };
}
