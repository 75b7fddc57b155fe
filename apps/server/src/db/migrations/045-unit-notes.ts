import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create table unit_notes (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    unit_id uuid not null,
    text text not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, unit_id) references units (community_id, id) on delete cascade
  );
  create index on unit_notes (community_id, unit_id, sequence_number);
  create index on unit_notes (created_by);
  call track_revisions('unit_notes', 'text');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
