import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCHEMA_SCRIPT = `
  alter table ledger_entries
    -- It required a fee for a late_fee_date. Dues without a fee have a grace period too.
    drop constraint ledger_entries_check5,
    add column overdue_on date generated always as (coalesce(late_fee_date, due_date + 1)) stored,
    -- For dues, the date from which their fee must be decided, or decided again. Null while the decision holds.
    add column late_fee_review_on date,
    -- For dues, the sequence_number of the ledger's newest entry when their fee was first decided.
    add column decided_sequence_number bigint,
    -- For dues whose fee was decided before this migration. Only a payment dated from here on reopens the decision.
    add column legacy_payment_start date,
    -- For a late fee, tells a removal by the rules, after which it can return, from a waiver.
    add column is_voided_automatically boolean not null default false,
    -- For a payment or credit, the charges that it pays first.
    add column selected_charge_ids uuid[] not null default '{}';

  drop index ledger_entries_late_fee_key, ledger_entries_open_by_community_index;
  create unique index ledger_entries_late_fee_key on ledger_entries (dues_charge_id)
    where dues_charge_id is not null and not is_voided_automatically;
  create index on ledger_entries (dues_charge_id) where dues_charge_id is not null;
  create index ledger_entries_open_by_community_index on ledger_entries (community_id, ownership_id)
    include (kind, due_date, overdue_on, outstanding_cents) where outstanding_cents > 0;
  create index ledger_entries_late_fee_review_index on ledger_entries (community_id, late_fee_review_on)
    include (ownership_id) where late_fee_review_on is not null;

  -- The dates, both inclusive, that a community ended with a late fee of zero.
  create table late_fee_pauses (
    id bigint generated always as identity primary key,
    community_id uuid not null references communities,
    start_date date not null,
    end_date date
  );
  create index on late_fee_pauses (community_id);
  create unique index late_fee_pauses_open_key on late_fee_pauses (community_id) where end_date is null;
`;

const DATA_SCRIPT = `
  update ledger_entries set late_fee_date = due_date + communities.grace_period_days + 1
  from communities
  where communities.id = community_id and type = 'dues' and late_fee_date is null;
  alter table ledger_entries
    add constraint ledger_entries_late_fee_date_check check ((late_fee_date is not null) = (type = 'dues'));

  update ledger_entries set is_voided_automatically = true where timely_payment_id is not null;

  -- The start of a current pause was not stored, but it followed the last fee.
  insert into late_fee_pauses (community_id, start_date)
  select id, coalesce((
    select max(posted_on) from ledger_entries where community_id = communities.id and dues_charge_id is not null
  ), '1970-01-01')
  from communities where late_fee_cents = 0;

  -- Selections were not stored, so they are inferred from what the money paid.
  update ledger_entries set selected_charge_ids = selections.charge_ids
  from (
    select sources.id, array_agg(distinct charges.id) as charge_ids
    from allocations
    join ledger_entries as sources on sources.id = source_entry_id
    join ledger_entries as charges on charges.id = charge_id
    join units on units.id = sources.unit_id
    where charges.type = 'dues' or sources.payment_ref is not null
      or (charges.due_date > sources.posted_on and sources.amount_cents <> units.dues_cents)
    group by sources.id
  ) as selections
  where ledger_entries.id = selections.id;

  -- A migration has no Clock, so the newest record stands for the time at which the jobs last ran.
  with last_run as (
    select greatest((select max(created_at) from ledger_entries), (select max(built_at) from daily_reports)) as ran_at,
      (select max(sequence_number) from ledger_entries) as last_sequence_number
  ), decisions as (
    select dues.id, last_sequence_number,
      exists (select from ledger_entries where dues_charge_id = dues.id) or (
        late_fee_date <= (ran_at at time zone time_zone)::date
        and outstanding_cents < amount_cents and outstanding_cents <= dues.late_fee_cents
      ) as is_decided,
      case when period_end > period_start + interval '1 month' then 30 else 10 end as lead_days
    from ledger_entries as dues
    join communities on communities.id = community_id
    cross join last_run
    where dues.late_fee_cents is not null and voided_at is null
  )
  update ledger_entries set
    late_fee_review_on = case when not is_decided then late_fee_date end,
    decided_sequence_number = case when is_decided then last_sequence_number end,
    legacy_payment_start = case when is_decided then due_date - lead_days end
  from decisions
  where ledger_entries.id = decisions.id;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCHEMA_SCRIPT + DATA_SCRIPT);
}
