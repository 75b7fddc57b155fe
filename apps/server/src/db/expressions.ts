import type { CalendarDate, Instant, TimeOfDay } from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Use instead of `in`: it accepts an empty list, and its SQL text does not grow with the list. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  // PostgreSQL plans `any` with fewer than two values anew on every call, which the dashboards' budgets cannot afford.
  switch (values.length) {
    case 0:
      return sql`false`;
    case 1:
      return sql`${sql.ref(column)} = ${values[0]}`;
    default:
      return sql`${sql.ref(column)} = any(${values})`;
  }
}

/** Whether `source`, a table with its `where` clause, has a row. */
export function selectExists(source: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`exists (select from ${source})`;
}

/** node-postgres would send an array as a PostgreSQL array. */
export function toJsonb<Value>(value: Value): RawBuilder<Value> {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** Inside JSON, PostgreSQL writes a timestamp with an offset and the driver's parser does not run. */
export function selectJsonInstant(column: string): RawBuilder<Instant> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Whether `userId` created the enclosing query's row. */
export function selectIsCreatedBy(userId: string): RawBuilder<boolean> {
  return sql`created_by is not distinct from ${userId}`;
}

/** The date at `now` in the time zone of the joined `communities` row. */
export function selectCommunityDate(now: Instant): RawBuilder<CalendarDate> {
  return sql`(${now}::timestamptz at time zone communities.time_zone)::date`;
}

/** The time of day at `now` in the time zone of the joined `communities` row. */
export function selectCommunityTime(now: Instant): RawBuilder<TimeOfDay> {
  return sql`(${now}::timestamptz at time zone communities.time_zone)::time`;
}
