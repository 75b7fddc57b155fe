import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- One row per bulk charge or bulk change of dues, so that a repeated request is recognized.
  create table bulk_operations (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    unit_count integer not null,
    created_by uuid references users on delete set null
  );
  create index on bulk_operations (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
