import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create index on ledger_entries (community_id) where kind = 'credit' and not is_opening_balance;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
