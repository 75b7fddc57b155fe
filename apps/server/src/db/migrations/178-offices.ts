import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table memberships
    add column office text not null default '',
    add column term_ends_on date,
    add check (role = 'board' or (office = '' and term_ends_on is null));
  call track_revisions('memberships', 'office, term_ends_on');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
