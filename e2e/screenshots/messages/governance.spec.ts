import { endpoints } from '@hoa/contract';
import {
  buildAnswers,
  createAnnualMeeting,
  createElection,
  createOpenElection,
} from '../../../apps/server/dev/election-factories';
import { addRosterOwner } from '../../../apps/server/test/support/units';
import { createCharge } from '../../support';
import { captureDownload } from '../../support/screenshots';
import { runJobs, setDate, test } from '../../support/screenshots/messages';
import { createOverdueNotice } from '../../support/violations';

test('an announcement, and a response to it', async ({ household: { board, owner }, captureMessages }) => {
  const announcement = {
    title: 'The pool opens on Saturday',
    text: 'It is open from 9 AM to 9 PM every day until Labor Day.\n\nPlease bring your key, and leave glass at home.',
    isOnPaper: true,
  };
  await captureMessages('default', () => board.call(endpoints.createAnnouncement, announcement));
  const [{ id: letterId }] = (await board.call(endpoints.listLetters)).items;
  await captureMessages('default', () =>
    owner.call(endpoints.createLetterResponse, { letterId, text: 'I lost my key. Can I get another?' }),
  );
});

test('an event that moves and is canceled', async ({ household: { board, owner }, captureMessages }) => {
  const fields = {
    title: 'Spring cleanup',
    start: '2027-04-10T13:00:00Z',
    end: '2027-04-10T16:00:00Z',
    published: true,
  };
  const { id: eventId } = await board.call(endpoints.createEvent, fields);
  await owner.call(endpoints.setRsvp, { eventId, answer: 'yes' });
  await captureMessages('changed', () =>
    board.call(endpoints.updateEvent, { ...fields, eventId, location: 'North lot' }),
  );
  await captureMessages('canceled', () => board.call(endpoints.cancelEvent, { eventId }));
});

test('an annual meeting, from its notice to a new date', async ({ household, captureMessages }) => {
  const { community, board, unitId, owner } = household;
  const meeting = await createAnnualMeeting(community, { date: '2027-04-08T23:00:00Z' });
  const meetingId = meeting.id;
  for (const summary of ['The year in review', 'Electing a director']) {
    await board.call(endpoints.createAgendaItem, { meetingId, summary });
  }
  await createElection(community, { meetingId, closesAt: '2027-04-09T00:00:00Z' });
  await captureDownload(board, 'downloadMeetingNoticePreview', { meetingId });
  await captureMessages('meeting', () => board.call(endpoints.sendMeetingNotice, { meetingId }));
  await captureMessages('proxy', () =>
    owner.call(endpoints.createProxy, { meetingId, unitId, holderName: 'Grace Kim' }),
  );
  await captureMessages('new-date', () =>
    board.call(endpoints.updateMeeting, { ...meeting, meetingId, date: '2027-04-15T23:00:00Z' }),
  );
});

test('a vote, from the ballot to the result', async ({ server, household, captureMessages }) => {
  const { community, board, unitId, owner } = household;
  const election = await captureMessages('ballot', () =>
    createOpenElection(community, { closesAt: '2027-03-31T23:00:00Z' }),
  );
  const electionId = election.id;
  setDate(server, '2027-03-25');
  await captureMessages('reminder', () => board.call(endpoints.remindVoters, { electionId }));
  await captureMessages('extended', () =>
    board.call(endpoints.extendElection, { electionId, closesAt: '2027-04-07T23:00:00Z' }),
  );
  await captureMessages('voted', () =>
    owner.call(endpoints.castBallot, { electionId, unitId, answers: buildAnswers(election, ['Ruth']) }),
  );
  await captureMessages('result', () => runJobs(server, '2027-04-08', 'elections'));
  await captureDownload(owner, 'downloadElectionResult', { electionId });
});

test('a daily report', async ({ server, household: { board, unit }, captureMessages }) => {
  await board.call(endpoints.setNotificationPreference, {
    kind: 'daily_report',
    channel: 'email',
    isEnabled: true,
  });
  await createCharge(unit, { dueDate: '2027-01-01' });
  await createOverdueNotice(unit);
  await captureMessages('default', () => runJobs(server, '2027-03-11', 'daily-reports'));
});

test('a vote that is corrected and canceled', async ({ household, captureMessages }) => {
  const { community, board, unit, unitId } = household;
  const { id: electionId, rollId } = await createOpenElection(community);
  await addRosterOwner(unit, { email: 'marco@example.com' });
  await captureMessages('voter-corrected', () =>
    board.call(endpoints.correctVoter, { rollId, unitId, reason: 'Marco is on the deed too.' }),
  );
  await captureMessages('canceled', () =>
    board.call(endpoints.cancelElection, { electionId, reason: 'A candidate was left off the ballot.' }),
  );
});

test('a meeting that is adjourned and canceled', async ({ server, household, captureMessages }) => {
  const { community, board } = household;
  const { id: meetingId } = await createAnnualMeeting(community, { date: '2027-04-08T15:00:00Z' });
  await board.call(endpoints.createAgendaItem, { meetingId, summary: 'The year in review' });
  await board.call(endpoints.sendMeetingNotice, { meetingId });
  setDate(server, '2027-04-08');
  await captureMessages('adjourned', () =>
    board.call(endpoints.adjournMeeting, { meetingId, date: '2027-04-22T23:00:00Z' }),
  );
  await captureMessages('canceled', () => board.call(endpoints.deleteMeeting, { meetingId }));
});
