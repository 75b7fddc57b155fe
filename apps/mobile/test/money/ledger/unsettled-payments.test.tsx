import { endpoints } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import {
  buildLedger,
  buildLedgerEntry,
  createDevice,
  flushPendingWork,
  launchApp,
  UNIT_ID,
} from '../../support';

const FAILED_DEBIT = {
  id: 'attempt-1',
  status: 'failed',
  amountCents: 20000,
  postedOn: '2027-02-01',
  isAutopay: true,
  failureMessage: 'Your card was declined.',
};

async function openLedger(fields) {
  const device = createDevice({ role: 'board' });
  device.server.setResponse(endpoints.getLedger, { ...buildLedger(), ...fields });
  await launchApp(device, 'Ledger', { unitId: UNIT_ID });
  await flushPendingWork();
}

test('shows a failed debit with its reason, between the entries before and after it', async () => {
  const items = [
    buildLedgerEntry({ id: 'march', title: 'March dues', postedOn: '2027-03-01' }),
    buildLedgerEntry({ id: 'february', title: 'February dues', postedOn: '2027-02-01' }),
  ];

  await openLedger({ items, unsettledPayments: [FAILED_DEBIT] });

  const texts = screen.getAllByText(/ dues$|declined/).map((element) => element.props.children);
  expect(texts).toEqual(['March dues', 'Your card was declined.', 'February dues']);
});

test.each([
  ['processing', 'Processing'],
  ['refund_pending', 'Sending'],
])('labels a row with status %s "%s"', async (status, expectedLabel) => {
  await openLedger({ unsettledPayments: [{ ...FAILED_DEBIT, status, failureMessage: null }] });

  expect(screen.getByText(expectedLabel)).toBeVisible();
});

test('shows the next debit', async () => {
  await openLedger({ isAutopayEnrolled: true, nextDebit: { date: '2027-04-07', amountCents: 21500 } });

  expect(screen.getByText('Next $215.00 on Apr 7')).toBeVisible();
});
