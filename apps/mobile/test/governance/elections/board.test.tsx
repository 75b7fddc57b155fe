import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildPage,
  buildUnit,
  buildUnitPage,
  chooseOption,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  toggleCheckbox,
  UNIT_ID,
} from '../../support';
import { buildMeeting, MEETING_ID } from '../meetings/support';
import { buildElection, buildQuorum, createVotingDevice, ELECTION_ID } from './support';

async function launchCheckIn() {
  const device = createVotingDevice('board');
  const meeting = buildMeeting({
    type: 'annual',
    date: '2027-03-11T00:00:00.000Z',
    rollId: 'roll-1',
    quorum: buildQuorum(),
  });
  const voter = {
    id: 'voter-1',
    unitId: UNIT_ID,
    unitLabel: '4B',
    ownerNames: ['Dana Reyes'],
    isCheckedIn: false,
    proxy: null,
    votes: [],
    presence: null,
    isOutdated: false,
  };
  device.server.setResponse(endpoints.getMeeting, meeting);
  device.server.setResponse(endpoints.listVoters, buildPage([voter], { missingUnits: [] }));
  await launchApp(device, 'Meeting', { meetingId: MEETING_ID });
  return device;
}

test('checking in an owner also counts the proxies that they hold, once confirmed', async () => {
  const { server } = await launchCheckIn();
  server.setResponse(endpoints.setCheckIn, {
    pendingHolders: [{ holderName: 'Dana Reyes', unitLabels: ['5A'] }],
  });
  server.setResponse(endpoints.setHolderCheckIn);

  await toggleCheckbox('Unit 4B is here');
  await flushPendingWork();

  expect(server.getRequests(endpoints.setHolderCheckIn)).toMatchObject([
    { holderName: 'Dana Reyes', isCheckedIn: true },
  ]);
});

test('a check-in that fails loses its mark', async () => {
  const { server } = await launchCheckIn();
  server.setError(endpoints.setCheckIn, 500);

  await toggleCheckbox('Unit 4B is here');
  await flushPendingWork();

  expect(screen.getByRole('checkbox', { name: 'Unit 4B is here' })).not.toBeChecked();
});

test('a notice without a location asks for one', async () => {
  const device = createVotingDevice('board');
  device.server.setResponse(endpoints.getMeeting, buildMeeting({ type: 'annual', location: '' }));

  await launchApp(device, 'MeetingNotice', { meetingId: MEETING_ID });

  expect(await screen.findByRole('button', { name: /Say where it is/ })).toBeOnTheScreen();
});

test('a notice 8 days before an annual meeting has a warning', async () => {
  const device = createVotingDevice('board');
  device.server.setResponse(endpoints.getMeeting, buildMeeting({ type: 'annual' }));

  await launchApp(device, 'MeetingNotice', { meetingId: MEETING_ID });

  expect(await screen.findByText('The meeting is in 8 days.')).toBeOnTheScreen();
});

test('a yes or no question is saved without the choices that the form hides', async () => {
  const device = createVotingDevice('board');
  device.server.setResponse(endpoints.createElection, buildElection());
  await launchApp(device, 'ElectionEditor', {});
  await fillField('Title', 'Solar panels');
  await chooseOption('Yes or no');
  await fillField('The question', 'Allow them?');
  await pressButton('Two-thirds');

  await pressButtonAndFlush('Save draft');

  expect(device.server.getRequests(endpoints.createElection)).toMatchObject([
    { quorumPercent: 66.67, questions: [{ kind: 'yes_no', choices: [] }] },
  ]);
});

test('the first vote cannot open until the tenants are confirmed', async () => {
  const device = createVotingDevice('board', {}, { isTenantListConfirmed: false });
  device.server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit()]));

  await launchApp(device, 'OpenElection', { electionId: ELECTION_ID });

  expect(await screen.findByRole('button', { name: 'This list is right' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open voting' })).toBeNull();
});

test('whoever counts a lone paper ballot is asked to keep its totals private', async () => {
  const device = createVotingDevice('board', { status: 'counting', votedCount: 8, paperVoteCount: 1 });
  await launchApp(device, 'Election', { electionId: ELECTION_ID });

  await pressButton('Count the paper ballots');

  expect(await screen.findByText('Keep these totals to yourselves.')).toBeOnTheScreen();
});

test('a tie offers a runoff between the tied choices', async () => {
  const choices = Object.entries({ Ruth: 'won', Omar: 'tied', Mai: 'tied' }).map(([text, standing]) => ({
    id: text,
    text,
    standing,
    voteCount: 1,
    sharePercent: null,
  }));
  const questions = [{ id: 'question-1', text: 'Directors', outcome: 'tie', summary: 'A tie.', choices }];
  const device = createVotingDevice('board', {
    status: 'closed',
    result: { quorumSummary: '', differenceNote: null, questions },
  });
  device.server.setResponse(endpoints.createElection, buildElection());
  await launchApp(device, 'Election', { electionId: ELECTION_ID });
  await pressButton('Set up a runoff');

  await pressButtonAndFlush('Save draft');

  expect(device.server.getRequests(endpoints.createElection)).toMatchObject([
    { questions: [{ maxChoiceCount: 1, choices: [{ text: 'Omar' }, { text: 'Mai' }] }] },
  ]);
});
