import { keyBy, mapValues, snakeCase } from 'es-toolkit';
import { sql, type Insertable, type RawBuilder } from 'kysely';
import { mapInSlices } from '../concurrency/slices';
import type { Database } from './connection';
import type { DB } from './schema';

/**
 * Inserts any number of `rows`, in order, with one statement and one parameter.
 * Every row must have the keys of the first; an undefined value is stored as null, not as the column's default.
 */
export async function insertRows<Table extends keyof DB>(
  database: Database,
  table: Table,
  rows: Insertable<DB[Table]>[],
  onConflictClause: RawBuilder<unknown> = sql``,
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return;
  }
  const keysByColumn = keyBy(Object.keys(firstRow), snakeCase);
  const records = await mapInSlices(rows, (row: Record<string, unknown>) =>
    JSON.stringify(mapValues(keysByColumn, (key) => row[key])),
  );
  const recordsJson = `[${records.join()}]`;
  const columnList = sql.join(Object.keys(keysByColumn).map((column) => sql.id(column)));
  await sql`
    insert into ${sql.table(table)} (${columnList})
    select ${columnList} from json_populate_recordset(null::${sql.table(table)}, ${recordsJson})
    ${onConflictClause}
  `.execute(database);
}
