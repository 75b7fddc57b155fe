import { listSearchWords } from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** True when `normalizedColumn`, which holds a result of `normalize_text`, contains every word of `search`. */
export function matchesSearch(normalizedColumn: string, search: string): RawBuilder<SqlBool> {
  const patterns = listSearchWords(search).map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return patterns.length === 0 ? sql`true` : sql`${sql.ref(normalizedColumn)} like all(${patterns})`;
}

/** Like `matchesSearch`, but ignores the `Unit ` or `#` that users type before a label. */
export function matchesUnitLabel(normalizedColumn: string, search: string): RawBuilder<SqlBool> {
  return matchesSearch(normalizedColumn, search.replace(/^(unit\s+|#)/i, ''));
}

/** True when `search` matches the unit's label or a resident's name of the ownership in `ownershipIdColumn`. */
export function matchesOwnership(
  ownershipIdColumn: string,
  communityId: string,
  search: string,
): RawBuilder<SqlBool> {
  return sql`${sql.ref(ownershipIdColumn)} in (
    select ownerships.id from units join ownerships on ownerships.unit_id = units.id
    where units.community_id = ${communityId} and ${matchesUnitLabel('units.normalizedLabel', search)}
    union all
    select ownership_id from residents
    where residents.community_id = ${communityId} and ${matchesSearch('residents.normalizedName', search)}
  )`;
}
