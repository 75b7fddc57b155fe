import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type ledger_entry_kind as enum ('charge', 'payment', 'credit', 'reversal');
  create type ledger_entry_status as enum ('open', 'paid', 'void');
  create type charge_type as enum ('dues', 'late_fee', 'other', 'fine');
  create type payment_method as enum ('check', 'cash', 'other', 'card', 'bank');

  create table ledger_entries (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    unit_id uuid not null,
    ownership_id uuid not null,
    kind ledger_entry_kind not null,
    type charge_type not null default 'other',
    memo text not null default '',
    amount_cents integer not null check (amount_cents > 0),
    outstanding_cents integer not null check (outstanding_cents between 0 and amount_cents),
    reversed_cents integer not null default 0 check (reversed_cents between 0 and amount_cents),
    posted_on date not null,
    is_opening_balance boolean not null default false,

    due_date date check ((due_date is not null) = (kind = 'charge')),
    period_start date check ((period_start is not null) = (type = 'dues')),
    period_end date check ((period_end is not null) = (type = 'dues')),
    -- A dues charge keeps the late-fee terms that applied when it was posted.
    late_fee_cents integer check (late_fee_cents > 0),
    late_fee_date date check ((late_fee_date is null) = (late_fee_cents is null)),
    dues_charge_id uuid,
    violation_id uuid,

    payment_ref text,
    payment_method payment_method,
    payment_detail text,
    receipt_number integer check ((receipt_number is not null) = (kind = 'payment')),
    reversed_payment_id uuid check ((reversed_payment_id is not null) = (kind = 'reversal')),

    is_automatic boolean not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    voided_by uuid references users on delete set null,
    voided_at timestamptz check (voided_at is null or outstanding_cents = 0),
    void_reason text not null default '',
    -- For a late fee, the payment that turned out to have arrived in time.
    timely_payment_id uuid,

    status ledger_entry_status not null generated always as (
      case
        when voided_at is not null then 'void'::ledger_entry_status
        when kind = 'charge' and outstanding_cents > 0 then 'open'::ledger_entry_status
        else 'paid'::ledger_entry_status
      end
    ) stored,
    balance_change_cents integer not null generated always as (
      case
        when voided_at is not null then 0
        when kind in ('charge', 'reversal') then amount_cents
        else -amount_cents
      end
    ) stored,

    unique (id, community_id),
    foreign key (community_id, unit_id) references units (community_id, id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    foreign key (community_id, dues_charge_id) references ledger_entries (community_id, id),
    foreign key (community_id, timely_payment_id) references ledger_entries (community_id, id),
    foreign key (community_id, reversed_payment_id) references ledger_entries (community_id, id)
  );

  create unique index ledger_entries_payment_ref_key on ledger_entries (payment_ref)
    where payment_ref is not null;
  create unique index ledger_entries_dues_period_key on ledger_entries (unit_id, period_start)
    where period_start is not null and voided_at is null;
  create unique index ledger_entries_late_fee_key on ledger_entries (dues_charge_id)
    where dues_charge_id is not null;
  create unique index ledger_entries_opening_balance_key on ledger_entries (ownership_id)
    where is_opening_balance and voided_at is null;

  create index ledger_entries_history_index on ledger_entries (ownership_id, posted_on, sequence_number)
    include (kind, balance_change_cents);
  create index ledger_entries_period_index on ledger_entries (unit_id, period_end)
    where period_end is not null;
  create index ledger_entries_open_by_ownership_index on ledger_entries (ownership_id)
    where outstanding_cents > 0;
  create index ledger_entries_open_by_community_index on ledger_entries (community_id, ownership_id)
    include (kind, due_date, outstanding_cents) where outstanding_cents > 0;
  create index ledger_entries_billed_index on ledger_entries (community_id, due_date)
    include (balance_change_cents) where kind = 'charge';
  create index ledger_entries_collected_index on ledger_entries (community_id, posted_on, sequence_number)
    include (balance_change_cents) where kind in ('payment', 'reversal');
  create index ledger_entries_late_fee_date_index on ledger_entries (community_id, late_fee_date)
    where outstanding_cents > 0 and late_fee_date is not null;
  create index on ledger_entries (reversed_payment_id) where reversed_payment_id is not null;
  create index on ledger_entries (timely_payment_id) where timely_payment_id is not null;
  create index on ledger_entries (created_by) where created_by is not null;
  create index on ledger_entries (voided_by) where voided_by is not null;

  create table allocations (
    id bigint generated always as identity primary key,
    community_id uuid not null,
    source_entry_id uuid not null,
    charge_id uuid not null,
    amount_cents integer not null check (amount_cents > 0),
    foreign key (community_id, source_entry_id) references ledger_entries (community_id, id),
    foreign key (community_id, charge_id) references ledger_entries (community_id, id)
  );
  create index on allocations (source_entry_id);
  create index on allocations (charge_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
