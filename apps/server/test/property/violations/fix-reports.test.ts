import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createMailedNotice, createNotice } from '../../../dev/violation-factories';
import { createCommunityWithOwner } from '../../platform/letters/support';
import { getSentEmails } from '../../support';
import { createPdfFile, createPhotoFile } from '../../support/files';
import { createOpenedNotice } from './support';

async function createFixReport() {
  const fixture = await createOpenedNotice();
  const { id: fixReportId } = await fixture.resident.call(endpoints.reportFix, {
    letterId: fixture.noticeId,
  });
  const rejectFix = () =>
    fixture.board.call(endpoints.rejectFixReport, { fixReportId, reason: 'One bin is left.' });
  return { ...fixture, rejectFix };
}

test('the board sees a reported fix with its message and photo', async () => {
  const { resident, noticeId, getViolation } = await createOpenedNotice();
  const photo = await resident.call(endpoints.createAttachment, {
    file: await createPhotoFile({ width: 40, height: 30 }),
  });

  const { id } = await resident.call(endpoints.reportFix, {
    letterId: noticeId,
    text: 'In the garage.',
    attachmentIds: [photo.id],
  });

  expect(await getViolation()).toMatchObject({
    nextStep: { title: "Check the owner's fix." },
    responses: [{ id, text: 'I fixed it.\nIn the garage.' }],
    fixReports: [{ id, photos: [{ id: photo.id }] }],
  });
});

test('a report with a file that is not a photo is refused whole', async () => {
  const { resident, noticeId, getViolation } = await createOpenedNotice();
  const { id } = await resident.call(endpoints.createAttachment, { file: createPdfFile() });

  await resident.send(endpoints.reportFix, { letterId: noticeId, attachmentIds: [id] });

  expect(await getViolation()).toMatchObject({ responses: [], fixReports: [] });
});

test('a repeated rejection tells the owner once what is left to do', async () => {
  const { server, rejectFix } = await createFixReport();

  await rejectFix();
  await rejectFix();

  const emails = (await getSentEmails(server)).filter(({ text }) => text.includes('One bin is left.'));
  expect(emails).toMatchObject([{ to: 'dana@example.com' }]);
});

test('a rejection leaves a later report waiting', async () => {
  const { resident, noticeId, rejectFix, getViolation } = await createFixReport();
  const laterReport = await resident.call(endpoints.reportFix, { letterId: noticeId });

  await rejectFix();

  expect((await getViolation()).facts.fixReport).toMatchObject(laterReport);
});

test.each([
  ['mailed', createMailedNotice, ['violation_update']],
  ['never mailed', createNotice, []],
])('closing a violation whose paper notice was %s', async (_description, issueNotice, expectedKinds) => {
  const { server, board, unit } = await createCommunityWithOwner();
  const { violationId } = await issueNotice(unit);

  await board.call(endpoints.setViolationStatus, { violationId, status: 'closed' });
  await getSentEmails(server);

  const { letters } = await board.call(endpoints.listLettersToMail);
  expect(letters.map(({ kind }) => kind)).toEqual(expectedKinds);
});
