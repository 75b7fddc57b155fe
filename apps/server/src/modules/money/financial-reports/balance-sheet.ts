import {
  formatDate,
  getOpeningDate,
  type BalanceSheet,
  type CalendarDate,
  type GlAccountRole,
  type OwnerBalanceFilter,
  type ReportRow,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { listBankAccountKeys, type BankAccountKey } from '../bank-accounts';
import { listAccountTotals, listReceivableBalances, sumOwnerBalances, type AccountTotal } from '../journal';
import { buildGroupRow, hasAmount, sumByFund, sumFundAmounts } from './figures';
import type { ReportScope } from './scope';

/** The names under which reports show the assets that the board can't rename. */
export const ASSET_LABELS = {
  undeposited_funds: 'Payments to deposit',
  processor_balance: 'Held by Stripe',
  receivables: 'Owed by owners',
} satisfies Partial<Record<GlAccountRole, string>>;

function sumRole(totals: AccountTotal[], role: GlAccountRole): number {
  return sumBy(totals, (total) => (total.role === role ? total.amountCents : 0));
}

function listCashRows(
  totals: AccountTotal[],
  bankAccounts: BankAccountKey[],
  endDate: CalendarDate,
): ReportRow[] {
  const bankRows = bankAccounts.map(({ id: bankAccountId, name }) => ({
    label: name,
    ...sumByFund(totals.filter((total) => total.bankAccountId === bankAccountId)),
    lineFilter: { bankAccountId, endDate },
  }));
  const otherRows = (['undeposited_funds', 'processor_balance'] as const).flatMap((role) =>
    totals
      .filter((total) => total.role === role)
      .map((total) => ({
        label: ASSET_LABELS[role],
        ...sumByFund([total]),
        lineFilter: { glAccountId: total.glAccountId, endDate },
      })),
  );
  return [...bankRows, ...otherRows];
}

function buildOwnerRow(
  label: string,
  amountCents: number,
  ownerBalanceFilter: OwnerBalanceFilter,
): ReportRow {
  return { label, ...sumByFund([{ fund: 'operating', amountCents }]), ownerBalanceFilter };
}

export async function getBalanceSheet(
  { database, communityId, startDate }: ReportScope,
  date: CalendarDate,
): Promise<BalanceSheet> {
  const totals = await listAccountTotals(database, communityId, { endDate: date });
  const ownerBalances = await listReceivableBalances(database, communityId, date);
  const bankAccounts = await listBankAccountKeys(database, communityId);
  const { receivableCents, prepaidCents } = sumOwnerBalances(ownerBalances);

  const assets = [
    ...listCashRows(totals, bankAccounts, date),
    buildOwnerRow(ASSET_LABELS.receivables, receivableCents, { date, balanceType: 'receivable' }),
  ].filter(hasAmount);
  const totalAssets: ReportRow = {
    label: 'Total assets',
    ...sumFundAmounts(assets),
    lineFilter: { group: 'assets', endDate: date },
  };
  const prepaid = buildOwnerRow('Prepaid by owners', prepaidCents, { date, balanceType: 'prepaid' });
  const fundBalance = buildGroupRow('Assets less liabilities', totals, {
    group: 'fund_balance',
    endDate: date,
  });
  return {
    date,
    bankCents: sumRole(totals, 'bank'),
    undepositedCents: sumRole(totals, 'undeposited_funds'),
    processorBalanceCents: sumRole(totals, 'processor_balance'),
    receivableCents,
    prepaidCents,
    operatingFundCents: fundBalance.operatingCents,
    reserveFundCents: fundBalance.reserveCents,
    sections: [
      { title: 'Assets', rows: assets, total: totalAssets },
      {
        title: 'Liabilities',
        rows: [prepaid].filter(hasAmount),
        total: { ...prepaid, label: 'Total liabilities' },
      },
      { title: 'Fund balance', rows: [], total: fundBalance },
    ],
    note: date < getOpeningDate(startDate) ? `The books start on ${formatDate(startDate, 'long')}.` : null,
  };
}
