import {
  canManageCommunity,
  formatCents,
  formatRecentDate,
  type BilledDues,
  type CalendarDate,
  type Ledger,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useIsNarrowScreen } from '../../../components/screens/use-is-narrow-screen';
import { CollectionStatusRow } from '../../../components/units/CollectionRows';
import { useIsOnline } from '../../../services';
import { useMembership } from '../../../session/contexts';
import { listOwnedUnits } from '../../../session/selection';
import {
  Badge,
  Button,
  Card,
  HStack,
  IconTile,
  Row,
  RowGroup,
  RowValue,
  Text,
  TextButton,
  TotalText,
  VStack,
  type Action,
} from '../../../ui';

/** Keeps a six-digit amount on one line of a 320-point screen. */
const MAX_BALANCE_FONT_SCALE = 1.4;

function BalanceLine({ balanceCents, children }: { balanceCents: number; children: ReactNode }): ReactNode {
  const hasCredit = balanceCents < 0;
  return (
    <HStack gap="md" justify="space-between" canWrap>
      <VStack accessible>
        <Text variant="caption" color="textMuted">
          {hasCredit ? 'Credit' : 'Balance'}
        </Text>
        <TotalText
          variant="largeTitle"
          color={hasCredit ? 'primary' : 'text'}
          maxFontSizeMultiplier={MAX_BALANCE_FONT_SCALE}
        >
          {formatCents(Math.abs(balanceCents))}
        </TotalText>
      </VStack>
      {children}
    </HStack>
  );
}

function PayableBalance({ unitId, balanceCents }: { unitId: string; balanceCents: number }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isNarrowScreen = useIsNarrowScreen();
  const { acceptsOnlinePayments } = useMembership();
  // Without a balance, only billed dues can be paid.
  const payLabel = balanceCents > 0 ? 'Pay' : 'Pay early';
  const payButton = (
    <Button
      label={acceptsOnlinePayments ? payLabel : 'How to pay'}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('Pay', { unitId })}
    />
  );
  return (
    <Card>
      <BalanceLine balanceCents={balanceCents}>{!isNarrowScreen && payButton}</BalanceLine>
      {isNarrowScreen && payButton}
      {!isOnline && (
        <Text variant="caption" color="textMuted">
          Connect to the internet to pay.
        </Text>
      )}
    </Card>
  );
}

function Balance({ ledger }: { ledger: Ledger }): ReactNode {
  const { balanceCents, overdueCents, processingPaymentCents, collection } = ledger;
  // The row of a collection has the same status.
  const showsProcessingBadge = processingPaymentCents > 0 && collection === null;
  const navigation = useNavigation();
  const canManage = canManageCommunity(useMembership());
  return (
    <Card>
      <BalanceLine balanceCents={balanceCents}>
        {balanceCents <= 0 && <Badge label="Paid up" tone="primary" icon={Check} />}
        {showsProcessingBadge && <Badge label="Payment on its way" tone="info" />}
        {canManage && overdueCents > 0 && (
          <Button
            label="Reminders"
            icon={BellRing}
            variant="secondary"
            shape="pill"
            onPress={() => navigation.navigate('Reminders')}
          />
        )}
      </BalanceLine>
    </Card>
  );
}

function BilledDuesRow({ dues, today }: { dues: BilledDues; today: CalendarDate }): ReactNode {
  return (
    <Row
      leading={<IconTile icon={ReceiptText} tone="info" />}
      title={`${dues.title} are billed`}
      subtitle="Not in the balance yet"
      trailing={
        <RowValue
          value={formatCents(dues.outstandingCents)}
          caption={`Due ${formatRecentDate(dues.dueDate, today)}`}
        />
      }
    />
  );
}

function AutopayRow({ ledger, action }: { ledger: Ledger; action?: Action }): ReactNode {
  const { isAutopayEnrolled: isEnrolled, nextDebit, today } = ledger;
  const enrolledText = ledger.collection?.hold ? 'Autopay is paused' : 'Autopay is on';
  return (
    <Row
      leading={<IconTile icon={Repeat} tone={isEnrolled ? 'primary' : 'neutral'} />}
      title={isEnrolled ? enrolledText : 'Autopay is off'}
      subtitle={
        nextDebit &&
        `Next ${formatCents(nextDebit.amountCents)} on ${formatRecentDate(nextDebit.date, today)}`
      }
      trailing={action && <TextButton {...action} align="right" />}
    />
  );
}

/** The balance of a ledger, with Pay and autopay when it is the user's own. */
export function BalanceSummary({ unitId, ledger }: { unitId: string; ledger: Ledger }): ReactNode {
  const navigation = useNavigation();
  const membership = useMembership();
  const { balanceCents, billedDues, processingPaymentCents, isAutopayEnrolled } = ledger;
  const isOwnLedger =
    listOwnedUnits(membership).some((unit) => unit.id === unitId) && ledger.closedOn === null;
  const isPayable = isOwnLedger && (balanceCents > 0 || billedDues !== null) && processingPaymentCents === 0;
  const autopayAction = {
    label: isAutopayEnrolled ? 'Manage' : 'Set up',
    onPress: () => navigation.navigate('Autopay', { unitId }),
  };
  return (
    <RowGroup>
      {isPayable ? (
        <PayableBalance unitId={unitId} balanceCents={balanceCents} />
      ) : (
        <Balance ledger={ledger} />
      )}
      {ledger.collection && <CollectionStatusRow collection={ledger.collection} />}
      {billedDues && <BilledDuesRow dues={billedDues} today={ledger.today} />}
      {(isAutopayEnrolled || (isOwnLedger && membership.acceptsOnlinePayments)) && (
        <AutopayRow ledger={ledger} action={isOwnLedger ? autopayAction : undefined} />
      )}
    </RowGroup>
  );
}
