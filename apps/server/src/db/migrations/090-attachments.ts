import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  -- Each kind of record that takes attachments has a column here, with a composite foreign key and an index.
  create table attachments (
    id uuid primary key,
    sequence_number bigint generated always as identity,
    community_id uuid not null,
    file_id uuid not null,
    name text not null default 'Photo',
    request_id uuid,
    violation_id uuid,
    -- Set while the form that uploaded the file has not saved its record.
    expires_at timestamptz,
    created_by uuid references users on delete set null,
    foreign key (community_id, file_id) references files (community_id, id),
    foreign key (community_id, request_id) references requests (community_id, id),
    foreign key (community_id, violation_id) references violations (community_id, id)
  );
  create index on attachments (request_id, sequence_number) where request_id is not null;
  create index on attachments (violation_id, sequence_number) where violation_id is not null;
  create index on attachments (expires_at) where expires_at is not null;
  create index on attachments (file_id);
  create index on attachments (created_by);

  insert into attachments (id, community_id, file_id, request_id, created_by)
    select id, community_id, file_id, request_id, created_by from request_photos order by sequence_number;
  -- Clients chose these ids, and could have used one in both tables.
  insert into attachments (id, community_id, file_id, violation_id, created_by)
    select case when id in (select id from request_photos) then gen_random_uuid() else id end,
      community_id, file_id, violation_id, created_by
    from violation_photos order by sequence_number;
  drop table request_photos, violation_photos;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
