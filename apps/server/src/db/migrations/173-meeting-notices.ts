import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter type daily_report_item_kind add value 'meeting';

  -- A meeting's latest notice, with the type, date and location that it announced.
  create table meeting_notices (
    meeting_id uuid primary key,
    community_id uuid not null,
    type meeting_type not null,
    date timestamptz not null,
    location text not null,
    content_hash text not null,
    unit_count integer not null,
    sent_at timestamptz not null,
    foreign key (community_id, meeting_id) references meetings (community_id, id) on delete cascade
  );

  -- Repeats its rows of attachments, so that a change to them is a revision.
  alter table meetings add column attachment_ids uuid[] not null default '{}';
  call track_more_revisions('meetings', 'attachment_ids');
  alter table attachments add column meeting_id uuid,
    add foreign key (community_id, meeting_id) references meetings (community_id, id);
  create index on attachments (meeting_id, sequence_number) where meeting_id is not null;

  -- The event of a deleted meeting stays, as canceled.
  alter table events
    add column meeting_id uuid unique,
    add column is_owner_only boolean not null default false,
    add foreign key (community_id, meeting_id) references meetings (community_id, id) on delete set null (meeting_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
