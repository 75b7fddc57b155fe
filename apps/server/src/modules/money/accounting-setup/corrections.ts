import {
  endpoints,
  formatDate,
  getLatestDate,
  isOpeningYearClosed,
  type AccountingSetup,
  type CalendarDate,
  type EndpointRequest,
  type OpeningBalances,
  type VendorTotals,
} from '@hoa/contract';
import { isEqual, pick, sortBy, sumBy } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { toJsonb } from '../../../db/expressions';
import type { AccountingSetups } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { listBankAccountKeys } from '../bank-accounts';
import { hasBankRecordsBefore } from '../bank-records';
import { lockJournal, type JournalScope } from '../journal';
import { postLedgerPeriod, postOpeningReceivables } from '../ledger-journal';
import { postProcessorHistory } from '../processor-transactions';
import { selectReconciledThrough } from '../reconciliations';
import { upsertVendor } from '../vendors';
import { assertStartNotInFuture, describeStart } from './creation';
import { postOpeningEntry, setUndepositedPayments } from './opening-entries';
import { getAccountingSetup, getStoredSetup, listOpeningDepositItems } from './queries';

type SetupChanges = EndpointRequest<typeof endpoints.updateAccountingSetup>;
type JournaledTotals = Pick<AccountingSetup, 'categoryTotals' | 'reserveTransferCents'>;

function listReconciledBankAccounts({
  transaction,
  actor,
}: JournalScope): Promise<{ id: string; name: string }[]> {
  return transaction
    .selectFrom('bankAccounts')
    .select(['id', 'name'])
    .where('communityId', '=', actor.communityId)
    .where(selectReconciledThrough('bankAccounts.id'), 'is not', null)
    .execute();
}

async function hasMatchOrReconciliation(journal: JournalScope): Promise<boolean> {
  const clearedLine = await journal.transaction
    .selectFrom('clearedLines')
    .select('journalLineId')
    .where('communityId', '=', journal.actor.communityId)
    .limit(1)
    .executeTakeFirst();
  return clearedLine !== undefined || (await listReconciledBankAccounts(journal)).length > 0;
}

async function assertStartMovable(journal: JournalScope, startDate: CalendarDate): Promise<void> {
  assertStartNotInFuture(journal.actor, startDate);
  if (journal.closedThrough !== null || (await hasMatchOrReconciliation(journal))) {
    const message =
      "The first month can't change once something is matched to the bank's file or reconciled.";
    throw new ConflictError('start_not_movable', message, 'startDate');
  }
  const laterDate = getLatestDate(startDate, journal.startDate);
  if (await hasBankRecordsBefore(journal, laterDate)) {
    const records = `expenses, deposits, other income and transfers from before ${formatDate(laterDate, 'medium')}`;
    throw new ConflictError('start_not_movable', `First void the ${records}.`, 'startDate');
  }
}

function getOpeningCents(openingBalances: OpeningBalances, bankAccountId: string): number {
  return sumBy(openingBalances, (balance) =>
    balance.bankAccountId === bankAccountId ? balance.balanceCents : 0,
  );
}

async function assertBankAccountsExist(journal: JournalScope, balances: OpeningBalances): Promise<void> {
  const bankAccounts = await listBankAccountKeys(journal.transaction, journal.actor.communityId);
  const bankAccountIds = bankAccounts.map(({ id }) => id);
  if (!balances.every(({ bankAccountId }) => bankAccountIds.includes(bankAccountId))) {
    throw new NotFoundError();
  }
}

/** A reconciliation starts from the opening balance. */
async function assertReconciledBalancesUnchanged(
  journal: JournalScope,
  previousBalances: OpeningBalances,
  openingBalances: OpeningBalances,
): Promise<void> {
  const changedBankAccount = (await listReconciledBankAccounts(journal)).find(
    ({ id }) => getOpeningCents(openingBalances, id) !== getOpeningCents(previousBalances, id),
  );
  if (changedBankAccount !== undefined) {
    const message = `${changedBankAccount.name} is reconciled. Undo its reconciliations to change its starting balance.`;
    throw new ConflictError('record_cleared', message);
  }
}

function hasSameJournaledTotals(first: JournaledTotals, second: JournaledTotals): boolean {
  const sortTotals = ({ categoryTotals }: JournaledTotals): JournaledTotals['categoryTotals'] =>
    sortBy(categoryTotals, ['glAccountId', 'fund', 'amountCents']);
  return (
    first.reserveTransferCents === second.reserveTransferCents &&
    isEqual(sortTotals(first), sortTotals(second))
  );
}

/** A change to the totals of a closed fiscal year would be journaled in a later year. */
function assertOpeningYearOpen(journal: JournalScope): void {
  if (isOpeningYearClosed(journal, journal.fiscalYearStartMonth)) {
    const message = "The year of these totals is closed, so they can't change.";
    throw new ConflictError('fiscal_year_closed', message);
  }
}

async function resolveVendorTotals(
  journal: JournalScope,
  totals: NonNullable<SetupChanges['vendorTotals']>,
): Promise<VendorTotals> {
  const vendorTotals: VendorTotals = [];
  for (const { payeeName, amountCents } of totals) {
    vendorTotals.push({ vendorId: await upsertVendor(journal, payeeName), amountCents });
  }
  return vendorTotals;
}

/** Validates and stores `input`. Returns the set-up as it was before. */
async function storeChanges(
  journal: JournalScope,
  { baseRevision, vendorTotals, ...input }: SetupChanges,
): Promise<Selectable<AccountingSetups>> {
  const { transaction, actor } = journal;
  const previous = await getStoredSetup(transaction, actor.communityId);
  const changes = {
    ...input,
    ...(vendorTotals && { vendorTotals: await resolveVendorTotals(journal, vendorTotals) }),
  };
  await assertNoEditConflict(transaction, 'accountingSetups', { id: previous.id, baseRevision, changes });
  const setup = { ...previous, ...changes };
  if (setup.startDate !== previous.startDate) {
    await assertStartMovable(journal, setup.startDate);
  }
  if (!isEqual(setup.openingBalances, previous.openingBalances)) {
    await assertBankAccountsExist(journal, setup.openingBalances);
    await assertReconciledBalancesUnchanged(journal, previous.openingBalances, setup.openingBalances);
  }
  if (!hasSameJournaledTotals(setup, previous)) {
    assertOpeningYearOpen(journal);
  }
  await transaction
    .updateTable('accountingSetups')
    .set({
      ...pick(setup, ['startDate', 'undepositedPaymentIds', 'reserveTransferCents']),
      openingBalances: toJsonb(setup.openingBalances),
      categoryTotals: toJsonb(setup.categoryTotals),
      vendorTotals: toJsonb(setup.vendorTotals),
    })
    .where('id', '=', previous.id)
    .execute();
  return previous;
}

export function updateAccountingSetup(
  database: Database,
  member: Member,
  input: SetupChanges,
): Promise<AccountingSetup> {
  return database.transaction().execute(async (transaction) => {
    const previous = await storeChanges(await lockJournal(transaction, member), input);
    const setup = await getStoredSetup(transaction, member.communityId);
    // Unlike the first, this scope has the new start date.
    const journal = await lockJournal(transaction, member);
    await postOpeningEntry(journal);
    const depositItems = await listOpeningDepositItems(transaction, member.communityId, setup.startDate);
    await setUndepositedPayments(
      journal,
      input.undepositedPaymentIds ?? depositItems.map((item) => item.paymentId),
    );
    if (setup.startDate !== previous.startDate) {
      const [startDate, endDate] =
        setup.startDate < previous.startDate
          ? [setup.startDate, previous.startDate]
          : [previous.startDate, setup.startDate];
      await postOpeningReceivables(journal);
      await postLedgerPeriod(journal, { startDate, endDate });
      await postProcessorHistory(journal, startDate);
    }
    if (setup.revision !== previous.revision) {
      await recordAuditEvent(
        transaction,
        member,
        'money',
        `Changed the starting figures: now ${describeStart(setup)}`,
        { type: 'starting_balances' },
      );
    }
    return getAccountingSetup(transaction, member.communityId);
  });
}
