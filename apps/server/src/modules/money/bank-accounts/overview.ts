import {
  addCalendarDays,
  addCalendarMonths,
  getMonthStart,
  getOpeningDate,
  isMidYearStart,
  type BankOverview,
  type CalendarDate,
} from '@hoa/contract';
import { range, sumBy } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { findAccountingPeriod, hasCategoryTotals, listMonthlyBankChanges } from '../journal';
import { listBankAccounts } from './queries';

const HISTORY_MONTH_COUNT = 12;

/** Returns the total of all bank accounts at the end of each recent month since the opening date, and today. */
async function listBalanceHistory(
  database: Database,
  { communityId, today }: Actor,
  startDate: CalendarDate,
): Promise<BankOverview['history']> {
  const totals = await listMonthlyBankChanges(database, communityId);
  const monthEnds = range(2 - HISTORY_MONTH_COUNT, 1)
    .map((monthOffset) => addCalendarDays(addCalendarMonths(getMonthStart(today), monthOffset), -1))
    .filter((date) => date >= getOpeningDate(startDate));
  return [...monthEnds, today].map((date) => ({
    date,
    balanceCents: sumBy(totals, ({ monthStart, amountCents }) => (monthStart <= date ? amountCents : 0)),
  }));
}

export async function getBankOverview(
  database: Database,
  actor: Actor,
): Promise<Omit<BankOverview, 'undeposited'>> {
  const period = await findAccountingPeriod(database, actor.communityId);
  if (period === undefined) {
    return { startDate: null, closedThrough: null, bankAccounts: [], history: [], needsPriorTotals: false };
  }
  const { startDate, closedThrough, fiscalYearStartMonth } = period;
  const [bankAccounts, history, hasTotals] = await Promise.all([
    listBankAccounts(database, actor.communityId),
    listBalanceHistory(database, actor, startDate),
    hasCategoryTotals(database, actor.communityId),
  ]);
  const needsPriorTotals =
    isMidYearStart(startDate, fiscalYearStartMonth) && closedThrough === null && !hasTotals;
  return { ...period, bankAccounts, history, needsPriorTotals };
}
