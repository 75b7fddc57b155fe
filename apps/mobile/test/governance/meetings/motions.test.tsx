import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { chooseOption, fillField, pressButton, pressButtonAndFlush, selectTab } from '../../support';
import { buildAgendaItem, buildMotion, launchWithMeeting } from './support';

async function openMotion() {
  const device = await launchWithMeeting('Meeting', { motions: [buildMotion()] });
  await selectTab('Motions 1');
  await pressButton(/^Renew the contract/);
  return device;
}

test('asks for the result of a motion', async () => {
  await launchWithMeeting('MotionEditor');
  await fillField('What was moved?', 'Renew the contract');

  await pressButton('Save motion');

  expect(await screen.findByText('Choose how the vote went.')).toBeOnTheScreen();
});

test('changes the result of a motion', async () => {
  const { server } = await openMotion();
  server.setResponse(endpoints.updateMotion);
  await chooseOption('Tabled');

  await pressButtonAndFlush('Save motion');

  expect(server.getRequests(endpoints.updateMotion)).toMatchObject([
    { motionId: 'motion-1', result: 'tabled' },
  ]);
});

test('deletes an edited motion without asking to discard the edit', async () => {
  const { server, services } = await openMotion();
  server.setResponse(endpoints.deleteMotion, () => new Promise((resolve) => setTimeout(resolve)));
  await chooseOption('Tabled');

  await pressButtonAndFlush('Delete motion');

  expect(services.dialogs.requestConfirmation.mock.calls).toMatchObject([[{ title: 'Delete this motion?' }]]);
});

test('saves a suggested mover, a typed seconder and the counts', async () => {
  const { server } = await launchWithMeeting('MotionEditor', { attendees: ['Sam Okafor'] });
  server.setResponse(endpoints.createMotion, buildMotion());
  await fillField('What was moved?', 'Renew the contract');
  await chooseOption('Passed');
  await pressButton('Moved by: Sam Okafor');
  await fillField('Seconded by', 'Pat Lee');
  await fillField('Votes for', '3');
  await fillField('Against', '0');

  await pressButtonAndFlush('Save motion');

  expect(server.getRequests(endpoints.createMotion)).toMatchObject([
    { moverName: 'Sam Okafor', seconderName: 'Pat Lee', yesCount: 3, noCount: 0, abstainCount: null },
  ]);
});

test('refuses the mover as the seconder', async () => {
  await openMotion();
  await fillField('Moved by', 'Sam Okafor');
  await fillField('Seconded by', 'sam okafor');

  await pressButton('Save motion');

  expect(await screen.findByText('Someone else has to second it.')).toBeOnTheScreen();
});

test('asks before saving as passed a motion with more votes against', async () => {
  const { services } = await openMotion();
  await fillField('Votes for', '1');
  await fillField('Against', '2');

  await pressButtonAndFlush('Save motion');

  expect(services.dialogs.requestConfirmation.mock.calls).toMatchObject([
    [{ title: 'Did this motion pass?' }],
  ]);
});

test('records the vote on the last minutes from the agenda', async () => {
  const item = buildAgendaItem({
    kind: 'previous_minutes',
    refId: 'meeting-0',
    summary: 'Approve the minutes',
  });
  const { server } = await launchWithMeeting('Meeting', { agendaItems: [item] });
  server.setResponse(endpoints.createMotion, buildMotion());
  await pressButton('Record the vote');
  await chooseOption('Passed');

  await pressButtonAndFlush('Save motion');

  expect(server.getRequests(endpoints.createMotion)).toMatchObject([
    { text: 'Approve the minutes', result: 'passed', minutesMeetingId: 'meeting-0' },
  ]);
});
