import { FUNDS, getOpeningDate } from '@hoa/contract';
import { sumBy, union } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { AccountingSetups } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { listBankAccountKeys } from '../bank-accounts';
import { addDepositItems, listDepositPayments, removeDepositItems } from '../deposits';
import { listCategories } from '../gl-accounts';
import {
  buildBankLine,
  buildRoleLine,
  postRecords,
  type JournalScope,
  type NewJournalLine,
} from '../journal';
import { postLedgerEntries } from '../ledger-journal';
import { getStoredSetup, listOpeningDepositItems } from './queries';

type StoredSetup = Selectable<AccountingSetups>;

async function listBankLines(
  journal: JournalScope,
  { openingBalances }: StoredSetup,
): Promise<NewJournalLine[]> {
  const bankAccounts = await listBankAccountKeys(journal.transaction, journal.actor.communityId);
  return openingBalances.map(({ bankAccountId, balanceCents }) => {
    const bankAccount = bankAccounts.find(({ id }) => id === bankAccountId);
    if (bankAccount === undefined) {
      throw new NotFoundError();
    }
    return buildBankLine(journal, bankAccount, balanceCents);
  });
}

/** Every total is typed as a positive amount. That of waivers reduces income. */
async function listCategoryLines(
  journal: JournalScope,
  { categoryTotals }: StoredSetup,
): Promise<NewJournalLine[]> {
  const categories = await listCategories(journal.transaction, journal.actor.communityId);
  return categoryTotals.map((total) => {
    const category = categories.find(({ id }) => id === total.glAccountId);
    if (category === undefined) {
      throw new NotFoundError();
    }
    const isCredit = category.type === 'income' && category.role !== 'waivers';
    return { ...total, amountCents: isCredit ? -total.amountCents : total.amountCents };
  });
}

/** Journals the stored bank balances and the totals so far, against each fund's balance. */
export async function postOpeningEntry(journal: JournalScope): Promise<void> {
  const setup = await getStoredSetup(journal.transaction, journal.actor.communityId);
  const lines = [
    ...(await listBankLines(journal, setup)),
    ...(await listCategoryLines(journal, setup)),
    buildRoleLine(journal, 'transfers', setup.reserveTransferCents, 'operating'),
    buildRoleLine(journal, 'transfers', -setup.reserveTransferCents, 'reserve'),
  ];
  const fundLines = FUNDS.map((fund) => {
    const totalCents = sumBy(lines, (line) => (line.fund === fund ? line.amountCents : 0));
    return buildRoleLine(journal, 'fund_balance', -totalCents, fund);
  });
  await postRecords(journal, 'accounting_setup', [
    { recordId: setup.id, date: getOpeningDate(setup.startDate), lines: [...lines, ...fundLines] },
  ]);
}

/** Makes `paymentIds` the payments that open Undeposited funds. One that is in a deposit stays among them. */
export async function setUndepositedPayments(journal: JournalScope, paymentIds: string[]): Promise<void> {
  const { transaction, actor, startDate } = journal;
  const payments = await listDepositPayments(transaction, actor.communityId, paymentIds);
  if (payments.length < new Set(paymentIds).size) {
    throw new NotFoundError();
  }
  const addedIds = payments
    .filter(({ isVoid, receivedOn }) => !isVoid && receivedOn < startDate)
    .map(({ id }) => id);
  const previousItems = await listOpeningDepositItems(transaction, actor.communityId, startDate);
  const previousIds = previousItems.map(({ paymentId }) => paymentId);
  const removedIds = previousItems
    .filter(({ paymentId, depositId }) => depositId === null && !addedIds.includes(paymentId))
    .map(({ paymentId }) => paymentId);
  await removeDepositItems(journal, removedIds);
  await addDepositItems(journal, addedIds);
  await postLedgerEntries(journal, union(previousIds, addedIds));
}
