import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { containsText } from '../../db/expressions';

/** True when each word of `search` starts a word of the request. */
function hasWordPrefixes(search: string): RawBuilder<SqlBool> {
  return sql`search_vector @@ (
    select string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery from unnest(to_search_vector(${search}))
  )`;
}

/** Collects the matches first: as a filter on the sorted list, a search without any would read every request. */
export function matchesSearch(communityId: string, search: string): RawBuilder<SqlBool> {
  return sql`sequence_number = any(array(
    select sequence_number from requests where community_id = ${communityId} and ${hasWordPrefixes(search)}
    union all
    select unnest(array(select sequence_number from requests where ownership_id = ownerships.id))
    from units join ownerships on ownerships.unit_id = units.id
    where units.community_id = ${communityId} and ${containsText('units.label', search.replace(/^(unit\s+|#)/i, ''))}
  ))`;
}
