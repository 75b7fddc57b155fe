import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test, vi } from 'vitest';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import { deleteOrphanedFiles } from '../../../src/modules/platform/files';
import {
  createCommunityWithResident,
  expectErrorLogs,
  getSentEmails,
  getSentPushes,
  sellUnit,
  setClock,
} from '../../support';

test('lists everything that an incomplete draft lacks, the photo first', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId } = await createViolation(unit, { photos: [], bylawRef: '', cureBy: null });

  const { body } = await board.send(endpoints.issueNotice, { violationId });

  expect(body.message).toBe('Add at least one photo.');
  expect(Object.keys(body.fieldErrors)).toEqual(['photos', 'bylawRef', 'cureBy']);
});

test.each([
  ['2027-03-16', 400],
  ['2027-03-17', 200],
])('answers a March 10 notice with the cure date %s with %i', async (cureBy, expectedStatusCode) => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId } = await createViolation(unit, { cureBy });

  expect((await board.send(endpoints.issueNotice, { violationId })).statusCode).toBe(expectedStatusCode);
});

test('issues one notice for two concurrent calls without an id', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId } = await createViolation(unit);
  const issueNotice = () => board.call(endpoints.issueNotice, { violationId });

  await Promise.all([issueNotice(), issueNotice()]);

  expect(await board.call(endpoints.getViolation, { violationId })).toMatchObject({
    status: 'noticed',
    notices: [{ number: 1 }],
  });
});

test('returns the first notice when its id is repeated on a later day', async () => {
  const { server, board, unit } = await createCommunityWithResident();
  const input = { id: randomUUID(), violationId: (await createViolation(unit)).id };
  const notice = await board.call(endpoints.issueNotice, input);
  setClock(server, '2027-03-11T17:00:00Z');

  expect(await board.call(endpoints.issueNotice, input)).toEqual(notice);
});

test('issues a further notice as a new record', async () => {
  const { server, board, unit } = await createCommunityWithResident();
  const { violationId } = await createNotice(unit);
  setClock(server, '2027-03-20T17:00:00Z');

  const notice = await board.call(endpoints.issueNotice, { violationId });

  expect(notice).toMatchObject({ number: 2, issuedOn: '2027-03-20' });
});

test('leaves the draft as it was when the PDF cannot be stored', async () => {
  const { server, board, unit } = await createCommunityWithResident();
  const draft = await createViolation(unit);
  vi.spyOn(server.context.fileStore, 'writeFile').mockRejectedValue({ code: 'ENOSPC' });

  await board.send(endpoints.issueNotice, { violationId: draft.id });

  expect(await board.call(endpoints.getViolation, { violationId: draft.id })).toEqual(draft);
  expectErrorLogs(['storage_full']);
});

test('refuses a notice on a closed violation', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId } = await createViolation(unit);
  await board.call(endpoints.setViolationStatus, { violationId, status: 'closed' });

  expect((await board.send(endpoints.issueNotice, { violationId })).body.code).toBe('violation_finished');
});

test("refuses a notice on the seller's violation after a sale", async () => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId } = await createViolation(unit);
  await sellUnit(unit, '2027-03-10');

  expect((await board.send(endpoints.issueNotice, { violationId })).body.code).toBe('unit_sold');
});

test('keeps the text of a notice when its violation is edited', async () => {
  const { board, resident, unit } = await createCommunityWithResident();
  const { id: noticeId, violationId } = await createNotice(unit);
  const issuedNotice = await resident.call(endpoints.getNotice, { noticeId });

  await board.call(endpoints.updateViolation, {
    violationId,
    unitId: unit.id,
    category: 'Parking',
    cureBy: '2027-06-01',
  });

  expect(await resident.call(endpoints.getNotice, { noticeId })).toEqual(issuedNotice);
});

test('keeps the photo of a notice after its violation drops it and the cleanup runs', async () => {
  const { server, board, resident, unit } = await createCommunityWithResident();
  const { id: violationId, photos } = await createViolation(unit);
  const { id: noticeId } = await board.call(endpoints.issueNotice, { violationId });
  await board.call(endpoints.deleteViolationPhoto, { violationId, photoId: photos[0].id });
  setClock(server, '2027-03-15T17:00:00Z');

  await deleteOrphanedFiles(server.context);

  const notice = await resident.call(endpoints.getNotice, { noticeId });
  expect((await resident.download(notice.photos[0].url)).statusCode).toBe(200);
});

test('pushes the notice without its details', async () => {
  const { server, resident, unit } = await createCommunityWithResident();
  await resident.call(endpoints.registerDeviceToken, { token: 'ExponentPushToken[dana]' });

  const notice = await createNotice(unit);

  expect(await getSentPushes(server)).toMatchObject([
    {
      title: 'Maple Court',
      body: 'You have a new notice from the board.',
      data: { kind: 'notice', refId: notice.id },
    },
  ]);
});

test('e-mails the PDF to an owner who is not on the app', async () => {
  const { server, board, unit } = await createCommunityWithResident();
  await board.call(endpoints.createResident, { unitId: unit.id, name: 'Marco', email: 'marco@example.com' });

  const notice = await createNotice(unit);

  const email = (await getSentEmails(server)).find(({ to }) => to === 'marco@example.com');
  expect(email.attachments).toEqual([
    { fileName: 'Notice 1.pdf', content: (await board.download(notice.pdfUrl)).bytes },
  ]);
});
