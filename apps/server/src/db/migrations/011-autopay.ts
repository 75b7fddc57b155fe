import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type autopay_status as enum ('pending', 'active', 'ended');

  -- One row per setup at the processor. An ended row stays as the record of the payer's consent.
  create table autopay_enrollments (
    setup_ref text primary key,
    community_id uuid not null,
    ownership_id uuid not null,
    status autopay_status not null,
    account_ref text not null,
    customer_ref text not null,
    method_ref text,
    payment_method payment_method check (payment_method in ('card', 'bank')),
    payment_detail text,
    consent_text text not null,
    consented_at timestamptz,
    -- Dues that fall due after this date are collected. Changing the payment method keeps it.
    enrolled_on date,
    -- The terms that the payer was last told.
    notified_dues_cents integer not null,
    notified_period_months integer not null,
    notified_due_day integer not null,
    created_by uuid references users on delete set null,
    check (
      status = 'pending'
      or num_nulls(method_ref, payment_method, payment_detail, consented_at, enrolled_on) = 0
    ),
    foreign key (community_id, ownership_id) references ownerships (community_id, id)
  );
  create unique index autopay_enrollments_active_key on autopay_enrollments (ownership_id)
    where status = 'active';
  create index on autopay_enrollments (community_id) where status = 'active';
  create index on autopay_enrollments (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
