import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const MAILINGS_SCRIPT = `
  create table mailings (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    mailed_on date not null,
    method mailing_method not null,
    tracking_number text not null,
    created_by uuid references users on delete set null,
    unique (id, community_id)
  );
  create index on mailings (community_id, mailed_on, sequence_number);
  create index on mailings (created_by);
  call track_revisions('mailings', 'mailed_on, method, tracking_number');
  insert into mailings (id, community_id, mailed_on, method, tracking_number, created_by)
    select id, community_id, mailed_on, method, tracking_number, created_by from letter_mailings order by mailed_on;

  alter table letter_mailings rename id to mailing_id;
  alter table letter_mailings
    drop constraint notice_mailings_pkey, drop mailed_on, drop method, drop tracking_number, drop created_by,
    add primary key (mailing_id, letter_id),
    add foreign key (community_id, mailing_id) references mailings (community_id, id);
`;

const LETTERS_SCRIPT = `
  create type paper_rule as enum ('on_request', 'when_needed', 'always', 'certified');
  create type paper_need as enum ('required', 'preferred', 'unreachable');
  create type letter_matter_status as enum ('open', 'escalated', 'fixed', 'paid', 'closed');

  alter table letters
    add column deadline_label text,
    add column deadline_date date,
    add check ((deadline_label is null) = (deadline_date is null)),
    add column content_hash text,
    -- Precedes created_at for a letter that waited in the queue.
    add column drafted_at timestamptz,
    add column is_automatic boolean not null default false,
    -- False for a PDF from before addresses were placed for a window envelope.
    add column fits_window boolean not null default false,
    add column paper_rule paper_rule not null default 'when_needed',
    add column paper_need paper_need,
    -- The date from which the letter needs paper if nobody has opened it.
    add column open_by date,
    add column mail_by date,
    add column matter_status letter_matter_status not null default 'open',
    add column is_replaced boolean not null default false,
    add column is_printed boolean not null default false,
    add column opened_on date,
    -- These two repeat the first mailing that delivers the letter.
    add column mailed_on date,
    add column mailing_method mailing_method;

  update letters set
    deadline_label = 'Fix by', deadline_date = notices.cure_by, details = details - 1, is_mailing_canceled = false,
    matter_status = case violations.status
      when 'escalated' then 'escalated' when 'cured' then 'fixed' when 'closed' then 'closed' else 'open'
    end::letter_matter_status,
    is_replaced = exists (
      select from letters as newer where newer.matter_id = letters.matter_id and newer.number > letters.number
    ),
    opened_on = (
      select min(events.created_at at time zone time_zone)::date from violation_events as events
      where events.violation_id = violations.id and events.kind = 'read' and detail = 'Notice ' || letters.number
    ),
    (mailed_on, mailing_method) = (
      select mailings.mailed_on, method from letter_mailings join mailings on mailings.id = mailing_id
      where letter_id = letters.id order by mailings.mailed_on limit 1
    )
  from notices
  join violations on violations.id = notices.violation_id
  join communities on communities.id = violations.community_id
  where notices.id = letters.id;
  update letters set paper_need = 'unreachable'
  where needs_mailing
    or (mailed_on is not null and not (recipients @> '[{"isOnApp": true}]' or recipients @> '[{"hasEmail": true}]'));
  alter table notices drop cure_by;

  alter table letters
    drop needs_mailing,
    alter fits_window set default true,
    add column delivered_on date generated always as (
      case
        when paper_need is null then issued_on
        when paper_need = 'unreachable' then coalesce(mailed_on, opened_on)
        else mailed_on
      end
    ) stored,
    -- The letter is in To mail from this date.
    add column needs_mailing_from date generated always as (
      case
        when mailed_on is not null or is_replaced or is_mailing_canceled then null
        when matter_status = 'paid' or matter_status = 'closed' then null
        when paper_need = 'required' or paper_need = 'preferred' then issued_on
        when opened_on is not null then null
        when paper_need = 'unreachable' then issued_on
        when matter_status <> 'fixed' then open_by
      end
    ) stored;
  create index on letters (community_id, needs_mailing_from) where needs_mailing_from is not null;
  create unique index letters_current_key on letters (matter_id, kind, ownership_id) where not is_replaced;
`;

const RELATED_TABLES_SCRIPT = `
  alter type letter_event_kind add value 'mailing_corrected';
  alter type letter_event_kind add value 'mailing_removed';
  alter type letter_event_kind add value 'mailing_canceled';
  alter type letter_event_kind add value 'mailing_restored';
  alter type letter_event_kind add value 'copied';
  alter type letter_event_kind add value 'replied';
  alter type daily_report_item_kind add value 'letters_to_mail';

  alter table letter_events add column is_by_link boolean not null default false;
  alter table letter_responses
    add column is_by_link boolean not null default false,
    add column is_from_board boolean not null default false;

  alter table notice_copies rename to letter_copies;
  alter table letter_copies rename notice_id to letter_id;

  alter table attachments
    add column letter_id uuid,
    add foreign key (community_id, letter_id) references letters (community_id, id);
  create index on attachments (letter_id, sequence_number) where letter_id is not null;

  create table letter_wordings (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    kind text not null,
    -- Null for the wording of the whole kind.
    matter_id uuid,
    -- The edited passages, by key.
    texts jsonb not null default '{}',
    -- The wording of one letter lapses after the day on which that letter is issued.
    used_on date,
    unique nulls not distinct (community_id, kind, matter_id)
  );
  call track_revisions('letter_wordings', 'texts');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, MAILINGS_SCRIPT + LETTERS_SCRIPT + RELATED_TABLES_SCRIPT);
}
