import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- That day's e-mails to members with an unverified address that were left out of used_count.
  alter table email_allowances
    add column unverified_member_count integer not null default 0 check (unverified_member_count >= 0);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
