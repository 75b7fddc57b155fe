import { getOpeningDate, type CalendarDate, type ProcessorTransactionType } from '@hoa/contract';
import { chunk, sumBy } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import { isAnyOf } from '../../../db/expressions';
import type { ProcessorTransactions } from '../../../db/schema';
import { listBankAccountKeys, type BankAccountKey } from '../bank-accounts';
import {
  buildBankLine,
  buildRoleLine,
  postRecords,
  type JournalScope,
  type NewJournalLine,
  type Posting,
} from '../journal';

/** Bounds the time for which a long history blocks the event loop. */
const BATCH_ROW_COUNT = 1000;

export const PAYOUT_TYPES: ProcessorTransactionType[] = ['payout', 'payout_failure'];

type StoredTransaction = Selectable<ProcessorTransactions>;

/** Returns the other side of `row.amountCents`, as far as it counts and the ledger does not have it. */
function listAmountLines(
  journal: JournalScope,
  row: StoredTransaction,
  bankAccounts: BankAccountKey[],
): NewJournalLine[] {
  const amountCents = -row.amountCents;
  switch (row.type) {
    case 'payment':
      return [buildRoleLine(journal, 'processing_fees', row.excessCents)];
    case 'fee':
      return [buildRoleLine(journal, 'processing_fees', amountCents)];
    case 'other':
      return row.glAccountId === null
        ? []
        : [{ glAccountId: row.glAccountId, fund: 'operating', amountCents }];
    case 'payout':
    case 'payout_failure':
      return bankAccounts
        .filter(({ id }) => id === row.bankAccountId && !row.isCanceled)
        .map((bankAccount) => buildBankLine(journal, bankAccount, amountCents));
  }
}

function buildPosting(
  journal: JournalScope,
  row: StoredTransaction,
  bankAccounts: BankAccountKey[],
): Posting {
  const lines = [
    ...listAmountLines(journal, row, bankAccounts),
    buildRoleLine(journal, 'processing_fees', row.feeCents),
  ];
  const balanceLine = buildRoleLine(journal, 'processor_balance', -sumBy(lines, (line) => line.amountCents));
  const isInOpeningBalance = row.occurredOn < journal.startDate;
  return { recordId: row.id, date: row.occurredOn, lines: isInOpeningBalance ? [] : [...lines, balanceLine] };
}

/** The ledger opens the processor balance with every earlier payment. This takes off what had left by the start. */
async function postOpeningBalance(journal: JournalScope): Promise<void> {
  const { transaction, actor, startDate } = journal;
  const changeCents = sql`
    case when type = 'payment' then -excess_cents when is_canceled then 0 else amount_cents end - fee_cents
  `;
  const { totalCents } = await transaction
    .selectFrom('processorTransactions')
    .select(sql<number>`coalesce(sum(${changeCents}), 0)::bigint`.as('totalCents'))
    .where('communityId', '=', actor.communityId)
    .where('occurredOn', '<', startDate)
    .executeTakeFirstOrThrow();
  const lines = [
    buildRoleLine(journal, 'processor_balance', totalCents),
    buildRoleLine(journal, 'fund_balance', -totalCents),
  ];
  await postRecords(journal, 'opening_processor_balance', [
    { recordId: actor.communityId, date: getOpeningDate(startDate), lines },
  ]);
}

/** A new payout goes where the latest one went, or else to the main bank account, which `bankAccounts` starts with. */
async function assignBankAccount(
  { transaction, actor }: JournalScope,
  ids: string[],
  bankAccounts: BankAccountKey[],
): Promise<void> {
  const openIds = bankAccounts.filter(({ closedOn }) => closedOn === null).map(({ id }) => id);
  const latestPayout = await transaction
    .selectFrom('processorTransactions')
    .select('bankAccountId')
    .where('communityId', '=', actor.communityId)
    .where('type', '=', 'payout')
    .where(isAnyOf('bankAccountId', openIds))
    .orderBy('occurredOn', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
  await transaction
    .updateTable('processorTransactions')
    .set({ bankAccountId: latestPayout?.bankAccountId ?? openIds[0] })
    .where(isAnyOf('id', ids))
    .where(isAnyOf('type', PAYOUT_TYPES))
    .where('bankAccountId', 'is', null)
    .execute();
}

/** Journals the rows with `ids` as they are now. `journal` must hold the exclusive lock. */
export async function postProcessorTransactions(journal: JournalScope, ids: string[]): Promise<void> {
  const { transaction, actor } = journal;
  const bankAccounts = await listBankAccountKeys(transaction, actor.communityId);
  await assignBankAccount(journal, ids, bankAccounts);
  for (const batchIds of chunk(ids, BATCH_ROW_COUNT)) {
    const rows = await transaction
      .selectFrom('processorTransactions')
      .selectAll()
      .where(isAnyOf('id', batchIds))
      .orderBy('sequenceNumber')
      .execute();
    const postings = rows.map((row) => buildPosting(journal, row, bankAccounts));
    await postRecords(journal, 'processor_transaction', postings);
  }
  await postOpeningBalance(journal);
}

/** Journals the opening balance, and every stored row from `startDate` on. Set-up calls it, also when the start moves. */
export async function postProcessorHistory(journal: JournalScope, startDate: CalendarDate): Promise<void> {
  const rows = await journal.transaction
    .selectFrom('processorTransactions')
    .select('id')
    .where('communityId', '=', journal.actor.communityId)
    .where('occurredOn', '>=', startDate)
    .orderBy('sequenceNumber')
    .execute();
  const ids = rows.map(({ id }) => id);
  await postProcessorTransactions(journal, ids);
}
