import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type agenda_item_kind as enum ('request', 'event', 'violation', 'overdue_account', 'custom');
  create type motion_result as enum ('passed', 'failed', 'tabled');

  create table meetings (
    id uuid primary key,
    community_id uuid not null references communities,
    date timestamptz not null,
    location text not null,
    agenda_built_at timestamptz not null,
    attendees text[] not null default '{}',
    minutes_text text not null default '',
    minutes_revision bigint not null default 0,
    minutes_draft_id uuid,
    minutes_edit_number bigint not null default 0,
    minutes_edited_by uuid references users on delete set null,
    document_id uuid unique,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (community_id, id),
    foreign key (community_id, document_id) references documents (community_id, id)
  );
  create index on meetings (community_id, date, id);
  create index on meetings (minutes_edited_by);
  create index on meetings (created_by);

  create table agenda_items (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    meeting_id uuid not null,
    kind agenda_item_kind not null,
    ref_id uuid check ((ref_id is null) = (kind = 'custom')),
    ownership_id uuid check ((ownership_id is not null) = (kind = 'overdue_account')),
    summary text not null,
    detail text not null default '',
    note text not null default '',
    is_confidential boolean not null default false,
    is_always_confidential boolean not null default false check (is_confidential or not is_always_confidential),
    created_by uuid references users on delete set null,
    foreign key (community_id, meeting_id) references meetings (community_id, id) on delete cascade,
    foreign key (community_id, ownership_id) references ownerships (community_id, id)
  );
  create index on agenda_items (meeting_id);
  create index on agenda_items (created_by);

  create table motions (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    meeting_id uuid not null,
    text text not null,
    result motion_result not null,
    is_confidential boolean not null default false,
    created_by uuid references users on delete set null,
    foreign key (community_id, meeting_id) references meetings (community_id, id) on delete cascade
  );
  create index on motions (meeting_id);
  create index on motions (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
