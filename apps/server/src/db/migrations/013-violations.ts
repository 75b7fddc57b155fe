import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type violation_status as enum ('draft', 'noticed', 'cured', 'escalated', 'closed');
  create type violation_event_kind as enum (
    'logged', 'edited', 'noticed', 'mailed', 'read', 'acknowledged', 'responded', 'fined',
    'cured', 'escalated', 'closed'
  );
  create type mailing_method as enum ('first_class', 'certified', 'hand_delivery');

  create table saved_rules (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    category text collate natural_order not null,
    bylaw_ref text not null,
    rule_text text not null,
    corrective_action text not null,
    created_by uuid references users on delete set null
  );
  create unique index saved_rules_category_key on saved_rules (community_id, lower(category));
  create index on saved_rules (created_by);

  create table violations (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    unit_id uuid not null,
    ownership_id uuid not null,
    status violation_status not null default 'draft',
    category text not null,
    bylaw_ref text not null default '',
    rule_text text not null default '',
    corrective_action text not null default '',
    description text not null default '',
    observed_on date not null,
    cure_by date check (cure_by is not null or status in ('draft', 'closed')),
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (id, community_id),
    foreign key (community_id, unit_id) references units (community_id, id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id)
  );
  create index on violations (community_id, sequence_number);
  create index violations_open_index on violations (community_id, sequence_number)
    include (id, status, cure_by) where status in ('draft', 'noticed', 'escalated');
  create index on violations (ownership_id, sequence_number);
  create index on violations (unit_id);
  create index on violations (created_by);

  create table violation_photos (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    violation_id uuid not null,
    file_id uuid not null unique,
    created_by uuid references users on delete set null,
    foreign key (community_id, violation_id) references violations (community_id, id),
    foreign key (community_id, file_id) references files (community_id, id)
  );
  create index on violation_photos (violation_id, sequence_number);
  create index on violation_photos (created_by);

  create table violation_events (
    id bigint generated always as identity primary key,
    community_id uuid not null,
    violation_id uuid not null,
    kind violation_event_kind not null,
    detail text not null default '',
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, violation_id) references violations (community_id, id)
  );
  create index on violation_events (violation_id, id);
  create index on violation_events (created_by);

  create table notices (
    id uuid primary key,
    community_id uuid not null,
    violation_id uuid not null,
    ownership_id uuid not null,
    number integer not null,
    -- These six columns and the file are the letter as it was issued. They never change.
    category text not null,
    observed_on date not null,
    cure_by date not null,
    recipients jsonb not null,
    mailing_address text,
    sections jsonb not null,
    file_id uuid not null,
    issued_on date not null,
    needs_mailing boolean not null,
    acknowledged_at timestamptz,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (id, community_id),
    unique (community_id, number),
    foreign key (community_id, violation_id) references violations (community_id, id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    foreign key (community_id, file_id) references files (community_id, id)
  );
  create index on notices (violation_id, number);
  create index on notices (ownership_id, community_id, number);
  create index on notices (file_id);
  create index on notices (created_by);
  create index notices_needs_mailing_index on notices (community_id, violation_id) where needs_mailing;

  create table notice_photos (
    community_id uuid not null,
    notice_id uuid not null,
    position integer not null,
    file_id uuid not null,
    primary key (notice_id, position),
    foreign key (community_id, notice_id) references notices (community_id, id),
    foreign key (community_id, file_id) references files (community_id, id)
  );
  create index on notice_photos (file_id);

  create table notice_reads (
    community_id uuid not null,
    notice_id uuid not null,
    user_id uuid not null references users on delete cascade,
    primary key (user_id, notice_id),
    foreign key (community_id, notice_id) references notices (community_id, id)
  );

  create table notice_responses (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    notice_id uuid not null,
    text text not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, notice_id) references notices (community_id, id)
  );
  create index on notice_responses (notice_id);
  create index on notice_responses (created_by);

  create table notice_mailings (
    id uuid primary key,
    community_id uuid not null,
    notice_id uuid not null,
    mailed_on date not null,
    method mailing_method not null,
    tracking_number text not null,
    created_by uuid references users on delete set null,
    foreign key (community_id, notice_id) references notices (community_id, id)
  );
  create index on notice_mailings (notice_id);
  create index on notice_mailings (created_by);

  alter table ledger_entries
    add foreign key (community_id, violation_id) references violations (community_id, id);
  create unique index ledger_entries_fine_key on ledger_entries (violation_id)
    where violation_id is not null and voided_at is null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
