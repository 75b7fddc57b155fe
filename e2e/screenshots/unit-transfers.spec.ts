import { endpoints } from '@hoa/contract';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openTab,
  pickDateTime,
  tapButton,
} from '../support';
import {
  captureScreen,
  createExtremeCommunity,
  interceptEndpoint,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

async function createSellingBoard(server) {
  const unit = await createUnit(await createCommunity(server));
  await createResident(unit, { name: 'Dana Reyes' });
  await createCharge(unit, { dueDate: '2027-02-01' });
  await createCharge(unit, { dueDate: '2027-03-01' });
  return unit.community.board;
}

async function openSaleForm(page) {
  await openTab(page, 'Dues');
  await tapButton(page, /days late/);
  await tapButton(page, 'Unit details');
  await tapButton(page, /^Record a sale/);
  await expect(getText(page, /^Stays with the seller$/)).toBeVisible();
}

test('SellUnit', async ({ openApp, server }) => {
  const page = await openApp(await createSellingBoard(server));
  await openSaleForm(page);
  await fillFields(page, { "Buyer's name": 'Ines Duarte' });
  await pickDateTime(page, 'Closing date', '2027-02-26');
  await expect(getText(page, 'Moves to the buyer$200.00')).toBeVisible();
  await captureScreen(page, 'SellUnit');
  await tapButton(page, 'Record sale');
  await expect(getText(page, 'Sale recorded')).toBeVisible();
  await captureScreen(page, 'SellUnit', 'success');
});

test('SellUnit while offline, invalid and submitting', async ({ openApp, server }) => {
  const page = await openApp(await createSellingBoard(server));
  await openSaleForm(page);
  await page.context().setOffline(true);
  await captureScreen(page, 'SellUnit', 'offline');
  await page.context().setOffline(false);
  await tapButton(page, 'Record sale');
  await expect(getText(page, 'Enter a name.')).toBeVisible();
  await captureScreen(page, 'SellUnit', 'invalid');
  await fillFields(page, { "Buyer's name": 'Ines Duarte' });
  await interceptEndpoint(page, endpoints.transferUnit, 'pending');
  await tapButton(page, 'Record sale');
  await expect(page.getByRole('button', { name: 'Record sale' })).toBeDisabled();
  await captureScreen(page, 'SellUnit', 'submitting');
});

test('SellUnit with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openSaleForm(page);
  await captureScreen(page, 'SellUnit', 'extreme');
});
