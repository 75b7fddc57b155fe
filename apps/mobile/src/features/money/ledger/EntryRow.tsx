import { formatCents, formatDate, formatPaymentMethod, joinDetails, type LedgerEntry } from '@hoa/contract';
import type { ReactNode } from 'react';
import { Row, RowValue } from '../../../ui';
import { EntryTile } from './EntryTile';

interface EntryRowProps {
  entry: LedgerEntry;
  /** The part of the entry that is meant. Defaults to all of it. */
  amountCents?: number;
  onPress?: () => void;
}

/** An entry outside its ledger, without a running balance. */
export function EntryRow({ entry, amountCents = entry.amountCents, onPress }: EntryRowProps): ReactNode {
  const isVoid = entry.status === 'void';
  const details = [
    isVoid && 'Void',
    formatDate(entry.dueDate ?? entry.postedOn, 'medium'),
    entry.paymentMethod && formatPaymentMethod(entry.paymentMethod, entry.paymentDetail),
  ];
  return (
    <Row
      leading={<EntryTile entry={entry} />}
      title={entry.title}
      subtitle={joinDetails(details)}
      trailing={
        <RowValue
          value={formatCents(amountCents)}
          caption={amountCents < entry.amountCents ? `of ${formatCents(entry.amountCents)}` : undefined}
          color={isVoid ? 'textMuted' : 'text'}
          isStruckThrough={isVoid}
        />
      }
      onPress={onPress}
    />
  );
}
