import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createApp } from '../../../src/app';

/** Returns the URL and config of every route of the production app. */
export async function listRoutes(context) {
  const routes = [];
  function observeRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method, url, config = {} }) => {
      if (method !== 'HEAD') {
        routes.push({ url, ...config });
      }
    });
  }
  subscribe('fastify.initialization', observeRoutes);
  const app = await createApp(context);
  unsubscribe('fastify.initialization', observeRoutes);
  await app.ready();
  await app.close();
  return routes;
}
