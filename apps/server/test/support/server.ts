import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createApiClient, createInjectionTransport } from '../../dev/api-client';
import { createDevContext, drainQueues } from '../../dev/context';
import { createApp } from '../../src/app';
import { scheduledJobs } from '../../src/jobs/schedule';
import { getEmptyDatabase } from './database';
import { testLogger } from './error-logs';

/** Apps that no test is using, each with the context object that its routes read. */
const idleInstances = [];

async function createInstance(context) {
  const app = await createApp(context);
  onTestFinished(() => app.close());
  return { app, context };
}

/** Registering the routes takes longer than most tests, so this gives an earlier test's app the fields of `context`. */
async function acquireInstance(context) {
  const instance = idleInstances.pop() ?? { app: await createApp(context), context };
  Object.assign(instance.context, context);
  onTestFinished(async () => {
    if (instance.app.server.listening) {
      await instance.app.close();
    } else {
      idleInstances.push(instance);
    }
  });
  return instance;
}

/** Starts the app on an empty database with its clock frozen at `now`. No worker or scheduler runs. */
export async function createTestServer({
  now = '2027-03-10T17:00:00Z',
  settings,
  logger,
  ...overrides
} = {}) {
  const { databaseUrl, storage } = await getEmptyDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoa-media-'));
  onTestFinished(() => rm(mediaDirectory, { recursive: true }));
  // `createApp` reads the logger and some settings once. Routes read every other field on each request.
  const getInstance = settings === undefined && logger === undefined ? acquireInstance : createInstance;
  const { app, context } = await getInstance({
    ...createDevContext({ storage, logger: logger ?? testLogger, mediaDirectory, settings }),
    ...overrides,
  });
  context.clock.freezeAt(now);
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
