import type { CalendarDate, Instant, TimeOfDay } from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** Use instead of `in`: it accepts an empty list, and its SQL text does not grow with the list. */
export function isAnyOf(column: string, values: readonly string[]): RawBuilder<SqlBool> {
  // PostgreSQL's reusable plan for `any` assumes ten values, so with fewer than two it would plan every call anew.
  switch (values.length) {
    case 0:
      return sql`false`;
    case 1:
      return sql`${sql.ref(column)} = ${values[0]}`;
    default:
      return sql`${sql.ref(column)} = any(${values})`;
  }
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

/** Selects the ids of the ownerships, open or closed, of the units whose label contains `search`. */
export function selectOwnershipIdsByUnitLabel(communityId: string, search: string): RawBuilder<string> {
  return sql`
    select ownerships.id from units join ownerships on ownerships.unit_id = units.id
    where units.community_id = ${communityId} and ${containsUnitLabel('units.label', search)}
  `;
}

/** The date at `now` in the time zone of the joined `communities` row. */
export function selectCommunityDate(now: Instant): RawBuilder<CalendarDate> {
  return sql`(${now}::timestamptz at time zone communities.time_zone)::date`;
}

/** The time of day at `now` in the time zone of the joined `communities` row. */
export function selectCommunityTime(now: Instant): RawBuilder<TimeOfDay> {
  return sql`(${now}::timestamptz at time zone communities.time_zone)::time`;
}
