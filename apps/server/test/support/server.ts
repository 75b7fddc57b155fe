import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createApiClient, createInjectionTransport } from '../../dev/api-client';
import { createDevContext, drainQueues } from '../../dev/context';
import { createApp } from '../../src/app';
import { scheduledJobs } from '../../src/jobs/schedule';
import { createLogger } from '../../src/logger';
import { getEmptyDatabase } from './database';

/** Starts the app on an empty database with its clock frozen at `now`. No worker or scheduler runs. */
export async function createTestServer({ now = '2027-03-10T17:00:00Z', settings = {}, ...overrides } = {}) {
  const { databaseUrl, storage } = await getEmptyDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoa-media-'));
  const context = {
    ...createDevContext({ storage, logger: createLogger('error'), mediaDirectory, settings }),
    ...overrides,
  };
  context.clock.freezeAt(now);
  const app = await createApp(context);
  onTestFinished(async () => {
    await app.close();
    await rm(mediaDirectory, { recursive: true });
  });
  const transport = createInjectionTransport(app);
  return { app, context, transport, databaseUrl, mediaDirectory, anonymous: createApiClient(transport) };
}

export function setClock(server, now) {
  server.context.clock.freezeAt(now);
}

/** Runs a scheduled job, after moving the clock to `now` if it is given. */
export async function runJob(server, jobName, now = server.context.clock.getNow()) {
  setClock(server, now);
  await scheduledJobs.get(jobName)(server.context);
}

/** Delivers everything queued and returns all e-mails sent so far. */
export async function getSentEmails(server) {
  await drainQueues(server.context);
  return server.context.mailer.sentEmails;
}

/** Delivers everything queued and returns all pushes sent so far. */
export async function getSentPushes(server) {
  await drainQueues(server.context);
  return server.context.pushSender.sentMessages;
}
