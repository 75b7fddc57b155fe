import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- Equals the contract's normalizeText. The ICU collation makes the result independent of the database's locale.
  create function normalize_text(content text) returns text language plpgsql immutable strict parallel safe as $$
    declare
      result text collate public.natural_order := content;
    begin
      result := regexp_replace(result, '[\\u00AD\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069\\uFEFF]', '', 'g');
      result := regexp_replace(result, '[‘’‚‛ʻʼ′´\`]', '''', 'g');
      result := regexp_replace(result, '[“”„‟″«»]', '"', 'g');
      result := regexp_replace(result, '[‐‑‒–—―−]', '-', 'g');
      result := lower(normalize(result, nfkd));
      result := regexp_replace(result, '[\\u0300-\\u036F]', '', 'g');
      result := replace(translate(result, 'øłđıς', 'oldiσ'), 'ß', 'ss');
      result := regexp_replace(result, '([0-9]),(?=[0-9]{3})', '\\1', 'g');
      return trim(regexp_replace(result, '\\s+', ' ', 'g'));
    end
  $$;

  alter table requests drop column search_vector, add column search_text text not null generated always as (
    normalize_text(title || ' ' || location || ' ' || description || ' ' || coalesce(assignee, ''))
  ) stored;
  alter table violations drop column search_vector,
    add column search_text text not null generated always as (normalize_text(category)) stored;
  drop function to_search_vector(uuid, text), to_search_vector(text);

  alter table documents add column search_text text not null generated always as (normalize_text(title)) stored;
  alter table users add column normalized_name text not null generated always as (normalize_text(name)) stored;
  alter table residents add column normalized_name text not null generated always as (normalize_text(name)) stored;
  alter table units
    add column normalized_label text not null generated always as (normalize_text(label)) stored,
    add column normalized_street_address text generated always as (normalize_text(street_address)) stored;
  create index on units (community_id, normalized_label);

  -- The author's name when the event was recorded. Null for a job.
  alter table audit_events add column author_name text, drop column lowercase_summary;
  alter table audit_events disable trigger audit_events_append_only;
  update audit_events set author_name = coalesce((select name from users where id = user_id), 'Former member')
    where user_id is not null;
  alter table audit_events enable trigger audit_events_append_only;
  alter table audit_events add column search_text text not null generated always as (
    normalize_text(summary || ' ' || coalesce(author_name, ''))
  ) stored;
  drop index audit_events_community_id_user_id_idx;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
