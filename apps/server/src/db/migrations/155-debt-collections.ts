import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type collection_step_kind as enum ('past_due_letter', 'final_notice', 'referral');
  create type payment_plan_status as enum ('active', 'paid', 'ended', 'canceled');
  create type collection_hold_reason as enum ('attorney', 'bankruptcy');

  create table collection_steps (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    ownership_id uuid not null,
    kind collection_step_kind not null,
    taken_on date not null,
    -- The charges that were overdue on that day. The step applies while any of them is unpaid.
    charge_ids uuid[] not null,
    amount_cents bigint not null check (amount_cents > 0),
    letter_id uuid check (letter_id = id) check ((letter_id is null) = (kind = 'referral')),
    vote_date date check ((vote_date is not null) = (kind = 'referral')),
    attorney_name text not null default '',
    withdrawn_on date,
    withdrawal_reason text not null default '',
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    foreign key (community_id, letter_id) references letters (community_id, id)
  );
  create index on collection_steps (ownership_id);
  create index on collection_steps (community_id);
  create index on collection_steps (created_by);

  create table payment_plans (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    ownership_id uuid not null,
    status payment_plan_status not null default 'active',
    start_date date not null,
    -- The charges that were overdue on that day.
    charge_ids uuid[] not null,
    total_cents bigint not null check (total_cents >= installment_count),
    installment_count integer not null check (installment_count between 2 and 18),
    first_due_date date not null check (first_due_date >= start_date),
    letter_id uuid not null,
    ended_on date check ((ended_on is null) = (status = 'active')),
    -- These two prevent duplicate notifications.
    reminded_installment_number integer not null default 0,
    is_board_notified boolean not null default false,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    foreign key (community_id, letter_id) references letters (community_id, id)
  );
  create unique index on payment_plans (ownership_id) where ended_on is null;
  create index on payment_plans (ownership_id, sequence_number);
  create index on payment_plans (community_id);
  create index on payment_plans (created_by);

  create table collection_holds (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null,
    ownership_id uuid not null,
    reason collection_hold_reason not null,
    start_date date not null,
    placed_on date not null,
    lifted_on date,
    is_mistake boolean not null default false check (not is_mistake or lifted_on is not null),
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, ownership_id) references ownerships (community_id, id)
  );
  create unique index on collection_holds (ownership_id) where lifted_on is null;
  create index on collection_holds (ownership_id);
  create index on collection_holds (community_id);
  create index on collection_holds (created_by);
  call track_revisions('collection_holds', 'reason, start_date');
  -- Revision 0 stands for no hold, so the second of two board members who place one gets an edit conflict.
  alter table collection_holds
    alter revision set default 1,
    alter column_revisions set default '{"reason": 1, "start_date": 1}';

  alter table unit_notes
    -- Set for a note about the debt of one ownership.
    add column ownership_id uuid,
    add foreign key (community_id, ownership_id) references ownerships (community_id, id);
  create index on unit_notes (ownership_id) where ownership_id is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
