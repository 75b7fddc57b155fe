import { endpoints } from '@hoa/contract';
import { expect, fillFields, getText, openTab, tapButton } from '../support';
import {
  captureQueryStates,
  captureScreen,
  createExtremeCommunity,
  interceptEndpoint,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

async function openChargeForm(page) {
  await openTab(page, 'Dues');
  await tapButton(page, /Dana Reyes/);
  await tapButton(page, 'Add charge');
  await expect(getText(page, 'What is it for?')).toBeVisible();
}

test('MyDuesTab', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.getOwner('4B'),
    routeName: 'MyDuesTab',
    endpoint: endpoints.getLedger,
    navigate: (page) => openTab(page, 'Dues'),
    expectedText: 'March dues',
  }));

test('MyDuesTab with extreme content', async ({ openApp, server }) => {
  const { resident } = await createExtremeCommunity(server);
  const page = await openApp(resident, NARROW_PHONE);
  await openTab(page, 'Dues');
  await expect(getText(page, 'December dues')).toBeVisible();
  await captureScreen(page, 'MyDuesTab', 'extreme');
});

test('AddCharge', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openChargeForm(page);
  await captureScreen(page, 'AddCharge');
});

test('AddCharge with an invalid amount', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openChargeForm(page);
  await fillFields(page, { Amount: '12,5' });
  await tapButton(page, 'Post charge');
  await expect(getText(page, 'Enter an amount')).toBeVisible();
  await captureScreen(page, 'AddCharge', 'invalid');
});

test('AddCharge while submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openChargeForm(page);
  await interceptEndpoint(page, endpoints.createCharge, 'pending');
  await tapButton(page, 'Post charge');
  await expect(page.getByRole('button', { name: 'Post charge' })).toBeDisabled();
  await captureScreen(page, 'AddCharge', 'submitting');
});
