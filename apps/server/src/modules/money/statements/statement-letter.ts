import {
  describeCheckPayment,
  formatBalance,
  formatCents,
  formatDate,
  formatDateRange,
  formatNames,
  formatPaymentMethod,
  formatRecentDate,
  formatUnitName,
  joinDetails,
  type CalendarDate,
  type Community,
  type Statement,
  type StatementLine,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import { mapInSlices } from '../../../concurrency/slices';
import type { Block, Detail, Letter, QrCodeBlock, TableColumn } from '../../../pdf';
import type { PrintableStatement } from './statements';

const COLUMNS: TableColumn[] = [
  { label: 'Date', width: 76 },
  { label: 'Description' },
  { label: 'Charges', width: 78, align: 'right' },
  { label: 'Payments', width: 78, align: 'right' },
  { label: 'Balance', width: 88, align: 'right' },
];

function describeLine(line: StatementLine): string {
  const details = [
    line.paymentMethod && formatPaymentMethod(line.paymentMethod, line.paymentDetail),
    line.memo !== line.title && line.memo,
    line.dueDate !== null &&
      line.dueDate !== line.postedOn &&
      `due ${formatRecentDate(line.dueDate, line.postedOn)}`,
  ];
  return joinDetails([line.title, ...details]);
}

function buildBalanceDetail(prefix: 'Starting' | 'Ending', balanceCents: number): Detail {
  return {
    label: `${prefix} ${balanceCents < 0 ? 'credit' : 'balance'}`,
    value: formatCents(Math.abs(balanceCents)),
  };
}

function buildSummary(statement: Statement): Block[] {
  const { paidCents, refundedCents, returnedCents } = statement;
  const deductions = compact([
    refundedCents !== 0 && `${formatCents(refundedCents)} in refunds`,
    returnedCents !== 0 && `${formatCents(returnedCents)} in returned payments`,
  ]);
  const totals: Block = {
    type: 'highlight',
    details: [
      buildBalanceDetail('Starting', statement.openingBalanceCents),
      { label: 'Charges', value: formatCents(statement.chargedCents) },
      {
        label: deductions.length > 0 ? 'Net payments' : 'Payments and credits',
        value: formatCents(paidCents),
      },
      buildBalanceDetail('Ending', statement.closingBalanceCents),
    ],
  };
  if (deductions.length === 0) {
    return [totals];
  }
  const received = formatCents(paidCents + refundedCents + returnedCents);
  const text = `Net payments are ${received} in payments and credits, less ${formatNames(deductions)}.`;
  return [totals, { type: 'paragraph', text }];
}

async function buildActivityTable(statement: Statement): Promise<Block> {
  const openingRow = [
    formatDate(statement.startDate, 'medium'),
    'Starting balance',
    '',
    '',
    formatBalance(statement.openingBalanceCents),
  ];
  const lineRows = await mapInSlices(statement.lines, (line) => [
    formatDate(line.postedOn, 'medium'),
    describeLine(line),
    line.kind === 'charge' ? formatCents(line.amountCents) : '',
    line.kind === 'charge' ? '' : formatCents(-line.balanceChangeCents),
    formatBalance(line.runningBalanceCents),
  ]);
  const totalRow = [
    '',
    'Total',
    formatCents(statement.chargedCents),
    formatCents(statement.paidCents),
    formatBalance(statement.closingBalanceCents),
  ];
  return { type: 'table', columns: COLUMNS, rows: [openingRow, ...lineRows], totalRow };
}

export function describeBalance({
  closingBalanceCents,
  upcomingCents,
  closedOn,
}: PrintableStatement): string {
  if (closingBalanceCents === 0) {
    return "You're all paid up. Thank you.";
  }
  if (closingBalanceCents < 0) {
    const creditUse =
      closedOn === null ? 'It will go toward your next charges.' : 'Contact the board about a refund.';
    return `You have a credit, so there is nothing to pay. ${creditUse}`;
  }
  // Credit that waits for a charge to fall due makes the balance smaller than that charge.
  if (upcomingCents >= closingBalanceCents) {
    return 'None of this balance is due yet.';
  }
  const dueText = `${formatCents(closingBalanceCents - upcomingCents)} is due now`;
  const upcomingText = upcomingCents > 0 ? `, and ${formatCents(upcomingCents)} is due later` : '';
  return `${dueText}${upcomingText}. If you've already paid, thank you.`;
}

function buildPaymentInstructions(
  statement: PrintableStatement,
  community: Community,
  payLink?: QrCodeBlock,
): Block[] {
  const summary: Block = { type: 'paragraph', style: 'strong', text: describeBalance(statement) };
  if (statement.closingBalanceCents <= 0) {
    return [summary];
  }
  const checkSection = {
    heading: 'To pay by check',
    text: describeCheckPayment(community, statement.unitLabel),
  };
  return payLink === undefined
    ? [
        summary,
        { type: 'heading', text: checkSection.heading },
        { type: 'paragraph', text: checkSection.text },
      ]
    : [summary, { ...payLink, sections: [...payLink.sections, checkSection] }];
}

/** Only a statement that reaches `today` asks for payment, since an earlier balance may have been paid. */
export async function buildStatementLetter(
  statement: PrintableStatement,
  community: Community,
  today: CalendarDate,
  payLink?: QrCodeBlock,
): Promise<Letter> {
  const { closedOn } = statement;
  const unitName = formatUnitName(statement.unitLabel);
  const isCurrent = statement.endDate >= today;
  const title = isCurrent && closedOn !== null ? 'Final statement' : 'Statement';
  const saleDetails = closedOn === null ? [] : [{ label: 'Sold', value: formatDate(closedOn, 'long') }];
  return {
    sender: { name: community.name, address: community.mailingAddress },
    footer: `${title} · ${unitName}`,
    recipient: {
      addressLines: [
        formatNames(statement.ownerNames) || 'Owner',
        statement.mailingAddress ?? (closedOn === null ? unitName : ''),
      ],
      details: [
        { label: 'Date', value: formatDate(today, 'long') },
        { label: 'Unit', value: statement.unitLabel },
        ...saleDetails,
      ],
    },
    blocks: [
      { type: 'title', text: title, subtitle: formatDateRange(statement) },
      ...buildSummary(statement),
      ...(isCurrent ? buildPaymentInstructions(statement, community, payLink) : []),
      { type: 'heading', text: 'Activity' },
      await buildActivityTable(statement),
    ],
  };
}
