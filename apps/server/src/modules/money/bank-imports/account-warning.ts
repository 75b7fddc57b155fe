import type { BankLine } from '@hoa/contract';
import { intersectionBy, uniq } from 'es-toolkit';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { getBankAccountKey } from '../bank-accounts';
import { listAccountNumbers } from '../bank-transactions';
import type { BankAccountScope } from '../reconciliations';

/** Returns null when this account is known by `fileDigits`, or when neither it nor their account has a known number. */
async function findNumberWarning(
  database: Database,
  { communityId, bankAccountId }: BankAccountScope,
  fileDigits: string,
): Promise<string | null> {
  const accountNumbers = await listAccountNumbers(database, communityId);
  const ownDigits = accountNumbers.flatMap((number) =>
    number.bankAccountId === bankAccountId ? (number.lastFourDigits ?? []) : [],
  );
  if (ownDigits.includes(fileDigits)) {
    return null;
  }
  const subject = `This file is for the account ending in ${fileDigits}`;
  const otherId = accountNumbers.find(({ lastFourDigits }) => lastFourDigits === fileDigits)?.bankAccountId;
  const { name } = await getBankAccountKey(database, communityId, otherId ?? bankAccountId);
  if (otherId !== undefined) {
    return `${subject}, which is ${name}.`;
  }
  return ownDigits.length > 0 ? `${subject}, but ${name} ends in ${ownDigits.join(' or ')}.` : null;
}

/** Returns null unless another account has the date and amount of more than half of `newLines`. */
async function findOverlapWarning(
  database: Database,
  { communityId, bankAccountId }: BankAccountScope,
  newLines: BankLine[],
): Promise<string | null> {
  const otherLines = await database
    .selectFrom('bankAccounts')
    .innerJoin('bankTransactions', 'bankAccountId', 'bankAccounts.id')
    .select(['name', 'postedOn', 'amountCents'])
    .where('bankAccounts.communityId', '=', communityId)
    .where('bankAccounts.id', '!=', bankAccountId)
    .where(isAnyOf('postedOn', uniq(newLines.map((line) => line.postedOn))))
    .execute();
  for (const name of uniq(otherLines.map((line) => line.name))) {
    const lines = otherLines.filter((line) => line.name === name);
    const sharedLines = intersectionBy(newLines, lines, (line) => `${line.postedOn} ${line.amountCents}`);
    if (sharedLines.length > newLines.length / 2) {
      return `This file looks like one that was already imported into ${name}.`;
    }
  }
  return null;
}

/** A file that has an account number is judged by it. Most CSV files have none. */
export function findAccountWarning(
  database: Database,
  bankAccount: BankAccountScope,
  { lastFourDigits, newLines }: { lastFourDigits: string | null; newLines: BankLine[] },
): Promise<string | null> {
  return lastFourDigits === null
    ? findOverlapWarning(database, bankAccount, newLines)
    : findNumberWarning(database, bankAccount, lastFourDigits);
}
