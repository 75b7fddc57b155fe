import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { chooseOption, fillField, pressButton, pressButtonAndFlush, selectTab } from '../../support';
import { buildMotion, launchWithMeeting } from './support';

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
