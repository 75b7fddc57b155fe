import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { releaseFiles, storeFile, writeFile } from '../../../src/modules/platform/files/storage';
import { uploadDocument } from '../../governance/documents/support';
import { createCommunity, createTestServer, runJob } from '../../support';
import { listStoredFiles } from '../../support/files';

const NOW = '2027-03-10T17:00:00.000Z';
const ONE_HOUR_LATER = '2027-03-10T18:00:00Z';
const TWO_DAYS_LATER = '2027-03-12T17:00:00Z';
const PHOTO = { content: Buffer.from('photo'), contentType: 'image/jpeg', thumbnail: Buffer.from('small') };

async function createFixture() {
  const server = await createTestServer({ now: NOW });
  const community = await createCommunity(server);
  const actor = { communityId: community.id, userId: null, now: NOW, today: '2027-03-10' };
  return { ...server.context, server, community, actor };
}

async function* failWithFullDisk() {
  yield Buffer.from('%PDF-');
  throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
}

test('stores a photo and its thumbnail in the directory of its community and feature', async () => {
  const { server, community, fileStore, actor } = await createFixture();

  const { id } = await writeFile(fileStore, actor, 'requests', PHOTO);

  expect(await listStoredFiles(server)).toEqual([
    `communities/${community.id}/requests/${id}.jpg`,
    `communities/${community.id}/requests/${id}.thumbnail.jpg`,
  ]);
});

test('reports a full disk and leaves no partial file', async () => {
  const { server, fileStore, actor } = await createFixture();

  const write = writeFile(fileStore, actor, 'documents', {
    content: failWithFullDisk(),
    contentType: 'application/pdf',
  });

  await expect(write).rejects.toMatchObject({ statusCode: 507, code: 'storage_full' });
  expect(await listStoredFiles(server)).toEqual([]);
});

test('deletes a file whose record never committed', async () => {
  const { server, fileStore, actor } = await createFixture();
  await writeFile(fileStore, actor, 'requests', PHOTO);

  await runJob(server, 'orphaned-files', TWO_DAYS_LATER);

  expect(await listStoredFiles(server)).toEqual([]);
});

test('keeps a recent file whose record may still commit', async () => {
  const { server, fileStore, actor } = await createFixture();
  await writeFile(fileStore, actor, 'requests', PHOTO);

  await runJob(server, 'orphaned-files', ONE_HOUR_LATER);

  expect(await listStoredFiles(server)).toHaveLength(2);
});

test('keeps a committed photo and its thumbnail', async () => {
  const { server, database, actor } = await createFixture();
  await storeFile(database, server.context, actor, 'requests', PHOTO);

  await runJob(server, 'orphaned-files', TWO_DAYS_LATER);

  expect(await listStoredFiles(server)).toHaveLength(2);
});

test('examines a committed file only once', async () => {
  const { server, database, fileStore, actor } = await createFixture();
  await storeFile(database, server.context, actor, 'requests', PHOTO);

  await runJob(server, 'orphaned-files');

  expect(await fileStore.listPendingFiles()).toEqual([]);
});

test.each([
  ['keeps the file of a deleted document for a day', ONE_HOUR_LATER, 1],
  ['deletes the file of a deleted document after a day', TWO_DAYS_LATER, 0],
])('%s', async (_, jobTime, expectedFileCount) => {
  const { server, community } = await createFixture();
  const document = await uploadDocument(community);
  await community.board.call(endpoints.deleteDocument, { documentId: document.id });

  await runJob(server, 'orphaned-files', jobTime);

  expect(await listStoredFiles(server)).toHaveLength(expectedFileCount);
});

test('keeps a released file that a record still references', async () => {
  const { server, community, database, actor } = await createFixture();
  const document = await uploadDocument(community);
  const file = await database.selectFrom('files').select('id').executeTakeFirstOrThrow();
  await releaseFiles(database, actor, [file.id]);

  await runJob(server, 'orphaned-files', TWO_DAYS_LATER);

  expect((await community.board.download(document.url)).statusCode).toBe(200);
});
