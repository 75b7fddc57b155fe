import {
  endpoints,
  formatCents,
  formatDate,
  formatSignedCents,
  joinDetails,
  type ProcessorFilter,
  type ProcessorTransaction,
} from '@hoa/contract';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { useEndpointPages } from '../../../api/hooks';
import { ListScreen } from '../../../components/screens/ListScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { EmptyState, FilterChips, IconTile, Row, RowValue, type IconGlyph, type Tone } from '../../../ui';
import { describeTransaction, getTransactionTitle } from './transaction-text';

const FILTER_OPTIONS: { value: ProcessorFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'payouts', label: 'Payouts' },
  { value: 'needs_review', label: 'To review' },
];

const EMPTY_TEXTS: Record<ProcessorFilter, { title: string; message: string }> = {
  all: {
    title: 'Nothing from Stripe yet.',
    message: 'Online payments, their fees and payouts show up here by themselves.',
  },
  payouts: { title: 'No payouts yet.', message: 'Each one shows up on the day it reaches your bank.' },
  needs_review: { title: 'Nothing to review.', message: 'Everything at Stripe is in your books.' },
};

function getTileProps({ needsReview, bankAccountId, amountCents }: ProcessorTransaction): {
  icon: IconGlyph;
  tone: Tone;
} {
  if (needsReview) {
    return { icon: CircleAlert, tone: 'warning' };
  }
  if (bankAccountId !== null) {
    return { icon: Landmark, tone: 'neutral' };
  }
  return { icon: CreditCard, tone: amountCents > 0 ? 'primary' : 'neutral' };
}

function TransactionRow({ transaction }: { transaction: ProcessorTransaction }): ReactNode {
  const { navigate } = useNavigation();
  const { id, amountCents, feeCents, isCanceled, needsReview } = transaction;
  const tileProps = getTileProps(transaction);
  return (
    <Row
      title={getTransactionTitle(transaction)}
      subtitle={joinDetails([
        needsReview && 'To review',
        isCanceled && 'Failed',
        describeTransaction(transaction),
      ])}
      leading={<IconTile {...tileProps} />}
      trailing={
        <RowValue
          value={formatSignedCents(amountCents)}
          color={tileProps.tone === 'primary' ? 'primary' : 'text'}
          caption={feeCents === 0 ? undefined : `${formatCents(feeCents)} fee`}
          isStruckThrough={isCanceled}
        />
      }
      onPress={() => navigate('ProcessorTransaction', { processorTransactionId: id })}
    />
  );
}

export function ProcessorActivityScreen({ route }: ScreenProps<'ProcessorActivity'>): ReactNode {
  const [filter, setFilter] = useState(route.params?.filter ?? 'all');
  const query = useEndpointPages(endpoints.listProcessorTransactions, { filter });
  return (
    <ListScreen
      query={query}
      subject="Stripe's activity"
      toolbar={<FilterChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />}
      getSectionTitle={(transaction) => formatDate(transaction.occurredOn, 'long')}
      renderItem={(transaction) => <TransactionRow transaction={transaction} />}
      emptyState={<EmptyState icon={CreditCard} tone="neutral" {...EMPTY_TEXTS[filter]} />}
    />
  );
}
