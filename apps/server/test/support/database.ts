import { sql } from 'kysely';
import pg from 'pg';
import { inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { createLogger } from '../../src/logger';
import { openStorage } from '../../src/storage';

let fileDatabase;

/** Deleting takes a fifth of the time of truncating. In a single statement, the order of tables does not matter. */
async function buildClearScript(database) {
  const { rows } = await sql`
    select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(kysely_|audit_events$)'`.execute(database);
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`);
  return `
    truncate audit_events;
    alter table journal_entries disable trigger reject_change;
    alter table journal_lines disable trigger reject_change;
    with ${deletions.join(', ')} delete from pgboss.job;
    alter table journal_entries enable trigger reject_change;
    alter table journal_lines enable trigger reject_change`;
}

async function openFileDatabase() {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const storage = await openStorage(databaseUrl, createLogger('error'));
  // A connection of its own keeps the plans of the foreign key checks cached.
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return { databaseUrl, storage, client, clearScript: await buildClearScript(storage.database) };
}

/** Returns the database of the current test file, emptied of all rows. */
export async function getEmptyDatabase() {
  fileDatabase ??= await openFileDatabase();
  await fileDatabase.client.query(fileDatabase.clearScript);
  return fileDatabase;
}

export async function dropFileDatabase() {
  if (fileDatabase !== undefined) {
    const { databaseUrl, storage, client } = fileDatabase;
    fileDatabase = undefined;
    await client.end();
    await storage.close();
    await dropDatabase(databaseUrl);
  }
}
