import { formatCents, type Ledger } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../services';
import { useMembership } from '../../session/contexts';
import { Button, Card, HStack, Text, VStack } from '../../ui';

/** The balance of a ledger, with Pay when it is the user's own. */
export function BalanceSummary({ unitId, ledger }: { unitId: string; ledger: Ledger }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOwnLedger = useMembership().units.some((unit) => unit.id === unitId) && ledger.closedOn === null;
  const isPayable = isOwnLedger && ledger.balanceCents > 0;
  const hasCredit = ledger.balanceCents < 0;
  return (
    <Card>
      <HStack gap="md" justify="space-between" canWrap>
        <VStack accessible>
          <Text variant="caption" color="textMuted">
            {hasCredit ? 'Credit' : 'Balance'}
          </Text>
          <Text variant="largeTitle" color={hasCredit ? 'primary' : 'text'}>
            {formatCents(Math.abs(ledger.balanceCents))}
          </Text>
        </VStack>
        {isPayable && (
          <Button label="Pay" isDisabled={!isOnline} onPress={() => navigation.navigate('Pay', { unitId })} />
        )}
      </HStack>
      {isPayable && !isOnline && (
        <Text variant="caption" color="textMuted">
          Connect to the internet to pay.
        </Text>
      )}
    </Card>
  );
}
