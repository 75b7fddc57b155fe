import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type resident_type as enum ('owner', 'tenant');
  alter table residents add column resident_type resident_type not null default 'owner';
  call track_revisions('residents', 'name, email, phone, mailing_address, resident_type');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
