import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { buildPage, launchApp, pressButtonAndFlush, toggleCheckbox } from '../../support';
import { createAccountingDevice } from '../accounting-setup/builders';

const TRANSACTION = {
  id: 'transaction-1',
  type: 'other',
  occurredOn: '2027-03-08',
  amountCents: 20000,
  description: 'Dues',
  bankAccountId: null,
  glAccountId: null,
  paymentId: null,
  needsReview: true,
  revision: 0,
};

const PAYMENT = {
  id: 'payment-1',
  receivedOn: '2027-03-08',
  amountCents: 20000,
  paymentMethod: 'other',
  paymentDetail: null,
  reversalType: null,
  depositId: null,
  unitLabel: '4B',
  ownerNames: ['Dana Reyes'],
};

async function openEditor(payments) {
  const device = createAccountingDevice();
  device.server.setResponse(endpoints.listUndepositedPayments, buildPage(payments));
  device.server.setNoResponse(endpoints.updateProcessorTransaction);
  await launchApp(device, 'ProcessorTransactionEditor', { transaction: TRANSACTION });
  return device;
}

test('links a Stripe item to a recorded payment without a category', async () => {
  const { server } = await openEditor([PAYMENT]);
  await toggleCheckbox(/^Unit 4B/);

  await pressButtonAndFlush('Save');

  expect(server.getRequests(endpoints.updateProcessorTransaction)).toMatchObject([
    { paymentId: 'payment-1' },
  ]);
});

test('offers neither a check nor another amount', async () => {
  await openEditor([
    PAYMENT,
    { ...PAYMENT, id: 'payment-2', paymentMethod: 'check' },
    { ...PAYMENT, id: 'payment-3', amountCents: 15000 },
  ]);

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});
