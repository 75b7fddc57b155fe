import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter type delivery_status add value 'held';

  -- The id of the user who created the community. It has no foreign key, so that it outlives their account.
  alter table communities add column founder_id uuid not null default gen_random_uuid();
  create index on communities (founder_id);
  update communities set founder_id = created_by where created_by is not null;

  -- The e-mails to non-members that the communities of a founder have sent in the day that ends at renews_at.
  create table email_allowances (
    founder_id uuid primary key,
    used_count integer not null check (used_count >= 0),
    renews_at timestamptz not null
  );

  create table email_limit_exemptions (
    community_id uuid primary key references communities
  );
  insert into email_limit_exemptions select community_id from payment_accounts where status = 'active';

  create table held_notifications (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    kind text not null,
    priority integer not null,
    content jsonb not null,
    held_count integer not null check (held_count > 0),
    held_at timestamptz not null
  );
  create index on held_notifications (community_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
