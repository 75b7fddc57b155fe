import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedger,
  buildLedgerEntry,
  buildLedgerPreview,
  buildUnit,
  buildUnitPage,
  createDeferred,
  createDevice,
  ErrorResponse,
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
} from '../../support';

const FINE = buildLedgerEntry({
  id: '00000000-0000-4000-8000-0000000000e2',
  type: 'fine',
  title: 'Fine',
  amountCents: 5000,
  outstandingCents: 5000,
});

const ASSESSMENT = buildLedgerEntry({
  id: '00000000-0000-4000-8000-0000000000e3',
  type: 'special_assessment',
  title: 'New roof',
  amountCents: 150000,
  outstandingCents: 150000,
  dueDate: '2027-10-01',
});

async function openForm(routeName, params, device = createDevice({ role: 'board' })) {
  const { server } = device;
  const proposal = {
    ...buildLedger({ balanceCents: 25000 }),
    amountCents: 25000,
    duesCents: 20000,
    bankruptcyDate: null,
    openCharges: [buildLedgerEntry(), FINE, ASSESSMENT],
  };
  server.setResponse(
    endpoints.listUnits,
    buildUnitPage([buildUnit(), buildUnit({ id: 'unit-2', label: '7A' })]),
  );
  server.setResponse(endpoints.getOfflinePaymentProposal, proposal);
  server.setResponse(endpoints.previewOfflinePayment, buildLedgerPreview());
  server.setResponse(endpoints.previewCredit, buildLedgerPreview({ balanceCents: 17450 }));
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

test('carries nothing of a backdated check over to the next', async () => {
  const server = await openForm('RecordPayment');
  await pressButton(/4B/);
  await fillField('Check number', '1042');
  await pickDate('Date received', new Date(2027, 2, 5));
  await pressButtonAndFlush('Save payment');

  await pressButton(/7A/);
  await pressButtonAndFlush('Save payment');

  const [firstRequest, secondRequest] = server.getRequests(endpoints.recordOfflinePayment);
  expect(secondRequest).toMatchObject({ receivedOn: '2027-03-10', checkNumber: null });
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
  const server = await openForm('RecordPayment', { unitId: UNIT_ID });
  const [dues] = buildLedgerPreview().charges;
  server.setResponse(endpoints.previewOfflinePayment, ({ amountCents }) =>
    buildLedgerPreview({
      charges: [{ ...dues, paidCents: amountCents, outstandingCents: 20000 - amountCents }],
    }),
  );

  await fillField('Amount', '150');
  await flushPendingWork();

  expect(screen.getByText('$50.00 left')).toBeVisible();
});

test('sends the charges that the user chose to pay first', async () => {
  const server = await openForm('RecordPayment', { unitId: UNIT_ID });
  await pressButton('See all');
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

test('shows the balance after a credit', async () => {
  await openForm('AddCredit', { unitId: UNIT_ID });

  await fillField('Amount', '75.50');
  await flushPendingWork();

  expect(screen.getByText('Balance after this: $174.50')).toBeVisible();
});

test('says before saving that a late fee comes off', async () => {
  const server = await openForm('RecordPayment', { unitId: UNIT_ID });
  const entries = [{ title: 'Late fee for February dues', isVoided: true, balanceChangeCents: -2500 }];
  server.setResponse(endpoints.previewOfflinePayment, buildLedgerPreview({ entries }));

  await pickDate('Date received', new Date(2027, 1, 16));
  await flushPendingWork();

  expect(screen.getByText('Late fee for February dues removed')).toBeVisible();
});

test('ignores the preview of an earlier amount that arrives late', async () => {
  const server = await openForm('RecordPayment', { unitId: UNIT_ID });
  const slowResponse = createDeferred();
  server.setResponse(endpoints.previewOfflinePayment, () => slowResponse.promise);
  await fillField('Amount', '1');
  await flushPendingWork();
  server.setResponse(endpoints.previewOfflinePayment, buildLedgerPreview({ balanceCents: 10000 }));
  await fillField('Amount', '150');
  await flushPendingWork();

  slowResponse.resolve(buildLedgerPreview({ balanceCents: 24900 }));
  await flushPendingWork();

  expect(screen.getByText('Balance after this: $100.00')).toBeVisible();
});

test("gives each check the batch's date", async () => {
  const server = await openForm('RecordPayment');
  await pickDate('These payments arrived on', new Date(2027, 2, 8));

  await recordChecks([/4B/, /7A/]);

  expect(server.getRequests(endpoints.recordOfflinePayment)).toMatchObject([
    { receivedOn: '2027-03-08' },
    { receivedOn: '2027-03-08' },
  ]);
});

test.each([
  ['1,500', [ASSESSMENT.id]],
  ['200', []],
])('with an assessment that is not due, a check for %s selects %j', async (amountText, chargeIds) => {
  const server = await openForm('RecordPayment', { unitId: UNIT_ID });
  await fillField('Amount', amountText);

  await pressButtonAndFlush('Save payment');

  expect(server.getRequests(endpoints.recordOfflinePayment)).toMatchObject([{ chargeIds }]);
});

test('lets the user decline the proposed assessment', async () => {
  const server = await openForm('RecordPayment', { unitId: UNIT_ID });
  await fillField('Amount', '1,500');
  await toggleCheckbox(/New roof/);

  await pressButtonAndFlush('Save payment');

  expect(server.getRequests(endpoints.recordOfflinePayment)).toMatchObject([{ chargeIds: [] }]);
});

describe('a check that is already on the ledger', () => {
  const MESSAGE = 'Check 55 for $250.00 is already on this ledger, received Mar 4, 2027.';

  async function saveDuplicateCheck(isConfirmed) {
    const device = createDevice({ role: 'board' });
    device.services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);
    const server = await openForm('RecordPayment', { unitId: UNIT_ID }, device);
    server.setResponse(endpoints.recordOfflinePayment, ({ shouldAllowDuplicate, amountCents }) => {
      if (!shouldAllowDuplicate) {
        throw new ErrorResponse(409, {
          code: 'duplicate_check',
          message: MESSAGE,
          fieldErrors: { checkNumber: MESSAGE },
        });
      }
      return buildLedgerEntry({ amountCents, voidedLateFeeCents: 0 });
    });
    await fillField('Check number', '55');
    await pressButtonAndFlush('Save payment');
  }

  test('is recorded once the user confirms', async () => {
    await saveDuplicateCheck(true);

    expect(screen.getByText('Recorded $250.00 from Unit 4B.')).toBeVisible();
  });

  test('stays in the form, with the reason, when the user declines', async () => {
    await saveDuplicateCheck(false);

    expect(screen.getByText(MESSAGE)).toBeVisible();
  });
});

test.each([
  [/\$0\.01.*103 days late/, { balanceCents: 150001, overdueCents: 1, daysOverdue: 103 }],
  [/\$200\.00.*Due Mar 1/, { balanceCents: 20000, earliestDueDate: '2027-03-01' }],
])("a unit's row reads %s", async (expectedName, unitFields) => {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.listUnits, buildUnitPage([buildUnit(unitFields)]));

  await launchApp(device, 'RecordPayment');

  expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
});
