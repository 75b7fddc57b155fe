import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  alter type violation_event_kind add value 'copied';

  create table notice_copies (
    id uuid primary key default gen_random_uuid(),
    community_id uuid not null,
    notice_id uuid not null,
    resident_id uuid,
    -- Outlasts the tenant's place on the roster.
    tenant_name text not null,
    file_id uuid not null unique,
    read_at timestamptz,
    created_by uuid references users on delete set null,
    created_at timestamptz not null,
    unique (notice_id, resident_id),
    foreign key (community_id, notice_id) references notices (community_id, id),
    foreign key (community_id, resident_id) references residents (community_id, id)
      on delete set null (resident_id),
    foreign key (community_id, file_id) references files (community_id, id)
  );
  create index on notice_copies (resident_id);
  create index on notice_copies (created_by);
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
