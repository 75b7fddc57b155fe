import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, inject } from 'vitest';
import { createInjectionTransport } from '../../../dev/api-client';
import { createDevContext } from '../../../dev/context';
import { createTemporaryDatabase, dropDatabase } from '../../../dev/databases';
import { createApp } from '../../../src/app';
import { createLogger } from '../../../src/logger';
import { openStorage } from '../../../src/storage';
import { testLogger } from '../../support/error-logs';

/** Starts one server for a whole file, for tests whose data is too slow to build for each of them. */
export async function createSharedServer() {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
  const storage = await openStorage(databaseUrl, createLogger('error'));
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoa-media-'));
  const context = createDevContext({ storage, logger: testLogger, mediaDirectory });
  context.clock.freezeAt('2027-03-10T17:00:00Z');
  const app = await createApp(context);
  afterAll(async () => {
    await app.close();
    await storage.close();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });
  return { app, context, databaseUrl, mediaDirectory, transport: createInjectionTransport(app) };
}
