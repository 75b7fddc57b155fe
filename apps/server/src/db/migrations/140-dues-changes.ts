import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type dues_change_status as enum ('scheduled', 'applied', 'canceled');

  -- The dues job copies a change to units.dues_cents when it posts the first dues with the new amounts.
  create table dues_changes (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    -- The change covers every billing period that starts in this month or later.
    first_month date not null check (extract(day from first_month) = 1),
    note text not null,
    status dues_change_status not null default 'scheduled',
    cancel_reason text not null default '',
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (id, community_id)
  );
  create index on dues_changes (community_id, status, first_month);
  create index on dues_changes (created_by);

  create table dues_change_units (
    dues_change_id uuid not null,
    unit_id uuid not null,
    community_id uuid not null,
    new_dues_cents integer not null check (new_dues_cents >= 0),
    -- Set when the change is applied, unless a newer change for the same month replaces it.
    previous_dues_cents integer,
    primary key (dues_change_id, unit_id),
    foreign key (community_id, dues_change_id) references dues_changes (community_id, id),
    foreign key (community_id, unit_id) references units (community_id, id) on delete cascade
  );
  create index on dues_change_units (unit_id);
  create index on dues_change_units (community_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
