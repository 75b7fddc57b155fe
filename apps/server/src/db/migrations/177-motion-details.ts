import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table motions
    add column mover_name text not null default '',
    add column seconder_name text not null default '',
    add column yes_count integer check (yes_count >= 0),
    add column no_count integer check (no_count >= 0),
    add column abstain_count integer check (abstain_count >= 0),
    -- The earlier meeting whose minutes are approved if the motion passes.
    add column minutes_meeting_id uuid check (minutes_meeting_id <> meeting_id),
    add foreign key (community_id, minutes_meeting_id) references meetings (community_id, id)
      on delete set null (minutes_meeting_id);
  create index on motions (minutes_meeting_id) where minutes_meeting_id is not null;
  call track_more_revisions('motions', 'mover_name, seconder_name, yes_count, no_count, abstain_count');

  alter type agenda_item_kind add value 'previous_minutes' before 'treasurer_report';
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
