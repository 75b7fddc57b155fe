import {
  canViewBoardRecords,
  formatCents,
  formatUnitName,
  getStepLabel,
  joinDetails,
  LETTER_POLICIES,
  type LetterSummary,
  type OwnBalance,
  type OwnViolation,
  type ResidentDashboard,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { NEXT_STEP_TONES } from '../../../components/details/ProcessStatus';
import { LetterRow } from '../../../components/letters/LetterRow';
import { PendingBallotRow } from '../../../components/voting/ElectionRow';
import { useMembership } from '../../../session/contexts';
import { Badge, IconTile, Row, RowGroup } from '../../../ui';
import { findDuesToPay, getAmountDueCents } from './balances';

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

interface OwnViolationRowProps {
  violation: OwnViolation;
  /** Its newest letter that the member has not read. */
  unreadLetter: LetterSummary | undefined;
}

function OwnViolationRow({ violation, unreadLetter }: OwnViolationRowProps): ReactNode {
  const { category, unitLabel, nextStep } = violation;
  const letterId = unreadLetter?.id ?? violation.letterId;
  const navigation = useNavigation();
  const membership = useMembership();
  const isUnitShown = canViewBoardRecords(membership) || membership.units.length > 1;
  return (
    <Row
      title={unreadLetter ? 'Notice from the board' : category}
      subtitle={joinDetails([
        isUnitShown && formatUnitName(unitLabel),
        unreadLetter && category,
        getStepLabel(nextStep),
      ])}
      leading={<IconTile icon={unreadLetter ? Mail : Flag} tone={NEXT_STEP_TONES[nextStep.status]} />}
      trailing={unreadLetter && <Badge label="New" tone="warning" />}
      onPress={() => navigation.navigate('Letter', { letterId })}
    />
  );
}

/** One row for each of `balances` that autopay does not cover, ballot to cast, open violation and other unread letter. */
export function OwnUnitAlerts({
  balances,
  pendingBallots,
  unreadLetters,
  ownViolations,
}: Pick<ResidentDashboard, 'balances' | 'pendingBallots' | 'unreadLetters' | 'ownViolations'>): ReactNode {
  const otherLetters = unreadLetters.filter(
    ({ matterId }) => !ownViolations.some(({ id }) => id === matterId),
  );
  const owedBalances = balances.filter((balance) => getAmountDueCents(balance) > balance.scheduledDebitCents);
  if ([owedBalances, pendingBallots, ownViolations, otherLetters].every((rows) => rows.length === 0)) {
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
      {ownViolations.map((violation) => (
        <OwnViolationRow
          key={violation.id}
          violation={violation}
          unreadLetter={unreadLetters.find(({ matterId }) => matterId === violation.id)}
        />
      ))}
      {otherLetters.map((letter) => (
        <LetterRow key={letter.id} letter={letter} title={LETTER_POLICIES[letter.kind].label} />
      ))}
    </RowGroup>
  );
}
