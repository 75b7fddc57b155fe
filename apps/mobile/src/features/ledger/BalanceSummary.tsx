import { formatCents, type Ledger } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../services';
import { useMembership } from '../../session/contexts';
import {
  Button,
  Card,
  HStack,
  Icon,
  RowGroup,
  sizes,
  spacing,
  Text,
  TextButton,
  VStack,
  type Action,
} from '../../ui';
import { ProcessingPaymentBanner } from './ProcessingPaymentBanner';

function Balance({ balanceCents, onPay }: { balanceCents: number; onPay?: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const hasCredit = balanceCents < 0;
  return (
    <Card>
      <HStack gap="md" justify="space-between" canWrap>
        <VStack accessible>
          <Text variant="caption" color="textMuted">
            {hasCredit ? 'Credit' : 'Balance'}
          </Text>
          <Text variant="largeTitle" color={hasCredit ? 'primary' : 'text'}>
            {formatCents(Math.abs(balanceCents))}
          </Text>
        </VStack>
        {onPay && <Button label="Pay" isDisabled={!isOnline} onPress={onPay} />}
      </HStack>
      {onPay && !isOnline && (
        <Text variant="caption" color="textMuted">
          Connect to the internet to pay.
        </Text>
      )}
    </Card>
  );
}

function AutopayRow({ isEnrolled, action }: { isEnrolled: boolean; action?: Action }): ReactNode {
  return (
    <HStack gap="md" style={styles.autopayRow}>
      <Icon glyph={Repeat} color={isEnrolled ? 'primary' : 'textMuted'} />
      <Text style={styles.autopayStatus}>{isEnrolled ? 'Autopay is on' : 'Autopay is off'}</Text>
      {action && <TextButton {...action} align="right" />}
    </HStack>
  );
}

/** The balance of a ledger, with Pay and autopay when it is the user's own. */
export function BalanceSummary({ unitId, ledger }: { unitId: string; ledger: Ledger }): ReactNode {
  const navigation = useNavigation();
  const { balanceCents, processingPaymentCents, isAutopayEnrolled } = ledger;
  const isOwnLedger = useMembership().units.some((unit) => unit.id === unitId) && ledger.closedOn === null;
  const isPayable = isOwnLedger && balanceCents > 0 && processingPaymentCents === 0;
  const autopayAction = {
    label: isAutopayEnrolled ? 'Manage' : 'Set up',
    onPress: () => navigation.navigate('Autopay', { unitId }),
  };
  return (
    <>
      <RowGroup>
        <Balance
          balanceCents={balanceCents}
          onPay={isPayable ? () => navigation.navigate('Pay', { unitId }) : undefined}
        />
        {(isOwnLedger || isAutopayEnrolled) && (
          <AutopayRow isEnrolled={isAutopayEnrolled} action={isOwnLedger ? autopayAction : undefined} />
        )}
      </RowGroup>
      <ProcessingPaymentBanner amountCents={processingPaymentCents} />
    </>
  );
}

const styles = StyleSheet.create({
  autopayRow: { minHeight: sizes.touchTarget + spacing.xs, paddingHorizontal: spacing.lg },
  autopayStatus: { flex: 1 },
});
