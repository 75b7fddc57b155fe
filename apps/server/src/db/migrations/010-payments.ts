import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type payment_account_status as enum ('incomplete', 'in_review', 'active');
  create type payment_attempt_status as enum ('unconfirmed', 'processing', 'canceled', 'failed', 'succeeded');

  create table payment_accounts (
    community_id uuid primary key references communities,
    account_ref text not null unique,
    status payment_account_status not null
  );

  create table payment_attempts (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null,
    ownership_id uuid not null,
    account_ref text not null,
    -- Null when the processor refused to create the payment.
    payment_ref text unique check (payment_ref is not null or status = 'failed'),
    amount_cents integer not null check (amount_cents > 0),
    charge_ids uuid[] not null,
    autopay_charge_id uuid,
    status payment_attempt_status not null,
    failure_message text,
    -- When the reconciliation job next asks the processor; null once it no longer does.
    reconcile_at timestamptz,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (payment_ref, community_id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    foreign key (community_id, autopay_charge_id) references ledger_entries (community_id, id)
  );
  create unique index payment_attempts_active_key on payment_attempts (ownership_id)
    where status in ('unconfirmed', 'processing');
  create unique index payment_attempts_autopay_key on payment_attempts (autopay_charge_id)
    where autopay_charge_id is not null and status <> 'canceled';
  create index on payment_attempts (reconcile_at) where reconcile_at is not null;
  create index on payment_attempts (created_by);

  create table refund_requests (
    id uuid primary key,
    community_id uuid not null,
    payment_ref text not null,
    -- Not the client's id: a form that is corrected after a rejection repeats that id with other values.
    idempotency_key uuid not null default gen_random_uuid(),
    amount_cents integer not null check (amount_cents > 0),
    reason text not null,
    void_charge_ids uuid[] not null,
    created_by uuid references users on delete set null,
    recorded_at timestamptz,
    foreign key (payment_ref, community_id) references payment_attempts (payment_ref, community_id)
  );
  create unique index refund_requests_pending_key on refund_requests (payment_ref) where recorded_at is null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
