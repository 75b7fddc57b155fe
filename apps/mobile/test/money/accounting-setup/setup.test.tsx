import { endpoints } from '@hoa/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  chooseMenuAction,
  createDevice,
  fillField,
  getCurrentRoute,
  launchApp,
  pressButton,
  pressButtonAndFlush,
  toggleCheckbox,
} from '../../support';
import { buildAccountingSetup, buildDepositPayment, createAccountingDevice, DUES_ID } from './builders';

const CHECK = buildDepositPayment('501', { receivedOn: '2027-02-27' });

async function openSecondStep(operatingBalance = '10,000') {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.createAccountingSetup, buildAccountingSetup());
  device.server.setResponse(endpoints.getAccountingProposal, {
    receivableCents: 15000,
    prepaidCents: 0,
    recentPayments: [CHECK, buildDepositPayment('502')],
    rosterBalanceDate: null,
  });
  await launchApp(device, 'AccountingSetup');
  const [operatingField, reserveField] = await screen.findAllByLabelText('Balance on Feb 28, 2027');
  await fireEvent.changeText(operatingField, operatingBalance);
  await fireEvent.changeText(reserveField, '50000');
  await pressButtonAndFlush('Next');
  return device;
}

async function finishSetup({ server }) {
  await pressButtonAndFlush('Next');
  await pressButtonAndFlush('Start the books');
  return server.getRequests(endpoints.createAccountingSetup)[0];
}

test('set-up sends each balance with its outstanding checks, and the ticked payments', async () => {
  const device = await openSecondStep();
  await toggleCheckbox(/Check 501/);
  await pressButton('Add a check');
  await fillField('Paid to', 'Ace Plumbing');
  await fillField('Amount', '90');

  expect(await finishSetup(device)).toMatchObject({
    startDate: '2027-03-01',
    bankAccounts: [
      {
        fund: 'operating',
        openingBalanceCents: 1000000,
        outstandingChecks: [{ payeeName: 'Ace Plumbing', amountCents: 9000 }],
      },
      { fund: 'reserve', openingBalanceCents: 5000000, outstandingChecks: [] },
    ],
    undepositedPaymentIds: [CHECK.id],
  });
});

test('set-up accepts an overdrawn account', async () => {
  const device = await openSecondStep('-$12.50');

  expect((await finishSetup(device)).bankAccounts[0].openingBalanceCents).toBe(-1250);
});

test('going back to the accounts keeps their balances', async () => {
  await openSecondStep('10,000');

  await pressButtonAndFlush('Back to the accounts');

  expect(screen.getAllByLabelText('Balance on Feb 28, 2027')[0]).toHaveDisplayValue('10,000.00');
});

test('without accounting, "Add an expense" opens Bank', async () => {
  await launchApp(createDevice({ role: 'board' }));

  await chooseMenuAction('Add something', 'Add an expense');

  expect(getCurrentRoute()).toEqual({ name: 'MoneyTab', params: { section: 'bank' } });
});

test('the totals so far leave out the categories that stay blank', async () => {
  const device = createAccountingDevice();
  device.server.setResponse(endpoints.updateAccountingSetup, buildAccountingSetup());
  await launchApp(device, 'PriorTotals');
  await fillField('Dues', '1,200');

  await pressButtonAndFlush('Save totals');

  expect(device.server.getRequests(endpoints.updateAccountingSetup)).toMatchObject([
    {
      categoryTotals: [{ glAccountId: DUES_ID, fund: 'operating', amountCents: 120000 }],
      reserveTransferCents: 0,
    },
  ]);
});

test("the totals so far of a closed year offer only the vendors' fields", async () => {
  await launchApp(
    createAccountingDevice({ startDate: '2026-06-01', closedThrough: '2026-12-31' }),
    'PriorTotals',
  );

  await screen.findByRole('button', { name: 'Add a vendor' });

  expect(screen.queryByLabelText('Dues')).toBeNull();
});
