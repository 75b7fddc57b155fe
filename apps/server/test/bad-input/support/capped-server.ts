import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll } from 'vitest';
import { createSharedServer } from '../../access/support/shared-server';

const HEAP_LIMIT_MEGABYTES = 256;

async function serializeRequest(request) {
  if (!(request.body instanceof FormData)) {
    return request;
  }
  const encodedForm = new Response(request.body);
  const headers = { ...request.headers, 'content-type': encodedForm.headers.get('content-type') };
  return { ...request, headers, body: Buffer.from(await encodedForm.arrayBuffer()) };
}

/**
 * Starts the app in a process with a capped heap, which takes one request at a time.
 * Each response also has that request's `cpuSeconds` and the process's `peakMemoryMegabytes`.
 */
export async function createCappedServer() {
  const server = await createSharedServer();
  const child = fork(
    new URL('capped-process.ts', import.meta.url),
    [server.databaseUrl, server.mediaDirectory, server.context.clock.getNow()],
    {
      execArgv: ['--import', 'tsx', `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`],
      serialization: 'advanced',
    },
  );
  const exitController = new AbortController();
  const exit = once(child, 'exit').then(([exitCode, signal]) =>
    exitController.abort(new Error(`The server process ended: exitCode=${exitCode}, signal=${signal}`)),
  );
  const receiveMessage = async () => (await once(child, 'message', { signal: exitController.signal }))[0];
  afterAll(() => {
    child.kill();
    return exit;
  });
  await receiveMessage();

  async function sendRequest(request) {
    child.send(await serializeRequest(request));
    return receiveMessage();
  }
  return { ...server, transport: sendRequest };
}
