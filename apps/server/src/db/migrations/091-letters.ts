import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table notices rename to letters;
  alter table letters rename category to subject;
  alter table notice_photos rename to letter_photos;
  alter table letter_photos rename notice_id to letter_id;
  alter table notice_reads rename to letter_reads;
  alter table letter_reads rename notice_id to letter_id;
  alter table notice_responses rename to letter_responses;
  alter table letter_responses rename notice_id to letter_id;
  alter table notice_mailings rename to letter_mailings;
  alter table letter_mailings rename notice_id to letter_id;
  create index on letter_reads (letter_id);
  update community_counters set name = 'letter' where name = 'notice';

  -- What a violation notice adds to the letter with the same id.
  create table notices (
    id uuid primary key,
    community_id uuid not null,
    violation_id uuid not null,
    observed_on date not null,
    cure_by date not null,
    foreign key (community_id, id) references letters (community_id, id),
    foreign key (community_id, violation_id) references violations (community_id, id)
  );
  create index on notices (violation_id);
  insert into notices select id, community_id, violation_id, observed_on, cure_by from letters;

  alter table letters
    add column kind text,
    -- The record that the letter is about. Its table depends on the kind.
    add column matter_id uuid,
    add column title text,
    add column details jsonb,
    add column is_mailing_canceled boolean not null default false;
  update letters set kind = 'violation_notice', matter_id = violation_id, title = 'Notice of violation',
    details = jsonb_build_array(
      jsonb_build_object('label', 'Observed', 'value', to_char(observed_on, 'FMMonth FMDD, YYYY')),
      jsonb_build_object('label', 'Fix by', 'value', to_char(cure_by, 'FMMonth FMDD, YYYY'))
    ),
    is_mailing_canceled = (select status = 'closed' from violations where violations.id = violation_id);
  alter table letters
    alter kind set not null, alter matter_id set not null, alter title set not null, alter details set not null,
    drop violation_id, drop observed_on, drop cure_by;
  create index on letters (matter_id, number);
  create index on letters (community_id, matter_id) where needs_mailing;

  create type letter_event_kind as enum ('mailed', 'read', 'acknowledged', 'responded');
  create table letter_events (
    -- A violation's history merges both tables, so they share one order.
    id bigint primary key default nextval('violation_events_id_seq'),
    community_id uuid not null,
    letter_id uuid not null,
    kind letter_event_kind not null,
    detail text not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, letter_id) references letters (community_id, id)
  );
  create index on letter_events (letter_id);
  create index on letter_events (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
