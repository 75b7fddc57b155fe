import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const TABLE_SCRIPT = `
  create type fund as enum ('operating', 'reserve');
  create type bank_account_type as enum ('checking', 'savings', 'cd');
  create type gl_account_type as enum ('asset', 'equity', 'transfer', 'income', 'expense');
  create type gl_account_role as enum (
    'bank', 'undeposited_funds', 'processor_balance', 'receivables', 'fund_balance', 'transfers', 'dues',
    'special_assessments', 'late_fees', 'fines', 'other_charges', 'waivers', 'interest', 'bank_fees',
    'processing_fees', 'other_expenses'
  );
  create type tax_class as enum (
    'exempt_income', 'taxable_income', 'property_expense', 'connected_expense', 'other_expense'
  );
  create type journal_entry_kind as enum ('original', 'correction', 'void');
  create type journal_record_type as enum (
    'accounting_setup', 'opening_receivable', 'ledger_entry', 'expense', 'other_income', 'deposit', 'bank_transfer'
  );

  create table accounting_setups (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null unique references communities,
    start_date date not null check (extract(day from start_date) = 1),
    opening_balances jsonb not null,
    undeposited_payment_ids uuid[] not null,
    -- The totals from the start of the year to start_date. Those of vendors are for the 1099, and are not journaled.
    category_totals jsonb not null,
    vendor_totals jsonb not null,
    reserve_transfer_cents bigint not null default 0 check (reserve_transfer_cents >= 0),
    -- Identifies a repeat of the request that created the row.
    request_hash text not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null
  );
  create index on accounting_setups (created_by);
  call track_revisions('accounting_setups', 'start_date, opening_balances, undeposited_payment_ids,
    category_totals, vendor_totals, reserve_transfer_cents');

  create table gl_accounts (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    name text collate natural_order not null,
    normalized_name text not null generated always as (normalize_text(name)) stored,
    type gl_account_type not null,
    role gl_account_role,
    tax_class tax_class check ((tax_class is not null) = (type in ('income', 'expense'))),
    is_archived boolean not null default false check (not is_archived or role is null),
    created_by uuid references users on delete set null,
    check ((tax_class in ('exempt_income', 'taxable_income')) = (type = 'income')),
    unique (community_id, id),
    unique (community_id, role),
    unique (community_id, normalized_name)
  );
  create index on gl_accounts (created_by) where created_by is not null;
  call track_revisions('gl_accounts', 'name, tax_class, is_archived');

  create table bank_accounts (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    name text not null,
    fund fund not null,
    type bank_account_type not null,
    last_four_digits text check (last_four_digits ~ '^[0-9]{4}$'),
    closed_on date,
    created_by uuid references users on delete set null,
    unique (community_id, id),
    unique (id, community_id, fund)
  );
  create index on bank_accounts (created_by);
  call track_revisions('bank_accounts', 'name, type, last_four_digits, closed_on');

  create table closed_months (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    month_start date not null check (extract(day from month_start) = 1),
    month_end date not null generated always as ((month_start + interval '1 month - 1 day')::date) stored,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (community_id, id),
    unique (community_id, month_end)
  );
  create index on closed_months (created_by);

  create table journal_entries (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    kind journal_entry_kind not null,
    record_type journal_record_type not null,
    record_id uuid not null,
    -- The record's own date. posted_on is later when that date was in a closed month.
    occurred_on date not null,
    posted_on date not null check (posted_on >= occurred_on),
    -- Null for a job. It has no foreign key, so that deleting a user changes no entry.
    created_by uuid,
    created_at timestamptz not null,
    unique (id, community_id, posted_on)
  );
  create index on journal_entries (record_id);

  create table journal_lines (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    journal_entry_id uuid not null,
    posted_on date not null,
    gl_account_id uuid not null,
    fund fund not null,
    -- A debit is positive, and a credit negative.
    amount_cents bigint not null check (amount_cents <> 0),
    -- Set on each line of the account with the role bank.
    bank_account_id uuid,
    -- Set on each line of receivables. It has no foreign key, because undoing a sale deletes the buyer's ownership.
    ownership_id uuid,
    reversed_line_id uuid,
    unique (id, community_id),
    foreign key (journal_entry_id, community_id, posted_on) references journal_entries (id, community_id, posted_on),
    foreign key (community_id, gl_account_id) references gl_accounts (community_id, id),
    foreign key (bank_account_id, community_id, fund) references bank_accounts (id, community_id, fund),
    foreign key (reversed_line_id, community_id) references journal_lines (id, community_id)
  );
  create index on journal_lines (journal_entry_id);
  create index on journal_lines (community_id, posted_on, sequence_number);
  create index on journal_lines (gl_account_id, posted_on, sequence_number) include (ownership_id, amount_cents);
  create index on journal_lines (bank_account_id, posted_on, sequence_number) where bank_account_id is not null;
  create unique index journal_lines_reversal_key on journal_lines (reversed_line_id)
    where reversed_line_id is not null;

  -- One row for each line on a bank account that is matched to the bank's file, or reconciled.
  create table cleared_lines (
    journal_line_id uuid primary key,
    community_id uuid not null,
    -- Null until a reconciliation includes the line.
    statement_date date,
    foreign key (journal_line_id, community_id) references journal_lines (id, community_id)
  );
  create index on cleared_lines (community_id);

  -- A trigger keeps these two tables. Each can have several rows for one key, which a reader sums.
  create table monthly_totals (
    id bigint generated always as identity primary key,
    community_id uuid not null,
    month_start date not null,
    gl_account_id uuid not null,
    fund fund not null,
    bank_account_id uuid,
    amount_cents bigint not null
  );
  create index on monthly_totals (community_id, month_start, gl_account_id);
  create index on monthly_totals (bank_account_id, month_start) where bank_account_id is not null;

  create table receivable_totals (
    id bigint generated always as identity primary key,
    community_id uuid not null,
    year_start date not null,
    ownership_id uuid not null,
    amount_cents bigint not null
  );
  create index on receivable_totals (community_id, year_start, ownership_id) include (amount_cents);
`;

const REFUSAL_SCRIPT = `
  create function reject_journal_change() returns trigger language plpgsql as $$
    begin
      raise exception '% is append-only: operation=%', tg_table_name, tg_op;
    end
  $$;
  create trigger reject_change before update or delete on journal_entries
    for each row execute function reject_journal_change();
  create trigger reject_change before update or delete on journal_lines
    for each row execute function reject_journal_change();

  create function get_journal_lock_key(community_id uuid) returns bigint language sql immutable
    return hashtextextended('journal ' || community_id::text, 0);

  -- The lines of an entry must be inserted by one statement.
  create function check_journal_lines() returns trigger language plpgsql as $$
    declare
      fault record;
    begin
      select journal_entry_id, fund, sum(amount_cents) as total_cents into fault
      from new_lines group by journal_entry_id, fund having sum(amount_cents) <> 0;
      if found then
        raise exception 'Journal entry does not sum to zero: journalEntryId=%, fund=%, totalCents=%',
          fault.journal_entry_id, fault.fund, fault.total_cents;
      end if;

      -- Waits for a month that is being closed, so that the next statement sees it.
      perform pg_advisory_xact_lock_shared(get_journal_lock_key(community_id)) from new_lines group by community_id;
      select community_id, min(posted_on) as posted_on into fault
      from new_lines group by community_id
      having min(posted_on) <= (select max(month_end) from closed_months where community_id = new_lines.community_id);
      if found then
        raise exception 'Journal entry is dated in a closed month: communityId=%, postedOn=%',
          fault.community_id, fault.posted_on;
      end if;
      return null;
    end
  $$;
  create trigger check_lines after insert on journal_lines referencing new table as new_lines
    for each statement execute function check_journal_lines();

  create function wait_for_postings() returns trigger language plpgsql as $$
    begin
      perform pg_advisory_xact_lock(get_journal_lock_key(new.community_id));
      return new;
    end
  $$;
  create trigger wait_for_postings before insert on closed_months
    for each row execute function wait_for_postings();
`;

/** Each total replaces the rows of its key that no other transaction holds, so no posting waits for another. */
const TOTALS_SCRIPT = `
  create function update_journal_totals() returns trigger language plpgsql as $$
    begin
      with additions as (
        select community_id, date_trunc('month', posted_on::timestamp)::date as month_start, gl_account_id, fund,
          bank_account_id, sum(amount_cents) as amount_cents
        from new_lines group by community_id, month_start, gl_account_id, fund, bank_account_id
      ), replaced as (
        delete from monthly_totals where id = any(array(
          -- A lateral lookup stays an index search, also when it was planned for an empty table.
          select id from additions cross join lateral (
            select id from monthly_totals
            where (community_id, month_start, gl_account_id)
              = (additions.community_id, additions.month_start, additions.gl_account_id)
            for update skip locked
          ) as totals
        ))
        returning community_id, month_start, gl_account_id, fund, bank_account_id, amount_cents
      )
      insert into monthly_totals (community_id, month_start, gl_account_id, fund, bank_account_id, amount_cents)
      select community_id, month_start, gl_account_id, fund, bank_account_id, sum(amount_cents)
      from (table additions union all table replaced) as amounts
      group by community_id, month_start, gl_account_id, fund, bank_account_id;

      with additions as (
        select community_id, date_trunc('year', posted_on::timestamp)::date as year_start, ownership_id,
          sum(amount_cents) as amount_cents
        from new_lines where ownership_id is not null group by community_id, year_start, ownership_id
      ), replaced as (
        delete from receivable_totals where id = any(array(
          select id from additions cross join lateral (
            select id from receivable_totals
            where (community_id, year_start, ownership_id)
              = (additions.community_id, additions.year_start, additions.ownership_id)
            for update skip locked
          ) as totals
        ))
        returning community_id, year_start, ownership_id, amount_cents
      )
      insert into receivable_totals (community_id, year_start, ownership_id, amount_cents)
      select community_id, year_start, ownership_id, sum(amount_cents)
      from (table additions union all table replaced) as amounts
      group by community_id, year_start, ownership_id;
      return null;
    end
  $$;
  create trigger update_totals after insert on journal_lines referencing new table as new_lines
    for each statement execute function update_journal_totals();
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, TABLE_SCRIPT + REFUSAL_SCRIPT + TOTALS_SCRIPT);
}
