import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildMembership,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
} from '../../support';
import { buildCommunity, launchWithAccount } from '../auth/support';

describe('Community', () => {
  const boardAccount = { memberships: [buildMembership({ role: 'board' })] };

  test('shows the billing settings in their rows', async () => {
    await launchWithAccount('Community', boardAccount);

    expect(await screen.findByRole('button', { name: /Monthly on the 1st/ })).toBeVisible();
    expect(screen.getByRole('button', { name: /\$25.00 when over 15 days late/ })).toBeVisible();
  });

  test('saves an edited mailing address', async () => {
    const { server } = await launchWithAccount('Community', boardAccount);
    server.setResponse(endpoints.updateCommunity, buildCommunity());
    await pressButton(/Mailing address/);
    await fillField('Mailing address', 'PO Box 4127');

    await pressButton('Save changes');

    await screen.findByText('Changes saved.');
    expect(server.getRequests(endpoints.updateCommunity)).toMatchObject([{ mailingAddress: 'PO Box 4127' }]);
  });
});

describe('State limits', () => {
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

    expect(screen.getByText('No limits are known.')).toBeVisible();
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
});
