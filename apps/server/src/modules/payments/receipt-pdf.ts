import {
  buildFileName,
  formatCents,
  formatUnitName,
  getReceiptWarning,
  listEntryReceiptDetails,
} from '@hoa/contract';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { NotFoundError } from '../../errors';
import type { FileResponse } from '../../http/file-transfer';
import { PDF_CONTENT_TYPE, renderPdf, type Letter } from '../../pdf';
import { getCommunity } from '../communities';
import { getLedgerEntryDetail } from '../ledger';

export async function renderReceiptPdf(
  database: Database,
  member: Member,
  entryId: string,
): Promise<FileResponse> {
  const payment = await getLedgerEntryDetail(database, member, entryId);
  if (payment.kind !== 'payment') {
    throw new NotFoundError();
  }
  const { name, mailingAddress } = await getCommunity(database, member.communityId);
  const title = `Receipt ${payment.receiptNumber}`;
  const letter: Letter = {
    sender: { name, address: mailingAddress },
    footer: title,
    blocks: [
      { type: 'title', text: 'Payment receipt', subtitle: formatUnitName(payment.unitLabel) },
      { type: 'highlight', details: [{ label: 'Amount paid', value: formatCents(payment.amountCents) }] },
      { type: 'details', details: listEntryReceiptDetails(payment, member) },
      { type: 'paragraph', text: getReceiptWarning(payment) ?? 'Thank you.', style: 'strong' },
    ],
  };
  return {
    content: await renderPdf({ title, createdAt: member.now, letters: [letter] }),
    contentType: PDF_CONTENT_TYPE,
    fileName: buildFileName(title, 'pdf'),
  };
}
