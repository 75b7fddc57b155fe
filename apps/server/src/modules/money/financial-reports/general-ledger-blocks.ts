import {
  formatCents,
  formatCount,
  formatDate,
  formatDateRange,
  FUND_LABELS,
  getYearStart,
  joinDetails,
  type DateRange,
  type GeneralLedgerAccount,
  type LineFilter,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import { ConflictError } from '../../../errors';
import type { Block, TableColumn, TableRow } from '../../../pdf';
import { formatLineTitle, type JournalLine } from '../journal';
import { getFigureSign } from './figures';
import { getGeneralLedger } from './general-ledger';
import { selectFilteredLines } from './report-lines';
import type { ReportScope } from './scope';

function buildColumns(debitLabel: string, creditLabel: string): TableColumn[] {
  return [
    { label: 'Date', width: 46 },
    { label: 'Description' },
    { label: debitLabel, width: 72, align: 'right' },
    { label: creditLabel, width: 72, align: 'right' },
    { label: 'Balance', width: 78, align: 'right' },
  ];
}

/** The journal lines that one row of the PDF adds up. */
interface LineSummary extends Pick<
  JournalLine,
  'postedOn' | 'title' | 'detail' | 'checkNumber' | 'unitLabel'
> {
  lineCount: number;
  isReversal: boolean;
  amountCents: number;
}

/** Outside bank accounts, owners' entries and their fees are added up by day, as postings from a subledger are. */
function listLineSummaries(scope: ReportScope, filter: LineFilter): Promise<LineSummary[]> {
  return selectFilteredLines(scope, filter)
    .select(['postedOn', 'title', 'checkNumber'])
    .select([
      sql<number>`count(*)`.as('lineCount'),
      sql<number>`sum(amount_cents)::bigint`.as('amountCents'),
      sql<string>`case when count(distinct detail) = 1 then min(detail) else '' end`.as('detail'),
      sql<string | null>`case when count(*) = 1 then min(unit_label) end`.as('unitLabel'),
      sql<boolean>`reversed_line_id is not null`.as('isReversal'),
    ])
    .groupBy(['postedOn', 'title', 'checkNumber', 'isReversal'])
    .groupBy(sql`amount_cents > 0, case when unit_id is null or bank_account_id is not null then id end`)
    .orderBy(sql`posted_on, min(sequence_number)`)
    .execute();
}

/** Formats `GreenLine Lawn · Landscaping · Check 1041`. */
export function describeLine(line: Omit<LineSummary, 'lineCount' | 'postedOn' | 'amountCents'>): string {
  return joinDetails([
    line.isReversal && 'Taken back',
    formatLineTitle(line),
    line.detail,
    line.checkNumber !== null && `Check ${line.checkNumber}`,
  ]);
}

async function buildAccountRows(
  glAccount: GeneralLedgerAccount,
  lines: LineSummary[],
  hasYears: boolean,
): Promise<TableRow[]> {
  const sign = getFigureSign([glAccount.type]);
  const formatSide = (cents: number): string => (cents > 0 ? formatCents(cents) : '');
  let balanceCents = glAccount.openingCents;
  const lineRows = await mapInSlices(lines, (line) => {
    balanceCents += sign * line.amountCents;
    return [
      formatDate(line.postedOn, hasYears ? 'medium' : 'short'),
      joinDetails([
        describeLine(line),
        line.lineCount > 1 && formatCount(line.lineCount, 'entry', 'entries'),
      ]),
      formatSide(line.amountCents),
      formatSide(-line.amountCents),
      formatCents(balanceCents),
    ];
  });
  const title = joinDetails([glAccount.name, `${FUND_LABELS[glAccount.fund]} fund`]);
  const debitCents = sumBy(lines, ({ amountCents }) => Math.max(amountCents, 0));
  const creditCents = sumBy(lines, ({ amountCents }) => Math.max(-amountCents, 0));
  const isBalanceAccount = glAccount.type === 'asset' || glAccount.type === 'equity';
  return [
    { style: 'heading', cells: [title] },
    ...(isBalanceAccount ? [['', 'Brought forward', '', '', formatCents(glAccount.openingCents)]] : []),
    ...lineRows,
    {
      style: 'total',
      cells: ['', 'Total', formatSide(debitCents), formatSide(creditCents), formatCents(balanceCents)],
    },
  ];
}

/** Throws once the table has more than `maxRowCount` rows. */
export async function buildGeneralLedgerBlocks(
  scope: ReportScope,
  range: DateRange,
  maxRowCount = Infinity,
): Promise<Block[]> {
  const hasYears = getYearStart(range.startDate) !== getYearStart(range.endDate);
  const rows: TableRow[] = [];
  for (const glAccount of (await getGeneralLedger(scope, range)).glAccounts) {
    const lines = await listLineSummaries(scope, glAccount.lineFilter);
    if (rows.length + lines.length > maxRowCount) {
      throw new ConflictError(
        'report_too_long',
        'That is too long for a PDF. Choose fewer months, or share the spreadsheet.',
      );
    }
    if (lines.length > 0 || glAccount.openingCents !== 0) {
      rows.push(...(await buildAccountRows(glAccount, lines, hasYears)));
    }
  }
  return [
    { type: 'title', text: 'General ledger', subtitle: formatDateRange(range) },
    { type: 'table', columns: buildColumns('Debit', 'Credit'), rows, isCompact: true },
    {
      type: 'paragraph',
      style: 'caption',
      text: "Owners' charges, payments and processing fees are added up by day. The spreadsheet has each one.",
    },
  ];
}

/** The general ledger's bank accounts, for a `range` within one year. */
export async function buildRegisterBlocks(scope: ReportScope, range: DateRange): Promise<Block[]> {
  const { glAccounts } = await getGeneralLedger(scope, range);
  const rows: TableRow[] = [];
  for (const glAccount of glAccounts.filter(({ lineFilter }) => lineFilter.bankAccountId !== undefined)) {
    const lines = await listLineSummaries(scope, glAccount.lineFilter);
    rows.push(...(await buildAccountRows(glAccount, lines, false)));
  }
  return [
    { type: 'title', text: 'Bank register', subtitle: formatDateRange(range) },
    { type: 'table', columns: buildColumns('Money in', 'Money out'), rows, isCompact: true },
  ];
}
