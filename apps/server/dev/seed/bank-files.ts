import { addCalendarDays, endpoints, type BankLine, type BookItem, type DateRange } from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import type { AccountingHandle } from '../accounting-factories';
import { createBankCsvFile, createOfxFile } from '../bank-file-factories';

export const DEMO_BANK_FILE_NAMES = { operating: 'operating.qfx', reserve: 'reserves.csv' };

const CHECK_CLEARING_DAY_COUNT = 4;

/** The path of a file for the open month in the server's file store. */
export function getDemoBankFilePath(fileName: string): string {
  return `demo/${fileName}`;
}

export function describeBankDebit(payeeName: string): string {
  return `${payeeName.toUpperCase()} ACH`;
}

function describeBookItem({ recordType, title, checkNumber }: BookItem): string {
  switch (recordType) {
    case 'expense':
      return checkNumber === null ? describeBankDebit(title) : `CHECK ${checkNumber}`;
    case 'processor_transaction':
      return 'STRIPE TRANSFER';
    case 'bank_transfer':
      return 'ONLINE TRANSFER';
    case 'other_income':
      return 'INTEREST PAYMENT';
    default:
      return 'DEPOSIT';
  }
}

function toBankLine(item: BookItem): BankLine {
  const { occurredOn, amountCents, checkNumber } = item;
  const postedOn = addCalendarDays(occurredOn, checkNumber === null ? 0 : CHECK_CLEARING_DAY_COUNT);
  return { postedOn, amountCents, checkNumber, description: describeBookItem(item) };
}

/** Returns what the bank would export for `range`: the account's records that have cleared, and `unrecordedLines`. */
export async function createDemoBankFile(
  { community, operatingId }: AccountingHandle,
  bankAccountId: string,
  range: DateRange,
  unrecordedLines: BankLine[] = [],
): Promise<File> {
  const { items, previous } = await community.board.call(endpoints.getReconciliationProposal, {
    bankAccountId,
    statementDate: range.endDate,
  });
  const lines = sortBy([...items.map(toBankLine), ...unrecordedLines], ['postedOn']).filter(
    ({ postedOn }) => postedOn <= range.endDate,
  );
  return bankAccountId === operatingId
    ? createOfxFile(lines, { ...range, openingBalanceCents: previous.balanceCents })
    : createBankCsvFile(lines, previous.balanceCents);
}
