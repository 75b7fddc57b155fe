import { endpoints } from '@hoa/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createDevice,
  flushPendingWork,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  UNIT_ID,
} from '../../support';
import { CREDENTIALS } from './builders';

const ENROLLMENT = {
  paymentMethod: 'card',
  paymentDetail: 'Visa 4242',
  payerName: 'Dana Reyes',
  consentText: 'The earlier terms.',
  consentedAt: '2027-01-10T14:41:00.000Z',
};
const ACTIVE_ACCOUNT = { status: 'active', acceptsBankPayments: true, paymentMethods: ['card', 'bank'] };
const AUTOPAY = {
  unitLabel: '4B',
  duesCents: 20000,
  billingPeriodMonths: 1,
  nextDueDate: '2027-04-01',
  nextDebit: { date: '2027-04-01', amountCents: 20000 },
  unusablePaymentDetail: null,
  excludedCents: 0,
  isOnHold: false,
  acceptsOnlinePayments: true,
  canEnroll: true,
  consentText: 'The current terms.',
  enrollment: null,
};

describe('Autopay', () => {
  async function openAutopay(fields) {
    const device = createDevice({ role: 'resident' });
    device.server.setResponse(endpoints.getAutopay, { ...AUTOPAY, ...fields });
    device.server.setResponse(endpoints.createAutopaySetup, { ...CREDENTIALS, setupRef: 'setup_1' });
    device.server.setResponse(endpoints.enableAutopay, { ...AUTOPAY, enrollment: ENROLLMENT });
    device.server.setResponse(endpoints.disableAutopay);
    await launchApp(device, 'Autopay', { unitId: UNIT_ID });
    await flushPendingWork();
    return device;
  }

  test('turns on with the method that the sheet saved', async () => {
    const { server } = await openAutopay();

    await pressButtonAndFlush('Agree and continue');

    expect(server.getRequests(endpoints.enableAutopay)).toMatchObject([{ setupRef: 'setup_1' }]);
  });

  test('retries with the saved method when turning on fails', async () => {
    const { server, services } = await openAutopay();
    server.setNetworkError(endpoints.enableAutopay);
    await pressButton('Agree and continue');

    await pressButtonAndFlush('Retry');

    expect(server.getRequests(endpoints.enableAutopay)).toHaveLength(2);
    expect(services.paymentSheet.presentSheet).toHaveBeenCalledTimes(1);
  });

  test('stays off when the card is declined', async () => {
    const { server, services } = await openAutopay();
    services.paymentSheet.presentSheet.mockResolvedValue({
      status: 'failed',
      message: 'Your card was declined.',
    });

    await pressButton('Agree and continue');

    expect(await screen.findByText('Your card was declined.')).toBeVisible();
    expect(server.getRequests(endpoints.enableAutopay)).toEqual([]);
  });

  test('shows the next debit, which can differ from the next dues', async () => {
    await openAutopay({ enrollment: ENROLLMENT, nextDebit: { date: '2027-04-07', amountCents: 15000 } });

    expect(screen.getByText('$150.00 on Apr 7, 2027')).toBeVisible();
  });

  test('says why it has stopped', async () => {
    await openAutopay({ unusablePaymentDetail: 'Visa 0069' });

    expect(screen.getByText(/Visa 0069 can no longer be charged/)).toBeVisible();
  });

  test('names what it will not pay', async () => {
    await openAutopay({ excludedCents: 22500 });

    expect(screen.getByText('You still owe $225.00')).toBeVisible();
  });

  test('asks for consent to the current terms before changing the method', async () => {
    const { services } = await openAutopay({ enrollment: ENROLLMENT });

    await pressButtonAndFlush('Change payment method');

    expect(services.dialogs.requestConfirmation).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'The current terms.' }),
    );
  });

  test('turns off', async () => {
    const { server } = await openAutopay({ enrollment: ENROLLMENT });

    await pressButtonAndFlush('Turn off autopay');

    expect(server.getRequests(endpoints.disableAutopay)).toMatchObject([{ unitId: UNIT_ID }]);
  });
});

test.each([
  ['not_started', 'Connect bank account', 'https://connect.stripe.example/link'],
  ['incomplete', 'Finish setting up', 'https://connect.stripe.example/link'],
  ['active', 'Open Stripe dashboard', 'https://dashboard.stripe.com'],
])('Online payments with status %s offers "%s"', async (status, buttonName, expectedUrl) => {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getPaymentAccount, {
    status,
    acceptsBankPayments: status === 'active',
    paymentMethods: ['card', 'bank'],
  });
  device.server.setResponse(endpoints.createOnboardingLink, {
    onboardingUrl: 'https://connect.stripe.example/link',
  });
  await launchApp(device, 'OnlinePayments');

  await pressButtonAndFlush(buttonName);

  expect(device.services.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('Online payments says when only cards are approved', async () => {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getPaymentAccount, { ...ACTIVE_ACCOUNT, acceptsBankPayments: false });

  await launchApp(device, 'OnlinePayments');

  expect(await screen.findByText('Owners can only pay by card for now')).toBeVisible();
});

describe('the choice of payment methods', () => {
  async function openOnlinePayments() {
    const device = createDevice({ role: 'board' });
    device.server.setResponse(endpoints.getPaymentAccount, ACTIVE_ACCOUNT);
    device.server.setResponse(endpoints.setPaymentMethods);
    await launchApp(device, 'OnlinePayments');
    return device;
  }

  async function chooseBankAccounts() {
    await fireEvent.press(await screen.findByRole('radio', { name: /^Bank accounts only/ }));
    await flushPendingWork();
  }

  test('is saved with one tap', async () => {
    const { server } = await openOnlinePayments();

    await chooseBankAccounts();

    expect(server.getRequests(endpoints.setPaymentMethods)).toMatchObject([{ paymentMethods: ['bank'] }]);
  });

  test('moves back when saving fails', async () => {
    const { server } = await openOnlinePayments();
    server.setNetworkError(endpoints.setPaymentMethods);

    await chooseBankAccounts();

    expect(screen.getByRole('radio', { name: /^Cards and bank accounts/ })).toBeChecked();
  });
});
