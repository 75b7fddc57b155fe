import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCHEMA_SCRIPT = `
  create type bulk_charge_kind as enum ('charge', 'dues', 'opening_balances');

  -- One row for each charge to many units, run of the dues job, and import of opening balances.
  create table bulk_charges (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    kind bulk_charge_kind not null,
    memo text not null default '',
    -- The due date, or for opening balances the last day that they include.
    date date not null,
    period_start date check ((period_start is not null) = (kind = 'dues')),
    period_end date check ((period_end is not null) = (kind = 'dues')),
    unit_count integer not null,
    total_cents bigint not null,
    notifies_owners boolean not null,
    created_at timestamptz not null,
    voided_at timestamptz,
    void_reason text not null default '',
    unique (id, community_id)
  );
  create index on bulk_charges (community_id, sequence_number);

  alter table ledger_entries add column bulk_charge_id uuid,
    add foreign key (community_id, bulk_charge_id) references bulk_charges (community_id, id);
  create index on ledger_entries (bulk_charge_id, voided_at) where bulk_charge_id is not null;
`;

/** The entries of one action share their `created_at` with each other and with its audit event. */
const DATA_SCRIPT = `
  with classified_entries as (
    select entries.*, case
      when is_opening_balance then 'opening_balances'
      when type = 'dues' and (is_automatic or events.is_import) then 'dues'
      when kind = 'charge' and type <> 'dues' and events.is_bulk_charge then 'charge'
    end::bulk_charge_kind as bulk_kind
    from ledger_entries as entries
    cross join lateral (
      select bool_or(summary like 'Imported %') as is_import,
        bool_or(substring(summary from '^Charged [0-9,]+ units? [$0-9,.]+ each: (.*)$') = memo) as is_bulk_charge
      from audit_events
      where community_id = entries.community_id and created_at = entries.created_at and not is_automatic
    ) as events
    where kind in ('charge', 'credit')
  ), entry_groups as (
    select gen_random_uuid() as id, community_id, bulk_kind, memo, created_at, period_end,
      min(period_start) as period_start,
      min(coalesce(due_date, posted_on)) as date,
      count(distinct unit_id) as unit_count,
      sum(case when kind = 'charge' then amount_cents else -amount_cents end) as total_cents,
      bulk_kind = 'charge' or is_automatic as notifies_owners,
      min(sequence_number) as first_sequence_number,
      array_agg(id) as entry_ids
    from classified_entries
    where bulk_kind is not null
    group by community_id, bulk_kind, memo, created_at, period_end, is_automatic
  ), inserted_groups as (
    insert into bulk_charges (id, community_id, kind, memo, date, period_start, period_end, unit_count, total_cents,
      notifies_owners, created_at)
    select id, community_id, bulk_kind, memo, date, period_start, period_end, unit_count, total_cents,
      notifies_owners, created_at
    from entry_groups order by first_sequence_number
  )
  update ledger_entries set bulk_charge_id = entry_groups.id
  from entry_groups, unnest(entry_ids) as entry_id
  where ledger_entries.id = entry_id;

  -- A sale voided the seller's dues and posted them to the buyer at the same instant.
  update ledger_entries set bulk_charge_id = seller_dues.bulk_charge_id
  from ledger_entries as seller_dues
  where seller_dues.void_reason = 'Fell due after the unit was sold'
    and seller_dues.unit_id = ledger_entries.unit_id and seller_dues.period_start = ledger_entries.period_start
    and seller_dues.voided_at = ledger_entries.created_at;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCHEMA_SCRIPT + DATA_SCRIPT);
}
