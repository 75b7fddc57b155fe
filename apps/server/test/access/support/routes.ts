import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { createApp } from '../../../src/app';

/** Returns the sorted URLs that have no contract endpoint, and so no access check but their own. */
export async function listRoutesOutsideContract(context) {
  const urls = new Set();
  function observeRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ url, config }) => {
      if (config?.endpoint === undefined) {
        urls.add(url);
      }
    });
  }
  subscribe('fastify.initialization', observeRoutes);
  const app = await createApp(context);
  unsubscribe('fastify.initialization', observeRoutes);
  await app.ready();
  await app.close();
  return [...urls].sort();
}
