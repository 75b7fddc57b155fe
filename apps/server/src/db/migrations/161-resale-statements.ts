import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create table resale_statements (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    ownership_id uuid not null,
    issued_on date not null,
    closing_date date not null check (closing_date >= issued_on),
    payoff_cents bigint not null,
    transfer_fee_cents integer not null check (transfer_fee_cents >= 0),
    file_id uuid not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    foreign key (community_id, file_id) references files (community_id, id)
  );
  create index on resale_statements (community_id, sequence_number);
  create index on resale_statements (ownership_id, sequence_number);
  create index on resale_statements (file_id);
  create index on resale_statements (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
