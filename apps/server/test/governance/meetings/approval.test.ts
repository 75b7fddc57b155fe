import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createCommunityWithResident } from '../../support';
import { extractPdfText } from '../../support/pdf';
import { createMeeting, getMeeting, publishPdf } from './support';

/** Publishes the minutes of January 21. Today is March 10. */
async function createJanuaryMinutes(fields = {}) {
  const fixture = await createCommunityWithResident();
  const { id: meetingId } = await createMeeting(fixture.board, { date: '2027-01-21', ...fields });
  const { documentId } = await fixture.board.call(endpoints.publishMeeting, { meetingId });
  return { ...fixture, meetingId, documentId };
}

async function createApprovalMotion(
  { board, meetingId: minutesMeetingId },
  { date = '2027-02-18', ...fields } = {},
) {
  const { id: meetingId } = await createMeeting(board, { date });
  const { id: motionId } = await board.call(endpoints.createMotion, {
    meetingId,
    minutesMeetingId,
    text: 'Approve the minutes',
    result: 'passed',
    ...fields,
  });
  return { meetingId, motionId };
}

async function listNewAgenda({ board }, fields) {
  return (await createMeeting(board, fields)).agendaItems.map(({ summary }) => summary);
}

async function getDocumentApproval({ resident, documentId }) {
  return (await resident.call(endpoints.getDocument, { documentId })).approval;
}

describe('a new agenda', () => {
  test.each([
    ['board', 'board', ['Approve the minutes of January 21, 2027']],
    ['annual', 'special', ['Approve the minutes of January 21, 2027']],
    ['annual', 'board', []],
    ['board', 'annual', []],
  ])('of type %s after a meeting of type %s has %j', async (type, earlierType, expectedAgenda) => {
    const fixture = await createJanuaryMinutes({ type: earlierType });

    expect(await listNewAgenda(fixture, { type })).toEqual(expectedAgenda);
  });

  test.each([
    ['passed', ['Approve the minutes of February 18, 2027']],
    ['tabled', ['Approve the minutes of January 21, 2027', 'Approve the minutes of February 18, 2027']],
  ])('after an approval that was %s has %j', async (result, expectedAgenda) => {
    const fixture = await createJanuaryMinutes();
    await createApprovalMotion(fixture, { result });

    expect(await listNewAgenda(fixture)).toEqual(expectedAgenda);
  });

  test('skips a past meeting at which nothing was recorded', async () => {
    const fixture = await createJanuaryMinutes();
    await createMeeting(fixture.board, { date: '2027-02-18' });

    expect(await listNewAgenda(fixture)).toEqual(['Approve the minutes of January 21, 2027']);
  });

  test('proposes the minutes of an earlier meeting that is still ahead', async () => {
    const fixture = await createJanuaryMinutes();
    await createMeeting(fixture.board, { date: '2027-03-18' });

    expect(await listNewAgenda(fixture, { date: '2027-04-15' })).toEqual([
      'Approve the minutes of March 18, 2027',
    ]);
  });
});

test('a refresh keeps the item of minutes that this meeting approved', async () => {
  const fixture = await createJanuaryMinutes();
  const { meetingId } = await createApprovalMotion(fixture);

  await fixture.board.call(endpoints.refreshAgenda, { meetingId });

  expect((await getMeeting(fixture.board, meetingId)).agendaItems).toMatchObject([
    { kind: 'previous_minutes' },
  ]);
});

describe('an approval', () => {
  test('shows owners the local day of the approving meeting', async () => {
    const fixture = await createJanuaryMinutes();

    await createApprovalMotion(fixture, { date: '2027-02-19T01:00:00Z' });

    expect(await getDocumentApproval(fixture)).toEqual({ approvedOn: '2027-02-18', isCorrectedSince: false });
  });

  test.each([{ result: 'failed' }, { result: 'tabled' }, { isConfidential: true }, { date: '2027-03-11' }])(
    'does not follow from a motion with %j',
    async (fields) => {
      const fixture = await createJanuaryMinutes();

      await createApprovalMotion(fixture, fields);

      expect(await getDocumentApproval(fixture)).toBeUndefined();
    },
  );

  test('ends when its motion is deleted', async () => {
    const fixture = await createJanuaryMinutes();

    await fixture.board.call(endpoints.deleteMotion, await createApprovalMotion(fixture));

    expect(await getDocumentApproval(fixture)).toBeUndefined();
  });

  test('leaves the published PDF unchanged', async () => {
    const fixture = await createJanuaryMinutes();
    const downloadPdf = async () =>
      (await fixture.resident.send(endpoints.downloadDocument, { documentId: fixture.documentId })).bytes;
    const publishedPdf = await downloadPdf();

    await createApprovalMotion(fixture);

    expect(await downloadPdf()).toEqual(publishedPdf);
  });

  test('says in a corrected PDF that the correction came later', async () => {
    const fixture = await createJanuaryMinutes();
    await createApprovalMotion(fixture);

    await fixture.board.call(endpoints.withdrawMinutes, { meetingId: fixture.meetingId, reason: 'A typo' });

    expect(await extractPdfText(await publishPdf(fixture))).toContain(
      'Approved on February 18, 2027, and corrected since.',
    );
  });

  test("is refused for a meeting's own minutes", async () => {
    const { board } = await createCommunityWithResident();
    const { id: meetingId } = await createMeeting(board);

    const { body } = await board.send(endpoints.createMotion, {
      meetingId,
      minutesMeetingId: meetingId,
      text: 'Approve the minutes',
      result: 'passed',
    });

    expect(body.code).toBe('minutes_not_earlier');
  });
});
