import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- A full year of the dues that the adoption set. Null when it left the dues as they were.
  alter table budget_adoptions add column billed_dues_cents bigint check (billed_dues_cents >= 0);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
