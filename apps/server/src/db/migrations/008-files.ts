import type { Kysely } from 'kysely';
import { runScript } from '../run-script';

const SCRIPT = `
  create type file_content_type as enum ('application/pdf', 'image/jpeg', 'image/png');

  create table files (
    id uuid primary key,
    community_id uuid not null references communities,
    path text not null unique,
    thumbnail_path text unique,
    content_type file_content_type not null,
    size_bytes integer not null,
    -- In pixels; 0 for a PDF.
    width integer not null,
    height integer not null,
    created_at timestamptz not null,
    -- Set when a record stops using the file. The cleanup job then deletes it, unless a foreign key refuses.
    released_at timestamptz,
    unique (community_id, id)
  );
  create index on files (released_at) where released_at is not null;
`;

export function up(database: Kysely<unknown>): Promise<void> {
  return runScript(database, SCRIPT);
}
