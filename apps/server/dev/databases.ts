import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createUnreachableDatabaseError } from '../src/db/connection';
import { readDevConfiguration } from './environment';

const UNKNOWN_DATABASE_CODE = '3D000';

function getDatabaseIdentifier(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database of the PostgreSQL server at `databaseUrl`. */
async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: Error) => {
    throw createUnreachableDatabaseError(error);
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect().then(
    () => client.end(),
    (error: NodeJS.ErrnoException) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) {
        throw createUnreachableDatabaseError(error);
      }
      return createDatabase(databaseUrl);
    },
  );
}

function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl === undefined ? 'template0' : getDatabaseIdentifier(templateUrl);
  const statement = `create database ${getDatabaseIdentifier(databaseUrl)} template ${template} encoding 'UTF8'`;
  return runAdminStatement(databaseUrl, statement);
}

/** Creates a uniquely named database beside DATABASE_URL, empty or cloned from `templateUrl`. Returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    readDevConfiguration().DATABASE_URL,
    `hoa_temporary_${randomUUID()}`,
  );
  await createDatabase(databaseUrl, templateUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runAdminStatement(databaseUrl, `drop database ${getDatabaseIdentifier(databaseUrl)} with (force)`);
}
