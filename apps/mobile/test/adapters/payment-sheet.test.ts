import { initPaymentSheet, initStripe, presentPaymentSheet } from '@stripe/stripe-react-native';
import { createPaymentSheet } from '../../src/adapters/payment-sheet';

jest.mock('@stripe/stripe-react-native', () => ({
  initPaymentSheet: jest.fn(),
  initStripe: jest.fn(),
  PaymentSheetError: { Canceled: 'Canceled' },
  presentPaymentSheet: jest.fn(),
}));

function presentSheet({ intent = { type: 'payment', amountCents: 20000 }, initError, sheetError } = {}) {
  initPaymentSheet.mockResolvedValue({ error: initError });
  presentPaymentSheet.mockResolvedValue({ error: sheetError });
  return createPaymentSheet().presentSheet({
    intent,
    credentials: { clientSecret: 'secret', publishableKey: 'key', accountRef: 'account_1' },
    merchantName: 'Maple Court',
    payer: { name: 'Dana Reyes', email: 'dana@example.com' },
  });
}

test("pays the association's own account", async () => {
  await presentSheet();

  expect(initStripe.mock.lastCall[0]).toMatchObject({ stripeAccountId: 'account_1' });
});

test('passes the secret of an autopay setup as a setup intent', async () => {
  await presentSheet({ intent: { type: 'setup' } });

  expect(initPaymentSheet.mock.lastCall[0]).toMatchObject({ setupIntentClientSecret: 'secret' });
});

test.each([
  [undefined, { status: 'completed' }],
  [{ code: 'Canceled' }, { status: 'canceled' }],
  [
    { code: 'Failed', localizedMessage: 'Declined.' },
    { status: 'failed', message: 'Declined.' },
  ],
])('maps the error %j to %j', async (sheetError, expectedResult) => {
  expect(await presentSheet({ sheetError })).toEqual(expectedResult);
});

test('reports a sheet that the launcher icon closed as canceled, not as declined', async () => {
  const sheetError = { code: 'Failed', message: 'Failed to retrieve a PaymentSheetResult.' };

  expect(await presentSheet({ sheetError })).toEqual({ status: 'canceled' });
});

test('rejects when the sheet cannot be opened, so that no payment looks pending', async () => {
  await expect(presentSheet({ initError: { code: 'Failed' } })).rejects.toThrow('code=Failed');
});
