import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type resident_delivery_preference as enum ('electronic', 'paper');
  alter table residents
    add column delivery_preference resident_delivery_preference not null default 'electronic',
    add column delivery_preference_set_by uuid references users on delete set null,
    add column delivery_preference_set_at timestamptz;
  create index on residents (delivery_preference_set_by) where delivery_preference_set_by is not null;
  call track_more_revisions('residents', 'delivery_preference');

  alter table communities add column contact_email text;
  call track_more_revisions('communities', 'contact_email');

  alter table announcements
    add column is_on_paper boolean not null default false,
    -- Repeats its rows of attachments, so that a change to them is a revision.
    add column attachment_ids uuid[] not null default '{}';
  call track_more_revisions('announcements', 'is_on_paper, attachment_ids');
  alter table attachments
    add column announcement_id uuid,
    add foreign key (community_id, announcement_id) references announcements (community_id, id);
  create index on attachments (announcement_id, sequence_number) where announcement_id is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
