import pg from 'pg';
import { inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { createLogger } from '../../src/logger';
import { openStorage } from '../../src/storage';

let fileDatabase;

const WRITTEN_TABLES_QUERY = {
  name: 'written_tables',
  text: `
    select relname from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname !~ '^(kysely_|audit_events$)'
      and pg_relation_size(oid) > 0`,
};

/** Deleting takes a fifth of the time of truncating. In a single statement, the order of tables does not matter. */
async function buildClearScript(client) {
  const { rows } = await client.query(WRITTEN_TABLES_QUERY);
  const tableNames = ['pgboss.job', ...rows.map(({ relname }) => relname)];
  const deletions = tableNames.map((tableName, index) => `deletion_${index} as (delete from ${tableName})`);
  return `
    truncate audit_events;
    alter table journal_entries disable trigger reject_change;
    alter table journal_lines disable trigger reject_change;
    with ${deletions.join(', ')} select;
    alter table journal_entries enable trigger reject_change;
    alter table journal_lines enable trigger reject_change`;
}

async function openFileDatabase() {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const storage = await openStorage(databaseUrl, createLogger('error'));
  // This connection plans each foreign key check only once.
  const client = new pg.Client({
    connectionString: databaseUrl,
    options: '-c plan_cache_mode=force_generic_plan',
  });
  await client.connect();
  return { databaseUrl, storage, client };
}

/** Returns the database of the current test file, emptied of all rows. */
export async function getEmptyDatabase() {
  fileDatabase ??= await openFileDatabase();
  await fileDatabase.client.query(await buildClearScript(fileDatabase.client));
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
