import {
  formatCents,
  formatDate,
  formatDateRange,
  type DateRange,
  type GeneralLedgerAccount,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { Block, TableColumn, TableRow } from '../../../pdf';
import { describeLine, getGeneralLedger, selectFilteredLines, type ReportScope } from '../financial-reports';

const COLUMNS: TableColumn[] = [
  { label: 'Date', width: 46 },
  { label: 'Description' },
  { label: 'Money in', width: 76, align: 'right' },
  { label: 'Money out', width: 76, align: 'right' },
  { label: 'Balance', width: 82, align: 'right' },
];

function formatSide(cents: number): string {
  return cents > 0 ? formatCents(cents) : '';
}

async function listRegisterRows(scope: ReportScope, bankAccount: GeneralLedgerAccount): Promise<TableRow[]> {
  const lines = await selectFilteredLines(scope, bankAccount.lineFilter)
    .selectAll()
    .orderBy('postedOn')
    .orderBy('sequenceNumber')
    .execute();
  let balanceCents = bankAccount.openingCents;
  const lineRows = lines.map((line) => {
    balanceCents += line.amountCents;
    return [
      formatDate(line.postedOn, 'short'),
      describeLine({ ...line, isReversal: line.reversedLineId !== null }),
      formatSide(line.amountCents),
      formatSide(-line.amountCents),
      formatCents(balanceCents),
    ];
  });
  const inCents = sumBy(lines, ({ amountCents }) => Math.max(amountCents, 0));
  const outCents = sumBy(lines, ({ amountCents }) => Math.max(-amountCents, 0));
  return [
    { style: 'heading', cells: [bankAccount.name] },
    ['', 'Brought forward', '', '', formatCents(bankAccount.openingCents)],
    ...lineRows,
    {
      style: 'total',
      cells: ['', 'Total', formatSide(inCents), formatSide(outCents), formatCents(balanceCents)],
    },
  ];
}

export async function buildRegisterBlocks(scope: ReportScope, range: DateRange): Promise<Block[]> {
  const { glAccounts } = await getGeneralLedger(scope, range);
  const rows: TableRow[] = [];
  for (const bankAccount of glAccounts.filter(({ lineFilter }) => lineFilter.bankAccountId !== undefined)) {
    rows.push(...(await listRegisterRows(scope, bankAccount)));
  }
  return [
    { type: 'title', text: 'Bank register', subtitle: formatDateRange(range) },
    { type: 'table', columns: COLUMNS, rows, isCompact: true },
  ];
}
