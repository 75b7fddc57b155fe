import { addSecondsToInstant, endpoints } from '@hoa/contract';
import { secondsInWeek } from 'date-fns/constants';
import { expect, onTestFinished, test } from 'vitest';
import { manifest, setUpUpgradedDatabase } from './support';

const NEXT_WEEK = addSecondsToInstant(manifest.now, secondsInWeek);

const { startUpgradedServer } = setUpUpgradedDatabase();

async function getUpgradedBoard() {
  const server = await startUpgradedServer();
  onTestFinished(server.stop);
  return server.callers.grace;
}

async function sendOpening(board) {
  const { id: electionId } = await board.call(endpoints.createElection, {
    title: 'Solar panels',
    closesAt: NEXT_WEEK,
    quorumPercent: 0,
    questions: [{ kind: 'yes_no', text: 'Allow them?' }],
  });
  return board.send(endpoints.openElection, { electionId });
}

test('an election cannot open until the tenants are confirmed', async () => {
  const { body } = await sendOpening(await getUpgradedBoard());

  expect(body.code).toBe('tenants_unconfirmed');
});

test("an annual meeting's notice cannot be sent until the tenants are confirmed", async () => {
  const board = await getUpgradedBoard();
  const meeting = await board.call(endpoints.createMeeting, {
    type: 'annual',
    date: NEXT_WEEK,
    quorumPercent: 50,
  });

  const { body } = await board.send(endpoints.sendMeetingNotice, { meetingId: meeting.id });

  expect(body.code).toBe('tenants_unconfirmed');
});

test('an election opens once the tenants are confirmed', async () => {
  const board = await getUpgradedBoard();
  await board.call(endpoints.confirmTenants);

  const { body } = await sendOpening(board);

  expect(body.status).toBe('open');
});
