import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCHEMA_SCRIPT = `
  alter type violation_event_kind add value 'fix_reported';
  alter type violation_event_kind add value 'fix_rejected';
  alter type violation_event_kind add value 'hearing_requested';
  alter type violation_event_kind add value 'hearing_scheduled';
  alter type violation_event_kind add value 'hearing_canceled';
  alter type violation_event_kind add value 'decided';
  alter type daily_report_item_kind add value 'hearing';
  alter type daily_report_item_kind add value 'fix_reported';
  alter table violation_events add column is_by_link boolean not null default false;

  alter table communities add column hearing_request_days integer not null default 30;
  call track_more_revisions('communities', 'hearing_request_days');
  -- The period that the letter quotes. Every earlier notice gave 30 days.
  alter table notices add column hearing_request_days integer not null default 30;

  create index ledger_entries_open_fine_index on ledger_entries (community_id)
    where violation_id is not null and outstanding_cents > 0;

  create type hearing_status as enum ('requested', 'scheduled', 'decided', 'canceled', 'closed_by_sale');
  create type hearing_request_source as enum ('app', 'link', 'board');
  create type hearing_result as enum ('dismissed', 'more_time', 'fine');

  create table hearings (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    violation_id uuid not null,
    status hearing_status not null,
    requested_on date,
    request_source hearing_request_source,
    -- The date and time are those that the notice prints.
    hearing_date date,
    hearing_time text check (hearing_time ~ '^[0-2][0-9]:[0-5][0-9]$'),
    location text,
    evidence text,
    notice_letter_id uuid,
    decided_on date,
    outcome hearing_result,
    heard_by text[],
    reason text,
    cure_by date check ((cure_by is not null) = (outcome = 'more_time')),
    fine_cents integer check ((fine_cents is not null) = (outcome = 'fine')),
    decision_letter_id uuid,
    -- Who asked for the hearing or recorded that request.
    created_by uuid references users on delete set null,
    check (num_nulls(requested_on, request_source) in (0, 2)),
    check (num_nulls(hearing_date, hearing_time, location, evidence, notice_letter_id) in (0, 5)),
    check (num_nonnulls(decided_on, outcome, heard_by, reason, decision_letter_id) = (status = 'decided')::integer * 5),
    check (status <> 'requested' or (requested_on is not null and hearing_date is null)),
    check (status not in ('scheduled', 'decided') or hearing_date is not null),
    foreign key (community_id, violation_id) references violations (community_id, id),
    foreign key (community_id, notice_letter_id) references letters (community_id, id),
    foreign key (community_id, decision_letter_id) references letters (community_id, id)
  );
  create index on hearings (violation_id, sequence_number);
  create unique index hearings_pending_key on hearings (community_id, violation_id)
    where status in ('requested', 'scheduled');
  create index on hearings (notice_letter_id);
  create index on hearings (decision_letter_id);
  create index on hearings (created_by);

  -- What the report of a fix adds to the letter's response with the same id.
  create table fix_reports (
    id uuid primary key references letter_responses,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    violation_id uuid not null,
    reported_on date not null,
    rejected_on date,
    unique (id, community_id),
    foreign key (community_id, violation_id) references violations (community_id, id)
  );
  create index on fix_reports (violation_id, sequence_number);

  alter table attachments
    add column fix_report_id uuid,
    add foreign key (community_id, fix_report_id) references fix_reports (community_id, id);
  create index on attachments (fix_report_id, sequence_number) where fix_report_id is not null;
`;

/** Until now an owner asked for a hearing with a sentence in a response. Where no fine has followed, it still counts. */
const DATA_SCRIPT = `
  insert into hearings (id, community_id, violation_id, status, requested_on, request_source, created_by)
  select distinct on (violations.id)
    gen_random_uuid(), violations.community_id, violations.id, 'requested'::hearing_status,
    (responses.created_at at time zone time_zone)::date,
    case when is_by_link then 'link' else 'app' end::hearing_request_source, responses.created_by
  from violations
  join communities on communities.id = violations.community_id
  join notices on notices.violation_id = violations.id
  join letter_responses as responses on responses.letter_id = notices.id
  join ownerships on ownerships.id = violations.ownership_id
  where violations.status in ('noticed', 'escalated') and closed_on is null and text ilike '%I request a hearing%'
    and not exists (select from ledger_entries where violation_id = violations.id and voided_at is null)
  order by violations.id, responses.sequence_number;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCHEMA_SCRIPT + DATA_SCRIPT);
}
