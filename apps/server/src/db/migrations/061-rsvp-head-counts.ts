import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- The member and their guests.
  alter table rsvps add column head_count integer not null default 1;
  update rsvps set head_count = 0 where answer = 'no';
  alter table rsvps add check (case answer when 'yes' then head_count > 0 else head_count = 0 end);

  drop index rsvps_event_id_idx;
  create index on rsvps (event_id) include (head_count) where answer = 'yes';
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
