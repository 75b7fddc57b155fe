import {
  formatCents,
  formatRecentDate,
  joinDetails,
  type CalendarDate,
  type OwnBalance,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useIsNarrowScreen } from '../../components/use-is-narrow-screen';
import { useIsOnline } from '../../services';
import { Button, DisplayText, HeroCard, HStack, Icon, sizes, Text, VStack, type IconGlyph } from '../../ui';
import { isPaidUp } from './empty-dashboard';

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
      <Text variant="caption" color="accent">
        {text}
      </Text>
    </HStack>
  );
}

function ProcessingLine({ amountCents }: { amountCents: number }): ReactNode {
  const text = `Your ${formatCents(amountCents)} bank payment is processing. It clears in a few business days.`;
  return <StatusLine icon={Landmark} text={text} />;
}

function PaidUp({ balance, today }: BalanceCardProps): ReactNode {
  const { balanceCents, processingPaymentCents, nextDues, isAutopayEnrolled } = balance;
  const nextDuesText =
    nextDues &&
    `Next dues ${formatCents(nextDues.amountCents)} on ${formatRecentDate(nextDues.dueDate, today)}`;
  return (
    <VStack accessible>
      <Text color="onHeroMuted">{balanceCents < 0 ? 'Your credit' : 'Balance'}</Text>
      <DisplayText color="onHero">{formatCents(Math.abs(balanceCents))}</DisplayText>
      <VStack gap="xs">
        <StatusLine icon={CircleCheck} text={joinDetails(['Paid up', nextDuesText])} />
        {isAutopayEnrolled && <StatusLine icon={Repeat} text="Autopay is on" />}
        {processingPaymentCents > 0 && <ProcessingLine amountCents={processingPaymentCents} />}
      </VStack>
    </VStack>
  );
}

function PayAction({ balance }: { balance: OwnBalance }): ReactNode {
  const { unitId, balanceCents, processingPaymentCents } = balance;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  if (processingPaymentCents > 0) {
    return <ProcessingLine amountCents={processingPaymentCents} />;
  }
  return (
    <VStack gap="sm">
      <Button
        label={`Pay ${formatCents(balanceCents)}`}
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

function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  if (dueDate === today) {
    return 'Due today';
  }
  return `${dueDate < today ? 'Due since' : 'Due'} ${formatRecentDate(dueDate, today)}`;
}

function AmountDue({ balance, today }: BalanceCardProps): ReactNode {
  const { balanceCents, earliestDueDate, nextDues, isAutopayEnrolled } = balance;
  const dates = [
    earliestDueDate && !isPaidUp([balance]) && describeDueDate(earliestDueDate, today),
    nextDues && `Next ${isAutopayEnrolled ? 'autopay' : 'dues'} ${formatRecentDate(nextDues.dueDate, today)}`,
  ];
  return (
    <>
      <VStack accessible>
        <Text color="onHeroMuted">Amount due</Text>
        <DisplayText color="onHero">{formatCents(balanceCents)}</DisplayText>
        <Text variant="caption" color="onHeroMuted">
          {joinDetails(dates)}
        </Text>
      </VStack>
      <PayAction balance={balance} />
    </>
  );
}

export function BalanceCard(props: BalanceCardProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  const { balanceCents } = props.balance;
  return (
    <HeroCard hasMotif={!isNarrowScreen && Math.abs(balanceCents) <= MAX_CENTS_BESIDE_MOTIF}>
      {balanceCents > 0 ? <AmountDue {...props} /> : <PaidUp {...props} />}
    </HeroCard>
  );
}
