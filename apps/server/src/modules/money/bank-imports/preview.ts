import {
  LIMITS,
  type BankColumnField,
  type BankFileColumn,
  type BankImportPreview,
  type BankLine,
  type BankPreviewLine,
} from '@hoa/contract';
import { compact, groupBy, uniq } from 'es-toolkit';
import { mapInSlices } from '../../../concurrency/slices';
import { defineTask } from '../../../concurrency/task-pool';
import type { Context, Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { readUploadBytes, type UploadedFile } from '../../../http/file-transfer';
import { getBankAccount } from '../bank-accounts';
import { getAccountingPeriod } from '../journal';
import type { BankAccountScope } from '../reconciliations';
import { findAccountWarning } from './account-warning';
import {
  describeColumns,
  parseBankFile,
  type BankFileOptions,
  type ParsedBankFile,
} from './parsing/parse-bank-file';

const PARSER_URL = new URL('parsing/parse-bank-file.ts', import.meta.url);

const runBankFileParser = defineTask<typeof parseBankFile>(PARSER_URL, 'parseBankFile');
const runColumnReader = defineTask<typeof describeColumns>(PARSER_URL, 'describeColumns');

/** From the strictest to the rule itself, so that of two equal lines the one already stored is the duplicate. */
const DUPLICATE_KEYS: (keyof BankLine)[][] = [
  ['postedOn', 'amountCents', 'checkNumber', 'description'],
  ['postedOn', 'amountCents', 'checkNumber'],
  ['postedOn', 'amountCents'],
];

async function getFileOptions(
  database: Database,
  member: Member,
  bankAccountId: string,
): Promise<BankFileOptions> {
  const { lastFourDigits } = await getBankAccount(database, member.communityId, bankAccountId);
  const imports = await database
    .selectFrom('bankImports')
    .select('columnLayout')
    .where('bankAccountId', '=', bankAccountId)
    .orderBy('sequenceNumber', 'desc')
    .execute();
  const savedLayouts = imports.map(({ columnLayout }) => columnLayout);
  return { today: member.today, expectedDigits: lastFourDigits, savedLayouts };
}

export async function readBankFile(
  context: Context,
  member: Member,
  { bankAccountId, columnFields }: { bankAccountId: string; columnFields?: BankColumnField[] },
  upload: UploadedFile,
): Promise<ParsedBankFile> {
  const options = await getFileOptions(context.database, member, bankAccountId);
  const bytes = await readUploadBytes(upload, LIMITS.bankFileBytes);
  return runBankFileParser(context, member, bytes, { ...options, columnFields });
}

export async function listBankFileColumns(
  context: Context,
  member: Member,
  bankAccountId: string,
  upload: UploadedFile,
): Promise<BankFileColumn[]> {
  const options = await getFileOptions(context.database, member, bankAccountId);
  return runColumnReader(context, member, await readUploadBytes(upload, LIMITS.bankFileBytes), options);
}

/** Banks repeat and change their ids, so a line is a duplicate while the account has as many of its date and amount. */
async function listNewLines(fileLines: BankLine[], storedLines: BankLine[]): Promise<BankLine[]> {
  let newLines = fileLines;
  let unclaimedLines = storedLines;
  for (const keys of DUPLICATE_KEYS) {
    const getKey = (line: BankLine): string => keys.map((key) => line[key]).join();
    const linesByKey = groupBy(unclaimedLines, getKey);
    newLines = compact(
      await mapInSlices(newLines, (line) => linesByKey[getKey(line)]?.pop() === undefined && line),
    );
    unclaimedLines = Object.values(linesByKey).flat();
  }
  return newLines;
}

export async function previewBankImport(
  database: Database,
  bankAccount: BankAccountScope,
  { transactions, pendingCount, hasColumns, lastFourDigits }: ParsedBankFile,
): Promise<BankImportPreview> {
  const period = await getAccountingPeriod(database, bankAccount.communityId);
  const storedLines = await database
    .selectFrom('bankTransactions')
    .select(['postedOn', 'amountCents', 'description', 'checkNumber'])
    .where('bankAccountId', '=', bankAccount.bankAccountId)
    .where(isAnyOf('postedOn', uniq(transactions.map((line) => line.postedOn))))
    .execute();
  const newLines = new Set(await listNewLines(transactions, storedLines));
  const getSkipReason = (line: BankLine): BankPreviewLine['skipReason'] => {
    if (line.postedOn < period.startDate) {
      return 'before_start';
    }
    return newLines.has(line) ? null : 'duplicate';
  };
  return {
    transactions: await mapInSlices(transactions, (line) => ({ ...line, skipReason: getSkipReason(line) })),
    pendingCount,
    hasColumns,
    accountWarning: await findAccountWarning(database, bankAccount, {
      lastFourDigits,
      newLines: [...newLines],
    }),
  };
}
