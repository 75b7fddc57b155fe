import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- Null for a letter that prints a pay link. Its PDF is rendered from the row whenever it is needed.
  alter table letters alter column file_id drop not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
