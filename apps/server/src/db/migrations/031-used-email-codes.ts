import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- A deletion code stays until it expires, so that a repeated form post gets the result of the first.
  alter table email_codes
    add column is_used boolean not null default false,
    add check (not is_used or purpose = 'account_deletion');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
