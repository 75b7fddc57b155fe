import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { downloadCsvRows } from '../../platform/exports/support';
import { extractPdfText } from '../../support/pdf';
import { createFixtureWithMeeting, getMeeting, publishPdf, sendMinutes } from './support';

const REASON = 'Names a neighbor';

async function createPublishedMeeting() {
  const fixture = await createFixtureWithMeeting();
  const { board, meetingId } = fixture;
  await sendMinutes(board, { meetingId, text: 'Walter owes $900.' });
  const { previewHash } = await board.call(endpoints.getMinutesPreview, { meetingId });
  const { documentId } = await board.call(endpoints.publishMeeting, { meetingId, previewHash });
  return { ...fixture, documentId, previewHash };
}

async function createWithdrawnMeeting() {
  const fixture = await createPublishedMeeting();
  await fixture.board.call(endpoints.withdrawMinutes, { meetingId: fixture.meetingId, reason: REASON });
  return fixture;
}

describe('withdrawing', () => {
  test.each(['getDocument', 'downloadDocument'])('refuses a resident %s', async (endpointName) => {
    const { resident, documentId } = await createWithdrawnMeeting();

    expect((await resident.send(endpoints[endpointName], { documentId })).statusCode).toBe(404);
  });

  test("removes the minutes from a resident's documents", async () => {
    const { resident } = await createWithdrawnMeeting();

    expect((await resident.call(endpoints.listDocuments)).items).toEqual([]);
  });

  test('makes the meeting a draft that lists the withdrawn version', async () => {
    const { board, meetingId, documentId } = await createWithdrawnMeeting();

    expect(await getMeeting(board, meetingId)).toMatchObject({
      status: 'draft',
      isWithdrawn: true,
      minutesText: 'Walter owes $900.',
      withdrawnVersions: [{ versionNumber: 1, documentId, reason: REASON, withdrawnByName: 'Grace Kim' }],
    });
  });

  test('records the reason in the audit log', async () => {
    const { board } = await createWithdrawnMeeting();

    const { items } = await board.call(endpoints.listAuditEvents);

    expect(items[0].summary).toBe('Withdrew “Minutes of March 18, 2027”: Names a neighbor');
  });

  test('exports the version and its reason', async () => {
    const { community } = await createWithdrawnMeeting();

    expect(await downloadCsvRows(community, 'Meetings/Withdrawn minutes.csv')).toMatchObject([
      { Version: '1', Reason: REASON, 'Withdrawn by': 'Grace Kim' },
    ]);
  });

  test('a repeated request withdraws once', async () => {
    const { board, meetingId, documentId } = await createPublishedMeeting();
    const sendWithdrawal = () =>
      board.call(endpoints.withdrawMinutes, { meetingId, documentId, reason: REASON });

    await Promise.all([sendWithdrawal(), sendWithdrawal()]);

    expect((await getMeeting(board, meetingId)).withdrawnVersions).toHaveLength(1);
  });

  test.each([
    ['a blank reason', createPublishedMeeting, ' ', 'Give a reason.'],
    ['a draft', createFixtureWithMeeting, REASON, "These minutes haven't been published."],
    ['a second withdrawal', createWithdrawnMeeting, 'A typo', 'Grace Kim already withdrew these minutes.'],
  ])('refuses %s', async (_description, createFixture, reason, message) => {
    const { board, meetingId } = await createFixture();

    expect((await board.send(endpoints.withdrawMinutes, { meetingId, reason })).body.message).toBe(message);
  });

  test.each([
    ['updateDocument', 'document_read_only'],
    ['deleteDocument', 'document_read_only'],
    ['deleteMeeting', 'meeting_has_versions'],
  ])('%s cannot share or delete the withdrawn version', async (endpointName, code) => {
    const { board, meetingId, documentId } = await createWithdrawnMeeting();

    const response = await board.send(endpoints[endpointName], { meetingId, documentId, visibility: 'all' });

    expect(response).toMatchObject({ statusCode: 409, body: { code } });
  });

  test('a late repeat of the first publish does not undo it', async () => {
    const { board, meetingId, previewHash } = await createWithdrawnMeeting();

    const response = await board.send(endpoints.publishMeeting, { meetingId, previewHash });

    expect(response.body.code).toBe('preview_outdated');
  });
});

describe('correcting', () => {
  test('residents read the corrected text, without the old text or the reason', async () => {
    const fixture = await createWithdrawnMeeting();
    await sendMinutes(fixture.board, {
      meetingId: fixture.meetingId,
      text: 'One unit is behind.',
      baseRevision: 1,
    });

    const text = await extractPdfText(await publishPdf(fixture));

    expect(text).toContain('One unit is behind.');
    expect(text).not.toMatch(/Walter|neighbor/);
  });

  test('the corrected PDF says which version it replaces', async () => {
    const text = await extractPdfText(await publishPdf(await createWithdrawnMeeting()));

    expect(text).toContain('This is version 2. It replaces the minutes published on March 10, 2027.');
  });

  test('the board still reads the withdrawn text', async () => {
    const { board, meetingId, documentId } = await createWithdrawnMeeting();
    await sendMinutes(board, { meetingId, text: 'One unit is behind.', baseRevision: 1 });
    await board.call(endpoints.publishMeeting, { meetingId });

    const { bytes } = await board.send(endpoints.downloadDocument, { documentId });

    expect(await extractPdfText(bytes)).toContain('Walter owes $900.');
  });

  test('the board keeps every version', async () => {
    const { board, meetingId } = await createWithdrawnMeeting();
    await board.call(endpoints.publishMeeting, { meetingId });
    await board.call(endpoints.withdrawMinutes, { meetingId, reason: 'A typo' });
    await board.call(endpoints.publishMeeting, { meetingId });

    expect((await board.call(endpoints.listDocuments)).items).toMatchObject([
      { title: 'Minutes of March 18, 2027 (corrected)', visibility: 'all' },
      { title: 'Withdrawn version 2: Minutes of March 18, 2027 (corrected)', visibility: 'board' },
      { title: 'Withdrawn version 1: Minutes of March 18, 2027', visibility: 'board' },
    ]);
  });

  test('a late withdrawal of the first version leaves the correction published', async () => {
    const { board, meetingId, documentId } = await createWithdrawnMeeting();
    await board.call(endpoints.publishMeeting, { meetingId });

    const response = await board.send(endpoints.withdrawMinutes, { meetingId, documentId, reason: REASON });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'minutes_replaced' } });
  });
});
