import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { containsUnitLabel } from '../../db/expressions';

/** True when each word of `search` starts a word of the request. */
function hasWordPrefixes(search: string): RawBuilder<SqlBool> {
  return sql`search_vector @@ (
    select string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery from unnest(to_search_vector(${search}))
  )`;
}

export function matchesSearch(communityId: string, search: string): RawBuilder<SqlBool> {
  return sql`(${hasWordPrefixes(search)} or ownership_id = any(array(
    select ownerships.id from units join ownerships on ownerships.unit_id = units.id
    where units.community_id = ${communityId} and ${containsUnitLabel('units.label', search)}
  )))`;
}
