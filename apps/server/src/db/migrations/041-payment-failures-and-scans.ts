import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type payment_failure_cause as enum ('payer', 'unusable_method', 'processor');

  alter table payment_attempts
    add column failure_cause payment_failure_cause,
    -- For an autopay debit: the period of its dues, which outlives a void charge, and the enrollment's customer.
    add column autopay_period_start date,
    add column customer_ref text;

  update payment_attempts
    set failure_cause = 'payer', failure_message = coalesce(failure_message, 'The payment couldn''t be started.')
    where status = 'failed';
  update payment_attempts as attempts set
    autopay_period_start = (select period_start from ledger_entries where id = attempts.autopay_charge_id),
    customer_ref = (
      select customer_ref from autopay_enrollments
      where ownership_id = attempts.ownership_id and consented_at <= attempts.created_at
      order by consented_at desc limit 1
    )
    where autopay_charge_id is not null;

  alter table payment_attempts
    add check ((failure_cause is not null) = (status = 'failed')),
    add check ((failure_message is not null) = (status = 'failed'));

  drop index payment_attempts_autopay_key;
  create unique index payment_attempts_autopay_key on payment_attempts (autopay_charge_id)
    where autopay_charge_id is not null and status <> 'canceled' and failure_cause is distinct from 'processor';
  create index on payment_attempts (ownership_id, created_at);
  create index on payment_attempts (ownership_id, autopay_period_start) where autopay_period_start is not null;
  create index on payment_attempts (community_id, created_at) where failure_cause = 'processor';
  create index on payment_attempts (customer_ref) where failure_cause = 'unusable_method';
  create index ledger_entries_returned_debit_index on ledger_entries (ownership_id)
    where kind = 'payment' and payment_method = 'bank' and reversal_type = 'return';

  alter table payment_accounts add column accepts_bank_payments boolean not null default true;

  -- The database has every payment that the account took before scanned_at. A restore moves it back with the data.
  create table payment_scans (
    account_ref text primary key,
    scanned_at timestamptz not null
  );
  insert into payment_scans select account_ref, max(created_at) from payment_attempts group by account_ref;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
