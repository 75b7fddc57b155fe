import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter type daily_report_item_kind add value 'application';
  alter type agenda_item_kind add value 'application' after 'request';

  alter table communities add column application_review_days integer not null default 30;
  call track_more_revisions('communities', 'application_review_days');

  create type application_status as enum ('in_review', 'reconsidering', 'approved', 'denied', 'withdrawn', 'closed');

  create table applications (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null references communities,
    ownership_id uuid not null,
    title text not null,
    description text not null,
    search_text text not null generated always as (normalize_text(title || ' ' || description)) stored,
    -- Repeats its rows of attachments, so that a change to them is a revision.
    attachment_ids uuid[] not null default '{}',
    is_entered_by_board boolean not null,
    received_on date not null,
    status application_status not null,
    decision_due_date date not null,
    question_asked_on date,
    decision_letter_id uuid,
    decision_text text not null default '',
    decision_rule text not null default '',
    -- What later owners see of an approval. A sale sets these, without the seller's name.
    buyer_title text,
    buyer_conditions text,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (id, community_id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id),
    foreign key (community_id, decision_letter_id) references letters (community_id, id),
    check (status = 'closed' or (decision_letter_id is null) = (status in ('in_review', 'withdrawn'))),
    check ((buyer_title is null) = (buyer_conditions is null)),
    check (buyer_title is null or status = 'approved')
  );
  create index on applications (community_id, sequence_number);
  create index on applications (community_id, status, sequence_number);
  create index on applications (community_id, decision_due_date, sequence_number)
    where status in ('in_review', 'reconsidering');
  create index on applications (ownership_id);
  create index on applications (decision_letter_id);
  create index on applications (created_by);
  call track_revisions('applications', 'title, description, attachment_ids, received_on');

  create type application_event_kind as enum (
    'submit', 'edit', 'ask', 'answer', 'record_answer', 'withdraw', 'resubmit', 'undo_withdrawal', 'approve', 'deny',
    'correct', 'revoke', 'request_reconsideration', 'cancel_reconsideration', 'close_by_sale', 'undo_sale'
  );

  create table application_events (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    application_id uuid not null,
    kind application_event_kind not null,
    -- Precedes created_at for what the board received on paper.
    date date not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, application_id) references applications (community_id, id) on delete cascade
  );
  create index on application_events (application_id, sequence_number);
  create index on application_events (created_by);

  alter table attachments
    add column application_id uuid,
    add foreign key (community_id, application_id) references applications (community_id, id);
  create index on attachments (application_id, sequence_number) where application_id is not null;

  -- Each kind of record that takes comments has a column here.
  alter table request_comments rename to comments;
  alter table comments
    alter request_id drop not null,
    add column application_id uuid,
    add foreign key (community_id, application_id) references applications (community_id, id) on delete cascade,
    add constraint comments_parent_check check (num_nonnulls(request_id, application_id) = 1);
  create index on comments (application_id, sequence_number) where application_id is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
