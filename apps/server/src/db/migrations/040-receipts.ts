import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- A payment from before this table has no row; its receipt is rebuilt from the ledger.
  create table receipts (
    payment_id uuid not null,
    -- A receipt shows this ownership's balance, so it does not follow a payment to another.
    ownership_id uuid not null,
    community_id uuid not null,
    content jsonb not null,
    primary key (payment_id, ownership_id),
    foreign key (community_id, payment_id) references ledger_entries (community_id, id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id) on delete cascade
  );
  create index on receipts (ownership_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
