import { formatCents, formatRecentDate, type CalendarDate, type UnitBalanceCard } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { Button, DisplayText, HeroCard, HStack, Icon, sizes, Text, VStack } from '../../ui';

interface BalanceCardProps {
  balance: UnitBalanceCard;
  today: CalendarDate;
}

function PaidUpCard({ balance: { balanceCents, nextDues }, today }: BalanceCardProps): ReactNode {
  const nextDuesText =
    nextDues &&
    `Next dues ${formatCents(nextDues.amountCents)} on ${formatRecentDate(nextDues.dueDate, today)}`;
  return (
    <HeroCard>
      <VStack accessible>
        <Text color="onHeroMuted">{balanceCents < 0 ? 'Your credit' : 'Balance'}</Text>
        <DisplayText color="onHero">{formatCents(Math.abs(balanceCents))}</DisplayText>
        <HStack gap="sm">
          <Icon glyph={CircleCheck} color="accent" size={sizes.smallIcon} />
          <Text variant="caption" color="accent">
            {['Paid up', nextDuesText].filter(Boolean).join(' · ')}
          </Text>
        </HStack>
      </VStack>
    </HeroCard>
  );
}

function AmountDueCard({
  balance: { unitId, balanceCents, earliestDueDate, nextDues },
  today,
}: BalanceCardProps): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const dates = [
    earliestDueDate && `Due ${formatRecentDate(earliestDueDate, today)}`,
    nextDues && `Next dues ${formatRecentDate(nextDues.dueDate, today)}`,
  ];
  return (
    <HeroCard>
      <VStack accessible>
        <Text color="onHeroMuted">Amount due</Text>
        <DisplayText color="onHero">{formatCents(balanceCents)}</DisplayText>
        <Text variant="caption" color="onHeroMuted">
          {dates.filter(Boolean).join(' · ')}
        </Text>
      </VStack>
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
    </HeroCard>
  );
}

export function BalanceCard(props: BalanceCardProps): ReactNode {
  return props.balance.balanceCents > 0 ? <AmountDueCard {...props} /> : <PaidUpCard {...props} />;
}
