import type { CalendarDate, ChargeType, GlAccountRole } from '@hoa/contract';
import { chunk, partition, union } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { LedgerEntries } from '../../../db/schema';
import { listBankAccountKeys, type BankAccountKey } from '../bank-accounts';
import { addDepositItems, removeDepositItems } from '../deposits';
import {
  buildBankLine,
  buildRoleLine,
  findSharedJournal,
  postRecords,
  type JournalScope,
  type NewJournalLine,
  type Posting,
} from '../journal';
import { accountingDate, postOpeningReceivables } from './opening-receivables';

/** Bounds the time for which a large posting blocks the event loop. */
const BATCH_ENTRY_COUNT = 1000;

const INCOME_ROLES: Record<ChargeType, GlAccountRole> = {
  dues: 'dues',
  special_assessment: 'special_assessments',
  late_fee: 'late_fees',
  other: 'other_charges',
  fine: 'fines',
};

const ENTRY_COLUMNS = [
  'id',
  'ownershipId',
  'kind',
  'type',
  'status',
  'balanceChangeCents',
  'isOpeningBalance',
  'paymentRef',
  'glAccountId',
  'bankAccountId',
] as const;

type PostableEntry = Pick<Selectable<LedgerEntries>, (typeof ENTRY_COLUMNS)[number]> & {
  date: CalendarDate;
  hasDepositItem: boolean;
  /** True for an online entry, and for a recorded payment that the board has linked to a row of the processor. */
  isAtProcessor: boolean;
};

/** Returns the side of `entry` that is not receivables. `bankAccounts` starts with the main one. */
function buildOffsetLine(
  journal: JournalScope,
  entry: PostableEntry,
  bankAccounts: BankAccountKey[],
): NewJournalLine {
  const amountCents = -entry.balanceChangeCents;
  if (entry.isOpeningBalance) {
    return buildRoleLine(journal, 'fund_balance', amountCents);
  }
  if (entry.isAtProcessor) {
    return buildRoleLine(journal, 'processor_balance', amountCents);
  }
  switch (entry.kind) {
    case 'charge': {
      const glAccountId = entry.glAccountId ?? journal.glAccountIds[INCOME_ROLES[entry.type]];
      return { glAccountId, fund: 'operating', amountCents };
    }
    case 'credit':
      return buildRoleLine(journal, 'waivers', amountCents);
    case 'payment':
      return buildRoleLine(journal, 'undeposited_funds', amountCents);
    case 'reversal': {
      const bankAccount = bankAccounts.find(
        ({ id }) => entry.bankAccountId === null || entry.bankAccountId === id,
      );
      if (bankAccount === undefined) {
        throw new Error(
          `Reversal has no bank account: entryId=${entry.id}, bankAccountId=${entry.bankAccountId}`,
        );
      }
      return buildBankLine(journal, bankAccount, amountCents);
    }
  }
}

/**
 * Turns a ledger entry into what the journal holds for it. A void entry changes no balance, so its lines are zero.
 * An entry from before the start is in its ownership's opening receivable, and posts only if it was undeposited then.
 */
function buildPosting(journal: JournalScope, entry: PostableEntry, bankAccounts: BankAccountKey[]): Posting {
  const { id: recordId, date, ownershipId, balanceChangeCents } = entry;
  const offsetLine = buildOffsetLine(journal, entry, bankAccounts);
  if (date >= journal.startDate) {
    const receivableLine = { ...buildRoleLine(journal, 'receivables', balanceChangeCents), ownershipId };
    return { recordId, date, lines: [receivableLine, offsetLine] };
  }
  const openingLines = [offsetLine, buildRoleLine(journal, 'fund_balance', balanceChangeCents)];
  return { recordId, date, lines: entry.hasDepositItem ? openingLines : [] };
}

async function updateDepositItems(journal: JournalScope, entries: PostableEntry[]): Promise<void> {
  const payments = entries.filter(({ kind, paymentRef }) => kind === 'payment' && paymentRef === null);
  const [depositablePayments, otherPayments] = partition(
    payments,
    ({ status, isAtProcessor }) => status !== 'void' && !isAtProcessor,
  );
  const removedIds = otherPayments.map(({ id }) => id);
  const addedIds = depositablePayments.filter(({ date }) => date >= journal.startDate).map(({ id }) => id);
  await removeDepositItems(journal, removedIds);
  await addDepositItems(journal, addedIds);
}

async function postBatch(journal: JournalScope, entryIds: string[]): Promise<string[]> {
  const { transaction, actor, startDate } = journal;
  const hasDepositItem = sql<boolean>`exists (select from deposit_items where payment_id = ledger_entries.id)`;
  const isAtProcessor = sql<boolean>`payment_ref is not null or exists (
    select from processor_transactions where payment_id = ledger_entries.id
  )`;
  const entries = await transaction
    .selectFrom('ledgerEntries')
    .select([...ENTRY_COLUMNS, accountingDate.as('date')])
    .select([hasDepositItem.as('hasDepositItem'), isAtProcessor.as('isAtProcessor')])
    .where(isAnyOf('id', entryIds))
    .orderBy('sequenceNumber')
    .execute();
  const hasReversal = entries.some(({ kind }) => kind === 'reversal');
  const bankAccounts = hasReversal ? await listBankAccountKeys(transaction, actor.communityId) : [];
  const postings = entries.map((entry) => buildPosting(journal, entry, bankAccounts));
  await updateDepositItems(journal, entries);
  await postRecords(journal, 'ledger_entry', postings);
  return entries.filter(({ date }) => date < startDate).map(({ ownershipId }) => ownershipId);
}

/** Journals `entryIds` as they are now. Returns the ownerships of those that belong to an opening receivable. */
export async function postLedgerEntries(journal: JournalScope, entryIds: string[]): Promise<string[]> {
  const ownershipIds: string[] = [];
  for (const batchIds of chunk(entryIds, BATCH_ENTRY_COUNT)) {
    ownershipIds.push(...(await postBatch(journal, batchIds)));
  }
  return ownershipIds;
}

/**
 * Call this after every insert or change of ledger entries, under their ownerships' locks. It does nothing until
 * accounting is set up. `previousOwnershipIds` are those whose opening receivable may have had one of the entries.
 */
export async function journalLedgerEntries(
  transaction: Transaction,
  actor: Actor,
  entryIds: string[],
  previousOwnershipIds: string[] = [],
): Promise<void> {
  const journal = entryIds.length > 0 ? await findSharedJournal(transaction, actor) : undefined;
  if (journal === undefined) {
    return;
  }
  const ownershipIds = union(await postLedgerEntries(journal, entryIds), previousOwnershipIds);
  if (ownershipIds.length > 0) {
    await postOpeningReceivables(journal, ownershipIds);
  }
}

/** Journals every ledger entry from `startDate` until before `endDate`. `journal` must hold the exclusive lock. */
export async function postLedgerPeriod(
  journal: JournalScope,
  { startDate, endDate = 'infinity' }: { startDate: CalendarDate; endDate?: CalendarDate },
): Promise<void> {
  const { transaction, actor } = journal;
  const ownershipIds = transaction
    .selectFrom('ownerships')
    .select('id')
    .where('communityId', '=', actor.communityId);
  const entries = await transaction
    .selectFrom('ledgerEntries')
    .select('id')
    .where('ownershipId', 'in', ownershipIds)
    .where(accountingDate, '>=', startDate)
    .where(accountingDate, '<', endDate)
    .orderBy('sequenceNumber')
    .execute();
  await postLedgerEntries(
    journal,
    entries.map(({ id }) => id),
  );
}
