import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type ballot_type as enum ('secret', 'signed');
  alter type daily_report_item_kind add value 'election';

  create table elections (
    id uuid primary key,
    community_id uuid not null references communities,
    meeting_id uuid,
    -- Set at opening.
    roll_id uuid,
    title text not null,
    ballot_type ballot_type not null,
    is_paper_only boolean not null default false,
    -- A weight would identify the unit of a secret ballot.
    vote_weighting vote_weighting not null check (ballot_type = 'signed' or vote_weighting = 'equal'),
    quorum_percent double precision check (quorum_percent between 0 and 100),
    questions jsonb not null,
    closes_at timestamptz not null,
    reminded_on date,
    cancel_reason text,
    -- Set at closing, with the weight of the roll.
    final_quorum jsonb,
    final_roll_weight numeric check ((final_roll_weight is null) = (final_quorum is null)),
    -- Set at closing too, unless paper ballots must be counted first.
    counted_at timestamptz check (counted_at is null or final_quorum is not null),
    is_unclosed boolean not null generated always as (
      roll_id is not null and final_quorum is null and cancel_reason is null
    ) stored,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    check (meeting_id is not null or quorum_percent is not null),
    check (cancel_reason is null or final_quorum is null),
    unique (community_id, id),
    unique (community_id, id, ballot_type),
    foreign key (community_id, meeting_id) references meetings (community_id, id) on delete cascade,
    foreign key (community_id, roll_id) references voter_rolls (community_id, id) on delete cascade
  );
  create index on elections (community_id, closes_at, id);
  create index on elections (community_id) where counted_at is null;
  create index on elections (closes_at) where is_unclosed;
  create index on elections (meeting_id);
  create index on elections (roll_id);
  create index on elections (created_by);
  call track_revisions('elections', 'title, ballot_type, vote_weighting, quorum_percent, questions, closes_at');

  -- That a unit voted. A replaced signed ballot stays, so that removing a paper entry can restore it.
  create table votes (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    election_id uuid not null,
    ballot_type ballot_type not null,
    voter_id uuid not null,
    marks text check ((marks is null) = (ballot_type = 'secret')),
    channel voting_channel not null,
    is_by_proxy boolean not null check (channel = 'paper' or not is_by_proxy),
    is_current boolean not null default true check (is_current or ballot_type = 'signed'),
    voted_on date not null,
    created_by uuid references users on delete set null,
    foreign key (community_id, election_id, ballot_type) references elections (community_id, id, ballot_type)
      on delete cascade,
    foreign key (community_id, voter_id) references voters (community_id, id)
  );
  create unique index votes_current_key on votes (election_id, voter_id) where is_current;
  create index on votes (election_id);
  create index on votes (voter_id);
  create index on votes (created_by);

  -- All secret ballots of an election, sorted by content. A row for each ballot would not be secret: its xmin
  -- would equal that of its vote, and its ctid would follow the order of voting.
  create table ballot_boxes (
    election_id uuid primary key,
    community_id uuid not null,
    ballots text[] not null,
    foreign key (community_id, election_id) references elections (community_id, id) on delete cascade
  );

  create table paper_counts (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    election_id uuid not null,
    ballot_count integer not null check (ballot_count >= 0),
    totals jsonb not null,
    is_confirmed boolean not null default false,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, election_id) references elections (community_id, id)
  );
  create index on paper_counts (election_id, sequence_number);
  create index on paper_counts (created_by);

  -- Listed with the result of its election, or else with that of every election on its roll.
  create table voter_roll_events (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    roll_id uuid not null,
    election_id uuid,
    summary text not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    foreign key (community_id, roll_id) references voter_rolls (community_id, id) on delete cascade,
    foreign key (community_id, election_id) references elections (community_id, id) on delete cascade
  );
  create index on voter_roll_events (roll_id, sequence_number);
  create index on voter_roll_events (election_id);
  create index on voter_roll_events (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
