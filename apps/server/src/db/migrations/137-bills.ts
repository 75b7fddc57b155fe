import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- One period's dues, as they were fixed before their due date. Their ledger entry gets the same id.
  create table bills (
    id uuid primary key,
    community_id uuid not null,
    unit_id uuid not null,
    ownership_id uuid not null,
    period_start date not null,
    period_end date not null check (period_end > period_start),
    due_date date not null,
    late_fee_date date not null check (late_fee_date > due_date),
    amount_cents integer not null check (amount_cents > 0),
    billed_on date not null,
    -- False when credit covered the dues.
    is_sent boolean not null,
    unique (ownership_id, period_start),
    foreign key (community_id, unit_id) references units (community_id, id) on delete cascade,
    foreign key (community_id, ownership_id) references ownerships (community_id, id) on delete cascade
  );
  create index on bills (unit_id, period_start);
  create index on bills (community_id, period_start);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
