import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { enrollInAutopay } from '../../dev/payment-factories';
import { createCommunityWithResident } from '../support';
import { createProductionSettings, FIXED_SETTINGS } from '../support/server-process';
import { startDatabaseProxy } from '../support/tcp-proxy';
import { createMigratedSettings, runNpmStart } from './support';

const NO_STRIPE_KEYS = { STRIPE_SECRET_KEY: '', STRIPE_PUBLISHABLE_KEY: '', STRIPE_WEBHOOK_SECRET: '' };

const DEV_ROUTES = [
  ['GET', '/dev'],
  ['GET', '/dev/status'],
  ['GET', '/dev/emails'],
  ['GET', '/dev/pushes'],
  ['PUT', '/dev/clock'],
  ['POST', '/dev/jobs/dues'],
  ['POST', '/dev/payments/pi_1/confirm'],
];

test('names each missing setting', async () => {
  const result = await runNpmStart({}).waitForExit();

  expect(result).toEqual({
    exitCode: 1,
    errorLines: [
      'DATABASE_URL is not set',
      'PUBLIC_URL is not set',
      'MEDIA_DIRECTORY is not set',
      'TOKEN_SECRET is not set',
      'SMTP_HOST is not set',
      'MAIL_FROM is not set',
    ],
  });
});

test('starts without Stripe keys', async () => {
  const settings = { ...(await createMigratedSettings()), ...NO_STRIPE_KEYS };

  const url = await runNpmStart(settings).waitForUrl();

  expect((await fetch(`${url}/health`)).status).toBe(200);
});

test('refuses to start without Stripe keys while an owner has autopay on', async () => {
  const { server, unit, resident } = await createCommunityWithResident();
  await enrollInAutopay(unit, resident);
  const storageSettings = { DATABASE_URL: server.databaseUrl, MEDIA_DIRECTORY: server.mediaDirectory };

  const result = await runNpmStart({
    ...FIXED_SETTINGS,
    ...storageSettings,
    ...NO_STRIPE_KEYS,
  }).waitForExit();

  expect(result).toEqual({ exitCode: 1, errorLines: [expect.stringContaining('an owner has autopay on')] });
});

test('reports an unreachable database in one line', async () => {
  const settings = await createMigratedSettings();
  const proxy = await startDatabaseProxy(settings.DATABASE_URL);
  proxy.startOutage();

  const result = await runNpmStart({ ...settings, DATABASE_URL: proxy.url }).waitForExit();

  expect(result).toEqual({
    exitCode: 1,
    errorLines: [expect.stringContaining('Cannot connect to PostgreSQL at DATABASE_URL')],
  });
});

test('reports an unusable media directory in one line', async () => {
  const settings = { ...(await createMigratedSettings()), MEDIA_DIRECTORY: import.meta.filename };

  const { errorLines } = await runNpmStart(settings).waitForExit();

  expect(errorLines).toEqual([expect.stringContaining('Cannot write to MEDIA_DIRECTORY')]);
});

test('reports a port in use in one line', async () => {
  const settings = await createMigratedSettings();
  const listener = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const port = String(listener.address().port);

  const { errorLines } = await runNpmStart({ ...settings, HOST: '127.0.0.1', PORT: port }).waitForExit();

  expect(errorLines).toEqual([expect.stringContaining('Cannot listen on HOST and PORT')]);
});

test('serves no /dev route', async () => {
  const url = await runNpmStart(await createMigratedSettings()).waitForUrl();

  const responses = await Promise.all(DEV_ROUTES.map(([method, path]) => fetch(url + path, { method })));

  expect(responses.map(({ status }) => status)).toEqual(DEV_ROUTES.map(() => 404));
});

test('starts two processes at once on an empty database', async () => {
  const settings = await createProductionSettings();
  async function startAndStop() {
    const server = runNpmStart(settings);
    const { status } = await fetch(`${await server.waitForUrl()}/health`);
    server.signalProcess('SIGTERM');
    return { status, ...(await server.waitForExit()) };
  }

  const results = await Promise.all([startAndStop(), startAndStop()]);

  const expectedResult = { status: 200, exitCode: 0, errorLines: [] };
  expect(results).toEqual([expectedResult, expectedResult]);
});
