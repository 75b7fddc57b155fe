import {
  addCalendarDays,
  getMonthStart,
  getYearStart,
  type CalendarDate,
  type Fund,
  type GlAccountRole,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../../db/connection';
import type { GlAccountType } from '../../../db/schema';

export interface AccountTotal {
  glAccountId: string;
  name: string;
  type: GlAccountType;
  role: GlAccountRole | null;
  fund: Fund;
  /** Set for the account with the role `bank`, which has one total for each bank account. */
  bankAccountId: string | null;
  amountCents: number;
}

/** Earlier than every `CalendarDate`. */
const START_OF_TIME = '1900-01-01';

/**
 * Returns each total that is not zero, from `startDate` through `endDate`. Without `startDate` these are balances.
 * It reads stored totals for whole months, and lines only for a part of a month.
 */
export async function listAccountTotals(
  database: Database,
  communityId: string,
  { startDate = START_OF_TIME, endDate }: { startDate?: CalendarDate; endDate: CalendarDate },
): Promise<AccountTotal[]> {
  const partialMonthStart = getMonthStart(addCalendarDays(endDate, 1));
  const { rows } = await sql<AccountTotal>`
    select gl_account_id, name, type, role, fund, bank_account_id, amount_cents
    from (
      select gl_account_id, fund, bank_account_id, sum(amount_cents)::bigint as amount_cents
      from (
        select gl_account_id, fund, bank_account_id, amount_cents from monthly_totals
        where community_id = ${communityId}
          and month_start >= ${getMonthStart(startDate)} and month_start < ${partialMonthStart}
        union all
        select gl_account_id, fund, bank_account_id, amount_cents from journal_lines
        where community_id = ${communityId} and posted_on >= ${partialMonthStart} and posted_on <= ${endDate}
        union all
        select gl_account_id, fund, bank_account_id, -amount_cents from journal_lines
        where community_id = ${communityId} and posted_on >= ${getMonthStart(startDate)} and posted_on < ${startDate}
      ) as amounts
      group by gl_account_id, fund, bank_account_id
    ) as totals
    join gl_accounts on gl_accounts.id = gl_account_id
    where amount_cents <> 0
    order by type, name, fund, bank_account_id
  `.execute(database);
  return rows;
}

/** Returns each ownership's part of receivables at the end of `date`, unless it is zero. A prepayment is negative. */
export async function listReceivableBalances(
  database: Database,
  communityId: string,
  date: CalendarDate,
): Promise<{ ownershipId: string; balanceCents: number }[]> {
  const yearStart = getYearStart(addCalendarDays(date, 1));
  const { rows } = await sql<{ ownershipId: string; balanceCents: number }>`
    select ownership_id, sum(amount_cents)::bigint as balance_cents
    from (
      select ownership_id, amount_cents from receivable_totals
      where community_id = ${communityId} and year_start < ${yearStart}
      union all
      select ownership_id, amount_cents from journal_lines
      where gl_account_id = (select id from gl_accounts where community_id = ${communityId} and role = 'receivables')
        and posted_on >= ${yearStart} and posted_on <= ${date}
    ) as amounts
    group by ownership_id
    having sum(amount_cents) <> 0
  `.execute(database);
  return rows;
}

/** Returns the changes of the bank accounts in each month. A month can have several items for one fund. */
export function listMonthlyBankChanges(
  database: Database,
  communityId: string,
): Promise<{ monthStart: CalendarDate; fund: Fund; amountCents: number }[]> {
  return database
    .selectFrom('bankAccounts')
    .innerJoin('monthlyTotals', 'monthlyTotals.bankAccountId', 'bankAccounts.id')
    .select(['monthStart', 'bankAccounts.fund', 'amountCents'])
    .where('bankAccounts.communityId', '=', communityId)
    .execute();
}

/** Sums positive and negative balances separately. Both sums are positive. */
export function sumOwnerBalances(balances: { balanceCents: number }[]): {
  receivableCents: number;
  prepaidCents: number;
} {
  return {
    receivableCents: sumBy(balances, ({ balanceCents }) => Math.max(balanceCents, 0)),
    prepaidCents: sumBy(balances, ({ balanceCents }) => Math.max(-balanceCents, 0)),
  };
}
