import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    email text not null unique check (email = lower(email)),
    password_hash text,
    email_verified_at timestamptz,
    created_at timestamptz not null
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    created_at timestamptz not null
  );
  create index on sessions (user_id);

  create table refresh_tokens (
    token_hash text primary key,
    session_id uuid not null references sessions on delete cascade,
    expires_at timestamptz not null,
    rotated_at timestamptz
  );
  create index on refresh_tokens (session_id);
  create index on refresh_tokens (expires_at);

  create table rate_limits (
    key_hash text primary key,
    attempt_count integer not null,
    expires_at timestamptz not null
  );
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
