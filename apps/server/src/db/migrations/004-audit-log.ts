import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type audit_category as enum ('money', 'members', 'settings', 'notices', 'documents');

  create table audit_events (
    id bigint generated always as identity primary key,
    community_id uuid not null references communities,
    -- Null for a job. It has no foreign key, so that deleting an account changes no event.
    user_id uuid,
    category audit_category not null,
    summary text not null,
    created_at timestamptz not null
  );
  create index on audit_events (community_id, created_at, id);
  create index on audit_events (community_id, category, created_at, id);

  create function reject_audit_event_change() returns trigger language plpgsql as $$
    begin
      raise exception 'audit_events is append-only: operation=%', tg_op;
    end
  $$;
  create trigger audit_events_append_only before update or delete on audit_events
    for each statement execute function reject_audit_event_change();
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
