import { endpoints } from '@hoa/contract';
import { submitPayment } from '../../apps/server/dev/payment-factories';
import { createCharge, expect, fillFields, getText, openTab, recordCheck, tapButton } from '../support';
import {
  chooseDeclinedCard,
  createOwingUnit,
  openPayForm,
  openPaymentSheet,
  overrideResponse,
  tapPay,
} from '../support/payments';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmitStates,
  captureWithText,
  createExtremeCommunity,
  interceptEndpoint,
  LONG_ADDRESS,
  test,
} from '../support/screenshots';

test('Pay', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['12C'],
    routeName: 'Pay',
    endpoint: endpoints.getCheckout,
    navigate: tapPay,
    isForm: true,
    expectedText: 'Open charges',
  }));

test('Pay with a declined card, then an approved one', async ({ openApp, server }) => {
  const page = await openApp((await createOwingUnit(server)).resident);
  await openPaymentSheet(page);
  await captureWithText(page, 'Test mode', 'Pay', 'sheet');
  await chooseDeclinedCard(page);
  await tapButton(page, /^Confirm/);
  await captureWithText(page, 'Your card was declined.', 'Pay', 'declined');
  await tapPay(page);
  await tapButton(page, /^Confirm/);
  await captureWithText(page, 'Paid to', 'Receipt', 'success');
});

test('Pay a different amount', async ({ openApp, server }) => {
  const page = await openApp((await createOwingUnit(server)).resident);
  await openPayForm(page);
  await tapButton(page, 'Pay a different amount');
  await fillFields(page, { Amount: '300' });
  await tapPay(page);
  await captureWithText(page, 'The most you can pay', 'Pay', 'invalid');
  await fillFields(page, { Amount: '150' });
  await tapPay(page);
  await tapButton(page, /^Confirm/);
  await captureWithText(page, 'Paid to', 'Pay', 'success');
});

test('Pay while offline and submitting', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['12C']);
  await openPayForm(page);
  await captureSubmitStates(page, 'Pay', endpoints.createPayment, /^Pay \$/);
});

test('Pay by bank', async ({ openApp, server }) => {
  const page = await openApp((await createOwingUnit(server)).resident);
  await openPaymentSheet(page);
  await openTab(page, 'Bank account');
  await tapButton(page, /^Confirm/);
  await captureWithText(page, 'Once it clears', 'Pay', 'processing');
});

test('Pay without an answer from the server', async ({ openApp, server }) => {
  const page = await openApp((await createOwingUnit(server)).resident);
  await interceptEndpoint(page, endpoints.confirmPayment, 504);
  await openPaymentSheet(page);
  await tapButton(page, /^Confirm/);
  await captureWithText(page, 'Payment pending', 'Pay', 'pending');
});

test('Pay after a payment that the server has not recorded', async ({ openApp, server }) => {
  const { unit, resident } = await createOwingUnit(server);
  await submitPayment(unit, resident);
  const page = await openApp(resident);
  await openPaymentSheet(page);
  await captureWithText(page, 'Balance now$0.00', 'Pay', 'duplicate');
});

test('Pay by check, and with nothing owed', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['12C']);
  const checkInstructions =
    'Make checks payable to Maple Court HOA, and leave them in the clubhouse drop box.';
  await overrideResponse(page, '/checkout', { acceptsOnlinePayments: false, checkInstructions });
  await tapPay(page);
  await captureWithText(page, 'Pay by check', 'Pay', 'check');
  await tapButton(page, 'Done');
  await overrideResponse(page, '/checkout', { charges: [] });
  await tapPay(page);
  await captureWithText(page, 'nothing to pay', 'Pay', 'empty');
});

test('Pay and Receipt with extreme content', async ({ openApp, server }) => {
  const { unit, resident } = await createExtremeCommunity(server);
  const memo = `Resurfacing of the shared driveway at ${LONG_ADDRESS}`;
  await createCharge(unit, { type: 'other', amountCents: 1234567, dueDate: '2027-03-22', memo });
  await recordCheck(unit, { amountCents: 1234567, receivedOn: '2027-02-04' });
  const page = await openApp(resident);
  await openPayForm(page);
  await captureExtremeContent(page, 'Pay');
  await tapPay(page);
  await tapButton(page, /^Confirm/);
  await expect(getText(page, 'Paid to')).toBeVisible();
  await captureExtremeContent(page, 'Receipt');
});
