import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
} from '../../support';
import { buildCommunity } from '../auth/support';

async function openStateLimits(stateCode) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getCommunity, buildCommunity({ stateCode }));
  device.server.setResponse(endpoints.liftStateLimit, buildCommunity({ stateCode }));
  await launchApp(device, 'StateLimits');
  await flushPendingWork();
  return device;
}

test('says so when no limits are known for the state', async () => {
  await openStateLimits('OH');

  expect(screen.getByText('No limits are known')).toBeVisible();
});

test('lifts a cited limit with its authority', async () => {
  const { server } = await openStateLimits('CA');
  await pressButton(/^Fines.*\$100.*Civ\. Code 5850/);
  await fillField('What allows you to lift it?', 'Declaration 7.2');

  await pressButtonAndFlush('Lift the limit');

  expect(server.getRequests(endpoints.liftStateLimit)).toMatchObject([
    { kind: 'fine', stateCode: 'CA', authority: 'Declaration 7.2' },
  ]);
});
