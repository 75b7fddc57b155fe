import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  createDevice,
  flushPendingWork,
  launchApp,
  OWNERSHIP_ID,
  pressButtonAndFlush,
  UNIT_ID,
} from '../../support';

const PAY_LINK = {
  payUrl: 'https://hoa.example.org/pay/first-token',
  lastValidDate: '2027-09-05',
  unitLabel: '4B',
  acceptsOnlinePayments: true,
};
const NEW_PAY_URL = 'https://hoa.example.org/pay/second-token';

async function openPayLink(fields) {
  const device = createDevice({ role: 'board' });
  const { server } = device;
  server.setResponse(endpoints.getPayLink, { ...PAY_LINK, ...fields });
  server.setResponse(endpoints.resetLinks, { ...PAY_LINK, payUrl: NEW_PAY_URL });
  await launchApp(device, 'PayLink', { unitId: UNIT_ID, ownershipId: OWNERSHIP_ID });
  await flushPendingWork();
  return device;
}

test('shares the link', async () => {
  const { services } = await openPayLink();

  await pressButtonAndFlush('Share link');

  expect(services.dialogs.shareText).toHaveBeenCalledWith(expect.stringContaining(PAY_LINK.payUrl));
});

test('shares the new link after a reset, even when the refresh fails', async () => {
  const { server, services } = await openPayLink();
  server.setNetworkError(endpoints.getPayLink);
  await pressButtonAndFlush(/^Reset links/);

  await pressButtonAndFlush('Share link');

  expect(services.dialogs.shareText).toHaveBeenCalledWith(expect.stringContaining(NEW_PAY_URL));
});

test('resets nothing when the question is declined', async () => {
  const { server, services } = await openPayLink();
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButtonAndFlush(/^Reset links/);

  expect(server.getRequests(endpoints.resetLinks)).toEqual([]);
});

test('says when the link cannot take a payment', async () => {
  await openPayLink({ acceptsOnlinePayments: false });

  expect(screen.getByText('What is due, and how to pay by check')).toBeVisible();
});
