import { randomUUID } from 'node:crypto';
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
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, NotFoundError, ValidationError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { getBankAccountKey } from '../bank-accounts';
import { assertBankDate, assertRecordEditable, auditRecordChange, voidBankRecord } from '../bank-records';
import { buildBankLine, buildRoleLine, lockJournal, postRecords, type JournalScope } from '../journal';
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

/** Returns the new id. */
export async function insertDeposit(
  transaction: Transaction,
  actor: Actor,
  input: DepositInput,
): Promise<string> {
  const { communityId, userId: createdBy, now: createdAt } = actor;
  const { id = randomUUID() } = input;
  const journal = await lockJournal(transaction, actor);
  const columns = await postDeposit(journal, id, input);
  await transaction
    .insertInto('deposits')
    .values({ ...columns, id, communityId, createdBy, createdAt })
    .execute();
  await assignDepositItems(journal, id, columns.paymentIds);
  const deposit = await getDeposit(transaction, communityId, id);
  await recordAuditEvent(transaction, actor, 'money', `Recorded ${describeDeposit(deposit)}`, {
    type: 'deposit',
    id,
  });
  return id;
}

export function createDeposit(database: Database, member: Member, input: DepositInput): Promise<Deposit> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'deposits', input.id))) {
      await insertDeposit(transaction, member, { ...input, id });
    }
    return getDeposit(transaction, member.communityId, id);
  });
}

export function updateDeposit(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...input }: EndpointRequest<typeof endpoints.updateDeposit>,
): Promise<Deposit> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const previous = await getDeposit(transaction, member.communityId, id);
    assertRecordEditable(previous);
    const changes = await postDeposit(journal, id, input);
    await assertNoEditConflict(transaction, 'deposits', { id, baseRevision, changes });
    await transaction.updateTable('deposits').set(changes).where('id', '=', id).execute();
    await assignDepositItems(journal, id, changes.paymentIds);
    const deposit = await getDeposit(transaction, member.communityId, id);
    await auditRecordChange(journal, 'deposit', { previous, current: deposit }, describeDeposit);
    return deposit;
  });
}

export function voidDeposit(
  database: Database,
  member: Member,
  id: string,
  reason: string,
): Promise<Deposit> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const deposit = await getDeposit(transaction, member.communityId, id);
    await voidBankRecord(journal, 'deposit', deposit, reason);
    await assignDepositItems(journal, id, []);
    await recordAuditEvent(transaction, member, 'money', `Voided ${describeDeposit(deposit)}: ${reason}`, {
      type: 'deposit',
      id,
    });
    return getDeposit(transaction, member.communityId, id);
  });
}
