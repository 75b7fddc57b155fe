import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- created_by and created_at are those of the withdrawal. The document has those of the publication.
  create table withdrawn_minutes (
    community_id uuid not null,
    meeting_id uuid not null,
    version_number integer not null check (version_number > 0),
    document_id uuid not null unique,
    reason text not null,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    primary key (meeting_id, version_number),
    foreign key (community_id, meeting_id) references meetings (community_id, id),
    foreign key (community_id, document_id) references documents (community_id, id)
  );
  create index on withdrawn_minutes (created_by);

  -- True for an item that was published without the board's mark, which it now needs.
  -- It stays as published, and becomes confidential if its minutes are withdrawn.
  alter table agenda_items add column is_published_unreviewed boolean not null default false;

  update agenda_items
  set is_confidential = meetings.document_id is null, is_published_unreviewed = meetings.document_id is not null
  from meetings
  where meetings.id = meeting_id and not is_confidential and (
    kind = 'event'
    or (kind = 'request' and exists (select from requests where id = ref_id and requests.ownership_id is not null))
  );
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
