import {
  addCalendarDays,
  FUNDS,
  getMonthStart,
  type CalendarDate,
  type DateRange,
  type GeneralLedger,
  type GlAccountRole,
} from '@hoa/contract';
import { sql } from 'kysely';
import { selectBankAccountName } from '../bank-accounts';
import { listAccountTotals, type AccountTotal } from '../journal';
import { ASSET_LABELS } from './balance-sheet';
import { getFigureSign, sumByFund, sumGroup } from './figures';
import type { ReportScope } from './scope';

type AccountKey = Omit<AccountTotal, 'amountCents'>;

const ROLE_LABELS: Partial<Record<GlAccountRole, string>> = {
  ...ASSET_LABELS,
  receivables: "Owners' balances",
};

/** Returns each account, in each fund, that has had a line by the end of the month of `endDate`. */
function listAccountKeys(
  { database, communityId }: ReportScope,
  endDate: CalendarDate,
): Promise<(AccountKey & { lastMonthStart: CalendarDate })[]> {
  return database
    .selectFrom('monthlyTotals')
    .innerJoin('glAccounts', 'glAccounts.id', 'monthlyTotals.glAccountId')
    .select(['glAccountId', 'type', 'role', 'fund', 'bankAccountId'])
    .select([
      sql<string>`coalesce(${selectBankAccountName('bankAccountId')}, name)`.as('name'),
      sql<CalendarDate>`max(month_start)`.as('lastMonthStart'),
    ])
    .where('monthlyTotals.communityId', '=', communityId)
    .where('monthStart', '<=', endDate)
    .groupBy(['glAccounts.id', 'glAccountId', 'fund', 'bankAccountId'])
    .orderBy(sql`type, bank_account_id is null, fund, name`)
    .execute();
}

/** A fund can have a balance from earlier income without ever having had a line on its own account. */
async function listFundBalanceKeys({ database, communityId }: ReportScope): Promise<AccountKey[]> {
  const glAccount = await database
    .selectFrom('glAccounts')
    .select(['id as glAccountId', 'name', 'type', 'role'])
    .where((builder) => builder.and({ communityId, role: 'fund_balance' }))
    .executeTakeFirstOrThrow();
  return FUNDS.map((fund) => ({ ...glAccount, fund, bankAccountId: null }));
}

function sumAccount(totals: AccountTotal[], key: AccountKey): number {
  const accountTotals = totals.filter(
    ({ glAccountId, fund, bankAccountId }) =>
      glAccountId === key.glAccountId && fund === key.fund && bankAccountId === key.bankAccountId,
  );
  return sumByFund(accountTotals, getFigureSign([key.type])).totalCents;
}

function getOpeningCents(earlierTotals: AccountTotal[], key: AccountKey): number {
  if (key.type === 'equity') {
    const fundTotals = earlierTotals.filter(({ fund }) => fund === key.fund);
    return sumGroup(fundTotals, 'fund_balance').totalCents;
  }
  return key.type === 'asset' ? sumAccount(earlierTotals, key) : 0;
}

/** Lists the accounts that start `range` with a balance, or have a line in one of its months. */
export async function getGeneralLedger(scope: ReportScope, range: DateRange): Promise<GeneralLedger> {
  const { database, communityId } = scope;
  const earlierTotals = await listAccountTotals(database, communityId, {
    endDate: addCalendarDays(range.startDate, -1),
  });
  const totals = await listAccountTotals(database, communityId, range);
  const postedKeys = await listAccountKeys(scope, range.endDate);
  const activeKeys = postedKeys.filter(
    (key) =>
      key.lastMonthStart >= getMonthStart(range.startDate) || getOpeningCents(earlierTotals, key) !== 0,
  );
  const fundBalanceKeys = (await listFundBalanceKeys(scope)).filter((key) =>
    postedKeys.some(({ fund }) => fund === key.fund),
  );
  const keys = [
    ...activeKeys.filter(({ type }) => type === 'asset'),
    ...fundBalanceKeys,
    ...activeKeys.filter(({ type }) => type !== 'asset' && type !== 'equity'),
  ];
  const glAccounts = keys.map((key) => {
    const { glAccountId, role, type, fund } = key;
    const openingCents = getOpeningCents(earlierTotals, key);
    return {
      name: (role && ROLE_LABELS[role]) ?? key.name,
      type,
      fund,
      openingCents,
      closingCents: openingCents + sumAccount(totals, key),
      lineFilter: { ...range, glAccountId, fund, bankAccountId: key.bankAccountId ?? undefined },
    };
  });
  return { ...range, glAccounts };
}
