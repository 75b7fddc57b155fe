import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type notification_channel as enum ('push', 'email');

  create table device_tokens (
    id uuid primary key default gen_random_uuid(),
    token text not null unique,
    user_id uuid not null references users on delete cascade,
    session_id uuid not null references sessions on delete cascade
  );
  create index on device_tokens (user_id);
  create index on device_tokens (session_id);

  -- Keyed by address, so that an owner without an account can unsubscribe, and keeps that choice after joining.
  create table notification_preferences (
    community_id uuid not null references communities,
    subscriber_email text not null,
    kind text not null,
    channel notification_channel not null,
    is_enabled boolean not null,
    -- Set for a choice made in the app, which is deleted with the account.
    user_id uuid references users on delete cascade,
    primary key (community_id, subscriber_email, kind, channel)
  );
  create index on notification_preferences (user_id);

  create table dispatched_notifications (
    id uuid primary key,
    dispatched_at timestamptz not null
  );
  create index on dispatched_notifications (dispatched_at);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
