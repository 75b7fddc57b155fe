import { endpoints, getNoticeWarning } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createPdfFile } from '../../../dev/sample-files';
import { createResident, createUnit, getSentEmails } from '../../support';
import { extractPdfText } from '../../support/pdf';
import {
  addMeeting,
  createElection,
  createVotingCommunity,
  listEmails,
  listRecipients,
  MEETING_DATE,
} from '../elections/support';

async function createNoticeFixture(meetingFields, communityOptions) {
  return addMeeting(await createVotingCommunity({ unitCount: 1, ...communityOptions }), meetingFields);
}

async function sendNotice({ server, board, meetingId }, fields) {
  const response = await board.send(endpoints.sendMeetingNotice, { meetingId, ...fields });
  await getSentEmails(server);
  return response;
}

async function getOwnLetter({ homes: [{ owner }] }) {
  const { items } = await owner.call(endpoints.listLetters);
  return owner.call(endpoints.getLetter, { letterId: items[0].id });
}

test.each([
  ['board', 3, true],
  ['board', 4, false],
  ['board', 90, false],
  ['annual', 13, true],
  ['annual', 14, false],
  ['special', 50, false],
  ['special', 51, true],
])('the notice of a %s meeting %i days ahead has a warning: %s', (type, leadDays, hasWarning) => {
  expect(getNoticeWarning(type, leadDays) !== null).toBe(hasWarning);
});

describe('the letter', () => {
  test('has the public agenda only', async () => {
    const fixture = await createNoticeFixture();
    const { board, meetingId } = fixture;
    await board.call(endpoints.createAgendaItem, {
      meetingId,
      summary: 'The budget',
      note: 'Expect a fight',
    });
    await board.call(endpoints.createAgendaItem, { meetingId, summary: 'A lawsuit', isConfidential: true });

    await sendNotice(fixture);

    expect((await getOwnLetter(fixture)).sections).toContainEqual({
      heading: 'Agenda',
      text: '• The budget',
    });
  });

  test.each([
    [null, ['Proxy form', 'Ballot for Board election', 'Budget']],
    ['AZ', ['Ballot for Board election', 'Budget']],
  ])('in the state %s encloses %j', async (stateCode, expectedNames) => {
    const fixture = await createNoticeFixture({}, { stateCode });
    const { community, board, meetingId } = fixture;
    const attachment = await board.call(endpoints.createAttachment, {
      file: createPdfFile(),
      fileName: 'Budget.pdf',
    });
    await board.call(endpoints.updateMeeting, {
      meetingId,
      date: MEETING_DATE,
      attachmentIds: [attachment.id],
    });
    await createElection(community, { meetingId });

    await sendNotice(fixture);

    expect((await getOwnLetter(fixture)).attachments.map(({ name }) => name)).toEqual(expectedNames);
  });

  test.each([
    ['secret', false],
    ['signed', true],
  ])('has a %s ballot that names its unit: %s', async (ballotType, isUnitNamed) => {
    const fixture = await createNoticeFixture();
    await createElection(fixture.community, { meetingId: fixture.meetingId, ballotType });

    await sendNotice(fixture);

    const { bytes } = await fixture.board.download((await getOwnLetter(fixture)).attachments[1].url);
    expect((await extractPdfText(bytes)).includes('Unit 1')).toBe(isUnitNamed);
  });

  test('has no ballot or proxy link in its e-mail', async () => {
    const fixture = await createNoticeFixture();
    await createElection(fixture.community, { meetingId: fixture.meetingId });

    await sendNotice(fixture);

    const emails = await getSentEmails(fixture.server);
    const linkEmails = emails.filter(({ text }) => /\/(ballots|proxies)\//.test(text));
    expect(linkEmails.map(({ replyTo, attachments }) => ({ replyTo, attachments }))).toEqual([
      { attachments: [] },
      { attachments: [] },
    ]);
  });

  test.each([
    ['board', false, []],
    ['board', true, ['8A']],
    ['annual', false, ['8A']],
    ['annual', true, ['1', '8A']],
  ])('of a %s meeting with isOnPaper=%s is mailed to %j', async (type, isOnPaper, expectedLabels) => {
    const fixture = await createNoticeFixture({ type });
    await createUnit(fixture.community, { label: '8A' });

    await sendNotice(fixture, { isOnPaper });

    const { items } = await fixture.board.call(endpoints.listLetters, { needsMailing: true });
    expect(items.map(({ unitLabel }) => unitLabel).sort()).toEqual(expectedLabels);
  });

  test('is sent once when the request is repeated with its preview', async () => {
    const fixture = await createNoticeFixture();
    await createElection(fixture.community, { meetingId: fixture.meetingId });
    const { previewHash } = await fixture.board.call(endpoints.previewMeetingNotice, {
      meetingId: fixture.meetingId,
    });
    await sendNotice(fixture, { previewHash });

    const { body } = await sendNotice(fixture, { previewHash });

    expect(body).toEqual({ isNew: false });
    expect(await listEmails(fixture, 'Notice:')).toHaveLength(1);
  });
});

test('an annual meeting needs its quorum before its notice', async () => {
  const { body } = await sendNotice(await createNoticeFixture({ quorumPercent: null }));

  expect(body.message).toBe('Enter the quorum from your bylaws.');
});

test("the meeting is in an owner's Events, and not in a tenant's", async () => {
  const fixture = await createNoticeFixture();
  const [{ unit, owner }] = fixture.homes;
  const tenant = await createResident(unit, { residentType: 'tenant' });

  await sendNotice(fixture);

  expect((await owner.call(endpoints.listEvents)).items).toMatchObject([
    { title: '2027 annual meeting', start: MEETING_DATE },
  ]);
  expect((await tenant.call(endpoints.listEvents)).items).toEqual([]);
  expect((await tenant.call(endpoints.getResidentDashboard)).events).toEqual([]);
});

test('a new place moves the event and outdates the notice', async () => {
  const fixture = await createNoticeFixture({ type: 'board' });
  const { board, meetingId } = fixture;
  await sendNotice(fixture);

  await board.call(endpoints.updateMeeting, { meetingId, date: MEETING_DATE, location: 'Library' });

  expect((await board.call(endpoints.listEvents)).items).toMatchObject([{ location: 'Library' }]);
  expect((await board.call(endpoints.getMeeting, { meetingId })).notice.isOutdated).toBe(true);
});

test('deleting a noticed meeting tells the owners', async () => {
  const fixture = await createNoticeFixture();
  await sendNotice(fixture);

  await fixture.board.call(endpoints.deleteMeeting, { meetingId: fixture.meetingId });

  expect(await listRecipients(fixture, 'Canceled: 2027 annual meeting')).toEqual(['owner1@example.com']);
});

test('an unread notice leaves Home once its meeting is canceled', async () => {
  const fixture = await createNoticeFixture();
  await sendNotice(fixture);

  await fixture.board.call(endpoints.deleteMeeting, { meetingId: fixture.meetingId });

  expect((await fixture.homes[0].owner.call(endpoints.getResidentDashboard)).unreadLetters).toEqual([]);
});

test('Today asks for the notice until it is sent', async () => {
  const fixture = await createNoticeFixture();
  const { id: reportId, items } = await fixture.board.call(endpoints.rebuildDailyReport);
  expect(items).toMatchObject([{ kind: 'meeting', detail: 'Mar 30 · Send the notice' }]);

  await sendNotice(fixture);

  expect((await fixture.board.call(endpoints.getDailyReport, { reportId })).pendingCount).toBe(0);
});

test('the proof lists how and when each unit was reached', async () => {
  const fixture = await createNoticeFixture();
  const { community, board, meetingId } = fixture;
  const mailedUnit = await createUnit(community, { label: '8A', streetAddress: '8 Maple Court' });
  await createUnit(community, { label: '9D' });
  await sendNotice(fixture);
  const { items: letters } = await board.call(endpoints.listLetters);
  const letterIds = letters.filter(({ unitId }) => unitId === mailedUnit.id).map(({ id }) => id);
  await board.call(endpoints.createMailing, { letterIds, mailedOn: '2027-03-10', method: 'first_class' });

  const proof = await board.call(endpoints.getProofOfNotice, { meetingId });

  expect(proof).toMatchObject({
    unitCount: 3,
    reachedCount: 2,
    items: [
      { unitLabel: '1', steps: ['E-mailed Mar 10, 2027, 12:00 PM'] },
      { unitLabel: '8A', steps: ['First-class mail, Mar 10, 2027'] },
      { unitLabel: '9D', steps: ['Needs mailing'] },
    ],
  });
});
