import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type request_category as enum ('plumbing', 'landscaping', 'common_area', 'other');
  create type request_status as enum ('submitted', 'in_progress', 'resolved', 'closed');
  create type request_event as enum (
    'submit', 'start', 'resolve', 'reopen', 'confirm', 'withdraw', 'close_duplicate', 'expire'
  );

  -- Without its punctuation, "pool/gate" is two words instead of one file path.
  create function to_search_vector(content text) returns tsvector language sql immutable
    return to_tsvector('simple', regexp_replace(content, '[[:punct:]‘’“”]', ' ', 'g'));

  create table requests (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    -- Null for a common area.
    ownership_id uuid,
    title text not null,
    category request_category not null,
    location text not null,
    description text not null,
    status request_status not null,
    assignee text,
    search_vector tsvector not null generated always as (
      to_search_vector(title || ' ' || location || ' ' || description || ' ' || coalesce(assignee, ''))
    ) stored,
    closes_at timestamptz,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    unique (community_id, id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    check ((status = 'resolved') = (closes_at is not null))
  );
  create index on requests (community_id, sequence_number);
  create index on requests (community_id, sequence_number) include (status)
    where status in ('submitted', 'in_progress');
  create index on requests (community_id, sequence_number) where status = 'resolved';
  create index on requests (community_id, sequence_number) where status = 'closed';
  create index on requests (community_id, sequence_number) where assignee is not null;
  create index on requests (ownership_id, community_id, sequence_number);
  create index on requests (closes_at) where closes_at is not null;
  create index on requests (created_by);

  create table request_status_changes (
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    request_id uuid not null,
    event request_event not null,
    status request_status not null,
    reason text not null default '',
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    primary key (request_id, sequence_number),
    foreign key (community_id, request_id) references requests (community_id, id)
  );
  create index on request_status_changes (created_by);

  create table request_comments (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    request_id uuid not null,
    text text not null,
    is_from_board boolean not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, request_id) references requests (community_id, id)
  );
  create index on request_comments (request_id, sequence_number);
  create index on request_comments (created_by);

  create table request_photos (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    request_id uuid not null,
    file_id uuid not null,
    created_by uuid references users on delete set null,
    foreign key (community_id, request_id) references requests (community_id, id),
    foreign key (community_id, file_id) references files (community_id, id)
  );
  create index on request_photos (request_id, sequence_number);
  create index on request_photos (file_id);
  create index on request_photos (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
