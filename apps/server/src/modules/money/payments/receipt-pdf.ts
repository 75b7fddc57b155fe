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
  sumCents,
  type Receipt,
} from '@hoa/contract';
import { mapInSlices } from '../../../concurrency/slices';
import type { Context, Member } from '../../../context';
import type { FileResponse } from '../../../http/file-transfer';
import { PDF_CONTENT_TYPE, renderPdf, type Block, type TableColumn } from '../../../pdf';
import { getCommunity } from '../../people/communities';
import { getReceipt } from './receipts';

const COLUMNS: TableColumn[] = [
  { label: 'For' },
  { label: 'Due', width: 90 },
  { label: 'Amount', width: 90, align: 'right' },
];

async function buildAllocationTable({ payment, paidCharges, creditCents }: Receipt): Promise<Block> {
  const rows = await mapInSlices(paidCharges, ({ title, dueDate, amountCents }) => [
    title,
    formatDate(dueDate, 'medium'),
    formatCents(amountCents),
  ]);
  if (creditCents > 0) {
    rows.push(['Credit on your account', '', formatCents(creditCents)]);
  }
  // A receipt that was rebuilt from the ledger cannot say what the reversed money had paid.
  const unlistedCents =
    payment.amountCents - creditCents - sumCents(paidCharges.map((charge) => charge.amountCents));
  if (unlistedCents > 0) {
    rows.push([getReversalLabel(payment) ?? '', '', formatCents(unlistedCents)]);
  }
  return { type: 'table', columns: COLUMNS, rows, totalRow: ['Total', '', formatCents(payment.amountCents)] };
}

async function buildReceiptBlocks(receipt: Receipt): Promise<Block[]> {
  const { payment, ownerNames, unitLabel, balanceCents } = receipt;
  const isVoid = payment.status === 'void';
  return [
    {
      type: 'address',
      lines: [formatNames(ownerNames) || 'Owner', formatUnitName(unitLabel)],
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
        { label: 'Balance after paying', value: formatBalance(balanceCents) },
      ],
    },
    ...(isVoid ? [] : [await buildAllocationTable(receipt)]),
  ];
}

export async function createReceiptPdf(
  context: Context,
  member: Member,
  entryId: string,
): Promise<FileResponse> {
  const receipt = await getReceipt(context.database, member, entryId);
  const { mailingAddress } = await getCommunity(context.database, member.communityId);
  const sender = { name: receipt.communityName, address: mailingAddress };
  const title = `Receipt ${receipt.payment.receiptNumber}`;
  const letter = { sender, footer: title, blocks: await buildReceiptBlocks(receipt) };
  return {
    content: await renderPdf(context, member, { title, createdAt: member.now, letters: [letter] }),
    contentType: PDF_CONTENT_TYPE,
    fileName: buildFileName(title, 'pdf'),
  };
}
