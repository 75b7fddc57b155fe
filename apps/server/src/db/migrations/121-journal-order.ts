import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- The journal's download reads whole entries in this order, one page at a time.
  -- The condition is always true. It hides the index from each line's foreign key check, which would scan a whole day.
  create index on journal_entries (community_id, posted_on, sequence_number) where sequence_number > 0;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
