import path from 'node:path';
import { generate, PostgresDialect } from 'kysely-codegen';
import { connectDatabase } from '../src/db/connection';
import { migrateDatabase } from '../src/db/migrate';
import { createLogger } from '../src/logger';
import { createTemporaryDatabase, dropDatabase } from './databases';

const databaseUrl = await createTemporaryDatabase();
const database = await connectDatabase(databaseUrl, createLogger('error'));
try {
  await migrateDatabase(database);
  await generate({
    db: database.withoutPlugins(),
    dialect: new PostgresDialect(),
    camelCase: true,
    outFile: path.join(import.meta.dirname, '../src/db/schema.ts'),
    // These match the type parsers in `connection.ts`.
    typeMapping: { date: 'string', timestamptz: 'string', int8: 'number' },
    // A check constraint, which the generator does not read, limits this column to the contract's values.
    overrides: { columns: { 'files.content_type': 'StoredContentType' } },
    customImports: { StoredContentType: '@hoa/contract' },
  });
} finally {
  await database.destroy();
  await dropDatabase(databaseUrl);
}
