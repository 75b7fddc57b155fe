import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { createDocxFile } from '../../../dev/sample-files';
import { drawPdf } from '../../../src/pdf/draw-pdf';
import { downloadCsvRows } from '../../platform/exports/support';
import { createPaperUnit, mailLetters, setDate } from '../../platform/letters/support';
import { createCommunityWithResident, getSentEmails, runJob } from '../../support';
import { createImage, createPdfFile } from '../../support/files';
import { extractPdfPages } from '../../support/pdf';

const WORDING = { title: 'Paving', text: 'On Monday.' };

/** Dana in 4B is on the app, and the owner of 8A has only a mailing address. */
async function postAnnouncement({ file, ...fields }) {
  const fixture = await createCommunityWithResident();
  const { server, board, community } = fixture;
  await createPaperUnit(community, '8A');
  const attachmentIds = file && [(await board.call(endpoints.createAttachment, { file })).id];
  const { id: announcementId } = await board.call(endpoints.createAnnouncement, {
    ...WORDING,
    attachmentIds,
    ...fields,
  });
  await drainQueues(server.context);
  return {
    ...fixture,
    announcementId,
    editAnnouncement: (changes) =>
      board.send(endpoints.updateAnnouncement, { announcementId, ...WORDING, ...changes }),
    async listLettersToMail() {
      await drainQueues(server.context);
      return (await board.call(endpoints.listLettersToMail)).letters;
    },
  };
}

async function createMapFile() {
  const letter = {
    sender: { name: 'City', address: '' },
    footer: '',
    blocks: [{ type: 'title', text: 'Where to park' }],
  };
  return new File(
    [await drawPdf({ title: 'Map', createdAt: '2027-03-01T00:00:00Z', letters: [letter] })],
    'Map.pdf',
  );
}

async function printPages(board) {
  return extractPdfPages((await board.send(endpoints.downloadLettersToMail, { isOneSided: true })).bytes);
}

describe('an attachment', () => {
  test('can be downloaded by a resident', async () => {
    const { resident, announcementId } = await postAnnouncement({ file: createPdfFile(1000) });

    const { attachments } = await resident.call(endpoints.getAnnouncement, { announcementId });

    expect((await resident.download(attachments[0].url)).bytes).toHaveLength(1000);
  });

  test('goes with the e-mail', async () => {
    const { server } = await postAnnouncement({ file: createPdfFile() });

    expect((await getSentEmails(server))[0].attachments).toMatchObject([{ fileName: 'document.pdf' }]);
  });

  test('of 8 MB is named in the e-mail instead', async () => {
    const { server } = await postAnnouncement({ file: createPdfFile(8 * 1024 * 1024) });

    const [{ attachments, text }] = await getSentEmails(server);

    expect(attachments).toHaveLength(0);
    expect(text).toContain('Too large to e-mail: “document”.');
  });

  test('is kept by an edit from an app that knows none', async () => {
    const { board, announcementId, editAnnouncement } = await postAnnouncement({ file: createPdfFile() });

    await editAnnouncement({ text: 'On Tuesday.' });

    expect((await board.call(endpoints.getAnnouncement, { announcementId })).attachments).toHaveLength(1);
  });

  test('is not removed by an edit that began before it was added', async () => {
    const { board, editAnnouncement } = await postAnnouncement({});
    const attachment = await board.call(endpoints.createAttachment, { file: createPdfFile() });
    await editAnnouncement({ attachmentIds: [attachment.id], baseRevision: 0 });

    const { body } = await editAnnouncement({ attachmentIds: [], baseRevision: 0 });

    expect(body.code).toBe('edit_conflict');
  });

  test('is exported', async () => {
    const { community } = await postAnnouncement({ file: createPdfFile() });

    expect(await downloadCsvRows(community, 'Announcements/Attachments.csv')).toMatchObject([
      { File: 'Announcements/Attachments/2027-03-10 document.pdf' },
    ]);
  });
});

describe('paper copies', () => {
  test.each([
    [undefined, []],
    [true, [{ unitLabel: '8A', subject: 'Paving' }]],
  ])('with isOnPaper %s are %j', async (isOnPaper, expectedLetters) => {
    const { listLettersToMail } = await postAnnouncement({ isOnPaper });

    expect(await listLettersToMail()).toMatchObject(expectedLetters);
  });

  test.each([
    [false, true, 1],
    [true, false, 0],
  ])('after isOnPaper changes from %s to %s number %i', async (wasOnPaper, isOnPaper, expectedCount) => {
    const { editAnnouncement, listLettersToMail } = await postAnnouncement({ isOnPaper: wasOnPaper });

    await editAnnouncement({ isOnPaper });

    expect(await listLettersToMail()).toHaveLength(expectedCount);
  });

  test('that are not mailed yet follow an edit', async () => {
    const { editAnnouncement, listLettersToMail } = await postAnnouncement({ isOnPaper: true });

    await editAnnouncement({ title: 'Repaving' });

    expect(await listLettersToMail()).toMatchObject([{ subject: 'Repaving' }]);
  });

  test('that were mailed are not sent again after an edit', async () => {
    const { board, editAnnouncement, listLettersToMail } = await postAnnouncement({ isOnPaper: true });
    await mailLetters(board, await listLettersToMail());

    await editAnnouncement({ title: 'Repaving' });

    expect(await listLettersToMail()).toEqual([]);
  });

  test('leave To mail when the announcement is deleted', async () => {
    const { board, announcementId, listLettersToMail } = await postAnnouncement({ isOnPaper: true });

    await board.call(endpoints.deleteAnnouncement, { announcementId });

    expect(await listLettersToMail()).toEqual([]);
  });

  test('keep their attachment after the announcement is deleted and the cleanup runs', async () => {
    const { server, board, announcementId, listLettersToMail } = await postAnnouncement({
      isOnPaper: true,
      file: createPdfFile(),
    });
    const [{ id: letterId }] = await listLettersToMail();
    await board.call(endpoints.deleteAnnouncement, { announcementId });
    setDate(server, '2027-03-15');

    await runJob(server, 'orphaned-files');

    const { attachments } = await board.call(endpoints.getLetter, { letterId });
    expect((await board.download(attachments[0].url)).statusCode).toBe(200);
  });

  test('reach their units once they are mailed', async () => {
    const { board, announcementId, listLettersToMail } = await postAnnouncement({ isOnPaper: true });

    await mailLetters(board, await listLettersToMail());

    const { delivery } = await board.call(endpoints.getAnnouncement, { announcementId });
    expect(delivery).toMatchObject({ mailedCount: 1, toMailCount: 0, unreachedUnitCount: 0 });
  });

  test.each([
    ['a PDF', createMapFile, 'Where to park'],
    ['a damaged PDF', createPdfFile, "This file couldn't be printed"],
    ['a Word file', createDocxFile, "This file couldn't be printed"],
  ])('print %s after the letter', async (_description, createFile, expectedText) => {
    const { board } = await postAnnouncement({ isOnPaper: true, file: await createFile() });

    expect(await printPages(board)).toEqual([
      expect.stringContaining('On Monday.'),
      expect.stringContaining(expectedText),
    ]);
  });

  test('to two units embed their picture once', async () => {
    const file = new File([await createImage().png().toBuffer()], 'Map.png');
    const { board, community, editAnnouncement, listLettersToMail } = await postAnnouncement({ file });
    await createPaperUnit(community, '9D');
    await editAnnouncement({ isOnPaper: true });
    await listLettersToMail();

    const { bytes } = await board.send(endpoints.downloadLettersToMail, { isOneSided: true });

    expect(await extractPdfPages(bytes)).toHaveLength(4);
    expect(bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(1);
  });
});
