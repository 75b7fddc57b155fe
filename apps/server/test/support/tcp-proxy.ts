import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to `target` until the current test ends, and can simulate an outage of `target`. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isDown = false;
  const server = createServer({ noDelay: true }, (socket) => {
    if (isDown) {
      socket.resetAndDestroy();
      return;
    }
    const upstream = connect({ host: '127.0.0.1', noDelay: true, ...target });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function destroyConnections() {
    for (const socket of sockets) {
      socket.destroy();
    }
  }

  onTestFinished(() => {
    server.close();
    destroyConnections();
  });
  return {
    port: server.address().port,
    destroyConnections,
    startOutage() {
      isDown = true;
      destroyConnections();
    },
    endOutage() {
      isDown = false;
    },
  };
}

/** Like `startTcpProxy`, with the `url` that reaches the database at `databaseUrl` through the proxy. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy({ host, port });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}
