import { endpoints } from '@hoa/contract';
import {
  createCharge,
  createCommunity,
  createResident,
  createUnit,
  expect,
  fillFields,
  getText,
  openFromTab,
  pickDateTime,
  tapButton,
} from '../support';
import {
  captureScreen,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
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
  await openFromTab(page, 'Dues', /days late/, 'Unit details', /^Record a sale/);
  await expect(getText(page, /^Stays with the seller$/)).toBeVisible();
}

test('SellUnit', async ({ openApp, server }) => {
  const page = await openApp(await createSellingBoard(server));
  await openSaleForm(page);
  await fillFields(page, { "Buyer's name": 'Ines Duarte' });
  await pickDateTime(page, 'Closing date', '2027-02-26');
  await captureWithText(page, 'Moves to the buyer$200.00', 'SellUnit');
  await tapButton(page, 'Record sale');
  await captureWithText(page, 'Sale recorded', 'SellUnit', 'success');
});

test('SellUnit while offline, invalid and submitting', async ({ openApp, server }) => {
  const page = await openApp(await createSellingBoard(server));
  await openSaleForm(page);
  await tapButton(page, 'Record sale');
  await captureWithText(page, 'Enter a name.', 'SellUnit', 'invalid');
  await fillFields(page, { "Buyer's name": 'Ines Duarte' });
  await captureSubmitStates(page, 'SellUnit', endpoints.transferUnit, 'Record sale');
});

test('SellUnit with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openSaleForm(page);
  await captureScreen(page, 'SellUnit', 'extreme');
});
