import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const BANK_RECORD_COLUMNS = `
  id uuid primary key,
  sequence_number bigint generated always as identity,
  community_id uuid not null,
  amount_cents bigint not null check (amount_cents > 0),
  memo text not null,
  created_by uuid references users on delete set null,
  created_at timestamptz not null,
  voided_by uuid references users on delete set null,
  voided_at timestamptz,
  void_reason text not null default '',
  unique (community_id, id)
`;

const SCRIPT = `
  create type business_type as enum ('unknown', 'unincorporated', 'corporation', 'law_firm');
  create type expense_purpose as enum ('services', 'goods', 'reimbursement');

  create table vendors (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    name text collate natural_order not null,
    normalized_name text not null generated always as (normalize_text(name)) stored,
    email text,
    phone text,
    mailing_address text,
    business_type business_type not null default 'unknown',
    has_w9 boolean not null default false,
    is_board_related boolean not null default false,
    is_archived boolean not null default false,
    created_by uuid references users on delete set null,
    unique (community_id, id),
    unique (community_id, normalized_name)
  );
  create index on vendors (community_id, is_archived, name);
  create index on vendors (created_by);
  call track_revisions('vendors', 'name, email, phone, mailing_address, business_type, has_w9,
    is_board_related, is_archived');

  create table expenses (
    ${BANK_RECORD_COLUMNS},
    bank_account_id uuid not null,
    paid_on date not null,
    vendor_id uuid not null,
    -- The categories and their amounts, in the order typed. Reports read the journal instead.
    lines jsonb not null,
    payment_method payment_method not null,
    check_number text check (check_number is null or payment_method = 'check'),
    purpose expense_purpose not null,
    request_id uuid,
    -- Repeats attachments.expense_id, so that an outdated form cannot remove a receipt that someone else added.
    attachment_ids uuid[] not null default '{}',
    -- Paid before accounting started. It lowers the opening fund balance, and counts toward no category or 1099.
    is_outstanding_check boolean not null,
    search_text text not null generated always as (normalize_text(
      memo || ' ' || coalesce(check_number, '') || ' $' || round(amount_cents / 100.0, 2)::text
    )) stored,
    foreign key (community_id, bank_account_id) references bank_accounts (community_id, id),
    foreign key (community_id, vendor_id) references vendors (community_id, id),
    foreign key (community_id, request_id) references requests (community_id, id)
  );
  create index on expenses (community_id, paid_on, sequence_number);
  create index on expenses (vendor_id, paid_on, sequence_number);
  create index on expenses (bank_account_id, sequence_number) where check_number is not null;
  create index on expenses (bank_account_id, ltrim(check_number, '# 0'));
  create index on expenses (request_id) where request_id is not null;
  create index on expenses (created_by);
  create index on expenses (voided_by) where voided_by is not null;
  call track_revisions('expenses', 'bank_account_id, paid_on, vendor_id, lines, payment_method, check_number,
    purpose, request_id, attachment_ids, memo');

  alter table attachments add column expense_id uuid,
    add foreign key (community_id, expense_id) references expenses (community_id, id);
  create index on attachments (expense_id, sequence_number) where expense_id is not null;

  create table other_income (
    ${BANK_RECORD_COLUMNS},
    bank_account_id uuid not null,
    received_on date not null,
    gl_account_id uuid not null,
    payer_name text not null,
    foreign key (community_id, bank_account_id) references bank_accounts (community_id, id),
    foreign key (community_id, gl_account_id) references gl_accounts (community_id, id)
  );
  create index on other_income (created_by);
  create index on other_income (voided_by) where voided_by is not null;
  call track_revisions('other_income', 'bank_account_id, received_on, gl_account_id, amount_cents, payer_name, memo');

  create table bank_transfers (
    ${BANK_RECORD_COLUMNS},
    from_bank_account_id uuid not null,
    to_bank_account_id uuid not null check (to_bank_account_id <> from_bank_account_id),
    transferred_on date not null,
    foreign key (community_id, from_bank_account_id) references bank_accounts (community_id, id),
    foreign key (community_id, to_bank_account_id) references bank_accounts (community_id, id)
  );
  create index on bank_transfers (created_by);
  create index on bank_transfers (voided_by) where voided_by is not null;
  call track_revisions('bank_transfers', 'from_bank_account_id, to_bank_account_id, transferred_on, amount_cents, memo');

  create table deposits (
    ${BANK_RECORD_COLUMNS},
    bank_account_id uuid not null,
    deposited_on date not null,
    -- Unlike its deposit_items, these stay when the deposit is voided.
    payment_ids uuid[] not null,
    foreign key (community_id, bank_account_id) references bank_accounts (community_id, id)
  );
  create index on deposits (created_by);
  create index on deposits (voided_by) where voided_by is not null;
  call track_revisions('deposits', 'bank_account_id, deposited_on, payment_ids, memo');

  -- One row for each payment that went into Undeposited funds and is not void.
  create table deposit_items (
    payment_id uuid primary key,
    community_id uuid not null,
    -- These four never change in the ledger, and let one index answer for Today.
    received_on date not null,
    sequence_number bigint not null,
    amount_cents integer not null,
    is_check boolean not null,
    -- Null while the payment is undeposited.
    deposit_id uuid,
    foreign key (payment_id, community_id) references ledger_entries (id, community_id),
    foreign key (community_id, deposit_id) references deposits (community_id, id)
  );
  create index on deposit_items (community_id, received_on);
  create index deposit_items_undeposited_index on deposit_items (community_id, received_on, sequence_number)
    include (payment_id, amount_cents, is_check) where deposit_id is null;
  create index on deposit_items (deposit_id) where deposit_id is not null;

  alter table ledger_entries
    -- For a charge, the category that replaces the one of its type.
    add column gl_account_id uuid check (gl_account_id is null or kind = 'charge'),
    -- For a reversal outside the processor, where and when the money left. Null means the main account and posted_on.
    add column bank_account_id uuid,
    add column bank_date date,
    add check ((bank_account_id is null and bank_date is null) or (kind = 'reversal' and payment_ref is null)),
    add foreign key (community_id, gl_account_id) references gl_accounts (community_id, id),
    add foreign key (community_id, bank_account_id) references bank_accounts (community_id, id);
  call track_revisions('ledger_entries', 'gl_account_id, bank_account_id, bank_date');

  alter type daily_report_item_kind add value 'undeposited_payments';
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
