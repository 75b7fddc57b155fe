import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { runJob, setClock } from '../../support';
import { extractPdfText } from '../../support/pdf';
import {
  addElection,
  CLOSING_TIME,
  createMeetingFixture,
  getElection,
  getQuorum,
  listRecipients,
  MEETING_DATE,
  sendBallot,
  sendProxy,
  setCheckIn,
} from '../elections/support';
import { publishPdf } from './support';

const NEW_DATE = '2027-04-13T17:00:00.000Z';
const WITHOUT_QUORUM = { meetingFields: { quorumPercent: 100 } };

function sendAdjournment({ board, meetingId }) {
  return board.send(endpoints.adjournMeeting, { meetingId, date: NEW_DATE });
}

function sendEdit({ board, meetingId }, fields) {
  return board.send(endpoints.updateMeeting, { meetingId, date: MEETING_DATE, ...fields });
}

describe('an adjournment', () => {
  test('keeps ballots and proxies, and clears check-ins', async () => {
    const fixture = await createMeetingFixture({ ...WITHOUT_QUORUM, unitCount: 3 });
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);
    await sendProxy(fixture, fixture.homes[1], 'Ann Holder');
    await setCheckIn(fixture, fixture.homes[2]);

    await sendAdjournment(fixture);

    expect(await getQuorum(fixture)).toMatchObject({
      ballotCount: 1,
      pendingProxyCount: 1,
      inPersonCount: 0,
    });
  });

  test('tells every owner once', async () => {
    const fixture = await createMeetingFixture();

    await Promise.all([sendAdjournment(fixture), sendAdjournment(fixture)]);

    expect(await listRecipients(fixture, 'The meeting has a new date')).toEqual([
      'owner1@example.com',
      'owner2@example.com',
    ]);
  });

  test('is refused with a quorum', async () => {
    const fixture = await createMeetingFixture();
    await setCheckIn(fixture, fixture.homes[0]);

    expect((await sendAdjournment(fixture)).body.code).toBe('meeting_has_quorum');
  });

  test('continues an election that ended without a quorum, and that showed no total', async () => {
    const fixture = await createMeetingFixture(WITHOUT_QUORUM);
    await sendBallot(fixture, fixture.homes[0], ['Ruth']);
    await runJob(fixture.server, 'elections', CLOSING_TIME);
    expect(await getElection(fixture)).toMatchObject({ status: 'ended', results: null });

    await sendAdjournment(fixture);

    expect(await getElection(fixture)).toMatchObject({
      status: 'open',
      votedCount: 1,
      closesAt: '2027-04-14T17:00:00.000Z',
    });
  });
});

describe('an edit while voting is open', () => {
  test.each([
    [{ type: 'board' }, 'type'],
    [{ quorumPercent: null }, 'quorumPercent'],
    [{ voteWeighting: 'share' }, 'voteWeighting'],
    [{ date: '2027-03-01' }, 'date'],
  ])('to %j is refused', async (fields, fieldName) => {
    const fixture = await createMeetingFixture();
    setClock(fixture.server, '2027-03-20T17:00:00Z');

    expect((await sendEdit(fixture, fields)).body.fieldErrors).toHaveProperty(fieldName);
  });

  test('of the quorum is listed with the result', async () => {
    const fixture = await createMeetingFixture();

    await sendEdit(fixture, { quorumPercent: 25 });

    const { items } = await fixture.board.call(endpoints.listElectionRecords, {
      electionId: fixture.electionId,
    });
    expect(items).toMatchObject([{ summary: 'Changed the quorum from 50% to 25%' }]);
  });

  test('to a later date keeps voting open until then', async () => {
    const fixture = await createMeetingFixture();

    await sendEdit(fixture, { date: NEW_DATE });

    expect((await getElection(fixture)).closesAt).toBe('2027-04-14T17:00:00.000Z');
  });
});

test.each([
  [null, true],
  [50, false],
])(
  'after a ballot in another election of its meeting, an election with quorumPercent %s has hasQuorum %s',
  async (quorumPercent, expectedHasQuorum) => {
    const fixture = await createMeetingFixture({ electionFields: { quorumPercent } });

    await sendBallot(await addElection(fixture), fixture.homes[0], ['Ruth']);

    expect((await getElection(fixture)).hasQuorum).toBe(expectedHasQuorum);
  },
);

test('a meeting can be deleted only once its election is canceled', async () => {
  const fixture = await createMeetingFixture();
  const { board, meetingId, electionId } = fixture;
  await sendBallot(fixture, fixture.homes[0], ['Ruth']);
  expect((await board.send(endpoints.deleteMeeting, { meetingId })).statusCode).toBe(409);

  await board.call(endpoints.cancelElection, { electionId, reason: 'No meeting' });

  expect((await board.send(endpoints.deleteMeeting, { meetingId })).statusCode).toBe(204);
});

test('a check-in that is undone after closing leaves the result as it was', async () => {
  const fixture = await createMeetingFixture();
  await setCheckIn(fixture, fixture.homes[0]);
  await fixture.board.call(endpoints.closeElection, { electionId: fixture.electionId });

  await setCheckIn(fixture, fixture.homes[0], false);

  expect((await getElection(fixture)).hasQuorum).toBe(true);
});

test('the published minutes have the quorum, once, and the result', async () => {
  const fixture = await createMeetingFixture();
  await sendBallot(fixture, fixture.homes[0], ['Ruth']);
  await setCheckIn(fixture, fixture.homes[1]);
  await fixture.board.call(endpoints.closeElection, { electionId: fixture.electionId });

  const text = await extractPdfText(await publishPdf({ ...fixture, resident: fixture.homes[0].owner }));

  expect(text).toContain(
    '2 of 2 homes took part (1 in person, 1 by ballot). The quorum of 1 home was reached.',
  );
  expect(text.match(/took part/g)).toHaveLength(1);
  expect(text).toContain('Ruth won.');
});
