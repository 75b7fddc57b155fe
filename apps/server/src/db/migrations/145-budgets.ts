import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table communities add column fiscal_year_start_month integer not null default 1
    check (fiscal_year_start_month between 1 and 12);
  call track_more_revisions('communities', 'fiscal_year_start_month');

  create type dues_allocation_method as enum ('equal', 'share', 'dues');

  create table budgets (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    fiscal_year integer not null,
    -- Each category's amount for the year, and the months over which it is spread.
    lines jsonb not null default '[]',
    reserve_contribution_cents bigint not null default 0 check (reserve_contribution_cents >= 0),
    reserve_contribution_months integer[] not null default '{1,2,3,4,5,6,7,8,9,10,11,12}',
    -- Null leaves the choice to listDuesAllocationMethods.
    allocation_method dues_allocation_method,
    unique (community_id, id),
    unique (community_id, fiscal_year)
  );
  call track_revisions('budgets', 'lines, reserve_contribution_cents, reserve_contribution_months, allocation_method');

  -- A budget is adopted while it has a row here that is not undone.
  create table budget_adoptions (
    id uuid primary key,
    community_id uuid not null,
    budget_id uuid not null,
    adopted_on date not null,
    -- The community's fiscal_year_start_month at the time.
    start_month integer not null check (start_month between 1 and 12),
    dues_change_id uuid,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    undone_at timestamptz,
    undo_reason text not null default '',
    foreign key (community_id, budget_id) references budgets (community_id, id) on delete cascade,
    foreign key (community_id, dues_change_id) references dues_changes (community_id, id)
  );
  create index on budget_adoptions (community_id, budget_id);
  create unique index budget_adoptions_current_key on budget_adoptions (budget_id) where undone_at is null;
  create index on budget_adoptions (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
