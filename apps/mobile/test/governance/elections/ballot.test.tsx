import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  TODAY,
  toggleCheckbox,
  UNIT_ID,
} from '../../support';
import { buildOwnBallot, buildPendingBallot, createVotingDevice, ELECTION_ID } from './support';

async function launchBallot(electionFields) {
  const device = createVotingDevice('resident', electionFields);
  await launchApp(device, 'Ballot', { electionId: ELECTION_ID, unitId: UNIT_ID });
  await flushPendingWork();
  return device;
}

async function castBallotFor(name) {
  await toggleCheckbox(name);
  await pressButton('Review my ballot');
  await pressButtonAndFlush('Cast my ballot');
}

test('voting from Home takes three taps and the choices', async () => {
  const device = createVotingDevice('resident');
  const emptyLists = {
    balances: [],
    unreadLetters: [],
    unreadNotices: [],
    ownViolations: [],
    openApplications: [],
    announcements: [],
    openRequests: [],
    events: [],
    documents: [],
  };
  const pendingBallots = [buildPendingBallot()];
  device.server.setResponse(endpoints.getResidentDashboard, { ...emptyLists, today: TODAY, pendingBallots });
  await launchApp(device);

  await pressButton(/^Board election/);
  await castBallotFor(/Omar/);

  expect(device.server.getRequests(endpoints.castBallot)).toMatchObject([
    { unitId: UNIT_ID, answers: [{ questionId: 'question-1', choiceIds: ['Omar'] }] },
  ]);
  expect(screen.getByText('Your ballot is in.')).toBeOnTheScreen();
});

test('one choice too many is refused', async () => {
  await launchBallot();
  await toggleCheckbox(/Ruth/);
  await toggleCheckbox(/Omar/);

  await toggleCheckbox(/Mai/);

  expect(screen.getByText('You can choose only 2. Unmark one first.')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Mai/ })).not.toBeChecked();
});

test('a retry after a lost response repeats the same ballot', async () => {
  const { server } = await launchBallot();
  server.setNetworkError(endpoints.castBallot);
  await castBallotFor(/Omar/);

  await pressButtonAndFlush('Cast my ballot');

  const [firstRequest, secondRequest] = server.getRequests(endpoints.castBallot);
  expect(secondRequest).toEqual({ ...firstRequest, id: expect.stringMatching(firstRequest.id) });
});

test("an unsent ballot never reaches the phone's storage", async () => {
  const { server, services } = await launchBallot();
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
  server.setNetworkError(endpoints.castBallot);

  await castBallotFor(/Omar/);
  await flushPendingWork();

  const storedText = setItem.mock.calls.join();
  expect(storedText.match(/Omar/g)).toHaveLength(storedText.match(/Ruth/g).length);
});

test('an owner of two homes gets a blank ballot for the second', async () => {
  const { server } = await launchBallot({
    ownBallots: [buildOwnBallot(), buildOwnBallot({ unitId: 'unit-2', unitLabel: '5A' })],
  });
  await castBallotFor(/Omar/);

  await pressButtonAndFlush('Vote for Unit 5A');
  await castBallotFor(/Ruth/);

  expect(server.getRequests(endpoints.castBallot)[1]).toMatchObject({
    unitId: 'unit-2',
    answers: [{ choiceIds: ['Ruth'] }],
  });
});

test('a home that cannot vote is told why', async () => {
  await launchBallot({ ownBallots: [buildOwnBallot({ refusalMessage: 'Voting closed on Monday.' })] });

  expect(screen.getByText('Voting closed on Monday.')).toBeOnTheScreen();
});
