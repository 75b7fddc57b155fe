import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- One row for each time that a month was closed. Reopening deletes the closed_months row of the same id.
  create table treasurer_reports (
    id uuid primary key,
    community_id uuid not null references communities,
    month_start date not null,
    figures jsonb not null,
    bank_account_count integer not null,
    exception_count integer not null,
    -- The text of both PDF files, which are drawn from it on each download.
    content jsonb not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    reviewed_by uuid references users on delete set null check (reviewed_by <> created_by),
    reviewed_at timestamptz,
    review_note text not null default '',
    reopened_by uuid references users on delete set null,
    reopened_at timestamptz,
    reopen_reason text not null default ''
  );
  create index on treasurer_reports (community_id, month_start);
  create unique index treasurer_reports_current_key on treasurer_reports (community_id, month_start)
    where reopened_at is null;
  create index on treasurer_reports (created_by);
  create index on treasurer_reports (reviewed_by);
  create index on treasurer_reports (reopened_by) where reopened_by is not null;

  create trigger reject_change before update of month_start, figures, content on treasurer_reports
    for each row execute function reject_journal_change();

  alter type agenda_item_kind add value 'treasurer_report' before 'request';
  alter type daily_report_item_kind add value 'month_to_close';
  alter type daily_report_item_kind add value 'report_to_review';
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
