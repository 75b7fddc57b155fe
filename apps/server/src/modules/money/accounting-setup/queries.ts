import {
  addCalendarDays,
  MAX_PAGE_SIZE,
  type AccountingProposal,
  type AccountingSetup,
  type CalendarDate,
  type DepositPayment,
  type VendorTotals,
} from '@hoa/contract';
import { keyBy } from 'es-toolkit';
import { sql, type Selectable, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { AccountingSetups } from '../../../db/schema';
import { listBankAccounts } from '../bank-accounts';
import { listDepositPayments } from '../deposits';
import { listCategories } from '../gl-accounts';
import { createNotSetUpError, getAccountingPeriod, sumOwnerBalances } from '../journal';
import { listOpeningBalances } from '../ledger-journal';

/** Set-up asks about the payments that were received within this many days before the start. */
const RECENT_PAYMENT_DAY_COUNT = 31;

export function getStoredSetup(
  database: Database,
  communityId: string,
): Promise<Selectable<AccountingSetups>> {
  return database
    .selectFrom('accountingSetups')
    .selectAll()
    .where('communityId', '=', communityId)
    .executeTakeFirstOrThrow(createNotSetUpError);
}

/** Returns the payments from before `startDate` that went into Undeposited funds, deposited since or not. */
export function listOpeningDepositItems(
  database: Database,
  communityId: string,
  startDate: CalendarDate,
): Promise<{ paymentId: string; depositId: string | null }[]> {
  return database
    .selectFrom('depositItems')
    .select(['paymentId', 'depositId'])
    .where('communityId', '=', communityId)
    .where('receivedOn', '<', startDate)
    .orderBy('sequenceNumber')
    .execute();
}

export async function findRosterBalanceDate(
  database: Database,
  communityId: string,
  startDate: CalendarDate,
): Promise<CalendarDate | null> {
  const { date } = await database
    .selectFrom('bulkCharges')
    .select(sql<CalendarDate | null>`max(date)`.as('date'))
    .where((builder) => builder.and({ communityId, kind: 'opening_balances' }))
    .where('date', '>=', startDate)
    .where('voidedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return date;
}

async function addPayeeNames(
  database: Database,
  totals: VendorTotals,
): Promise<AccountingSetup['vendorTotals']> {
  const vendorIds = totals.map((total) => total.vendorId);
  const vendors = await database
    .selectFrom('vendors')
    .select(['id', 'name'])
    .where(isAnyOf('id', vendorIds))
    .execute();
  const vendorsById = keyBy(vendors, (vendor) => vendor.id);
  return totals.map(({ vendorId, amountCents }) => ({
    payeeName: vendorsById[vendorId]?.name ?? '',
    amountCents,
  }));
}

export async function getAccountingSetup(database: Database, communityId: string): Promise<AccountingSetup> {
  const setup = await getStoredSetup(database, communityId);
  const { startDate } = setup;
  const depositItems = await listOpeningDepositItems(database, communityId, startDate);
  return {
    ...setup,
    closedThrough: (await getAccountingPeriod(database, communityId)).closedThrough,
    rosterBalanceDate: await findRosterBalanceDate(database, communityId, startDate),
    bankAccounts: await listBankAccounts(database, communityId),
    glAccounts: await listCategories(database, communityId),
    undepositedPaymentIds: depositItems.map((item) => item.paymentId),
    vendorTotals: await addPayeeNames(database, setup.vendorTotals),
  };
}

async function listRecentPayments(
  database: Database,
  communityId: string,
  startDate: CalendarDate,
): Promise<DepositPayment[]> {
  const recentPayments = await database
    .selectFrom('ledgerEntries')
    .select('id as paymentId')
    .where('communityId', '=', communityId)
    .where(sql<SqlBool>`kind = 'payment' and payment_ref is null and voided_at is null`)
    .where('postedOn', '>=', addCalendarDays(startDate, -RECENT_PAYMENT_DAY_COUNT))
    .where('postedOn', '<', startDate)
    .orderBy('postedOn', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(MAX_PAGE_SIZE)
    .execute();
  const depositItems = await listOpeningDepositItems(database, communityId, startDate);
  const paymentIds = [...recentPayments, ...depositItems].map((item) => item.paymentId);
  return (await listDepositPayments(database, communityId, paymentIds)).reverse();
}

export async function getAccountingProposal(
  database: Database,
  communityId: string,
  startDate: CalendarDate,
): Promise<AccountingProposal> {
  const [balances, recentPayments, rosterBalanceDate] = await Promise.all([
    listOpeningBalances(database, { communityId, startDate }),
    listRecentPayments(database, communityId, startDate),
    findRosterBalanceDate(database, communityId, startDate),
  ]);
  return { ...sumOwnerBalances(balances), recentPayments, rosterBalanceDate };
}
