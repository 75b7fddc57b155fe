import { formatCents, formatUnitName, type OwnBalance, type ResidentDashboard } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { NoticeRow } from '../../../components/notices/NoticeRow';
import { Badge, IconTile, Row, RowGroup } from '../../../ui';
import { findDuesToPay } from './empty-dashboard';

function AmountDueRow({ balance }: { balance: OwnBalance }): ReactNode {
  const { unitId, unitLabel, balanceCents, processingPaymentCents } = balance;
  const navigation = useNavigation();
  const isProcessing = processingPaymentCents > 0;
  const dues = findDuesToPay(balance);
  const owedText = dues
    ? `Your ${dues.title} are ${formatCents(dues.outstandingCents)}`
    : `You owe ${formatCents(balanceCents)}`;
  return (
    <Row
      title={isProcessing ? 'Your bank payment is processing' : owedText}
      subtitle={formatUnitName(unitLabel)}
      leading={<IconTile icon={House} tone={isProcessing ? 'info' : 'warning'} />}
      trailing={isProcessing ? undefined : <Badge label="Pay" tone="primary" />}
      onPress={() => navigation.navigate(isProcessing ? 'Ledger' : 'Pay', { unitId })}
    />
  );
}

/** One row for each of `balances` that autopay does not cover, and one for each unread notice. */
export function OwnUnitAlerts({
  balances,
  unreadNotices,
}: Pick<ResidentDashboard, 'balances' | 'unreadNotices'>): ReactNode {
  const owedBalances = balances.filter(
    (balance) => balance.balanceCents > balance.scheduledDebitCents || findDuesToPay(balance) !== null,
  );
  if (owedBalances.length === 0 && unreadNotices.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {owedBalances.map((balance) => (
        <AmountDueRow key={balance.unitId} balance={balance} />
      ))}
      {unreadNotices.map((notice) => (
        <NoticeRow key={notice.id} notice={notice} title="Notice from the board" />
      ))}
    </RowGroup>
  );
}
