import {
  endpoints,
  formatCents,
  formatDate,
  formatUnitName,
  type Deposit,
  type DepositPayment,
  type EndpointRequest,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors';
import { getBankAccountKey } from '../bank-accounts';
import {
  assertBankDate,
  getCreationColumns,
  type BankRecordChanges,
  type BankRecordKind,
  type BankRecordWrite,
} from '../bank-records';
import { buildBankLine, buildRoleLine, postRecords, type JournalScope } from '../journal';
import { assignDepositItems } from './items';
import { getDeposit, listDepositPayments } from './queries';

type DepositInput = EndpointRequest<typeof endpoints.createDeposit>;

function describeDeposit({ amountCents, bankAccountName, depositedOn }: Deposit): string {
  return `${formatCents(amountCents)} deposited to ${bankAccountName} on ${formatDate(depositedOn, 'medium')}`;
}

/** Throws unless each of `paymentIds` can be in the deposit `id`. A returned check can, since the bank has both. */
async function listPaymentsToDeposit(
  { transaction, actor }: JournalScope,
  id: string,
  { paymentIds, depositedOn }: DepositInput,
): Promise<DepositPayment[]> {
  const payments = await listDepositPayments(transaction, actor.communityId, paymentIds);
  if (payments.length < new Set(paymentIds).size) {
    throw new NotFoundError();
  }
  for (const { amountCents, unitLabel, receivedOn, isVoid, hasDepositItem, depositId } of payments) {
    const subject = `The ${formatCents(amountCents)} payment from ${formatUnitName(unitLabel)}`;
    if (!hasDepositItem) {
      const reason = isVoid ? 'is void' : 'is already in the starting balance';
      throw new ConflictError('payment_not_depositable', `${subject} ${reason}.`);
    }
    if (depositId !== null && depositId !== id) {
      throw new ConflictError('payment_deposited', `${subject} is already in a deposit.`);
    }
    if (receivedOn > depositedOn) {
      throw new ValidationError({
        depositedOn: `${subject} came later, on ${formatDate(receivedOn, 'medium')}.`,
      });
    }
  }
  return payments;
}

/** Validates `input`, journals it as the deposit `id`, and returns the columns to store. */
async function postDeposit(
  journal: JournalScope,
  id: string,
  input: DepositInput,
): Promise<Omit<DepositInput, 'id'> & { amountCents: number }> {
  const { bankAccountId, depositedOn, memo } = input;
  const bankAccount = await getBankAccountKey(journal.transaction, journal.actor.communityId, bankAccountId);
  const payments = await listPaymentsToDeposit(journal, id, input);
  assertBankDate(journal, 'depositedOn', depositedOn);
  const amountCents = sumBy(payments, (payment) => payment.amountCents);
  const lines = [
    buildBankLine(journal, bankAccount, amountCents),
    buildRoleLine(journal, 'undeposited_funds', -amountCents),
  ];
  await postRecords(journal, 'deposit', [{ recordId: id, date: depositedOn, lines }]);
  return { bankAccountId, depositedOn, memo, amountCents, paymentIds: payments.map((payment) => payment.id) };
}

async function insertDeposit(write: BankRecordWrite, input: DepositInput): Promise<void> {
  const { journal, id } = write;
  const columns = await postDeposit(journal, id, input);
  await journal.transaction
    .insertInto('deposits')
    .values({ ...columns, ...getCreationColumns(write) })
    .execute();
  await assignDepositItems(journal, id, columns.paymentIds);
}

async function updateDeposit(
  { journal, id }: BankRecordWrite,
  { baseRevision, ...input }: BankRecordChanges<DepositInput>,
): Promise<void> {
  const changes = await postDeposit(journal, id, input);
  await assertNoEditConflict(journal.transaction, 'deposits', { id, baseRevision, changes });
  await journal.transaction.updateTable('deposits').set(changes).where('id', '=', id).execute();
  await assignDepositItems(journal, id, changes.paymentIds);
}

export const DEPOSIT_KIND: BankRecordKind<DepositInput, Deposit> = {
  recordType: 'deposit',
  getRecord: getDeposit,
  describeRecord: describeDeposit,
  insertRecord: insertDeposit,
  updateRecord: updateDeposit,
  releaseItems: (journal, id) => assignDepositItems(journal, id, []),
};
