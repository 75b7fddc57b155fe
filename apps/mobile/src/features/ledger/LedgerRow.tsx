import {
  formatBalance,
  formatCents,
  formatDate,
  formatPaymentMethod,
  type ChargeType,
  type LedgerItem,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Receipt from 'lucide-react-native/icons/receipt';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconTile, Row, RowValue, Text, type IconGlyph } from '../../ui';

const CHARGE_ICONS: Record<ChargeType, IconGlyph> = {
  dues: Receipt,
  late_fee: Clock,
  fine: Flag,
  other: Receipt,
};

function EntryTile({ entry }: { entry: LedgerItem }): ReactNode {
  if (entry.status === 'void') {
    return <IconTile icon={Ban} />;
  }
  switch (entry.kind) {
    case 'charge':
      return <IconTile icon={CHARGE_ICONS[entry.type]} />;
    case 'payment':
      return <IconTile icon={Check} tone="primary" />;
    case 'credit':
      return <IconTile icon={HandCoins} tone="primary" />;
    case 'reversal':
      return <IconTile icon={Undo2} tone="danger" />;
  }
}

function EntrySubtitle({ entry }: { entry: LedgerItem }): ReactNode {
  const date = formatDate(entry.dueDate ?? entry.postedOn, 'short');
  if (entry.status === 'void') {
    return `Void · ${date}`;
  }
  if (entry.kind !== 'charge') {
    const detail =
      entry.paymentMethod === null
        ? entry.memo
        : formatPaymentMethod(entry.paymentMethod, entry.paymentDetail);
    return [date, detail].filter(Boolean).join(' · ');
  }
  if (entry.status === 'paid') {
    return `Paid · due ${date}`;
  }
  return (
    <>
      <Text variant="caption" weight="semibold" color="warning">
        {entry.outstandingCents < entry.amountCents ? `${formatCents(entry.outstandingCents)} left` : 'Open'}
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
  return (
    <Row
      leading={<EntryTile entry={entry} />}
      title={entry.title}
      subtitle={<EntrySubtitle entry={entry} />}
      trailing={<EntryAmount entry={entry} />}
      onPress={() => navigation.navigate('LedgerEntry', { entryId: entry.id })}
    />
  );
}
