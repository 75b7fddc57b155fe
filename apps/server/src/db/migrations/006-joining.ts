import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create table join_requests (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    membership_id uuid not null,
    unit_id uuid not null,
    created_at timestamptz not null,
    unique (membership_id, unit_id),
    foreign key (community_id, membership_id) references memberships (community_id, id) on delete cascade,
    foreign key (community_id, unit_id) references units (community_id, id) on delete cascade
  );
  create index on join_requests (community_id, sequence_number);

  -- Keyed by address, so that a removal outlasts deleting the account and signing up again.
  create table member_removals (
    community_id uuid not null references communities,
    email_hash bytea not null,
    primary key (community_id, email_hash)
  );

  alter table ownerships add column has_deleted_resident boolean not null default false;
  alter table residents add column invited_at timestamptz, add column invitation_id uuid;
  alter table memberships add column declined_at timestamptz;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
