import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table processor_transactions
    -- The part of a dispute that had already been refunded, which no ledger entry has. Negative once it is won.
    add column excess_cents bigint not null default 0,
    -- The ledger entry with which the board recorded this payment by hand.
    add column payment_id uuid,
    add foreign key (payment_id, community_id) references ledger_entries (id, community_id);
  create unique index on processor_transactions (payment_id) where payment_id is not null;
  create index on processor_transactions (community_id, source_ref);
  call track_more_revisions('processor_transactions', 'payment_id');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
