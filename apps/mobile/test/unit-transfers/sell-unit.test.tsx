import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/stack';
import {
  buildUnit,
  createDevice,
  fillField,
  launchApp,
  OWNERSHIP_ID,
  pickDate,
  pressButtonAndFlush,
  TODAY,
  UNIT_ID,
} from '../support';

async function openSaleForm() {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getUnit, buildUnit());
  device.server.setResponse(endpoints.previewUnitTransfer, {
    movedDuesCents: 20000,
    voidedLateFeeCents: 0,
    sellerBalanceCents: -7550,
  });
  device.server.setResponse(endpoints.transferUnit, {
    id: 'transfer-1',
    sellerOwnershipId: OWNERSHIP_ID,
    buyerOwnershipId: 'ownership-2',
    sellerBalanceCents: -7550,
    buyerBalanceCents: 20000,
  });
  await launchApp(device, 'SellUnit', { unitId: UNIT_ID });
  return device;
}

async function submitSale() {
  await fillField("Buyer's name", 'Ines Duarte');
  await pressButtonAndFlush('Record sale');
}

test('shows what stays with the seller before the sale', async () => {
  await openSaleForm();

  expect(await screen.findByText('$75.50 credit')).toBeVisible();
});

test('says when the amounts for a closing date fail to load', async () => {
  const { server } = await openSaleForm();
  server.setNetworkError(endpoints.previewUnitTransfer);

  await pickDate('Closing date', new Date(2027, 1, 20));

  expect(await screen.findByText("Couldn't load the amounts.")).toBeVisible();
});

test('records a sale by the owner on screen, closing today', async () => {
  const { server } = await openSaleForm();

  await submitSale();

  expect(server.getRequests(endpoints.transferUnit)).toMatchObject([
    { sellerOwnershipId: OWNERSHIP_ID, closingDate: TODAY, buyer: { name: 'Ines Duarte', email: null } },
  ]);
});

test('records nothing when the confirmation is declined', async () => {
  const { server, services } = await openSaleForm();
  services.dialogs.requestConfirmation.mockResolvedValue(false);

  await submitSale();

  expect(server.getRequests(endpoints.transferUnit)).toEqual([]);
});

test('still asks before discarding after a declined confirmation', async () => {
  const { services } = await openSaleForm();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await submitSale();

  await act(() => navigationRef.goBack());

  expect(services.dialogs.requestConfirmation.mock.lastCall[0].title).toBe('Discard your changes?');
});

test("opens the seller's final statement", async () => {
  const { services } = await openSaleForm();
  await submitSale();

  await pressButtonAndFlush("Seller's final statement");

  expect(services.fileTransfer.previewFile.mock.lastCall[0].uri).toContain(
    `/statement/pdf?ownershipId=${OWNERSHIP_ID}`,
  );
});
