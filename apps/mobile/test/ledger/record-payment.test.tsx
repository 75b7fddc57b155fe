import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedger,
  buildLedgerEntry,
  buildUnit,
  buildUnitPage,
  createDeferred,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pickDate,
  pressAndroidBack,
  pressButton,
  pressButtonAndFlush,
  testOnAndroid,
  toggleCheckbox,
  UNIT_ID,
} from '../support';

const FINE = buildLedgerEntry({
  id: '00000000-0000-4000-8000-0000000000e2',
  type: 'fine',
  title: 'Fine',
  amountCents: 5000,
  outstandingCents: 5000,
});

async function openForm(routeName, params, device = createDevice({ role: 'board' })) {
  const { server } = device;
  const proposal = {
    ...buildLedger({ balanceCents: 25000 }),
    amountCents: 25000,
    openCharges: [buildLedgerEntry(), FINE],
  };
  server.setResponse(
    endpoints.listUnits,
    buildUnitPage([buildUnit(), buildUnit({ id: 'unit-2', label: '7A' })]),
  );
  server.setResponse(endpoints.getOfflinePaymentProposal, proposal);
  server.setResponse(endpoints.createCredit, buildLedgerEntry({ kind: 'credit' }));
  server.setResponse(endpoints.recordOfflinePayment, ({ unitId, amountCents, receivedOn }) =>
    buildLedgerEntry({ unitId, amountCents, postedOn: receivedOn, voidedLateFeeCents: 0 }),
  );
  await launchApp(device, routeName, params);
  return server;
}

async function recordChecks(rowNames) {
  for (const rowName of rowNames) {
    await pressButton(rowName);
    await pressButtonAndFlush('Save payment');
  }
}

test('records each check of a batch in two taps, with the proposed amount', async () => {
  const server = await openForm('RecordPayment');

  await recordChecks([/4B/, /7A/]);

  expect(server.getRequests(endpoints.recordOfflinePayment)).toMatchObject([
    { unitId: UNIT_ID, amountCents: 25000, paymentMethod: 'check' },
    { unitId: 'unit-2', amountCents: 25000, paymentMethod: 'check' },
  ]);
});

test('totals the checks of a batch', async () => {
  await openForm('RecordPayment');

  await recordChecks([/4B/, /7A/]);

  expect(screen.getByText('2 payments recorded · $500.00')).toBeVisible();
});

test('carries only the date received over to the next check', async () => {
  const server = await openForm('RecordPayment');
  await pressButton(/4B/);
  await fillField('Check number', '1042');
  await pickDate('Date received', new Date(2027, 2, 5));
  await pressButtonAndFlush('Save payment');

  await pressButton(/7A/);
  await pressButtonAndFlush('Save payment');

  const [firstRequest, secondRequest] = server.getRequests(endpoints.recordOfflinePayment);
  expect(secondRequest).toMatchObject({ receivedOn: '2027-03-05', checkNumber: null });
  expect(secondRequest.id).not.toBe(firstRequest.id);
});

test('keeps a typed check number unless the user agrees to change the unit', async () => {
  const device = createDevice({ role: 'board' });
  device.services.dialogs.requestConfirmation.mockResolvedValue(false);
  await openForm('RecordPayment', undefined, device);
  await pressButton(/4B/);
  await fillField('Check number', '1042');

  await pressButton('Change unit');

  expect(screen.getByDisplayValue('1042')).toBeVisible();
});

testOnAndroid('the back button returns from a check of a batch to the units', async () => {
  await openForm('RecordPayment');
  await pressButtonAndFlush(/4B/);

  await pressAndroidBack();

  expect(screen.getByRole('heading', { name: 'Who paid?' })).toBeVisible();
});

test('keeps the next check open when the response to the previous one arrives late', async () => {
  const server = await openForm('RecordPayment');
  const response = createDeferred();
  server.setResponse(endpoints.recordOfflinePayment, () => response.promise);
  await recordChecks([/4B/]);
  await pressButton('Change unit');
  await pressButton(/7A/);
  await fillField('Check number', '1042');

  response.resolve(buildLedgerEntry({ voidedLateFeeCents: 0 }));
  await flushPendingWork();

  expect(screen.getByLabelText('Check number')).toHaveDisplayValue('1042');
});

test('shows what a short check leaves unpaid', async () => {
  await openForm('RecordPayment', { unitId: UNIT_ID });

  await fillField('Amount', '150');

  expect(await screen.findByText('$50.00 left')).toBeVisible();
  expect(screen.queryByText('Fine')).toBeNull();
});

test('sends the charges that the user chose to pay first', async () => {
  const server = await openForm('RecordPayment', { unitId: UNIT_ID });
  await pressButton('Choose');
  await toggleCheckbox(/Fine/);

  await pressButtonAndFlush('Save payment');

  expect(server.getRequests(endpoints.recordOfflinePayment)).toMatchObject([{ chargeIds: [FINE.id] }]);
});

test('says that a timely check removed a late fee', async () => {
  const server = await openForm('RecordPayment', { unitId: UNIT_ID });
  server.setResponse(endpoints.recordOfflinePayment, buildLedgerEntry({ voidedLateFeeCents: 2500 }));

  await pressButtonAndFlush('Save payment');

  expect(screen.getByText(/It arrived on time, so \$25\.00 in late fees came off\./)).toBeVisible();
});

test('posts a credit with its reason', async () => {
  const server = await openForm('AddCredit', { unitId: UNIT_ID });
  await fillField('Amount', '75.50');
  await fillField('Reason', 'Gate repair');

  await pressButtonAndFlush('Post credit');

  expect(server.getRequests(endpoints.createCredit)).toMatchObject([
    { amountCents: 7550, reason: 'Gate repair' },
  ]);
});

test('says that a late fee can come off when the payment predates it', async () => {
  const server = await openForm('RecordPayment');
  const openCharges = [buildLedgerEntry({ type: 'late_fee', dueDate: '2027-02-17' })];
  server.setResponse(endpoints.getOfflinePaymentProposal, {
    ...buildLedger(),
    amountCents: 2500,
    openCharges,
  });
  await pressButtonAndFlush(/4B/);

  await pickDate('Date received', new Date(2027, 1, 16));

  expect(screen.getByText('This arrived before the late fee.')).toBeVisible();
});
