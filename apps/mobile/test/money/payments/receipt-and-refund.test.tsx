import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedgerPreview,
  chooseOption,
  createDevice,
  fillField,
  flushPendingWork,
  launchApp,
  pressButtonAndFlush,
} from '../../support';
import { buildPayment, buildReceipt, PAYMENT_ID } from './builders';

async function openPayment(routeName, paymentFields) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getLedgerEntry, buildPayment(paymentFields));
  device.server.setResponse(endpoints.refundPayment, buildPayment({ reversedCents: 20000 }));
  device.server.setResponse(endpoints.previewReversal, ({ isStillOwed }) =>
    buildLedgerPreview({ balanceCents: isStillOwed ? 20000 : 0 }),
  );
  await launchApp(device, routeName, { entryId: PAYMENT_ID });
  await flushPendingWork();
  return device;
}

describe('Receipt', () => {
  async function openReceipt(fields) {
    const device = createDevice({ role: 'board' });
    device.server.setResponse(endpoints.getReceipt, buildReceipt(fields));
    await launchApp(device, 'Receipt', { entryId: PAYMENT_ID });
    await flushPendingWork();
    return device;
  }

  test('names its unit', async () => {
    await openReceipt({ unitLabel: '4B' });

    expect(screen.getByText('Unit 4B')).toBeVisible();
  });

  test("shows the time of an online payment in the community's time zone", async () => {
    await openReceipt({ paidAt: '2027-03-10T14:41:00.000Z' });

    expect(screen.getByText('Mar 10, 2027, 9:41 AM')).toBeVisible();
  });

  test('shows the date on which a check was received', async () => {
    await openReceipt({
      paidAt: null,
      payment: buildPayment({ paymentMethod: 'check', postedOn: '2027-03-03' }),
    });

    expect(screen.getByText('Mar 3, 2027')).toBeVisible();
  });

  test.each([
    ['Payment partly refunded', { reversedCents: 5000, reversalType: 'refund' }],
    ['Payment voided', { status: 'void' }],
  ])('says "%s" for %j', async (expectedTitle, paymentFields) => {
    await openReceipt({ payment: buildPayment(paymentFields) });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  test('shares a PDF', async () => {
    const { services } = await openReceipt();

    await pressButtonAndFlush('Share receipt');

    expect(services.fileTransfer.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Receipt 1187.pdf' }),
    );
  });
});

describe('Refund', () => {
  test('sends the full amount, the answer and the hash of the preview', async () => {
    const { server } = await openPayment('Refund');
    await fillField('Reason', 'Billed twice');
    await chooseOption('No, they were overcharged');
    await flushPendingWork();

    await pressButtonAndFlush('Send refund');

    expect(server.getRequests(endpoints.refundPayment)).toMatchObject([
      { amountCents: 20000, reason: 'Billed twice', isStillOwed: false, previewHash: 'hash-1' },
    ]);
  });

  test.each([
    ['card', '150.00'],
    ['bank', '200.00'],
  ])('for a $200 %s payment with $150 of credit, proposes %s', async (paymentMethod, expectedAmount) => {
    await openPayment('Refund', { paymentMethod, outstandingCents: 15000 });

    expect(screen.getByDisplayValue(expectedAmount)).toBeVisible();
  });

  test.each([
    ['Yes, the charges stand', 'Balance after this: $200.00'],
    ['No, they were overcharged', 'Balance after this: $0.00'],
  ])('after %j, says %j', async (optionLabel, expectedText) => {
    await openPayment('Refund');

    await chooseOption(optionLabel);
    await flushPendingWork();

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('cannot be sent before the question is answered', async () => {
    await openPayment('Refund');

    await flushPendingWork();

    expect(screen.getByRole('button', { name: 'Send refund' })).toBeDisabled();
  });

  test('sends nothing unless it is confirmed', async () => {
    const { server, services } = await openPayment('Refund');
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await fillField('Reason', 'Billed twice');
    await chooseOption('Yes, the charges stand');
    await flushPendingWork();

    await pressButtonAndFlush('Send refund');

    expect(server.getRequests(endpoints.refundPayment)).toEqual([]);
  });

  test('closes, without an offer to discard it, when the refund waits for Stripe', async () => {
    const { server } = await openPayment('Refund', { outstandingCents: 20000 });
    server.setError(endpoints.refundPayment, 409, {
      code: 'refund_pending',
      message: 'It is waiting for Stripe.',
    });
    await fillField('Reason', 'Paid twice');

    await pressButtonAndFlush('Send refund');

    expect(screen.getByText('It is waiting for Stripe.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });

  test('has no form while a refund of the payment waits for Stripe', async () => {
    await openPayment('Refund', { pendingRefundCents: 5000 });

    expect(screen.getByText('A $50.00 refund is being sent')).toBeVisible();
  });

  test('has no form for a payment that was refunded in full', async () => {
    await openPayment('Refund', { reversedCents: 20000 });

    expect(screen.getByText('Nothing left to refund')).toBeVisible();
  });
});
