import type { Fund, FundAmounts, LineFilter, LineGroup, ReportRow } from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { GlAccountType } from '../../../db/schema';
import type { AccountTotal } from '../journal';

export const GROUP_TYPES: Record<LineGroup, GlAccountType[]> = {
  assets: ['asset'],
  income: ['income'],
  expenses: ['expense'],
  transfers: ['transfer'],
  adjustments: ['equity'],
  surplus: ['income', 'expense'],
  left_over: ['transfer', 'income', 'expense'],
  fund_balance: ['equity', 'transfer', 'income', 'expense'],
};

/** Returns the factor that turns journal amounts of `types` into a figure: assets and expenses are debits. */
export function getFigureSign(types: GlAccountType[]): 1 | -1 {
  return types.every((type) => type === 'asset' || type === 'expense') ? 1 : -1;
}

export function sumByFund(totals: Pick<AccountTotal, 'fund' | 'amountCents'>[], sign = 1): FundAmounts {
  const sumFund = (fund: Fund): number =>
    sumBy(totals, (total) => (total.fund === fund ? sign * total.amountCents : 0));
  const operatingCents = sumFund('operating');
  const reserveCents = sumFund('reserve');
  return { operatingCents, reserveCents, totalCents: operatingCents + reserveCents };
}

export function sumFundAmounts(amounts: FundAmounts[]): FundAmounts {
  return {
    operatingCents: sumBy(amounts, (amount) => amount.operatingCents),
    reserveCents: sumBy(amounts, (amount) => amount.reserveCents),
    totalCents: sumBy(amounts, (amount) => amount.totalCents),
  };
}

export function sumGroup(totals: AccountTotal[], group: LineGroup): FundAmounts {
  const types = GROUP_TYPES[group];
  const groupTotals = totals.filter(({ type }) => types.includes(type));
  return sumByFund(groupTotals, getFigureSign(types));
}

/** `totals` must be those of the dates in `lineFilter`. */
export function buildGroupRow(
  label: string,
  totals: AccountTotal[],
  lineFilter: LineFilter & { group: LineGroup },
): ReportRow {
  return { label, ...sumGroup(totals, lineFilter.group), lineFilter };
}

export function hasAmount({ operatingCents, reserveCents }: FundAmounts): boolean {
  return operatingCents !== 0 || reserveCents !== 0;
}
