import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildBulkCharge,
  buildLedgerEntry,
  buildPage,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButtonAndFlush,
} from '../../support';

const VOID_ROUTE = { name: 'VoidBulkCharge', params: { bulkChargeId: 'bulk-1' } };
const DUES_RUN = buildBulkCharge({ kind: 'dues', title: 'March dues' });
const PREVIEW = {
  unitCount: 40,
  chargeCents: 2000000,
  creditCents: 0,
  newDues: null,
  lateFeeChangeCents: 0,
  balanceChangeCents: -2000000,
  paidCents: 150000,
  paidUnitCount: 3,
  notifiesOwners: true,
  skippedUnits: [],
};

async function openVoidForm(bulkCharge = buildBulkCharge()) {
  const device = createDevice({ role: 'board' });
  const { server } = device;
  server.setResponse(endpoints.getBulkCharge, bulkCharge);
  server.setResponse(endpoints.voidBulkCharge, bulkCharge);
  server.setResponse(endpoints.previewBulkVoid, ({ shouldForgivePeriod }) => ({
    ...PREVIEW,
    previewHash: shouldForgivePeriod === false ? 'billed-again' : 'forgiven',
  }));
  await launchApp(device, VOID_ROUTE.name, VOID_ROUTE.params);
  await screen.findByLabelText('Reason');
  await flushPendingWork();
  return device;
}

test('opens the void form from the list', async () => {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listBulkCharges, buildPage([buildBulkCharge()]));
  await launchApp(device, 'BulkCharges');

  await pressButtonAndFlush(/Roof assessment/);

  expect(getCurrentRoute()).toEqual(VOID_ROUTE);
});

test("opens the void form from one unit's charge", async () => {
  const device = createDevice({ role: 'board' });
  const entry = buildLedgerEntry({ bulkChargeId: 'bulk-1' });
  device.server.setResponse(endpoints.getLedgerEntry, entry);
  await launchApp(device, 'LedgerEntry', { entryId: entry.id });

  await pressButtonAndFlush('Void for every unit');

  expect(getCurrentRoute()).toEqual(VOID_ROUTE);
});

test('says in dollars what a void does', async () => {
  await openVoidForm();

  expect(screen.getByText('−$20,000.00')).toBeVisible();
  expect(screen.getByText('3 units already paid $1,500.00')).toBeVisible();
});

test('waits for an answer about whether dues are still owed', async () => {
  await openVoidForm(DUES_RUN);

  expect(screen.getByRole('button', { name: 'Void for 40 units' })).toBeDisabled();
});

test('sends the reason, the answer and the hash of its preview', async () => {
  const { server } = await openVoidForm(DUES_RUN);
  await chooseOption('Yes, bill them again');
  await fillField('Reason', 'Wrong amount');
  await flushPendingWork();

  await pressButtonAndFlush('Void for 40 units');

  expect(server.getRequests(endpoints.voidBulkCharge)).toMatchObject([
    { reason: 'Wrong amount', shouldForgivePeriod: false, previewHash: 'billed-again' },
  ]);
});
