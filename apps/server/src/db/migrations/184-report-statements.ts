import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter table treasurer_reports
    -- The name that the report prints, which stays when its user is renamed or deleted.
    add column reviewer_name text not null default '',
    add unique (community_id, id);

  alter table attachments add column treasurer_report_id uuid,
    add foreign key (community_id, treasurer_report_id) references treasurer_reports (community_id, id);
  create index on attachments (treasurer_report_id, sequence_number) where treasurer_report_id is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
