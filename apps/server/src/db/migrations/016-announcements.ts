import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type unreachable_reason as enum ('no_address', 'unsubscribed');

  create table announcements (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    title text not null,
    text text not null,
    pinned_until date,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    edited_at timestamptz,
    unique (community_id, id)
  );
  create index on announcements (community_id, sequence_number);
  create index on announcements (community_id, sequence_number) where pinned_until is not null;
  create index on announcements (created_by);

  create table announcement_deliveries (
    announcement_id uuid primary key,
    community_id uuid not null,
    email_count integer not null,
    device_count integer not null,
    unreached_unit_count integer not null,
    foreign key (community_id, announcement_id) references announcements (community_id, id) on delete cascade
  );

  create table unreached_ownerships (
    community_id uuid not null,
    announcement_id uuid not null,
    ownership_id uuid not null,
    reason unreachable_reason not null,
    primary key (announcement_id, ownership_id),
    foreign key (community_id, announcement_id) references announcements (community_id, id) on delete cascade,
    foreign key (community_id, ownership_id) references ownerships (community_id, id)
  );
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
