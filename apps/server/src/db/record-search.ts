import { sql, type RawBuilder, type SqlBool } from 'kysely';

const RECENT_RECORD_COUNT = 1000;

interface RecordSearch {
  table: 'requests' | 'violations';
  communityId: string;
  /** A record matches when each word of `search` starts one of its words. */
  search: string;
  /** Selects the ids of the ownerships whose records all match. */
  matchingOwnershipIds: RawBuilder<string>;
  /** The other conditions of the list: access, filter and cursor. */
  isListed: RawBuilder<SqlBool>;
  limit: number;
}

/**
 * True for the newest `limit` listed records that match, or for all listed records when `search` is empty.
 * A common word fills the page from the recent records, and would be slow to find through the word index, which
 * returns every match unsorted. `coalesce` turns to that index only when the recent records leave the page short.
 */
export function isInSearchResults({
  table,
  communityId,
  search,
  matchingOwnershipIds,
  isListed,
  limit,
}: RecordSearch): RawBuilder<SqlBool> {
  if (search === '') {
    return isListed;
  }
  const records = sql.table(table);
  const newestFirst = sql`order by sequence_number desc`;
  const isMatch = sql`(
    search_vector @@ (select query from word_prefixes) or ownership_id = any(array(select * from ownership_ids))
  )`;
  // `offset 0` keeps PostgreSQL from answering `all_matches` with the index of the community's records.
  return sql`${records}.id = any(array(
    with word_prefixes as (
      select string_agg(quote_literal(lexeme) || ':*', ' & ')::tsquery as query
      from unnest(to_search_vector(${communityId}, ${search}))
    ), ownership_ids as (
      ${matchingOwnershipIds}
    ), recent_records as (
      select * from ${records} where ${isListed} ${newestFirst} limit ${sql.lit(RECENT_RECORD_COUNT)}
    ), recent_matches as (
      select id from recent_records where ${isMatch} ${newestFirst} limit ${limit}
    ), all_matches as (
      select * from ${records} where ${isMatch} offset 0
    )
    select unnest(coalesce(
      (select array_agg(id) from recent_matches having count(*) = ${limit}),
      array(select id from all_matches as ${records} where ${isListed} ${newestFirst} limit ${limit})
    ))
  ))`;
}
