import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedger,
  buildLedgerEntry,
  buildLedgerPreview,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  setOnline,
  UNIT_ID,
} from '../../support';
import { createAccountingDevice } from '../accounting-setup/builders';

const CHECK = {
  kind: 'payment',
  type: 'other',
  title: 'Payment',
  status: 'paid',
  outstandingCents: 0,
  dueDate: null,
  paymentMethod: 'check',
  paymentDetail: '1042',
};
const LATE_FEE = {
  id: 'fee-1',
  type: 'late_fee',
  title: 'Late fee',
  amountCents: 2500,
  outstandingCents: 2500,
};
const ACTION_LABELS = /^(View|Refund|Record a refund|Void this|Waive this|The check)/;

async function openLedger(role, ledgerFields) {
  const device = createDevice(role === 'board' ? { role, units: [] } : { role });
  device.server.setResponse(endpoints.getLedger, buildLedger(ledgerFields));
  await launchApp(device, 'Ledger', { unitId: UNIT_ID });
  await screen.findByText('Balance');
}

async function openEntry(
  role,
  entryFields,
  routeName = 'LedgerEntry',
  previewResponse = buildLedgerPreview(),
) {
  const device = createDevice({ role });
  const entry = buildLedgerEntry(entryFields);
  device.server.setResponse(endpoints.getLedgerEntry, entry);
  device.server.setResponse(endpoints.voidLedgerEntry, entry);
  device.server.setResponse(endpoints.reversePayment, entry);
  device.server.setResponse(endpoints.previewVoid, previewResponse);
  device.server.setResponse(endpoints.previewReversal, previewResponse);
  await launchApp(device, routeName, { entryId: entry.id });
  await flushPendingWork();
  // A form requests its preview only once the entry has loaded.
  await flushPendingWork();
  return device;
}

test.each([
  ['resident', 'Set up', 'Autopay'],
  ['resident', 'Statement', 'Statement'],
  ['board', 'Unit details', 'Unit'],
  ['board', 'Reminders', 'Reminders'],
])('the ledger of a %s links %j to %s', async (role, label, routeName) => {
  await openLedger(role, { overdueCents: 20000 });

  await pressButtonAndFlush(label);

  expect(getCurrentRoute().name).toBe(routeName);
});

describe("a resident's Dues tab", () => {
  test('opens Pay for the selected unit', async () => {
    const device = createDevice({ role: 'resident' });
    device.server.setResponse(endpoints.getLedger, buildLedger({ balanceCents: 20000 }));
    await launchApp(device, 'Tabs', { screen: 'MyDuesTab' });

    await pressButtonAndFlush('Pay');

    expect(getCurrentRoute()).toEqual({ name: 'Pay', params: { unitId: UNIT_ID } });
  });

  test('offers to join when no unit is linked', async () => {
    await launchApp(createDevice({ role: 'resident', units: [] }), 'Tabs', { screen: 'MyDuesTab' });

    expect(await screen.findByRole('button', { name: 'Enter an invite code' })).toBeVisible();
  });
});

test('offers no Reminders while nothing that is owed is overdue', async () => {
  await openLedger('board', { balanceCents: 20000, overdueCents: 0 });

  expect(screen.queryByRole('button', { name: 'Reminders' })).toBeNull();
});

test('replaces Pay with a note while a bank payment is processing', async () => {
  await openLedger('resident', { balanceCents: 20000, processingPaymentCents: 20000 });

  expect(screen.getByText('Payment on its way')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Pay' })).toBeNull();
});

test.each([
  [
    'board',
    'a check',
    CHECK,
    ['View receipt', 'Record a refund', 'The check was returned', 'Void this payment'],
  ],
  ['board', 'a returned check', { ...CHECK, reversedCents: 20000 }, ['View receipt']],
  [
    'board',
    'a card payment',
    { ...CHECK, paymentMethod: 'card', paymentRef: 'pi_1' },
    ['View receipt', 'Refund'],
  ],
  [
    'board',
    'a credit',
    { ...CHECK, kind: 'credit', paymentMethod: null },
    ['Record a refund', 'Void this credit'],
  ],
  ['board', 'a failed refund', { ...CHECK, paymentRef: 'pi_1:re_1', reinstatedType: 'refund' }, ['Refund']],
  ['board', 'a late fee', LATE_FEE, ['Waive this fee']],
  ['board', 'a fine', { type: 'fine', violationId: 'violation-1' }, ['View violation', 'Waive this fine']],
  ['resident', 'a check', CHECK, ['View receipt']],
])('offers a %s the actions that apply to %s', async (role, _, entryFields, expectedLabels) => {
  await openEntry(role, entryFields);

  expect(screen.getAllByText(ACTION_LABELS).map((text) => text.props.children)).toEqual(expectedLabels);
});

test.each([
  ['refund', 'Refunded'],
  ['return', 'Returned'],
])('labels a payment after a %s as %j', async (reversalType, expectedLabel) => {
  await openEntry('resident', { ...CHECK, reversedCents: 20000, reversalType });

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('shows the part of a charge that a payment paid', async () => {
  await openEntry('resident', { ...CHECK, allocations: [{ entry: buildLedgerEntry(), amountCents: 15000 }] });

  expect(screen.getByRole('button', { name: /March dues.*\$150\.00.*of \$200\.00/ })).toBeVisible();
});

test("shows who voided an entry on the community's date", async () => {
  const voiding = { voidedAt: '2027-03-10T03:00:00.000Z', authorName: 'Grace Kim', reason: 'Posted twice' };

  await openEntry('resident', { status: 'void', outstandingCents: 0, voiding });

  expect(
    screen.getByRole('alert', { name: /Voided by Grace Kim on Mar 9, 2027.*Posted twice/ }),
  ).toBeVisible();
});

test('requires a reason to void', async () => {
  await openEntry('board', LATE_FEE, 'VoidEntry');

  await pressButton('Waive this fee');

  expect(await screen.findByText('Give a reason.')).toBeVisible();
});

test('voids dues together with their late fee, as previewed', async () => {
  const { server } = await openEntry('board', { relatedEntries: [buildLedgerEntry(LATE_FEE)] }, 'VoidEntry');
  await fillField('Reason', 'Posted twice');

  await pressButtonAndFlush('Void this charge');

  expect(server.getRequests(endpoints.voidLedgerEntry)).toMatchObject([
    { reason: 'Posted twice', shouldVoidLateFee: true, previewHash: 'hash-1' },
  ]);
});

test('voids nothing until the preview has loaded', async () => {
  await openEntry('board', LATE_FEE, 'VoidEntry', () => new Promise(() => undefined));

  expect(screen.getByRole('button', { name: 'Waive this fee' })).toBeDisabled();
});

test('loads a failed preview again on Retry', async () => {
  const { server } = await openEntry('board', LATE_FEE, 'VoidEntry', () =>
    Promise.reject(new TypeError('Network request failed')),
  );
  server.setResponse(endpoints.previewVoid, buildLedgerPreview({ balanceCents: 20000 }));

  await pressButtonAndFlush('Retry');

  expect(screen.getByText('Balance after this: $200.00')).toBeVisible();
});

test('shows the new preview after the server refuses an outdated one', async () => {
  const { server } = await openEntry('board', LATE_FEE, 'VoidEntry');
  await fillField('Reason', 'First time late');
  server.setError(endpoints.voidLedgerEntry, 409, { code: 'preview_outdated' });
  server.setResponse(endpoints.previewVoid, buildLedgerPreview({ balanceCents: -2500 }));

  await pressButtonAndFlush('Waive this fee');

  expect(await screen.findByText('Balance after this: $25.00 credit')).toBeVisible();
});

test('sends the hash of a preview that a refresh replaced until the server has refused it', async () => {
  const device = await openEntry('board', LATE_FEE, 'VoidEntry');
  const { server } = device;
  await fillField('Reason', 'First time late');
  server.setError(endpoints.voidLedgerEntry, 409, { code: 'preview_outdated' });
  server.setResponse(endpoints.previewVoid, buildLedgerPreview({ previewHash: 'hash-2' }));
  await setOnline(device, false);
  await setOnline(device, true);
  await flushPendingWork();

  await pressButtonAndFlush('Waive this fee');
  await flushPendingWork();
  await pressButtonAndFlush('Waive this fee');

  expect(server.getRequests(endpoints.voidLedgerEntry)).toMatchObject([
    { previewHash: 'hash-1' },
    { previewHash: 'hash-2' },
  ]);
});

describe('voiding dues that the schedule would bill', () => {
  const PREVIEW = buildLedgerPreview({
    regularBill: { periodName: 'April', dueDate: '2027-04-01', amountCents: 20000 },
  });

  test('waits for the answer whether they are still owed', async () => {
    await openEntry('board', {}, 'VoidEntry', PREVIEW);

    expect(screen.getByText('Say whether the dues are still owed.')).toBeVisible();
  });

  test.each([
    ['Yes, bill $200.00 on Apr 1', false],
    ['No, they are forgiven', true],
  ])('after %j, sends shouldForgivePeriod %s', async (optionLabel, shouldForgivePeriod) => {
    const { server } = await openEntry('board', {}, 'VoidEntry', PREVIEW);
    await chooseOption(optionLabel);
    await fillField('Reason', 'Wrong amount');
    await flushPendingWork();

    await pressButtonAndFlush('Void this charge');

    expect(server.getRequests(endpoints.voidLedgerEntry)).toMatchObject([{ shouldForgivePeriod }]);
  });
});

test('reverses a whole check with the typed bank fee', async () => {
  const { server } = await openEntry('board', CHECK, 'ReversePayment');
  await fillField('Bank fee', '12');
  await flushPendingWork();

  await pressButtonAndFlush('Record the return');

  expect(server.getRequests(endpoints.reversePayment)).toMatchObject([
    { amountCents: 20000, bankFeeCents: 1200, previewHash: 'hash-1' },
  ]);
});

describe('recording a refund', () => {
  const OVERPAYMENT = { ...CHECK, amountCents: 25000, outstandingCents: 5000 };

  test("sends the payment's unused credit with the association's check number", async () => {
    const { server } = await openEntry('board', OVERPAYMENT, 'RecordRefund');
    await fillField('Check number', '2210');
    await fillField('Reason', 'Paid too much');

    await pressButtonAndFlush('Save refund');

    expect(server.getRequests(endpoints.reversePayment)).toMatchObject([
      { amountCents: 5000, refund: { paymentMethod: 'check', checkNumber: '2210' } },
    ]);
  });

  test('preselects the main bank account when the accounts are already cached', async () => {
    const device = createAccountingDevice();
    const entry = buildLedgerEntry(OVERPAYMENT);
    device.server.setResponse(endpoints.getLedgerEntry, entry);
    device.server.setResponse(endpoints.previewReversal, buildLedgerPreview());
    await launchApp(device, 'LedgerEntry', { entryId: entry.id });
    await pressButtonAndFlush('Record a refund');
    await pressButtonAndFlush('Cancel');

    await pressButtonAndFlush('Record a refund');

    expect(await screen.findByRole('radio', { name: 'Operating' })).toBeChecked();
  });

  test('asks about the part of the amount that exceeds that credit', async () => {
    await openEntry('board', OVERPAYMENT, 'RecordRefund');

    await fillField('Amount', '80');

    expect(screen.getByText('Does the owner still owe the $30.00 that went to charges?')).toBeVisible();
  });
});
