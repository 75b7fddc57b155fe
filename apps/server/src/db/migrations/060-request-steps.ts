import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter type request_event add value 'decline';
  alter type request_event add value 'undo_resolve';
  alter type request_event add value 'undo_close';
  alter type request_event add value 'assign';
  alter type request_event add value 'unassign';

  alter table requests add column is_declined boolean not null default false,
    add check (status = 'closed' or not is_declined);

  -- The contractor whom an 'assign' or 'unassign' step names.
  alter table request_status_changes add column assignee text;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
