import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import {
  addCalendarDays,
  getLatestDate,
  isCalendarDate,
  type BankLine,
  type CalendarDate,
} from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import { Parser } from 'htmlparser2';
import { cleanText, createFileError, quoteText } from '../../../../spreadsheets/sheet';
import {
  buildTransaction,
  getLastFourDigits,
  joinDescription,
  parseBankCents,
  selectAccountNumber,
  type Statement,
} from './statement';

// QFX and QBO files are OFX with one more tag. Version 1 is SGML, which does not close the tag of a value.

const HEADER_BYTE_COUNT = 1024;

/** A file for a month can end on its last business day. */
const MAX_NON_BUSINESS_DAY_COUNT = 3;

const MONEY_OUT_TYPES = ['DEBIT', 'CHECK', 'DIRECTDEBIT'];

/** The text of each tag, by the tag's name in upper case. */
type TagValues = Map<string, string>;

interface OfxStatement {
  isCreditCard: boolean;
  values: TagValues;
  ledgerBalance: TagValues;
  transactions: TagValues[];
  pendingCount: number;
}

function readHeader(bytes: Uint8Array): string {
  return legacyHookDecode(bytes.subarray(0, HEADER_BYTE_COUNT), 'utf-8');
}

export function isOfxFile(bytes: Uint8Array): boolean {
  return /OFXHEADER|<OFX[\s>]/i.test(readHeader(bytes));
}

function decodeOfx(bytes: Uint8Array): string {
  const header = readHeader(bytes);
  const isWindows1252 =
    /(CHARSET|ENCODING)\W+(\D*1252|\D*8859)/i.test(header) && !/ENCODING\W+(UTF|UNICODE)/i.test(header);
  return legacyHookDecode(bytes, isWindows1252 ? 'windows-1252' : 'utf-8');
}

function createStatement(isCreditCard: boolean): OfxStatement {
  return { isCreditCard, values: new Map(), ledgerBalance: new Map(), transactions: [], pendingCount: 0 };
}

function listStatements(text: string): OfxStatement[] {
  const statements: OfxStatement[] = [];
  let statement = createStatement(false);
  let { values } = statement;
  let tagName = '';
  const handlers = {
    onopentagname(name: string): void {
      tagName = name.toUpperCase();
      switch (tagName) {
        case 'STMTRS':
        case 'CCSTMTRS':
          statement = createStatement(tagName === 'CCSTMTRS');
          statements.push(statement);
          values = statement.values;
          break;
        case 'STMTTRN':
          values = new Map();
          statement.transactions.push(values);
          break;
        case 'STMTTRNP':
          values = new Map();
          statement.pendingCount += 1;
          break;
        case 'LEDGERBAL':
          values = statement.ledgerBalance;
          break;
        case 'AVAILBAL':
        case 'BALLIST':
          values = new Map();
      }
    },
    ontext(fragment: string): void {
      values.set(tagName, (values.get(tagName) ?? '') + fragment);
    },
    onclosetag(): void {
      tagName = '';
    },
  };
  new Parser(handlers, { xmlMode: true }).end(text);
  return statements;
}

function getText(values: TagValues, tagName: string): string {
  return cleanText(values.get(tagName) ?? '');
}

/** The bank's own date is the first eight digits, whatever time and zone follow. */
function findDate(values: TagValues, tagName: string): CalendarDate | undefined {
  const date = getText(values, tagName).replace(/^(\d{4})-?(\d\d)-?(\d\d).*/s, '$1-$2-$3');
  return isCalendarDate(date) ? date : undefined;
}

function findCents(values: TagValues, tagName: string): number | null {
  return parseBankCents(getText(values, tagName).replace(/(?<=\.\d\d)0+$/, ''));
}

function readTransaction(values: TagValues, index: number): BankLine {
  const postedOn = findDate(values, 'DTPOSTED');
  const amountCents = findCents(values, 'TRNAMT');
  if (postedOn === undefined || amountCents === null) {
    const [label, tagName] = postedOn === undefined ? ['date', 'DTPOSTED'] : ['amount', 'TRNAMT'];
    const value = quoteText(getText(values, tagName));
    throw createFileError(
      `This file is damaged: the ${label} of transaction ${index + 1} is ${value}. Download it again.`,
    );
  }
  const description = joinDescription([getText(values, 'NAME'), getText(values, 'MEMO')]);
  return buildTransaction({ postedOn, amountCents, description }, getText(values, 'CHECKNUM'));
}

function assertAmountsSigned({ transactions: tagValues }: OfxStatement, transactions: BankLine[]): void {
  const hasMoneyOutType = tagValues.some((values) =>
    MONEY_OUT_TYPES.includes(getText(values, 'TRNTYPE').toUpperCase()),
  );
  if (hasMoneyOutType && transactions.every(({ amountCents }) => amountCents > 0)) {
    throw createFileError(
      "We can't tell money in from money out: this file's withdrawals have no minus sign. Download it as CSV instead.",
    );
  }
}

/** Many banks give the balance on the day of the download, which is of no use when the lines end earlier. */
function findClosing(
  { values, ledgerBalance }: OfxStatement,
  transactions: BankLine[],
): Statement['closing'] {
  const balanceCents = findCents(ledgerBalance, 'BALAMT');
  const balanceDate = findDate(ledgerBalance, 'DTASOF');
  if (balanceCents === null || balanceDate === undefined) {
    return null;
  }
  const lastLineDate = transactions.at(-1)?.postedOn ?? '';
  const listEndDate = getLatestDate(findDate(values, 'DTEND') ?? balanceDate, lastLineDate);
  if (balanceDate > listEndDate || balanceDate < lastLineDate) {
    return null;
  }
  const startDate = findDate(values, 'DTSTART') ?? transactions[0]?.postedOn ?? balanceDate;
  return { balanceCents, startDate, endDate: addCalendarDays(listEndDate, MAX_NON_BUSINESS_DAY_COUNT) };
}

function selectStatement(statements: OfxStatement[], expectedDigits: string | null): OfxStatement {
  const getAccountNumber = ({ values }: OfxStatement): string => getText(values, 'ACCTID');
  const accountNumber = selectAccountNumber(statements.map(getAccountNumber), expectedDigits);
  const statement = statements.find((candidate) => getAccountNumber(candidate) === accountNumber);
  if (statement === undefined) {
    throw createFileError(
      'This file has no checking or savings account in it. Download it again from the bank.',
    );
  }
  if (statement.isCreditCard) {
    throw createFileError(
      "This file is for a credit card. Add the card's bill as one expense, and split it.",
    );
  }
  const currency = getText(statement.values, 'CURDEF').toUpperCase() || 'USD';
  if (currency !== 'USD') {
    throw createFileError(`This file's amounts are in ${quoteText(currency)}, not in US dollars.`);
  }
  return statement;
}

export function readOfxStatement(bytes: Uint8Array, expectedDigits: string | null): Statement {
  const text = decodeOfx(bytes);
  if (!/<\/OFX>/i.test(text)) {
    throw createFileError('This file is cut short: its end is missing. Download it again.');
  }
  const statement = selectStatement(listStatements(text), expectedDigits);
  const lines = statement.transactions.map(readTransaction);
  assertAmountsSigned(statement, lines);
  const transactions = sortBy(
    lines.filter(({ amountCents }) => amountCents !== 0),
    ['postedOn'],
  );
  return {
    lastFourDigits: getLastFourDigits(getText(statement.values, 'ACCTID')),
    transactions,
    pendingCount: statement.pendingCount,
    closing: findClosing(statement, transactions),
  };
}
