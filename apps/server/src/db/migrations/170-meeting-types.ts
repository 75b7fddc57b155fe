import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type meeting_type as enum ('board', 'annual', 'special');
  alter table meetings
    add column title text not null default '',
    add column type meeting_type not null default 'board';
  call track_more_revisions('meetings', 'title, type');
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
