import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { getLimitSettings } from '../src/configuration';
import { ConfigurationError } from '../src/errors';
import { startScheduler } from '../src/jobs/schedule';
import { startWorkers } from '../src/jobs/workers';
import { runProcess, type RunningServer } from '../src/run-process';
import { createDatabaseIfMissing } from './databases';
import { readDevConfiguration, REPOSITORY_DIRECTORY } from './environment';
import { describeDemo } from './seed';
import { deleteUnfinishedDemo, seedEmptyDatabase } from './seed/first-run';
import { createDevServer } from './server';

const LOOPBACK_HOST = '127.0.0.1';

const { values: options } = parseArgs({
  options: {
    host: { type: 'string', default: LOOPBACK_HOST },
    'no-seed': { type: 'boolean' },
    'no-scheduler': { type: 'boolean' },
    'preview-url': { type: 'string' },
  },
});

/** Returns the address at which a phone on the same network reaches this computer. */
function getNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? LOOPBACK_HOST;
}

async function startDevServer(): Promise<RunningServer> {
  const { DATABASE_URL, MEDIA_DIRECTORY, PORT, ...limits } = readDevConfiguration();
  await createDatabaseIfMissing(DATABASE_URL);
  const server = await createDevServer({
    databaseUrl: DATABASE_URL,
    mediaDirectory: path.resolve(REPOSITORY_DIRECTORY, MEDIA_DIRECTORY),
    settings: getLimitSettings(limits),
  });
  const { context } = server;
  await deleteUnfinishedDemo(context);
  if (!options['no-seed']) {
    await seedEmptyDatabase(server);
  }
  await startWorkers(context);
  if (!options['no-scheduler']) {
    await startScheduler(context);
  }
  await server.listen({ host: options.host, port: PORT }).catch((error: Error) => {
    throw new ConfigurationError(`Cannot listen on PORT: ${error.message}`);
  });
  if (options.host !== LOOPBACK_HOST) {
    context.settings.publicUrl = `http://${getNetworkAddress()}:${PORT}`;
  }

  console.log('\nHOA Board is running.\n');
  if (options['preview-url']) {
    console.log(`  App preview  ${options['preview-url']}`);
  }
  console.log(`  API          ${context.settings.publicUrl}`);
  console.log(`  Dev page     ${context.settings.publicUrl}/dev\n`);
  for (const { label, value } of await describeDemo(context.database)) {
    console.log(`  ${label}: ${value}`);
  }
  return server;
}

await runProcess(startDevServer);
