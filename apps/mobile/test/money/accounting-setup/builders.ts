import { endpoints } from '@hoa/contract';
import { createDevice } from '../../support';

export const OPERATING_ID = '00000000-0000-4000-8000-0000000000b1';
export const RESERVE_ID = '00000000-0000-4000-8000-0000000000b2';
export const DUES_ID = '00000000-0000-4000-8000-0000000000c1';
export const LANDSCAPING_ID = '00000000-0000-4000-8000-0000000000c2';
export const INSURANCE_ID = '00000000-0000-4000-8000-0000000000c3';

function buildBankAccount(id, name, fund) {
  const details = { type: 'checking', lastFourDigits: null, nextCheckNumber: '1042', closedOn: null };
  return { id, name, fund, balanceCents: 100000, revision: 0, ...details };
}

function buildCategory(id, name, fields) {
  return {
    id,
    name,
    type: 'expense',
    taxClass: 'property_expense',
    role: null,
    isArchived: false,
    revision: 0,
    ...fields,
  };
}

export function buildAccountingSetup(fields = {}) {
  return {
    id: 'setup-1',
    startDate: '2027-03-01',
    closedThrough: null,
    rosterBalanceDate: null,
    bankAccounts: [
      buildBankAccount(OPERATING_ID, 'Operating', 'operating'),
      buildBankAccount(RESERVE_ID, 'Reserves', 'reserve'),
    ],
    glAccounts: [
      buildCategory(DUES_ID, 'Dues', { type: 'income', taxClass: 'exempt_income', role: 'dues' }),
      buildCategory(INSURANCE_ID, 'Insurance'),
      buildCategory(LANDSCAPING_ID, 'Landscaping'),
    ],
    openingBalances: [],
    undepositedPaymentIds: [],
    categoryTotals: [],
    vendorTotals: [],
    reserveTransferCents: 0,
    revision: 0,
    ...fields,
  };
}

export function buildBankRecord(fields) {
  return {
    id: 'record-1',
    amountCents: 18000,
    memo: '',
    postedOn: '2027-03-10',
    bankAccountId: OPERATING_ID,
    bankAccountName: 'Operating',
    clearingStatus: 'uncleared',
    lockMessage: null,
    createdAt: '2027-03-10T17:00:00Z',
    authorName: 'Grace Kim',
    voiding: null,
    revision: 0,
    ...fields,
  };
}

export function buildDepositPayment(checkNumber, fields) {
  return {
    id: `00000000-0000-4000-8000-000000000${checkNumber}`,
    unitLabel: '4B',
    ownerNames: ['Dana Reyes'],
    receivedOn: '2027-03-05',
    amountCents: 20000,
    paymentMethod: 'check',
    paymentDetail: checkNumber,
    reversalType: null,
    depositId: null,
    ...fields,
  };
}

export function createAccountingDevice(setupFields) {
  const device = createDevice({ role: 'board', hasAccounting: true });
  device.server.setResponse(endpoints.getAccountingSetup, buildAccountingSetup(setupFields));
  return device;
}
