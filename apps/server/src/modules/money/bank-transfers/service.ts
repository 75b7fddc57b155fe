import { endpoints, formatCents, formatDate, type BankTransfer, type EndpointRequest } from '@hoa/contract';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { NotFoundError, ValidationError } from '../../../errors';
import { getBankAccountKey, selectBankAccountName } from '../bank-accounts';
import {
  assertBankDate,
  getBankRecord,
  getCreationColumns,
  type BankRecordChanges,
  type BankRecordKind,
  type BankRecordWrite,
} from '../bank-records';
import { buildBankLine, postRecords, type JournalScope } from '../journal';

type BankTransferInput = EndpointRequest<typeof endpoints.createBankTransfer>;

export async function getBankTransfer(
  database: Database,
  communityId: string,
  id: string,
): Promise<BankTransfer> {
  const record = await getBankRecord(database, communityId, { recordType: 'bank_transfer', recordId: id });
  const transfer = await database
    .selectFrom('bankTransfers')
    .select(['fromBankAccountId', selectBankAccountName('fromBankAccountId').as('fromBankAccountName')])
    .select(['toBankAccountId', selectBankAccountName('toBankAccountId').as('toBankAccountName')])
    .select(['transferredOn', 'specialAssessmentId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...record, ...transfer };
}

function describeBankTransfer(transfer: BankTransfer): string {
  const direction = `from ${transfer.fromBankAccountName} to ${transfer.toBankAccountName}`;
  return `${formatCents(transfer.amountCents)} moved ${direction} on ${formatDate(transfer.transferredOn, 'medium')}`;
}

async function assertAssessmentExists(database: Database, communityId: string, id: string): Promise<void> {
  await database
    .selectFrom('specialAssessments')
    .select('id')
    .where((builder) => builder.and({ communityId, id }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Validates `input`, and journals it as the transfer `id`. */
async function postBankTransfer(journal: JournalScope, id: string, input: BankTransferInput): Promise<void> {
  const { transaction, actor } = journal;
  const { transferredOn, amountCents } = input;
  const source = await getBankAccountKey(transaction, actor.communityId, input.fromBankAccountId);
  const target = await getBankAccountKey(transaction, actor.communityId, input.toBankAccountId);
  if (source.id === target.id) {
    throw new ValidationError({ toBankAccountId: 'Choose two different accounts.' });
  }
  if (input.specialAssessmentId) {
    await assertAssessmentExists(transaction, actor.communityId, input.specialAssessmentId);
  }
  assertBankDate(journal, 'transferredOn', transferredOn);
  const lines = [buildBankLine(journal, target, amountCents), buildBankLine(journal, source, -amountCents)];
  await postRecords(journal, 'bank_transfer', [{ recordId: id, date: transferredOn, lines }]);
}

async function insertBankTransfer(write: BankRecordWrite, input: BankTransferInput): Promise<void> {
  const { journal, id } = write;
  await postBankTransfer(journal, id, input);
  await journal.transaction
    .insertInto('bankTransfers')
    .values({ ...input, ...getCreationColumns(write) })
    .execute();
}

async function updateBankTransfer(
  { journal, id }: BankRecordWrite,
  { baseRevision, ...changes }: BankRecordChanges<BankTransferInput>,
): Promise<void> {
  await assertNoEditConflict(journal.transaction, 'bankTransfers', { id, baseRevision, changes });
  await postBankTransfer(journal, id, changes);
  await journal.transaction.updateTable('bankTransfers').set(changes).where('id', '=', id).execute();
}

export const BANK_TRANSFER_KIND: BankRecordKind<BankTransferInput, BankTransfer> = {
  recordType: 'bank_transfer',
  getRecord: getBankTransfer,
  describeRecord: describeBankTransfer,
  insertRecord: insertBankTransfer,
  updateRecord: updateBankTransfer,
};
