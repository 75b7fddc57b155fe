import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { buildHttpRequest, endpoints } from '@hoa/contract';
import { noop, range } from 'es-toolkit';
import { describe, expect, onTestFinished, test } from 'vitest';
import { BODY_LIMIT_BYTES, runWithinShare } from '../../src/http/request-shares';
import { createLogger } from '../../src/logger';
import { createCommunity, createTestServer } from '../support';
import { createPdfFile } from '../support/files';

const READ_COUNT = 20;

const runRead = (runHandler) => runWithinShare(endpoints.listEvents, 'community', runHandler);

test('answers a read while earlier ones wait for a service', async () => {
  range(READ_COUNT).forEach(() => runRead(() => new Promise(() => undefined)));

  expect(await runRead(async () => 'events')).toBe('events');
});

test('answers a read after earlier ones have failed', async () => {
  const failRead = () => Promise.reject(new Error('Injected failure'));
  await Promise.allSettled(range(READ_COUNT).map(() => runRead(failRead)));

  expect(await runRead(async () => 'events')).toBe('events');
});

describe('with 17 unfinished bodies of 4 MB', () => {
  async function startUnfinishedRequests() {
    const server = await createTestServer({ logger: createLogger('silent') });
    const community = await createCommunity(server);
    const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const { method, path } = buildHttpRequest(endpoints.createRequest, { communityId: community.id });
    const headers = {
      authorization: `Bearer ${community.board.accessToken}`,
      'content-type': 'application/json',
      'content-length': BODY_LIMIT_BYTES,
    };
    const requests = range(17).map(() => createRequest(origin + path, { method, headers }).on('error', noop));
    const abortRequests = () => requests.forEach((request) => request.destroy());
    onTestFinished(abortRequests);
    requests.forEach((request) => request.write('{'));
    const [firstResponse] = await Promise.any(requests.map((request) => once(request, 'response')));
    return { server, community, firstResponse, abortRequests };
  }

  async function getWriteStatus({ board }) {
    return (await board.send(endpoints.createAnnouncement, { title: 'Pool', text: 'Open.' })).statusCode;
  }

  test('the last one is refused', async () => {
    const { firstResponse } = await startUnfinishedRequests();

    expect(firstResponse.statusCode).toBe(503);
  });

  test('another community can write', async () => {
    const { server } = await startUnfinishedRequests();

    expect(await getWriteStatus(await createCommunity(server))).toBe(200);
  });

  test('their community can write once they are aborted', async () => {
    const { community, abortRequests } = await startUnfinishedRequests();

    abortRequests();

    await expect.poll(() => getWriteStatus(community)).toBe(200);
  });
});

test('refuses an upload with 2 MB of text', async () => {
  const { board } = await createCommunity(await createTestServer());
  const text = 'x'.repeat(1_000_000);

  const response = await board.send(endpoints.uploadDocument, {
    title: text,
    category: text,
    file: createPdfFile(),
  });

  expect(response.statusCode).toBe(413);
});
