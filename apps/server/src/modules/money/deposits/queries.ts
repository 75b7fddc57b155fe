import {
  calendarDateField,
  type CalendarDate,
  type Deposit,
  type DepositPayment,
  type Page,
  type PageRequest,
  type UndepositedSummary,
} from '@hoa/contract';
import { sql, type NotNull, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { selectOwnerNames } from '../../people/communities';
import { selectBankAccountName } from '../bank-accounts';
import { getBankRecord } from '../bank-records';

/** Returns those of `paymentIds` that the board recorded as payments, void ones included, oldest first. */
export function listDepositPayments(
  database: Database,
  communityId: string,
  paymentIds: string[],
): Promise<(DepositPayment & { isVoid: boolean; hasDepositItem: boolean })[]> {
  const unitLabel = sql<string>`(select label from units where units.id = ledger_entries.unit_id)`;
  return database
    .selectFrom('ledgerEntries')
    .leftJoin('depositItems', 'depositItems.paymentId', 'ledgerEntries.id')
    .select(['id', 'postedOn as receivedOn', 'ledgerEntries.amountCents', 'paymentMethod', 'paymentDetail'])
    .select(['reversalType', 'depositId', unitLabel.as('unitLabel')])
    .select([
      selectOwnerNames('ledgerEntries.ownershipId').as('ownerNames'),
      sql<boolean>`voided_at is not null`.as('isVoid'),
      sql<boolean>`payment_id is not null`.as('hasDepositItem'),
    ])
    .where(isAnyOf('id', paymentIds))
    .where('ledgerEntries.communityId', '=', communityId)
    .where('kind', '=', 'payment')
    .where('paymentRef', 'is', null)
    .$narrowType<{ paymentMethod: NotNull }>()
    .orderBy('postedOn')
    .orderBy('ledgerEntries.sequenceNumber')
    .execute();
}

function selectUndepositedItems(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'depositItems', object> {
  return database
    .selectFrom('depositItems')
    .where('communityId', '=', communityId)
    .where('depositId', 'is', null);
}

export async function listUndepositedPayments(
  database: Database,
  communityId: string,
  page: PageRequest,
): Promise<Page<DepositPayment>> {
  const query = selectUndepositedItems(database, communityId).select([
    'paymentId',
    'receivedOn',
    'sequenceNumber',
  ]);
  const { items, nextCursor } = await listPage(database, query, page, {
    direction: 'asc',
    columns: { receivedOn: calendarDateField, sequenceNumber: sequenceNumberKey },
  });
  const paymentIds = items.map((item) => item.paymentId);
  return { items: await listDepositPayments(database, communityId, paymentIds), nextCursor };
}

/** Returns null when every payment is deposited. */
export async function findUndepositedSummary(
  database: Database,
  communityId: string,
): Promise<(UndepositedSummary & { oldestPaymentId: string }) | null> {
  const summary = await selectUndepositedItems(database, communityId)
    .select([
      sql<number>`count(*)`.as('paymentCount'),
      sql<number>`count(*) filter (where is_check)`.as('checkCount'),
      sql<number>`sum(amount_cents)`.as('totalCents'),
      sql<CalendarDate>`min(received_on)`.as('oldestReceivedOn'),
      sql<string>`(array_agg(payment_id order by received_on, sequence_number))[1]`.as('oldestPaymentId'),
    ])
    .groupBy('communityId')
    .executeTakeFirst();
  return summary ?? null;
}

export async function getDeposit(database: Database, communityId: string, id: string): Promise<Deposit> {
  const record = await getBankRecord(database, communityId, { recordType: 'deposit', recordId: id });
  const deposit = await database
    .selectFrom('deposits')
    .select(['depositedOn', 'paymentIds', 'bankAccountId'])
    .select(selectBankAccountName('bankAccountId').as('bankAccountName'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...record,
    ...deposit,
    payments: await listDepositPayments(database, communityId, deposit.paymentIds),
  };
}
