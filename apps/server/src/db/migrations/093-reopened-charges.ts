import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- For a charge, the last day on which money that had paid it was taken away.
  alter table ledger_entries add column reopened_on date;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
