import {
  formatCents,
  formatRecentDate,
  getMaxPaymentCents,
  joinDetails,
  type BilledDues,
  type CalendarDate,
  type OwnBalance,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import {
  Button,
  DisplayText,
  HeroCard,
  HStack,
  Icon,
  sizes,
  Text,
  VStack,
  type IconGlyph,
} from '../../../ui';
import { findDuesToPay, getAmountDueCents, isPaidUp } from './balances';

/** A larger amount would overlap the motif. */
const MAX_CENTS_BESIDE_MOTIF = 99_999;

interface BalanceCardProps {
  balance: OwnBalance;
  today: CalendarDate;
}

function StatusLine({ icon, text }: { icon: IconGlyph; text: string }): ReactNode {
  return (
    <HStack gap="sm">
      <Icon glyph={icon} color="accent" size={sizes.smallIcon} />
      <Text variant="caption" color="accent" style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </HStack>
  );
}

function ProcessingLine({ amountCents }: { amountCents: number }): ReactNode {
  const text = `Your ${formatCents(amountCents)} bank payment is processing. It clears in a few business days.`;
  return <StatusLine icon={Landmark} text={text} />;
}

function AutopayLine({ balance: { nextDebit, isOnHold }, today }: BalanceCardProps): ReactNode {
  const text =
    nextDebit === null
      ? `Autopay is ${isOnHold ? 'paused' : 'on'}`
      : joinDetails([
          `Next autopay ${formatRecentDate(nextDebit.date, today)}`,
          formatCents(nextDebit.amountCents),
        ]);
  return <StatusLine icon={Repeat} text={text} />;
}

function PaidUp({ balance, today }: BalanceCardProps): ReactNode {
  const { balanceCents, processingPaymentCents, nextDues, nextDebit, isAutopayEnrolled } = balance;
  const nextDuesText =
    nextDebit === null &&
    nextDues &&
    `Next dues ${formatCents(nextDues.amountCents)} on ${formatRecentDate(nextDues.dueDate, today)}`;
  return (
    <VStack accessible>
      <Text color="onHeroMuted">{balanceCents < 0 ? 'Your credit' : 'Balance'}</Text>
      <DisplayText color="onHero">{formatCents(Math.abs(balanceCents))}</DisplayText>
      <VStack gap="xs">
        <StatusLine icon={CircleCheck} text={joinDetails(['Paid up', nextDuesText])} />
        {isAutopayEnrolled && <AutopayLine balance={balance} today={today} />}
        {processingPaymentCents > 0 && <ProcessingLine amountCents={processingPaymentCents} />}
      </VStack>
    </VStack>
  );
}

/** For a balance that a processing payment covers in full. */
function ProcessingPayment({ balance, today }: BalanceCardProps): ReactNode {
  return (
    <VStack accessible>
      <Text color="onHeroMuted">Payment on its way</Text>
      <DisplayText color="onHero">{formatCents(balance.processingPaymentCents)}</DisplayText>
      <VStack gap="xs">
        <StatusLine icon={Landmark} text="Your bank payment is processing" />
        {balance.isAutopayEnrolled ? (
          <AutopayLine balance={balance} today={today} />
        ) : (
          <StatusLine icon={CircleCheck} text="Nothing else to pay" />
        )}
      </VStack>
    </VStack>
  );
}

function PayAction({ balance, label }: { balance: OwnBalance; label: string }): ReactNode {
  const { unitId, processingPaymentCents } = balance;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { acceptsOnlinePayments } = useMembership();
  if (processingPaymentCents > 0) {
    return <ProcessingLine amountCents={processingPaymentCents} />;
  }
  return (
    <VStack gap="sm">
      <Button
        label={acceptsOnlinePayments ? label : 'How to pay'}
        variant="accent"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('Pay', { unitId })}
      />
      {!isOnline && (
        <Text variant="caption" color="onHeroMuted" align="center">
          Connect to the internet to pay.
        </Text>
      )}
    </VStack>
  );
}

function describeDueDate(
  { amountCents, overdueCents, dueDate }: NonNullable<OwnBalance['amountDue']>,
  today: CalendarDate,
): string {
  const dateText = dueDate === today ? 'today' : formatRecentDate(dueDate, today);
  if (overdueCents === 0) {
    return `Due ${dateText}`;
  }
  return overdueCents < amountCents ? `${formatCents(overdueCents)} overdue` : `Due since ${dateText}`;
}

/** For a balance that autopay is going to take in full. */
function ScheduledBalance({ balance, today }: BalanceCardProps): ReactNode {
  return (
    <>
      <VStack accessible>
        <Text color="onHeroMuted">Autopay will pay</Text>
        <DisplayText color="onHero">{formatCents(balance.scheduledDebitCents)}</DisplayText>
        {balance.nextDebit && (
          <StatusLine
            icon={Repeat}
            text={`Next autopay ${formatRecentDate(balance.nextDebit.date, today)}`}
          />
        )}
      </VStack>
      <PayAction balance={balance} label="Pay now instead" />
    </>
  );
}

function describeNextDues(balance: OwnBalance, today: CalendarDate): string | null {
  const { amountDue, billedDues, nextDues, nextDebit, scheduledDebitCents } = balance;
  if (nextDebit !== null) {
    return scheduledDebitCents > 0
      ? `Autopay pays ${formatCents(scheduledDebitCents)} on ${formatRecentDate(nextDebit.date, today)}`
      : "Autopay won't pay this";
  }
  if (billedDues !== null && amountDue !== null) {
    // An owner who is ahead on a payment plan has already covered them.
    return amountDue.dueDate <= billedDues.dueDate ? `Includes ${billedDues.title}` : null;
  }
  return nextDues && `Next dues ${formatRecentDate(nextDues.dueDate, today)}`;
}

function AmountDue({ balance, today }: BalanceCardProps): ReactNode {
  const { amountDue, processingPaymentCents } = balance;
  const amountCents = getAmountDueCents(balance);
  const dates = [
    // The processing payment may be for the oldest charge.
    amountDue && processingPaymentCents === 0 && describeDueDate(amountDue, today),
    describeNextDues(balance, today),
  ];
  return (
    <>
      <VStack accessible>
        <Text color="onHeroMuted">Amount due</Text>
        <DisplayText color="onHero">{formatCents(amountCents - processingPaymentCents)}</DisplayText>
        <Text variant="caption" color="onHeroMuted">
          {joinDetails(dates)}
        </Text>
      </VStack>
      <PayAction
        balance={balance}
        label={amountDue === null ? 'Make a payment' : `Pay ${formatCents(getMaxPaymentCents(amountCents))}`}
      />
    </>
  );
}

function UpcomingDues({ balance, today, dues }: BalanceCardProps & { dues: BilledDues }): ReactNode {
  const notes = [
    `Due ${formatRecentDate(dues.dueDate, today)}`,
    balance.balanceCents < 0 && `After your ${formatCents(-balance.balanceCents)} credit`,
  ];
  return (
    <>
      <VStack accessible>
        <Text color="onHeroMuted">{dues.title}</Text>
        <DisplayText color="onHero">{formatCents(dues.outstandingCents)}</DisplayText>
        <Text variant="caption" color="onHeroMuted">
          {joinDetails(notes)}
        </Text>
      </VStack>
      <PayAction balance={balance} label={`Pay ${formatCents(getMaxPaymentCents(dues.outstandingCents))}`} />
    </>
  );
}

function BalanceContent(props: BalanceCardProps): ReactNode {
  const { balanceCents, processingPaymentCents } = props.balance;
  const dues = findDuesToPay(props.balance);
  if (dues !== null) {
    return <UpcomingDues {...props} dues={dues} />;
  }
  if (balanceCents <= 0) {
    return <PaidUp {...props} />;
  }
  if (processingPaymentCents > 0 && getAmountDueCents(props.balance) <= processingPaymentCents) {
    return <ProcessingPayment {...props} />;
  }
  const isScheduled = props.balance.scheduledDebitCents > 0 && isPaidUp([props.balance]);
  return isScheduled ? <ScheduledBalance {...props} /> : <AmountDue {...props} />;
}

export function BalanceCard(props: BalanceCardProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const shownCents = Math.max(
    getAmountDueCents(props.balance),
    props.balance.processingPaymentCents,
    -props.balance.balanceCents,
  );
  return (
    <HeroCard hasMotif={!isNarrowScreen && shownCents <= MAX_CENTS_BESIDE_MOTIF}>
      <BalanceContent {...props} />
    </HeroCard>
  );
}
