import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createPdfFile } from '../../../dev/sample-files';
import { listAttachments, setAttachments } from '../../../src/modules/platform/attachments';
import { createCommunityWithResident, runJob } from '../../support';

async function createUploadAndParent() {
  const fixture = await createCommunityWithResident();
  const { server, database, community, resident } = fixture;
  const request = await resident.call(endpoints.createRequest, { title: 'Leak', category: 'plumbing' });
  const { id } = await resident.call(endpoints.createAttachment, {
    fileName: 'Site plan.pdf',
    file: createPdfFile(),
  });
  const parent = { column: 'requestId', id: request.id };
  function saveAttachments({ user }, attachmentIds) {
    const member = { communityId: community.id, userId: user.id, now: server.context.clock.getNow() };
    return database
      .transaction()
      .execute((transaction) => setAttachments(transaction, member, parent, attachmentIds));
  }
  return { ...fixture, id, parent, saveAttachments };
}

test('a claimed upload outlasts the cleanup job', async () => {
  const { server, database, resident, id, parent, saveAttachments } = await createUploadAndParent();
  await saveAttachments(resident, [id]);

  await runJob(server, 'unclaimed-attachments', '2027-03-12T17:00:00Z');

  expect(await listAttachments(database, parent)).toMatchObject([{ id, name: 'Site plan' }]);
});

test('an upload that no record claims is deleted after a day', async () => {
  const { server, resident, id, saveAttachments } = await createUploadAndParent();

  await runJob(server, 'unclaimed-attachments', '2027-03-11T17:00:00Z');

  await expect(saveAttachments(resident, [id])).rejects.toMatchObject({ code: 'attachment_missing' });
});

test("nobody can claim another member's upload", async () => {
  const { board, id, saveAttachments } = await createUploadAndParent();

  await expect(saveAttachments(board, [id])).rejects.toMatchObject({ code: 'attachment_missing' });
});

test('an attachment that a save leaves out is removed', async () => {
  const { database, resident, id, parent, saveAttachments } = await createUploadAndParent();
  await saveAttachments(resident, [id]);

  await saveAttachments(resident, []);

  expect(await listAttachments(database, parent)).toEqual([]);
});
