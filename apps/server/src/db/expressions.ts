import type { CalendarDate, Instant } from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Use instead of `in`: it accepts an empty list, and one SQL text serves every list length. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** Matches `text` anywhere in `column`, ignoring case. `%` and `_` have no special meaning. */
export function containsText(column: string, text: string): RawBuilder<SqlBool> {
  // Without the subquery, a prepared statement would convert `text` again for each row.
  return sql`strpos(lower(${sql.ref(column)} collate "default"), (select lower(${text}))) > 0`;
}

/** Like `containsText`, but ignores the `Unit ` or `#` that users type before a label. */
export function containsUnitLabel(column: string, search: string): RawBuilder<SqlBool> {
  return containsText(column, search.replace(/^(unit\s+|#)/i, ''));
}

/** The date at `now` in the time zone of the joined `communities` row. */
export function selectCommunityDate(now: Instant): RawBuilder<CalendarDate> {
  return sql`(${now}::timestamptz at time zone communities.time_zone)::date`;
}
