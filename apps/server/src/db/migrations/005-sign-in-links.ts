import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- An address has one valid link: a new request replaces the previous one.
  create table sign_in_links (
    email text primary key check (email = lower(email)),
    token_hash text not null unique,
    code_hash text not null,
    wrong_code_count integer not null,
    expires_at timestamptz not null
  );

  -- Until this time, the session may set a password without the current one.
  alter table sessions add column password_reset_expires_at timestamptz;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
