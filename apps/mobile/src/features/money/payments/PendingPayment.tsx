import { formatBalance, formatCents, PAYMENT_PENDING_MESSAGE, type Checkout } from '@hoa/contract';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { StatusHeader } from '../../../components/details/StatusHeader';
import { DetailRow, RowGroup } from '../../../ui';

const MESSAGES = {
  processing:
    "A bank payment takes up to 4 business days. No late fee is added while you wait, and we'll e-mail your receipt.",
  unknown:
    "We're checking whether it went through. If it did, you'll get a receipt. Check your balance before you pay again.",
  duplicate: "A payment for this home was just made, so we didn't start another.",
};

interface PendingPaymentProps {
  reason: keyof typeof MESSAGES;
  checkout: Checkout;
}

export function PendingPayment({ reason, checkout }: PendingPaymentProps): ReactNode {
  const { balanceCents, processingCents } = checkout;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(PAYMENT_PENDING_MESSAGE);
  }, []);
  return (
    <>
      <StatusHeader
        icon={Clock}
        tone="info"
        title={PAYMENT_PENDING_MESSAGE}
        amount={processingCents > 0 ? formatCents(processingCents) : undefined}
        message={MESSAGES[reason]}
      />
      <RowGroup>
        <DetailRow label="Balance now" value={formatBalance(balanceCents)} />
        {processingCents > 0 && (
          <DetailRow label="Once it clears" value={formatBalance(balanceCents - processingCents)} />
        )}
      </RowGroup>
    </>
  );
}
