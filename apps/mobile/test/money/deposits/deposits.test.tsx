import { endpoints } from '@hoa/contract';
import {
  buildLedger,
  buildLedgerEntry,
  buildLedgerPreview,
  buildPage,
  buildUnit,
  buildUnitPage,
  chooseOption,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  toggleCheckbox,
} from '../../support';
import {
  buildBankRecord,
  buildDepositPayment,
  createAccountingDevice,
  OPERATING_ID,
  RESERVE_ID,
} from '../accounting-setup/builders';

const OLD_CHECK = buildDepositPayment('501');
const NEW_CHECK = buildDepositPayment('502');
const NEW_ENTRY = buildLedgerEntry({
  id: NEW_CHECK.id,
  kind: 'payment',
  paymentMethod: 'check',
  dueDate: null,
});

/** The two undeposited checks are on separate pages. */
function createDepositDevice() {
  const device = createAccountingDevice();
  device.server.setResponse(endpoints.listUndepositedPayments, ({ cursor }) =>
    cursor === undefined ? buildPage([OLD_CHECK], { nextCursor: 'next' }) : buildPage([NEW_CHECK]),
  );
  device.server.setResponse(
    endpoints.createDeposit,
    buildBankRecord({ depositedOn: '2027-03-10', payments: [] }),
  );
  return device;
}

test('a deposit starts with every undeposited payment, the main account and today', async () => {
  const device = createDepositDevice();
  await launchApp(device, 'DepositEditor');
  await flushPendingWork();

  await pressButtonAndFlush('Save deposit');

  expect(device.server.getRequests(endpoints.createDeposit)).toMatchObject([
    { bankAccountId: OPERATING_ID, depositedOn: '2027-03-10', paymentIds: [OLD_CHECK.id, NEW_CHECK.id] },
  ]);
});

test('a payment that is unticked stays out of the deposit', async () => {
  const device = createDepositDevice();
  await launchApp(device, 'DepositEditor');
  await toggleCheckbox(/Check 502/);

  await pressButtonAndFlush('Save deposit');

  expect(device.server.getRequests(endpoints.createDeposit)[0].paymentIds).toEqual([OLD_CHECK.id]);
});

test('a batch of checks ends by offering a deposit of just those checks', async () => {
  const device = createDepositDevice();
  const { server } = device;
  server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit()]));
  server.setResponse(endpoints.getOfflinePaymentProposal, {
    ...buildLedger(),
    amountCents: 20000,
    duesCents: 20000,
    bankruptcyDate: null,
    openCharges: [],
  });
  server.setResponse(endpoints.recordOfflinePayment, { ...NEW_ENTRY, voidedLateFeeCents: 0 });
  await launchApp(device, 'RecordPayment');
  await pressButton(/4B/);
  await pressButtonAndFlush('Save payment');

  await pressButtonAndFlush('Record the deposit');
  await pressButtonAndFlush('Save deposit');

  expect(server.getRequests(endpoints.createDeposit)[0].paymentIds).toEqual([NEW_CHECK.id]);
});

test('a return names the bank account and the date', async () => {
  const device = createAccountingDevice();
  const { server } = device;
  server.setResponse(endpoints.getLedgerEntry, NEW_ENTRY);
  server.setResponse(endpoints.previewReversal, buildLedgerPreview());
  server.setResponse(endpoints.reversePayment, NEW_ENTRY);
  await launchApp(device, 'ReversePayment', { entryId: NEW_ENTRY.id });
  await chooseOption('Reserves');
  await flushPendingWork();

  await pressButtonAndFlush('Record the return');

  expect(server.getRequests(endpoints.reversePayment)).toMatchObject([
    { bankAccountId: RESERVE_ID, bankDate: '2027-03-10' },
  ]);
});
