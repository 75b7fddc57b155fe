import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table communities add column lifted_limits jsonb not null default '[]';
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
