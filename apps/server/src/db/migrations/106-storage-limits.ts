import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- Null for a file that the server generated, and for an upload from before this migration.
  alter table files add column uploaded_by uuid references users on delete set null;
  create index on files (uploaded_by, created_at) where uploaded_by is not null;
  create index on files (community_id) include (size_bytes) where released_at is null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
