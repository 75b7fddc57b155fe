import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type vote_weighting as enum ('equal', 'share');
  create type voting_channel as enum ('app', 'link', 'paper');
  alter type audit_category add value 'votes';

  alter table meetings
    add column quorum_percent double precision check (quorum_percent between 0 and 100),
    add column vote_weighting vote_weighting not null default 'equal';
  call track_more_revisions('meetings', 'quorum_percent, vote_weighting');

  create table tenant_confirmations (
    community_id uuid primary key references communities
  );

  -- The elections of a meeting share its roll. An election that stands alone has a roll without a meeting.
  create table voter_rolls (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    meeting_id uuid unique,
    vote_weighting vote_weighting not null,
    unique (community_id, id),
    foreign key (community_id, meeting_id) references meetings (community_id, id) on delete cascade
  );

  -- A sale or a correction replaces the row. Links name its id, so they end with it.
  create table voters (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null,
    roll_id uuid not null,
    unit_id uuid not null,
    ownership_id uuid not null,
    owners jsonb not null,
    mailing_address text,
    weight numeric not null check (weight >= 0),
    is_checked_in boolean not null default false,
    search_text text not null generated always as (
      normalize_text(jsonb_path_query_array(owners, '$[*].name')::text)
    ) stored,
    unique (community_id, id),
    unique (roll_id, unit_id),
    foreign key (community_id, roll_id) references voter_rolls (community_id, id) on delete cascade,
    foreign key (community_id, unit_id) references units (community_id, id),
    foreign key (community_id, ownership_id) references ownerships (community_id, id)
  );
  create index on voters (unit_id);
  create index on voters (ownership_id, roll_id);

  create table proxies (
    voter_id uuid primary key,
    community_id uuid not null,
    holder_name text not null,
    normalized_holder_name text not null generated always as (normalize_text(holder_name)) stored,
    channel voting_channel not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, voter_id) references voters (community_id, id) on delete cascade
  );
  create index on proxies (created_by);

  create table holder_check_ins (
    community_id uuid not null,
    roll_id uuid not null,
    normalized_holder_name text not null,
    primary key (roll_id, normalized_holder_name),
    foreign key (community_id, roll_id) references voter_rolls (community_id, id) on delete cascade
  );

  create table meeting_adjournments (
    community_id uuid not null,
    meeting_id uuid not null,
    previous_date timestamptz not null,
    quorum_summary text not null,
    created_at timestamptz not null,
    foreign key (community_id, meeting_id) references meetings (community_id, id) on delete cascade
  );
  create index on meeting_adjournments (meeting_id);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
