import { sql } from 'kysely';
import type { Context } from '../../src/context';
import type { ServerHandle } from '../factories';
import { seedDemo } from '.';

/** The seed spans many transactions, so this empty schema exists from before the first until after the last. */
const MARKER_SCHEMA_NAME = 'unfinished_demo';

/** Empties the database after an interrupted seed. It holds nothing else, because the server never listened. */
export async function deleteUnfinishedDemo({ database, jobQueue }: Context): Promise<void> {
  const schemas = await database.introspection.getSchemas();
  if (schemas.some(({ name }) => name === MARKER_SCHEMA_NAME)) {
    await jobQueue.deleteAllJobs();
    await sql`truncate users, communities cascade`.execute(database);
    await database.schema.dropSchema(MARKER_SCHEMA_NAME).execute();
  }
}

export async function seedEmptyDatabase(server: ServerHandle): Promise<void> {
  const { database, clock } = server.context;
  const { rows } = await sql`select id from users union all select id from communities limit 1`.execute(
    database,
  );
  if (rows.length === 0) {
    console.log('Seeding the demo community...');
    await database.schema.createSchema(MARKER_SCHEMA_NAME).execute();
    await seedDemo(server);
    await database.schema.dropSchema(MARKER_SCHEMA_NAME).execute();
    clock.runFrom(new Date().toISOString());
  }
}
