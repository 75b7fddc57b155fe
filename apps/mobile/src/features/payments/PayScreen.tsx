import type { Checkout } from '@hoa/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { hasData } from '../../api/query-state';
import { OfflineBanner } from '../../components/screens/OfflineBanner';
import { QueryGate } from '../../components/screens/QueryScreen';
import type { ScreenProps } from '../../navigation/stack';
import { EmptyState } from '../../ui';
import { CheckInstructions } from './CheckInstructions';
import { MessageLayout } from './MessageLayout';
import { PayForm } from './PayForm';
import { PaySkeleton } from './PaySkeleton';
import { PendingPayment } from './PendingPayment';
import { useCheckout } from './use-checkout';
import { usePaymentFlow } from './use-payment-flow';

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
    if (checkout.charges.length === 0) {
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
    <QueryGate query={query} subject="your charges" skeleton={<PaySkeleton />}>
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
