import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- True when the roster has residents from before resident_type, each of whom became an owner by default.
  alter table communities add column has_legacy_roster boolean not null default false;
  update communities set has_legacy_roster = true where id in (select community_id from residents);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
