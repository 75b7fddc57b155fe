import { camelCase, mapKeys, memoize } from 'es-toolkit';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { mapInSlices } from '../concurrency/slices';

const getCamelCaseName = memoize(camelCase);

/** Like `jsonArrayFrom`, for so many `rows` that parsing them at once would delay other requests. */
export function selectJsonLines(rows: Expression<unknown>): RawBuilder<string | null> {
  return sql`(select string_agg(to_json(line)::text, chr(10)) from ${rows} as line)`;
}

export function parseJsonLines<Row>(jsonLines: string | null): Promise<Row[]> {
  return mapInSlices(jsonLines?.split('\n') ?? [], (line) => {
    const row = JSON.parse(line) as Record<string, unknown>;
    return mapKeys(row, (_value, columnName) => getCamelCaseName(columnName)) as Row;
  });
}
