import {
  formatBalance,
  formatCents,
  formatDate,
  formatInstant,
  formatPaymentMethod,
  type LedgerEntryDetail,
  type LedgerEntryKind,
} from '@hoa/contract';
import type { ReactNode } from 'react';
import { useMembership } from '../../../session/contexts';
import { DetailRow, RowGroup } from '../../../ui';

const LABELS: Record<LedgerEntryKind, { date: string; memo: string }> = {
  charge: { date: 'Due', memo: 'Memo' },
  payment: { date: 'Received', memo: 'Memo' },
  credit: { date: 'Date', memo: 'Reason' },
  reversal: { date: 'Date', memo: 'Reason' },
};

export function EntryDetails({ entry }: { entry: LedgerEntryDetail }): ReactNode {
  const { timeZone } = useMembership();
  const { kind, memo, outstandingCents, paymentMethod, authorName } = entry;
  const isPartlyPaid = entry.status === 'open' && outstandingCents < entry.amountCents;
  const hasUnusedCredit = kind !== 'charge' && outstandingCents > 0;
  const dateText = formatDate(entry.dueDate ?? entry.postedOn, 'medium');
  const creationDateText = formatInstant(entry.createdAt, timeZone, 'medium');
  return (
    <RowGroup>
      {isPartlyPaid && <DetailRow label="Left to pay" value={formatCents(outstandingCents)} />}
      <DetailRow label={LABELS[kind].date} value={dateText} />
      {paymentMethod !== null && (
        <DetailRow label="Method" value={formatPaymentMethod(paymentMethod, entry.paymentDetail)} />
      )}
      {memo !== '' && memo !== entry.title && <DetailRow label={LABELS[kind].memo} value={memo} />}
      {hasUnusedCredit && <DetailRow label="Kept as credit" value={formatCents(outstandingCents)} />}
      {creationDateText !== dateText && <DetailRow label="Added on" value={creationDateText} />}
      {authorName !== null && <DetailRow label="Added by" value={authorName} />}
      {entry.status !== 'void' && (
        <DetailRow label="Balance after this" value={formatBalance(entry.runningBalanceCents)} />
      )}
    </RowGroup>
  );
}
