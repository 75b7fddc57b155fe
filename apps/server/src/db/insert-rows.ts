import { snakeCase } from 'es-toolkit';
import { sql, type Insertable } from 'kysely';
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
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) {
    return;
  }
  const columns = Object.keys(firstRow).map((key) => ({ key, name: snakeCase(key) }));
  const records = rows.map((row: Record<string, unknown>) =>
    Object.fromEntries(columns.map(({ key, name }) => [name, row[key]])),
  );
  const columnList = sql.join(columns.map(({ name }) => sql.id(name)));
  await sql`
    insert into ${sql.table(table)} (${columnList})
    select ${columnList} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})
  `.execute(database);
}
