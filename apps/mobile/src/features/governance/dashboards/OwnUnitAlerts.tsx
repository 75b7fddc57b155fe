import {
  canViewBoardRecords,
  formatCents,
  formatUnitName,
  getLetterNoun,
  getStepLabel,
  joinDetails,
  type OwnBalance,
  type OwnViolation,
  type ResidentDashboard,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { NEXT_STEP_TONES } from '../../../components/details/ProcessStatus';
import { LetterRow } from '../../../components/letters/LetterRow';
import { PendingBallotRow } from '../../../components/voting/ElectionRow';
import { useMembership } from '../../../session/contexts';
import { Badge, IconTile, Row, RowGroup } from '../../../ui';
import { findDuesToPay, getAmountDueCents } from './empty-dashboard';

function AmountDueRow({ balance }: { balance: OwnBalance }): ReactNode {
  const { unitId, unitLabel, processingPaymentCents } = balance;
  const navigation = useNavigation();
  const isProcessing = processingPaymentCents > 0;
  const dues = findDuesToPay(balance);
  const owedText = dues
    ? `Your ${dues.title} are ${formatCents(dues.outstandingCents)}`
    : `You owe ${formatCents(getAmountDueCents(balance))}`;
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

function OwnViolationRow({
  violation: { category, unitLabel, letterId, nextStep },
}: {
  violation: OwnViolation;
}): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const isUnitShown = canViewBoardRecords(membership) || membership.units.length > 1;
  return (
    <Row
      title={category}
      subtitle={joinDetails([isUnitShown && formatUnitName(unitLabel), getStepLabel(nextStep)])}
      leading={<IconTile icon={Flag} tone={NEXT_STEP_TONES[nextStep.status]} />}
      onPress={() => navigation.navigate('Letter', { letterId })}
    />
  );
}

/** One row for each of `balances` that autopay does not cover, ballot to cast, unread letter and other open violation. */
export function OwnUnitAlerts({
  balances,
  pendingBallots,
  unreadLetters,
  ownViolations,
}: Pick<ResidentDashboard, 'balances' | 'pendingBallots' | 'unreadLetters' | 'ownViolations'>): ReactNode {
  const violations = ownViolations.filter(({ id }) => !unreadLetters.some(({ matterId }) => matterId === id));
  const owedBalances = balances.filter((balance) => getAmountDueCents(balance) > balance.scheduledDebitCents);
  if ([owedBalances, pendingBallots, unreadLetters, violations].every((rows) => rows.length === 0)) {
    return null;
  }
  return (
    <RowGroup>
      {owedBalances.map((balance) => (
        <AmountDueRow key={balance.unitId} balance={balance} />
      ))}
      {pendingBallots.map((ballot) => (
        <PendingBallotRow key={ballot.electionId + ballot.unitId} ballot={ballot} />
      ))}
      {unreadLetters.map((letter) => (
        <LetterRow key={letter.id} letter={letter} title={`${getLetterNoun(letter.kind)} from the board`} />
      ))}
      {violations.map((violation) => (
        <OwnViolationRow key={violation.id} violation={violation} />
      ))}
    </RowGroup>
  );
}
