import { cp, mkdtemp, readdir, readFile, rm, utimes } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { mapValues } from 'es-toolkit';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';
import { createApiClient, createInjectionTransport } from '../../../dev/api-client';
import { createDevContext } from '../../../dev/context';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/databases';
import { createApp } from '../../../src/app';
import { createLogger } from '../../../src/logger';
import { openStorage } from '../../../src/storage';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixture');

/** Stripe lists the payments that version 1 made. The fake processor lists only intents that have these two fields. */
const FAKE_PROCESSOR_UPGRADE = `
  update fake_processor.intents set intent = intent || jsonb_build_object(
    'accountRef', (select account_ref from public.payment_accounts),
    'lastActiveAt', intent #>> '{confirmation, confirmedAt}'
  )`;

export const manifest = JSON.parse(await readFile(path.join(FIXTURE_DIRECTORY, 'manifest.json'), 'utf8'));

export async function readCompressedFixture(fileName) {
  return gunzipSync(await readFile(path.join(FIXTURE_DIRECTORY, fileName))).toString();
}

export const recordedResponses = JSON.parse(await readCompressedFixture('responses.json.gz'));

async function restoreDatabase(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(await readCompressedFixture('database.sql.gz'));
    await client.query(FAKE_PROCESSOR_UPGRADE);
  } finally {
    await client.end();
  }
}

async function restoreMediaDirectory() {
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoa-media-'));
  await cp(path.join(FIXTURE_DIRECTORY, 'media'), mediaDirectory, { recursive: true });
  // A marker's modification time says when its file was written, and Git does not store that time.
  const markerDirectory = path.join(mediaDirectory, 'pending');
  const now = new Date(manifest.now);
  for (const markerName of await readdir(markerDirectory)) {
    await utimes(path.join(markerDirectory, markerName), now, now);
  }
  return mediaDirectory;
}

/**
 * Starts the app on a copy of `templateUrl`, at the instant when version 1 stopped. No worker or scheduler runs.
 * `callers` use the access tokens that version 1 issued.
 */
async function startServer(templateUrl) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const mediaDirectory = await restoreMediaDirectory();
  const errorLogLines = [];
  const logger = createLogger('error', { write: (line) => errorLogLines.push(line) });
  const storage = await openStorage(databaseUrl, logger);
  const context = createDevContext({ storage, logger, mediaDirectory });
  context.clock.freezeAt(manifest.now);
  const app = await createApp(context);
  const transport = createInjectionTransport(app);
  const callers = mapValues(manifest.accessTokens, (accessToken) =>
    createApiClient(transport, { accessToken, communityId: manifest.communityId }),
  );

  async function stopServer() {
    await app.close();
    await storage.close();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  }

  return { app, context, callers, anonymous: createApiClient(transport), errorLogLines, stop: stopServer };
}

/** Restores and migrates the fixture's database once for the calling test file. Each server gets its own copy. */
export function setUpUpgradedDatabase() {
  let templateUrl;
  beforeAll(async () => {
    templateUrl = await createTemporaryDatabase();
    await restoreDatabase(templateUrl);
    const storage = await openStorage(templateUrl, createLogger('error'));
    await storage.close();
  });
  afterAll(() => dropDatabase(templateUrl));
  return { startUpgradedServer: () => startServer(templateUrl) };
}
