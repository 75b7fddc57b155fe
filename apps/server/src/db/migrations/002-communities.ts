import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create collation natural_order (provider = icu, locale = 'en-u-kn-true');
  create type member_role as enum ('resident', 'board');
  create type membership_status as enum ('pending', 'active', 'removed');

  create table communities (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    time_zone text not null,
    currency text not null default 'USD' check (currency = 'USD'),
    mailing_address text not null default '',
    check_instructions text not null default '',
    due_day integer not null check (due_day between 1 and 28),
    billing_period_months integer not null default 1 check (billing_period_months in (1, 3, 6, 12)),
    next_due_date date not null,
    late_fee_cents integer not null check (late_fee_cents >= 0),
    grace_period_days integer not null check (grace_period_days >= 0),
    invite_code text not null unique,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    archived_at timestamptz
  );
  create index on communities (created_by);

  create table community_counters (
    community_id uuid not null references communities,
    name text not null,
    value integer not null,
    primary key (community_id, name)
  );

  create table memberships (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    user_id uuid not null references users on delete cascade,
    role member_role not null,
    status membership_status not null,
    is_founder boolean not null default false,
    created_at timestamptz not null,
    unique (community_id, id),
    unique (user_id, community_id)
  );
  create index on memberships (community_id) where role = 'board';

  create table units (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    label text collate natural_order not null,
    street_address text,
    dues_cents integer not null check (dues_cents >= 0),
    added_on date not null,
    created_by uuid references users on delete set null,
    unique (community_id, id)
  );
  create unique index units_label_key on units (community_id, lower(label));
  create index on units (community_id, label);
  create index on units (created_by);

  create table ownerships (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null,
    unit_id uuid not null,
    opened_on date not null,
    closed_on date,
    unique (community_id, id),
    foreign key (community_id, unit_id) references units (community_id, id)
  );
  create unique index ownerships_open_key on ownerships (unit_id) where closed_on is null;
  create index on ownerships (unit_id);
  create index on ownerships (community_id) where closed_on is not null;

  create table residents (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    ownership_id uuid not null,
    membership_id uuid,
    name text not null,
    email text check (email = lower(email)),
    phone text,
    mailing_address text,
    -- Set when the resident's membership is removed or deleted: the row stays, but gets no e-mail.
    removed_at timestamptz,
    created_by uuid references users on delete set null,
    unique (community_id, id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    foreign key (community_id, membership_id) references memberships (community_id, id)
      on delete set null (membership_id)
  );
  create index on residents (ownership_id, sequence_number);
  create index on residents (membership_id);
  create index on residents (community_id, membership_id) include (ownership_id) where membership_id is not null;
  create index on residents (email);
  create index on residents (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
