import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../../../src/logger';
import { createCommunity, createTestServer } from '../../support';
import { createImage, createPdfFile, listStoredFiles } from '../../support/files';
import { buildUpload, listTitles, uploadDocument } from './support';

const LIMIT_BYTES = 26_214_400;

async function encodeMultipartRequest(community, fields) {
  const form = new FormData();
  Object.entries(buildUpload(fields)).forEach(([name, value]) => form.append(name, value));
  const encodedForm = new Response(form);
  return {
    method: 'POST',
    path: `/communities/${community.id}/documents`,
    headers: {
      ...Object.fromEntries(encodedForm.headers),
      authorization: `Bearer ${community.board.accessToken}`,
    },
    body: Buffer.from(await encodedForm.arrayBuffer()),
  };
}

async function openLoopbackRequest(server, { method, path, headers }) {
  if (!server.app.server.listening) {
    await server.app.listen({ host: '127.0.0.1', port: 0 });
  }
  const request = http
    .request(server.app.listeningOrigin + path, { method, headers })
    .on('error', () => undefined);
  onTestFinished(() => request.destroy());
  return request;
}

/** Sends half of a file and leaves the connection open. */
async function startStalledUpload(community) {
  const upload = await encodeMultipartRequest(community, { file: createPdfFile(200_000) });
  const request = await openLoopbackRequest(community.server, upload);
  request.write(upload.body.subarray(0, 100_000));
  return request;
}

test('serves an uploaded PDF byte for byte', async () => {
  const community = await createCommunity(await createTestServer());
  const file = createPdfFile(300_000);
  const document = await uploadDocument(community, { file });

  const response = await community.board.download(document.url);

  expect(response.bytes.equals(await file.bytes())).toBe(true);
});

test('names a download after the title, without its unsafe characters', async () => {
  const community = await createCommunity(await createTestServer());
  const document = await uploadDocument(community, { title: 'Budget 2026/27\r\n"final"' });

  const { headers } = await community.board.download(document.url);

  expect(headers['content-disposition']).toBe('attachment; filename="Budget 2026 27 final.pdf"');
});

test('identifies a file by its bytes, not by its name or declared type', async () => {
  const community = await createCommunity(await createTestServer());
  const file = new File([await createImage().png().toBuffer()], 'map.pdf', { type: 'application/pdf' });

  expect(await uploadDocument(community, { file })).toMatchObject({ contentType: 'image/png' });
});

test.each([
  [{ category: 'financial' }, 'board'],
  [{ category: 'financial', visibility: 'all' }, 'all'],
  [{ category: 'bylaws' }, 'all'],
])('gives an upload with %o the visibility %s', async (fields, visibility) => {
  const community = await createCommunity(await createTestServer());

  expect(await uploadDocument(community, fields)).toMatchObject({ visibility });
});

test('accepts a file of exactly 25 MB', async () => {
  const community = await createCommunity(await createTestServer());

  expect(await uploadDocument(community, { file: createPdfFile(LIMIT_BYTES) })).toMatchObject({
    sizeBytes: LIMIT_BYTES,
  });
});

test.each([
  ['one byte over 25 MB', { file: createPdfFile(LIMIT_BYTES + 1) }, 413, 'The limit is 25 MB.'],
  [
    'a text file',
    { file: new File(['Dear neighbors'], 'letter.pdf') },
    415,
    'Choose a PDF, image, Word, Excel or CSV file.',
  ],
  ['an empty file', { file: new File([], 'empty.pdf') }, 415, 'This file is empty.'],
  ['a blank title', { title: ' ' }, 400, 'Enter a title.'],
  ['an unknown category', { category: 'legal' }, 400, 'Choose a folder.'],
])('refuses %s and stores nothing', async (_description, fields, statusCode, message) => {
  const community = await createCommunity(await createTestServer());

  const response = await community.board.send(endpoints.uploadDocument, buildUpload(fields));

  expect(response).toMatchObject({ statusCode, body: { message: expect.stringContaining(message) } });
  expect(await listStoredFiles(community.server)).toEqual([]);
});

test('stores one document and one file when an upload is sent twice at once', async () => {
  const community = await createCommunity(await createTestServer());
  const id = randomUUID();

  await Promise.all([uploadDocument(community, { id }), uploadDocument(community, { id })]);

  expect(await listTitles(community.board)).toHaveLength(1);
  expect(await listStoredFiles(community.server)).toHaveLength(1);
});

test.each([100, 1000, 100_000])('refuses a body that ends after %i bytes', async (byteCount) => {
  const community = await createCommunity(await createTestServer());
  const request = await encodeMultipartRequest(community, { file: createPdfFile(200_000) });

  const response = await community.server.transport({
    ...request,
    body: request.body.subarray(0, byteCount),
  });

  expect(response.statusCode).toBe(400);
  expect(await listStoredFiles(community.server)).toEqual([]);
});

test('leaves no partial file when the connection drops', async () => {
  const server = await createTestServer();
  const request = await startStalledUpload(await createCommunity(server));
  await expect.poll(() => listStoredFiles(server)).toHaveLength(1);

  request.destroy();

  await expect.poll(() => listStoredFiles(server)).toEqual([]);
});

test('has an idle timeout of one minute', async () => {
  const { app } = await createTestServer();

  expect(app.server.timeout).toBe(60_000);
});

test('closes the connection of an upload that stalls past the idle timeout', async () => {
  const server = await createTestServer();
  server.app.server.timeout = 200;

  const request = await startStalledUpload(await createCommunity(server));

  const [error] = await once(request, 'error');
  expect(error.code).toBe('ECONNRESET');
});

test('refuses an upload while the community has 40 unfinished ones', async () => {
  const server = await createTestServer({ logger: createLogger('silent') });
  const community = await createCommunity(server);
  await server.app.listen({ host: '127.0.0.1', port: 0 });
  await Promise.all(range(40).map(() => startStalledUpload(community)));
  await expect.poll(() => listStoredFiles(server)).toHaveLength(40);

  const response = await community.board.send(endpoints.uploadDocument, buildUpload());

  expect(response).toMatchObject({ statusCode: 503, body: { code: 'server_busy' } });
});

test('lets a client finish sending a large upload that was refused early', async () => {
  const server = await createTestServer();
  const upload = await encodeMultipartRequest(await createCommunity(server), {
    title: '',
    file: createPdfFile(LIMIT_BYTES),
  });
  const request = await openLoopbackRequest(server, upload);

  request.end(upload.body);

  const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);
  expect(response.statusCode).toBe(400);
});
