import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

export function acceptMessages({ body: messages }) {
  return { body: { data: messages.map(({ to }) => ({ status: 'ok', id: `receipt:${to}` })) } };
}

/** Stands in for Expo's push API on loopback. `handleRequest` takes `{ url, headers, body }` and returns `{ statusCode, body }`. */
export async function startExpoServer(handleRequest) {
  async function sendResponse({ url, headers }, bytes, response) {
    const json = headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes;
    const { statusCode = 200, body } = await handleRequest({ url, headers, body: JSON.parse(json) });
    response.writeHead(statusCode).end(JSON.stringify(body));
  }

  const server = createServer((request, response) =>
    buffer(request).then(
      (bytes) => sendResponse(request, bytes, response),
      () => response.destroy(),
    ),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    port: server.address().port,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
