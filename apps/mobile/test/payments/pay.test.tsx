import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedgerEntry,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  setOnline,
  TODAY,
  toggleCheckbox,
  UNIT_ID,
} from '../support';
import { buildPayment, CREDENTIALS, DUES, PAYMENT_ID } from './builders';

const FINE = buildLedgerEntry({
  id: 'fine-1',
  type: 'fine',
  title: 'Fine',
  amountCents: 2500,
  outstandingCents: 2500,
});
const SUCCESS = { status: 'succeeded', entryId: PAYMENT_ID };
const CHECKOUT = {
  today: TODAY,
  unitLabel: '4B',
  charges: [DUES, FINE],
  processingCents: 0,
  acceptsOnlinePayments: true,
  checkInstructions: '',
  mailingAddress: '',
};

async function openPayScreen(checkoutFields) {
  const device = createDevice({ role: 'resident' });
  const { server } = device;
  server.setResponse(endpoints.getCheckout, { ...CHECKOUT, ...checkoutFields });
  server.setResponse(endpoints.createPayment, ({ amountCents }) => ({
    ...CREDENTIALS,
    paymentRef: 'payment_1',
    amountCents,
  }));
  server.setResponse(endpoints.confirmPayment, SUCCESS);
  server.setResponse(endpoints.getLedgerEntry, buildPayment());
  await launchApp(device, 'Pay', { unitId: UNIT_ID });
  await flushPendingWork();
  return device;
}

test('shows the receipt after a payment', async () => {
  await openPayScreen();

  await pressButton('Pay $225.00');

  expect(await screen.findByRole('heading', { name: "You're all paid up" })).toBeVisible();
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
  server.setResponse(endpoints.getCheckout, { ...CHECKOUT, charges: [] });

  await pressButton('Pay $225.00');

  expect(await screen.findByRole('heading', { name: 'Payment pending' })).toBeVisible();
  expect(await screen.findByText('$0.00')).toBeVisible();
});

test('offers no payment while a bank payment is processing', async () => {
  await openPayScreen({ processingCents: 22500 });

  expect(screen.getByRole('heading', { name: 'Payment pending' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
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
