import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- Like track_revisions, but keeps the columns that the table already tracks.
  create procedure track_more_revisions(table_name regclass, column_list text) language plpgsql as $$
    declare
      tracked_list text := (
        select string_agg(attname, ', ') from pg_trigger
        join pg_attribute on attrelid = tgrelid and attnum = any(tgattr)
        where tgrelid = table_name and tgname = 'increment_revision'
      );
    begin
      call track_revisions(table_name, tracked_list || ', ' || column_list);
    end
  $$;

  create type association_type as enum ('hoa', 'condominium');
  alter table communities
    add column state_code text check (state_code ~ '^[A-Z]{2}$'),
    add column association_type association_type;
  call track_more_revisions('communities', 'state_code, association_type');

  alter table units add column assessment_share numeric check (assessment_share >= 0);
  call track_more_revisions('units', 'assessment_share');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
