import { endpoints } from '@hoa/contract';
import { act, screen } from '@testing-library/react-native';
import { navigationRef } from '../../../src/navigation/stack';
import {
  buildCheckout,
  buildLedgerEntry,
  createDeferred,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  openScreen,
  pressButton,
  pressButtonAndFlush,
  setOnline,
  TODAY,
  toggleCheckbox,
  UNIT_ID,
} from '../../support';
import { buildReceipt, CREDENTIALS, DUES, PAYMENT_ID } from './builders';

const FINE = buildLedgerEntry({
  id: 'fine-1',
  type: 'fine',
  title: 'Fine',
  amountCents: 2500,
  outstandingCents: 2500,
});
const BILLED_DUES = buildLedgerEntry({
  id: 'bill-1',
  title: 'April dues',
  amountCents: 20000,
  dueDate: '2027-04-01',
});
const SUCCESS = { status: 'succeeded', entryId: PAYMENT_ID };
const CHECKOUT = { charges: [DUES, FINE], balanceCents: 22500 };

async function openPayScreen(checkoutFields, membershipFields) {
  const device = createDevice({ role: 'resident', ...membershipFields });
  const { server } = device;
  server.setResponse(endpoints.getCheckout, buildCheckout({ ...CHECKOUT, ...checkoutFields }));
  server.setResponse(endpoints.createPayment, ({ amountCents }) => ({
    ...CREDENTIALS,
    paymentRef: 'payment_1',
    amountCents,
  }));
  server.setResponse(endpoints.confirmPayment, SUCCESS);
  server.setResponse(endpoints.getReceipt, buildReceipt());
  await launchApp(device, 'Pay', { unitId: UNIT_ID });
  await flushPendingWork();
  return device;
}

test('shows the receipt after a payment', async () => {
  await openPayScreen();

  await pressButton('Pay $225.00');

  expect(await screen.findByRole('heading', { name: "You're all paid up" })).toBeVisible();
});

test('says that the payment went through when its receipt fails to load', async () => {
  const { server } = await openPayScreen();
  server.setNetworkError(endpoints.getReceipt);

  await pressButton('Pay $225.00');

  expect(await screen.findByText('Your payment went through.')).toBeVisible();
});

test('shows the receipt when a refresh finds the charges paid while the sheet is open', async () => {
  const device = await openPayScreen();
  const sheet = createDeferred();
  device.services.paymentSheet.presentSheet.mockReturnValue(sheet.promise);
  await pressButtonAndFlush('Pay $225.00');
  device.server.setResponse(endpoints.getCheckout, buildCheckout({ ...CHECKOUT, charges: [] }));
  await setOnline(device, false);
  await setOnline(device, true);
  await screen.findByText('There is nothing to pay right now.');

  sheet.resolve({ status: 'completed' });

  expect(await screen.findByText('No. 1187')).toBeVisible();
});

test.each([
  ['Payment received.', SUCCESS],
  ['Your card has expired.', { status: 'failed', message: 'Your card has expired.' }],
])('shows "%s" although the screen was closed during the confirmation', async (expectedMessage, outcome) => {
  const { server } = await openPayScreen();
  const confirmation = createDeferred();
  server.setResponse(endpoints.confirmPayment, () => confirmation.promise);
  await pressButtonAndFlush('Pay $225.00');
  await act(() => navigationRef.goBack());

  confirmation.resolve(outcome);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('does not say "all paid up" from the cache of an earlier visit', async () => {
  const { server } = await openPayScreen({ charges: [] });
  await pressButtonAndFlush('Done');
  server.setError(endpoints.getCheckout, 500);

  await openScreen('Pay', { unitId: UNIT_ID });

  expect(await screen.findByText("Couldn't load your charges.")).toBeVisible();
});

test('names the unit for someone who has several', async () => {
  const units = [
    { id: 'unit-2', label: '2A' },
    { id: UNIT_ID, label: '4B' },
  ];

  await openPayScreen({ unitLabel: '4B' }, { units });

  expect(screen.getByText('To Maple Court · Unit 4B')).toBeVisible();
});

test('clears the error about the total when the selection changes', async () => {
  await openPayScreen({ charges: [DUES, { ...FINE, outstandingCents: 50 }] });
  await toggleCheckbox(/March dues/);
  await pressButton('Pay $0.50');
  await screen.findByText('The minimum payment is $1.00.');

  await toggleCheckbox(/March dues/);

  expect(screen.queryByText('The minimum payment is $1.00.')).toBeNull();
});

test('leaves out a deselected charge', async () => {
  const { server } = await openPayScreen();
  await toggleCheckbox(/Fine/);

  await pressButtonAndFlush('Pay $200.00');

  expect(server.getRequests(endpoints.createPayment)).toMatchObject([
    { chargeIds: [DUES.id], amountCents: 20000 },
  ]);
});

test('pays a different amount', async () => {
  const { server } = await openPayScreen();
  await pressButton('Pay a different amount');
  await fillField('Amount', '$80.5');

  await pressButtonAndFlush('Pay $80.50');

  expect(server.getRequests(endpoints.createPayment)).toMatchObject([{ amountCents: 8050 }]);
});

test.each([
  ['0.99', 'The minimum payment is $1.00.'],
  ['224.50', 'That leaves $0.50, which is too little to pay online. Pay it all, or leave at least $1.00.'],
  ['225.01', 'The most you can pay is $225.00.'],
  ['12,5', 'Enter an amount, like 200.00.'],
])('refuses the amount %s', async (text, expectedMessage) => {
  const { server } = await openPayScreen();
  await pressButton('Pay a different amount');
  await fillField('Amount', text);

  await pressButton(/^Pay \$/);

  expect(await screen.findByText(expectedMessage)).toBeVisible();
  expect(server.getRequests(endpoints.createPayment)).toEqual([]);
});

test("shows the processor's message when the sheet is closed after a decline", async () => {
  const { server, services } = await openPayScreen();
  services.paymentSheet.presentSheet.mockResolvedValue({ status: 'canceled' });
  server.setResponse(endpoints.confirmPayment, { status: 'failed', message: 'Your card has expired.' });

  await pressButton('Pay $225.00');

  expect(await screen.findByText('Your card has expired.')).toBeVisible();
});

test('shows the receipt when the sheet is closed after the payment went through', async () => {
  const { services } = await openPayScreen();
  services.paymentSheet.presentSheet.mockResolvedValue({ status: 'canceled' });

  await pressButton('Pay $225.00');

  expect(await screen.findByText('No. 1187')).toBeVisible();
});

test('returns to the form when the sheet is closed unused', async () => {
  const { server, services } = await openPayScreen();
  services.paymentSheet.presentSheet.mockResolvedValue({ status: 'canceled' });
  server.setResponse(endpoints.confirmPayment, {
    status: 'pending',
    message: 'Payment pending',
    isProcessing: false,
  });

  await pressButtonAndFlush('Pay $225.00');

  expect(screen.getByRole('button', { name: 'Pay $225.00' })).toBeEnabled();
});

test('shows "Payment pending" after a timeout, until the server answers', async () => {
  const { server } = await openPayScreen();
  server.setNetworkError(endpoints.confirmPayment);
  await pressButton('Pay $225.00');
  await screen.findByRole('heading', { name: 'Payment pending' });

  server.setResponse(endpoints.confirmPayment, SUCCESS);

  expect(await screen.findByText('No. 1187', {}, { timeout: 6000, interval: 1000 })).toBeVisible();
});

test('shows "Payment pending" and the new balance when a co-owner has just paid', async () => {
  const { server } = await openPayScreen();
  server.setError(endpoints.createPayment, 409, { code: 'payment_pending', message: 'Payment pending' });
  server.setResponse(endpoints.getCheckout, buildCheckout({ charges: [], balanceCents: 0 }));

  await pressButton('Pay $225.00');

  expect(await screen.findByRole('heading', { name: 'Payment pending' })).toBeVisible();
  expect(await screen.findByText('$0.00')).toBeVisible();
});

test("replaces a co-owner's payment only after saying that they are paying", async () => {
  const { server } = await openPayScreen();
  const message = 'Marco Reyes is paying for this home right now.';
  server.setError(endpoints.createPayment, 409, { code: 'other_payer', message });
  await pressButton('Pay $225.00');
  await screen.findByText(message);

  await pressButtonAndFlush('Pay $225.00 anyway');

  expect(server.getRequests(endpoints.createPayment)).toMatchObject([
    { shouldReplaceOtherPayment: false },
    { shouldReplaceOtherPayment: true },
  ]);
});

test('does not blame the card when a co-owner has replaced the payment', async () => {
  const { server } = await openPayScreen();
  const message = 'Marco Reyes is paying for this home, so your payment was canceled.';
  server.setResponse(endpoints.confirmPayment, { status: 'failed', isCanceled: true, message });

  await pressButton('Pay $225.00');

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryByText(/Try another card/)).toBeNull();
});

test('pays the minimum when less is owed', async () => {
  const { server } = await openPayScreen({ charges: [{ ...DUES, outstandingCents: 50 }], balanceCents: 50 });

  await pressButtonAndFlush('Pay $1.00');

  expect(server.getRequests(endpoints.createPayment)).toMatchObject([{ amountCents: 100 }]);
});

test('offers no payment while a bank payment is processing', async () => {
  await openPayScreen({ processingCents: 22500 });

  expect(screen.getByRole('heading', { name: 'Payment pending' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

test('counts credit in the balance beside a processing payment', async () => {
  await openPayScreen({ processingCents: 5000, balanceCents: 20000 });

  expect(screen.getByText('$150.00')).toBeVisible();
});

test("shows the board's check instructions until its bank is connected", async () => {
  await openPayScreen({ acceptsOnlinePayments: false, checkInstructions: 'Use the clubhouse drop box.' });

  expect(screen.getByText('Use the clubhouse drop box.')).toBeVisible();
});

test('disables Pay offline and says why', async () => {
  const device = await openPayScreen();

  await setOnline(device, false);

  expect(screen.getByRole('button', { name: 'Pay $225.00' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to pay.')).toBeVisible();
});

test('counts credit that waits for a later charge in the amount to pay', async () => {
  await openPayScreen({ charges: [{ ...FINE, dueDate: '2027-05-01' }], balanceCents: 1500 });

  expect(await screen.findByRole('button', { name: 'Pay $15.00' })).toBeVisible();
  expect(screen.getByText('$0.00')).toBeVisible();
});

test('proposes the dues and one installment during a payment plan', async () => {
  const paymentPlan = {
    id: 'plan-1',
    startDate: TODAY,
    chargeIds: [DUES.id, FINE.id],
    totalCents: 22500,
    installmentCount: 3,
    firstDueDate: '2027-04-01',
  };
  const { server } = await openPayScreen({ billedDues: BILLED_DUES, paymentPlan });

  await pressButtonAndFlush('Pay $275.00');

  expect(server.getRequests(endpoints.createPayment)).toMatchObject([
    { amountCents: 27500, chargeIds: ['bill-1'] },
  ]);
});

test('selects no charge from before a bankruptcy', async () => {
  await openPayScreen({ billedDues: BILLED_DUES, bankruptcyDate: '2027-03-05' });

  expect(screen.getByRole('checkbox', { name: /^March dues/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Pay $200.00' })).toBeVisible();
});

test('pays billed dues when nothing else is owed', async () => {
  const { server } = await openPayScreen({ charges: [], balanceCents: 0, billedDues: BILLED_DUES });

  await pressButtonAndFlush('Pay $200.00');

  expect(server.getRequests(endpoints.createPayment)).toMatchObject([{ chargeIds: ['bill-1'] }]);
});

test('proposes billed dues together with the balance, as the bill does', async () => {
  await openPayScreen({ billedDues: BILLED_DUES });

  expect(screen.getByRole('checkbox', { name: /^April dues/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Pay $425.00' })).toBeVisible();
});

test('counts credit toward billed dues in the balance after paying', async () => {
  await openPayScreen({
    charges: [],
    balanceCents: -5000,
    billedDues: { ...BILLED_DUES, outstandingCents: 15000 },
  });

  expect(screen.getByText('$0.00')).toBeVisible();
});
