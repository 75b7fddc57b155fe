import { spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { REPOSITORY_DIRECTORY } from '../../dev/environment';

export const FIXED_SETTINGS = {
  PORT: '0',
  PUBLIC_URL: 'https://hoa.example.com',
  TOKEN_SECRET: 'test-secret-that-protects-no-real-data',
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'mail@example.com',
  STRIPE_SECRET_KEY: 'sk_test_loopback',
  STRIPE_PUBLISHABLE_KEY: 'pk_test_loopback',
  STRIPE_WEBHOOK_SECRET: 'whsec_loopback',
};

/**
 * Returns every required production setting, with a new database and media directory for the current test.
 * The database has no tables, unless it is a copy of `templateUrl`.
 */
export async function createProductionSettings(templateUrl) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoa-media-'));
  onTestFinished(async () => {
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true });
  });
  return {
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    DAILY_EMAIL_LIMIT: '1000000',
    DAILY_UPLOAD_LIMIT_MB: '1000000',
    ...FIXED_SETTINGS,
  };
}

/** Runs `command` with the environment `settings` until the current test ends. `detached` gives it a process group. */
export function spawnServer([command, ...commandArguments], settings, { detached = false } = {}) {
  const child = spawn(command, commandArguments, {
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: process.env.PATH, npm_config_update_notifier: 'false', ...settings },
    detached,
  });
  const exit = Promise.all([once(child, 'close'), text(child.stderr)]).then(([[exitCode], errorOutput]) => ({
    exitCode,
    errorLines: errorOutput.split('\n').filter(Boolean),
  }));
  const logEvents = new EventEmitter();
  const listeningUrl = once(logEvents, 'listening').then(([url]) => url);
  createInterface({ input: child.stdout }).on('line', (line) => {
    const url = line.match(/Server listening at ([^"]+)/)?.[1];
    if (url !== undefined) {
      logEvents.emit('listening', url);
    }
  });

  const signalGroup = (signal) => process.kill(-child.pid, signal);
  onTestFinished(async () => {
    if (detached && child.exitCode === null && child.signalCode === null) {
      signalGroup('SIGKILL');
    } else {
      child.kill('SIGKILL');
    }
    await exit;
  });

  async function rejectOnExit() {
    throw new Error(`Server exited before listening: ${JSON.stringify(await exit)}`);
  }

  return {
    signalProcess: (signal) => child.kill(signal),
    signalGroup,
    waitForExit: () => exit,
    waitForUrl: () => Promise.race([listeningUrl, rejectOnExit()]),
  };
}
