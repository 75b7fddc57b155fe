import { randomUUID } from 'node:crypto';
import { endpoints, formatCents, formatDate, type EndpointRequest, type OtherIncome } from '@hoa/contract';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { recordAuditEvent } from '../../platform/audit-log';
import { getBankAccountKey, selectBankAccountName } from '../bank-accounts';
import {
  assertBankDate,
  assertRecordEditable,
  auditRecordChange,
  getBankRecord,
  voidBankRecord,
} from '../bank-records';
import { assertCategoriesExist } from '../gl-accounts';
import { buildBankLine, lockJournal, postRecords, type JournalScope } from '../journal';

type OtherIncomeInput = EndpointRequest<typeof endpoints.createOtherIncome>;

export async function getOtherIncome(
  database: Database,
  communityId: string,
  id: string,
): Promise<OtherIncome> {
  const record = await getBankRecord(database, communityId, { recordType: 'other_income', recordId: id });
  const income = await database
    .selectFrom('otherIncome')
    .innerJoin('glAccounts', 'glAccounts.id', 'otherIncome.glAccountId')
    .select(['receivedOn', 'payerName', 'glAccountId', 'glAccounts.name as glAccountName'])
    .select(['bankAccountId', selectBankAccountName('bankAccountId').as('bankAccountName')])
    .where('otherIncome.id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...record, ...income };
}

function describeOtherIncome({ amountCents, receivedOn, glAccountName }: OtherIncome): string {
  return `${formatCents(amountCents)} received on ${formatDate(receivedOn, 'medium')} (${glAccountName})`;
}

/** Validates `input`, and journals it as the record `id`. */
async function postOtherIncome(journal: JournalScope, id: string, input: OtherIncomeInput): Promise<void> {
  const { transaction, actor } = journal;
  const { glAccountId, receivedOn, amountCents } = input;
  const bankAccount = await getBankAccountKey(transaction, actor.communityId, input.bankAccountId);
  await assertCategoriesExist(transaction, actor.communityId, [input]);
  assertBankDate(journal, 'receivedOn', receivedOn);
  const lines = [
    buildBankLine(journal, bankAccount, amountCents),
    { glAccountId, fund: bankAccount.fund, amountCents: -amountCents },
  ];
  await postRecords(journal, 'other_income', [{ recordId: id, date: receivedOn, lines }]);
}

/** Returns the new id. */
export async function insertOtherIncome(
  transaction: Transaction,
  actor: Actor,
  input: OtherIncomeInput,
): Promise<string> {
  const { communityId, userId: createdBy, now: createdAt } = actor;
  const { id = randomUUID() } = input;
  await postOtherIncome(await lockJournal(transaction, actor), id, input);
  await transaction
    .insertInto('otherIncome')
    .values({ ...input, id, communityId, createdBy, createdAt })
    .execute();
  const income = await getOtherIncome(transaction, communityId, id);
  await recordAuditEvent(transaction, actor, 'money', `Recorded ${describeOtherIncome(income)}`, {
    type: 'other_income',
    id,
  });
  return id;
}

export function createOtherIncome(
  database: Database,
  member: Member,
  input: OtherIncomeInput,
): Promise<OtherIncome> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'otherIncome', input.id))) {
      await insertOtherIncome(transaction, member, { ...input, id });
    }
    return getOtherIncome(transaction, member.communityId, id);
  });
}

export function updateOtherIncome(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateOtherIncome>,
): Promise<OtherIncome> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const previous = await getOtherIncome(transaction, member.communityId, id);
    assertRecordEditable(previous);
    await assertNoEditConflict(transaction, 'otherIncome', { id, baseRevision, changes });
    await postOtherIncome(journal, id, changes);
    await transaction.updateTable('otherIncome').set(changes).where('id', '=', id).execute();
    const income = await getOtherIncome(transaction, member.communityId, id);
    await auditRecordChange(journal, 'other_income', { previous, current: income }, describeOtherIncome);
    return income;
  });
}

export function voidOtherIncome(
  database: Database,
  member: Member,
  id: string,
  reason: string,
): Promise<OtherIncome> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const income = await getOtherIncome(transaction, member.communityId, id);
    await voidBankRecord(journal, 'other_income', income, reason);
    await recordAuditEvent(transaction, member, 'money', `Voided ${describeOtherIncome(income)}: ${reason}`, {
      type: 'other_income',
      id,
    });
    return getOtherIncome(transaction, member.communityId, id);
  });
}
