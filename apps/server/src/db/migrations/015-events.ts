import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type rsvp_answer as enum ('yes', 'no');

  create table events (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    title text not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null check (ends_at > starts_at),
    location text not null,
    description text not null,
    capacity integer check (capacity > 0),
    published boolean not null,
    canceled_at timestamptz check (canceled_at is null or published),
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (community_id, id)
  );
  create index on events (community_id, ends_at, id);
  create index on events (created_by);

  create table rsvps (
    community_id uuid not null,
    event_id uuid not null,
    user_id uuid not null,
    answer rsvp_answer not null,
    primary key (event_id, user_id),
    foreign key (community_id, event_id) references events (community_id, id) on delete cascade,
    foreign key (user_id, community_id) references memberships (user_id, community_id) on delete cascade
  );
  create index on rsvps (event_id) where answer = 'yes';
  create index on rsvps (user_id, community_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
