import {
  calendarDateField,
  type Page,
  type PageRequest,
  type PaymentFilter,
  type PaymentMethodTotal,
  type ReceivedPayment,
} from '@hoa/contract';
import { sql, type NotNull, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { selectOwnerNames } from '../../people/communities';
import { LEDGER_ENTRY_COLUMNS, toLedgerEntry } from '../ledger';
import { resolveDateRange } from './date-range';

const isNewPayment = sql<SqlBool>`(kind = 'payment' and reinstated_type is null)`;

function selectEntriesInRange(
  database: Database,
  member: Member,
  filter: PaymentFilter,
): SelectQueryBuilder<DB, 'ledgerEntries', object> {
  const { startDate, endDate } = resolveDateRange(filter, member.today);
  return database
    .selectFrom('ledgerEntries')
    .where('communityId', '=', member.communityId)
    .where('kind', 'in', ['payment', 'reversal'])
    .where('voidedAt', 'is', null)
    .where('postedOn', '>=', startDate)
    .where('postedOn', '<=', endDate);
}

/** Returns payments and reversals, sorted by date in `direction`. */
export async function listReceivedPayments(
  database: Database,
  member: Member,
  input: PaymentFilter & PageRequest,
  direction: 'asc' | 'desc',
): Promise<Page<ReceivedPayment>> {
  const query = selectEntriesInRange(database, member, input)
    .where((builder) => builder.and({ paymentMethod: input.paymentMethod }))
    .select([...LEDGER_ENTRY_COLUMNS, 'sequenceNumber'])
    .select([
      sql<number>`-balance_change_cents`.as('receivedCents'),
      sql<string>`(select label from units where units.id = ledger_entries.unit_id)`.as('unitLabel'),
      selectOwnerNames('ledgerEntries.ownershipId').as('ownerNames'),
    ])
    .$narrowType<{ paymentMethod: NotNull }>();
  const { items, nextCursor } = await listPage(database, query, input, {
    direction,
    columns: { postedOn: calendarDateField, sequenceNumber: sequenceNumberKey },
  });
  return { items: items.map(toLedgerEntry), nextCursor };
}

async function listMethodTotals(
  database: Database,
  member: Member,
  filter: PaymentFilter,
): Promise<PaymentMethodTotal[]> {
  return selectEntriesInRange(database, member, filter)
    .select([
      'paymentMethod',
      sql<number>`count(*) filter (where ${isNewPayment})`.as('paymentCount'),
      sql<number>`-sum(balance_change_cents)`.as('receivedCents'),
      sql<number>`coalesce(sum(balance_change_cents) filter (where not ${isNewPayment}), 0)`.as(
        'returnedCents',
      ),
    ])
    .$narrowType<{ paymentMethod: NotNull }>()
    .groupBy('paymentMethod')
    .orderBy('receivedCents', 'desc')
    .orderBy('paymentMethod')
    .execute();
}

export async function getPaymentReport(
  database: Database,
  member: Member,
  input: PaymentFilter & PageRequest,
): Promise<Page<ReceivedPayment> & { methodTotals: PaymentMethodTotal[] }> {
  const [page, methodTotals] = await Promise.all([
    listReceivedPayments(database, member, input, 'desc'),
    listMethodTotals(database, member, input),
  ]);
  return { ...page, methodTotals };
}
