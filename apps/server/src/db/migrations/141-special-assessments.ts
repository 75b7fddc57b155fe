import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type allocation_method as enum ('equal', 'share');
  create type assessment_installment_status as enum ('scheduled', 'posted', 'canceled');

  create table special_assessments (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    memo text not null,
    note text not null,
    total_cents bigint not null check (total_cents > 0),
    allocation_method allocation_method not null,
    installment_count integer not null check (installment_count > 0),
    is_for_reserves boolean not null,
    cancel_reason text not null default '',
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (id, community_id)
  );
  create index on special_assessments (community_id, sequence_number);
  create index on special_assessments (created_by);

  create table assessment_installments (
    special_assessment_id uuid not null,
    -- From 1, in the order of due_date.
    number integer not null,
    community_id uuid not null,
    due_date date not null,
    amount_cents bigint not null check (amount_cents >= 0),
    status assessment_installment_status not null default 'scheduled',
    -- Stays null when no unit had anything to pay.
    bulk_charge_id uuid unique check (bulk_charge_id is null or status = 'posted'),
    primary key (special_assessment_id, number),
    foreign key (community_id, special_assessment_id) references special_assessments (community_id, id),
    foreign key (community_id, bulk_charge_id) references bulk_charges (community_id, id)
  );
  create index on assessment_installments (community_id, due_date);
  create index on assessment_installments (due_date) where status = 'scheduled';

  -- A unit's part, fixed when the assessment is created. Whoever owns the unit owes each installment as it posts.
  create table assessment_parts (
    special_assessment_id uuid not null,
    unit_id uuid not null,
    community_id uuid not null,
    -- Null for an equal split.
    assessment_share numeric,
    -- Indexed by the installment's number.
    installments_cents integer[] not null check (0 <= all(installments_cents)),
    primary key (special_assessment_id, unit_id),
    foreign key (community_id, special_assessment_id) references special_assessments (community_id, id),
    foreign key (community_id, unit_id) references units (community_id, id)
  );
  create index on assessment_parts (unit_id);
  create index on assessment_parts (community_id);

  drop index ledger_entries_bulk_charge_id_voided_at_idx;
  create index on ledger_entries (bulk_charge_id, voided_at, unit_id) where bulk_charge_id is not null;

  alter table bank_transfers add column special_assessment_id uuid,
    add foreign key (community_id, special_assessment_id) references special_assessments (community_id, id);
  create index on bank_transfers (special_assessment_id) where special_assessment_id is not null;
  call track_more_revisions('bank_transfers', 'special_assessment_id');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
