import { once } from 'node:events';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as baseTest } from '@playwright/test';
import sirv from 'sirv';
import { createTemporaryDatabase, dropDatabase } from '../../apps/server/dev/databases';
import { REPOSITORY_DIRECTORY } from '../../apps/server/dev/environment';
import { createDevServer } from '../../apps/server/dev/server';
import { startWorkers } from '../../apps/server/src/jobs/workers';
import { SESSION_STORAGE_KEY } from './app-constants';

export const START_TIME = '2027-03-10T14:41:00.000Z';

const PREVIEW_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/dev/browser/dist');

export function getSession({ accessToken, refreshToken, user }) {
  return { accessToken, refreshToken, user };
}

function buildLocalStorage(apiUrl, account) {
  const entries = [{ name: 'apiUrl', value: apiUrl }];
  if (account !== undefined) {
    entries.push({ name: SESSION_STORAGE_KEY, value: JSON.stringify(getSession(account)) });
  }
  return entries;
}

/** Playwright's own clock breaks subclasses of `Date`, which makes `TZDate` ignore its time zone. */
function shiftBrowserClock(offsetMs) {
  const NativeDate = Date;
  const getNowMs = () => NativeDate.now() + offsetMs;
  globalThis.Date = new Proxy(NativeDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [getNowMs()], newTarget),
    get: (target, key) => (key === 'now' ? getNowMs : target[key]),
  });
}

/** Each worker has its own database, dev server and static server, on free ports. */
export const test = baseTest.extend({
  previewUrl: [
    async ({}, provide) => {
      const staticServer = createServer(sirv(PREVIEW_DIRECTORY)).listen(0, '127.0.0.1');
      await once(staticServer, 'listening');
      await provide(`http://127.0.0.1:${staticServer.address().port}`);
      staticServer.close();
    },
    { scope: 'worker' },
  ],

  /** When it is set, `workerServer` starts from a copy of its database and media directory. */
  demo: [undefined, { scope: 'worker' }],

  /** When it is false, queued jobs wait for `drainQueues`. */
  hasQueueWorkers: [true, { scope: 'worker' }],

  workerServer: [
    async ({ demo, hasQueueWorkers }, provide) => {
      const databaseUrl = await createTemporaryDatabase(demo?.databaseUrl);
      const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'hoa-media-'));
      if (demo !== undefined) {
        await cp(demo.mediaDirectory, mediaDirectory, { recursive: true });
      }
      const server = await createDevServer({ databaseUrl, mediaDirectory });
      await server.listen({ host: '127.0.0.1', port: 0 });
      if (hasQueueWorkers) {
        await startWorkers(server.context);
      }
      await provide(server);
      await server.stop();
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  /** The dev server, with its clock running from `START_TIME`. Pass it to the factories. */
  async server({ workerServer }, provide) {
    workerServer.context.clock.runFrom(START_TIME);
    await provide(workerServer);
  },

  /** Opens the app on a new phone, signed in as `account` if it is given, and returns its page. */
  async openApp({ browser, previewUrl, server }, provide) {
    const browserContexts = [];
    await provide(async (account, { beforeLoad, ...contextOptions } = {}) => {
      const localStorage = buildLocalStorage(server.context.settings.publicUrl, account);
      const storageState = { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
      const browserContext = await browser.newContext({ storageState, ...contextOptions });
      browserContexts.push(browserContext);
      await browserContext.addInitScript(
        shiftBrowserClock,
        Date.parse(server.context.clock.getNow()) - Date.now(),
      );
      const page = await browserContext.newPage();
      page.on('dialog', (dialog) => dialog.accept());
      page.on('pageerror', (error) => baseTest.expect.soft(error).toBeUndefined());
      await beforeLoad?.(page);
      await page.goto(previewUrl);
      return page;
    });
    await Promise.all(browserContexts.map((browserContext) => browserContext.close()));
  },
});
