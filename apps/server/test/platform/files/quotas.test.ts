import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createViolation } from '../../../dev/violation-factories';
import { buildUpload } from '../../governance/documents/support';
import { createRequest } from '../../property/requests/support';
import {
  createBoardMember,
  createCommunity,
  createCommunityWithResident,
  scopeToCommunity,
  setClock,
} from '../../support';
import { createPdfFile, createPhotoFile, listStoredFiles } from '../../support/files';

const KILOBYTE = 1024;

function sendDocument(user, kilobytes, fields) {
  return user.send(
    endpoints.uploadDocument,
    buildUpload({ file: createPdfFile(kilobytes * KILOBYTE), ...fields }),
  );
}

/** Sets `settingName` to 1 MB, of which the board member has used `usedKilobytes`. */
async function createFixture(settingName, usedKilobytes = 1024) {
  const settings = { [settingName]: 1024 * KILOBYTE };
  const fixture = await createCommunityWithResident({ now: '2027-03-10T17:00:00Z', settings });
  const upload = buildUpload({ id: randomUUID(), file: createPdfFile(usedKilobytes * KILOBYTE) });
  return { ...fixture, documentId: (await fixture.board.call(endpoints.uploadDocument, upload)).id };
}

describe.each([
  ['dailyUploadLimitBytes', 'You can upload 1 MB a day, and this would go over. Try again tomorrow.'],
  [
    'storageLimitBytes',
    "Your community's 1 MB of storage is full. The board can delete documents to make room.",
  ],
])('past %s', (settingName, message) => {
  test('a document is refused with the limit', async () => {
    const { board } = await createFixture(settingName);

    expect(await sendDocument(board, 1)).toMatchObject({ statusCode: 409, body: { message } });
  });

  test('a photo is refused with the limit', async () => {
    const { board } = await createFixture(settingName);
    const { id: requestId } = await createRequest(board);

    const response = await board.send(endpoints.uploadRequestPhoto, {
      requestId,
      file: await createPhotoFile(),
    });

    expect(response).toMatchObject({ statusCode: 409, body: { message } });
  });

  test('a refused upload leaves no bytes', async () => {
    const { server, board } = await createFixture(settingName);

    await sendDocument(board, 1);

    expect(await listStoredFiles(server)).toHaveLength(1);
  });

  test('the repeat of a saved upload succeeds', async () => {
    const { board, documentId } = await createFixture(settingName);

    expect((await sendDocument(board, 1024, { id: documentId })).body.id).toBe(documentId);
  });

  test('only one of five concurrent uploads gets the last space', async () => {
    const { board } = await createFixture(settingName, 1023);

    const responses = await Promise.all(range(5).map(() => sendDocument(board, 1)));

    expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(4);
  });
});

describe('the daily upload limit', () => {
  test('renews after a day', async () => {
    const { server, board } = await createFixture('dailyUploadLimitBytes');
    setClock(server, '2027-03-11T17:00:00Z');

    expect((await sendDocument(board, 1)).body.title).toBe('Bylaws');
  });

  test("is each member's own", async () => {
    const { unit } = await createFixture('dailyUploadLimitBytes');

    expect((await sendDocument(await createBoardMember(unit), 1)).body.title).toBe('Bylaws');
  });

  test("covers all of a member's communities", async () => {
    const { server, board } = await createFixture('dailyUploadLimitBytes');
    const fields = { name: 'Oak Row', timeZone: 'UTC', dueDay: 1, lateFeeCents: 0 };
    const { id } = await board.call(endpoints.createCommunity, fields);

    const { body } = await sendDocument(scopeToCommunity(server, board, id), 1);

    expect(body.code).toBe('upload_limit_reached');
  });

  test('counts a deleted document', async () => {
    const { board, documentId } = await createFixture('dailyUploadLimitBytes');
    await board.call(endpoints.deleteDocument, { documentId });

    expect((await sendDocument(board, 1)).body.code).toBe('upload_limit_reached');
  });
});

describe('the storage limit', () => {
  test('does not count a deleted document', async () => {
    const { board, documentId } = await createFixture('storageLimitBytes');
    await board.call(endpoints.deleteDocument, { documentId });

    expect((await sendDocument(board, 1024)).body.title).toBe('Bylaws');
  });

  test("is each community's own", async () => {
    const { server } = await createFixture('storageLimitBytes');

    expect((await sendDocument((await createCommunity(server)).board, 1)).body.title).toBe('Bylaws');
  });

  test.each([
    ['leaves a reserve for a notice', 1000, undefined],
    ['refuses a notice past the reserve', 900, 'storage_limit_reached'],
  ])('%s', async (_description, limitKilobytes, expectedCode) => {
    const { server, board, unit } = await createFixture('storageLimitBytes', 1000);
    const { id: violationId } = await createViolation(unit);
    server.context.settings.storageLimitBytes = limitKilobytes * KILOBYTE;

    const { body } = await board.send(endpoints.issueNotice, { violationId });

    expect(body.code).toBe(expectedCode);
  });
});
