import { createTextField, LIMITS, type Page, type PageRequest } from '@hoa/contract';
import { sql, type Expression } from 'kysely';
import * as v from 'valibot';
import { ValidationError } from '../errors';
import type { Database } from './connection';

export const sequenceNumberKey = v.pipe(v.number(), v.safeInteger());
export const textKey = createTextField(LIMITS.titleLength);

interface SortOrder<Column extends string> {
  direction: 'asc' | 'desc';
  /** Selected columns that are unique together, each with the schema of its value in a cursor. */
  columns: Record<Column, v.GenericSchema>;
}

export const DESCENDING_SEQUENCE: SortOrder<'sequenceNumber'> = {
  direction: 'desc',
  columns: { sequenceNumber: sequenceNumberKey },
};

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

/** Returns the page of `query` that follows `cursor` in `sortOrder`. */
export async function listPage<Row, Column extends keyof Row & string>(
  database: Database,
  query: Expression<Row>,
  { cursor, limit }: PageRequest,
  sortOrder: SortOrder<Column>,
): Promise<Page<Row>> {
  const columns = Object.keys(sortOrder.columns) as Column[];
  const references = columns.map((column) => sql.ref(column));
  const [operator, direction] = sortOrder.direction === 'asc' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];
  const lastKey = decodeCursor(v.strictTuple(Object.values<v.GenericSchema>(sortOrder.columns)), cursor);
  const { rows } = await sql<Row>`
    select * from ${query} as records
    where ${lastKey ? sql`(${sql.join(references)}) ${operator} (${sql.join(lastKey)})` : sql`true`}
    order by ${sql.join(references.map((reference) => sql`${reference} ${direction}`))}
    limit ${limit + 1}
  `.execute(database);
  return createPage(rows, limit, (row) => columns.map((column) => row[column]));
}
