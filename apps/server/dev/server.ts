import cors from '@fastify/cors';
import { createApp } from '../src/app';
import type { Settings } from '../src/context';
import { createLogger } from '../src/logger';
import type { RunningServer } from '../src/run-process';
import { openStorage } from '../src/storage';
import { createInjectionTransport } from './api-client';
import { createDevContext } from './context';
import { registerControlRoutes } from './control/routes';
import type { ServerHandle } from './factories';

interface DevServerOptions {
  databaseUrl: string;
  mediaDirectory: string;
  settings?: Partial<Settings>;
}

interface DevServer extends ServerHandle, RunningServer {
  /** Starts accepting connections and returns the server's URL. Port 0 selects a free port. */
  listen(address: { host: string; port: number }): Promise<string>;
}

const PREFLIGHT_CACHE_SECONDS = 3600;

/** Builds the production app around the fakes, and adds the control routes and CORS for the browser preview. */
export async function createDevServer({
  databaseUrl,
  mediaDirectory,
  settings,
}: DevServerOptions): Promise<DevServer> {
  const logger = createLogger('warn');
  const storage = await openStorage(databaseUrl, logger);
  const context = createDevContext({ storage, logger, mediaDirectory, settings });
  const app = await createApp(context);
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  registerControlRoutes(app, context);
  return {
    context,
    transport: createInjectionTransport(app),
    async listen(address) {
      context.settings.publicUrl = await app.listen(address);
      return context.settings.publicUrl;
    },
    async stop() {
      await app.close();
      await storage.close();
    },
  };
}
