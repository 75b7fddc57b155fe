import {
  calendarDateField,
  endpoints,
  type BankOverview,
  type EndpointRequest,
  type Page,
  type ProcessorTransaction,
} from '@hoa/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { selectBankAccountName } from '../bank-accounts';
import { PAYOUT_TYPES } from './postings';

/** Voiding a row's recorded payment undoes its review. The opening balance has whatever came before the start. */
const needsReview = sql<boolean>`(
  processor_transactions.type = 'other'
  and (not is_reviewed or (select voided_at from ledger_entries where id = payment_id) is not null)
  and exists (
    select from accounting_setups where community_id = processor_transactions.community_id and start_date <= occurred_on
  )
)`;

const FILTER_CONDITIONS = {
  all: sql<SqlBool>`true`,
  payouts: isAnyOf('processorTransactions.type', PAYOUT_TYPES),
  needs_review: needsReview,
};

function selectTransactions(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'processorTransactions', ProcessorTransaction & { sequenceNumber: number }> {
  const unitLabel = sql<string | null>`(
    select label from ownerships join units on units.id = unit_id
    where ownerships.id = coalesce(
      (select ownership_id from payment_attempts where payment_ref = source_ref),
      (select ownership_id from ledger_entries where id = payment_id)
    )
  )`;
  const entryId = sql<string | null>`coalesce(
    (select id from ledger_entries where payment_ref = source_ref), payment_id
  )`;
  return database
    .selectFrom('processorTransactions')
    .where('communityId', '=', communityId)
    .select(['id', 'sequenceNumber', 'type', 'occurredOn', 'amountCents', 'feeCents', 'description'])
    .select(['bankAccountId', 'glAccountId', 'paymentId', 'excessCents', 'isCanceled', 'revision'])
    .select([
      entryId.as('entryId'),
      sql<string | null>`(select name from gl_accounts where id = gl_account_id)`.as('glAccountName'),
      selectBankAccountName('bankAccountId').as('bankAccountName'),
      unitLabel.as('unitLabel'),
      needsReview.as('needsReview'),
    ]);
}

export function selectUnreviewedTransactions(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'processorTransactions', object> {
  return database
    .selectFrom('processorTransactions')
    .where('communityId', '=', communityId)
    .where(needsReview);
}

export function getProcessorTransaction(
  database: Database,
  communityId: string,
  id: string,
): Promise<ProcessorTransaction> {
  return selectTransactions(database, communityId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

export function listProcessorTransactions(
  database: Database,
  communityId: string,
  { filter, ...page }: EndpointRequest<typeof endpoints.listProcessorTransactions>,
): Promise<Page<ProcessorTransaction>> {
  return listPage(
    database,
    selectTransactions(database, communityId).where(FILTER_CONDITIONS[filter]),
    page,
    {
      direction: 'desc',
      columns: { occurredOn: calendarDateField, sequenceNumber: sequenceNumberKey },
    },
  );
}

/** Returns null for a community whose journal has never had money at the processor. */
export async function findProcessorSummary(
  database: Database,
  communityId: string,
): Promise<BankOverview['processor']> {
  const reviewCount = selectUnreviewedTransactions(database, communityId).select(sql`count(*)`.as('count'));
  const summary = await database
    .selectFrom('glAccounts')
    .innerJoin('monthlyTotals', 'monthlyTotals.glAccountId', 'glAccounts.id')
    .select([
      sql<number>`sum(amount_cents)::bigint`.as('balanceCents'),
      sql<number>`${reviewCount}`.as('reviewCount'),
    ])
    .where('glAccounts.communityId', '=', communityId)
    .where('monthlyTotals.communityId', '=', communityId)
    .where('role', '=', 'processor_balance')
    .groupBy('glAccounts.id')
    .executeTakeFirst();
  return summary ?? null;
}
