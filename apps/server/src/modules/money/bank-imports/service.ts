import { randomUUID } from 'node:crypto';
import { endpoints, formatCount, type BankImport, type BankLine, type EndpointRequest } from '@hoa/contract';
import { partition } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { toJsonb } from '../../../db/expressions';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { DB } from '../../../db/schema';
import { ConflictError, NotFoundError } from '../../../errors';
import { selectAuthorName } from '../../people/auth';
import { recordAuditEvent } from '../../platform/audit-log';
import { getBankAccountKey } from '../bank-accounts';
import {
  deleteImportedTransactions,
  insertBankTransactions,
  listAccountNumbers,
  lockImportedTransactions,
  matchAutomatically,
} from '../bank-transactions';
import { lockJournal } from '../journal';
import type { BankAccountScope } from '../reconciliations';
import type { ParsedBankFile } from './parsing/parse-bank-file';
import { previewBankImport } from './preview';

type ImportInput = EndpointRequest<typeof endpoints.importBankFile> & { bankAccountId: string };

function selectImports(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'bankImports', BankImport> {
  const createdRecordCount = sql<number>`(
    select count(created_record_id) from bank_transactions join bank_matches on bank_matches.id = bank_match_id
    where bank_import_id = bank_imports.id
  )`;
  return database
    .selectFrom('bankImports')
    .select([
      'id',
      'addedCount',
      'duplicateCount',
      'pendingCount',
      'beforeStartCount',
      'matchedCount',
      'createdAt',
    ])
    .select([createdRecordCount.as('createdRecordCount'), selectAuthorName('createdBy').as('authorName')])
    .where('communityId', '=', communityId);
}

export function findLatestImport(
  database: Database,
  { communityId, bankAccountId }: BankAccountScope,
): Promise<BankImport | undefined> {
  return selectImports(database, communityId)
    .where('bankAccountId', '=', bankAccountId)
    .orderBy('sequenceNumber', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** A transfer's description can have the whole number of one of the association's accounts, which is never stored. */
function maskAccountNumbers(line: BankLine, accountDigits: (string | null)[]): BankLine {
  const description = line.description.replace(/\b\d{4,}(\d{4})\b/g, (number, digits: string) =>
    accountDigits.includes(digits) ? `XXXX${digits}` : number,
  );
  return { ...line, description };
}

async function insertImport(
  transaction: Transaction,
  member: Member,
  file: ParsedBankFile,
  input: ImportInput & { id: string },
): Promise<void> {
  const { communityId, userId: createdBy, now: createdAt } = member;
  const { id, bankAccountId } = input;
  const journal = await lockJournal(transaction, member);
  const { name } = await getBankAccountKey(transaction, communityId, bankAccountId);
  const preview = await previewBankImport(transaction, { communityId, bankAccountId }, file);
  if (preview.accountWarning !== null && !input.isAccountConfirmed) {
    throw new ConflictError('other_bank_account', `${preview.accountWarning} Nothing was imported.`);
  }
  const forcedIndexes = new Set(input.forcedIndexes);
  const [lines, skippedLines] = partition(
    preview.transactions,
    ({ skipReason }, index) =>
      skipReason === null || (skipReason === 'duplicate' && forcedIndexes.has(index)),
  );
  const duplicateCount = skippedLines.filter(({ skipReason }) => skipReason === 'duplicate').length;
  await transaction
    .insertInto('bankImports')
    .values({
      id,
      communityId,
      bankAccountId,
      lastFourDigits: file.lastFourDigits,
      monthEndBalances: toJsonb(file.monthEndBalances),
      columnLayout: toJsonb(file.chosenLayout),
      addedCount: lines.length,
      duplicateCount,
      pendingCount: file.pendingCount,
      beforeStartCount: skippedLines.length - duplicateCount,
      createdBy,
      createdAt,
    })
    .execute();

  const accountDigits = (await listAccountNumbers(transaction, communityId)).map(
    (number) => number.lastFourDigits,
  );
  const maskedLines = await mapInSlices(lines, (line) => maskAccountNumbers(line, accountDigits));
  await insertBankTransactions(journal, { bankAccountId, bankImportId: id }, maskedLines);
  const matchedCount = await matchAutomatically(journal, bankAccountId);
  await transaction.updateTable('bankImports').set({ matchedCount }).where('id', '=', id).execute();
  const summary = `Imported ${formatCount(lines.length, 'line')} from the bank's file into ${name}`;
  await recordAuditEvent(transaction, member, 'money', summary, { type: 'bank_account', id: bankAccountId });
}

export function importBankFile(
  database: Database,
  member: Member,
  file: ParsedBankFile,
  input: ImportInput,
): Promise<BankImport> {
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'bankImports', input.id))) {
      await insertImport(transaction, member, file, { ...input, id });
    }
    return selectImports(transaction, member.communityId).where('id', '=', id).executeTakeFirstOrThrow();
  });
}

/** Only the latest import can be undone, because a later one may have skipped the lines of an earlier one. */
export function undoBankImport(
  { database, jobQueue }: Context,
  member: Member,
  { bankAccountId, bankImportId: id }: { bankAccountId: string; bankImportId: string },
): Promise<void> {
  const { communityId } = member;
  return database.transaction().execute(async (transaction) => {
    const journal = await lockImportedTransactions(transaction, member, id);
    const { name } = await getBankAccountKey(transaction, communityId, bankAccountId);
    const { addedCount } = await selectImports(transaction, communityId)
      .where((builder) => builder.and({ id, bankAccountId }))
      .executeTakeFirstOrThrow(() => new NotFoundError());
    if ((await findLatestImport(transaction, { communityId, bankAccountId }))?.id !== id) {
      throw new ConflictError(
        'import_not_latest',
        `Another file was imported into ${name} since. Undo that one first.`,
      );
    }
    await deleteImportedTransactions(journal, jobQueue, member, id);
    await transaction.deleteFrom('bankImports').where('id', '=', id).execute();
    await recordAuditEvent(
      transaction,
      member,
      'money',
      `Undid the import of ${formatCount(addedCount, 'line')} into ${name}`,
      { type: 'bank_account', id: bankAccountId },
    );
  });
}
