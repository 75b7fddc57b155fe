import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type processor_transaction_type as enum ('payment', 'fee', 'payout', 'payout_failure', 'other');

  create table processor_transactions (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    transaction_ref text not null,
    type processor_transaction_type not null,
    -- The payment or the payout that the row belongs to.
    source_ref text,
    occurred_on date not null,
    -- The row changes the processor's balance by amount_cents less fee_cents.
    amount_cents bigint not null,
    fee_cents bigint not null,
    description text not null,
    -- Null until accounting is set up.
    bank_account_id uuid,
    -- True for a payout that never reached the bank, and for its failure.
    is_canceled boolean not null default false,
    is_reviewed boolean not null default false,
    gl_account_id uuid,
    check (type in ('payout', 'payout_failure') or (bank_account_id is null and not is_canceled)),
    check (type = 'other' or gl_account_id is null),
    unique (community_id, transaction_ref),
    foreign key (community_id, bank_account_id) references bank_accounts (community_id, id),
    foreign key (community_id, gl_account_id) references gl_accounts (community_id, id)
  );
  create index on processor_transactions (community_id, occurred_on, sequence_number);
  create index on processor_transactions (community_id, type, occurred_on, sequence_number);
  call track_revisions('processor_transactions', 'bank_account_id, gl_account_id');

  create table processor_syncs (
    community_id uuid primary key references communities,
    -- Every row that the processor had created before this time is stored.
    synced_through timestamptz not null
  );

  alter type journal_record_type add value 'processor_transaction';
  alter type journal_record_type add value 'opening_processor_balance';
  alter type daily_report_item_kind add value 'processor_review';
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
