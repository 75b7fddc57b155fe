import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- One row for each occurrence. Completing one inserts the next of its series.
  create table deadlines (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null references communities,
    series_id uuid not null default gen_random_uuid(),
    occurrence_number integer not null default 1,
    title text not null,
    note text not null default '',
    due_on date not null,
    -- The day of the month that the board chose. due_on is earlier in a month that lacks it.
    due_day integer not null check (due_day between 1 and 31),
    recurrence_months integer not null default 0 check (recurrence_months >= 0),
    lead_days integer not null check (lead_days >= 0),
    assignee_membership_id uuid,
    vendor_id uuid,
    document_id uuid,
    completed_on date,
    completed_by uuid references users on delete set null,
    created_by uuid references users on delete set null,
    unique (series_id, occurrence_number),
    foreign key (community_id, assignee_membership_id) references memberships (community_id, id)
      on delete set null (assignee_membership_id),
    foreign key (community_id, vendor_id) references vendors (community_id, id),
    foreign key (community_id, document_id) references documents (community_id, id)
      on delete set null (document_id)
  );
  create index on deadlines (community_id, due_on, id) where completed_on is null;
  create index on deadlines (community_id, completed_on, id);
  create index on deadlines (assignee_membership_id);
  create index on deadlines (document_id);
  create index on deadlines (completed_by);
  create index on deadlines (created_by);
  call track_revisions('deadlines', 'title, note, due_on, recurrence_months, lead_days,
    assignee_membership_id, vendor_id, document_id');

  alter type agenda_item_kind add value 'deadline' before 'custom';
  alter type daily_report_item_kind add value 'deadline_passed';
  alter type daily_report_item_kind add value 'deadline_due';
  alter type audit_category add value 'deadlines';
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
