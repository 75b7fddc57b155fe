import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type document_category as enum ('bylaws', 'minutes', 'financial', 'other');
  create type document_visibility as enum ('all', 'board');

  create table documents (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    file_id uuid not null unique,
    title text not null,
    category document_category not null,
    visibility document_visibility not null,
    is_read_only boolean not null default false,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (community_id, id),
    foreign key (community_id, file_id) references files (community_id, id)
  );
  create index on documents (community_id, created_at, sequence_number);
  create index on documents (community_id, category, created_at, sequence_number) include (visibility);
  create index on documents (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
