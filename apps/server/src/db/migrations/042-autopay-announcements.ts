import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- What a payer was told, in the consent or in a change e-mail. No debit is larger or earlier.
  create table autopay_announcements (
    id bigint generated always as identity primary key,
    community_id uuid not null,
    setup_ref text not null,
    dues_cents integer not null check (dues_cents >= 0),
    billing_period_months integer not null,
    due_day integer not null,
    -- The terms apply to dues that fall due in this month or later, until a newer row replaces them.
    first_month date not null,
    earliest_debit_date date not null,
    announced_on date
  );
  create index on autopay_announcements (setup_ref, id);
  create index on autopay_announcements (community_id);

  -- The date of these was not stored.
  insert into autopay_announcements
    (community_id, setup_ref, dues_cents, billing_period_months, due_day, first_month, earliest_debit_date)
  select community_id, setup_ref, notified_dues_cents, notified_period_months, notified_due_day,
    date_trunc('month', coalesce(enrolled_on, next_due_date)), coalesce(enrolled_on, next_due_date)
  from autopay_enrollments join communities on communities.id = community_id;

  alter table autopay_enrollments
    drop column notified_dues_cents,
    drop column notified_period_months,
    drop column notified_due_day,
    add column is_method_unusable boolean not null default false,
    add column is_method_detached boolean not null default false,
    add unique (setup_ref, community_id);
  create index on autopay_enrollments (ownership_id, consented_at);
  create index on autopay_enrollments (method_ref) where status = 'active';
  create index autopay_enrollments_attached_index on autopay_enrollments (ownership_id)
    where status = 'ended' and not is_method_detached;

  alter table autopay_announcements
    add foreign key (setup_ref, community_id) references autopay_enrollments (setup_ref, community_id)
      on delete cascade;

  create type autopay_exception_type as enum ('excess', 'delay');

  -- The dues about which the payer has been told that autopay takes less, or takes it later.
  create table autopay_exceptions (
    charge_id uuid not null,
    type autopay_exception_type not null,
    community_id uuid not null,
    primary key (charge_id, type),
    foreign key (community_id, charge_id) references ledger_entries (community_id, id)
  );
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
