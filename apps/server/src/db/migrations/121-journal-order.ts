import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- The journal's download reads whole entries in this order, one page at a time.
  create index on journal_entries (community_id, posted_on, sequence_number);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
