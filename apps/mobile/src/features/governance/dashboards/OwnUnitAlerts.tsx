import {
  formatCents,
  formatUnitName,
  getLetterNoun,
  type OwnBalance,
  type ResidentDashboard,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { LetterRow } from '../../../components/letters/LetterRow';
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

/** One row for each of `balances` that autopay does not cover, and one for each unread letter. */
export function OwnUnitAlerts({
  balances,
  unreadLetters,
}: Pick<ResidentDashboard, 'balances' | 'unreadLetters'>): ReactNode {
  const owedBalances = balances.filter(
    (balance) => balance.balanceCents > balance.scheduledDebitCents || findDuesToPay(balance) !== null,
  );
  if (owedBalances.length === 0 && unreadLetters.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {owedBalances.map((balance) => (
        <AmountDueRow key={balance.unitId} balance={balance} />
      ))}
      {unreadLetters.map((letter) => (
        <LetterRow key={letter.id} letter={letter} title={`${getLetterNoun(letter.kind)} from the board`} />
      ))}
    </RowGroup>
  );
}
