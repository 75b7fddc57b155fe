import { endpoints } from '@hoa/contract';
import { setUpAccounting } from '../../../dev/accounting-factories';
import { importBankLines, listBankTransactions } from '../../../dev/bank-file-factories';
import { createCommunity, createTestServer, createUnit } from '../../support';

export * from '../../../dev/accounting-factories';
export * from '../../../dev/bank-file-factories';

export const DEPOSIT_LINE = { amountCents: 20000, description: 'DEPOSIT' };
export const ZELLE_LINE = { amountCents: 20000, description: 'ZELLE FROM WALTER BOYD' };

/** Starts on October 5, 2027, with books from March 1 for Operating (4821) and Reserves (7730). */
export async function createBankFixture() {
  const server = await createTestServer({ now: '2027-10-05T17:00:00Z' });
  const community = await createCommunity(server);
  const accounting = await setUpAccounting(community, {
    bankAccounts: [
      { name: 'Operating', fund: 'operating', lastFourDigits: '4821', openingBalanceCents: 1000000 },
      { name: 'Reserves', fund: 'reserve', lastFourDigits: '7730', openingBalanceCents: 5000000 },
    ],
  });
  return { ...accounting, server, accounting, board: community.board, bankAccountId: accounting.operatingId };
}

export async function createOwnedUnit(
  community,
  { label = '9D', name = 'Walter Boyd', residentType = 'owner' } = {},
) {
  const unit = await createUnit(community, { label });
  await community.board.call(endpoints.createResident, { unitId: unit.id, name, residentType });
  return unit;
}

/** Imports `line`, which must be the account's latest, and returns it as stored. */
export async function importLine(accounting, line = {}, bankAccountId = accounting.operatingId) {
  await importBankLines(accounting, [line], bankAccountId);
  return (await listBankTransactions(accounting, bankAccountId)).at(-1);
}

export async function listStatuses(accounting, bankAccountId) {
  return (await listBankTransactions(accounting, bankAccountId)).map(({ status }) => status);
}

export async function listBankBalances({ community }) {
  const { bankAccounts } = await community.board.call(endpoints.getBankOverview);
  return bankAccounts.map(({ balanceCents }) => balanceCents);
}

export function resolveLine({ community }, line, resolution) {
  return community.board.send(endpoints.resolveBankTransaction, { bankTransactionId: line.id, resolution });
}

export function resolveAsExpense(accounting, line, payeeName = 'GreenLine', categoryName = 'Landscaping') {
  const lines = [
    { glAccountId: accounting.getCategoryId(categoryName), amountCents: Math.abs(line.amountCents) },
  ];
  return resolveLine(accounting, line, { kind: 'expense', payeeName, lines });
}
