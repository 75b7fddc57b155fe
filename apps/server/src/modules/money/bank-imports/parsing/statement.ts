import { LIMITS, type BankLine, type CalendarDate } from '@hoa/contract';
import { uniq } from 'es-toolkit';
import { parseAmountCents } from '../../../../spreadsheets/cell-values';
import { createFileError } from '../../../../spreadsheets/sheet';

/** One bank account's part of a file, in any format. */
export interface Statement {
  lastFourDigits: string | null;
  /** The posted lines, oldest first. */
  transactions: BankLine[];
  pendingCount: number;
  /** The balance after the last line, and the dates between which the file has every line. Null without a balance. */
  closing: { balanceCents: number; startDate: CalendarDate; endDate: CalendarDate } | null;
}

/** Anchored, because "Transfer to CHK 4821" and "Returned check 2231" name no check of this account. */
const CHECK_DESCRIPTION_PATTERN =
  /^(?:(?:paid|cashed|cleared|electronic|converted|inclearing|teller|share|withdrawal|by)\W+)*(?:check|cheque|chk|ck|draft)(?:\W*(?:paid|number|no))*\W*(\d{1,12})\b/i;

export function getLastFourDigits(accountNumber: string): string | null {
  // A spreadsheet program turns a long number into 1.23457E+11.
  const digits = /e\+/i.test(accountNumber) ? '' : accountNumber.replace(/\D/g, '');
  return digits.length >= 4 ? digits.slice(-4) : null;
}

/** Returns the only one of `accountNumbers`, or else the one that ends in `expectedDigits`. */
export function selectAccountNumber(
  accountNumbers: string[],
  expectedDigits: string | null,
): string | undefined {
  if (accountNumbers.length <= 1) {
    return accountNumbers[0];
  }
  const matchingNumbers = accountNumbers.filter(
    (accountNumber) => getLastFourDigits(accountNumber) === expectedDigits,
  );
  if (expectedDigits === null || matchingNumbers.length !== 1) {
    throw createFileError(
      `This file has ${accountNumbers.length} accounts in it. Download one account at a time.`,
    );
  }
  return matchingNumbers[0];
}

/** Banks cut a name short and repeat it whole in the memo, so a text that another one contains is left out. */
export function joinDescription(texts: string[]): string {
  const parts = uniq(texts.map((text) => text.slice(0, LIMITS.descriptionLength).replace(/\s+/g, ' ')));
  const distinctParts = parts.filter(
    (part) => !parts.some((other) => other !== part && other.includes(part)),
  );
  return Array.from(distinctParts.join(' ')).slice(0, LIMITS.titleLength).join('').trim();
}

/** Money in has no check number: banks put the deposit slip's number there. */
export function buildTransaction(line: Omit<BankLine, 'checkNumber'>, checkNumberText: string): BankLine {
  const numbers = [
    /^#? ?(\d{1,12})$/.exec(checkNumberText.replace(/[,. ](?=\d{3}\b)/g, '')),
    CHECK_DESCRIPTION_PATTERN.exec(line.description),
  ].map((match) => match?.[1]?.replace(/^0+/, ''));
  return { ...line, checkNumber: line.amountCents < 0 ? (numbers.find(Boolean) ?? null) : null };
}

/** Returns null unless `text` is an amount within the limit. Unlike on an owner's ledger, CR is positive. */
export function parseBankCents(text: string): number | null {
  const cents = parseAmountCents(text.replace(/cr(edit)?\.?/i, '').replace(/(dr|db|debit)\.?/i, '-'));
  return cents !== null && Math.abs(cents) <= LIMITS.bankAmountCents ? cents : null;
}
