import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- For a letter without a stored PDF: how it named its sender and unit when it was issued.
  alter table letters add column printed_parties jsonb;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
