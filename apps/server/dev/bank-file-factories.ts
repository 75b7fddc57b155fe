import {
  endpoints,
  getClearedBalanceCents,
  type BankImport,
  type BankLine,
  type BankTransaction,
  type CalendarDate,
  type Reconciliation,
} from '@hoa/contract';
import { escape, sumBy } from 'es-toolkit';
import Papa from 'papaparse';
import type { AccountingHandle } from './accounting-factories';

interface StatementFields {
  accountNumber: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
  openingBalanceCents: number;
}

const DEFAULT_STATEMENT: StatementFields = {
  accountNumber: '0000004821',
  startDate: '2027-03-01',
  endDate: '2027-03-31',
  openingBalanceCents: 1000000,
};

/** By default, $180 out on March 10, 2027, which is the default expense. */
function buildBankLine(fields: Partial<BankLine> = {}): BankLine {
  return {
    postedOn: '2027-03-10',
    amountCents: -18000,
    description: 'WITHDRAWAL',
    checkNumber: null,
    ...fields,
  };
}

function formatDollars(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** `lines` are oldest first. With `openingBalanceCents`, the file has a running balance. */
export function createBankCsvFile(lines: Partial<BankLine>[], openingBalanceCents?: number): File {
  let changeCents = 0;
  const rows = lines.map(buildBankLine).map(({ postedOn, amountCents, description, checkNumber }) => {
    changeCents += amountCents;
    return {
      Date: postedOn,
      Description: description,
      Check: checkNumber,
      Debit: amountCents < 0 ? formatDollars(-amountCents) : '',
      Credit: amountCents > 0 ? formatDollars(amountCents) : '',
      Balance: openingBalanceCents === undefined ? '' : formatDollars(openingBalanceCents + changeCents),
    };
  });
  return new File([Papa.unparse(rows), '\r\n'], 'activity.csv');
}

/** Writes version 1 of OFX, as a QFX or QBO download has it. */
export function createOfxFile(lines: Partial<BankLine>[], fields: Partial<StatementFields> = {}): File {
  const { accountNumber, startDate, endDate, openingBalanceCents } = { ...DEFAULT_STATEMENT, ...fields };
  const formatOfxDate = (date: CalendarDate): string => date.replaceAll('-', '');
  const bankLines = lines.map(buildBankLine);
  const endingCents = openingBalanceCents + sumBy(bankLines, (line) => line.amountCents);
  const transactionTags = bankLines.flatMap(({ postedOn, amountCents, description, checkNumber }, index) => [
    `<STMTTRN><TRNTYPE>${amountCents < 0 ? 'DEBIT' : 'CREDIT'}`,
    `<DTPOSTED>${formatOfxDate(postedOn)}120000`,
    `<TRNAMT>${formatDollars(amountCents)}`,
    `<FITID>${index + 1}${checkNumber === null ? '' : `<CHECKNUM>${checkNumber}`}`,
    `<NAME>${escape(description)}`,
    '</STMTTRN>',
  ]);
  const text = [
    ...['OFXHEADER:100', 'DATA:OFXSGML', 'VERSION:102', 'ENCODING:UTF-8', 'CHARSET:NONE', ''],
    '<OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>USD',
    `<BANKACCTFROM><BANKID>000000000<ACCTID>${accountNumber}<ACCTTYPE>CHECKING</BANKACCTFROM>`,
    `<BANKTRANLIST><DTSTART>${formatOfxDate(startDate)}<DTEND>${formatOfxDate(endDate)}`,
    ...transactionTags,
    '</BANKTRANLIST>',
    `<LEDGERBAL><BALAMT>${formatDollars(endingCents)}<DTASOF>${formatOfxDate(endDate)}</LEDGERBAL>`,
    '</STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>',
  ].join('\r\n');
  return new File([text], 'activity.qfx');
}

export function importBankLines(
  { community, operatingId }: AccountingHandle,
  lines: Partial<BankLine>[],
  bankAccountId = operatingId,
): Promise<BankImport> {
  return community.board.call(endpoints.importBankFile, { bankAccountId, file: createBankCsvFile(lines) });
}

/** Returns the newest 200, oldest first. */
export async function listBankTransactions(
  { community, operatingId }: AccountingHandle,
  bankAccountId = operatingId,
): Promise<BankTransaction[]> {
  const { items } = await community.board.call(endpoints.listBankTransactions, { bankAccountId, limit: 200 });
  return items.reverse();
}

export async function acceptAllSuggestions(
  { community: { board }, operatingId }: AccountingHandle,
  bankAccountId = operatingId,
): Promise<void> {
  const { transactions } = await board.call(endpoints.getBankReview, { bankAccountId });
  const suggestions = transactions.flatMap(({ id, suggestion }) =>
    suggestion === null ? [] : { bankTransactionId: id, previewHash: suggestion.previewHash },
  );
  await board.call(endpoints.acceptBankSuggestions, { bankAccountId, suggestions });
}

/** Reconciles an account with a statement that has every record through `statementDate`. */
export async function reconcileAllRecords(
  { community: { board }, operatingId }: AccountingHandle,
  statementDate: CalendarDate,
  bankAccountId = operatingId,
): Promise<Reconciliation> {
  const statement = { bankAccountId, statementDate };
  const proposal = await board.call(endpoints.getReconciliationProposal, statement);
  const clearedLineIds = proposal.items.map(({ id }) => id);
  const statementBalanceCents = getClearedBalanceCents(proposal, clearedLineIds);
  return board.call(endpoints.createReconciliation, { ...statement, statementBalanceCents, clearedLineIds });
}
