import { formatCents, PAYMENT_PENDING_MESSAGE, sumOutstandingCents, type Checkout } from '@hoa/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { StatusHeader } from '../../components/StatusHeader';
import { DetailRow, RowGroup } from '../../ui';

const MESSAGES = {
  processing:
    "A bank payment takes up to 4 business days. No late fee is added while you wait, and we'll e-mail your receipt.",
  unknown: "We're still checking on your payment. There is no need to pay again.",
  duplicate: "A payment for this home was just made, so we didn't start another.",
};

interface PendingPaymentProps {
  reason: keyof typeof MESSAGES;
  checkout: Checkout;
}

export function PendingPayment({ reason, checkout }: PendingPaymentProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(PAYMENT_PENDING_MESSAGE);
  }, []);
  return (
    <>
      <StatusHeader icon={Clock} tone="info" title={PAYMENT_PENDING_MESSAGE} message={MESSAGES[reason]} />
      <RowGroup>
        {checkout.processingCents > 0 && (
          <DetailRow label="On its way" value={formatCents(checkout.processingCents)} />
        )}
        <DetailRow label="Balance now" value={formatCents(sumOutstandingCents(checkout.charges))} />
      </RowGroup>
    </>
  );
}
