import { buildLedgerEntry } from '../../support';

export const CREDENTIALS = { clientSecret: 'secret', publishableKey: 'key', accountRef: 'account' };
export const DUES = buildLedgerEntry({ title: 'March dues', amountCents: 20000 });
export const PAYMENT_ID = '00000000-0000-4000-8000-0000000000f1';

export function buildPayment(fields = {}) {
  return buildLedgerEntry({
    id: PAYMENT_ID,
    kind: 'payment',
    status: 'paid',
    title: 'Payment',
    outstandingCents: 0,
    runningBalanceCents: 0,
    paymentRef: 'payment_1',
    paymentMethod: 'card',
    paymentDetail: 'Visa 4242',
    receiptNumber: 1187,
    unitLabel: '4B',
    postedOn: '2027-03-10',
    createdAt: '2027-03-10T14:41:00.000Z',
    authorName: null,
    voiding: null,
    pendingRefundCents: 0,
    allocations: [{ entry: DUES, amountCents: 20000 }],
    ...fields,
  });
}

export function buildReceipt(fields = {}) {
  return {
    payment: buildPayment(),
    communityName: 'Maple Court',
    timeZone: 'America/New_York',
    unitLabel: '4B',
    ownerNames: ['Dana Reyes'],
    paidAt: '2027-03-10T14:41:00.000Z',
    paidCharges: [DUES],
    creditCents: 0,
    balanceCents: 0,
    ...fields,
  };
}
