import { hash, randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCents,
  formatDate,
  getOpeningDate,
  type AccountingSetup,
  type CalendarDate,
  type EndpointRequest,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { toJsonb } from '../../../db/expressions';
import { ConflictError, ValidationError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { insertBankAccount } from '../bank-accounts';
import { insertBankRecord } from '../bank-records';
import { EXPENSE_KIND } from '../expenses';
import { insertBuiltInChart } from '../gl-accounts';
import { lockJournal, takeExclusiveJournalLock, type JournalScope } from '../journal';
import { postLedgerPeriod, postOpeningReceivables } from '../ledger-journal';
import { postProcessorHistory } from '../processor-transactions';
import { postOpeningEntry, setUndepositedPayments } from './opening-entries';
import { getAccountingSetup } from './queries';

type NewSetup = EndpointRequest<typeof endpoints.createAccountingSetup>;

export function describeStart({
  startDate,
  openingBalances,
}: Pick<AccountingSetup, 'startDate' | 'openingBalances'>): string {
  const total = formatCents(sumBy(openingBalances, (balance) => balance.balanceCents));
  return `from ${formatDate(startDate, 'medium')}, with ${total} in the bank`;
}

export function assertStartNotInFuture({ today }: Actor, startDate: CalendarDate): void {
  if (startDate > today) {
    throw new ValidationError({ startDate: 'Choose this month or an earlier one.' });
  }
}

async function insertOutstandingChecks(
  journal: JournalScope,
  member: Member,
  bankAccount: NewSetup['bankAccounts'][number] & { id: string },
): Promise<void> {
  for (const { payeeName, checkNumber, amountCents } of bankAccount.outstandingChecks) {
    await insertBankRecord(journal, member, EXPENSE_KIND, {
      bankAccountId: bankAccount.id,
      paidOn: getOpeningDate(journal.startDate),
      payeeName,
      lines: [{ glAccountId: journal.glAccountIds.other_expenses, amountCents }],
      paymentMethod: 'check',
      checkNumber,
      purpose: 'services',
      memo: '',
      requestId: null,
      isOutstandingCheck: true,
    });
  }
}

async function insertSetup(
  transaction: Transaction,
  member: Member,
  input: NewSetup,
  requestHash: string,
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt } = member;
  const { startDate, undepositedPaymentIds } = input;
  assertStartNotInFuture(member, startDate);
  const bankAccounts = input.bankAccounts.map((bankAccount) => ({ ...bankAccount, id: randomUUID() }));
  const openingBalances = bankAccounts.map(({ id, openingBalanceCents }) => ({
    bankAccountId: id,
    balanceCents: openingBalanceCents,
  }));
  await transaction
    .insertInto('accountingSetups')
    .values({
      communityId,
      startDate,
      openingBalances: toJsonb(openingBalances),
      undepositedPaymentIds,
      categoryTotals: toJsonb([]),
      vendorTotals: toJsonb([]),
      requestHash,
      createdBy,
      createdAt,
    })
    .execute();
  await insertBuiltInChart(transaction, communityId);
  const journal = await lockJournal(transaction, member);

  for (const bankAccount of bankAccounts) {
    await insertBankAccount(journal, bankAccount);
  }
  await postOpeningEntry(journal);
  for (const bankAccount of bankAccounts) {
    await insertOutstandingChecks(journal, member, bankAccount);
  }
  await postOpeningReceivables(journal);
  await setUndepositedPayments(journal, undepositedPaymentIds);
  await postLedgerPeriod(journal, { startDate });
  await postProcessorHistory(journal, startDate);
  await recordAuditEvent(
    transaction,
    member,
    'money',
    `Set up accounting ${describeStart({ startDate, openingBalances })}`,
    { type: 'starting_balances' },
  );
}

export function createAccountingSetup(
  database: Database,
  member: Member,
  input: NewSetup,
): Promise<AccountingSetup> {
  const { communityId } = member;
  const requestHash = hash('sha256', JSON.stringify(input));
  return database.transaction().execute(async (transaction) => {
    await takeExclusiveJournalLock(transaction, communityId);
    const setup = await transaction
      .selectFrom('accountingSetups')
      .select('requestHash')
      .where('communityId', '=', communityId)
      .executeTakeFirst();
    if (setup === undefined) {
      await insertSetup(transaction, member, input, requestHash);
    } else if (setup.requestHash !== requestHash) {
      throw new ConflictError(
        'accounting_already_set_up',
        'Accounting is already set up. You can correct it under Starting balances.',
      );
    }
    return getAccountingSetup(transaction, communityId);
  });
}
