import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type bank_transaction_status as enum ('unmatched', 'matched', 'excluded');

  create table bank_imports (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    bank_account_id uuid not null,
    last_four_digits text check (last_four_digits ~ '^[0-9]{4}$'),
    month_end_balances jsonb not null,
    -- JSON null unless the user chose the file's columns.
    column_layout jsonb not null,
    added_count integer not null,
    duplicate_count integer not null,
    pending_count integer not null,
    before_start_count integer not null,
    matched_count integer not null default 0,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (community_id, bank_account_id, id),
    foreign key (community_id, bank_account_id) references bank_accounts (community_id, id)
  );
  create index on bank_imports (bank_account_id, sequence_number);
  create index on bank_imports (created_by);

  -- Joins bank transactions to journal lines of the same bank account, with the same total.
  create table bank_matches (
    id uuid primary key,
    community_id uuid not null,
    bank_account_id uuid not null,
    -- The date of its earliest bank transaction.
    cleared_on date not null,
    -- The record that was created for the bank transaction, and for an owner's payment also its ledger entry.
    created_record_type journal_record_type,
    created_record_id uuid check ((created_record_id is null) = (created_record_type is null)),
    created_payment_id uuid,
    -- Null for an automatic match.
    created_by uuid references users on delete set null,
    unique (community_id, id),
    unique (bank_account_id, id),
    foreign key (community_id, bank_account_id) references bank_accounts (community_id, id),
    foreign key (created_payment_id, community_id) references ledger_entries (id, community_id)
  );
  create index on bank_matches (created_by) where created_by is not null;
  create index on bank_matches (created_payment_id) where created_payment_id is not null;

  create table bank_transactions (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    bank_account_id uuid not null,
    bank_import_id uuid not null,
    posted_on date not null,
    -- Negative for money out.
    amount_cents bigint not null check (amount_cents <> 0),
    description text not null,
    -- Equal for the lines of one payee or payer. Empty when the description names none.
    description_key text not null,
    check_number text,
    status bank_transaction_status not null default 'unmatched',
    bank_match_id uuid check ((bank_match_id is not null) = (status = 'matched')),
    -- The journal lines of its undone matches, which are not matched to it automatically or suggested again.
    rejected_line_ids uuid[] not null default '{}',
    foreign key (community_id, bank_account_id, bank_import_id)
      references bank_imports (community_id, bank_account_id, id),
    foreign key (bank_account_id, bank_match_id) references bank_matches (bank_account_id, id)
  );
  create index on bank_transactions (bank_account_id, posted_on, sequence_number);
  create index on bank_transactions (bank_account_id, status, posted_on, sequence_number);
  create index on bank_transactions (community_id, description_key, posted_on, sequence_number);
  create index on bank_transactions (bank_import_id);
  create index on bank_transactions (bank_match_id) where bank_match_id is not null;

  alter table cleared_lines add column bank_match_id uuid,
    add foreign key (community_id, bank_match_id) references bank_matches (community_id, id);
  create index on cleared_lines (bank_match_id) where bank_match_id is not null;
  create index on cleared_lines (community_id, statement_date);
  drop index cleared_lines_community_id_idx;

  create table reconciliations (
    id uuid primary key,
    community_id uuid not null,
    bank_account_id uuid not null,
    statement_date date not null,
    statement_balance_cents bigint not null,
    -- True when the balance of a savings account or CD was confirmed without a statement.
    is_confirmed_unchanged boolean not null default false,
    -- Repeats attachments.reconciliation_id, so that an outdated form cannot remove a file that someone else added.
    attachment_ids uuid[] not null default '{}',
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (community_id, id),
    unique (bank_account_id, statement_date),
    foreign key (community_id, bank_account_id) references bank_accounts (community_id, id)
  );
  create index on reconciliations (created_by);
  call track_revisions('reconciliations', 'attachment_ids');

  alter table attachments add column reconciliation_id uuid,
    add foreign key (community_id, reconciliation_id) references reconciliations (community_id, id);
  create index on attachments (reconciliation_id, sequence_number) where reconciliation_id is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
