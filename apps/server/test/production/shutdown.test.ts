import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { expect, test } from 'vitest';
import { createMigratedSettings, runNpmStart } from './support';

/** Starts a server, and a keep-alive sign-in request whose body is sent only by `finishRequest`. */
async function startBusyServer() {
  const server = runNpmStart(await createMigratedSettings());
  const url = await server.waitForUrl();
  const request = createRequest(`${url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
    agent: new Agent({ keepAlive: true }),
  });
  await once(request, 'continue');

  const isRefusingRequests = () =>
    fetch(`${url}/health`).then(
      (response) => !response.ok,
      () => true,
    );
  return {
    ...server,
    waitUntilClosing: () => expect.poll(isRefusingRequests).toBe(true),
    async finishRequest() {
      request.end(JSON.stringify({ email: 'dana@example.com', password: 'wrong-password' }));
      const [response] = await once(request, 'response');
      return response.resume();
    },
  };
}

test.each([
  ['SIGTERM to npm', (server) => server.signalProcess('SIGTERM')],
  ['SIGTERM to the process group', (server) => server.signalGroup('SIGTERM')],
  ['SIGINT to the process group', (server) => server.signalGroup('SIGINT')],
])('answers its last request and exits cleanly on %s', async (_description, sendSignal) => {
  const server = await startBusyServer();

  sendSignal(server);
  await server.waitUntilClosing();
  const { statusCode } = await server.finishRequest();

  expect(statusCode).toBe(401);
  expect(await server.waitForExit()).toEqual({ exitCode: 0, errorLines: [] });
});
