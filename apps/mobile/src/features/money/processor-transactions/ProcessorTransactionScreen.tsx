import { endpoints, formatCents, formatDate, formatUnitName, type ProcessorTransaction } from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { ActionList } from '../../../components/actions/ActionList';
import { AmountHeading, AmountScreenSkeleton } from '../../../components/details/AmountHeading';
import { QueryScreen } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { Button, DetailRow, Footnote, RowGroup, type BadgeProps } from '../../../ui';
import { getTransactionTitle } from './transaction-text';

function getBadge({ needsReview, isCanceled }: ProcessorTransaction): BadgeProps | undefined {
  if (needsReview) {
    return { label: 'To review', tone: 'warning' };
  }
  return isCanceled ? { label: 'Never reached the bank', tone: 'danger' } : undefined;
}

function TransactionContent({ transaction }: { transaction: ProcessorTransaction }): ReactNode {
  const { navigate } = useNavigation();
  const { type, amountCents, feeCents, description, entryId, unitLabel, bankAccountName, needsReview } =
    transaction;
  const isReviewed = type === 'other' && !needsReview;
  const openEditor = (): void => navigate('ProcessorTransactionEditor', { transaction });
  const actions = [
    entryId !== null && {
      label: "Open the owner's payment",
      icon: House,
      onPress: () => navigate('LedgerEntry', { entryId }),
    },
    bankAccountName !== null &&
      !transaction.isCanceled && { label: 'It went to another account', icon: Landmark, onPress: openEditor },
    isReviewed && { label: 'Change what it was', icon: Pencil, onPress: openEditor },
  ];
  return (
    <>
      <AmountHeading
        title={getTransactionTitle(transaction)}
        amountCents={type === 'other' ? amountCents : Math.abs(amountCents)}
        subtitle={formatDate(transaction.occurredOn, 'long')}
        isVoid={transaction.isCanceled}
        badge={getBadge(transaction)}
      />
      <RowGroup>
        {unitLabel !== null && <DetailRow label="Home" value={formatUnitName(unitLabel)} />}
        {bankAccountName !== null && <DetailRow label="Bank account" value={bankAccountName} />}
        {isReviewed && entryId === null && (
          <DetailRow label="Category" value={transaction.glAccountName ?? 'None'} />
        )}
        {description !== '' && <DetailRow label="Stripe says" value={description} />}
        {feeCents !== 0 && <DetailRow label="Stripe's fee" value={formatCents(feeCents)} />}
        {feeCents !== 0 && (
          <DetailRow label="After the fee" value={formatCents(amountCents - feeCents)} isTotal />
        )}
      </RowGroup>
      <ActionList actions={actions.filter((action) => action !== false)} />
      {type === 'payment' && transaction.excessCents > 0 && (
        <Footnote>{`You had already refunded ${formatCents(transaction.excessCents)} of this, so the owner got it twice. It counts as a fee. You can charge them for it.`}</Footnote>
      )}
      {needsReview && (
        <Footnote>
          {"This isn't in your books until you say what it was. Your Stripe dashboard has the details."}
        </Footnote>
      )}
    </>
  );
}

export function ProcessorTransactionScreen({
  navigation,
  route,
}: ScreenProps<'ProcessorTransaction'>): ReactNode {
  const query = useEndpointQuery(endpoints.getProcessorTransaction, route.params);
  return (
    <QueryScreen
      query={query}
      subject="this item"
      skeleton={<AmountScreenSkeleton />}
      renderFooter={(transaction) =>
        transaction.needsReview && (
          <Button
            label="What was this for?"
            onPress={() => navigation.navigate('ProcessorTransactionEditor', { transaction })}
          />
        )
      }
    >
      {(transaction) => <TransactionContent transaction={transaction} />}
    </QueryScreen>
  );
}
