import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- An enum label holds 63 bytes, and the Office types are longer.
  alter table files alter column content_type type text;
  drop type file_content_type;
  alter table files add check (content_type in (
    'application/pdf', 'image/jpeg', 'image/png', 'text/csv',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'
  ));

  -- Hides a document from tenants in a category that they otherwise see.
  alter table documents add column is_owners_only boolean not null default false;
  call track_revisions('documents', 'title, category, visibility, is_owners_only');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
