import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type join_outcome as enum ('approved', 'declined', 'canceled', 'fulfilled');

  -- How a deleted join request ended.
  create table join_outcomes (
    join_request_id uuid primary key,
    community_id uuid not null,
    membership_id uuid not null,
    outcome join_outcome not null,
    created_by uuid references users on delete set null,
    foreign key (community_id, membership_id) references memberships (community_id, id) on delete cascade
  );
  create index on join_outcomes (membership_id);
  create index on join_outcomes (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
