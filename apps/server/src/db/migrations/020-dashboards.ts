import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type daily_report_item_kind as enum (
    'cure_passed', 'overdue_account', 'old_request', 'notice_to_mail', 'join_request', 'cure_due',
    'new_request', 'event'
  );

  create table daily_reports (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    date date not null,
    item_count integer not null,
    built_at timestamptz not null,
    -- False while the report has only been built by hand.
    is_sent boolean not null default false,
    unique (id, community_id),
    unique (community_id, date)
  );

  create table daily_report_items (
    community_id uuid not null,
    report_id uuid not null,
    position integer not null,
    kind daily_report_item_kind not null,
    -- No foreign key: the item outlives a decided join request or a deleted event.
    ref_id uuid not null,
    ownership_id uuid check ((ownership_id is not null) = (kind = 'overdue_account')),
    -- The record's status when the report was built, for the kinds that are done once it changes.
    record_status text,
    title text not null,
    detail text not null,
    age_days integer not null,
    primary key (report_id, position),
    foreign key (community_id, report_id) references daily_reports (community_id, id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id)
  );

  create table setup_dismissals (
    community_id uuid primary key references communities
  );
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
