import { sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { createDevContext } from '../../dev/context';
import { createLogger } from '../../src/logger';
import { openStorage } from '../../src/storage';
import { acceptMessages, startExpoServer } from '../support/expo';
import { createProductionSettings, spawnServer } from '../support/server-process';
import { startSmtpServer } from '../support/smtp';
import { startStripeServer } from '../support/stripe';
import { startDatabaseProxy, startTcpProxy } from '../support/tcp-proxy';
import { createRetryingClient } from './client';

const SERVER_COMMAND = [process.execPath, '--import', 'tsx', 'apps/server/test/faults/server-entry.ts'];
const APPLICATION_NAME = 'server_under_test';

async function startStandIns() {
  const stripe = await startStripeServer();
  onTestFinished(stripe.close);
  const smtp = await startSmtpServer();
  const pushes = [];
  const expo = await startExpoServer((request) => {
    pushes.push(...request.body);
    return acceptMessages(request);
  });
  onTestFinished(expo.close);
  return {
    stripe,
    emails: smtp.messages,
    pushes,
    smtpProxy: await startTcpProxy({ port: smtp.port }),
    pushProxy: await startTcpProxy({ port: expo.port }),
  };
}

/** Returns the test's own context, whose connections no fault affects. */
async function openTestContext({ DATABASE_URL, MEDIA_DIRECTORY, TOKEN_SECRET }) {
  const logger = createLogger('error');
  const storage = await openStorage(DATABASE_URL, logger);
  onTestFinished(storage.close);
  const settings = { tokenSecret: TOKEN_SECRET };
  return createDevContext({ storage, logger, mediaDirectory: MEDIA_DIRECTORY, settings });
}

/** Starts two server processes on one new database, with the real adapters pointed at loopback stand-ins. */
export async function startCluster() {
  const settings = await createProductionSettings();
  const context = await openTestContext(settings);
  const standIns = await startStandIns();
  const databaseProxy = await startDatabaseProxy(settings.DATABASE_URL);
  const databaseUrl = new URL(databaseProxy.url);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  const servers = [];
  const crashes = [];

  async function startProcess() {
    const server = spawnServer(SERVER_COMMAND, {
      ...settings,
      DATABASE_URL: databaseUrl.href,
      SMTP_PORT: standIns.smtpProxy.port,
      EXPO_BASE_URL: `http://127.0.0.1:${standIns.pushProxy.port}`,
      STRIPE_OPTIONS: JSON.stringify(standIns.stripe.processorOptions),
    });
    void server.waitForExit().then((exit) => exit.exitCode !== null && crashes.push(exit));
    servers.push({ ...server, url: await server.waitForUrl() });
  }

  await Promise.all([startProcess(), startProcess()]);
  return {
    ...standIns,
    ...createRetryingClient(() => servers.map(({ url }) => url)),
    context,
    databaseProxy,
    /** The exit code and error output of each process that ended without being killed. */
    crashes,
    async killAndReplaceProcess() {
      servers.shift().signalProcess('SIGKILL');
      await startProcess();
    },
    terminateDatabaseSessions: () =>
      sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${APPLICATION_NAME}
      `.execute(context.database),
  };
}
