import { endpoints, formatCents, formatDate, type EndpointRequest, type OtherIncome } from '@hoa/contract';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { getBankAccountKey, selectBankAccountName } from '../bank-accounts';
import {
  assertBankDate,
  getBankRecord,
  getCreationColumns,
  type BankRecordChanges,
  type BankRecordKind,
  type BankRecordWrite,
} from '../bank-records';
import { assertCategoriesExist } from '../gl-accounts';
import { buildBankLine, postRecords, type JournalScope } from '../journal';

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

async function insertOtherIncome(write: BankRecordWrite, input: OtherIncomeInput): Promise<void> {
  const { journal, id } = write;
  await postOtherIncome(journal, id, input);
  await journal.transaction
    .insertInto('otherIncome')
    .values({ ...input, ...getCreationColumns(write) })
    .execute();
}

async function updateOtherIncome(
  { journal, id }: BankRecordWrite,
  { baseRevision, ...changes }: BankRecordChanges<OtherIncomeInput>,
): Promise<void> {
  await assertNoEditConflict(journal.transaction, 'otherIncome', { id, baseRevision, changes });
  await postOtherIncome(journal, id, changes);
  await journal.transaction.updateTable('otherIncome').set(changes).where('id', '=', id).execute();
}

export const OTHER_INCOME_KIND: BankRecordKind<OtherIncomeInput, OtherIncome> = {
  recordType: 'other_income',
  getRecord: getOtherIncome,
  describeRecord: describeOtherIncome,
  insertRecord: insertOtherIncome,
  updateRecord: updateOtherIncome,
};
