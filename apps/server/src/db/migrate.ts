import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import type { Database } from './connection';

export function createMigrator(database: Database): Migrator {
  const provider = new FileMigrationProvider({
    fs,
    path,
    migrationFolder: path.join(import.meta.dirname, 'migrations'),
    import: (filePath) => import(pathToFileURL(filePath).href),
  });
  return new Migrator({ db: database.withoutPlugins(), provider });
}

export async function migrateDatabase(database: Database): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error !== undefined) {
    throw new Error('Database migration failed', { cause: error });
  }
}
