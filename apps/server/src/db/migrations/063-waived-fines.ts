import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create index ledger_entries_waived_fine_index on ledger_entries (violation_id)
    where violation_id is not null and voided_at is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
