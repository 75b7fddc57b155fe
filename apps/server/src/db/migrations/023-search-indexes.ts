import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- Each word starts with part of the community's id, so that a search does not read the index entries of others.
  create function to_search_vector(community_id uuid, content text) returns tsvector language sql immutable
    return array_to_tsvector(array(
      select left(community_id::text, 8) || left(lexeme, 100) from unnest(to_search_vector(content))
    ));

  alter table requests drop column search_vector, add column search_vector tsvector not null generated always as (
    to_search_vector(community_id, title || ' ' || location || ' ' || description || ' ' || coalesce(assignee, ''))
  ) stored;
  create index on requests using gin (search_vector) with (fastupdate = off);

  alter table violations add column search_vector tsvector not null generated always as (
    to_search_vector(community_id, category)
  ) stored;
  create index on violations using gin (search_vector) with (fastupdate = off);

  alter table audit_events add column lowercase_summary text not null generated always as (lower(summary)) stored;
  create index on audit_events (community_id, user_id);

  create index ledger_entries_payment_date_index on ledger_entries (ownership_id, posted_on)
    where kind = 'payment' and voided_at is null and reversed_cents < amount_cents;

  drop index agenda_items_created_by_idx;
  create index on agenda_items (created_by) where created_by is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
