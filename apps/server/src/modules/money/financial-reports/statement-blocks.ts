import {
  formatCents,
  formatDate,
  formatDateRange,
  type BalanceSheet,
  type FinancialStatement,
  type FundAmounts,
  type IncomeStatement,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Block, TableColumn, TableRow } from '../../../pdf';
import { sumFundAmounts } from './figures';

const BASIS_NOTE =
  "Modified accrual basis: owners' charges are income when they are due, and expenses count when they are paid. Not audited.";

export const FUND_COLUMNS: TableColumn[] = [
  { label: '' },
  ...['Operating', 'Reserve', 'Total'].map((label) => ({ label, width: 92, align: 'right' as const })),
];

export function formatTableAmount(cents: number): string {
  return cents === 0 ? '–' : formatCents(cents);
}

export function listFundCells(label: string, amounts: FundAmounts): string[] {
  const { operatingCents, reserveCents, totalCents } = amounts;
  return [label, ...[operatingCents, reserveCents, totalCents].map(formatTableAmount)];
}

function buildStatementBlocks(
  title: string,
  subtitle: string,
  { sections, note }: FinancialStatement,
  totalRow?: string[],
): Block[] {
  const rows = sections.flatMap((section): TableRow[] => [
    { style: 'heading', cells: [section.title] },
    ...section.rows.map((row) => listFundCells(row.label, row)),
    { style: 'total', cells: listFundCells(section.total.label, section.total) },
  ]);
  return [
    { type: 'title', text: title, subtitle },
    { type: 'table', columns: FUND_COLUMNS, rows, totalRow },
    { type: 'paragraph', style: 'caption', text: compact([note, BASIS_NOTE]).join(' ') },
  ];
}

export function buildBalanceSheetBlocks(balanceSheet: BalanceSheet): Block[] {
  const [, ...claimSections] = balanceSheet.sections;
  const claims = sumFundAmounts(claimSections.map(({ total }) => total));
  const totalRow = listFundCells('Total liabilities and fund balance', claims);
  return buildStatementBlocks('Balance sheet', formatDate(balanceSheet.date, 'long'), balanceSheet, totalRow);
}

export function buildIncomeStatementBlocks(statement: IncomeStatement, title = 'Income statement'): Block[] {
  return buildStatementBlocks(title, formatDateRange(statement), statement);
}
