import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create table unit_transfers (
    id uuid primary key,
    community_id uuid not null,
    seller_ownership_id uuid not null unique,
    buyer_ownership_id uuid not null unique,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, seller_ownership_id) references ownerships (community_id, id),
    foreign key (community_id, buyer_ownership_id) references ownerships (community_id, id)
  );
  create index on unit_transfers (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
