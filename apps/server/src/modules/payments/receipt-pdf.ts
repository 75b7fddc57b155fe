import {
  buildFileName,
  formatBalance,
  formatCents,
  formatDate,
  formatNames,
  formatPaymentMethod,
  formatUnitName,
  getReceiptWarning,
  getReversalLabel,
  type LedgerEntryDetail,
} from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { NotFoundError } from '../../errors';
import type { FileResponse } from '../../http/file-transfer';
import { PDF_CONTENT_TYPE, renderPdf, type Block, type TableColumn } from '../../pdf';
import { selectOwnerNames } from '../communities';
import { getLedgerEntryDetail } from '../ledger';

const COLUMNS: TableColumn[] = [
  { label: 'For' },
  { label: 'Due', width: 90 },
  { label: 'Amount', width: 90, align: 'right' },
];

function buildAllocationTable(payment: LedgerEntryDetail): Block {
  const rows = payment.allocations.map(({ entry, amountCents }) => [
    entry.title,
    formatDate(entry.dueDate ?? entry.postedOn, 'medium'),
    formatCents(amountCents),
  ]);
  if (payment.outstandingCents > 0) {
    rows.push(['Credit on your account', '', formatCents(payment.outstandingCents)]);
  }
  const reversalLabel = getReversalLabel(payment);
  if (reversalLabel !== null) {
    rows.push([reversalLabel, '', formatCents(payment.reversedCents)]);
  }
  return { type: 'table', columns: COLUMNS, rows, totalRow: ['Total', '', formatCents(payment.amountCents)] };
}

function buildReceiptBlocks(payment: LedgerEntryDetail, ownerNames: string[]): Block[] {
  const isVoid = payment.status === 'void';
  return [
    {
      type: 'address',
      lines: [formatNames(ownerNames) || 'Owner', formatUnitName(payment.unitLabel)],
      details: [
        { label: 'Date paid', value: formatDate(payment.postedOn, 'long') },
        { label: 'Receipt', value: `No. ${payment.receiptNumber}` },
      ],
    },
    {
      type: 'title',
      text: isVoid ? 'Void receipt' : 'Receipt',
      subtitle: getReceiptWarning(payment) ?? 'Thank you for your payment.',
    },
    {
      type: 'highlight',
      details: [
        { label: 'Amount paid', value: formatCents(payment.amountCents) },
        {
          label: 'Method',
          value: formatPaymentMethod(payment.paymentMethod ?? 'other', payment.paymentDetail),
        },
        { label: 'Balance after paying', value: formatBalance(payment.runningBalanceCents) },
      ],
    },
    ...(isVoid ? [] : [buildAllocationTable(payment)]),
  ];
}

export async function createReceiptPdf(
  database: Database,
  member: Member,
  entryId: string,
): Promise<FileResponse> {
  const payment = await getLedgerEntryDetail(database, member, entryId);
  if (payment.kind !== 'payment') {
    throw new NotFoundError();
  }
  const { ownerNames, ...sender } = await database
    .selectFrom('ownerships')
    .innerJoin('communities', 'communities.id', 'ownerships.communityId')
    .select(['name', 'mailingAddress as address', selectOwnerNames('ownerships.id').as('ownerNames')])
    .where('ownerships.id', '=', payment.ownershipId)
    .executeTakeFirstOrThrow();
  const title = `Receipt ${payment.receiptNumber}`;
  const letter = { sender, footer: title, blocks: buildReceiptBlocks(payment, ownerNames) };
  return {
    content: await renderPdf({ title, createdAt: member.now, letters: [letter] }),
    contentType: PDF_CONTENT_TYPE,
    fileName: buildFileName(title, 'pdf'),
  };
}
