import {
  formatCents,
  formatDate,
  joinDetails,
  type BalanceSheet,
  type BookItem,
  type CalendarDate,
  type Reconciliation,
} from '@hoa/contract';
import { partition, sumBy } from 'es-toolkit';
import type { Block, TableColumn, TableRow } from '../../../pdf';
import { describeLine } from '../financial-reports';

const AMOUNT_COLUMN: TableColumn = { label: 'Amount', width: 100, align: 'right' };

function buildAmountRow(label: string, amountCents: number): string[] {
  return [label, formatCents(amountCents)];
}

function buildTotalRow(label: string, amountCents: number): TableRow {
  return { style: 'total', cells: buildAmountRow(label, amountCents) };
}

function buildClearedRow(direction: 'in' | 'out', items: BookItem[]): string[] {
  const totalCents = sumBy(items, ({ amountCents }) => amountCents);
  return buildAmountRow(`Money ${direction} that cleared (${items.length})`, totalCents);
}

function buildOutstandingRow(item: BookItem, statementDate: CalendarDate): string[] {
  const description = joinDetails([
    item.occurredOn > statementDate ? 'Recorded for a later day' : 'Outstanding',
    formatDate(item.occurredOn, 'short'),
    describeLine({ ...item, unitLabel: null, isReversal: false }),
  ]);
  return buildAmountRow(description, item.amountCents);
}

/** `monthEnd` is the account's figure on the balance sheet, to which a later statement is worked back. */
function buildAccountBlocks(
  reconciliation: Reconciliation,
  monthEnd: { date: CalendarDate; balanceCents: number },
): Block[] {
  const { statementDate, bookBalanceCents, isConfirmedUnchanged, authorName } = reconciliation;
  const day = formatDate(statementDate, 'short');
  const lastDay = formatDate(monthEnd.date, 'short');
  const [deposits, withdrawals] = partition(
    reconciliation.clearedItems,
    ({ amountCents }) => amountCents > 0,
  );
  const monthEndRows = [
    buildAmountRow(`Less what the books have after ${lastDay}`, monthEnd.balanceCents - bookBalanceCents),
    buildTotalRow(`Balance in the books, ${lastDay}`, monthEnd.balanceCents),
  ];
  const rows = [
    buildAmountRow('Previous statement', reconciliation.previousBalanceCents),
    buildClearedRow('in', deposits),
    buildClearedRow('out', withdrawals),
    buildTotalRow(`Balance at the bank, ${day}`, reconciliation.statementBalanceCents),
    ...reconciliation.outstandingItems.map((item) => buildOutstandingRow(item, statementDate)),
    buildTotalRow(`Balance in the books, ${day}`, bookBalanceCents),
    ...(statementDate > monthEnd.date ? monthEndRows : []),
  ];
  const source = isConfirmedUnchanged
    ? `${authorName} confirmed the balance as unchanged, without a statement`
    : `Reconciled by ${authorName}, with no difference`;
  return [
    {
      type: 'heading',
      text: joinDetails([reconciliation.bankAccountName, formatDate(statementDate, 'long')]),
    },
    { type: 'table', columns: [{ label: source }, AMOUNT_COLUMN], rows },
  ];
}

export function buildReconciliationBlocks(
  reconciliations: Reconciliation[],
  { date, sections }: BalanceSheet,
): Block[] {
  const rows = sections.flatMap((section) => section.rows);
  return [
    { type: 'title', text: 'Bank reconciliations', subtitle: `Through ${formatDate(date, 'long')}` },
    ...reconciliations.flatMap((reconciliation) => {
      const row = rows.find(({ lineFilter }) => lineFilter?.bankAccountId === reconciliation.bankAccountId);
      return buildAccountBlocks(reconciliation, { date, balanceCents: row?.totalCents ?? 0 });
    }),
  ];
}
