import {
  countDaysOverdue,
  formatBalance,
  formatCents,
  formatDate,
  formatPaymentMethod,
  getReversalLabel,
  joinDetails,
  type LedgerItem,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import { getOverdueTone } from '../../../components/units/UnitBalance';
import { useMembership } from '../../../session/contexts';
import { Row, RowValue, Text } from '../../../ui';
import { getReversalTone } from './entry-appearance';
import { EntryTile } from './EntryTile';

function EntrySubtitle({ entry }: { entry: LedgerItem }): ReactNode {
  const { today } = useMembership();
  const date = formatDate(entry.dueDate ?? entry.postedOn, 'short');
  if (entry.status === 'void') {
    return `Void · ${date}`;
  }
  if (entry.kind !== 'charge') {
    const detail =
      entry.paymentMethod === null
        ? entry.memo
        : formatPaymentMethod(entry.paymentMethod, entry.paymentDetail);
    return joinDetails([date, detail]);
  }
  if (entry.status === 'paid') {
    return `Paid · due ${date}`;
  }
  const isLongOverdue = getOverdueTone(countDaysOverdue(entry, today)) === 'danger';
  const statusLabel = isLongOverdue ? 'Overdue' : 'Open';
  return (
    <>
      <Text variant="caption" weight="semibold" color={isLongOverdue ? 'danger' : 'warning'}>
        {entry.outstandingCents < entry.amountCents
          ? `${formatCents(entry.outstandingCents)} left`
          : statusLabel}
      </Text>
      {` · due ${date}`}
    </>
  );
}

function EntryAmount({ entry }: { entry: LedgerItem }): ReactNode {
  if (entry.status === 'void') {
    return <RowValue value={formatCents(entry.amountCents)} color="textMuted" isStruckThrough />;
  }
  const isReduction = entry.kind === 'payment' || entry.kind === 'credit';
  const balance = formatBalance(entry.runningBalanceCents);
  return (
    <RowValue
      value={formatCents(isReduction ? -entry.amountCents : entry.amountCents)}
      color={isReduction ? 'primary' : 'text'}
      caption={entry.runningBalanceCents < 0 ? balance : `Bal. ${balance}`}
    />
  );
}

export function LedgerRow({ entry }: { entry: LedgerItem }): ReactNode {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const reversalLabel = getReversalLabel(entry);
  return (
    <Row
      leading={!isNarrowScreen && <EntryTile entry={entry} />}
      title={entry.title}
      subtitle={<EntrySubtitle entry={entry} />}
      trailing={<EntryAmount entry={entry} />}
      onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
    >
      {reversalLabel !== null && (
        <Text variant="caption" weight="semibold" color={getReversalTone(entry)}>
          {reversalLabel}
        </Text>
      )}
    </Row>
  );
}
