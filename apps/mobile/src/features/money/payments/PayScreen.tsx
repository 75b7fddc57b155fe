import { endpoints, listPayableCharges, type Checkout } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useEndpointQuery } from '../../../api/hooks';
import { hasData, type Query } from '../../../api/query-state';
import { AmountScreenSkeleton } from '../../../components/details/AmountHeading';
import { MessageLayout } from '../../../components/forms/MessageLayout';
import { OfflineBanner } from '../../../components/screens/OfflineBanner';
import { QueryGate } from '../../../components/screens/QueryScreen';
import type { ScreenProps } from '../../../navigation/stack';
import { useIsOnline } from '../../../services';
import { EmptyState } from '../../../ui';
import { CheckInstructions } from './CheckInstructions';
import { PayForm } from './PayForm';
import { PendingPayment } from './PendingPayment';
import { usePaymentFlow } from './use-payment-flow';

/** While online, hides the response cached by an earlier visit, which holds the charges of the previous payment. */
function useCheckout(unitId: string): Query<Checkout> {
  const query = useEndpointQuery(endpoints.getCheckout, { unitId });
  const isOnline = useIsOnline();
  const [initialSavedAtMs] = useState(hasData(query) ? query.savedAtMs : null);
  if (isOnline && hasData(query) && query.savedAtMs === initialSavedAtMs) {
    return { status: query.status === 'stale' ? 'error' : 'loading', refresh: query.refresh };
  }
  return query;
}

export function PayScreen({ route }: ScreenProps<'Pay'>): ReactNode {
  const { unitId } = route.params;
  const query = useCheckout(unitId);
  const flow = usePaymentFlow(unitId);
  const { status } = flow.state;
  const offlineBanner = hasData(query) && <OfflineBanner savedAtMs={query.savedAtMs} />;

  /** Returns what to show when no payment can be started, or null when one can. */
  function renderMessage(checkout: Checkout): ReactNode {
    if (checkout.processingCents > 0) {
      return <PendingPayment reason="processing" checkout={checkout} />;
    }
    if (status !== 'idle' && status !== 'problem') {
      return <PendingPayment reason={status} checkout={checkout} />;
    }
    if (listPayableCharges(checkout).length === 0) {
      return (
        <EmptyState
          icon={CircleCheck}
          title="You're all paid up"
          message="There is nothing to pay right now."
        />
      );
    }
    return checkout.acceptsOnlinePayments ? null : <CheckInstructions checkout={checkout} />;
  }

  return (
    <QueryGate query={query} subject="your charges" skeleton={<AmountScreenSkeleton />}>
      {(checkout) => {
        const message = renderMessage(checkout);
        return message === null ? (
          <PayForm checkout={checkout} flow={flow} header={offlineBanner} />
        ) : (
          <MessageLayout>
            {offlineBanner}
            {message}
          </MessageLayout>
        );
      }}
    </QueryGate>
  );
}
