import { randomUUID } from 'node:crypto';
import { endpoints, formatCents, formatDate, type BankTransfer, type EndpointRequest } from '@hoa/contract';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { NotFoundError, ValidationError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { getBankAccountKey, selectBankAccountName } from '../bank-accounts';
import {
  assertBankDate,
  assertRecordEditable,
  auditRecordChange,
  getBankRecord,
  voidBankRecord,
} from '../bank-records';
import { buildBankLine, lockJournal, postRecords, type JournalScope } from '../journal';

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

/** Returns the new id. */
export async function insertBankTransfer(
  transaction: Transaction,
  actor: Actor,
  input: BankTransferInput,
): Promise<string> {
  const { communityId, userId: createdBy, now: createdAt } = actor;
  const { id = randomUUID() } = input;
  await postBankTransfer(await lockJournal(transaction, actor), id, input);
  await transaction
    .insertInto('bankTransfers')
    .values({ ...input, id, communityId, createdBy, createdAt })
    .execute();
  const transfer = await getBankTransfer(transaction, communityId, id);
  await recordAuditEvent(transaction, actor, 'money', `Recorded ${describeBankTransfer(transfer)}`, {
    type: 'bank_transfer',
    id,
  });
  return id;
}

export function createBankTransfer(
  database: Database,
  member: Member,
  input: BankTransferInput,
): Promise<BankTransfer> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'bankTransfers', input.id))) {
      await insertBankTransfer(transaction, member, { ...input, id });
    }
    return getBankTransfer(transaction, member.communityId, id);
  });
}

export function updateBankTransfer(
  database: Database,
  member: Member,
  id: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateBankTransfer>,
): Promise<BankTransfer> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const previous = await getBankTransfer(transaction, member.communityId, id);
    assertRecordEditable(previous);
    await assertNoEditConflict(transaction, 'bankTransfers', { id, baseRevision, changes });
    await postBankTransfer(journal, id, changes);
    await transaction.updateTable('bankTransfers').set(changes).where('id', '=', id).execute();
    const transfer = await getBankTransfer(transaction, member.communityId, id);
    await auditRecordChange(journal, 'bank_transfer', { previous, current: transfer }, describeBankTransfer);
    return transfer;
  });
}

export function voidBankTransfer(
  database: Database,
  member: Member,
  id: string,
  reason: string,
): Promise<BankTransfer> {
  return database.transaction().execute(async (transaction) => {
    const journal = await lockJournal(transaction, member);
    const transfer = await getBankTransfer(transaction, member.communityId, id);
    await voidBankRecord(journal, 'bank_transfer', transfer, reason);
    await recordAuditEvent(
      transaction,
      member,
      'money',
      `Voided ${describeBankTransfer(transfer)}: ${reason}`,
      { type: 'bank_transfer', id },
    );
    return getBankTransfer(transaction, member.communityId, id);
  });
}
