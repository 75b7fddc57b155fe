import { Readable } from 'node:stream';
import {
  FUND_LABELS,
  getReportFileTitle,
  type DateRange,
  type GeneralLedger,
  type GeneralLedgerAccount,
  type LineFilter,
} from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import { CSV_CONTENT_TYPE, formatCsvFile, formatCsvRecords, toDollars, type CsvValue } from '../../../csv';
import type { Database } from '../../../db/connection';
import type { FileResponse } from '../../../http/file-transfer';
import { formatLineTitle, type JournalLine } from '../journal';
import { getFigureSign } from './figures';
import { getGeneralLedger } from './general-ledger';
import { selectFilteredLines } from './report-lines';
import { getReportScope, type ReportScope } from './scope';

const PAGE_LINE_COUNT = 500;

const HEADERS = ['Account', 'Fund', 'Date', 'Description', 'Details', 'Check', 'Debit', 'Credit', 'Balance'];

type LedgerLine = Pick<
  JournalLine,
  'postedOn' | 'sequenceNumber' | 'title' | 'detail' | 'unitLabel' | 'checkNumber' | 'amountCents'
>;

function listLinesAfter(
  scope: ReportScope,
  filter: LineFilter,
  lastLine?: LedgerLine,
): Promise<LedgerLine[]> {
  const { postedOn = '-infinity', sequenceNumber = 0 } = lastLine ?? {};
  return selectFilteredLines(scope, { ...filter, startDate: lastLine?.postedOn ?? filter.startDate })
    .select(['postedOn', 'sequenceNumber', 'title', 'detail', 'unitLabel', 'checkNumber', 'amountCents'])
    .where(sql<SqlBool>`(posted_on, sequence_number) > (${postedOn}, ${sequenceNumber})`)
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .limit(PAGE_LINE_COUNT)
    .execute();
}

async function* generateAccountText(
  scope: ReportScope,
  glAccount: GeneralLedgerAccount,
): AsyncGenerator<string> {
  const { lineFilter } = glAccount;
  const sign = getFigureSign([glAccount.type]);
  const accountCells = [glAccount.name, FUND_LABELS[glAccount.fund]];
  let balanceCents = glAccount.openingCents;

  function buildRecord(line: LedgerLine): CsvValue[] {
    const { postedOn, detail, checkNumber, amountCents } = line;
    balanceCents += sign * amountCents;
    const sides = [amountCents, -amountCents].map((cents) => (cents > 0 ? toDollars(cents) : null));
    return [
      ...accountCells,
      postedOn,
      formatLineTitle(line),
      detail,
      checkNumber,
      ...sides,
      toDollars(balanceCents),
    ];
  }

  if (balanceCents !== 0) {
    yield formatCsvRecords([
      [...accountCells, null, 'Brought forward', null, null, null, null, toDollars(balanceCents)],
    ]);
  }
  let lines = await listLinesAfter(scope, lineFilter);
  while (lines.length > 0) {
    yield formatCsvRecords(lines.map(buildRecord));
    lines = await listLinesAfter(scope, lineFilter, lines.at(-1));
  }
}

async function* generateText(scope: ReportScope, { glAccounts }: GeneralLedger): AsyncGenerator<string> {
  yield formatCsvFile(HEADERS);
  for (const glAccount of glAccounts) {
    yield* generateAccountText(scope, glAccount);
  }
}

/** Reads each page as the download reaches it, so that a slow download holds no connection. */
export async function createGeneralLedgerCsv(
  database: Database,
  actor: Actor,
  range: DateRange,
): Promise<FileResponse> {
  const scope = await getReportScope(database, actor.communityId);
  const text = generateText(scope, await getGeneralLedger(scope, range));
  return {
    fileName: `${getReportFileTitle('General ledger', range)}.csv`,
    contentType: CSV_CONTENT_TYPE,
    content: Readable.from(text, { objectMode: false }),
  };
}
